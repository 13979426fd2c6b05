import { LOCALES } from '@/domain/people/types';
import { formatNotification } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';
import { getNotificationTarget } from '@/screens/recordRoutes';

const validNotifications = new WeakSet();

export const payloadGenerators = {
  markNotificationsRead: ({ view, random }) => ({
    notificationIds: random.pickSome(view.listRecords('notifications'), 3).map(({ id }) => id),
  }),
};

function hasCompleteText(notification, locale) {
  const t = getTranslator(locale);
  const { title } = formatNotification(t, notification);
  return !title.includes('{{') && title !== t('notifications.unknownKind');
}

export function listViolations(server) {
  return server.listRecords('notifications').flatMap((notification) => {
    if (validNotifications.has(notification)) return [];
    if (!getNotificationTarget(notification)) return [`Notification ${notification.kind} opens no screen`];
    if (!LOCALES.every((locale) => hasCompleteText(notification, locale)))
      return [`Notification ${notification.kind} lacks a text or a parameter`];
    validNotifications.add(notification);
    return [];
  });
}
