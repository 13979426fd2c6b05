import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { getOtherUserId } from '@/domain/messages/conversations';
import type { Conversation } from '@/domain/messages/types';
import type { User } from '@/domain/people/types';
import { getIdentityId } from '@/domain/records/identities';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { getRouteConversationId } from './conversationRoute';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

function ConversationFooter({ conversation, otherUser }: { conversation?: Conversation; otherUser: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSendMessage = useCanSubmit('sendMessage');
  if (!canSendMessage) return <Notice tone="neutral" message={t('messages.demoNotice')} />;
  if (otherUser.status !== 'active')
    return <Notice tone="neutral" message={t('errors.recipient_unavailable')} />;
  if (conversation && !conversation.participantIds.includes(getIdentityId(otherUser)))
    return (
      <>
        <Notice tone="neutral" message={t('messages.identityChanged', { name: otherUser.displayName })} />
        <Button
          label={t('messages.newMessage')}
          onPress={() => navigation.dispatch(StackActions.replace('Conversation', { userId: otherUser.id }))}
        />
      </>
    );
  return <MessageComposer toUserId={otherUser.id} />;
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const conversationId = useRecordSelector((view) => getRouteConversationId(view, params, user));
  const conversation = useRecord('conversations', conversationId);
  const otherUser = useRecord(
    'users',
    'userId' in params ? params.userId : conversation && getOtherUserId(conversation, user.id),
  );
  if (!otherUser) return <MissingRecordScreen title={t('messages.title')} />;
  return (
    // A link can change the parameters of this screen. The key keeps a draft from going to another person.
    <Screen
      key={conversationId}
      title={otherUser.displayName}
      subtitle={t(`roles.${otherUser.role}`)}
      isScrollable={false}
      footer={<ConversationFooter conversation={conversation} otherUser={otherUser} />}
    >
      <MessageList conversationId={conversationId} otherName={otherUser.displayName} />
    </Screen>
  );
}
