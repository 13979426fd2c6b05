import { FieldPath } from 'firebase-admin/firestore';

import { listRecordPhotos } from '@/domain/erasure/listedPhotos';
import { DAY_MS } from '@/domain/time';
import { getDroppedPhotosPath, parseMediaId } from '@/functions/commit/droppedPhotos';
import { getMediaCollection } from '@/functions/media/mediaDocuments';
import { RECORDS_PER_STEP } from '@/functions/migrations/migrateCompany';
import type { ServerContext } from '@/functions/serverContext';

/** Far longer than an upload or a thumbnail that was in progress when its record dropped the photo. */
export const DROPPED_PHOTO_RETENTION_MS = 7 * DAY_MS;
/** Bounds one company's share of a run. */
const MAX_STEP_COUNT = 20;

async function isPhotoUnlisted(
  { database }: ServerContext,
  companyId: string,
  mediaId: string,
): Promise<boolean> {
  const reference = parseMediaId(mediaId);
  if (!reference) return false;
  const { collection, recordId: id, photoId } = reference;
  // One read, so that a record which is being removed or restored is in one of the two.
  const [record, removedRecord] = await database.readRecords(companyId, [
    { collection, id },
    { collection: 'removedRecords', id },
  ]);
  return [
    ...listRecordPhotos(collection, record),
    ...listRecordPhotos('removedRecords', removedRecord),
  ].every((photo) => photo.photoId !== photoId);
}

/** One step of the single scan for photos that release 1.0.0 dropped without a marker. Returns whether more remain. */
async function markEarlierPhotos(context: ServerContext, companyId: string): Promise<boolean> {
  const { firestore, getTime } = context.services;
  const cursorReference = firestore.doc(`companies/${companyId}/sync/photoScan`);
  const cursor = await cursorReference.get();
  if (cursor.get('isComplete')) return false;
  const query = getMediaCollection(firestore, companyId).orderBy(FieldPath.documentId()).select();
  const { docs } = await (cursor.exists ? query.startAfter(cursor.get('lastMediaId')) : query)
    .limit(RECORDS_PER_STEP)
    .get();
  await Promise.all(
    docs.map(async ({ id }) => {
      if (await isPhotoUnlisted(context, companyId, id))
        await firestore.collection(getDroppedPhotosPath(companyId)).doc(id).set({ at: getTime() });
    }),
  );
  const lastMediaId = docs[RECORDS_PER_STEP - 1]?.id ?? null;
  await cursorReference.set({ lastMediaId, isComplete: lastMediaId === null });
  return lastMediaId !== null;
}

/** Processes one page of due markers. Returns whether more remain. */
async function deleteMarkedPhotos(context: ServerContext, companyId: string): Promise<boolean> {
  const { firestore, getTime } = context.services;
  const { docs } = await firestore
    .collection(getDroppedPhotosPath(companyId))
    .where('at', '<=', getTime() - DROPPED_PHOTO_RETENTION_MS)
    .limit(RECORDS_PER_STEP)
    .get();
  for (const marker of docs) {
    if (await isPhotoUnlisted(context, companyId, marker.id))
      await firestore.recursiveDelete(getMediaCollection(firestore, companyId).doc(marker.id));
    await marker.ref.delete({ lastUpdateTime: marker.updateTime });
  }
  return docs.length === RECORDS_PER_STEP;
}

/** Deletes the photos that no record lists, with their thumbnails and parts. What one run leaves, the next takes. */
export async function deleteUnlistedPhotos(context: ServerContext, companyId: string): Promise<void> {
  for (const runStep of [markEarlierPhotos, deleteMarkedPhotos]) {
    let stepCount = 0;
    while (stepCount < MAX_STEP_COUNT && (await runStep(context, companyId))) stepCount += 1;
  }
}
