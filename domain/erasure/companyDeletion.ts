import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { canManageAdmins, listSignedInManagerIds } from '@/domain/people/administrators';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { hasRole, ROLES } from '@/domain/roles';
import { foldText } from '@/domain/text';
import { DAY_MS } from '@/domain/time';

import type { ErasureNotificationKind } from './types';

export const COMPANY_RESTORATION_DAYS = 30;

/** Returns whether the company would have no manager who can sign in without `user`. */
export function isLastManager(reader: RecordReader, user: User): boolean {
  return (
    user.status === 'active' &&
    hasRole(user, 'manager') &&
    listSignedInManagerIds(reader).every((managerId) => managerId === user.id)
  );
}

export function canDeleteCompany(reader: RecordReader, user: User): boolean {
  return hasRole(user, 'manager') && (canManageAdmins(reader, user, user) || isLastManager(reader, user));
}

function notifyMembers(context: OperationContext, kind: ErasureNotificationKind): void {
  const { id, name } = context.company;
  notifyUsers(
    context,
    listRoleRecipientIds(context, ...ROLES),
    {
      kind,
      targetType: 'companies',
      targetId: id,
      params: { companyName: name, days: COMPANY_RESTORATION_DAYS },
    },
    { includesActor: true },
  );
}

/** The company keeps working until the date, so that the office can export it and recover its tools. Idempotent. */
export function scheduleCompanyDeletion(context: OperationContext, typedName: string): void {
  const { id, name, deletionDueAt } = context.company;
  if (!canDeleteCompany(context, context.user)) throw new OperationError('permission_denied');
  // Otherwise a manager could disable the administrators, who could then not restore the company.
  if (!canManageAdmins(context, context.user, context.user))
    throw new OperationError('company_admin_disabled');
  if (foldText(typedName) !== foldText(name)) throw new OperationError('company_name_wrong');
  if (deletionDueAt !== null) return;
  context.updateRecord('companies', id, { deletionDueAt: context.now + COMPANY_RESTORATION_DAYS * DAY_MS });
  notifyMembers(context, 'company_deletion_scheduled');
}

/** Any manager may, because restoring loses nothing. Idempotent. */
export function cancelCompanyDeletion(context: OperationContext): void {
  const { id, deletionDueAt } = context.company;
  if (!hasRole(context.user, 'manager')) throw new OperationError('permission_denied');
  if (deletionDueAt === null) return;
  if (deletionDueAt <= context.now) throw new OperationError('company_deletion_final');
  context.updateRecord('companies', id, { deletionDueAt: null });
  notifyMembers(context, 'company_restored');
}

/** Returns whether the company is due for its purge. If so, nobody can restore or join it after this commit. */
export function startCompanyPurge(transaction: RecordTransaction): boolean {
  const company = transaction.getRecord('companies', transaction.companyId);
  if (!company?.deletionDueAt || company.deletionDueAt > transaction.now) return false;
  // The write makes a restoration that was planned just before the date conflict.
  transaction.setRecord('companies', company);
  if (transaction.getRecord('companySecrets', company.id))
    transaction.deleteRecord('companySecrets', company.id);
  return true;
}
