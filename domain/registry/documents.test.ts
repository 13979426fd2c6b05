import { expect, test } from 'vitest';

import { toDocument } from './documents';

test('the server deletes positions after 90 days and keeps custody history', () => {
  const event = { id: 'event', at: Date.UTC(2027, 0, 1) };
  expect(toDocument('seenEvents', event).deleteAt.getTime()).toBe(Date.UTC(2027, 3, 1));
  expect(toDocument('toolEvents', event)).not.toHaveProperty('deleteAt');
});
