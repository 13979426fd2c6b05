import { groupBy, mapValues, maxBy, memoize, sortBy } from 'es-toolkit';

import { countFilledCells, getCellText, type Cell } from '@/console/src/import/read/cells';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from '@/console/src/import/read/limits';
import { MAX_NAME_LENGTH } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import {
  COLUMN_NAMES,
  listImportFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from './columnNames';

/** For each field, the indexes of the columns that supply it. */
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

/** Homebox's and Shelf's wrappers around a column name, and a remark in brackets. */
const COLUMN_DECORATIONS = /^hb\.(?:field\.)?|^cf:|, ?type:.*|\(.*\)|\[.*\]/g;
const NUMBER_WORDS = /#|\bn\.?[°º]|\b(?:no|nr|nro|num|numero)\b/g;
const STOP_WORDS_AND_SEPARATORS = /\b(?:de|del|la|of)\b|[^a-z0-9]/g;

function normalizeColumnName(name: string): string {
  return foldText(name)
    .replace(COLUMN_DECORATIONS, '')
    .replaceAll('_', ' ')
    .replace(NUMBER_WORDS, 'number')
    .replace(STOP_WORDS_AND_SEPARATORS, '')
    .replace(/number$/, 'no');
}

const getKnownColumns = memoize((recordType: ImportRecordType) => {
  // A field's identifier also names it, unless a listed name is spelled the same.
  const identifiers = listImportFields(recordType).map((field) => ({ name: field, field, rank: 0 }));
  const listedNames = Object.entries(COLUMN_NAMES[recordType]).flatMap(([field, names]) =>
    names.split(', ').map((name, rank) => ({ name, field: field as ImportField, rank })),
  );
  return new Map(
    [...identifiers, ...listedNames].map(({ name, ...column }) => [normalizeColumnName(name), column]),
  );
});

export function listColumnNames(headerCells: readonly Cell[]): string[] {
  return headerCells.slice(0, MAX_COLUMN_COUNT).map((cell) => getCellText(cell).slice(0, MAX_NAME_LENGTH));
}

/** A single-column field gets several indexes only when its best name is repeated, which is ambiguous. */
export function suggestMapping(columnNames: readonly string[], recordType: ImportRecordType): ColumnMapping {
  const matches = columnNames.flatMap((name, index) => {
    const knownColumn = getKnownColumns(recordType).get(normalizeColumnName(name));
    return knownColumn ? [{ ...knownColumn, index }] : [];
  });
  return mapValues(
    groupBy(sortBy(matches, ['rank']), (match) => match.field),
    (fieldMatches, field) =>
      fieldMatches
        .filter(({ rank }) => MULTI_COLUMN_FIELDS.includes(field) || rank === fieldMatches[0]?.rank)
        .map(({ index }) => index),
  );
}

/** Finds the row that names the most fields. One known name can be a data value, so then the widest row wins. */
export function findHeader(rows: readonly Cell[][], recordType: ImportRecordType) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => ({
    index,
    cellCount: countFilledCells(cells),
    fieldCount: Object.keys(suggestMapping(listColumnNames(cells), recordType)).length,
  }));
  const widestRow = maxBy(candidates, (candidate) => candidate.cellCount);
  const bestRow = maxBy(candidates, (candidate) => candidate.fieldCount);
  if (!widestRow || !bestRow) return { index: 0, cellCount: 0, fieldCount: 0 };
  return bestRow.fieldCount >= Math.min(2, widestRow.cellCount) ? bestRow : widestRow;
}
