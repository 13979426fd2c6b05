import type { BaseRecord, Timestamp } from '@/domain/records/types';
import type { ToolStatus } from '@/domain/tools/types';

export const DESTINATION_TYPES = ['person', 'van', 'jobsite', 'warehouse'] as const;

/** `toId` is a user, a place of type `toType`, or an area inside such a place. */
export interface Destination {
  toType: (typeof DESTINATION_TYPES)[number];
  toId: string;
}

export interface Transfer extends BaseRecord, Destination {
  fromUserId: string;
  createdAt: Timestamp;
  clientId: string;
}

export const REJECT_REASON_CODES = [
  'not_received',
  'wrong_tool',
  'arrived_damaged',
  'not_needed',
  'other',
] as const;
export type RejectReasonCode = (typeof REJECT_REASON_CODES)[number];

export interface RejectReason {
  reasonCode: RejectReasonCode;
  note: string | null;
}

/** Repeats its transfer's fields, because a pending line stays in the replica longer than the transfer. */
export interface TransferLine extends BaseRecord, Omit<Transfer, keyof BaseRecord> {
  transferId: string;
  toolId: string;
  /** Null for a return, which any warehouse user decides, and for a place with nobody responsible. */
  receiverUserId: string | null;
  state: 'pending' | 'accepted' | 'rejected' | 'cancelled';
  reasonCode: RejectReasonCode | null;
  reason: string | null;
  decidedAt: Timestamp | null;
  decidedByUserId: string | null;
  remindedAt: Timestamp | null;
  previousStatus: ToolStatus;
  previousHolderUserId: string | null;
  previousExpectedPlaceId: string | null;
}

/** The fields of a line that determine whose inbox it is in. */
export type LineAddress = Pick<TransferLine, 'toType' | 'receiverUserId'>;

/** What a handover code says about a transfer. Nothing in it is trusted. */
export type TransferClaim = Pick<Transfer, 'fromUserId' | 'clientId' | 'toType' | 'toId'>;

/** A receiver's decision that reached the server before the transfer that it answers. */
export interface DeferredDecision extends BaseRecord {
  userId: string;
  transferId: string;
  claim: TransferClaim;
  toolIds: string[];
  /** Null accepts the tools. */
  rejectReason: RejectReason | null;
  /** Only a tombstone is `ended`. */
  state: 'waiting' | 'ended';
  clientId: string;
  occurredAt: Timestamp;
  createdAt: Timestamp;
}

export type CustodyErrorCode =
  | 'changed_by_someone_else'
  | 'already_in_transit'
  | 'already_there'
  | 'not_holder'
  | 'not_receiver'
  | 'tool_retired'
  | 'tool_missing'
  | 'tool_damaged'
  | 'receiver_unavailable'
  | 'self_transfer_denied'
  | 'invalid_destination'
  | 'already_holder'
  | 'transfer_full'
  | 'not_in_inbox'
  | 'handover_waiting'
  | 'handover_failed'
  | 'handover_already_answered'
  | 'too_many_handovers';

export type CustodyNotificationKind =
  | 'transfer_received'
  | 'transfer_accepted'
  | 'transfer_rejected'
  | 'transfer_cancelled'
  | 'return_received'
  | 'transfer_reminder'
  | 'transfer_unanswered'
  | 'tool_moved'
  | 'tool_requested'
  | 'handover_failed'
  | 'handover_expired';
