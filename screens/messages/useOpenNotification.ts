import type { Notification } from '@/domain/notifications/types';
import { useOperation } from '@/hooks/data/useOperation';
import { getNotificationTarget } from '@/screens/recordRoutes';
import { useOpenRoute } from '@/screens/useOpenRoute';

/** Returns a function that marks a notification as read and opens its record. */
export function useOpenNotification(): (notification: Notification) => void {
  const openRoute = useOpenRoute();
  const [markRead] = useOperation('markNotificationsRead');
  return (notification) => {
    if (!notification.read) void markRead({ notificationIds: [notification.id] });
    const target = getNotificationTarget(notification);
    if (target) openRoute(target);
  };
}
