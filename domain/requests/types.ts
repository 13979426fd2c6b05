import type { Quantity } from '@/domain/materials/types';
import type { BaseRecord, CalendarDate, Timestamp } from '@/domain/records/types';

export const ANSWER_STATES = ['approved', 'partly', 'declined'] as const;
export type RequestState = 'submitted' | (typeof ANSWER_STATES)[number] | 'fulfilled';

/** Names either an item or a tool category. */
export interface RequestLine {
  itemId: string | null;
  category: string | null;
  qty: Quantity;
}

export interface EquipmentRequest extends BaseRecord {
  projectId: string;
  requesterId: string;
  lines: RequestLine[];
  neededBy: CalendarDate;
  note: string | null;
  state: RequestState;
  answer: string | null;
  answeredByUserId: string | null;
  createdAt: Timestamp;
  closedAt: Timestamp | null;
}

export type RequestErrorCode = 'request_already_answered' | 'request_not_approved';
export type RequestNotificationKind = `request_${RequestState}`;
