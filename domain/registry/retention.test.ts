import { expect, test } from 'vitest';

import { getDeletionTime } from './retention';

test('the server deletes positions after 90 days and keeps custody history', () => {
  const event = { id: 'event', at: Date.UTC(2027, 0, 1) };
  expect(getDeletionTime('seenEvents', event)).toBe(Date.UTC(2027, 3, 1));
  expect(getDeletionTime('toolEvents', event)).toBeNull();
});
