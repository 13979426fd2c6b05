import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordFields } from '@/domain/records/types';
import { ERASED_TEXT } from '@/domain/text';

import { createUser } from './addPerson';
import { toAddressFields } from './addresses';
import { findAddressContact, listConfirmedAddresses, releaseAddresses } from './contacts';
import { findOpenInvite } from './invites';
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
  return createUser(
    transaction,
    { displayName, locale, badgeCode, ...fields },
    { email: null, phone: null, ...toAddressFields(address), joinedAt: transaction.now },
  );
}

/** Creates a pending user and notifies the managers. */
export function addJoinRequest(transaction: RecordTransaction, joinCode: string, applicant: Applicant): User {
  const pendingCount = transaction.queryRecords('users', 'status', 'pending').length;
  const managerIds = listRoleRecipientIds(transaction, 'manager');
  const secret = transaction.getRecord('companySecrets', transaction.companyId);
  if (transaction.company.isDemo || secret?.joinCode !== joinCode)
    throw new OperationError('join_code_wrong');
  if (pendingCount >= MAX_PENDING_USER_COUNT) throw new OperationError('too_many_join_requests');
  const matchedUserId = findAddressContact(transaction, applicant.address)?.id ?? null;
  withdrawAddress(transaction, applicant.address);
  const user = createApplicantUser(transaction, applicant, { role: 'crew', status: 'pending' });
  transaction.updateRecord('userContacts', user.id, { matchedUserId });
  notifyUsers(transaction, managerIds, {
    kind: 'join_requested',
    targetType: 'users',
    targetId: user.id,
    params: { name: user.displayName },
  });
  return user;
}

/**
 * Removes a pending user and their name. Their phone reads the tombstone: as disabled or, when the request is
 * approved as `matchedUser`, as signed out, on which it asks for that user's session.
 */
export function deleteJoinRequest(transaction: RecordTransaction, userId: string, matchedUser?: User): void {
  const contact = transaction.getRecord('userContacts', userId);
  const { sessionVersion } = transaction.requireRecord('users', userId);
  transaction.updateRecord('users', userId, {
    displayName: ERASED_TEXT,
    status: matchedUser ? 'active' : 'disabled',
    sessionVersion: sessionVersion + 1,
  });
  transaction.deleteRecord('users', userId);
  for (const notification of transaction.queryRecords('notifications', 'targetId', userId))
    transaction.setRecord('notifications', { ...notification, params: {}, isDeleted: true });
  if (!contact) return;
  releaseAddresses(transaction, contact);
  transaction.updateRecord('userContacts', userId, {
    email: null,
    phone: null,
    matchedUserId: matchedUser?.id ?? null,
    matchedSessionVersion: matchedUser?.sessionVersion ?? null,
  });
  transaction.deleteRecord('userContacts', userId);
}

/** Frees a verified `address` if all that binds it here is a join request, or an entry that its holder never confirmed. */
export function withdrawAddress(transaction: RecordTransaction, address: string): void {
  const contact = findAddressContact(transaction, address);
  if (!contact) return;
  if (transaction.requireRecord('users', contact.id).status === 'pending')
    return deleteJoinRequest(transaction, contact.id);
  if (listConfirmedAddresses(contact).includes(address)) throw new OperationError('already_member');
  releaseAddresses(transaction, contact, [address]);
  transaction.updateRecord('userContacts', contact.id, {
    ...toAddressFields(address, null),
    ...(findOpenInvite(transaction, contact, transaction.now)?.address === address && { inviteId: null }),
  });
}
