import type { RecordTypes } from '@/domain/records/types';

/** A decimal with at most three fraction digits. Arithmetic on it goes through integer thousandths. */
export type Quantity = number;

export type Item = RecordTypes['items'];
export type Bin = RecordTypes['bins'];
export type StockMove = RecordTypes['stockMoves'];
export type Reorder = RecordTypes['reorders'];
export type PurchaseOrder = RecordTypes['purchaseOrders'];

export type MaterialErrorCode =
  | 'sku_taken'
  | 'quantity_exceeds_balance'
  | 'bin_holds_other_item'
  | 'same_bin'
  | 'move_not_reversible'
  | 'move_already_reversed'
  | 'reorder_already_ordered'
  | 'reorder_closed'
  | 'reorder_exists'
  | 'supplier_changed';
export type MaterialNotificationKind =
  'stock_clamped' | 'stock_move_clamped' | 'stock_reversal_clamped' | 'reorder_drafted';
