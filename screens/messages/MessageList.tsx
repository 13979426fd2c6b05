import type { FlashListRef } from '@shopify/flash-list';
import { sortBy, sumBy } from 'es-toolkit';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Column } from '@/components/layout/Stack';
import type { Message } from '@/domain/messages/types';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

import { MessageBubble } from './MessageBubble';

const MESSAGE_PAGE_SIZE = 50;
const AUTOSCROLL_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 };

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

  // The list follows a received message only near its end, and the user's own from anywhere.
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
    return (
      <EmptyState
        icon={MessageSquare}
        title={t('messages.emptyThread')}
        message={t('messages.emptyThreadHint', { name: otherName })}
      >
        {olderButton}
      </EmptyState>
    );
  }
  return (
    <CardList
      ref={listRef}
      data={messages}
      renderItem={({ item }) => <MessageBubble message={item} />}
      maintainVisibleContentPosition={AUTOSCROLL_OPTIONS}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={olderButton || null}
    />
  );
}
