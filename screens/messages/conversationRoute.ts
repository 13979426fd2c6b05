import { getConversationId } from '@/domain/messages/conversations';

import type { MessageRoutes } from './routes';

export function getRouteConversationId(params: MessageRoutes['Conversation'], userId: string): string {
  return 'conversationId' in params ? params.conversationId : getConversationId(userId, params.userId);
}
