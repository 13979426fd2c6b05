import { FieldPath, type Firestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getCollectionPath } from '@/domain/registry/paths';
import type { QueryDescription } from '@/domain/registry/queries';
import type { PageToken } from '@/domain/registry/replicaPages';

export interface DocumentScan extends QueryDescription, Pick<PageToken, 'startAfter'> {
  companyId: string;
  /** The exclusive minimum and the inclusive maximum of the sort field, if there is one. */
  bounds: [number, number];
}

/** Reads ranges of documents: from Firestore in production, from memory in the simulation. */
export interface DocumentScanner {
  countDocuments(scan: DocumentScan): Promise<number>;
  streamDocuments(scan: DocumentScan, maxCount: number): AsyncIterable<Record<string, unknown>>;
}

function buildScanQuery(firestore: Firestore, scan: DocumentScan): Query {
  const { companyId, collection, filters, sortOrder, bounds, startAfter } = scan;
  let query: Query = firestore.collection(getCollectionPath(companyId, collection));
  if (collection === 'companies') query = query.where(FieldPath.documentId(), '==', companyId);
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  if (!sortOrder) return startAfter ? query.orderBy(FieldPath.documentId()).startAfter(startAfter.id) : query;
  query = query
    .where(sortOrder.field, '>', bounds[0])
    .where(sortOrder.field, '<=', bounds[1])
    .orderBy(sortOrder.field, sortOrder.direction)
    .orderBy(FieldPath.documentId(), sortOrder.direction);
  return startAfter ? query.startAfter(startAfter.sortValue, startAfter.id) : query;
}

export function createFirestoreScanner(firestore: Firestore): DocumentScanner {
  return {
    countDocuments: async (scan) => (await buildScanQuery(firestore, scan).count().get()).data().count,
    async *streamDocuments(scan, maxCount) {
      for await (const snapshot of buildScanQuery(firestore, scan).limit(maxCount).stream())
        yield (snapshot as unknown as QueryDocumentSnapshot).data();
    },
  };
}
