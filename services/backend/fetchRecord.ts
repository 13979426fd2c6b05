import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';

import { OperationError } from '@/domain/operations/errors';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { toRecord } from '@/domain/registry/documents';
import { getRecordPath } from '@/domain/registry/paths';

/** Reads one record from the server, however old. Returns null if there is none. */
export async function fetchRecord<C extends CollectionName>(
  firestore: Firestore,
  companyId: string,
  collection: C,
  id: string,
): Promise<RecordTypes[C] | null> {
  const snapshot = await getDocFromServer(doc(firestore, getRecordPath(companyId, collection, id))).catch(
    () => {
      throw new OperationError('server_unreachable');
    },
  );
  const document = snapshot.data();
  return document && !document.isDeleted ? toRecord(collection, document) : null;
}
