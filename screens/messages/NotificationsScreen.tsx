import { chunk } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { MAX_MARK_READ_COUNT } from '@/domain/notifications/operations';
import { sortNotifications } from '@/domain/notifications/sortNotifications';
import type { Notification } from '@/domain/notifications/types';
import { listUnreadNotificationIds } from '@/domain/registry/unreadNotifications';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordList, useRecordSelector } from '@/hooks/data/useRecords';
import { formatNotification } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';

import { getNotificationStyle } from './notificationStyles';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const [markRead] = useOperation('markNotificationsRead');
  const notifications = sortNotifications(useRecordList('notifications'));
  const unreadIds = useRecordSelector(listUnreadNotificationIds);

  function markAllRead(): void {
    for (const notificationIds of chunk(unreadIds, MAX_MARK_READ_COUNT)) void markRead({ notificationIds });
  }

  function renderNotification(notification: Notification) {
    const { title, detail } = formatNotification(t, notification);
    const isUnread = unreadIds.includes(notification.id);
    return (
      <ListCard
        {...getNotificationStyle(notification.kind)}
        isSelected={isUnread}
        title={title}
        subtitle={detail}
        pills={
          <>
            {isUnread && <StatusPill tone="info" icon={Bell} label={t('notifications.unread')} />}
            <AppText variant="caption">{formatDateTime(t, notification.at)}</AppText>
          </>
        }
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      footer={
        unreadIds.length > 0 && (
          <Button
            variant="secondary"
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <CardList
        data={notifications}
        renderItem={({ item }) => renderNotification(item)}
        ListEmptyComponent={
          <EmptyState icon={Bell} title={t('notifications.empty')} message={t('notifications.emptyHint')} />
        }
      />
    </Screen>
  );
}
