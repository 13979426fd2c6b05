import { toStockSource } from '@/domain/materials/stockMoves';

export function addItem(company, fields = {}) {
  const itemNumber = company.listRecords('items').length + 1;
  const details = { sku: `SKU-${itemNumber}`, name: 'Wire nuts', unit: 'ea', minQty: 0, reorderQty: 20 };
  return company.runOperation('warehouse', 'createItem', { ...details, ...fields }).listRecords('items')[0];
}

/** Adds a bin. Without `itemId` it also adds an item, which takes the remaining fields. */
export function addBin(company, { itemId, balance = 10, placeId = 'main-warehouse', ...itemFields } = {}) {
  const payload = {
    itemId: itemId ?? addItem(company, itemFields).id,
    qrCode: company.createLabelCode(),
    placeId,
    balance,
  };
  return company.runOperation('warehouse', 'createBin', payload).listRecords('bins')[0];
}

/** Returns the `takeStock` payload of a phone that shows `bin` in the given state. */
export function createTakePayload(bin, qty) {
  return { ...toStockSource(bin), qty, projectId: 'project' };
}

/** Adds an item below its minimum and returns its draft reorder. */
export function addReorder(company) {
  const { itemId } = addBin(company, { balance: 1, minQty: 5 });
  return company.queryRecords('reorders', 'itemId', itemId)[0];
}

export function addProject(company) {
  return company.addRecord('projects', {
    id: company.createUuid(),
    name: 'Annex',
    jobsitePlaceId: 'jobsite',
  });
}

/** Adds a sheet of the project `project`, whose image is pending. */
export function addPlanSheet(company, title = 'Level 1') {
  const image = { photoId: company.createUuid(), width: 1600, height: 1200 };
  return company
    .runOperation('manager', 'createPlanSheet', { projectId: 'project', title, image })
    .listRecords('planSheets')[0];
}

export function createTaskPayload(company, fields = {}) {
  return {
    sheetId: fields.sheetId ?? addPlanSheet(company).id,
    x: 0.25,
    y: 0.5,
    title: 'Mount panel',
    dueDate: '2027-02-01',
    priority: 'normal',
    assigneeId: null,
    requiredCertTypes: [],
    ...fields,
  };
}

export function addTask(company, fields) {
  return company
    .runOperation('foreman', 'createTask', createTaskPayload(company, fields))
    .listRecords('tasks')[0];
}

export function createRequestPayload(fields = {}) {
  const lines = [{ itemId: null, category: 'Drills', qty: 2 }];
  return { projectId: 'project', lines, neededBy: '2027-02-01', ...fields };
}

export function addRequest(company, fields) {
  return company
    .runOperation('foreman', 'submitRequest', createRequestPayload(fields))
    .listRecords('equipmentRequests')[0];
}

/** Adds a card of `userId`, by default verified and without an expiry date. No file is behind its photo URL. */
export function addCertification(company, userId, fields = {}) {
  const id = company.createUuid();
  return company.addRecord('certifications', {
    id,
    userId,
    type: 'OSHA 10',
    number: 'C-1001',
    issuedOn: null,
    expiresOn: null,
    photoUrl: `media:/certifications/${id}/${company.createUuid()}`,
    pendingPhotos: [],
    state: 'verified',
    rejectReasonCode: null,
    rejectReason: null,
    submittedAt: company.now++,
    reviewedByUserId: null,
    isRevoked: false,
    addedByUserId: null,
    importedCellHashes: '',
    ...fields,
  });
}
