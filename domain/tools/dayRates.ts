import { addCalendarDays } from '@/domain/calendarDate';
import type { OperationContext } from '@/domain/operations/context';
import {
  combinePriceEntries,
  getOperationDate,
  getPriceCents,
  listPriceEntries,
  setPrice,
  writePriceEntries,
} from '@/domain/prices/priceHistory';
import type { PriceEntry, PriceSubject } from '@/domain/prices/types';
import type { RecordReader } from '@/domain/records/types';

import { findCategoryNameOwner } from './categories';
import type { Category, Tool } from './types';

/** Lists the day rates of the tools that were given the name of `owner`, before and after any merge. */
function listCategoryRates(reader: RecordReader, owner: Category | undefined): readonly PriceEntry[] {
  return combinePriceEntries(
    listPriceEntries(reader, owner?.id),
    listPriceEntries(reader, owner?.mergedIntoId),
  );
}

/** Lists the histories from which `findPriceCents` takes the day rate of `tool`: its pool's, its own, its category's. */
export function listDayRateHistories(reader: RecordReader, tool: Tool): (readonly PriceEntry[])[] {
  return [
    listPriceEntries(reader, tool.poolId),
    listPriceEntries(reader, tool.id),
    listCategoryRates(reader, findCategoryNameOwner(reader, tool.category)),
  ];
}

/** Gives a category `pastEntries` for the days before today, and `amountCents` from today. */
function switchRate(
  context: OperationContext,
  id: string,
  pastEntries: readonly PriceEntry[],
  amountCents: number | null,
): void {
  const subject: PriceSubject = { collection: 'categories', id };
  const yesterday = addCalendarDays(getOperationDate(context), -1);
  const entries = pastEntries.filter((entry) => entry.effectiveDate <= yesterday);
  const firstEntry = { effectiveDate: yesterday, amountCents: pastEntries[0]?.amountCents ?? null };
  writePriceEntries(context, subject, entries.length > 0 ? entries : [firstEntry]);
  setPrice(context, subject, amountCents);
}

/**
 * Before `category` and its `formerNames` are merged: their earlier days keep their rates, and later days get that of
 * `target`. A target without a rate takes the category's.
 */
export function mergeDayRates(
  context: OperationContext,
  category: Category,
  formerNames: readonly Category[],
  target: Category,
): void {
  const today = getOperationDate(context);
  const amountCents = getPriceCents(context, category.id, today);
  for (const owner of [...formerNames, category]) {
    const entries = listCategoryRates(context, owner);
    if (entries.length > 0) switchRate(context, owner.id, entries, null);
  }
  if (amountCents !== null && getPriceCents(context, target.id, today) === null)
    switchRate(context, target.id, listPriceEntries(context, target.id), amountCents);
}

/** Before `owner` is separated: its earlier days keep their rates, and it gets its last own rate back. */
export function separateDayRates(context: OperationContext, owner: Category): void {
  const entries = listCategoryRates(context, owner);
  if (!owner.mergedIntoId || entries.length === 0) return;
  const ownEntry = listPriceEntries(context, owner.id).findLast((entry) => entry.amountCents !== null);
  const targetCents = getPriceCents(context, owner.mergedIntoId, getOperationDate(context));
  switchRate(context, owner.id, entries, ownEntry?.amountCents ?? targetCents);
}

/** Before `unit` leaves its pool, gives it the pool's rates as its own. */
export function copyPoolDayRates(context: OperationContext, unit: Tool): void {
  const poolEntries = listPriceEntries(context, unit.poolId);
  if (poolEntries.length === 0) return;
  const entries = combinePriceEntries(poolEntries, listPriceEntries(context, unit.id));
  writePriceEntries(context, { collection: 'tools', id: unit.id }, entries);
}
