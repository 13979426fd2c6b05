import { once } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { OperationError } from '@/domain/operations/errors';
import { computeFileDigest, type MediaRange } from '@/domain/photos/mediaProtocol';
import { TaskMutex } from '@/domain/TaskMutex';

import {
  getThumbnailReference,
  readMediaBytes,
  readMediaDocument,
  type MediaContent,
} from './mediaDocuments';

const THUMBNAIL_EDGE_PIXELS = 384;
const THUMBNAIL_QUALITY = 60;
/** Above the largest plan sheet. The header is checked against it before any pixel is decoded. */
const MAX_DECODED_PIXEL_COUNT = 25_000_000;
const DECODE_TIMEOUT_SECONDS = 10;

/** One image at a time bounds an instance's memory. */
const decodeMutex = new TaskMutex();

/** All functions share one bundle, so the native library loads at its first use instead of at every cold start. */
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
  return sharp;
});

/** Returns a JPEG without metadata, or null when `image` cannot be decoded within the limits. */
export async function createThumbnail(image: Uint8Array): Promise<Buffer | null> {
  const sharp = await loadSharp();
  return decodeMutex.runTask(() =>
    sharp(image, { limitInputPixels: MAX_DECODED_PIXEL_COUNT, failOn: 'error', autoOrient: true })
      .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
      .toBuffer()
      .catch(() => null),
  );
}

/** An image that cannot be decoded gets an empty thumbnail, so that it is tried only once. */
async function storeThumbnail(mediaReference: DocumentReference): Promise<Buffer | null> {
  const document = await readMediaDocument(mediaReference);
  if (!document) return null;
  const bytes = (await createThumbnail(await readMediaBytes(mediaReference, document))) ?? Buffer.alloc(0);
  await getThumbnailReference(mediaReference).set({ bytes });
  return bytes;
}

/** The first request for a photo's thumbnail creates it. */
export async function readThumbnail(
  mediaReference: DocumentReference,
  { offset, maxBytes }: MediaRange,
): Promise<MediaContent | null> {
  const snapshot = await getThumbnailReference(mediaReference).get();
  const thumbnail = (snapshot.get('bytes') as Buffer | undefined) ?? (await storeThumbnail(mediaReference));
  if (!thumbnail) return null;
  if (thumbnail.length === 0) throw new OperationError('photo_type_unsupported');
  const bytes = thumbnail.subarray(offset, offset + maxBytes);
  return { bytes, contentType: 'image/jpeg', digest: computeFileDigest(thumbnail) };
}
