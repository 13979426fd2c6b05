import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { toBinReference } from './stockMoves';

/** Applies `[kind, qty, minute]` events of offline phones in the given order, to a bin that opened with 100. */
function syncEvents(events) {
  const company = createTestCompany();
  const bin = addBin(company, { balance: 100 });
  const startTime = company.now;
  company.now += Math.max(HOUR_MS, ...events.map(([, , minute]) => minute * MINUTE_MS));
  for (const [kind, qty, minute] of events) {
    const payloads = {
      takeStock: createTakePayload(bin, qty),
      receiveStock: { itemId: bin.itemId, qty, to: toBinReference(bin) },
      countStock: { lines: [{ binId: bin.id, countedQty: qty, seenChangedAt: bin.changedAt }] },
    };
    const op = `${kind}Stock`;
    const result = company.tryOperation('warehouse', op, payloads[op], {
      occurredAt: startTime + minute * MINUTE_MS,
    });
    expect(result.error).toBeNull();
  }
  return { company, balance: company.getRecord('bins', bin.id).balance };
}

test('a take that occurred before a count and syncs later is recorded and offset', () => {
  const { company, balance } = syncEvents([
    ['count', 90, 20],
    ['take', 10, 10],
  ]);
  expect(balance).toBe(90);
  expect(company.listRecords('stockMoves').slice(-2)).toMatchObject([
    { kind: 'adjust', qty: 10, fromBinId: null },
    { kind: 'take', qty: 10, adjustFlag: false },
  ]);
});

test('a take that occurred after a count that syncs later still changes the balance', () => {
  const { company, balance } = syncEvents([
    ['take', 10, 20],
    ['count', 95, 10],
  ]);
  expect(balance).toBe(85);
  expect(company.listRecords('counts')[0].results.bins).toMatchObject([{ expectedQty: 100, countedQty: 95 }]);
});

test('the balance is the same in every order of arrival', () => {
  const event = fc.oneof(
    fc.tuple(fc.constantFrom('take', 'receive'), fc.integer({ min: 1, max: 9 })),
    fc.tuple(fc.constant('count'), fc.integer({ min: 80, max: 120 })),
  );
  const histories = fc.array(event, { maxLength: 7 }).chain((pairs) => {
    const events = pairs.map((pair, index) => [...pair, index + 1]);
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length }));
  });
  fc.assert(
    fc.property(histories, ([events, arrivalOrder]) => {
      const expectedBalance = events.reduce(
        (balance, [kind, qty]) => ({ take: balance - qty, receive: balance + qty, count: qty })[kind],
        100,
      );
      expect(syncEvents(arrivalOrder).balance).toBe(expectedBalance);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('each bin is the truth at the time it was counted, not at the submission', () => {
  const company = createTestCompany();
  const bins = [addBin(company), addBin(company, { placeId: 'tool-crib', minQty: 9 })];
  company.now += HOUR_MS;
  for (const bin of bins) company.runOperation('crew', 'takeStock', createTakePayload(bin, 1));
  company.now += 10 * MINUTE_MS;

  const written = company.runOperation('warehouse', 'countStock', {
    lines: [
      { binId: bins[0].id, countedQty: 8, ageMs: 20 * MINUTE_MS },
      { binId: bins[1].id, countedQty: 8, ageMs: MINUTE_MS },
    ],
  });
  expect(company.listRecords('bins').map((bin) => bin.balance)).toEqual([7, 8]);
  expect(written.listRecords('counts').map((count) => count.placeId)).toEqual([
    'main-warehouse',
    'tool-crib',
  ]);
  expect(written.listRecords('reorders')).toMatchObject([{ itemId: bins[1].itemId }]);
});

test('a count that syncs weeks late keeps the takes of every week since', () => {
  const takes = [1, 9, 20, 400].map((day) => ['take', 10, day * 24 * 60]);
  expect(syncEvents([...takes.slice(0, 3), ['count', 95, 10]]).balance).toBe(65);
  expect(syncEvents([...takes, ['count', 95, 10]]).balance).toBe(55);
});

test('a bin that the server does not have costs only its own line', () => {
  const company = createTestCompany();
  const bin = addBin(company, { balance: 100 });
  const lines = ['refused-bin', bin.id].map((binId) => ({ binId, countedQty: 7 }));
  const { rejectedLines } = company.tryOperation('warehouse', 'countStock', { lines });
  expect(rejectedLines).toMatchObject([{ id: 'refused-bin', error: { code: 'not_found' } }]);
  expect(company.getRecord('bins', bin.id).balance).toBe(7);
});
