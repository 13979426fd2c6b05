import { consoleI18n } from '@/console/src/locales/i18n';
import type { Locale } from '@/domain/people/types';

import {
  listImportFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportRecordType,
} from './columns/columnNames';
import { suggestMapping, type ColumnMapping } from './columns/mapColumns';
import { formatImportIssue, ImportError, type ImportIssueCode } from './importIssues';
import { readTable, type Table, type TableOptions } from './read/readTable';
import { itemRowFormat, type ItemRow } from './rows/itemRows';
import { readRows } from './rows/readRows';
import type { RowFormat, RowOptions } from './rows/RowFormat';
import { toolRowFormat, type ToolRow } from './rows/toolRows';
import { userRowFormat, type UserRow } from './rows/userRows';

export interface ImportRowTypes {
  tools: ToolRow;
  items: ItemRow;
  users: UserRow;
}

const ROW_FORMATS: { [Type in ImportRecordType]: RowFormat<ImportRowTypes[Type]> } = {
  tools: toolRowFormat,
  items: itemRowFormat,
  users: userRowFormat,
};

/** A file needs one of these. A list of tools without names updates those that it identifies. */
const IDENTIFYING_FIELDS: Record<ImportRecordType, ImportField[]> = {
  tools: ['name', 'model', 'assetNo', 'serialNumber'],
  items: ['name'],
  users: ['name', 'firstName'],
};

/** The user's corrections. An absent one is worked out from the file. */
export interface ParseOptions extends TableOptions, RowOptions {
  mapping?: ColumnMapping;
  /** The language of the error messages. */
  locale?: Locale;
}

export interface ParsedFile<Type extends ImportRecordType> {
  rows: ImportRowTypes[Type][];
  errors: { rowNumber: number | null; name: string; code: ImportIssueCode; message: string }[];
  /** Set when the only error refuses the whole file. */
  isRefused: boolean;
  /** Set when the file is refused because it lists another kind of record. */
  suggestedRecordType: ImportRecordType | null;
  /** Null when the file cannot be read as a table. */
  layout: (Omit<Table, 'rows'> & { mapping: ColumnMapping }) | null;
}

function assertMappingUsable(
  mapping: ColumnMapping,
  columnNames: string[],
  recordType: ImportRecordType,
): void {
  if (!IDENTIFYING_FIELDS[recordType].some((field) => mapping[field]?.length))
    throw new ImportError('noNameColumn');
  for (const field of listImportFields(recordType)) {
    const repeatedIndex = MULTI_COLUMN_FIELDS.includes(field) ? undefined : mapping[field]?.[1];
    if (repeatedIndex !== undefined)
      throw new ImportError('repeatedColumn', { column: columnNames[repeatedIndex] ?? '' });
  }
}

/** Reads a CSV or XLSX file. Whatever is wrong with the file or with a row is returned in `errors`. */
export async function parseImportFile<Type extends ImportRecordType>(
  bytes: Uint8Array,
  fileName: string,
  recordType: Type,
  options: ParseOptions = {},
): Promise<ParsedFile<Type>> {
  const t = consoleI18n.getFixedT(options.locale ?? 'en');
  const describeError = ({ rowNumber, issue }: ImportError) => ({
    rowNumber,
    name: '',
    code: issue.code,
    message: formatImportIssue(t, issue),
  });
  let layout: ParsedFile<Type>['layout'] = null;
  try {
    const { rows: tableRows, ...table } = await readTable(bytes, fileName, recordType, options);
    const mapping = options.mapping ?? suggestMapping(table.columnNames, recordType);
    layout = { ...table, mapping };
    assertMappingUsable(mapping, table.columnNames, recordType);
    const { rows, errors } = readRows(
      { ...table, rows: tableRows },
      mapping,
      ROW_FORMATS[recordType],
      options,
    );
    return { rows, errors: errors.map(describeError), isRefused: false, suggestedRecordType: null, layout };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { rows: [], errors: [describeError(error)], isRefused: true, suggestedRecordType: null, layout };
  }
}
