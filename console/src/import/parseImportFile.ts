import { consoleI18n } from '@/console/src/locales/i18n';
import type { Locale } from '@/domain/people/types';

import { listImportFields, MULTI_COLUMN_FIELDS, type ImportRecordType } from './columns/columnNames';
import { suggestMapping, type ColumnMapping } from './columns/mapColumns';
import { formatImportIssue, ImportError, type ImportIssueCode } from './importIssues';
import type { DecimalSeparator } from './read/numbers';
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

/** The user's corrections. An absent one is worked out from the file. */
export interface ParseOptions extends TableOptions, RowOptions {
  mapping?: ColumnMapping;
  decimalSeparator?: DecimalSeparator;
  /** The language of the error messages. */
  locale?: Locale;
}

export interface ParsedFile<Type extends ImportRecordType> {
  rows: ImportRowTypes[Type][];
  errors: { rowNumber: number | null; code: ImportIssueCode; message: string }[];
  /** Set when the only error refuses the whole file. */
  isRefused: boolean;
  /** Null when the file cannot be read as a table. */
  layout: (Omit<Table, 'rows'> & { mapping: ColumnMapping }) | null;
}

function assertMappingUsable(
  mapping: ColumnMapping,
  columnNames: string[],
  recordType: ImportRecordType,
): void {
  if (!mapping.name?.length && !(recordType === 'users' && mapping.firstName?.length))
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
    return { rows, errors: errors.map(describeError), isRefused: false, layout };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { rows: [], errors: [describeError(error)], isRefused: true, layout };
  }
}
