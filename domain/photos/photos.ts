import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { acceptsUserContent } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import type { PendingPhoto } from './photoFields';

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
/** Stored URLs name no host, so a stored value can never direct the user's token to another server. */
export const MEDIA_URL_PREFIX = 'media:/';

export type PhotoCollection = {
  [C in CollectionName]: 'pendingPhotos' extends keyof RecordTypes[C] ? C : never;
}[CollectionName];

const HAS_PHOTO_LIST: { [C in PhotoCollection]: 'photoUrls' extends keyof RecordTypes[C] ? true : false } = {
  tools: false,
  toolPurchases: false,
  toolEvents: true,
  inspections: false,
  tasks: true,
  planSheets: false,
  certifications: false,
  messages: false,
};

export const PHOTO_COLLECTIONS = Object.keys(HAS_PHOTO_LIST) as PhotoCollection[];

/** Returns whether a record of `collection` holds several photos. In the others, a photo replaces the previous one. */
export function hasPhotoList(collection: PhotoCollection): boolean {
  return HAS_PHOTO_LIST[collection];
}

export type PhotoRecord = RecordTypes[PhotoCollection];

/** Identifies a photo by the record that it belongs to, whose visibility it shares. */
export const photoReferenceSchema = z.object({
  collection: z.enum(PHOTO_COLLECTIONS),
  recordId: idSchema,
  photoId: idSchema,
});

export type PhotoReference = z.infer<typeof photoReferenceSchema>;

export const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_COUNT);

export function formatPhotoPath({ collection, recordId, photoId }: PhotoReference): string {
  return `${collection}/${recordId}/${photoId}`;
}

/** Parses a photo's path, or a media URL, which ends with that path. */
export function parsePhotoPath(pathOrUrl: string): PhotoReference | null {
  const [collection, recordId, photoId] = pathOrUrl.split('/').slice(-3);
  return photoReferenceSchema.safeParse({ collection, recordId, photoId }).data ?? null;
}

/** Returns the `pendingPhotos` entries for photos that the submitting user uploads afterwards. */
export function createPendingPhotos(
  context: OperationContext,
  photoIds: readonly (string | null | undefined)[],
): PendingPhoto[] {
  const pendingPhotos = photoIds.flatMap((photoId) =>
    photoId ? [{ photoId, userId: context.user.id }] : [],
  );
  if (pendingPhotos.length > 0 && !acceptsUserContent(context.company))
    throw new OperationError('demo_restricted');
  return pendingPhotos;
}

/** Lists every file that `record` keeps, which includes a sheet's earlier images before its current one. */
export function listPhotoUrls(record: PhotoRecord): string[] {
  if ('photoUrls' in record) return record.photoUrls;
  if ('imageUrl' in record)
    return [...record.earlierRevisions, record].flatMap(({ imageUrl }) => imageUrl ?? []);
  return record.photoUrl ? [record.photoUrl] : [];
}

/** Returns whether the author removed the photo before its upload ended, so that the upload is no failure. */
export function isPhotoCancelled(record: PhotoRecord | undefined, photoId: string): boolean {
  return !!record && 'cancelledPhotoIds' in record && record.cancelledPhotoIds.includes(photoId);
}

/** A photo to display. `url` is null while the photo is pending. */
export interface PhotoSource {
  photoId: string;
  url: string | null;
}

export function toPhotoSource(url: string): PhotoSource {
  return { photoId: url.slice(url.lastIndexOf('/') + 1), url };
}

/** Lists the photos of `record`. Where it holds one photo, a pending photo replaces the attached one. */
export function listPhotoSources(record: PhotoRecord): PhotoSource[] {
  const sources: PhotoSource[] = [
    ...listPhotoUrls(record).map(toPhotoSource),
    ...record.pendingPhotos.map(({ photoId }) => ({ photoId, url: null })),
  ];
  return 'photoUrls' in record ? sources : sources.slice(-1);
}
