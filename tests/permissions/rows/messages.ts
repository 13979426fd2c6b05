import { getConversationId } from '@/domain/messages/conversations';
import { ALL_ROLES } from '@/tests/permissions/roleSets';

function addColleague(company) {
  return company.addUser({ id: company.createUuid(), displayName: 'Pat Sample', role: 'crew' });
}

export const sendMessage = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  createPayload: (company) => ({ toUserId: addColleague(company).id, body: 'On my way' }),
};

export const markConversationRead = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  nonOwnerErrorCode: 'not_found',
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const sender = addColleague(company);
    company.runOperation(sender.id, 'sendMessage', { toUserId: ownerId, body: 'On my way' });
    return { conversationId: getConversationId(sender.id, ownerId), readCount: 1 };
  },
};
