import { groupBy, mapValues, maxBy, memoize, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { countFilledCells, getCellText, type Cell } from '@/console/src/import/read/cells';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from '@/console/src/import/read/limits';
import { MAX_NAME_LENGTH } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import {
  contradictsField,
  holdsCodes,
  holdsEmails,
  holdsLineNumbers,
  listSampleValues,
} from './columnContents';
import {
  FIRST_COLUMN_FIELDS,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from './columnNames';
import { listColumnWords } from './columnWords';
import { hasUnknownWords, matchColumnName, type ColumnMatch } from './matchColumnName';

/** For each field, the indexes of the columns that supply it. */
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

/** The price of more than one unit, as in "Cost (per 100)", "Price (M)" or "Cost (total)". */
const BULK_PRICE_NAME = /\b1[,.]?0{2,3}(?!\d)|\b(?:c|m|mft|hundred|thousand|ciento|millar|total|ext\w*)\b/i;

const IDENTIFIER_FIELDS: Partial<Record<ImportRecordType, ImportField>> = {
  tools: 'assetNo',
  items: 'sku',
  certifications: 'cardNumber',
};

interface MatchedColumn extends ColumnMatch {
  index: number;
  name: string;
}

export function listColumnNames(headerCells: readonly Cell[]): string[] {
  return headerCells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => getCellText(cell).slice(0, MAX_NAME_LENGTH).trim());
}

function matchColumns(columnNames: readonly string[], recordType: ImportRecordType): MatchedColumn[] {
  const columns = columnNames.flatMap((name, index) => {
    const match = name ? matchColumnName(name, recordType) : undefined;
    if (!match || (match.field === 'unitCostCents' && BULK_PRICE_NAME.test(name))) return [];
    return { ...match, index, name };
  });
  // Sortly numbers its levels of areas.
  return sortBy(columns, ['rank', ({ name }) => name.replace(/\D/g, '')]);
}

function hasWord({ name }: MatchedColumn, word: string): boolean {
  return listColumnWords(name).includes(word);
}

/** Beside a column of names, an "Item" or "Tool" column of codes identifies the rows, or only numbers them. */
function reassignCodeColumns(
  columns: MatchedColumn[],
  identifierField: ImportField,
  listValues: (index: number) => string[],
): MatchedColumn[] {
  const hasNames = columns.some(
    ({ field, index }) => field === 'name' && listValues(index).length > 0 && !holdsCodes(listValues(index)),
  );
  return columns.flatMap((column) => {
    const isCodeColumn = column.field === 'name' && hasNames && holdsCodes(listValues(column.index));
    const words = listColumnWords(column.name).join(' ');
    const canNumberLines = words === 'number' || (isCodeColumn && words === 'item');
    if (canNumberLines && holdsLineNumbers(listValues(column.index))) return [];
    const isIdentifier = isCodeColumn && !hasWord(column, 'name') && !hasWord(column, 'description');
    return isIdentifier ? { ...column, field: identifierField, rank: Infinity } : column;
  });
}

/** A part, catalog or model number is the SKU, unless a better column is. */
function reassignPartNumbers(columns: MatchedColumn[]): MatchedColumn[] {
  const skuName = foldText(sortBy(columns, ['rank']).find(({ field }) => field === 'sku')?.name ?? '');
  return columns.map((column) => {
    if (column.field !== 'sku' || foldText(column.name) === skuName) return column;
    const isPartNumber = ['part', 'catalog', 'model'].some((word) => hasWord(column, word));
    return isPartNumber ? { ...column, field: 'partNumber', rank: Infinity } : column;
  });
}

/** A single-column field gets several indexes only when its best name is repeated, which is ambiguous. */
export function suggestMapping(
  columnNames: readonly string[],
  recordType: ImportRecordType,
  rows: readonly { cells: readonly Cell[] }[] = [],
): ColumnMapping {
  const listValues = memoize((index: number) => listSampleValues(rows, index));
  const namedColumns = matchColumns(columnNames, recordType).filter(
    ({ field, index }) => !contradictsField(listValues(index), field),
  );
  const identifierField = IDENTIFIER_FIELDS[recordType];
  const columns = identifierField
    ? reassignCodeColumns(namedColumns, identifierField, listValues)
    : namedColumns;
  const mapping: ColumnMapping = mapValues(
    groupBy(sortBy(reassignPartNumbers(columns), ['rank']), (column) => column.field),
    (fieldColumns, field) => {
      const bestName = foldText(fieldColumns[0]?.name ?? '');
      const takesFirstColumn =
        FIRST_COLUMN_FIELDS.includes(field) || (recordType === 'items' && field === 'barcode');
      return fieldColumns
        .slice(0, takesFirstColumn ? 1 : undefined)
        .filter(({ name }) => MULTI_COLUMN_FIELDS.includes(field) || foldText(name) === bestName)
        .map(({ index }) => index);
    },
  );
  if (recordType === 'tools') {
    // A description is the name only in a row that has no other.
    const fallbackColumns = columns.filter(({ field }) => field === 'name').slice(1);
    for (const { index } of fallbackColumns.filter((column) => hasWord(column, 'description')))
      (mapping.toolNotes ??= []).push(index);
  }
  if (recordType === 'users' && !mapping.email) {
    // Under another name, such as "Supervisor", the addresses are someone else's.
    const emailIndex = columnNames.findIndex(
      (name, index) => /^(?:contact|$)/i.test(name) && holdsEmails(listValues(index)),
    );
    if (emailIndex !== -1) mapping.email = [emailIndex];
  }
  return mapping;
}

/** Finds the row that names the most fields. One known name can be a data value, so then the widest row wins. */
export function findHeader(rows: readonly Cell[][], recordType: ImportRecordType) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => {
    const columns = uniqBy(matchColumns(listColumnNames(cells), recordType), (column) => column.field);
    // A value such as "North jobsite" also matches with an unknown word.
    const score = sumBy(columns, (column) => (hasUnknownWords(column) ? 0.5 : 1));
    return { index, cellCount: countFilledCells(cells), fieldCount: columns.length, score };
  });
  const widestRow = maxBy(candidates, (candidate) => candidate.cellCount);
  const bestRow = maxBy(candidates, (candidate) => candidate.score);
  if (!widestRow || !bestRow) return { index: 0, cellCount: 0, fieldCount: 0, score: 0 };
  return bestRow.fieldCount >= Math.min(2, widestRow.cellCount) ? bestRow : widestRow;
}
