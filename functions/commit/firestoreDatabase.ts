import { chunk } from 'es-toolkit';
import {
  FieldPath,
  GrpcStatus,
  type CollectionReference,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { listDroppedPhotos } from '@/domain/erasure/listedPhotos';
import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName, RecordKey } from '@/domain/records/types';
import { isArrayField } from '@/domain/registry/collections';
import { toDocument, toRecord } from '@/domain/registry/documents';
import { getLookupVersion } from '@/domain/registry/formatVersions';
import { getCollectionPath, getRecordPath, getSequencePath, isRootCollection } from '@/domain/registry/paths';

import { createDocumentReader, type DocumentReader } from './documentReader';
import { formatMediaId, getDroppedPhotosPath } from './droppedPhotos';
import {
  collectLookupKeyChanges,
  getLookupKeyPath,
  listKeyRecordIds,
  listLookupFields,
  listLookupValues,
} from './lookupKeys';
import { hasFormatVersion } from './readRecord';
import {
  IdCollisionError,
  PermanentDatabaseError,
  type DatabaseCommit,
  type RecordDatabase,
} from './RecordDatabase';

const MAX_DISJUNCTION_COUNT = 30;

function hasStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);
}

/** A read fails with `FAILED_PRECONDITION` when its index is not deployed. */
function rethrowReadError(error: unknown): never {
  const isPermanent = hasStatus(error, GrpcStatus.INVALID_ARGUMENT, GrpcStatus.FAILED_PRECONDITION);
  throw isPermanent ? new PermanentDatabaseError(error) : error;
}

async function readRecordsAt(readDocuments: DocumentReader, companyId: string, keys: RecordKey[]) {
  const paths = keys.map(({ collection, id }) => getRecordPath(companyId, collection, id));
  const snapshots = await readDocuments(paths).catch(rethrowReadError);
  return keys.map(({ collection }, index): BaseRecord | undefined => {
    const document = snapshots[index]?.data();
    return document && toRecord(collection, document);
  });
}

async function queryLookupField(
  readDocuments: DocumentReader,
  companyId: string,
  collection: CollectionName,
  field: string,
  values: string[],
): Promise<BaseRecord[]> {
  const keys = await readDocuments(values.map((value) => getLookupKeyPath(companyId, value)));
  const recordKeys = keys
    .flatMap((key) => listKeyRecordIds(key.data() ?? {}, collection, field))
    .map((id) => ({ collection, id }));
  const valueSet = new Set(values);
  // A record can change between the two reads.
  return (await readRecordsAt(readDocuments, companyId, recordKeys)).filter((record): record is BaseRecord =>
    listLookupValues(record, field).some((value) => valueSet.has(value)),
  );
}

async function queryIndexedField(
  reference: CollectionReference,
  collection: CollectionName,
  field: string,
  values: string[],
): Promise<BaseRecord[]> {
  const operator = isArrayField(collection, field) ? 'array-contains-any' : 'in';
  const snapshots = await Promise.all(
    chunk(values, MAX_DISJUNCTION_COUNT).map((valueChunk) =>
      reference.where(field, operator, valueChunk).get(),
    ),
  ).catch(rethrowReadError);
  return snapshots.flatMap(({ docs }) => docs.map((document) => toRecord(collection, document.data())));
}

function buildBatch(
  firestore: Firestore,
  companyId: string,
  { previousSequence, nextSequence, writes }: DatabaseCommit,
): WriteBatch {
  const batch = firestore.batch();
  const sequenceReference = firestore.doc(getSequencePath(companyId));
  const droppedPhotos = firestore.collection(getDroppedPhotosPath(companyId));
  if (previousSequence) {
    const lastUpdateTime = previousSequence.version as Timestamp;
    batch.update(sequenceReference, { ...nextSequence }, { lastUpdateTime });
  } else {
    batch.create(sequenceReference, nextSequence);
  }
  for (const { collection, record, previousRecord, isCreate } of writes) {
    const reference = firestore.doc(getRecordPath(companyId, collection, record.id));
    const document = toDocument(collection, record);
    // A root document gets no tombstone: its absence lets `create` decide a race between two companies.
    if (record.isDeleted && isRootCollection(collection)) batch.delete(reference, { exists: !isCreate });
    else if (isCreate) batch.create(reference, document);
    else batch.set(reference, document);
    for (const photo of listDroppedPhotos(collection, previousRecord, record))
      batch.set(droppedPhotos.doc(formatMediaId(photo)), { at: nextSequence.committedAt });
  }
  for (const [path, change] of collectLookupKeyChanges(companyId, writes))
    batch.set(firestore.doc(path), change, { merge: true });
  return batch;
}

/** Returns whether `commit` creates a document that existed before it was planned, which no retry resolves. */
async function hasIdCollision(readDocuments: DocumentReader, companyId: string, commit: DatabaseCommit) {
  if (!commit.previousSequence) return false;
  const createdPaths = commit.writes
    .filter(({ collection, isCreate }) => isCreate && !isRootCollection(collection))
    .map(({ collection, record }) => getRecordPath(companyId, collection, record.id));
  const [sequence, ...documents] = await readDocuments([getSequencePath(companyId), ...createdPaths]);
  const isUnchanged = sequence?.updateTime?.isEqual(commit.previousSequence.version as Timestamp);
  return isUnchanged && documents.some((document) => document.exists);
}

export function createFirestoreDatabase(firestore: Firestore): RecordDatabase {
  const readDocuments = createDocumentReader(firestore);
  const database: RecordDatabase = {
    async readSequence(companyId) {
      const [snapshot] = await readDocuments([getSequencePath(companyId)]);
      return snapshot?.exists
        ? { state: snapshot.data() as SequenceState, version: snapshot.updateTime }
        : null;
    },

    readRecords: (companyId, keys) => readRecordsAt(readDocuments, companyId, keys),

    async queryRecords(companyId, collection, field, values) {
      const reference = firestore.collection(getCollectionPath(companyId, collection));
      if (!listLookupFields(collection).includes(field))
        return queryIndexedField(reference, collection, field, values);
      // Both reads share one request.
      const [records, areKeysComplete] = await Promise.all([
        queryLookupField(readDocuments, companyId, collection, field, values),
        hasFormatVersion(database, companyId, getLookupVersion(collection, field)),
      ]);
      return areKeysComplete ? records : queryIndexedField(reference, collection, field, values);
    },

    async listRecordIds(companyId, collection, startAfterId, maxCount) {
      const query = firestore
        .collection(getCollectionPath(companyId, collection))
        .orderBy(FieldPath.documentId());
      const { docs } = await (startAfterId ? query.startAfter(startAfterId) : query)
        .select()
        .limit(maxCount)
        .get();
      return docs.map((document) => document.id);
    },

    async commitWrites(companyId, commit) {
      let batch: WriteBatch;
      try {
        batch = buildBatch(firestore, companyId, commit);
      } catch (error) {
        // The SDK validates paths and values as they are added to the batch.
        throw new PermanentDatabaseError(error);
      }
      try {
        await batch.commit();
        return true;
      } catch (error) {
        if (hasStatus(error, GrpcStatus.INVALID_ARGUMENT)) throw new PermanentDatabaseError(error);
        if (
          hasStatus(error, GrpcStatus.ALREADY_EXISTS) &&
          (await hasIdCollision(readDocuments, companyId, commit))
        )
          throw new IdCollisionError(error);
        if (hasStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED))
          return false;
        throw error;
      }
    },
  };
  return database;
}
