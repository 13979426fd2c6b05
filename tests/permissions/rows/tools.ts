import { ensureCategory } from '@/domain/tools/categories';
import { ALL_ROLES, CATALOG_ROLES, FIELD_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addTool, runServerTransaction } from '@/tests/support/testCompany';

function addToolLines(company, fields) {
  return company.listToolLines([addTool(company, fields).id]);
}

export const registerTool = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({
    name: 'Drill',
    assetNo: 'TL-1',
    purchase: { costCents: 100 },
    qrCode: company.createLabelCode(),
    placeId: company.addPlace({ id: company.createUuid(), type: 'warehouse', name: 'Annex' }).id,
  }),
};

export const updateTool = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company, ownerId) => ({
    toolId: addTool(company, { holderUserId: ownerId }).id,
    changes: { name: 'Saw' },
    purchase: { costCents: 100 },
  }),
};

export const updateCategory = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  namesNoRecord: true,
  createPayload: (company) => ({
    categoryName: company.createUuid(),
    name: company.createUuid(),
    requiredCardTypes: ['Aerial Lift'],
  }),
};

export const mergeCategory = {
  ...updateCategory,
  createPayload: (company) => ({ categoryName: company.createUuid(), targetName: company.createUuid() }),
};

export const separateCategory = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload(company) {
    const categoryName = company.createUuid();
    runServerTransaction(company, (transaction) => ensureCategory(transaction, categoryName));
    return { categoryName };
  },
};

export const linkToolLabel = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  createPayload: (company, ownerId) => ({
    toolId: addTool(company, { holderUserId: ownerId }).id,
    scannedCode: 'SPARE-1',
  }),
};

export const unlinkToolLabel = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  createPayload: (company, ownerId) => ({
    toolId: addTool(company, { holderUserId: ownerId, aliasCodes: ['SPARE-1'] }).id,
    scannedCode: 'SPARE-1',
  }),
};

export const markRepaired = {
  ownerRoles: ['warehouse'],
  nonOwnerRoles: ['warehouse'],
  createPayload: (company, ownerId) =>
    addToolLines(company, { holderUserId: ownerId, status: 'damaged', isDamaged: true })[0],
};

export const retireTool = {
  ownerRoles: ['warehouse'],
  nonOwnerRoles: ['warehouse'],
  createPayload: (company, ownerId) => addToolLines(company, { holderUserId: ownerId })[0],
};

export const reinstateTool = {
  ownerRoles: ['warehouse'],
  nonOwnerRoles: ['warehouse'],
  createPayload: (company) => addToolLines(company, { status: 'retired' })[0],
};

function addKit(company) {
  return company.addRecord('kits', {
    id: company.createUuid(),
    name: 'Kit',
    aliasCodes: ['KIT-1'],
    qrCode: company.createLabelCode(),
  });
}

export const createKit = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  namesNoRecord: true,
  createPayload: (company) => ({ name: 'Kit', qrCode: company.createLabelCode() }),
};

export const updateKit = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({ kitId: addKit(company).id, addedToolIds: [addTool(company).id] }),
};

export const linkKitLabel = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  createPayload: (company) => ({ kitId: addKit(company).id, scannedCode: 'KIT-2' }),
};

export const unlinkKitLabel = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  createPayload: (company) => ({ kitId: addKit(company).id, scannedCode: 'KIT-1' }),
};

export const deleteKit = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({ kitId: addKit(company).id }),
};

export const reportDamaged = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: FIELD_ROLES,
  createPayload: (company, ownerId) => ({
    ...addToolLines(company, { holderUserId: ownerId })[0],
    reasonCode: 'unsafe',
    photoIds: ['photo'],
  }),
};

export const reportMissing = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  nonOwnerErrorCode: 'not_holder',
  createPayload: (company, ownerId) => ({
    lines: addToolLines(company, { holderUserId: ownerId }),
    photoIds: ['photo'],
  }),
};

export const reportFound = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: FIELD_ROLES,
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    lines: addToolLines(company, { status: 'missing', lastHolderUserId: ownerId }),
    placeId: 'jobsite',
  }),
};

export const recordDetections = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  otherCompanyErrorCode: null,
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    detections: [{ toolId: addTool(company, { holderUserId: ownerId }).id }],
    coordinates: null,
  }),
};
