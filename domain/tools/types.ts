import type { CalendarDate, RecordTypes } from '@/domain/records/types';

export const TOOL_STATUSES = ['available', 'in_use', 'in_transit', 'damaged', 'missing', 'retired'] as const;
export type ToolStatus = (typeof TOOL_STATUSES)[number];
export type DisplayStatus = ToolStatus | 'at_shop' | 'returned_to_vendor';
export type Tool = RecordTypes['tools'];
export type RentedTool = Tool & { rentalVendor: string; offRentDate: CalendarDate };
export type ToolLocation = Pick<Tool, 'holderUserId' | 'expectedPlaceId'>;
export type ToolPurchase = RecordTypes['toolPurchases'];
export type Category = RecordTypes['categories'];
export type Kit = RecordTypes['kits'];

export const TOOL_EVENT_TYPES = [
  'register',
  'transfer',
  'accept',
  'reject',
  'cancel',
  'return',
  'check_in',
  'job_change',
  'due_date_change',
  'damaged',
  'missing',
  'found',
  'repaired',
  'retire',
  'reinstate',
  'repair_start',
  'repair_cancel',
  'repair_end',
  'repair_correction',
  'off_rent_change',
  'vendor_return',
  'vendor_return_undo',
  'archive',
  'restore',
  'merge',
  'separate',
] as const;
export type ToolEventType = (typeof TOOL_EVENT_TYPES)[number];
export type ToolEvent = RecordTypes['toolEvents'];
export type Custody = NonNullable<ToolEvent['custody']>;
export type ConditionReport = NonNullable<Tool['damageReport']>;
export type ToolPeriod = RecordTypes['toolPeriods'];

export type ToolErrorCode =
  | 'asset_number_taken'
  | 'category_name_taken'
  | 'code_taken'
  | 'tool_not_missing'
  | 'tool_not_damaged'
  | 'tool_not_retired'
  | 'tool_has_barcode'
  | 'too_many_labels'
  | 'too_many_extra_fields'
  | 'kit_full';

export type ToolNotificationKind =
  | 'tool_damaged'
  | 'tool_missing'
  | 'tool_found'
  | 'tool_repaired'
  | 'damage_withdrawn'
  | 'tool_retired'
  | 'rental_returned'
  | 'custody_restored';
