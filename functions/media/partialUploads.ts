import { range } from 'es-toolkit';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';

import { isSameDigest, type FileDigest, type MediaPart } from '@/domain/photos/mediaProtocol';
import { DAY_MS } from '@/domain/time';

/** Counted from the first part. The phone still has the file, so an expired upload only starts again. */
export const PARTIAL_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** The parts are the documents `0` to `partCount - 1` beside it, and expire with it. */
export interface PartialUpload extends FileDigest {
  storedBytes: number;
  partCount: number;
  deleteAt: Timestamp;
}

function getUploadReference(mediaReference: DocumentReference, id: 'progress' | number): DocumentReference {
  return mediaReference.collection('mediaUploads').doc(String(id));
}

function listPartReferences(mediaReference: DocumentReference, { partCount }: PartialUpload) {
  return range(partCount).map((partIndex) => getUploadReference(mediaReference, partIndex));
}

/** An upload that has expired, or that is of another file, counts as empty. */
function toPartialUpload(snapshot: DocumentSnapshot, digest: FileDigest, now: number): PartialUpload {
  const upload = snapshot.data() as PartialUpload | undefined;
  if (upload && isSameDigest(upload, digest) && upload.deleteAt.toMillis() > now) return upload;
  const deleteAt = Timestamp.fromMillis(now + PARTIAL_UPLOAD_LIFETIME_MS);
  return { byteCount: digest.byteCount, checksum: digest.checksum, storedBytes: 0, partCount: 0, deleteAt };
}

export async function readPartialUpload(
  mediaReference: DocumentReference,
  digest: FileDigest,
  now: number,
): Promise<PartialUpload> {
  return toPartialUpload(await getUploadReference(mediaReference, 'progress').get(), digest, now);
}

/** Stores `part` if it starts where the stored bytes end, and returns their count. */
export function appendUploadPart(
  mediaReference: DocumentReference,
  part: MediaPart,
  now: number,
): Promise<number> {
  const progressReference = getUploadReference(mediaReference, 'progress');
  return mediaReference.firestore.runTransaction(async (transaction) => {
    const upload = toPartialUpload(await transaction.get(progressReference), part, now);
    if (part.offset !== upload.storedBytes) return upload.storedBytes;
    const { partCount, deleteAt } = upload;
    const storedBytes = part.offset + part.bytes.length;
    transaction.set(getUploadReference(mediaReference, partCount), { bytes: part.bytes, deleteAt });
    transaction.set(progressReference, { ...upload, storedBytes, partCount: partCount + 1 });
    return storedBytes;
  });
}

/** Omits parts that a concurrent request has deleted. */
export async function readUploadParts(
  mediaReference: DocumentReference,
  upload: PartialUpload,
): Promise<Buffer[]> {
  if (upload.partCount === 0) return [];
  const snapshots = await mediaReference.firestore.getAll(...listPartReferences(mediaReference, upload));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.get('bytes') as Buffer);
}

export async function deletePartialUpload(
  mediaReference: DocumentReference,
  upload: PartialUpload,
): Promise<void> {
  if (upload.partCount === 0) return;
  const batch = mediaReference.firestore.batch().delete(getUploadReference(mediaReference, 'progress'));
  for (const reference of listPartReferences(mediaReference, upload)) batch.delete(reference);
  await batch.commit();
}
