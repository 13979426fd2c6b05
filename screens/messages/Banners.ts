import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnreadMessages } from '@/domain/messages/conversations';
import type { Conversation } from '@/domain/messages/types';
import type { Notification } from '@/domain/notifications/types';
import { isNotificationUnread } from '@/domain/registry/unreadNotifications';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useServices } from '@/hooks/useServices';
import { formatNotification } from '@/lib/formatMessages';

import { getRouteConversationId } from './conversationRoute';
import type { MessageRoutes } from './routes';
import { useOpenNotification } from './useOpenNotification';

/** Shows a banner for each notification and message that arrives while the app is open. */
export function Banners(): null {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const view = useRecordView();
  const user = useCurrentUser();
  const pushToast = useToaster();
  const openNotification = useOpenNotification();

  function showBanner(text: string, onPress: () => void): void {
    pushToast({
      tone: 'info',
      text,
      action: { label: t('notifications.open'), onPress },
      isLowPriority: true,
    });
  }

  const handleNotification = useEffectEvent((notification: Notification) => {
    // Not every message makes a notification, so messages get their banners from the conversation.
    if (!isNotificationUnread(view, notification) || notification.kind === 'message_received') return;
    if (navigationContainer?.getCurrentRoute()?.name === 'Notifications') return;
    showBanner(formatNotification(t, notification).title, () => openNotification(notification));
  });

  const handleConversation = useEffectEvent(
    (conversation: Conversation, previous: Conversation | undefined) => {
      if (countUnreadMessages(conversation, user.id) <= countUnreadMessages(previous, user.id)) return;
      const route = navigationContainer?.getCurrentRoute();
      const isOpen =
        route?.name === 'Conversation' &&
        getRouteConversationId(view, route.params as MessageRoutes['Conversation'], user) === conversation.id;
      if (isOpen) return;
      const senderName = view.getRecord('users', conversation.lastSenderId)?.displayName;
      // Pushed, so that a draft in another open conversation stays where it is.
      showBanner(`${senderName}: ${conversation.lastMessagePreview ?? t('photos.photo')}`, () =>
        navigationContainer?.dispatch(StackActions.push('Conversation', { conversationId: conversation.id })),
      );
    },
  );

  useEffect(() => pushGateway.register(view), [pushGateway, view]);
  useEffect(() => pushGateway.onMessage(handleNotification), [pushGateway]);
  useEffect(
    () =>
      view.subscribeToChanges((changes) => {
        for (const { collection, current, previous } of changes) {
          if (collection === 'conversations' && current)
            handleConversation(current as Conversation, previous as Conversation | undefined);
        }
      }),
    [view],
  );
  return null;
}
