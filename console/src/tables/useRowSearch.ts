import { useCallback, useMemo } from 'react';

import type { RecordSource } from '@/domain/records/RecordStore';
import { foldText, splitSearchTerms } from '@/domain/text';
import { useRecordSelector } from '@/hooks/data/useRecords';

import type { Column } from './columns';

/** Cells look up names in these collections, so a change there can change the text of an unchanged row. */
const NAME_COLLECTIONS = ['users', 'places', 'kits', 'items', 'projects'] as const;

function createSearchKeyCache<Row extends object>(source: RecordSource, columns: readonly Column<Row>[]) {
  // These reads make `useRecordSelector` replace the cache when a name changes.
  for (const collection of NAME_COLLECTIONS) source.listRecords(collection);
  const searchKeysByRow = new WeakMap<Row, string>();
  return (row: Row): string => {
    let searchKey = searchKeysByRow.get(row);
    if (searchKey === undefined) {
      const texts = columns
        .map((column) => column.getValue(row))
        .filter((value) => typeof value === 'string');
      searchKeysByRow.set(row, (searchKey = foldText(texts.join(' '))));
    }
    return searchKey;
  };
}

/** Returns the `rows` whose cells contain every term of `query`. Only new row objects have their cells read. */
export function useRowSearch<Row extends object>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  query: string,
): readonly Row[] {
  const getSearchKey = useRecordSelector(
    useCallback((view) => createSearchKeyCache(view, columns), [columns]),
  );
  return useMemo(() => {
    const terms = splitSearchTerms(query);
    return terms.length === 0
      ? rows
      : rows.filter((row) => terms.every((term) => getSearchKey(row).includes(term)));
  }, [getSearchKey, query, rows]);
}
