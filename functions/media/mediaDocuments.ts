import { createHash } from 'node:crypto';

import { difference, range } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { PhotoContentType, PhotoReference } from '@/domain/photos/photos';

/** Below Firestore's limit of 1 MiB per document. */
const PART_BYTES = 1_000_000;

export interface MediaFile {
  bytes: Buffer;
  contentType: PhotoContentType;
  userId: string;
}

/** `bytes` is the first part of the file. Further parts have content-derived IDs, so uploads never mix. */
interface MediaDocument extends MediaFile {
  partIds: string[];
}

function getMediaReference(
  firestore: Firestore,
  companyId: string,
  { collection, recordId, photoId }: PhotoReference,
): DocumentReference {
  return firestore.doc(`companies/${companyId}/media/${collection}.${recordId}.${photoId}`);
}

function getPartReference(mediaReference: DocumentReference, partId: string): DocumentReference {
  return mediaReference.collection('mediaParts').doc(partId);
}

async function writeFurtherParts(mediaReference: DocumentReference, fileBytes: Buffer): Promise<string[]> {
  return Promise.all(
    range(PART_BYTES, fileBytes.length, PART_BYTES).map(async (offset) => {
      const bytes = fileBytes.subarray(offset, offset + PART_BYTES);
      const partId = createHash('sha256').update(bytes).digest('hex');
      await getPartReference(mediaReference, partId).set({ bytes });
      return partId;
    }),
  );
}

/** Replaces the stored file, which becomes readable only once it is complete. A null `file` deletes it. */
export async function writeMediaFile(
  firestore: Firestore,
  companyId: string,
  reference: PhotoReference,
  file: MediaFile | null,
): Promise<void> {
  const mediaReference = getMediaReference(firestore, companyId, reference);
  const previous = (await mediaReference.get()).data() as MediaDocument | undefined;
  const partIds = file ? await writeFurtherParts(mediaReference, file.bytes) : [];
  if (file) await mediaReference.set({ ...file, bytes: file.bytes.subarray(0, PART_BYTES), partIds });
  else await mediaReference.delete();
  const obsoletePartIds = difference(previous?.partIds ?? [], partIds);
  await Promise.all(obsoletePartIds.map((partId) => getPartReference(mediaReference, partId).delete()));
}

export async function readMediaFile(
  firestore: Firestore,
  companyId: string,
  reference: PhotoReference,
): Promise<MediaFile | null> {
  const mediaReference = getMediaReference(firestore, companyId, reference);
  const document = (await mediaReference.get()).data() as MediaDocument | undefined;
  if (!document) return null;
  const { partIds, ...file } = document;
  const furtherParts = await Promise.all(
    partIds.map(
      async (partId) => (await getPartReference(mediaReference, partId).get()).get('bytes') as Buffer,
    ),
  );
  return { ...file, bytes: Buffer.concat([file.bytes, ...furtherParts]) };
}
