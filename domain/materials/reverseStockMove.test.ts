import { beforeEach, expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { addBin, addReorder, createTakePayload } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { getProjectQuantity, getProjectUsage } from './projectUsage';
import { sumQuantities } from './quantity';
import { needsCount } from './stockLevels';
import { toBinReference, toStockSource } from './stockMoves';

let company;

beforeEach(() => {
  company = createTestCompany();
});

const reloadBin = ({ id }) => company.requireRecord('bins', id);
const sumProjectQuantities = () => sumQuantities(company.listRecords('stockMoves').map(getProjectQuantity));

function submitMove(userId, op, payload) {
  company.now += HOUR_MS;
  const moves = company.runOperation(userId, op, payload).listRecords('stockMoves');
  return moves.find((move) => move.kind !== 'adjust' && !move.reversalMoveId);
}

const takeStock = (bin, qty) => submitMove('crew', 'takeStock', createTakePayload(bin, qty));
const reverseMove = ({ id }) => submitMove('warehouse', 'reverseStockMove', { moveId: id });
const countBin = ({ id }, countedQty, ageMs = 0) =>
  submitMove('warehouse', 'countStock', { lines: [{ binId: id, countedQty, ageMs }] });

function moveToVan(source, qty) {
  const destination = addBin(company, { itemId: source.itemId, placeId: 'crew-van', balance: 0 });
  const payload = { from: toStockSource(source), to: toBinReference(destination), qty };
  return { destination, move: submitMove('warehouse', 'moveStock', payload) };
}

test('a reversal and a return credit the project and the bin', () => {
  const bin = addBin(company, { balance: 5000 });
  reverseMove(takeStock(bin, 2500));
  takeStock(bin, 250);
  const returnMove = submitMove('crew', 'returnStock', { binId: bin.id, qty: 40, projectId: 'project' });
  expect([sumProjectQuantities(), reloadBin(bin).balance]).toEqual([210, 4790]);

  reverseMove(returnMove);
  expect([sumProjectQuantities(), reloadBin(bin).balance]).toEqual([250, 4750]);
});

test('the reversal of a clamped take restores what left the bin, and cancels the whole charge', () => {
  const staleBin = addBin(company);
  takeStock(staleBin, 8);
  reverseMove(takeStock(staleBin, 5));
  expect([sumProjectQuantities(), reloadBin(staleBin).balance]).toEqual([8, 2]);
});

test('a reversal changes only the bin that was not counted since', () => {
  const source = addBin(company);
  const { destination, move } = moveToVan(source, 6);
  countBin(destination, 1);
  reverseMove(move);
  expect([reloadBin(source).balance, reloadBin(destination).balance]).toEqual([10, 1]);
});

test.each([
  ['before the take', 2.5],
  ['between the take and its reversal', 1.5],
])('a late count from %s holds', (_description, ageInHours) => {
  const bin = addBin(company);
  reverseMove(takeStock(bin, 6));
  countBin(bin, 4, ageInHours * HOUR_MS);
  expect(reloadBin(bin).balance).toBe(4);
});

test('a clamped move flags both bins, and its notification names both', () => {
  const staleBin = addBin(company);
  takeStock(staleBin, 8);
  const { destination } = moveToVan(staleBin, 5);
  expect([staleBin, destination].map((bin) => needsCount(company, reloadBin(bin)))).toEqual([true, true]);
  expect(company.listRecords('notifications').at(-1)).toMatchObject({
    kind: 'stock_move_clamped',
    params: { requestedQty: 5, balance: 2, destinationName: company.getRecord('places', 'crew-van').name },
  });
});

test('the reversal of a receipt that was partly used empties the bin and flags it', () => {
  const bin = addBin(company, { balance: 0 });
  const move = submitMove('warehouse', 'receiveStock', { itemId: bin.itemId, qty: 9, to: { binId: bin.id } });
  takeStock(reloadBin(bin), 2);
  expect(reverseMove(move)).toMatchObject({ qty: 7, requestedQty: 9 });
  expect([reloadBin(bin).balance, needsCount(company, reloadBin(bin))]).toEqual([0, true]);
});

test('the reversal of a delivery reopens its order', () => {
  const { id: reorderId, itemId } = addReorder(company);
  const [bin] = company.listRecords('bins');
  company.runOperation('warehouse', 'markReorderOrdered', { reorderId, qty: 2 });
  reverseMove(submitMove('warehouse', 'receiveStock', { itemId, qty: 2, to: { binId: bin.id }, reorderId }));
  expect(company.queryRecords('reorders', 'openItemId', itemId)).toMatchObject([
    { id: reorderId, state: 'ordered', receivedQty: 0, closedAt: null },
  ]);
});

test('an adjustment and a reversal cannot be reversed', () => {
  const reversal = reverseMove(takeStock(addBin(company), 1));
  const [adjustment] = company.queryRecords('stockMoves', 'kind', 'adjust');
  for (const { id: moveId } of [adjustment, reversal])
    expect(company.tryOperation('warehouse', 'reverseStockMove', { moveId }).error.code).toBe(
      'move_not_reversible',
    );
});

test('two offline phones reverse a take once', async () => {
  const bin = addBin(company);
  const { id: moveId } = takeStock(bin, 4);
  const server = new MemoryServer(company);
  const phones = [await openMemoryPhone(server, 'crew'), await openMemoryPhone(server, 'warehouse')];
  for (const phone of phones) {
    phone.link.setMode('offline');
    await phone.client.submitOperation('reverseStockMove', { moveId });
  }
  for (const phone of phones) {
    phone.link.setMode('online');
    await phone.waitUntilSynced();
  }
  expect(server.records.getRecord('bins', bin.id).balance).toBe(10);
  expect(server.records.queryRecords('stockMoves', 'reversedMoveId', moveId)).toHaveLength(1);
});

test('a take has the same ID whether or not the server offsets it', () => {
  const bin = addBin(company);
  const occurredAt = company.now;
  countBin(bin, 6);
  const { written } = company.tryOperation('crew', 'takeStock', createTakePayload(bin, 4), { occurredAt });
  const moves = written.listRecords('stockMoves').toSorted((left, right) => left.id.localeCompare(right.id));
  expect(moves.map((move) => move.kind)).toEqual(['take', 'adjust']);
});

test("a project's usage is its takes less its returns, without reversed ones", () => {
  const bin = addBin(company);
  const take = takeStock(bin, 4);
  reverseMove(takeStock(bin, 5));
  submitMove('crew', 'returnStock', { binId: bin.id, qty: 1.5, projectId: 'project' });
  expect(getProjectUsage(company.listRecords('stockMoves'), 'project')).toEqual({
    netQty: 2.5,
    lastTakeId: take.id,
  });
  expect(getProjectUsage(company.listRecords('stockMoves'), 'other-project')).toEqual({ netQty: 0 });
});
