import { addCalendarDays } from '@/domain/calendarDate';
import type { OperationContext } from '@/domain/operations/context';
import {
  combinePriceEntries,
  findPriceCents,
  getOperationDate,
  getPriceCents,
  getPriceRecord,
  listPriceEntries,
  setPrice,
  slicePriceEntries,
  updatePriceRecord,
  writePriceEntries,
} from '@/domain/prices/priceHistory';
import type { PriceEntry, PriceSubject } from '@/domain/prices/types';
import type { CalendarDate, RecordReader } from '@/domain/records/types';

import { findCategoryNameOwner, toCategoryKey } from './categories';
import type { Category, Tool } from './types';

/** Lists the day rates of the tools that were given the name of `owner`, before and after any merge. */
function listCategoryRates(reader: RecordReader, owner: Category | undefined): readonly PriceEntry[] {
  return combinePriceEntries(
    listPriceEntries(reader, owner?.id),
    listPriceEntries(reader, owner?.mergedIntoId),
  );
}

/** Lists the rates of the pool of `tool`, from the day on which it joined. */
function listPoolRates(reader: RecordReader, { id, poolId }: Tool): readonly PriceEntry[] {
  const entries = listPriceEntries(reader, poolId);
  const joinDate = poolId && getPriceRecord(reader, id).poolJoinDate;
  return joinDate ? slicePriceEntries(entries, joinDate) : entries;
}

/** Lists the histories from which `findPriceCents` takes the day rate of `tool`: its pool's, its own, its category's. */
export function listDayRateHistories(
  reader: RecordReader,
  tool: Tool,
  categoryName = tool.category,
): (readonly PriceEntry[])[] {
  return [
    listPoolRates(reader, tool),
    listPriceEntries(reader, tool.id),
    listCategoryRates(reader, findCategoryNameOwner(reader, categoryName)),
  ];
}

/** Returns the rates of `tool` over time: each day has those of the category name that the tool had on that day. */
export function getDayRates(reader: RecordReader, tool: Tool) {
  const currentHistories = listDayRateHistories(reader, tool);
  const formerRates = getPriceRecord(reader, tool.id).formerCategories.map(({ name, replacedDate }) => ({
    replacedDate,
    histories: listDayRateHistories(reader, tool, name),
  }));
  const entries = [currentHistories, ...formerRates.map(({ histories }) => histories)].flat(2);
  return {
    /** Includes every date on which the rate differs from that of the day before. */
    changeDates: [
      ...entries.map(({ effectiveDate }) => effectiveDate),
      ...formerRates.map(({ replacedDate }) => replacedDate),
    ],
    findRateCents: (date: CalendarDate) =>
      findPriceCents(
        formerRates.find(({ replacedDate }) => date < replacedDate)?.histories ?? currentHistories,
        date,
      ),
  };
}

export function hasDayRates(reader: RecordReader, tool: Tool): boolean {
  return getDayRates(reader, tool).changeDates.length > 0;
}

/**
 * When `previousTool` gets the category `name`: its earlier days keep the name that it had, and so that name's rates.
 * A tool that has never had a rate keeps nothing, so that its first price covers earlier days.
 */
export function keepFormerCategory(context: OperationContext, previousTool: Tool, name: string): void {
  const { id, category } = previousTool;
  if (toCategoryKey(name) === toCategoryKey(category) || !hasDayRates(context, previousTool)) return;
  const { formerCategories } = getPriceRecord(context, id);
  const replacedDate = getOperationDate(context);
  // A second change of one day, or a change that syncs after a later one, replaces the latest change.
  if (formerCategories.some((former) => former.replacedDate >= replacedDate)) return;
  updatePriceRecord(context, id, {
    formerCategories: [...formerCategories, { name: category, replacedDate }],
  });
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

/** When the tool `toolId` joins a pool, its earlier days keep their rates. */
export function startPoolDayRates(context: OperationContext, toolId: string, poolId: string): void {
  const poolJoinDate = listPriceEntries(context, poolId).length > 0 ? getOperationDate(context) : null;
  updatePriceRecord(context, toolId, { poolJoinDate });
}

/** Before `unit` leaves its pool, gives it the pool's rates as its own. */
export function copyPoolDayRates(context: OperationContext, unit: Tool): void {
  const poolEntries = listPoolRates(context, unit);
  if (poolEntries.length === 0) return;
  const entries = combinePriceEntries(poolEntries, listPriceEntries(context, unit.id));
  writePriceEntries(context, { collection: 'tools', id: unit.id }, entries);
}
