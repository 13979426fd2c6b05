import { parsePhotoPath, type PhotoReference } from '@/domain/photos/photos';

/** Returns the ID of a photo's document in `media`, and of its marker in `droppedPhotos`. */
export function formatMediaId({ collection, recordId, photoId }: PhotoReference): string {
  return `${collection}.${recordId}.${photoId}`;
}

export function parseMediaId(mediaId: string): PhotoReference | null {
  return parsePhotoPath(mediaId.replaceAll('.', '/'));
}

/** A commit leaves a marker `{ at }` here for each photo that a record ceases to list. The sweep reads only these. */
export function getDroppedPhotosPath(companyId: string): string {
  return `companies/${companyId}/droppedPhotos`;
}
