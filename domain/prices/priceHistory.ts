import { isEqual, minBy, partition, sortBy, uniq } from 'es-toolkit';

import { registerDerivedEdit } from '@/domain/operations/applyEdit';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { CalendarDate, RecordFields, RecordReader } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';

import type { PriceEntry, PriceRecord, PriceSubject } from './types';

export const MAX_PRICE_ENTRY_COUNT = 1000;

/** The name of each collection's price, under `fieldNames` in `locales/`. */
export const PRICE_FIELD_NAMES = {
  tools: 'dayRateCents',
  pools: 'dayRateCents',
  categories: 'dayRateCents',
  items: 'unitCostCents',
} as const;

export const BLANK_PRICE_RECORD: RecordFields<'prices'> = {
  entries: [],
  formerCategories: [],
  poolJoinDate: null,
};

export function getPriceRecord(reader: RecordReader, id: string): PriceRecord {
  return reader.getRecord('prices', id) ?? { ...BLANK_PRICE_RECORD, id };
}

/** Creates the record with `id` if it does not exist, unless `changes` leave it as it is. */
export function updatePriceRecord(
  transaction: RecordTransaction,
  id: string,
  changes: Partial<RecordFields<'prices'>>,
): void {
  const record = getPriceRecord(transaction, id);
  const changedRecord = { ...record, ...changes };
  if (!isEqual(changedRecord, record)) transaction.setRecord('prices', changedRecord);
}

export function listPriceEntries(reader: RecordReader, id: string | null | undefined): readonly PriceEntry[] {
  return reader.getRecord('prices', id)?.entries ?? [];
}

/**
 * Returns the amount on `date` of the first of `histories` that has one. The oldest entry of them all also covers the
 * days before it, so that a later price of another history changes no earlier day.
 */
export function findPriceCents(
  histories: readonly (readonly PriceEntry[])[],
  date: CalendarDate,
): number | null {
  const firstDates = histories.flatMap(([entry]) => entry?.effectiveDate ?? []);
  const firstDate = minBy(firstDates, Date.parse) ?? date;
  const pricedDate = date < firstDate ? firstDate : date;
  for (const entries of histories) {
    const amountCents = entries.findLast((entry) => entry.effectiveDate <= pricedDate)?.amountCents ?? null;
    if (amountCents !== null) return amountCents;
  }
  return null;
}

/** Returns one history: `entries`, with the amounts of `fallbackEntries` wherever their price has ended. */
export function combinePriceEntries(
  entries: readonly PriceEntry[],
  fallbackEntries: readonly PriceEntry[],
): readonly PriceEntry[] {
  const firstDate = entries[0]?.effectiveDate;
  if (!firstDate || fallbackEntries.length === 0) return firstDate ? entries : fallbackEntries;
  return uniq([...entries, ...fallbackEntries].map((entry) => entry.effectiveDate))
    .filter((date) => date >= firstDate)
    .sort()
    .map((date) => ({ effectiveDate: date, amountCents: findPriceCents([entries, fallbackEntries], date) }));
}

/** Returns the part of the history `entries` from `startDate` on. */
export function slicePriceEntries(entries: readonly PriceEntry[], startDate: CalendarDate): PriceEntry[] {
  const [earlierEntries, laterEntries] = partition(entries, (entry) => entry.effectiveDate <= startDate);
  return [
    ...earlierEntries.slice(-1).map((entry) => ({ ...entry, effectiveDate: startDate })),
    ...laterEntries,
  ];
}

/** Returns the price on `date` of the record with `id`, or null. The first price covers earlier days. */
export function getPriceCents(
  reader: RecordReader,
  id: string | null | undefined,
  date: CalendarDate,
): number | null {
  return findPriceCents([listPriceEntries(reader, id)], date);
}

export function getOperationDate(context: OperationContext): CalendarDate {
  return toZonedDate(context.occurredAt, context.company.timeZone);
}

/** Replaces every price of `subject` with `entries`, whose dates are distinct. */
export function writePriceEntries(
  context: OperationContext,
  { collection, id }: PriceSubject,
  entries: readonly PriceEntry[],
): void {
  const sortedEntries = sortBy(entries, ['effectiveDate']);
  if (isEqual(sortedEntries, listPriceEntries(context, id))) return;
  if (entries.length > MAX_PRICE_ENTRY_COUNT)
    throw new OperationError('too_many_prices', { maximum: MAX_PRICE_ENTRY_COUNT });
  updatePriceRecord(context, id, { entries: sortedEntries });
  const field = PRICE_FIELD_NAMES[collection];
  registerDerivedEdit(context, 'prices', id, { field, seenValue: undefined, storedValue: undefined });
}

/**
 * Makes `amountCents` the price of `subject` from `effectiveDate`, by default today in the company's time zone. Null
 * ends the price. It writes nothing if that already is the price, and it checks no conflict.
 */
export function setPrice(
  context: OperationContext,
  subject: PriceSubject,
  amountCents: number | null,
  effectiveDate: CalendarDate = getOperationDate(context),
): void {
  if (getPriceCents(context, subject.id, effectiveDate) === amountCents) return;
  writePriceEntries(context, subject, [
    ...listPriceEntries(context, subject.id).filter((entry) => entry.effectiveDate !== effectiveDate),
    { effectiveDate, amountCents },
  ]);
}
