import { difference } from 'es-toolkit';

import { consoleI18n } from '@/console/src/locales/i18n';
import type { Locale } from '@/domain/people/types';

import { holdsWords, listSampleValues } from './columns/columnContents';
import {
  isInventoryType,
  listImportFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from './columns/columnNames';
import { isListOfPeople } from './columns/isListOfPeople';
import { suggestMapping, type ColumnMapping } from './columns/mapColumns';
import { formatImportIssue, ImportError, type ImportIssueCode } from './importIssues';
import { readTable, type Table, type TableOptions, type TableRow } from './read/readTable';
import { cardRowFormat, type CardRow } from './rows/cardRows';
import { itemRowFormat, type ItemRow } from './rows/itemRows';
import { readRows, type RefusedRow } from './rows/readRows';
import type { RowFormat, RowOptions } from './rows/RowFormat';
import { isContentRow, listSkippedRows, type SkippedRow } from './rows/skippedRows';
import { toolRowFormat, type ToolRow } from './rows/toolRows';
import { userRowFormat, type UserRow } from './rows/userRows';

export interface ImportRowTypes {
  tools: ToolRow;
  items: ItemRow;
  users: UserRow;
  certifications: CardRow;
}

const ROW_FORMATS: { [Type in ImportRecordType]: RowFormat<ImportRowTypes[Type]> } = {
  tools: toolRowFormat,
  items: itemRowFormat,
  users: userRowFormat,
  certifications: cardRowFormat,
};

/** A file needs one of these. A list without names updates the records that it identifies. */
const IDENTIFYING_FIELDS: Record<ImportRecordType, ImportField[]> = {
  tools: ['name', 'model', 'assetNo', 'serialNumber'],
  items: ['name', 'sku'],
  users: ['name', 'firstName'],
  certifications: ['name', 'firstName', 'email'],
};

/** The user's corrections. An absent one is worked out from the file. */
export interface ParseOptions extends TableOptions, RowOptions {
  mapping?: ColumnMapping;
  /** The headings and totals that are records after all. */
  includedRowNumbers?: number[];
  /** The language of the error messages. */
  locale?: Locale;
}

interface FileLayout extends Omit<Table, 'rows'> {
  mapping: ColumnMapping;
  /** The columns that have a name or a value. */
  columnIndexes: number[];
  /** Includes those in `includedRowNumbers`. */
  skippedRows: SkippedRow[];
}

export interface ParsedFile<Type extends ImportRecordType> {
  rows: ImportRowTypes[Type][];
  errors: { rowNumber: number | null; name: string; code: ImportIssueCode; message: string }[];
  /** Set when the only error refuses the whole file. */
  isRefused: boolean;
  /** Set when the file is refused because it lists another kind of record. */
  suggestedRecordType: ImportRecordType | null;
  /** Null when the file cannot be read as a table. */
  layout: FileLayout | null;
}

function assertMappingUsable(
  mapping: ColumnMapping,
  columnNames: string[],
  recordType: ImportRecordType,
): void {
  if (!IDENTIFYING_FIELDS[recordType].some((field) => mapping[field]?.length))
    throw new ImportError('noNameColumn');
  // Without its expiry column, every card would be valid for good.
  if (recordType === 'certifications' && !(mapping.cardType?.length && mapping.expiresOn?.length))
    throw new ImportError('noCardColumn');
  for (const field of listImportFields(recordType)) {
    const repeatedIndex = MULTI_COLUMN_FIELDS.includes(field) ? undefined : mapping[field]?.[1];
    if (repeatedIndex !== undefined)
      throw new ImportError('repeatedColumn', { column: columnNames[repeatedIndex] ?? '' });
  }
}

/** Throws where the user must confirm the suggested mapping of tools or items. */
function assertSuggestionCertain(
  { columnNames, columnIndexes, mapping }: FileLayout,
  rows: readonly TableRow[],
): void {
  if (isListOfPeople(columnNames)) throw new ImportError('otherRecordType');
  if (mapping.name ?? mapping.model) return;
  // The file is an update, unless one of its other columns has the names.
  const otherIndexes = difference(columnIndexes, Object.values(mapping).flat());
  if (otherIndexes.some((index) => holdsWords(listSampleValues(rows, index))))
    throw new ImportError('noNameColumn');
}

/** Reads a CSV or XLSX file. Whatever is wrong with the file or with a row is returned in `errors`. */
export async function parseImportFile<Type extends ImportRecordType>(
  bytes: Uint8Array,
  fileName: string,
  recordType: Type,
  options: ParseOptions = {},
): Promise<ParsedFile<Type>> {
  const t = consoleI18n.getFixedT(options.locale ?? 'en');
  const describeError = ({ rowNumber, issue }: ImportError | RefusedRow, name = '') => ({
    rowNumber,
    name,
    code: issue.code,
    message: formatImportIssue(t, issue),
  });
  let layout: ParsedFile<Type>['layout'] = null;
  try {
    const { rows: tableRows, ...table } = await readTable(bytes, fileName, recordType, options);
    const { columnNames } = table;
    const mapping = options.mapping ?? suggestMapping(columnNames, recordType, tableRows);
    const contentRows = tableRows.filter(({ cells }) => isContentRow(cells, columnNames, mapping));
    const skippedRows = listSkippedRows(contentRows, mapping);
    const columnIndexes = [...columnNames.keys()].filter(
      (index) => columnNames[index] || contentRows.some(({ cells }) => (cells[index] ?? '') !== ''),
    );
    layout = { ...table, mapping, columnIndexes, skippedRows };
    if (isInventoryType(recordType) && !options.mapping) assertSuggestionCertain(layout, contentRows);
    assertMappingUsable(mapping, columnNames, recordType);
    const skippedNumbers = new Set(
      difference(
        skippedRows.map((row) => row.rowNumber),
        options.includedRowNumbers ?? [],
      ),
    );
    const recordRows = contentRows.filter((row) => !skippedNumbers.has(row.rowNumber));
    if (recordRows.length === 0) throw new ImportError('noRows');
    const { rows, errors } = readRows(
      { ...table, rows: recordRows },
      mapping,
      ROW_FORMATS[recordType],
      options,
    );
    const rowErrors = errors.map((error) => describeError(error, error.name));
    return { rows, errors: rowErrors, isRefused: false, suggestedRecordType: null, layout };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const suggestedRecordType = error.issue.code === 'otherRecordType' ? 'users' : null;
    return { rows: [], errors: [describeError(error)], isRefused: true, suggestedRecordType, layout };
  }
}
