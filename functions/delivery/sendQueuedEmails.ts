import { groupBy, limitAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { Notification, QueuedEmail } from '@/domain/notifications/types';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import { isEmailAddress } from '@/domain/people/addresses';
import { getIdentityId, getIdentityUserId } from '@/domain/records/identities';
import { getRecordPath } from '@/domain/registry/paths';
import { DAY_MS } from '@/domain/time';
import { readRecord } from '@/functions/commit/readRecord';
import { readOpenInvite } from '@/functions/invites/getInvite';
import { consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

import { composeInvite, composeNotificationEmail } from './composeMessages';
import { deliverOnce } from './deliverOnce';
import { UndeliverableError, type EmailMessage } from './EmailSender';
import { sendSms } from './sms';

const MAX_PARALLEL_SEND_COUNT = 5;
const COMPANY_EMAIL_LIMIT = { name: 'emails', maxCount: 10_000, windowMs: DAY_MS };
const DAILY_LIMIT_ERROR_CODES: ErrorCode[] = ['rate_limited', 'sms_limit_reached'];

interface Delivery {
  /** Unique within its queue entry. */
  key: string;
  /** Resolves to null when the message is not, or no longer, to be sent. */
  loadMessage(): Promise<EmailMessage | null>;
}

async function loadNotificationEmail(
  { database, services }: ServerContext,
  companyId: string,
  identityId: string,
  notifications: Notification[],
): Promise<EmailMessage | null> {
  const userId = getIdentityUserId(identityId);
  const [user, contact] = await Promise.all([
    readRecord(database, companyId, 'users', userId),
    readRecord(database, companyId, 'userContacts', userId),
  ]);
  // Someone who never accepted their invite gets no other mail.
  if (
    user?.status !== 'active' ||
    getIdentityId(user) !== identityId ||
    !user.emailNotificationsEnabled ||
    !contact?.email ||
    contact.joinedAt === null
  )
    return null;
  return composeNotificationEmail(
    services.getSettings().linkHost,
    { email: contact.email, locale: user.locale },
    notifications,
  );
}

async function loadInvite(
  context: ServerContext,
  companyId: string,
  inviteId: string,
): Promise<EmailMessage | null> {
  const result = await readOpenInvite(context, { companyId, inviteId });
  if (typeof result === 'string') return null;
  const inviter = await readRecord(context.database, companyId, 'users', result.invite.invitedByUserId);
  return composeInvite(context.services.getSettings().linkHost, {
    ...result,
    locale: result.user.locale,
    inviterName: inviter?.displayName ?? result.company.name,
  });
}

async function listDeliveries(
  context: ServerContext,
  companyId: string,
  entry: QueuedEmail,
): Promise<Delivery[]> {
  const keys = entry.notificationIds.map((id) => ({ collection: 'notifications' as const, id }));
  const records = keys.length > 0 ? await context.database.readRecords(companyId, keys) : [];
  const notifications = records.filter((record) => record && !record.isDeleted) as Notification[];
  return [
    ...Object.entries(groupBy(notifications, ({ userId }) => userId)).map(
      ([identityId, userNotifications]) => ({
        key: identityId,
        loadMessage: () => loadNotificationEmail(context, companyId, identityId, userNotifications),
      }),
    ),
    ...entry.inviteIds.map((inviteId) => ({
      key: inviteId,
      loadMessage: () => loadInvite(context, companyId, inviteId),
    })),
  ];
}

function isPermanentFailure(error: unknown): boolean {
  if (error instanceof OperationError) return !DAILY_LIMIT_ERROR_CODES.includes(error.failure.code);
  return error instanceof UndeliverableError;
}

async function sendEmail(context: ServerContext, companyId: string, message: EmailMessage): Promise<void> {
  const refundUse = await consumeRateLimit(context, COMPANY_EMAIL_LIMIT, companyId);
  try {
    await context.services.emailSender.sendEmail(message);
  } catch (error) {
    if (!isPermanentFailure(error)) await refundUse();
    throw error;
  }
}

async function sendMessage(context: ServerContext, companyId: string, message: EmailMessage): Promise<void> {
  try {
    await (isEmailAddress(message.to)
      ? sendEmail(context, companyId, message)
      : sendSms(context, { companyId, purpose: 'invite' }, message));
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    logger.warn(`Message ${message.messageId} is undeliverable`, error);
  }
}

/**
 * Sends the messages of one queue entry, one per recipient, and deletes the entry. When some fail, it sends the
 * others, keeps the entry and throws; the next call sends only those that failed.
 */
export async function sendQueuedEmails(
  context: ServerContext,
  companyId: string,
  entryId: string,
): Promise<void> {
  const [company, entry] = await Promise.all([
    readRecord(context.database, companyId, 'companies', companyId),
    readRecord(context.database, companyId, 'queuedEmails', entryId),
  ]);
  if (!entry) return;
  const deliveries = company && !company.isDemo ? await listDeliveries(context, companyId, entry) : [];
  const runDelivery = limitAsync(async ({ key, loadMessage }: Delivery) => {
    const message = await loadMessage();
    const deliveryId = `${companyId}.${entryId}.${key}`;
    const messageId = `<${deliveryId}@${context.services.getSettings().linkHost}>`;
    if (message)
      await deliverOnce(context, deliveryId, () =>
        sendMessage(context, companyId, { ...message, messageId }),
      );
  }, MAX_PARALLEL_SEND_COUNT);
  const results = await Promise.allSettled(deliveries.map((delivery) => runDelivery(delivery)));
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new Error(`${errors.length} of ${deliveries.length} deliveries failed: ${String(errors[0])}`);
  await context.services.firestore.doc(getRecordPath(companyId, 'queuedEmails', entryId)).delete();
}
