import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';

import { isEmailAddress, listAddresses, type Addresses } from './addresses';
import { getContact } from './contacts';
import type { Invite, UserContact } from './types';

export const INVITE_LIFETIME_DAYS = 7;

/** Per company and UTC day. They bound the email and SMS that a manager can cause. */
export const DAILY_INVITE_LIMITS = { total: 500, sms: 100, perAddress: 3 };

export type InviteState = 'joined' | 'invited' | 'undelivered' | 'expired' | 'not_invited';
export type DeliveryFailureCode = NonNullable<Invite['deliveryFailureCode']>;

function toUtcDate(time: Timestamp): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function isInviteOpen(
  invite: Invite | undefined,
  contact: UserContact | undefined,
  now: Timestamp,
): invite is Invite {
  return !!invite && invite.id === contact?.inviteId && invite.acceptedAt === null && invite.expiresAt > now;
}

export function findOpenInvite(
  reader: RecordReader,
  contact: UserContact,
  now: Timestamp,
): Invite | undefined {
  const invite = reader.getRecord('invites', contact.inviteId);
  return isInviteOpen(invite, contact, now) ? invite : undefined;
}

/** Returns the current invite of an active user who has not signed in, if its last send failed. It may have expired. */
export function findUndeliveredInvite(reader: RecordReader, userId: string): Invite | undefined {
  const { inviteId, joinedAt } = getContact(reader, userId);
  if (joinedAt !== null || reader.getRecord('users', userId)?.status !== 'active') return undefined;
  const invite = reader.getRecord('invites', inviteId);
  return invite?.deliveryFailureCode ? invite : undefined;
}

export function listUndeliveredInvites(source: RecordSource): Invite[] {
  return source.listRecords('userContacts').flatMap(({ id }) => findUndeliveredInvite(source, id) ?? []);
}

export function getInviteState(reader: RecordReader, userId: string, now: Timestamp): InviteState {
  const contact = getContact(reader, userId);
  if (contact.joinedAt !== null) return 'joined';
  if (contact.inviteId === null) return 'not_invited';
  if (findUndeliveredInvite(reader, userId)) return 'undelivered';
  return findOpenInvite(reader, contact, now) ? 'invited' : 'expired';
}

/** Returns whether today's limits allow an invite to `addresses`. Without an address no invite is sent. */
export function hasInviteQuota(transaction: RecordTransaction, addresses: Addresses): boolean {
  const [address] = listAddresses(addresses);
  if (!address) return true;
  const sentAddresses = transaction
    .queryRecords('invites', 'sentOn', toUtcDate(transaction.now))
    .map((invite) => invite.address);
  const smsCount = sentAddresses.filter((sentAddress) => !isEmailAddress(sentAddress)).length;
  return (
    sentAddresses.length < DAILY_INVITE_LIMITS.total &&
    sentAddresses.filter((sentAddress) => sentAddress === address).length < DAILY_INVITE_LIMITS.perAddress &&
    (isEmailAddress(address) || smsCount < DAILY_INVITE_LIMITS.sms)
  );
}

function assertInviteQuota(transaction: RecordTransaction, addresses: Addresses): void {
  if (!hasInviteQuota(transaction, addresses))
    throw new OperationError('invite_limit_reached', DAILY_INVITE_LIMITS);
}

/** Replaces the user's invite. The commit sends it to their email address or, without one, to their phone. */
export function issueInvite(context: OperationContext, userId: string): void {
  const contact = getContact(context, userId);
  const [address] = listAddresses(contact);
  assertInviteQuota(context, contact);
  if (contact.joinedAt !== null) throw new OperationError('already_joined');
  if (!address) throw new OperationError('address_required');
  const invite = context.createRecord('invites', {
    userId,
    invitedByUserId: context.user.id,
    address,
    sentOn: toUtcDate(context.now),
    expiresAt: context.now + INVITE_LIFETIME_DAYS * DAY_MS,
    acceptedAt: null,
    deliveryFailureCode: null,
  });
  context.updateRecord('userContacts', userId, { inviteId: invite.id });
}
