import { orderBy } from 'es-toolkit';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { countUnreadMessages, getOtherUserId } from '@/domain/messages/conversations';
import type { Conversation } from '@/domain/messages/types';
import { sortByText } from '@/domain/text';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordList, useRecordQuery } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';

function ConversationCard({ conversation, onPress }: { conversation: Conversation; onPress(): void }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = useRecord('users', getOtherUserId(conversation, user.id))?.displayName ?? '';
  const count = countUnreadMessages(conversation, user.id);
  const text = (conversation.lastMessagePreview ?? t('photos.photo')) || t('erasure.erasedMessage');
  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={conversation.lastSenderId === user.id ? t('messages.ownPreview', { text }) : text}
      isSelected={count > 0}
      pills={
        <>
          {count > 0 && (
            <StatusPill tone="info" icon={MessageSquare} label={t('messages.unreadCount', { count })} />
          )}
          <UnsyncedMark collection="conversations" id={conversation.id} />
          <AppText variant="caption">
            {formatDateTime(t, conversation.lastMessageOccurredAt ?? conversation.lastMessageAt)}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
}

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSendMessage = useCanSubmit('sendMessage');
  const conversations = orderBy(useRecordList('conversations'), ['lastMessageAt'], ['desc']);
  const colleagues = useRecordQuery('users', 'status', 'active').filter(({ id }) => id !== user.id);
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  return (
    <Screen
      title={t('messages.title')}
      isScrollable={false}
      footer={
        canSendMessage ? (
          <Button
            icon={SquarePen}
            label={t('messages.newMessage')}
            onPress={() => setIsChoosingRecipient(true)}
          />
        ) : (
          <Notice tone="neutral" message={t('messages.demoNotice')} />
        )
      }
    >
      <CardList
        data={conversations}
        renderItem={({ item }) => (
          <ConversationCard
            conversation={item}
            onPress={() => navigation.navigate('Conversation', { conversationId: item.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={MessageSquare} title={t('messages.empty')} message={t('messages.emptyHint')} />
        }
      />
      {isChoosingRecipient && (
        <PickerSheet
          title={t('messages.newMessage')}
          options={sortByText(colleagues, ({ displayName }) => displayName).map(
            ({ id, displayName, role }) => ({
              id,
              label: displayName,
              detail: t(`roles.${role}`),
            }),
          )}
          onSelect={(userId) => navigation.navigate('Conversation', { userId })}
          onClose={() => setIsChoosingRecipient(false)}
        />
      )}
    </Screen>
  );
}
