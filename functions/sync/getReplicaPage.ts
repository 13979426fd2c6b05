import { RequestError } from '@/domain/operations/protocol';
import type { Timestamp } from '@/domain/records/types';
import { toViewer } from '@/domain/records/visibility';
import { toRecord } from '@/domain/registry/documents';
import type { PageToken, ReplicaPageRequest, ReplicaPageResponse } from '@/domain/registry/replicaPages';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { RecordDatabase } from '@/functions/commit/RecordDatabase';
import type { ServerContext } from '@/functions/serverContext';

import { createFirestoreScanner, type DocumentScanner } from './documentScanner';
import { PageWriter } from './PageWriter';
import { planPageRead, type PageRead } from './planPageRead';

interface PageSource {
  database: RecordDatabase;
  scanner: DocumentScanner;
  getTime(): Timestamp;
}

export function createPageSource({ database, services }: ServerContext): PageSource {
  return { database, scanner: createFirestoreScanner(services.firestore), getTime: () => services.getTime() };
}

async function countRemainingDocuments(scanner: DocumentScanner, { token, scan }: PageRead): Promise<number> {
  return token.remainingCount ?? (scan.bounds[0] < scan.bounds[1] ? scanner.countDocuments(scan) : 0);
}

/** Passes up to `maxCount` documents to `writer`. Returns the last one that it took, and how many. */
async function readDocuments(scanner: DocumentScanner, read: PageRead, writer: PageWriter, maxCount: number) {
  const { collection, sortOrder } = read.scan;
  let { startAfter } = read.scan;
  let scannedCount = 0;
  let documentCount = 0;
  for await (const document of scanner.streamDocuments(read.scan, maxCount)) {
    scannedCount += 1;
    // The remainder is drained, because the SDK does not cancel the request of an abandoned stream.
    if (writer.isFull) continue;
    const record = read.selectRecord(toRecord(collection, document));
    if (record && !writer.writeRecord(collection, record)) continue;
    documentCount += 1;
    startAfter = { id: document.id as string, sortValue: sortOrder && (document[sortOrder.field] as number) };
  }
  return { startAfter, documentCount, isFinished: documentCount === scannedCount && scannedCount < maxCount };
}

/** Reads the requested tokens in their order until the response has the requested size. */
export async function getReplicaPage(
  { database, scanner, getTime }: PageSource,
  caller: Caller,
  request: ReplicaPageRequest,
): Promise<ReplicaPageResponse> {
  assertSameSession(caller, request);
  const now = getTime();
  const readSequence = async () => (await database.readSequence(caller.companyId))?.state;
  const [sequence, storedUser] = await Promise.all([
    readSequence(),
    readRecord(database, caller.companyId, 'users', caller.userId),
  ]);
  const user = requireActiveUser(caller, storedUser);
  if (!sequence) throw new RequestError('permission-denied', 'The company has no sequence document');
  const context = { database, user, now, latestSequenceNumber: sequence.sequenceNumber };
  const reads = await Promise.all(
    request.pageTokens.map(async (token) => {
      const read = await planPageRead(context, token);
      return { ...read, expectedCount: await countRemainingDocuments(scanner, read) };
    }),
  );

  const writer = new PageWriter(request);
  const nextPageTokens: PageToken[] = [];
  let documentCount = 0;
  for (const read of reads.filter(({ expectedCount }) => expectedCount > 0)) {
    const maxCount = request.maxRecordCount - documentCount;
    if (writer.isFull || maxCount === 0) {
      nextPageTokens.push({ ...read.token, remainingCount: read.expectedCount });
      continue;
    }
    const result = await readDocuments(scanner, read, writer, maxCount);
    const remainingCount = Math.max(read.expectedCount - result.documentCount, 1);
    if (!result.isFinished)
      nextPageTokens.push({ ...read.token, startAfter: result.startAfter, remainingCount });
    documentCount += result.documentCount;
  }
  return {
    viewer: toViewer(user),
    sequence,
    isCurrent: (await readSequence())?.sequenceNumber === sequence.sequenceNumber,
    readDurationMs: getTime() - now,
    pages: writer.listPages(),
    fragment: writer.fragment,
    documentCount,
    nextPageTokens,
  };
}
