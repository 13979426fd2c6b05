import { OperationContext, type RecordTransaction } from '@/domain/operations/context';
import { getIdentityId } from '@/domain/records/identities';
import type { RecordReader } from '@/domain/records/types';
import { hasRole, type Role } from '@/domain/roles';

import type { NotificationContent } from './types';

/** Lists the active users with the permissions of any of `roles`. Without one, the managers answer for the role. */
export function listRoleRecipientIds(reader: RecordReader, ...roles: Role[]): string[] {
  // An administrator of any role counts as a manager, so only that case reads every active user.
  const candidates = roles.includes('manager')
    ? reader.queryRecords('users', 'status', 'active')
    : roles.flatMap((role) => reader.queryRecords('users', 'role', role));
  const users = candidates.filter((user) => user.status === 'active' && hasRole(user, ...roles));
  if (users.length === 0 && !roles.includes('manager')) return listRoleRecipientIds(reader, 'manager');
  return users.map((user) => user.id);
}

interface NotifyOptions {
  includesActor?: boolean;
  /** Gives a recipient's notification a natural key, by which a later operation can read it. */
  getRecordId?(userId: string): string;
}

/**
 * Creates one notification for each distinct active user in `userIds`. In an operation, the submitting user
 * is skipped unless `includesActor` is set, and their name is added to `params` as `actorName`.
 */
export function notifyUsers(
  transaction: RecordTransaction,
  userIds: readonly (string | null | undefined)[],
  content: NotificationContent,
  { includesActor = false, getRecordId }: NotifyOptions = {},
): void {
  const actor = transaction instanceof OperationContext ? transaction.user : null;
  const params = actor ? { actorName: actor.displayName, ...content.params } : content.params;
  const occurredAt = transaction instanceof OperationContext ? transaction.occurredAt : transaction.now;
  for (const userId of new Set(userIds)) {
    if (userId === actor?.id && !includesActor) continue;
    const user = transaction.getRecord('users', userId);
    if (user?.status !== 'active') continue;
    const fields = {
      ...content,
      params,
      userId: getIdentityId(user),
      read: false,
      occurredAt,
      at: transaction.now,
    };
    if (getRecordId) transaction.setRecord('notifications', { ...fields, id: getRecordId(user.id) });
    else transaction.createRecord('notifications', fields);
  }
}
