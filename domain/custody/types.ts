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

/** A receiver's decision that reached the server before the transfer that it answers. */
export interface DeferredDecision extends BaseRecord {
  userId: string;
  transferId: string;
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
  | 'invalid_destination';

export type CustodyNotificationKind =
  | 'transfer_received'
  | 'transfer_accepted'
  | 'transfer_rejected'
  | 'transfer_cancelled'
  | 'return_received'
  | 'tool_moved';
