import { isEqual, pick } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { listPriceEntries } from '@/domain/prices/priceHistory';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';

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
  if (hasCopiedRates) transaction.setRecord('prices', { id: survivorId, entries });
  return { copiedPurchaseFields, hasCopiedRates };
}

/** Takes back what `copyOfficeRecords` gave the survivor, unless someone has changed it since. */
export function removeOfficeCopies(
  transaction: RecordTransaction,
  duplicateId: string,
  { survivorId, copiedPurchaseFields, hasCopiedRates }: ToolMerge,
): void {
  const [purchase, otherPurchase] = [
    getPurchase(transaction, survivorId),
    getPurchase(transaction, duplicateId),
  ];
  const fields = PURCHASE_FIELDS.filter(
    (field) => copiedPurchaseFields.includes(field) && isEqual(purchase[field], otherPurchase[field]),
  );
  if (fields.length > 0)
    transaction.setRecord('toolPurchases', { ...purchase, ...pick(BLANK_PURCHASE, fields) });
  const entries = listPriceEntries(transaction, survivorId);
  if (hasCopiedRates && entries.length > 0 && isEqual(entries, listPriceEntries(transaction, duplicateId)))
    transaction.deleteRecord('prices', survivorId);
}
