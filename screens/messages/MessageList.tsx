import type { FlashListRef } from '@shopify/flash-list';
import { sortBy, sumBy } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Column } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import { countUnreadMessages } from '@/domain/messages/conversations';
import type { Message } from '@/domain/messages/types';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

import { MessageBubble } from './MessageBubble';
import { useMarkConversationRead } from './useMarkConversationRead';

const MESSAGE_PAGE_SIZE = 50;
/** Within this many points of the list's end, the text of the last message is still visible. */
const END_THRESHOLD = 48;

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - layoutMeasurement.height <= END_THRESHOLD;
}

/** The replica's messages, newest last, below the older pages that the user has loaded. */
export function MessageList({ conversationId, otherName }: { conversationId: string; otherName: string }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const user = useCurrentUser();
  const conversation = useRecord('conversations', conversationId);
  const replicaMessages = useRecordQuery('messages', 'conversationId', conversationId);
  const { records, hasOlderPage, hasFailed, isFetching, fetchOlderPage } = useHistoryPager(
    backend,
    { collection: 'messages', parentId: conversationId, pageSize: MESSAGE_PAGE_SIZE },
    replicaMessages,
  );
  const messages = useMemo(() => sortBy(records, ['at']), [records]);
  const totalCount = sumBy(Object.values(conversation?.statesByUserId ?? {}), (state) => state.receivedCount);

  const [isAtEnd, setIsAtEnd] = useState(true);
  const unreadCount = countUnreadMessages(conversation, user.id);
  useMarkConversationRead(conversationId, isAtEnd);

  // The list follows a received message only at its end, and the user's own from anywhere.
  const listRef = useRef<FlashListRef<Message>>(null);
  const lastOwnMessageId = sortBy(replicaMessages, ['at']).findLast(
    ({ senderId }) => senderId === user.id,
  )?.id;
  const initialOwnMessageIdRef = useRef(lastOwnMessageId);
  useEffect(() => {
    if (lastOwnMessageId !== initialOwnMessageIdRef.current)
      listRef.current?.scrollToEnd({ animated: false });
  }, [lastOwnMessageId]);

  const olderButton = hasOlderPage && totalCount > messages.length && (
    <Column>
      {hasFailed && <Notice tone="warning" message={t('errors.server_unreachable')} />}
      <Button
        variant="secondary"
        isCompact
        label={t('messages.loadOlder')}
        isLoading={isFetching}
        onPress={fetchOlderPage}
      />
    </Column>
  );
  if (messages.length === 0) {
    const emptyState = (
      <EmptyState
        icon={MessageSquare}
        title={t('messages.emptyThread')}
        message={t('messages.emptyThreadHint', { name: otherName })}
      >
        {olderButton}
      </EmptyState>
    );
    return totalCount > 0 ? <HistoryGate>{emptyState}</HistoryGate> : emptyState;
  }
  return (
    <>
      <CardList
        ref={listRef}
        data={messages}
        renderItem={({ item }) => <MessageBubble message={item} />}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isAtEnd ? 1 : 0,
        }}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={olderButton || null}
      />
      {!isAtEnd && unreadCount > 0 && (
        <View aria-live="polite" style={styles.unreadButton}>
          <Button
            isCompact
            icon={ArrowDown}
            label={t('messages.newBelow', { count: unreadCount })}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unreadButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
