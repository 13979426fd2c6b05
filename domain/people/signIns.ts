import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';

import { setVerifiedAddress } from './addressChanges';
import { confirmAddress, findAddressContact, listConfirmedAddresses } from './contacts';
import { findOpenInvite } from './invites';
import { addJoinRequest, withdrawAddress, type Applicant } from './joinRequests';
import type { User } from './types';

/** Returns the user of a verified `address`. Their first sign-in requires an open invite and accepts it. */
export function signInUser(transaction: RecordTransaction, address: string): User {
  const contact = findAddressContact(transaction, address);
  if (!contact) throw new OperationError('unknown_account');
  if (contact.joinedAt === null) {
    const invite = findOpenInvite(transaction, contact, transaction.now);
    if (!invite) throw new OperationError('invite_expired');
    transaction.updateRecord('invites', invite.id, { acceptedAt: transaction.now });
  } else if (!contact.isIdentityUnclaimed && !listConfirmedAddresses(contact).includes(address)) {
    // The office entered this address, and its holder must not read what the person has received since.
    throw new OperationError('address_unconfirmed');
  }
  confirmAddress(transaction, contact, address);
  return transaction.requireRecord('users', contact.id);
}

/** Returns the applicant's user if they can sign in, and otherwise a new pending one. */
export function joinByCompanyCode(
  transaction: RecordTransaction,
  joinCode: string,
  applicant: Applicant,
): User {
  const contact = findAddressContact(transaction, applicant.address);
  return contact && (contact.joinedAt !== null || findOpenInvite(transaction, contact, transaction.now))
    ? signInUser(transaction, applicant.address)
    : addJoinRequest(transaction, joinCode, applicant);
}

/** Replaces the user's email address or phone number with a verified `address`. */
export function setOwnAddress(transaction: RecordTransaction, user: User, address: string): void {
  const contact = findAddressContact(transaction, address);
  if (contact?.id === user.id) return confirmAddress(transaction, contact, address);
  withdrawAddress(transaction, address);
  setVerifiedAddress(transaction, user, address, user.id);
}
