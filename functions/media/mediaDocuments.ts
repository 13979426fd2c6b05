import type { Firestore } from 'firebase-admin/firestore';

import type { PhotoContentType, PhotoReference } from '@/domain/photos/photos';

/** Below Firestore's limit of 1 MiB per document. */
const PART_BYTES = 1_000_000;

export interface MediaFile {
  bytes: Buffer;
  contentType: PhotoContentType;
  userId: string;
}

function getPartsCollection(
  firestore: Firestore,
  companyId: string,
  { collection, recordId, photoId }: PhotoReference,
) {
  return firestore.collection(`companies/${companyId}/media/${collection}.${recordId}.${photoId}/mediaParts`);
}

/** Replaces the stored file atomically. A null `file` deletes it. */
export async function writeMediaFile(
  firestore: Firestore,
  companyId: string,
  reference: PhotoReference,
  file: MediaFile | null,
): Promise<void> {
  const parts = getPartsCollection(firestore, companyId, reference);
  const partCount = Math.ceil((file?.bytes.length ?? 0) / PART_BYTES);
  const existingParts = await parts.select().get();
  const batch = firestore.batch();
  for (const part of existingParts.docs.slice(partCount)) batch.delete(part.ref);
  for (let index = 0; file && index < partCount; index += 1) {
    const bytes = file.bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES);
    batch.set(parts.doc(String(index).padStart(2, '0')), { ...file, bytes });
  }
  await batch.commit();
}

export async function readMediaFile(
  firestore: Firestore,
  companyId: string,
  reference: PhotoReference,
): Promise<MediaFile | null> {
  const snapshot = await getPartsCollection(firestore, companyId, reference).get();
  const parts = snapshot.docs.map((part) => part.data() as MediaFile);
  return parts[0] ? { ...parts[0], bytes: Buffer.concat(parts.map((part) => part.bytes)) } : null;
}
