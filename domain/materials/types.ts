import type { BaseRecord, Timestamp } from '@/domain/records/types';

/** A decimal with at most three fraction digits. Arithmetic on it goes through integer thousandths. */
export type Quantity = number;

export interface Item extends BaseRecord {
  sku: string;
  /** `sku` normalised by `normalizeCode`; unique in the company. */
  skuKey: string;
  name: string;
  unit: string;
  minQty: Quantity;
  reorderQty: Quantity;
}

export interface Bin extends BaseRecord {
  qrCode: string;
  placeId: string;
  itemId: string;
  balance: Quantity;
  /** The `occurredAt` of the latest count of this bin. */
  countedAt: Timestamp | null;
}

export interface StockMove extends BaseRecord {
  itemId: string;
  fromBinId: string | null;
  toBinId: string | null;
  qty: Quantity;
  kind: 'take' | 'receive' | 'move' | 'adjust';
  projectId: string | null;
  userId: string;
  clientId: string;
  occurredAt: Timestamp;
  at: Timestamp;
}

export interface Reorder extends BaseRecord {
  itemId: string;
  qty: Quantity;
  state: 'draft' | 'ordered' | 'received' | 'discarded';
  createdAt: Timestamp;
  closedAt: Timestamp | null;
}

export interface StockCountResults {
  kind: 'stock';
  bins: { binId: string; expectedQty: Quantity; countedQty: Quantity }[];
}

export type MaterialErrorCode = never;
export type MaterialNotificationKind = never;
