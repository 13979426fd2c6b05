import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { listEditConflicts } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { CATALOG_ROLES } from '@/domain/roles';
import { createIdListSchema } from '@/domain/schemas';

import { priceCentsSchema } from './amounts';
import {
  listPriceEntries,
  MAX_PRICE_ENTRY_COUNT,
  PRICE_FIELD_NAMES,
  writePriceEntries,
} from './priceHistory';
import { PRICED_COLLECTIONS, type PriceEntry, type PriceSubject } from './types';

export const MAX_PRICED_RECORD_COUNT = 200;
/** Stands for a date without an entry, which differs from an entry whose amount is null. */
const NO_ENTRY = '';

const entryListSchema = z
  .array(z.object({ effectiveDate: calendarDateSchema, amountCents: priceCentsSchema.nullable() }))
  .max(MAX_PRICE_ENTRY_COUNT)
  .refine(
    (entries) => uniqBy(entries, (entry) => entry.effectiveDate).length === entries.length,
    'effectiveDate values must be distinct',
  );

function toAmountMap(entries: readonly PriceEntry[]) {
  return new Map(entries.map(({ effectiveDate, amountCents }) => [effectiveDate, amountCents]));
}

function replaceEntries(
  context: OperationContext,
  subject: PriceSubject,
  seenEntries: readonly PriceEntry[],
  entries: readonly PriceEntry[],
): void {
  context.requireRecord(subject.collection, subject.id);
  const field = PRICE_FIELD_NAMES[subject.collection];
  const amounts = toAmountMap(listPriceEntries(context, subject.id));
  const seenAmounts = toAmountMap(seenEntries);
  const editedAmounts = toAmountMap(entries);
  for (const date of new Set([...seenAmounts.keys(), ...editedAmounts.keys()])) {
    const [storedAmount = NO_ENTRY, seenAmount = NO_ENTRY, editedAmount = NO_ENTRY] = [
      amounts.get(date),
      seenAmounts.get(date),
      editedAmounts.get(date),
    ];
    if (editedAmount === seenAmount) continue;
    const [conflict] = listEditConflicts(
      context,
      { ...context.getRecord('prices', subject.id), id: subject.id, [field]: storedAmount },
      { [field]: editedAmount, seenValues: { [field]: seenAmount } },
    );
    if (conflict) throw new OperationError(conflict.error.code, conflict.error.params);
    if (editedAmount === NO_ENTRY) amounts.delete(date);
    else amounts.set(date, editedAmount);
  }
  writePriceEntries(
    context,
    subject,
    Array.from(amounts, ([effectiveDate, amountCents]) => ({ effectiveDate, amountCents })),
  );
}

/**
 * Replaces `seenEntries` with `entries` in the prices of each record, which adds, corrects, backdates or removes
 * entries. Dates that neither list names are kept. A date that someone else has changed fails the record's line.
 */
const editPrices = defineOperation({
  schema: z.object({
    collection: z.enum(PRICED_COLLECTIONS),
    recordIds: createIdListSchema(MAX_PRICED_RECORD_COUNT),
    entries: entryListSchema,
    seenEntries: entryListSchema.default([]),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ collection, recordIds }) => [
    ...toRecordKeys(collection, recordIds),
    ...toRecordKeys('prices', recordIds),
  ],
  applyPayload: (context, { collection, recordIds, entries, seenEntries }) =>
    applyLines(
      context,
      recordIds,
      (id) => id,
      (id) => replaceEntries(context, { collection, id }, seenEntries, entries),
    ),
});

export const priceOperations = { editPrices };
