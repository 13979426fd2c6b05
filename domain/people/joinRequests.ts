import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordFields } from '@/domain/records/types';

import { createUser } from './addPerson';
import { getAddressId, isEmailAddress } from './addresses';
import { getContact, releaseAddresses } from './contacts';
import type { User } from './types';

/** Bounds the notifications and emails that a leaked company code can cause. */
export const MAX_PENDING_USER_COUNT = 100;

/** Someone without a user record who has proved that they receive codes at `address`. */
export interface Applicant extends Pick<User, 'displayName' | 'locale' | 'badgeCode'> {
  address: string;
}

export function createApplicantUser(
  transaction: RecordTransaction,
  { address, displayName, locale, badgeCode }: Applicant,
  fields: Pick<User, 'role'> & Partial<RecordFields<'users'>>,
): User {
  const addresses = isEmailAddress(address)
    ? { email: address, phone: null }
    : { email: null, phone: address };
  return createUser(
    transaction,
    { displayName, locale, badgeCode, ...fields },
    { ...addresses, joinedAt: transaction.now },
  );
}

/** Creates a pending user and notifies the managers. */
export function addJoinRequest(transaction: RecordTransaction, joinCode: string, applicant: Applicant): User {
  const pendingCount = transaction.queryRecords('users', 'status', 'pending').length;
  const managerIds = listUserIdsWithRole(transaction, 'manager');
  const secret = transaction.getRecord('companySecrets', transaction.companyId);
  if (transaction.company.isDemo || secret?.joinCode !== joinCode)
    throw new OperationError('join_code_wrong');
  if (pendingCount >= MAX_PENDING_USER_COUNT) throw new OperationError('too_many_join_requests');
  const user = createApplicantUser(transaction, applicant, { role: 'crew', status: 'pending' });
  notifyUsers(transaction, managerIds, {
    kind: 'join_requested',
    targetType: 'users',
    targetId: user.id,
    params: { name: user.displayName },
  });
  return user;
}

/** Removes a pending user. Their tombstone is disabled, which is what their phone then shows. */
export function deleteJoinRequest(transaction: RecordTransaction, userId: string): void {
  const contact = transaction.getRecord('userContacts', userId);
  transaction.updateRecord('users', userId, { status: 'disabled' });
  transaction.deleteRecord('users', userId);
  if (!contact) return;
  releaseAddresses(transaction, contact);
  transaction.updateRecord('userContacts', userId, { email: null, phone: null });
  transaction.deleteRecord('userContacts', userId);
}

/**
 * Frees `address` for another company, if all that binds it here is an unanswered join request or an invite
 * that was never accepted. So a mistaken or unwanted invite cannot hold an address.
 */
export function withdrawAddress(transaction: RecordTransaction, address: string): void {
  const entry = transaction.getRecord('signInAddresses', getAddressId(address));
  if (entry?.companyId !== transaction.companyId) return;
  const contact = getContact(transaction, entry.userId);
  if (transaction.requireRecord('users', entry.userId).status === 'pending')
    return deleteJoinRequest(transaction, entry.userId);
  if (contact.joinedAt !== null) throw new OperationError('already_member');
  transaction.deleteRecord('signInAddresses', entry.id);
  transaction.updateRecord('userContacts', contact.id, {
    [isEmailAddress(address) ? 'email' : 'phone']: null,
    inviteId: null,
  });
}
