import { expect, test } from 'vitest';

import { sortToolEvents } from './toolHistory';

test('orders unsynced events first, then by commit, then by occurrence, without repeats', () => {
  const expectedEvents = [
    { id: 'a', at: 1, occurredAt: 1 },
    { id: 'b', at: 30, occurredAt: 6, sequenceNumber: 2 },
    { id: 'c', at: 30, occurredAt: 5, sequenceNumber: 2 },
    { id: 'd', at: 20, occurredAt: 20, sequenceNumber: 1 },
  ];
  expect(sortToolEvents([...expectedEvents, ...expectedEvents].reverse())).toEqual(expectedEvents);
});
