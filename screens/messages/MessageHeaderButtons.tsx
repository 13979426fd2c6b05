import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import { countUnreadMessages } from '@/domain/messages/conversations';
import { listUnreadNotificationIds } from '@/domain/registry/unreadNotifications';
import { useCurrentUser, useRecordList, useRecordSelector } from '@/hooks/data/useRecords';

export function MessageHeaderButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const conversations = useRecordList('conversations');
  const unreadIds = useRecordSelector(listUnreadNotificationIds);
  return (
    <>
      <IconButton
        variant="onBrand"
        icon={MessageSquare}
        label={t('messages.title')}
        badgeCount={sumBy(conversations, (conversation) => countUnreadMessages(conversation, user.id))}
        onPress={() => navigation.navigate('Conversations')}
      />
      <IconButton
        variant="onBrand"
        icon={Bell}
        label={t('notifications.title')}
        badgeCount={unreadIds.length}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}
