import { isEqual, union } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { ERASURE_RULES, type ErasureRule, type ErasureSubject } from '@/domain/erasure/erasureRules';
import { listRecordPhotos } from '@/domain/erasure/listedPhotos';
import type { Erasure } from '@/domain/erasure/types';
import { PHOTO_COLLECTIONS } from '@/domain/photos/photos';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { COLLECTIONS } from '@/domain/registry/collections';
import { toRecord } from '@/domain/registry/documents';
import { getCollectionPath, getRecordPath } from '@/domain/registry/paths';
import type { QueryFilter } from '@/domain/registry/queries';
import { formatMediaId } from '@/functions/commit/droppedPhotos';
import { getMediaCollection } from '@/functions/media/mediaDocuments';
import { RECORDS_PER_STEP } from '@/functions/migrations/migrateCompany';
import type { ServerContext } from '@/functions/serverContext';

import { deleteAuthUser } from './deleteAuthUser';

interface ErasurePass {
  key: string;
  collection: CollectionName;
  filters: QueryFilter[];
  rule: ErasureRule;
}

export function listErasurePasses({ userId, identityIds }: Erasure): ErasurePass[] {
  return (Object.keys(ERASURE_RULES) as CollectionName[]).flatMap((collection): ErasurePass[] => {
    const rule = ERASURE_RULES[collection];
    if (typeof rule === 'string') return [];
    if (rule.scope === 'all') return [{ key: collection, collection, filters: [], rule }];
    const { ownerFilter } = COLLECTIONS[collection].visibility;
    if (!ownerFilter) throw new Error(`Scope owned requires an ownerFilter, which ${collection} lacks`);
    return (ownerFilter.ownerType === 'identity' ? identityIds : [userId]).map((value) => ({
      key: `${collection}/${value}`,
      collection,
      filters: [{ ...ownerFilter, value }],
      rule,
    }));
  });
}

/** Reads the next records of `pass`, tombstones included. */
async function readPage(
  firestore: Firestore,
  { companyId, passKey, lastRecordId }: Erasure,
  { key, collection, filters }: ErasurePass,
): Promise<BaseRecord[]> {
  let query = firestore.collection(getCollectionPath(companyId, collection)).orderBy(FieldPath.documentId());
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  if (passKey === key && lastRecordId) query = query.startAfter(lastRecordId);
  const { docs } = await query.limit(RECORDS_PER_STEP).get();
  return docs.map((document) => toRecord(collection, document.data()));
}

/** Deletes every photo that `record` ever had, with its thumbnail, its parts and an unfinished upload. */
async function deleteRecordMedia(
  firestore: Firestore,
  companyId: string,
  collectionName: CollectionName,
  record: BaseRecord,
): Promise<void> {
  const collection = PHOTO_COLLECTIONS.find((name) => name === collectionName);
  if (!collection) return;
  const media = getMediaCollection(firestore, companyId);
  const prefix = formatMediaId({ collection, recordId: record.id, photoId: '' });
  const { docs } = await media
    .orderBy(FieldPath.documentId())
    .startAt(prefix)
    .endAt(`${prefix}~`)
    .select()
    .get();
  const storedIds = docs.map(({ id }) => id);
  for (const mediaId of union(storedIds, listRecordPhotos(collection, record).map(formatMediaId)))
    await firestore.recursiveDelete(media.doc(mediaId));
}

async function eraseRecords(
  { services, committer }: ServerContext,
  subject: ErasureSubject,
  { collection, rule }: ErasurePass,
  pageRecords: BaseRecord[],
): Promise<void> {
  const { companyId } = subject;
  const records = pageRecords.filter((record) => !isEqual(rule.eraseRecord(record, subject), record));
  if (records.length === 0) return;
  // The photos go first, because a tombstone no longer names its unfinished uploads.
  await Promise.all(
    records
      .filter((record) => rule.eraseRecord(record, subject).isDeleted)
      .map((record) => deleteRecordMedia(services.firestore, companyId, collection, record)),
  );
  await committer.commitPlan(companyId, (reader) => ({
    value: undefined,
    writes: records.map((record) => ({
      collection,
      // The record may have changed since the page was read. A reader returns no tombstone.
      record: rule.eraseRecord(
        reader.getRecord(collection, record.id) ?? { ...record, isDeleted: true },
        subject,
      ),
    })),
  }));
}

/** Stores the position after a step, or ends the erasure, unless another run or a new request has changed it. */
function advanceErasure(
  firestore: Firestore,
  erasure: Erasure,
  position: Pick<Erasure, 'passKey' | 'lastRecordId'>,
): Promise<Erasure | undefined> {
  const reference = firestore.doc(getRecordPath('', 'erasures', erasure.id));
  // Not a commit, which would reach every phone for each page of a scan that changes nothing.
  return firestore.runTransaction(async (transaction) => {
    const storedErasure = (await transaction.get(reference)).data() as Erasure | undefined;
    if (!isEqual(storedErasure, erasure)) return storedErasure;
    if (position.passKey === null) return void transaction.delete(reference);
    transaction.update(reference, position);
    return { ...erasure, ...position };
  });
}

/** Continues an erasure until it is complete or `deadline` has passed. Steps are idempotent, so runs can overlap. */
export async function runErasure(
  context: ServerContext,
  erasureId: string,
  deadline = Infinity,
): Promise<void> {
  const { firestore, auth, getTime } = context.services;
  const snapshot = await firestore.doc(getRecordPath('', 'erasures', erasureId)).get();
  let erasure = snapshot.data() as Erasure | undefined;
  if (!erasure) return;
  const { companyId, userId } = erasure;
  const cards = await firestore
    .collection(getCollectionPath(companyId, 'certifications'))
    .where('userId', '==', userId)
    .select()
    .get();
  const cardIds = cards.docs.map(({ id }) => id);
  while (erasure && getTime() < deadline) {
    const passes = listErasurePasses(erasure);
    // A pass that this release does not know starts the erasure again.
    const passIndex = Math.max(passes.map(({ key }) => key).indexOf(erasure.passKey ?? ''), 0);
    const [pass, nextPass] = passes.slice(passIndex);
    if (!pass) return;
    const records = await readPage(firestore, erasure, pass);
    await eraseRecords(context, { ...erasure, cardIds }, pass, records);
    const lastRecordId = records[RECORDS_PER_STEP - 1]?.id ?? null;
    const passKey = (lastRecordId ? pass : nextPass)?.key ?? null;
    if (passKey === null) await deleteAuthUser(auth, userId);
    erasure = await advanceErasure(firestore, erasure, { passKey, lastRecordId });
  }
}
