import { chunk } from 'es-toolkit';
import { GrpcStatus, type Firestore, type Timestamp } from 'firebase-admin/firestore';

import type { SequenceState } from '@/domain/operations/protocol';
import { getCollectionPath, getRecordPath, getSequencePath, isRootCollection } from '@/domain/records/paths';
import type { BaseRecord } from '@/domain/records/types';

import type { RecordDatabase } from './RecordDatabase';

const MAX_IN_FILTER_VALUE_COUNT = 30;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

export function createFirestoreDatabase(firestore: Firestore): RecordDatabase {
  return {
    async readSequence(companyId) {
      const snapshot = await firestore.doc(getSequencePath(companyId)).get();
      return snapshot.exists
        ? { state: snapshot.data() as SequenceState, version: snapshot.updateTime }
        : null;
    },

    async readRecords(companyId, keys) {
      const references = keys.map(({ collection, id }) =>
        firestore.doc(getRecordPath(companyId, collection, id)),
      );
      const snapshots = await firestore.getAll(...references);
      return snapshots.map((snapshot) => snapshot.data() as BaseRecord | undefined);
    },

    async queryRecords(companyId, collection, field, values) {
      const reference = firestore.collection(getCollectionPath(companyId, collection));
      const snapshots = await Promise.all(
        chunk(values, MAX_IN_FILTER_VALUE_COUNT).map((valueChunk) =>
          reference.where(field, 'in', valueChunk).get(),
        ),
      );
      return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.data() as BaseRecord));
    },

    async commitWrites(companyId, { previousSequence, nextSequence, writes }) {
      const batch = firestore.batch();
      const sequenceReference = firestore.doc(getSequencePath(companyId));
      if (previousSequence) {
        batch.update(
          sequenceReference,
          { ...nextSequence },
          { lastUpdateTime: previousSequence.version as Timestamp },
        );
      } else {
        batch.create(sequenceReference, nextSequence);
      }
      for (const { collection, record, isCreate } of writes) {
        const reference = firestore.doc(getRecordPath(companyId, collection, record.id));
        // A root document gets no tombstone: its absence lets `create` decide a race between two companies.
        if (record.isDeleted && isRootCollection(collection)) batch.delete(reference, { exists: !isCreate });
        else if (isCreate) batch.create(reference, record);
        else batch.set(reference, record);
      }
      try {
        await batch.commit();
        return true;
      } catch (error) {
        if (error instanceof Error && 'code' in error && CONFLICT_STATUSES.includes(error.code)) return false;
        throw error;
      }
    },
  };
}
