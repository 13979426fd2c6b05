import { sortBy } from 'es-toolkit';

import { createEdit } from '@/domain/editedFields';
import { groupBySupplier, toOrderPayload } from '@/domain/materials/purchaseOrders';
import { toReorderReference } from '@/domain/materials/reorders';
import { getReversalError } from '@/domain/materials/reverseStockMove';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import { toBinReference, toStockSource } from '@/domain/materials/stockMoves';
import { createEditGenerator } from '@/tests/simulation/edits';
import { addBin, addReorder, createTakePayload } from '@/tests/support/fieldRecords';

function pickQuantity(random) {
  return random.getInteger(1, 60) / 10;
}

function pickPlaceId({ view, random }) {
  return random.pickOne(view.listRecords('places'))?.id;
}

function pickDestination(phone, itemId) {
  const { view, random } = phone;
  const bin = random.pickOne(view.queryRecords('bins', 'itemId', itemId));
  return bin && random.getBoolean(0.8)
    ? toBinReference(bin)
    : { placeId: pickPlaceId(phone), qrCode: random.createLabelCode() };
}

/** Returns a generator that passes one random record of `collection` to `createPayload`. */
function withRecord(collection, createPayload) {
  return (phone) => {
    const record = phone.random.pickOne(phone.view.listRecords(collection));
    return record ? createPayload(record, phone) : null;
  };
}

/** Balances are small and near the minimum, so that clamps and drafts are frequent. */
export function seedCompany(company) {
  const { itemId } = addBin(company, { name: 'Wire nuts', balance: 10, minQty: 8 });
  addBin(company, { itemId, balance: 2.5, placeId: 'crew-van' });
  const bin = addBin(company, { name: 'Conduit', balance: 7, minQty: 5, reorderQty: 4 });
  company.runOperation('crew', 'takeStock', createTakePayload(bin, 1));
  const [group] = groupBySupplier(company, [addReorder(company)]);
  company.runOperation('warehouse', 'placeOrder', toOrderPayload(group));
  // Without a draft, the operations on reorders apply too seldom for the fixed seeds.
  addReorder(company);
}

export const payloadGenerators = {
  createItem: ({ random }) => ({
    sku: `SKU-${random.getInteger(1, 6)}`,
    name: 'Tape',
    unit: 'roll',
    supplier: random.pickOne(['Northside', null]),
    minQty: pickQuantity(random),
    reorderQty: pickQuantity(random),
  }),
  updateItem: createEditGenerator('items', 'itemId', ({ random }) => ({ minQty: random.getInteger(0, 15) })),
  createBin: withRecord('items', (item, phone) => ({
    itemId: item.id,
    placeId: pickPlaceId(phone),
    qrCode: phone.random.createLabelCode(),
    balance: pickQuantity(phone.random),
  })),
  updateBin: createEditGenerator('bins', 'binId', (phone) => ({ placeId: pickPlaceId(phone) })),
  takeStock: withRecord('bins', (bin, { random }) => ({
    ...toStockSource(bin),
    qty: Math.min(bin.balance, pickQuantity(random)),
    projectId: 'project',
  })),
  returnStock: withRecord('bins', (bin, { random }) => ({
    ...toBinReference(bin),
    qty: pickQuantity(random),
    projectId: 'project',
  })),
  // Every phone picks the oldest move that it may reverse, so that two of them often reverse the same one.
  reverseStockMove({ view, user }) {
    const moves = view.listRecords('stockMoves').filter((move) => !getReversalError(move, user));
    return moves.length > 0 ? { moveId: sortBy(moves, ['at', 'id'])[0].id } : null;
  },
  receiveStock: withRecord('items', (item, phone) => ({
    itemId: item.id,
    qty: pickQuantity(phone.random),
    to: pickDestination(phone, item.id),
    reorderId: findOpenReorder(phone.view, item.id)?.id,
  })),
  moveStock: withRecord('bins', (bin, phone) => ({
    from: toStockSource(bin),
    to: pickDestination(phone, bin.itemId),
    qty: Math.min(bin.balance, pickQuantity(phone.random)),
  })),
  countStock: ({ view, random }) => ({
    lines: random.pickSome(view.listRecords('bins'), 3).map((bin) => ({
      binId: bin.id,
      countedQty: pickQuantity(random),
      ageMs: random.getInteger(0, 5000),
      seenChangedAt: bin.changedAt,
    })),
  }),
  addReorder: withRecord('items', (item, { random }) => ({ itemId: item.id, qty: pickQuantity(random) })),
  placeOrder({ view, random }) {
    const group = random.pickOne(groupBySupplier(view, view.queryRecords('reorders', 'state', 'draft')));
    return group ? toOrderPayload(group) : null;
  },
  setReorderQty: withRecord('reorders', (reorder, { random }) => ({
    ...toReorderReference(reorder),
    ...createEdit({ qty: pickQuantity(random) }, reorder),
  })),
  markReorderOrdered: withRecord('reorders', (reorder) => ({
    ...toReorderReference(reorder),
    qty: reorder.qty,
  })),
  discardReorder: withRecord('reorders', toReorderReference),
};

function sumThousandths(moves) {
  return moves.reduce((sum, move) => sum + Math.round(move.qty * 1000), 0);
}

function listReversalViolations(server) {
  return server.listRecords('stockMoves').flatMap((move) => {
    const reversals = server.queryRecords('stockMoves', 'reversedMoveId', move.id);
    const expectedCount = move.reversalMoveId && !move.reversedMoveId ? 1 : 0;
    if (reversals.length !== expectedCount)
      return `Move ${move.id}: expected ${expectedCount} reversals, found ${reversals.length}`;
    return reversals
      .filter(
        ({ fromBinId, toBinId, requestedQty }) =>
          fromBinId !== move.toBinId || toBinId !== move.fromBinId || requestedQty !== move.qty,
      )
      .map(({ id }) => `Move ${move.id}: reversal ${id} is not its inverse`);
  });
}

/**
 * Stock is conserved and never negative, no move is reversed twice, an item has at most one open reorder, and order
 * numbers have no gap or duplicate.
 */
export function listViolations(server) {
  const violations = listReversalViolations(server);
  for (const { id, balance } of server.listRecords('bins')) {
    const inflow = sumThousandths(server.queryRecords('stockMoves', 'toBinId', id));
    const outflow = sumThousandths(server.queryRecords('stockMoves', 'fromBinId', id));
    const expectedBalance = (inflow - outflow) / 1000;
    if (balance < 0) violations.push(`Bin ${id}: negative balance ${balance}`);
    if (balance !== expectedBalance) {
      violations.push(`Bin ${id}: expected balance ${expectedBalance} from its moves, found ${balance}`);
    }
  }
  for (const { id } of server.listRecords('items')) {
    const openReorders = server
      .queryRecords('reorders', 'itemId', id)
      .filter(({ state }) => state === 'draft' || state === 'ordered');
    if (openReorders.length > 1) violations.push(`Item ${id}: ${openReorders.length} open reorders`);
  }
  sortBy(server.listRecords('purchaseOrders'), ['number']).forEach(({ id, number }, index) => {
    if (number !== index + 1) violations.push(`Order ${id}: expected number ${index + 1}, found ${number}`);
  });
  return violations;
}
