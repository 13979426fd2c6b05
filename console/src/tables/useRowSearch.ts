import { intersection, once } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import { createSearchDocument, searchDocuments, type SearchDocument } from '@/domain/search/textFilter';
import { Vocabulary } from '@/domain/search/Vocabulary';
import { useRecordSelector } from '@/hooks/data/useRecords';

import type { Column } from './columns';

/** Cells look up names in these collections, so a change there can change the text of an unchanged row. */
const NAME_COLLECTIONS = ['users', 'places', 'kits', 'items', 'projects', 'categories'] as const;
/** The leading columns name a row, so a match in them ranks first. */
const PRIMARY_COLUMN_COUNT = 2;

/** Returns the distinct IDs that match `query`, best first. An ID that no row has is ignored. */
export type RowIdSearch = (source: IndexedSource, query: string) => string[];

function createRowSearch<Row extends object>(source: RecordSource, columns: readonly Column<Row>[]) {
  // These reads make `useRecordSelector` replace the cache when a name changes.
  for (const collection of NAME_COLLECTIONS) source.listRecords(collection);
  const vocabulary = new Vocabulary();
  const documentsByRow = new WeakMap<Row, SearchDocument<Row>>();

  function getDocument(row: Row): SearchDocument<Row> {
    let document = documentsByRow.get(row);
    if (!document) {
      const texts = columns
        .map((column) => column.getValue(row))
        .filter((value) => typeof value === 'string');
      documentsByRow.set(
        row,
        (document = createSearchDocument(vocabulary, row, texts, PRIMARY_COLUMN_COUNT)),
      );
    }
    return document;
  }

  return (rows: readonly Row[], query: string) => searchDocuments(vocabulary, rows.map(getDocument), query);
}

/**
 * Returns the `rows` that match `query`: best first if `isRanked`, else in their order. Only new row objects have
 * their cells read.
 */
export function useRowSearch<Row extends { id: string }>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  query: string,
  isRanked: boolean,
  searchRowIds?: RowIdSearch,
): readonly Row[] {
  const searchRows = useRecordSelector(useCallback((view) => createRowSearch(view, columns), [columns]));
  const getRowsById = useMemo(() => once(() => new Map(rows.map((row) => [row.id, row]))), [rows]);
  const hasQuery = query.trim() !== '';
  const matchingIds = useRecordSelector(
    useCallback(
      (view) => (hasQuery ? searchRowIds?.(view, query) : undefined),
      [hasQuery, query, searchRowIds],
    ),
  );
  return useMemo(() => {
    if (!hasQuery) return rows;
    const matches = matchingIds?.flatMap((id) => getRowsById().get(id) ?? []) ?? searchRows(rows, query);
    return isRanked ? matches : intersection(rows, matches);
  }, [getRowsById, hasQuery, isRanked, matchingIds, query, rows, searchRows]);
}
