import type { OperationContext } from '@/domain/operations/context';
import { photoOperations } from '@/domain/photos/operations';
import {
  createPendingPhotos,
  MAX_PHOTO_COUNT,
  parsePhotoPath,
  type PhotoReference,
} from '@/domain/photos/photos';
import { getHistoricalRecord, getSurvivorId } from '@/domain/records/archivedRecords';
import { toRemovedRecord } from '@/domain/removal/removeRecord';
import type { Tool } from '@/domain/tools/types';

// A phone uploads a photo under the tool ID that it knew. The media function and the sweep of unlisted photos read the
// record with that ID, so the copy of a merged tool must list every photo that is stored under it.

type PhotoFields = Pick<Tool, 'photoUrl' | 'pendingPhotos'>;

function getMergedCopy(context: OperationContext, toolId: string): Tool | undefined {
  const entry = context.getRecord('tools', toolId) ? undefined : context.getRecord('removedRecords', toolId);
  return entry?.merge ? toRemovedRecord('tools', entry) : undefined;
}

function updateMergedCopy(context: OperationContext, toolId: string, changes: Partial<PhotoFields>): void {
  const { fields } = context.requireRecord('removedRecords', toolId);
  context.updateRecord('removedRecords', toolId, { fields: { ...fields, ...changes } });
}

function findPendingPhoto(tool: PhotoFields | undefined, photoId: string) {
  return tool?.pendingPhotos.find((photo) => photo.photoId === photoId);
}

function addPendingPhoto(
  context: OperationContext,
  { toolId, photoId }: { toolId: string; photoId?: string | null },
): void {
  const copy = photoId && getMergedCopy(context, toolId);
  if (!copy) return;
  const pendingPhotos = [...copy.pendingPhotos, ...createPendingPhotos(context, [photoId])];
  updateMergedCopy(context, toolId, { pendingPhotos: pendingPhotos.slice(-MAX_PHOTO_COUNT) });
}

/**
 * Applies the photo of a late operation to the copy of the merged tool that its original `payload` names. Returns
 * whether that completes the operation, because the survivor does not take the photo.
 */
export function applyPhotoToMergedCopy(context: OperationContext, op: string, payload: unknown): boolean {
  if (op === 'updateTool') addPendingPhoto(context, payload as { toolId: string });
  if (!(op in photoOperations)) return false;
  const { collection, recordId, photoId, url } = payload as PhotoReference & { url?: string };
  const copy = collection === 'tools' && getMergedCopy(context, recordId);
  if (!copy || findPendingPhoto(copy, photoId)?.userId !== context.user.id) return false;
  updateMergedCopy(context, recordId, {
    photoUrl: url ?? copy.photoUrl,
    pendingPhotos: copy.pendingPhotos.filter((photo) => photo.photoId !== photoId),
  });
  return !findPendingPhoto(getHistoricalRecord(context, 'tools', getSurvivorId(context, recordId)), photoId);
}

/** Returns the photo fields of a survivor without the photos that return with `duplicate`. */
export function omitDuplicatePhotos({ photoUrl, pendingPhotos }: PhotoFields, duplicate: Tool): PhotoFields {
  return {
    photoUrl: photoUrl && parsePhotoPath(photoUrl)?.recordId === duplicate.id ? null : photoUrl,
    pendingPhotos: pendingPhotos.filter(({ photoId }) => !findPendingPhoto(duplicate, photoId)),
  };
}
