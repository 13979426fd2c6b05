import { getIdentityUserId } from '@/domain/records/identities';
import { deriveRecordId } from '@/domain/records/recordIds';

import type { Conversation, ParticipantState } from './types';

const INITIAL_STATE: ParticipantState = { receivedCount: 0, readCount: 0, notifiedAt: null };

export function getConversationId(identityId: string, otherIdentityId: string): string {
  return deriveRecordId([identityId, otherIdentityId].sort().join('+'), 'conversations');
}

export function getOtherUserId(conversation: Conversation, userId: string): string | undefined {
  return conversation.participantIds.map(getIdentityUserId).find((id) => id !== userId);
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
