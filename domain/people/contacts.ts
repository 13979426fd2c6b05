import { difference } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { RecordKey, RecordReader } from '@/domain/records/types';

import { formatAddress, getAddressId, isEmailAddress, listAddresses, type Addresses } from './addresses';
import type { UserContact } from './types';

export function createEmptyContact(userId: string): UserContact {
  return {
    id: userId,
    email: null,
    phone: null,
    joinedAt: null,
    inviteId: null,
    unconfirmedAddresses: [],
    isIdentityUnclaimed: false,
    matchedUserId: null,
    matchedSessionVersion: null,
  };
}

/** Returns the user's contact record, or an empty one when none is stored. */
export function getContact(reader: RecordReader, userId: string): UserContact {
  return reader.getRecord('userContacts', userId) ?? createEmptyContact(userId);
}

/** Lists the addresses from which the user has entered a code. */
export function listConfirmedAddresses(contact: UserContact): string[] {
  return contact.joinedAt === null ? [] : difference(listAddresses(contact), contact.unconfirmedAddresses);
}

export function listAddressReads(addresses: Addresses): RecordKey[] {
  return toRecordKeys('signInAddresses', listAddresses(addresses).map(getAddressId));
}

/** Returns the contact of this company's enabled user, other than `excludedUserId`, who has `address`. */
export function findAddressContact(
  reader: RecordReader,
  address: string,
  excludedUserId?: string,
): UserContact | undefined {
  return reader
    .queryRecords('userContacts', isEmailAddress(address) ? 'email' : 'phone', address)
    .find(({ id }) => id !== excludedUserId && reader.getRecord('users', id)?.status !== 'disabled');
}

function findOtherCompanyEntry(transaction: RecordTransaction, address: string) {
  const entry = transaction.getRecord('signInAddresses', getAddressId(address));
  return entry?.companyId === transaction.companyId ? undefined : entry;
}

/**
 * Makes the addresses of `contact` sign in as its user. One that another company holds unconfirmed is refused only
 * if it is in `requiredAddresses`. Otherwise it stays with that company until its holder accepts this one's invite.
 */
export function claimAddresses(
  transaction: RecordTransaction,
  contact: UserContact,
  requiredAddresses = listConfirmedAddresses(contact),
): void {
  for (const address of listAddresses(contact)) {
    const otherEntry = findOtherCompanyEntry(transaction, address);
    const isHeldElsewhere = otherEntry && (otherEntry.isConfirmed || requiredAddresses.includes(address));
    if (findAddressContact(transaction, address, contact.id) || isHeldElsewhere)
      throw new OperationError('address_taken', { address: formatAddress(address) });
    if (!otherEntry) writeAddressEntry(transaction, contact, address);
  }
}

function writeAddressEntry(transaction: RecordTransaction, contact: UserContact, address: string): void {
  transaction.setRecord('signInAddresses', {
    id: getAddressId(address),
    companyId: transaction.companyId,
    userId: contact.id,
    isConfirmed: listConfirmedAddresses(contact).includes(address),
  });
}

/** Records that the user of `contact` has entered a code that was sent to `address`. */
export function confirmAddress(transaction: RecordTransaction, contact: UserContact, address: string): void {
  if (findOtherCompanyEntry(transaction, address)) throw new OperationError('already_member');
  const confirmedAddresses = listConfirmedAddresses(contact);
  if (confirmedAddresses.includes(address) && !contact.isIdentityUnclaimed) return;
  if (contact.joinedAt === null) transaction.updateRecord('users', contact.id, { hasSignedIn: true });
  const confirmedContact = transaction.updateRecord('userContacts', contact.id, {
    joinedAt: contact.joinedAt ?? transaction.now,
    isIdentityUnclaimed: false,
    unconfirmedAddresses: difference(listAddresses(contact), [...confirmedAddresses, address]),
  });
  writeAddressEntry(transaction, confirmedContact, address);
}

/** Frees those of `addresses` that still sign in as the user of `contact`. */
export function releaseAddresses(
  transaction: RecordTransaction,
  contact: UserContact,
  addresses = listAddresses(contact),
): void {
  for (const address of addresses) {
    const entry = transaction.getRecord('signInAddresses', getAddressId(address));
    if (entry?.companyId === transaction.companyId && entry.userId === contact.id)
      transaction.deleteRecord('signInAddresses', entry.id);
  }
}
