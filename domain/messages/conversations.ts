import { deriveRecordId } from '@/domain/records/recordIds';

import type { Conversation, ParticipantState } from './types';

const INITIAL_STATE: ParticipantState = { receivedCount: 0, readCount: 0, notifiedAt: null };

export function getConversationId(userId: string, otherUserId: string): string {
  return deriveRecordId([userId, otherUserId].sort().join('+'), 'conversations');
}

export function getOtherParticipantId(conversation: Conversation, userId: string): string | undefined {
  return conversation.participantIds.find((participantId) => participantId !== userId);
}

export function getParticipantState(
  conversation: Conversation | undefined,
  userId: string,
): ParticipantState {
  return conversation?.statesByUserId[userId] ?? INITIAL_STATE;
}

export function countUnreadMessages(conversation: Conversation | undefined, userId: string): number {
  const { receivedCount, readCount } = getParticipantState(conversation, userId);
  return receivedCount - readCount;
}
