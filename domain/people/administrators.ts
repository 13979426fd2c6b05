import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';

import { getContact } from './contacts';
import type { User } from './types';

/** A manager who has never signed in does not count: their invite can expire with nobody left to renew it. */
export function listSignedInManagerIds(reader: RecordReader): string[] {
  return listRoleRecipientIds(reader, 'manager').filter(
    (managerId) => reader.getRecord('userContacts', managerId)?.joinedAt !== null,
  );
}

/**
 * A manager acts as an administrator only while no administrator has signed in. A disabled one counts, so that
 * disabling them does not lift the rule. `user` replaces the stored record, which an operation may have changed.
 */
export function canManageAdmins(reader: RecordReader, actor: User, user: User): boolean {
  return (
    actor.isAdmin ||
    ![
      ...reader.queryRecords('users', 'status', 'active'),
      ...reader.queryRecords('users', 'status', 'disabled'),
    ]
      .map((storedUser) => (storedUser.id === user.id ? user : storedUser))
      .some(({ id, isAdmin }) => isAdmin && getContact(reader, id).joinedAt !== null)
  );
}

/** Nobody makes themselves an administrator. */
export function canChangeAdminFlag(reader: RecordReader, actor: User, user: User): boolean {
  return (user.id !== actor.id || user.isAdmin) && canManageAdmins(reader, actor, user);
}

export function canChangeAddresses(reader: RecordReader, actor: User, user: User): boolean {
  return !user.isAdmin || canManageAdmins(reader, actor, user);
}

export function assertCanChangeAddresses(context: OperationContext, user: User): void {
  if (!canChangeAddresses(context, context.user, user)) throw new OperationError('admin_required');
}
