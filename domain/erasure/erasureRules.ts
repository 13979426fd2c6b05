import { mapValues, pick } from 'es-toolkit';

import { getConversationId } from '@/domain/messages/conversations';
import type { Conversation } from '@/domain/messages/types';
import type { Notification, NotificationKind } from '@/domain/notifications/types';
import type { Invite } from '@/domain/people/types';
import type { BaseRecord, CollectionName, RecordTypes } from '@/domain/records/types';
import { ERASED_TEXT } from '@/domain/text';

import { eraseFromParams, eraseFromResult } from './eraseCopies';
import type { Erasure } from './types';

export interface ErasureSubject extends Erasure {
  /** The person's cards, deleted ones included. */
  cardIds: readonly string[];
}

export interface ErasureRule<StoredRecord = BaseRecord> {
  /** `owned` reads only what the collection's owner filter selects for the person. */
  scope: 'owned' | 'all';
  /** Returns what replaces `record`, or an equal record. It also gets tombstones, those that it wrote included. */
  eraseRecord(record: StoredRecord, subject: ErasureSubject): BaseRecord;
}

/**
 * - `erasedAtStart`: `startErasure` erases the person's record.
 * - `companyRecord`: the company's own data. It names people only by ID, and text that they typed into it stays.
 * - `serverState`: holds only IDs, or is deleted when its work is done.
 */
type NoPassReason = 'erasedAtStart' | 'companyRecord' | 'serverState';

const PERSONAL_NOTIFICATION_KINDS: NotificationKind[] = ['address_attached', 'join_requested'];

/** `keptFields` are those that the collection's owner filter, sort order and expiry read. */
function toBareTombstone<StoredRecord extends BaseRecord>(
  record: StoredRecord,
  ...keptFields: (keyof StoredRecord)[]
): BaseRecord {
  return { ...pick(record, ['sequenceNumber', ...keptFields]), id: record.id, isDeleted: true };
}

/** The invite stays, so that it still counts towards the company's daily limits of emails and SMS. */
function eraseFromInvite(invite: Invite, { userId }: Erasure): Invite {
  return invite.userId === userId
    ? { ...invite, address: invite.address.replace(/[^@]+/g, ERASED_TEXT) }
    : invite;
}

/** The other participant keeps the conversation, with their own messages and nothing unread. */
function eraseFromConversation(conversation: Conversation, { userId }: Erasure): Conversation {
  const { statesByUserId, lastSenderId, lastMessagePreview } = conversation;
  return {
    ...conversation,
    statesByUserId: mapValues(statesByUserId, (state) => ({ ...state, readCount: state.receivedCount })),
    lastMessagePreview: lastSenderId === userId ? '' : lastMessagePreview,
  };
}

function eraseNotification(notification: Notification, subject: ErasureSubject): BaseRecord | Notification {
  const { userId: recipientId, kind, targetType, targetId } = notification;
  const { identityIds, cardIds, replacementName } = subject;
  const isAboutPerson = targetType === 'users' && targetId === subject.userId;
  if (
    identityIds.includes(recipientId) ||
    (isAboutPerson && PERSONAL_NOTIFICATION_KINDS.includes(kind)) ||
    (targetType === 'certifications' && cardIds.includes(targetId)) ||
    (targetType === 'conversations' &&
      identityIds.some((id) => getConversationId(id, recipientId) === targetId))
  )
    return toBareTombstone(notification, 'userId', 'at');
  // Another person's erasure has left a tombstone without parameters.
  if (!notification.params) return notification;
  const params = eraseFromParams(notification.params, subject);
  if (isAboutPerson && replacementName && 'name' in params) params.name = replacementName;
  return { ...notification, params };
}

/** What erasing a person does to each collection. The passes run in this order, the most private data first. */
export const ERASURE_RULES: { [C in CollectionName]: ErasureRule<RecordTypes[C]> | NoPassReason } = {
  certifications: { scope: 'owned', eraseRecord: (card) => toBareTombstone(card, 'userId') },
  qualifications: { scope: 'owned', eraseRecord: (record) => toBareTombstone(record, 'userId') },
  addressChanges: {
    scope: 'all',
    eraseRecord: (change, { userId }) => (change.userId === userId ? toBareTombstone(change) : change),
  },
  invites: {
    scope: 'all',
    eraseRecord: eraseFromInvite,
  },
  conversations: { scope: 'owned', eraseRecord: eraseFromConversation },
  messages: {
    scope: 'owned',
    eraseRecord: (message, { userId }) =>
      message.senderId === userId ? toBareTombstone(message, 'participantIds', 'at') : message,
  },
  signatures: { scope: 'owned', eraseRecord: (signature) => toBareTombstone(signature, 'userId', 'at') },
  cardWarnings: { scope: 'owned', eraseRecord: (warning) => toBareTombstone(warning, 'userId', 'at') },
  importAnswers: {
    scope: 'all',
    eraseRecord: (record, { userId, replacementName }) =>
      replacementName && record.answer === `users/${userId}` ? toBareTombstone(record) : record,
  },
  notifications: { scope: 'all', eraseRecord: eraseNotification },
  operationResults: { scope: 'all', eraseRecord: eraseFromResult },

  users: 'erasedAtStart',
  userContacts: 'erasedAtStart',
  signInAddresses: 'erasedAtStart',
  importOrigins: 'erasedAtStart',

  // A queued email names the records above by ID, and nothing is sent for an erased one.
  queuedEmails: 'serverState',
  coordinatePurges: 'serverState',
  erasures: 'serverState',
  joinCodes: 'serverState',
  migrationCursors: 'serverState',

  archivedRecords: 'companyRecord',
  bins: 'companyRecord',
  categories: 'companyRecord',
  comments: 'companyRecord',
  companies: 'companyRecord',
  companySecrets: 'companyRecord',
  counts: 'companyRecord',
  deferredDecisions: 'companyRecord',
  equipmentRequests: 'companyRecord',
  imports: 'companyRecord',
  inspections: 'companyRecord',
  inspectionSchedules: 'companyRecord',
  itemExtras: 'companyRecord',
  items: 'companyRecord',
  kits: 'companyRecord',
  orderCounters: 'companyRecord',
  places: 'companyRecord',
  planSheets: 'companyRecord',
  pools: 'companyRecord',
  prices: 'companyRecord',
  projects: 'companyRecord',
  purchaseOrders: 'companyRecord',
  // Cards and addresses are never copied into it, and a person whom it holds has not signed in.
  removedRecords: 'companyRecord',
  reorders: 'companyRecord',
  repairs: 'companyRecord',
  retiredLabels: 'companyRecord',
  seenEvents: 'companyRecord',
  stockMoves: 'companyRecord',
  tasks: 'companyRecord',
  theftLines: 'companyRecord',
  theftReports: 'companyRecord',
  toolEvents: 'companyRecord',
  toolPeriods: 'companyRecord',
  toolPurchases: 'companyRecord',
  toolRequests: 'companyRecord',
  tools: 'companyRecord',
  transferLines: 'companyRecord',
  transfers: 'companyRecord',
};
