import { sortByText } from '@/domain/text';

import type { CellValue, Column } from './columns';

/** Collation is the slow part of a sort, so each column's texts are ranked once and kept in rank order. */
const textRanksByColumn = new WeakMap<object, Map<string, number>>();

function getTextRanks(column: object, values: readonly CellValue[]): Map<string, number> {
  const knownRanks = textRanksByColumn.get(column) ?? new Map<string, number>();
  const newTexts = new Set(values.filter((value) => typeof value === 'string' && !knownRanks.has(value)));
  if (newTexts.size === 0) return knownRanks;
  const sortedTexts = sortByText([...knownRanks.keys(), ...(newTexts as Set<string>)], (text) => text);
  const ranks = new Map(sortedTexts.map((text, rank) => [text, rank]));
  textRanksByColumn.set(column, ranks);
  return ranks;
}

/** Returns `rows` in the order of `column`. Rows without a value come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  column: Pick<Column<Row>, 'getValue' | 'getSortValue'>,
  isDescending = false,
): Row[] {
  const values = rows.map(column.getSortValue ?? column.getValue);
  const textRanks = getTextRanks(column, values);
  function getSortKey(value: CellValue = null): number {
    if (value === null || value === '') return Number.MAX_VALUE;
    return Number(typeof value === 'string' ? textRanks.get(value) : value) * (isDescending ? -1 : 1);
  }
  return rows
    .map((row, index) => ({ row, sortKey: getSortKey(values[index]) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ row }) => row);
}
