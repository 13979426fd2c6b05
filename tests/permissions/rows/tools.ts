import { ALL_ROLES, CATALOG_ROLES, FIELD_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';

function addToolLines(company, fields) {
  return company.listToolLines([addTool(company, fields).id]);
}

export const registerTool = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({
    name: 'Drill',
    assetNo: 'TL-1',
    qrCode: company.createLabelCode(),
    placeId: company.addPlace({ id: company.createUuid(), type: 'warehouse', name: 'Annex' }).id,
  }),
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
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    detections: [{ toolId: addTool(company, { holderUserId: ownerId }).id }],
    coordinates: null,
  }),
};
