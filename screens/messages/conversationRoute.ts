import { getConversationId } from '@/domain/messages/conversations';
import type { User } from '@/domain/people/types';
import { getIdentityId } from '@/domain/records/identities';
import type { RecordReader } from '@/domain/records/types';

import type { MessageRoutes } from './routes';

export function getRouteConversationId(
  reader: RecordReader,
  params: MessageRoutes['Conversation'],
  user: User,
): string {
  if ('conversationId' in params) return params.conversationId;
  const otherUser = reader.getRecord('users', params.userId) ?? { id: params.userId };
  return getConversationId(getIdentityId(user), getIdentityId(otherUser));
}
