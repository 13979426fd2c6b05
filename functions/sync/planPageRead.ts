import { RequestError } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';
import { getRetentionVersion } from '@/domain/registry/formatVersions';
import { describeChangesQuery, describePageQuery } from '@/domain/registry/queries';
import type { PageToken } from '@/domain/registry/replicaPages';
import { getReplicaExpiresAt, hasExpired, isExpiringCollection } from '@/domain/registry/retention';
import { getReadScope } from '@/domain/registry/visibility';
import { hasFormatVersion } from '@/functions/commit/readRecord';
import type { RecordDatabase } from '@/functions/commit/RecordDatabase';

import type { DocumentScan } from './documentScanner';

/** The expiry stamp of a record that has not closed. */
const OPEN_RECORD_STAMP = Number.MAX_SAFE_INTEGER;

interface PlanContext {
  database: RecordDatabase;
  user: User;
  now: Timestamp;
  latestSequenceNumber: number;
}

export interface PageRead {
  token: PageToken;
  scan: DocumentScan;
  /** Returns what the client receives for a scanned record, or null to omit it. */
  selectRecord(record: BaseRecord): BaseRecord | null;
}

function isWithinBounds(value: number, [exclusiveMin, max]: DocumentScan['bounds']): boolean {
  return value > exclusiveMin && value <= max;
}

function planChangesRead(
  { user, now }: PlanContext,
  token: PageToken,
  after: number,
  through: number,
): PageRead {
  const { collection, startAfter } = token;
  const scan: DocumentScan = {
    ...describeChangesQuery(user, collection),
    // The one document is read by its ID, which needs no index.
    ...(collection === 'companies' && { sortOrder: null }),
    companyId: user.companyId,
    bounds: [after, through],
    startAfter,
  };
  function selectRecord(record: BaseRecord): BaseRecord | null {
    const { id, sequenceNumber = 0 } = record;
    if (!isWithinBounds(sequenceNumber, scan.bounds)) return null;
    // The client may hold an earlier version that had not closed.
    return hasExpired(user, collection, record, now) ? { id, sequenceNumber, isDeleted: true } : record;
  }
  return { token: { ...token, range: { after, through } }, scan, selectRecord };
}

/**
 * History is read by its expiry stamp, newest first, which skips the expired documents unread. That order would omit
 * or misplace documents that a migration has not stamped yet, so a read that starts before it has ended goes by ID.
 */
async function planLoadRead({ database, user, now }: PlanContext, token: PageToken): Promise<PageRead> {
  const { collection, range, startAfter } = token;
  const isStamped = startAfter
    ? startAfter.sortValue !== null
    : await hasFormatVersion(database, user.companyId, getRetentionVersion(collection));
  const expiredStamp = isExpiringCollection(user, collection) ? now : 0;
  const scan: DocumentScan = {
    ...describePageQuery(user, collection),
    ...(!isStamped && { sortOrder: null }),
    companyId: user.companyId,
    bounds: [
      range === 'open' ? OPEN_RECORD_STAMP - 1 : expiredStamp,
      range === 'closed' ? OPEN_RECORD_STAMP - 1 : OPEN_RECORD_STAMP,
    ],
    startAfter,
  };
  const selectRecord = (record: BaseRecord) =>
    !record.isDeleted && isWithinBounds(getReplicaExpiresAt(collection, record), scan.bounds) ? record : null;
  return { token, scan, selectRecord };
}

/** Returns how to read the documents of `token`, limited to what the user may read. */
export async function planPageRead(context: PlanContext, token: PageToken): Promise<PageRead> {
  const { user, latestSequenceNumber } = context;
  const { collection, range } = token;
  if (!getReadScope(user, collection))
    throw new RequestError('permission-denied', `Role ${user.role} cannot read collection ${collection}`);
  return typeof range === 'string'
    ? planLoadRead(context, token)
    : planChangesRead(context, token, range.after, range.through ?? latestSequenceNumber);
}
