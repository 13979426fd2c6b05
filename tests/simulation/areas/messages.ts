import { getParticipantState } from '@/domain/messages/conversations';
import { getIdentityUserId } from '@/domain/records/identities';

export const payloadGenerators = {
  sendMessage: ({ view, random, createPhotoId }) => ({
    toUserId: random.pickOne(view.listRecords('users')).id,
    body: `Message ${random.getInteger(0, 999)}`,
    photoId: random.getBoolean(0.2) ? createPhotoId() : null,
  }),
  markConversationRead({ view, user, random }) {
    const conversation = random.pickOne(view.listRecords('conversations'));
    if (!conversation) return null;
    return {
      conversationId: conversation.id,
      readCount: getParticipantState(conversation, user.id).receivedCount,
    };
  },
};

export function listViolations(server) {
  return server.listRecords('conversations').flatMap((conversation) =>
    conversation.participantIds.map(getIdentityUserId).flatMap((userId) => {
      const { receivedCount, readCount } = getParticipantState(conversation, userId);
      const expectedCount = server
        .queryRecords('messages', 'conversationId', conversation.id)
        .filter((message) => message.senderId !== userId).length;
      return receivedCount === expectedCount && readCount <= receivedCount
        ? []
        : [
            `User ${userId}: expected ${expectedCount} messages, found ${receivedCount} received, ${readCount} read`,
          ];
    }),
  );
}
