import type { PhotoListFields, SinglePhotoFields } from '@/domain/photos/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';

export const TOOL_STATUSES = ['available', 'in_use', 'in_transit', 'damaged', 'missing', 'retired'] as const;
export type ToolStatus = (typeof TOOL_STATUSES)[number];

export interface Tool extends BaseRecord, SinglePhotoFields {
  companyId: string;
  assetNo: string;
  /** `assetNo` normalised by `normalizeCode`; unique in the company. */
  assetNoKey: string;
  name: string;
  category: string;
  serialNumber: string | null;
  /** The manufacturer's barcode, which names a model and not a unit. */
  barcode: string | null;
  qrCode: string;
  /** Further labels that open the tool, each in the form of `toAliasCode` and unique in the company. */
  aliasCodes: string[];
  nfcUid: string | null;
  bleTagId: string | null;
  bleBatteryMillivolts: number | null;
  kitId: string | null;
  status: ToolStatus;
  /** Stays set through every status until the warehouse marks the tool repaired. */
  isDamaged: boolean;
  holderUserId: string | null;
  /** Who held the tool when it was reported missing. */
  lastHolderUserId: string | null;
  expectedPlaceId: string | null;
  /** Set exactly while `status` is `in_transit`. */
  pendingLineId: string | null;
  /** The `clientId` of the last operation that changed custody. A custody operation names the value it saw. */
  custodyOperationId: string;
  custodyChangedByUserId: string;
  custodyChangedAt: Timestamp;
  lastSeenLat: number | null;
  lastSeenLng: number | null;
  lastSeenAt: Timestamp | null;
  lastSeenPlaceId: string | null;
  /** When the tool was at `lastSeenPlaceId`. Detections advance `lastSeenAt` only. */
  lastSeenPlaceAt: Timestamp | null;
}

export interface Kit extends BaseRecord {
  qrCode: string;
  name: string;
}

export type ToolEventType =
  | 'register'
  | 'transfer'
  | 'accept'
  | 'reject'
  | 'cancel'
  | 'return'
  | 'check_in'
  | 'damaged'
  | 'missing'
  | 'found'
  | 'repaired'
  | 'retire'
  | 'reinstate';

export interface ToolEvent extends BaseRecord, PhotoListFields {
  toolId: string;
  type: ToolEventType;
  userId: string;
  /** The person that a transfer was addressed to. */
  toUserId: string | null;
  placeId: string | null;
  reasonCode: string | null;
  note: string | null;
  /** The count that stands in for the photo of a missing report. */
  countId: string | null;
  occurredAt: Timestamp;
  at: Timestamp;
}

export type ToolErrorCode =
  | 'asset_number_taken'
  | 'code_taken'
  | 'tool_not_missing'
  | 'tool_not_damaged'
  | 'tool_not_retired'
  | 'tool_has_barcode'
  | 'too_many_labels'
  | 'kit_full';

export type ToolNotificationKind = 'tool_damaged' | 'tool_missing' | 'tool_found' | 'tool_retired';
