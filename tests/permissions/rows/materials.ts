import { toStockSource } from '@/domain/materials/stockMoves';
import { CATALOG_ROLES, FIELD_ROLES } from '@/tests/permissions/roleSets';
import { addBin, addItem, addReorder as addDraft, createTakePayload } from '@/tests/support/fieldRecords';

const CATALOG_ROW = { ownerRoles: CATALOG_ROLES, nonOwnerRoles: CATALOG_ROLES };
const WAREHOUSE_ROW = { ownerRoles: ['warehouse'], nonOwnerRoles: ['warehouse'], isAllowedInDemo: true };

export const createItem = {
  ...CATALOG_ROW,
  namesNoRecord: true,
  createPayload: () => ({ sku: 'WN-1', name: 'Wire nuts', unit: 'ea', minQty: 5, reorderQty: 20 }),
};

export const updateItem = {
  ...CATALOG_ROW,
  createPayload: (company) => ({ itemId: addItem(company).id, name: 'Tape' }),
};

export const createBin = {
  ...CATALOG_ROW,
  createPayload: (company) => ({
    itemId: addItem(company).id,
    placeId: 'tool-crib',
    qrCode: company.createLabelCode(),
    balance: 4,
  }),
};

export const updateBin = {
  ...CATALOG_ROW,
  createPayload: (company) => ({ binId: addBin(company).id, placeId: 'tool-crib' }),
};

export const takeStock = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: FIELD_ROLES,
  isAllowedInDemo: true,
  createPayload: (company) => createTakePayload(addBin(company), 1),
};

export const returnStock = {
  ...takeStock,
  createPayload: (company) => ({ binId: addBin(company).id, qty: 1, projectId: 'project' }),
};

export const reverseStockMove = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: ['warehouse'],
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const written = company.runOperation('crew', 'takeStock', createTakePayload(addBin(company), 1));
    const [{ id: moveId }] = written.listRecords('stockMoves');
    company.updateRecord('stockMoves', moveId, { userId: ownerId });
    return { moveId };
  },
};

export const receiveStock = {
  ...WAREHOUSE_ROW,
  createPayload(company) {
    const bin = addBin(company);
    return { itemId: bin.itemId, qty: 1, to: { binId: bin.id } };
  },
};

export const moveStock = {
  ...WAREHOUSE_ROW,
  createPayload(company) {
    const bin = addBin(company);
    const { id: binId } = addBin(company, { itemId: bin.itemId, placeId: 'crew-van' });
    return { from: toStockSource(bin), to: { binId }, qty: 1 };
  },
};

export const countStock = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => ({ lines: [{ binId: addBin(company).id, countedQty: 3 }] }),
};

export const setReorderQty = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => ({ reorderId: addDraft(company).id, qty: 30 }),
};

export const markReorderOrdered = setReorderQty;

export const discardReorder = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => ({ reorderId: addDraft(company).id }),
};

export const addReorder = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => ({ itemId: addItem(company).id, qty: 30 }),
};

export const placeOrder = {
  ...WAREHOUSE_ROW,
  createPayload(company) {
    const { id: reorderId, itemId } = addDraft(company);
    return { supplier: null, lines: [{ reorderId, itemId, qty: 30 }] };
  },
};
