import { chunk, difference, uniq } from 'es-toolkit';
import { strToU8, zipSync, type Zippable } from 'fflate';

import type { CellValue, Column, ColumnType } from '@/console/src/tables/columns';
import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { omitRevokedCoordinates } from '@/domain/detections/coordinates';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { isExpiringCollection } from '@/domain/registry/retention';
import { listReplicaCollections } from '@/domain/registry/visibility';

import { createWorkbook } from './createWorkbook';
import { formatTableCsv } from './formatCsv';

const SYNC_FIELDS = ['sequenceNumber', 'replicaExpiresAt', 'editStamps'];
const TIMESTAMP_FIELD = /^at$|At$/;
const CALENDAR_DATE_FIELD = /^date$|Date$|On$/;
/** Bounds the memory that writing one workbook takes. A longer collection continues in further files. */
const MAX_WORKBOOK_ROW_COUNT = 50_000;

function getFieldValue(record: BaseRecord, field: string): CellValue {
  const value: unknown = Reflect.get(record, field) ?? null;
  return typeof value === 'string' || typeof value === 'number' || value === null
    ? value
    : JSON.stringify(value);
}

function getFieldType(field: string, records: readonly BaseRecord[]): ColumnType | undefined {
  if (TIMESTAMP_FIELD.test(field)) return 'timestamp';
  const isDate = (record: BaseRecord) =>
    nullableCalendarDateSchema.safeParse(getFieldValue(record, field)).success;
  return CALENDAR_DATE_FIELD.test(field) && records.every(isDate) ? 'calendarDate' : undefined;
}

function createFieldColumns(records: readonly BaseRecord[]): Column<BaseRecord>[] {
  return difference(uniq(['id', ...records.flatMap(Object.keys)]), SYNC_FIELDS).map((field) => ({
    header: field,
    type: getFieldType(field, records),
    getValue: (record) => getFieldValue(record, field),
  }));
}

function listExportedRecords(
  source: RecordSource,
  user: User,
  collection: CollectionName,
): readonly BaseRecord[] {
  const company = source.getRecord('companies', user.companyId);
  return company && collection === 'tools'
    ? source.listRecords('tools').map((tool) => omitRevokedCoordinates(company, tool))
    : source.listRecords(collection);
}

/** Returns a ZIP file with each collection that `user` may read, as XLSX, CSV and JSON. */
export async function createCompanyArchive(
  source: RecordSource,
  user: User,
  fetchCollection: (user: User, collection: CollectionName) => Promise<BaseRecord[]>,
): Promise<Uint8Array> {
  const files: Zippable = {};
  for (const collection of listReplicaCollections(user)) {
    const records = isExpiringCollection(user, collection)
      ? await fetchCollection(user, collection)
      : listExportedRecords(source, user, collection);
    const columns = createFieldColumns(records);
    for (const [index, rows] of chunk(records, MAX_WORKBOOK_ROW_COUNT).entries())
      files[`xlsx/${collection}${index > 0 ? `-${index + 1}` : ''}.xlsx`] = await createWorkbook(
        columns,
        rows,
      );
    files[`csv/${collection}.csv`] = strToU8(formatTableCsv(columns, records));
    files[`json/${collection}.json`] = strToU8(JSON.stringify(records));
  }
  return zipSync(files, { level: 1 });
}
