import { orderBy, uniqBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import type { TransferLine } from '@/domain/custody/types';
import { removeIdIndex } from '@/domain/records/recordIds';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';
import type { ToolEvent } from '@/domain/tools/types';

/** More than the lines or events of one operation, so that every page ends at least one operation. */
export const CUSTODY_HISTORY_PAGE_SIZE = MAX_TRANSFER_LINE_COUNT + 1;

/** For each type of subject, the fields that can name it. Only a line says where a tool came from. */
export const CUSTODY_HISTORY_SOURCES = {
  person: [
    { collection: 'transferLines', field: 'toId' },
    { collection: 'transferLines', field: 'previousHolderUserId' },
    { collection: 'toolEvents', field: 'custody.responsibleUserId' },
  ],
  place: [
    { collection: 'transferLines', field: 'toId' },
    { collection: 'transferLines', field: 'jobsitePlaceId' },
    { collection: 'transferLines', field: 'previousExpectedPlaceId' },
    { collection: 'toolEvents', field: 'custody.expectedPlaceId' },
  ],
  pool: [{ collection: 'toolEvents', field: 'toolId' }],
} as const;

/** `ids` are those of a person, of a place and its areas, or of a pool's units. */
export interface CustodySubject {
  type: keyof typeof CUSTODY_HISTORY_SOURCES;
  ids: readonly string[];
}

export type CustodyRecord = TransferLine | ToolEvent;

export interface CustodyCursor {
  at: Timestamp;
  id: string;
}

export function isToolEvent(record: CustodyRecord): record is ToolEvent {
  return 'at' in record;
}

function getSortTime(record: CustodyRecord): Timestamp {
  return isToolEvent(record) ? record.at : record.createdAt;
}

/**
 * Merges one page of each source into one page, newest first. It ends between two operations, because a pool's
 * quantity is the number of an operation's records. `nextCursor` is null after the last page.
 */
export function mergeCustodyPages(sourceRecords: readonly CustodyRecord[]) {
  const sortedRecords = orderBy(
    uniqBy(sourceRecords, ({ id }) => id),
    [getSortTime, 'id'],
    ['desc'],
  );
  const boundaryRecord = sortedRecords[CUSTODY_HISTORY_PAGE_SIZE - 1];
  if (!boundaryRecord) return { records: sortedRecords, nextCursor: null };
  const boundaryPrefix = removeIdIndex(boundaryRecord.id);
  const recordCount = sortedRecords.findIndex(({ id }) => removeIdIndex(id) === boundaryPrefix);
  const records = sortedRecords.slice(0, recordCount || CUSTODY_HISTORY_PAGE_SIZE);
  const lastRecord = records.at(-1) ?? boundaryRecord;
  return { records, nextCursor: { at: getSortTime(lastRecord), id: lastRecord.id } };
}

/** Lists the records of `subject` in the replica, which has the recent and the unsynced ones. */
export function listRecentCustodyRecords(
  source: RecordSource,
  { type, ids }: CustodySubject,
): CustodyRecord[] {
  const idSet = new Set<unknown>(ids);
  return CUSTODY_HISTORY_SOURCES[type].flatMap(({ collection, field }) =>
    source.listRecords(collection).filter((record) => idSet.has(get(record, field))),
  );
}
