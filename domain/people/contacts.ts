import type { RecordTransaction } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { RecordKey, RecordReader } from '@/domain/records/types';

import { formatAddress, getAddressId, isEmailAddress, listAddresses, type Addresses } from './addresses';
import type { UserContact } from './types';

/** Returns the user's contact record, or an empty one when none is stored. */
export function getContact(reader: RecordReader, userId: string): UserContact {
  return (
    reader.getRecord('userContacts', userId) ?? {
      id: userId,
      email: null,
      phone: null,
      joinedAt: null,
      inviteId: null,
    }
  );
}

export function listAddressReads(addresses: Addresses): RecordKey[] {
  return toRecordKeys('signInAddresses', listAddresses(addresses).map(getAddressId));
}

function isAddressTaken(transaction: RecordTransaction, address: string, userId: string | null): boolean {
  const entry = transaction.getRecord('signInAddresses', getAddressId(address));
  if (entry) return entry.companyId !== transaction.companyId || entry.userId !== userId;
  // A client cannot read `signInAddresses`. The contacts let it refuse a colleague's address at once.
  return transaction
    .queryRecords('userContacts', isEmailAddress(address) ? 'email' : 'phone', address)
    .some(({ id }) => id !== userId && transaction.getRecord('users', id)?.status !== 'disabled');
}

/** Throws when one of `addresses` belongs to an enabled user, in any company, other than `userId`. */
export function assertAddressesUnused(
  transaction: RecordTransaction,
  addresses: Addresses,
  userId: string | null,
): void {
  const takenAddress = listAddresses(addresses).find((address) =>
    isAddressTaken(transaction, address, userId),
  );
  if (takenAddress) throw new OperationError('address_taken', { address: formatAddress(takenAddress) });
}

/** Makes the addresses of `contact` sign in as its user. */
export function claimAddresses(transaction: RecordTransaction, contact: UserContact): void {
  assertAddressesUnused(transaction, contact, contact.id);
  for (const address of listAddresses(contact)) {
    transaction.setRecord('signInAddresses', {
      id: getAddressId(address),
      companyId: transaction.companyId,
      userId: contact.id,
    });
  }
}

/** Frees those addresses of `contact` that still sign in as its user. */
export function releaseAddresses(transaction: RecordTransaction, contact: UserContact): void {
  for (const address of listAddresses(contact)) {
    const entry = transaction.getRecord('signInAddresses', getAddressId(address));
    if (entry?.companyId === transaction.companyId && entry.userId === contact.id)
      transaction.deleteRecord('signInAddresses', entry.id);
  }
}
