import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { getOtherParticipantId } from '@/domain/messages/conversations';
import type { User } from '@/domain/people/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { getRouteConversationId } from './conversationRoute';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

function ConversationFooter({ otherUser }: { otherUser: User }) {
  const { t } = useTranslation();
  const canSendMessage = useCanSubmit('sendMessage');
  if (!canSendMessage) return <Notice tone="neutral" message={t('messages.demoNotice')} />;
  if (otherUser.status !== 'active')
    return <Notice tone="neutral" message={t('errors.recipient_unavailable')} />;
  return <MessageComposer toUserId={otherUser.id} />;
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const conversationId = getRouteConversationId(params, user.id);
  const conversation = useRecord('conversations', conversationId);
  const otherUser = useRecord(
    'users',
    'userId' in params ? params.userId : conversation && getOtherParticipantId(conversation, user.id),
  );
  if (!otherUser) return <MissingRecordScreen title={t('messages.title')} />;
  return (
    // A link can change the parameters of this screen. The key keeps a draft from going to another person.
    <Screen
      key={conversationId}
      title={otherUser.displayName}
      subtitle={t(`roles.${otherUser.role}`)}
      isScrollable={false}
      footer={<ConversationFooter otherUser={otherUser} />}
    >
      <MessageList conversationId={conversationId} otherName={otherUser.displayName} />
    </Screen>
  );
}
