import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { RequestError } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { toRecord } from '@/domain/registry/documents';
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
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

/** The record JSON of one response. Escaping at most doubles it, which is far below a callable's 32 MB. */
export const MAX_RESPONSE_BYTES = 5_000_000;

/** Shared by the pages of one response. */
interface ResponseBudget {
  remainingBytes: number;
  recordCountPerPage: number;
}

function buildPageQuery(firestore: Firestore, user: User, token: PageToken, now: number): Query {
  const { collection, startAfter } = token;
  if (!getReadScope(user, collection))
    throw new RequestError('permission-denied', `Role ${user.role} cannot read collection ${collection}`);
  let query: Query = firestore.collection(getCollectionPath(user.companyId, collection));
  if (collection === 'companies') query = query.where(FieldPath.documentId(), '==', user.companyId);
  const { filters, sortOrder } = describePageQuery(user, collection);
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  if (!sortOrder) return startAfter ? query.orderBy(FieldPath.documentId()).startAfter(startAfter.id) : query;
  // The first page of history starts after the records that have left the replica.
  const cursorValues = startAfter ? [startAfter.replicaExpiresAt, startAfter.id] : [now];
  return query
    .orderBy(sortOrder.field, sortOrder.direction)
    .orderBy(FieldPath.documentId())
    .startAfter(...cursorValues);
}

async function readPage(query: Query, token: PageToken, budget: ResponseBudget) {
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
    startAfter = { id: record.id, replicaExpiresAt: getReplicaExpiresAt(collection, record) };
    if (record.isDeleted) continue;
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
  { database, services }: ServerContext,
  caller: Caller,
  request: ReplicaPageRequest,
): Promise<ReplicaPageResponse> {
  assertSameSession(caller, request);
  const user = requireActiveUser(
    caller,
    await readRecord(database, caller.companyId, 'users', caller.userId),
  );
  const pageQueries = uniqBy(request.pageTokens, (token) => token.collection).map((token) => ({
    token,
    query: buildPageQuery(services.firestore, user, token, services.getTime()),
  }));
  const budget: ResponseBudget = {
    remainingBytes: MAX_RESPONSE_BYTES,
    recordCountPerPage: Math.floor((request.maxRecordCount ?? MAX_PAGE_RECORD_COUNT) / pageQueries.length),
  };
  const results = await Promise.all(pageQueries.map(({ query, token }) => readPage(query, token, budget)));
  return {
    pages: results.map((result) => result.page),
    nextPageTokens: results.flatMap((result) => result.nextPageToken ?? []),
  };
}
