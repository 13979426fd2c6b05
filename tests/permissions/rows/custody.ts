import { FIELD_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addTool, createTransferPayload, sendTools } from '@/tests/support/testCompany';

function createLinePayload(company, toId, lineChanges) {
  const [line] = sendTools(company, 'warehouse', toId, [addTool(company)]);
  company.updateRecord('transferLines', line.id, lineChanges);
  return { lineIds: [line.id] };
}

export const transferTools = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  nonOwnerErrorCode: 'not_holder',
  isAllowedInDemo: true,
  createPayload: (company, ownerId) =>
    createTransferPayload(company, 'jobsite', [addTool(company, { holderUserId: ownerId })]),
};

export const acceptTransferLines = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: [],
  nonOwnerErrorCode: 'not_receiver',
  isAllowedInDemo: true,
  createPayload: (company, ownerId) =>
    createLinePayload(company, 'crew', { toId: ownerId, receiverUserId: ownerId }),
};

export const rejectTransferLines = {
  ...acceptTransferLines,
  createPayload: (company, ownerId) => ({
    ...acceptTransferLines.createPayload(company, ownerId),
    reasonCode: 'not_received',
  }),
};

export const cancelTransferLines = {
  ...transferTools,
  nonOwnerErrorCode: 'permission_denied',
  createPayload: (company, ownerId) => createLinePayload(company, 'jobsite', { fromUserId: ownerId }),
};

export const undoTransferLines = {
  ...acceptTransferLines,
  nonOwnerErrorCode: 'permission_denied',
  createPayload: (company, ownerId) => createLinePayload(company, 'spare-van', { fromUserId: ownerId }),
};

export const checkInTools = {
  ownerRoles: ['warehouse'],
  nonOwnerRoles: ['warehouse'],
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    placeId: 'tool-crib',
    lines: company.listToolLines([addTool(company, { holderUserId: ownerId }).id]),
  }),
};

export const decideHandover = {
  ...acceptTransferLines,
  createPayload: (company, ownerId) => ({
    claim: { fromUserId: 'foreman-2', clientId: company.createUuid(), toType: 'person', toId: ownerId },
    toolIds: [addTool(company).id],
    rejectReason: null,
  }),
};

export const requestTool = {
  ownerRoles: ['crew'],
  nonOwnerRoles: ['crew'],
  isAllowedInDemo: true,
  createPayload: (company) => ({ toolId: addTool(company).id }),
};
