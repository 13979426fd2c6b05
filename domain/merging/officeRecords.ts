import { isEqual, pick } from 'es-toolkit';

import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import {
  BLANK_PRICE_RECORD,
  getPriceRecord,
  listPriceEntries,
  updatePriceRecord,
} from '@/domain/prices/priceHistory';
import { hasDayRates, keepFormerCategory } from '@/domain/tools/dayRates';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import type { Tool } from '@/domain/tools/types';

import type { ToolMerge } from './types';

const PURCHASE_FIELDS = [
  'costCents',
  'purchaseDate',
  'vendor',
  'warrantyEndDate',
  'extraFields',
  'photoUrl',
] as const;

type OfficeCopies = Pick<ToolMerge, 'copiedPurchaseFields' | 'hasCopiedRates'>;

function getPurchase(transaction: RecordTransaction, id: string) {
  return transaction.getRecord('toolPurchases', id) ?? { ...BLANK_PURCHASE, id };
}

/** For a `survivor` that takes the category of `duplicate`. With no rates of its own to keep, it takes the former ones too. */
export function copyFormerCategories(context: OperationContext, survivor: Tool, duplicate: Tool): void {
  const { formerCategories } = getPriceRecord(context, duplicate.id);
  if (hasDayRates(context, survivor)) keepFormerCategory(context, survivor, duplicate.category);
  else updatePriceRecord(context, survivor.id, { formerCategories });
}

/** Gives the survivor the purchase details and day rates that it lacks. The duplicate's records stay as they are. */
export function copyOfficeRecords(
  transaction: RecordTransaction,
  survivorId: string,
  duplicateId: string,
): OfficeCopies {
  const [purchase, otherPurchase] = [
    getPurchase(transaction, survivorId),
    getPurchase(transaction, duplicateId),
  ];
  const copiedPurchaseFields = PURCHASE_FIELDS.filter(
    (field) =>
      isEqual(purchase[field], BLANK_PURCHASE[field]) && !isEqual(purchase[field], otherPurchase[field]),
  );
  if (copiedPurchaseFields.length > 0)
    transaction.setRecord('toolPurchases', { ...purchase, ...pick(otherPurchase, copiedPurchaseFields) });
  const entries = [...listPriceEntries(transaction, duplicateId)];
  const hasCopiedRates = listPriceEntries(transaction, survivorId).length === 0 && entries.length > 0;
  if (hasCopiedRates) updatePriceRecord(transaction, survivorId, { entries });
  return { copiedPurchaseFields, hasCopiedRates };
}

function removePriceCopies(transaction: RecordTransaction, duplicateId: string, merge: ToolMerge): void {
  const { survivorId, hasCopiedRates, previousFields, mergedFields } = merge;
  const prices = transaction.getRecord('prices', survivorId);
  if (!prices) return;
  const otherPrices = getPriceRecord(transaction, duplicateId);
  const isCopied = {
    entries: hasCopiedRates,
    formerCategories: previousFields.category !== mergedFields.category,
  };
  const fields = (['entries', 'formerCategories'] as const).filter(
    (field) => isCopied[field] && isEqual(prices[field], otherPrices[field]),
  );
  updatePriceRecord(transaction, survivorId, pick(BLANK_PRICE_RECORD, fields));
  const { entries, formerCategories } = getPriceRecord(transaction, survivorId);
  if (entries.length + formerCategories.length === 0) transaction.deleteRecord('prices', survivorId);
}

/** Takes back what the merge gave the survivor, unless someone has changed it since. */
export function removeOfficeCopies(
  transaction: RecordTransaction,
  duplicateId: string,
  merge: ToolMerge,
): void {
  const { survivorId, copiedPurchaseFields } = merge;
  const [purchase, otherPurchase] = [
    getPurchase(transaction, survivorId),
    getPurchase(transaction, duplicateId),
  ];
  const fields = PURCHASE_FIELDS.filter(
    (field) => copiedPurchaseFields.includes(field) && isEqual(purchase[field], otherPurchase[field]),
  );
  if (fields.length > 0)
    transaction.setRecord('toolPurchases', { ...purchase, ...pick(BLANK_PURCHASE, fields) });
  removePriceCopies(transaction, duplicateId, merge);
}
