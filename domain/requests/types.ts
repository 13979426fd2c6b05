import type { Quantity } from '@/domain/materials/types';
import type { BaseRecord, CalendarDate, Timestamp } from '@/domain/records/types';

export interface EquipmentRequest extends BaseRecord {
  projectId: string;
  requesterId: string;
  /** Each line names either an item or a tool category. */
  lines: { itemId: string | null; category: string | null; qty: Quantity }[];
  neededBy: CalendarDate;
  note: string | null;
  state: 'submitted' | 'approved' | 'partly' | 'declined' | 'fulfilled';
  answer: string | null;
  createdAt: Timestamp;
  closedAt: Timestamp | null;
}

export type RequestErrorCode = never;
export type RequestNotificationKind = never;
