import { uniqBy } from 'es-toolkit';
import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { RequestError } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import type { Timestamp } from '@/domain/records/types';
import { toRecord } from '@/domain/registry/documents';
import { getRetentionVersion } from '@/domain/registry/formatVersions';
import { getCollectionPath } from '@/domain/registry/paths';
import { describePageQuery } from '@/domain/registry/queries';
import {
  MAX_PAGE_RECORD_COUNT,
  type PageToken,
  type ReplicaPageRequest,
  type ReplicaPageResponse,
} from '@/domain/registry/replicaPages';
import { getReplicaExpiresAt } from '@/domain/registry/retention';
import { getReadScope } from '@/domain/registry/visibility';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/callables/access';
import { hasFormatVersion, readRecord } from '@/functions/commit/readRecord';
import type { RecordDatabase } from '@/functions/commit/RecordDatabase';
import type { ServerContext } from '@/functions/serverContext';

/** The record JSON of one response. Escaping at most doubles it, which is far below a callable's 32 MB. */
export const MAX_RESPONSE_BYTES = 5_000_000;

/** Shared by the pages of one response. */
interface ResponseBudget {
  remainingBytes: number;
  recordCountPerPage: number;
}

interface PageQuery {
  token: PageToken;
  query: Query;
  isOrderedByExpiry: boolean;
}

/**
 * History is paged by its expiry stamp, which skips the expired documents unread. That order would omit or misplace
 * documents that a migration has not stamped yet, so a load that starts before it has ended goes by ID.
 */
async function canOrderByExpiry(database: RecordDatabase, user: User, { collection, startAfter }: PageToken) {
  if (startAfter) return startAfter.replicaExpiresAt !== null;
  return hasFormatVersion(database, user.companyId, getRetentionVersion(collection));
}

async function buildPageQuery(
  { database, services }: ServerContext,
  user: User,
  token: PageToken,
  now: Timestamp,
): Promise<PageQuery> {
  const { collection, startAfter } = token;
  if (!getReadScope(user, collection))
    throw new RequestError('permission-denied', `Role ${user.role} cannot read collection ${collection}`);
  let query: Query = services.firestore.collection(getCollectionPath(user.companyId, collection));
  if (collection === 'companies') query = query.where(FieldPath.documentId(), '==', user.companyId);
  const { filters, sortOrder } = describePageQuery(user, collection);
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  if (!sortOrder || !(await canOrderByExpiry(database, user, token))) {
    if (startAfter) query = query.orderBy(FieldPath.documentId()).startAfter(startAfter.id);
    return { token, query, isOrderedByExpiry: false };
  }
  const cursorValues = startAfter ? [startAfter.replicaExpiresAt, startAfter.id] : [now];
  query = query
    .orderBy(sortOrder.field, sortOrder.direction)
    .orderBy(FieldPath.documentId())
    .startAfter(...cursorValues);
  return { token, query, isOrderedByExpiry: true };
}

async function readPage(
  { token, query, isOrderedByExpiry }: PageQuery,
  budget: ResponseBudget,
  now: Timestamp,
) {
  const { collection } = token;
  const serializedRecords: string[] = [];
  let { startAfter } = token;
  let documentCount = 0;
  let isTruncated = false;
  for await (const document of query.limit(budget.recordCountPerPage).stream()) {
    documentCount += 1;
    // The remainder is drained, because the SDK does not cancel the request of an abandoned stream.
    if ((isTruncated ||= budget.remainingBytes <= 0)) continue;
    const record = toRecord(collection, (document as unknown as QueryDocumentSnapshot).data());
    const replicaExpiresAt = getReplicaExpiresAt(collection, record);
    startAfter = { id: record.id, replicaExpiresAt: isOrderedByExpiry ? replicaExpiresAt : null };
    if (record.isDeleted || replicaExpiresAt <= now) continue;
    const json = JSON.stringify(record);
    serializedRecords.push(json);
    budget.remainingBytes -= Buffer.byteLength(json);
  }
  const hasNextPage = isTruncated || documentCount === budget.recordCountPerPage;
  return {
    page: { collection, recordsJson: `[${serializedRecords.join(',')}]` },
    nextPageToken: hasNextPage ? { collection, startAfter } : null,
  };
}

/** Returns one page of each requested collection, limited to what the caller may read. */
export async function getReplicaPage(
  context: ServerContext,
  caller: Caller,
  request: ReplicaPageRequest,
): Promise<ReplicaPageResponse> {
  assertSameSession(caller, request);
  const user = requireActiveUser(
    caller,
    await readRecord(context.database, caller.companyId, 'users', caller.userId),
  );
  const now = context.services.getTime();
  const pageQueries = await Promise.all(
    uniqBy(request.pageTokens, (token) => token.collection).map((token) =>
      buildPageQuery(context, user, token, now),
    ),
  );
  const budget: ResponseBudget = {
    remainingBytes: MAX_RESPONSE_BYTES,
    recordCountPerPage: Math.floor((request.maxRecordCount ?? MAX_PAGE_RECORD_COUNT) / pageQueries.length),
  };
  const results = await Promise.all(pageQueries.map((pageQuery) => readPage(pageQuery, budget, now)));
  return {
    pages: results.map((result) => result.page),
    nextPageTokens: results.flatMap((result) => result.nextPageToken ?? []),
  };
}
