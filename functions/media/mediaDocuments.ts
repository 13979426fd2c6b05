import { createHash } from 'node:crypto';

import { difference, range } from 'es-toolkit';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { PhotoContentType } from '@/domain/photos/imageFormats';
import { computeFileDigest, type FileDigest, type MediaRange } from '@/domain/photos/mediaProtocol';
import type { PhotoReference } from '@/domain/photos/photos';
import { formatMediaId } from '@/functions/commit/droppedPhotos';

/** Below Firestore's limit of 1 MiB per document. */
export const DOCUMENT_PART_BYTES = 1_000_000;

export interface MediaFile {
  bytes: Uint8Array;
  contentType: PhotoContentType;
  userId: string;
}

/** A range of a file, with the digest of the whole. */
export interface MediaContent {
  bytes: Buffer;
  contentType: PhotoContentType;
  digest: FileDigest;
}

/** `bytes` is the first part of the file. Further parts have content-derived IDs, so uploads never mix. */
interface MediaDocument extends MediaFile {
  partIds: string[];
  /** A file of release 1.0.0 gets it at its first download. */
  digest?: FileDigest;
}

export function getMediaCollection(firestore: Firestore, companyId: string): CollectionReference {
  return firestore.collection(`companies/${companyId}/media`);
}

export function getMediaReference(
  firestore: Firestore,
  companyId: string,
  reference: PhotoReference,
): DocumentReference {
  return getMediaCollection(firestore, companyId).doc(formatMediaId(reference));
}

function getPartReference(mediaReference: DocumentReference, partId: string): DocumentReference {
  return mediaReference.collection('mediaParts').doc(partId);
}

export function getThumbnailReference(mediaReference: DocumentReference): DocumentReference {
  return getPartReference(mediaReference, 'thumbnail');
}

async function writeFurtherParts(mediaReference: DocumentReference, file: MediaFile): Promise<string[]> {
  return Promise.all(
    range(DOCUMENT_PART_BYTES, file.bytes.length, DOCUMENT_PART_BYTES).map(async (offset) => {
      const bytes = file.bytes.subarray(offset, offset + DOCUMENT_PART_BYTES);
      const partId = createHash('sha256').update(bytes).digest('hex');
      await getPartReference(mediaReference, partId).set({ bytes });
      return partId;
    }),
  );
}

export async function readMediaDocument(
  mediaReference: DocumentReference,
): Promise<MediaDocument | undefined> {
  return (await mediaReference.get()).data() as MediaDocument | undefined;
}

/** Replaces the stored file, which becomes readable only once it is complete. A null `file` deletes it. */
export async function writeMediaFile(
  mediaReference: DocumentReference,
  file: MediaFile | null,
): Promise<void> {
  const previous = await readMediaDocument(mediaReference);
  const partIds = file ? await writeFurtherParts(mediaReference, file) : [];
  if (file) {
    const bytes = file.bytes.subarray(0, DOCUMENT_PART_BYTES);
    await mediaReference.set({ ...file, bytes, partIds, digest: computeFileDigest(file.bytes) });
  } else await mediaReference.delete();
  if (!previous) return;
  const obsoleteReferences = [
    getThumbnailReference(mediaReference),
    ...difference(previous.partIds, partIds).map((partId) => getPartReference(mediaReference, partId)),
  ];
  await Promise.all(obsoleteReferences.map((reference) => reference.delete()));
}

/** Reads only the parts that hold the requested bytes. */
export async function readMediaBytes(
  mediaReference: DocumentReference,
  document: MediaDocument,
  { offset, maxBytes } = { offset: 0, maxBytes: Infinity },
): Promise<Buffer> {
  const parts = await Promise.all(
    [null, ...document.partIds]
      .slice(Math.floor(offset / DOCUMENT_PART_BYTES), Math.ceil((offset + maxBytes) / DOCUMENT_PART_BYTES))
      .map(async (partId) =>
        partId
          ? ((await getPartReference(mediaReference, partId).get()).get('bytes') as Buffer)
          : document.bytes,
      ),
  );
  const startIndex = offset % DOCUMENT_PART_BYTES;
  return Buffer.concat(parts).subarray(startIndex, startIndex + maxBytes);
}

export async function readOriginal(
  mediaReference: DocumentReference,
  mediaRange: MediaRange,
): Promise<MediaContent | null> {
  const document = await readMediaDocument(mediaReference);
  if (!document) return null;
  const digest = document.digest ?? computeFileDigest(await readMediaBytes(mediaReference, document));
  if (!document.digest) await mediaReference.update({ digest });
  const bytes = await readMediaBytes(mediaReference, document, mediaRange);
  return { bytes, contentType: document.contentType, digest };
}
