import type { DocumentReference } from 'firebase-admin/firestore';

import { OperationError } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { findContentType } from '@/domain/photos/imageFormats';
import { assembleFile, isSameDigest, MIN_MEDIA_PART_BYTES } from '@/domain/photos/mediaProtocol';
import type { MediaPart, MediaRange } from '@/domain/photos/mediaProtocol';
import { formatPhotoPath, listPhotoUrls, MAX_PHOTO_BYTES } from '@/domain/photos/photos';
import type { PhotoRecord, PhotoReference } from '@/domain/photos/photos';
import { canReadRecord } from '@/domain/registry/visibility';
import { toRemovedRecord } from '@/domain/removal/removeRecord';
import type { Caller } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

import {
  DOCUMENT_PART_BYTES,
  getMediaReference,
  readMediaDocument,
  readOriginal,
  writeMediaFile,
  type MediaContent,
} from './mediaDocuments';
import {
  appendUploadPart,
  deletePartialUpload,
  readPartialUpload,
  readUploadParts,
  type PartialUpload,
} from './partialUploads';
import { readThumbnail } from './thumbnails';

export interface MediaRequest {
  context: ServerContext;
  caller: Caller;
  user: User;
  reference: PhotoReference;
}

function getFileReference({ context, user, reference }: MediaRequest): DocumentReference {
  return getMediaReference(context.services.firestore, user.companyId, reference);
}

/** A removed record keeps its photos, and takes those that were still on their way. */
async function readPhotoRecord({ context, user, reference }: MediaRequest): Promise<PhotoRecord | undefined> {
  const { collection, recordId } = reference;
  const record = await readRecord(context.database, user.companyId, collection, recordId);
  if (record) return record;
  const entry = await readRecord(context.database, user.companyId, 'removedRecords', recordId);
  return entry?.collection === collection ? toRemovedRecord(collection, entry) : undefined;
}

async function requireVisibleRecord(request: MediaRequest): Promise<PhotoRecord> {
  const { user, reference } = request;
  const record = await readPhotoRecord(request);
  if (!record || !canReadRecord(user, reference.collection, record)) throw new OperationError('not_found');
  return record;
}

function isAttached(record: PhotoRecord, reference: PhotoReference): boolean {
  return listPhotoUrls(record).some((url) => url.endsWith(formatPhotoPath(reference)));
}

function findPendingPhoto(record: PhotoRecord, { photoId }: PhotoReference) {
  return record.pendingPhotos.find((photo) => photo.photoId === photoId);
}

function isLastPart({ offset, bytes, byteCount }: MediaPart): boolean {
  return offset + bytes.length === byteCount;
}

function assertValidPart(part: MediaPart): void {
  const { length } = part.bytes;
  if (part.byteCount > MAX_PHOTO_BYTES) throw new OperationError('photo_too_large');
  const hasValidLength =
    length === 0 || isLastPart(part) || (length >= MIN_MEDIA_PART_BYTES && length <= DOCUMENT_PART_BYTES);
  if (!hasValidLength || part.offset + length > part.byteCount) throw new OperationError('invalid_payload');
}

/** Stores the assembled file and returns its size. Returns 0 when it does not match its digest. */
async function completeUpload(
  request: MediaRequest,
  upload: PartialUpload,
  lastPart: MediaPart,
): Promise<number> {
  const fileReference = getFileReference(request);
  const bytes = assembleFile([...(await readUploadParts(fileReference, upload)), lastPart.bytes], lastPart);
  const contentType = bytes && findContentType(bytes);
  if (contentType) await writeMediaFile(fileReference, { bytes, contentType, userId: request.user.id });
  await deletePartialUpload(fileReference, upload);
  if (bytes && !contentType) throw new OperationError('photo_type_unsupported');
  return bytes?.length ?? 0;
}

/**
 * Stores a part of a photo that its record lists as pending for this user, and returns the offset of the next
 * part. A part with another offset is ignored. An attached photo is never replaced.
 */
export async function uploadMedia(request: MediaRequest, part: MediaPart): Promise<number> {
  const { context, caller, user, reference } = request;
  assertValidPart(part);
  const record = await requireVisibleRecord(request);
  if (isAttached(record, reference)) return part.byteCount;
  if (findPendingPhoto(record, reference)?.userId !== user.id) throw new OperationError('permission_denied');
  await context.memberLimiter.chargeUsage(caller, 'photoBytes', part.bytes.length);
  const fileReference = getFileReference(request);
  const now = context.services.getTime();
  const upload = await readPartialUpload(fileReference, part, now);
  if (upload.partCount === 0 && isSameDigest((await readMediaDocument(fileReference))?.digest, part))
    return part.byteCount;
  if (part.offset !== upload.storedBytes) return upload.storedBytes;
  if (isLastPart(part)) return completeUpload(request, upload, part);
  return part.bytes.length > 0 ? appendUploadPart(fileReference, part, now) : upload.storedBytes;
}

/** Returns a range of a photo that a record visible to the user currently lists, or of its thumbnail. */
export async function downloadMedia(request: MediaRequest, range: MediaRange): Promise<MediaContent> {
  const record = await requireVisibleRecord(request);
  const isListed = isAttached(record, request.reference) || findPendingPhoto(record, request.reference);
  const readContent = range.variant === 'thumbnail' ? readThumbnail : readOriginal;
  const content = isListed && (await readContent(getFileReference(request), range));
  if (!content) throw new OperationError('not_found');
  return content;
}

/** Deletes the user's own upload, unless a record still shows it. */
export async function removeMedia(request: MediaRequest): Promise<void> {
  const { user, reference } = request;
  const document = await readMediaDocument(getFileReference(request));
  if (!document) return;
  const record = await readPhotoRecord(request);
  if (document.userId !== user.id || (record && isAttached(record, reference)))
    throw new OperationError('permission_denied');
  await writeMediaFile(getFileReference(request), null);
}
