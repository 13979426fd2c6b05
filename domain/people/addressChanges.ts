import { difference, without } from 'es-toolkit';

import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { formatIdentityId } from '@/domain/records/identities';

import { formatAddress, listAddresses, listNewAddresses, toAddressFields, type Addresses } from './addresses';
import {
  claimAddresses,
  confirmAddress,
  getContact,
  listConfirmedAddresses,
  releaseAddresses,
} from './contacts';
import type { User, UserContact } from './types';

/** The commit announces the record. */
function recordAddressChange(
  transaction: RecordTransaction,
  previousContact: UserContact,
  addresses: string[],
  changedByUserId: string,
): void {
  transaction.createRecord('addressChanges', {
    userId: previousContact.id,
    changedByUserId,
    previousAddresses: listAddresses(previousContact),
    addresses,
    recipientAddresses: listConfirmedAddresses(previousContact),
    at: transaction.now,
  });
}

/** Follows a write of the user's addresses: moves the claims, and records the change if they have signed in before. */
export function completeAddressChange(
  transaction: RecordTransaction,
  user: User,
  previousContact: UserContact,
  changedByUserId: string,
): UserContact {
  const currentAddresses = listAddresses(getContact(transaction, user.id));
  const contact = transaction.updateRecord('userContacts', user.id, {
    inviteId: null,
    unconfirmedAddresses: difference(currentAddresses, listConfirmedAddresses(previousContact)),
  });
  const hasJoined = contact.joinedAt !== null;
  if (user.status !== 'disabled') {
    if (hasJoined && currentAddresses.length === 0) throw new OperationError('address_required');
    releaseAddresses(transaction, previousContact);
    claimAddresses(transaction, contact, hasJoined ? listNewAddresses(contact, previousContact) : []);
  }
  if (hasJoined) recordAddressChange(transaction, previousContact, currentAddresses, changedByUserId);
  return contact;
}

/** Sets the user's email address or phone number to a verified `address`. `otherFields` can clear the other. */
export function setVerifiedAddress(
  transaction: RecordTransaction,
  user: User,
  address: string,
  changedByUserId: string,
  otherFields: Partial<Addresses> = {},
): void {
  const previousContact = getContact(transaction, user.id);
  transaction.setRecord('userContacts', { ...previousContact, ...otherFields, ...toAddressFields(address) });
  confirmAddress(
    transaction,
    completeAddressChange(transaction, user, previousContact, changedByUserId),
    address,
  );
}

/**
 * Follows the office's attaching of `addresses` to someone who has signed in before. Nobody knows who holds them,
 * so every device is signed out and the next sign-in gets a new identity.
 */
export function startNewIdentity(context: OperationContext, user: User, addresses: string[]): void {
  if (user.id === context.user.id) throw new OperationError('own_address');
  const sessionVersion = user.sessionVersion + 1;
  context.updateRecord('users', user.id, {
    sessionVersion,
    identityId: formatIdentityId(user.id, sessionVersion),
  });
  context.updateRecord('userContacts', user.id, { isIdentityUnclaimed: true });
  const content = {
    targetType: 'users',
    targetId: user.id,
    params: { name: user.displayName, address: addresses.map(formatAddress).join(', ') },
  } as const;
  notifyUsers(context, without(listRoleRecipientIds(context, 'manager'), user.id), {
    ...content,
    kind: 'address_attached',
  });
  notifyUsers(context, [user.id], { ...content, kind: 'own_address_attached' });
}
