import { toRequestEnding } from '@/domain/custody/requestTool';
import { getToolRequestId } from '@/domain/custody/toolRequests';
import { FIELD_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';

/** Only crew can ask, but a request outlasts a change of its requester's role. */
function createEndingPayload(company, requesterId, holderUserId) {
  const tool = addTool(company, { holderUserId, requesterIds: [requesterId] });
  const request = company.addRecord('toolRequests', {
    id: getToolRequestId(requesterId, tool.id),
    toolId: tool.id,
    requesterId,
    state: 'pending',
    clientId: company.createUuid(),
    createdAt: company.now,
    notifiedAt: company.now,
    closedAt: null,
  });
  return toRequestEnding(request);
}

export const declineToolRequest = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  nonOwnerErrorCode: 'not_holder',
  isAllowedInDemo: true,
  createPayload: (company, ownerId) =>
    createEndingPayload(company, ownerId === 'crew' ? 'crew-2' : 'crew', ownerId),
};

export const withdrawToolRequest = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => createEndingPayload(company, ownerId, null),
};
