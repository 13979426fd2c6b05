import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import {
  RequestError,
  type PageToken,
  type ReplicaPageRequest,
  type ReplicaPageResponse,
} from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { getCollectionPath } from '@/domain/records/paths';
import { getReplicaExpiresAt, isHistoryCollection, toRecord } from '@/domain/records/retention';
import { getReadScope } from '@/domain/records/visibility';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/auth/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

const MAX_PAGE_RECORD_COUNT = 2500;
const MAX_PAGE_LENGTH = 2_500_000;

function buildPageQuery(
  firestore: Firestore,
  user: User,
  { collection, startAfter }: PageToken,
  now: number,
): Query {
  const scope = getReadScope(user, collection);
  if (!scope)
    throw new RequestError('permission-denied', `Role ${user.role} cannot read collection ${collection}`);
  let query: Query = firestore.collection(getCollectionPath(user.companyId, collection));
  if (collection === 'companies') return query.where(FieldPath.documentId(), '==', user.companyId);
  if (scope !== 'all') query = query.where(scope.field, scope.operator, user.id);
  const isHistory = isHistoryCollection(collection);
  if (isHistory) query = query.where('replicaExpiresAt', '>', now).orderBy('replicaExpiresAt');
  query = query.orderBy(FieldPath.documentId()).limit(MAX_PAGE_RECORD_COUNT);
  if (!startAfter) return query;
  return isHistory
    ? query.startAfter(startAfter.replicaExpiresAt, startAfter.id)
    : query.startAfter(startAfter.id);
}

async function readPage(query: Query, { collection }: PageToken) {
  const snapshot = await query.get();
  const serializedRecords: string[] = [];
  let pageLength = 0;
  let nextPageToken: PageToken | null = null;
  for (const [index, document] of snapshot.docs.entries()) {
    const record = toRecord(document.data());
    if (!record.isDeleted) {
      const json = JSON.stringify(record);
      serializedRecords.push(json);
      pageLength += json.length;
    }
    if (pageLength >= MAX_PAGE_LENGTH || index + 1 === MAX_PAGE_RECORD_COUNT) {
      nextPageToken = {
        collection,
        startAfter: { id: record.id, replicaExpiresAt: getReplicaExpiresAt(collection, record) },
      };
      break;
    }
  }
  return { page: { collection, recordsJson: `[${serializedRecords.join(',')}]` }, nextPageToken };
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
  const results = await Promise.all(
    uniqBy(request.pageTokens, (token) => token.collection).map(async (token) =>
      readPage(buildPageQuery(services.firestore, user, token, services.getTime()), token),
    ),
  );
  return {
    pages: results.map((result) => result.page),
    nextPageTokens: results.flatMap((result) => result.nextPageToken ?? []),
  };
}
