import { range, uniq } from 'es-toolkit';

import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { assertCanChangeAddresses } from '@/domain/people/administrators';
import { createEmptyContact, getContact, releaseAddresses } from '@/domain/people/contacts';
import type { User } from '@/domain/people/types';
import { endAccess } from '@/domain/people/userOperations';
import { formatIdentityId } from '@/domain/records/identities';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { ERASED_TEXT } from '@/domain/text';

import { isLastManager } from './companyDeletion';

export function getErasureId(companyId: string, userId: string): string {
  return `${companyId}_${userId}`;
}

/** Lists the user's current and earlier addresses, as they are stored and as they are shown. */
function listAddressTexts(reader: RecordReader, userId: string): string[] {
  const addresses = reader
    .queryRecords('addressChanges', 'userId', userId)
    .flatMap((change) => change.previousAddresses)
    .concat(listAddresses(getContact(reader, userId)));
  return uniq([...addresses, ...addresses.map(formatAddress)]);
}

function hasNamesake(reader: RecordReader, { id, displayName }: User): boolean {
  return ['pending', 'active', 'disabled']
    .flatMap((status) => reader.queryRecords('users', 'status', status))
    .some((user) => user.id !== id && user.displayName === displayName);
}

/**
 * Erases the records that have the ID of `user`, whose access has ended, and queues the passes over all others.
 * `user` can be a tombstone. An erasure in progress starts again from its first pass.
 */
function startErasure(transaction: RecordTransaction, user: User, replacementName: string | null): void {
  const { id: userId, companyId, identityId, sessionVersion, displayName } = user;
  const id = getErasureId(companyId, userId);
  const laterIdentityIds = identityId
    ? range(1, sessionVersion + 1).map((version) => formatIdentityId(userId, version))
    : [];
  // A copy of a name that two people share may be the other person's.
  const replacesCopies = replacementName !== null && !hasNamesake(transaction, user);
  const addressTexts = listAddressTexts(transaction, userId);
  transaction.setRecord('erasures', {
    id,
    companyId,
    userId,
    identityIds: [userId, ...laterIdentityIds],
    replacements: [
      ...(transaction.getRecord('erasures', id)?.replacements ?? []),
      ...addressTexts.map((text) => ({ text, replacement: ERASED_TEXT })),
      ...(replacesCopies ? [{ text: displayName, replacement: replacementName }] : []),
    ],
    replacementName,
    passKey: null,
    lastRecordId: null,
  });
  releaseAddresses(transaction, getContact(transaction, userId));
  transaction.setRecord('userContacts', { ...createEmptyContact(userId), isDeleted: true });
  transaction.setRecord('users', {
    ...user,
    displayName: replacementName ?? displayName,
    isAdmin: false,
    erasureScope: replacementName === null ? 'data' : 'dataAndName',
  });
  if (addressTexts.includes(transaction.company.officeContact ?? ''))
    transaction.updateRecord('companies', companyId, { officeContact: null });
  if (transaction.getRecord('importOrigins', userId))
    transaction.updateRecord('importOrigins', userId, { rowKey: null, cellHashes: '' });
}

/** Deletes the account of `context.user`, who can be pending, disabled, or the tombstone of a declined request. */
export function deleteOwnAccount(context: OperationContext): void {
  const { user } = context;
  if (user.erasureScope) return;
  if (user.status === 'pending' || user.isDeleted) {
    // An applicant is in no history, so their name goes too.
    const sessionVersion = user.sessionVersion + (user.isDeleted ? 0 : 1);
    return startErasure(
      context,
      { ...user, status: 'disabled', sessionVersion, isDeleted: true },
      ERASED_TEXT,
    );
  }
  if (isLastManager(context, user)) throw new OperationError('account_of_last_manager');
  if (user.status === 'active') endAccess(context, user);
  startErasure(context, context.requireRecord('users', user.id), null);
  notifyUsers(context, listRoleRecipientIds(context, 'manager'), {
    kind: 'account_deleted',
    targetType: 'users',
    targetId: user.id,
    params: { name: user.displayName },
  });
}

/** The office erases a disabled person's data and, with a `replacementName`, their name. Idempotent. */
export function erasePerson(context: OperationContext, userId: string, replacementName: string | null): void {
  if (!hasRole(context.user, 'manager')) throw new OperationError('permission_denied');
  const user = context.requireRecord('users', userId);
  if (user.status !== 'disabled') throw new OperationError('user_status_changed', { name: user.displayName });
  assertCanChangeAddresses(context, user);
  if (user.erasureScope === 'dataAndName' || (user.erasureScope && replacementName === null)) return;
  startErasure(context, user, replacementName);
}
