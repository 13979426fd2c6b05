import type { Company } from '@/domain/company/types';
import type { Notification, NotificationKind } from '@/domain/notifications/types';
import { getIdentityId, getIdentityUserId } from '@/domain/records/identities';
import { HOUR_MS } from '@/domain/time';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

import { composeNotificationEmail, composeNotificationSms } from './composeMessages';
import type { EmailMessage } from './EmailSender';

const SMS_NOTIFICATION_KINDS: NotificationKind[] = ['transfer_received', 'transfer_reminder', 'digest'];
/** An SMS or a digest that a limit or an outage has held back for longer is out of date. */
const MAX_DELIVERY_DELAY_MS = 6 * HOUR_MS;

/** Returns one recipient's `notifications` as an email or, without an email address, as an SMS; or null. */
export async function loadNotificationMessage(
  { database, services }: ServerContext,
  company: Company,
  identityId: string,
  notifications: Notification[],
): Promise<EmailMessage | null> {
  const userId = getIdentityUserId(identityId);
  const [user, contact] = await Promise.all([
    readRecord(database, company.id, 'users', userId),
    readRecord(database, company.id, 'userContacts', userId),
  ]);
  const address = contact?.email ?? (company.smsNotificationsEnabled ? contact?.phone : null);
  // Someone who never accepted their invite gets no other mail.
  if (
    user?.status !== 'active' ||
    getIdentityId(user) !== identityId ||
    !user.emailNotificationsEnabled ||
    !contact ||
    !address ||
    contact.joinedAt === null
  )
    return null;
  const sentNotifications = notifications.filter(({ kind, at }) => {
    const isCurrent = services.getTime() - at <= MAX_DELIVERY_DELAY_MS;
    return contact.email
      ? isCurrent || kind !== 'digest'
      : isCurrent && SMS_NOTIFICATION_KINDS.includes(kind);
  });
  if (sentNotifications.length === 0) return null;
  const composeMessage = contact.email ? composeNotificationEmail : composeNotificationSms;
  return composeMessage(services.getSettings().linkHost, { address, locale: user.locale }, sentNotifications);
}
