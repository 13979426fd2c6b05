import type { RecordTypes } from '@/domain/records/types';

export const DESTINATION_TYPES = ['person', 'van', 'jobsite', 'warehouse'] as const;

export type Destination = Pick<Transfer, 'toType' | 'toId'>;

export type Transfer = RecordTypes['transfers'];

export const REJECT_REASON_CODES = [
  'not_received',
  'wrong_tool',
  'arrived_damaged',
  'not_needed',
  'other',
] as const;

export type RejectReason = NonNullable<DeferredDecision['rejectReason']>;

export type TransferLine = RecordTypes['transferLines'];

export type LoanTerms = Pick<TransferLine, 'jobsitePlaceId' | 'dueDate'>;

/** The fields of a line that determine whose inbox it is in. */
export type LineAddress = Pick<TransferLine, 'toType' | 'receiverUserId'>;

/** What a handover code says about a transfer. Nothing in it is trusted. */
export type TransferClaim = DeferredDecision['claim'];
export type DeferredDecision = RecordTypes['deferredDecisions'];

export type ToolRequest = RecordTypes['toolRequests'];

export type CustodyErrorCode =
  | 'changed_by_someone_else'
  | 'already_in_transit'
  | 'already_there'
  | 'not_holder'
  | 'not_receiver'
  | 'tool_retired'
  | 'tool_missing'
  | 'tool_damaged'
  | 'tool_not_held'
  | 'tool_not_issued'
  | 'receiver_unavailable'
  | 'self_transfer_denied'
  | 'invalid_destination'
  | 'already_holder'
  | 'already_requested'
  | 'recently_declined'
  | 'too_many_tool_requests'
  | 'too_many_requesters'
  | 'tool_request_ended'
  | 'nobody_to_ask'
  | 'transfer_full'
  | 'draft_full'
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
  | 'job_changed'
  | 'due_date_changed'
  | 'tool_moved'
  | 'tool_requested'
  | 'tool_request_declined'
  | 'tool_request_moved'
  | 'tool_request_unavailable'
  | 'handover_failed'
  | 'handover_expired';
