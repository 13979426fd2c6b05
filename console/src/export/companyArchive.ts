import { strToU8, zipSync, type Zippable } from 'fflate';

import type { CellValue } from '@/console/src/tables/columns';
import { omitRevokedCoordinates } from '@/domain/detections/coordinates';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { isExpiringCollection } from '@/domain/registry/retention';
import { listReplicaCollections } from '@/domain/registry/visibility';

import { formatCsv } from './formatCsv';

const SYNC_FIELDS = ['sequenceNumber', 'replicaExpiresAt', 'editStamps'];
const TIMESTAMP_FIELD = /^at$|At$/;

function toCellValue(field: string, value: unknown = null): CellValue {
  if (typeof value === 'number') return TIMESTAMP_FIELD.test(field) ? new Date(value) : value;
  return typeof value === 'string' || value === null ? value : JSON.stringify(value);
}

function formatRecordsCsv(records: readonly BaseRecord[]): string {
  const fields = [...new Set(['id', ...records.flatMap(Object.keys)])].filter(
    (field) => !SYNC_FIELDS.includes(field),
  );
  return formatCsv([
    fields,
    ...records.map((record) => fields.map((field) => toCellValue(field, Reflect.get(record, field)))),
  ]);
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

/** Returns a ZIP file with each collection that `user` may read, as CSV and as JSON. */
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
    files[`csv/${collection}.csv`] = strToU8(formatRecordsCsv(records));
    files[`json/${collection}.json`] = strToU8(JSON.stringify(records));
  }
  return zipSync(files, { level: 1 });
}
