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
  /** When the bin was last counted. */
  countedAt: Timestamp | null;
  /** When its latest move or count occurred. */
  changedAt: Timestamp | null;
}

export interface StockMove extends BaseRecord {
  itemId: string;
  /** `itemId` and the week of `occurredAt`, so that a query for recent moves reads no older ones. */
  itemWeekKey: string;
  fromBinId: string | null;
  toBinId: string | null;
  /** What left `fromBinId` and entered `toBinId`. Never negative. */
  qty: Quantity;
  /** What the user entered. */
  requestedQty: Quantity;
  /** Set when `qty` was clamped to the bin's balance, which is then in doubt until the next count. */
  adjustFlag: boolean;
  kind: 'take' | 'receive' | 'move' | 'adjust';
  projectId: string | null;
  userId: string;
  clientId: string;
  occurredAt: Timestamp;
  at: Timestamp;
}

export interface Reorder extends BaseRecord {
  itemId: string;
  /** `itemId` until the reorder closes, then null, so that a query for the open one reads no history. */
  openItemId: string | null;
  qty: Quantity;
  receivedQty: Quantity;
  state: 'draft' | 'ordered' | 'received' | 'discarded';
  createdAt: Timestamp;
  closedAt: Timestamp | null;
}

export interface StockCountResults {
  kind: 'stock';
  bins: { binId: string; expectedQty: Quantity; countedQty: Quantity }[];
}

export type MaterialErrorCode =
  | 'sku_taken'
  | 'quantity_exceeds_balance'
  | 'bin_holds_other_item'
  | 'same_bin'
  | 'reorder_already_ordered'
  | 'reorder_closed';
export type MaterialNotificationKind = 'stock_clamped' | 'reorder_drafted';
