import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { getParticipantState } from '@/domain/messages/conversations';
import { MAX_MARK_READ_COUNT } from '@/domain/notifications/operations';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useIsForeground } from '@/hooks/useIsForeground';

/** Marks the conversation's messages and notifications as read while the end of its list is visible. */
export function useMarkConversationRead(conversationId: string, isAtEnd: boolean): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused && isAtEnd;
  const { receivedCount, readCount } = getParticipantState(
    useRecord('conversations', conversationId),
    useCurrentUser().id,
  );
  const notifications = useRecordQuery('notifications', 'targetId', conversationId);
  const [markConversationRead] = useOperation('markConversationRead');
  const [markNotificationsRead] = useOperation('markNotificationsRead');

  useEffect(() => {
    if (isVisible && readCount < receivedCount)
      void markConversationRead({ conversationId, readCount: receivedCount });
  }, [conversationId, isVisible, markConversationRead, readCount, receivedCount]);

  useEffect(() => {
    const notificationIds = notifications
      .flatMap(({ id, read }) => (read ? [] : [id]))
      .slice(0, MAX_MARK_READ_COUNT);
    if (isVisible && notificationIds.length > 0) void markNotificationsRead({ notificationIds });
  }, [isVisible, markNotificationsRead, notifications]);
}
