import { chunk, range } from 'es-toolkit';

import type { RecordReader, Timestamp } from '@/domain/records/types';
import { listDependents } from '@/domain/removal/dependents';
import { MAX_DEPENDENT_COUNT } from '@/domain/removal/removeRecord';

import type { ArchivableCollection } from './types';

/** Each record is stored up to three times, and a tool's labels each have a key document. */
const RECORDS_PER_OPERATION = 100;

/** Groups `ids` in order, so that the records that each group changes fit in one commit. */
function packIds(ids: readonly string[], countRecords: (id: string) => number): string[][] {
  const groups: string[][] = [];
  let recordCount = Infinity;
  for (const id of ids) {
    const count = countRecords(id);
    if (recordCount + count > RECORDS_PER_OPERATION) {
      groups.push([]);
      recordCount = 0;
    }
    groups.at(-1)?.push(id);
    recordCount += count;
  }
  return groups;
}

/** Lists the `removeRecords` payloads for `ids`. A record with many dependents is named once for each page of them. */
export function listRemovalPayloads(
  reader: RecordReader,
  { collection, ids, isDeletion }: { collection: ArchivableCollection; ids: string[]; isDeletion: boolean },
  now: Timestamp,
) {
  const counts = new Map(ids.map((id) => [id, listDependents(reader, { collection, id }, now).length + 1]));
  const countRecords = (id: string) => counts.get(id) ?? 1;
  // Rounding leaves room for half a page of dependents that only the server has.
  const repeatedIds = ids.flatMap((id) =>
    range(1 + Math.round(countRecords(id) / MAX_DEPENDENT_COUNT)).map(() => id),
  );
  return packIds(repeatedIds, countRecords).map((recordIds) => ({ collection, recordIds, isDeletion }));
}

/** Lists the `restoreRecords` payloads for `ids`, followed by the dependents that do not return with them at once. */
export function listRestorationPayloads(reader: RecordReader, ids: readonly string[]) {
  const listEntries = (id: string) => reader.queryRecords('removedRecords', 'ownerId', id);
  const furtherIds = ids
    .map(listEntries)
    .flatMap((entries) => (entries.length > MAX_DEPENDENT_COUNT ? entries.map((entry) => entry.id) : []));
  return [
    ...packIds(ids, (id) => listEntries(id).length + 1),
    ...chunk(furtherIds, RECORDS_PER_OPERATION),
  ].map((recordIds) => ({ recordIds }));
}
