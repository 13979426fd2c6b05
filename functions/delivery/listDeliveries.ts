import { groupBy } from 'es-toolkit';

import type { Company } from '@/domain/company/types';
import type { Notification, QueuedEmail } from '@/domain/notifications/types';
import { getAddressId } from '@/domain/people/addresses';
import type { DeliveryFailureCode } from '@/domain/people/invites';
import { readRecord } from '@/functions/commit/readRecord';
import { readOpenInvite } from '@/functions/invites/getInvite';
import { recordInviteDelivery } from '@/functions/invites/recordInviteDelivery';
import type { ServerContext } from '@/functions/serverContext';

import { composeAddressChange, composeInvite } from './composeMessages';
import type { EmailMessage } from './EmailSender';
import { loadNotificationMessage } from './loadNotificationMessage';
import type { SmsBudget } from './sms';

export interface Delivery {
  /** Unique within its queue entry. */
  key: string;
  /** Defaults to `invite`. */
  smsPurpose?: SmsBudget['purpose'];
  /** Resolves to null when the message is not, or no longer, to be sent. */
  loadMessage(): Promise<EmailMessage | null>;
  /** Called after each attempt, with null for success. */
  recordResult?(failureCode: DeliveryFailureCode | null): Promise<void>;
}

async function loadInvite(
  context: ServerContext,
  companyId: string,
  inviteId: string,
): Promise<EmailMessage | null> {
  const result = await readOpenInvite(context, { companyId, inviteId });
  if (typeof result === 'string') return null;
  const inviter = await readRecord(context.database, companyId, 'users', result.invite.invitedByUserId);
  const entry = await readRecord(
    context.database,
    '',
    'signInAddresses',
    getAddressId(result.invite.address),
  );
  return composeInvite(context.services.getSettings().linkHost, {
    ...result,
    locale: result.user.locale,
    inviterName: inviter?.displayName ?? result.company.name,
    requiresLink: entry?.companyId !== companyId,
  });
}

/** These go out whatever the person's status and settings. */
async function listAnnouncements(
  { database }: ServerContext,
  companyId: string,
  changeId: string,
): Promise<Delivery[]> {
  const change = await readRecord(database, companyId, 'addressChanges', changeId);
  if (!change) return [];
  const [user, actor] = await Promise.all(
    [change.userId, change.changedByUserId].map((id) => readRecord(database, companyId, 'users', id)),
  );
  const details = { change, locale: user?.locale ?? 'en', actorName: actor?.displayName ?? '' };
  return change.recipientAddresses.map((address, index) => ({
    key: `${changeId}-${index}`,
    smsPurpose: 'announcement',
    loadMessage: async () => composeAddressChange(address, details),
  }));
}

/** Lists the messages of one queue entry. */
export async function listDeliveries(
  context: ServerContext,
  company: Company,
  entry: QueuedEmail,
): Promise<Delivery[]> {
  const companyId = company.id;
  const keys = entry.notificationIds.map((id) => ({ collection: 'notifications' as const, id }));
  const records = keys.length > 0 ? await context.database.readRecords(companyId, keys) : [];
  const notifications = records.filter((record) => record && !record.isDeleted) as Notification[];
  const announcements = await Promise.all(
    entry.addressChangeIds.map((id) => listAnnouncements(context, companyId, id)),
  );
  return [
    ...announcements.flat(),
    ...Object.entries(groupBy(notifications, ({ userId }) => userId)).map(
      ([identityId, userNotifications]): Delivery => ({
        key: identityId,
        smsPurpose: 'notification',
        loadMessage: () => loadNotificationMessage(context, company, identityId, userNotifications),
      }),
    ),
    ...entry.inviteIds.map((inviteId): Delivery => ({
      key: inviteId,
      loadMessage: () => loadInvite(context, companyId, inviteId),
      recordResult: (failureCode) => recordInviteDelivery(context, { companyId, inviteId }, failureCode),
    })),
  ];
}
