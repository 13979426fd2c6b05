import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Column } from '@/components/layout/Stack';
import type { Message } from '@/domain/messages/types';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/useServices';

import { MessageBubble } from './MessageBubble';

const PAGE_SIZE = 50;
const FOLLOW_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 };

/** The replica's messages, newest last, below the older pages that the user has loaded. */
export function MessageList({ conversationId, otherName }: { conversationId: string; otherName: string }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const user = useCurrentUser();
  const conversation = useRecord('conversations', conversationId);
  const replicaMessages = useRecordQuery('messages', 'conversationId', conversationId);
  const recentMessages = useMemo(() => sortBy(replicaMessages, ['at']), [replicaMessages]);
  const oldestMessage: Message | null = recentMessages[0] ?? null;
  const { data, isError, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['olderMessages', conversationId, oldestMessage?.id],
    queryFn: ({ pageParam }) =>
      backend.fetchHistory(user, {
        collection: 'messages',
        parentId: conversationId,
        olderThan: pageParam,
        pageSize: PAGE_SIZE,
      }),
    initialPageParam: oldestMessage,
    getNextPageParam: (page) => page.at(-1),
    enabled: false,
    retry: false,
  });
  const messages = useMemo(
    () => uniqBy([...(data?.pages.flat().reverse() ?? []), ...recentMessages], ({ id }) => id),
    [data, recentMessages],
  );
  const totalCount = sumBy(Object.values(conversation?.statesByUserId ?? {}), (state) => state.receivedCount);

  // The list follows a received message only near its end, and the user's own from anywhere.
  const listRef = useRef<FlashListRef<Message>>(null);
  const lastOwnMessageId = recentMessages.findLast(({ senderId }) => senderId === user.id)?.id;
  const initialOwnMessageIdRef = useRef(lastOwnMessageId);
  useEffect(() => {
    if (lastOwnMessageId !== initialOwnMessageIdRef.current)
      listRef.current?.scrollToEnd({ animated: false });
  }, [lastOwnMessageId]);

  const olderButton = totalCount > messages.length && (
    <Column>
      {isError && <Notice tone="warning" message={t('errors.server_unreachable')} />}
      <Button
        variant="secondary"
        isCompact
        label={t('messages.loadOlder')}
        isLoading={isFetching}
        onPress={() => fetchNextPage()}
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
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={olderButton || null}
    />
  );
}
