import type { FileStore } from '@/sync/ports';

import type { PickedPhoto } from './pickPhoto';

const FILE_NAME_PREFIX = 'report-draft.';

export function writeDraftPhoto(fileStore: FileStore, { photoId, bytes }: PickedPhoto): Promise<void> {
  return fileStore.writeFile(FILE_NAME_PREFIX + photoId, bytes);
}

/** Omits photos whose file is absent. */
export async function readDraftPhotos(
  fileStore: FileStore,
  photoIds: readonly string[],
): Promise<PickedPhoto[]> {
  const photos = await Promise.all(
    photoIds.map(async (photoId) => {
      const bytes = await fileStore.readFile(FILE_NAME_PREFIX + photoId);
      const previewUri = await fileStore.getFileUri(FILE_NAME_PREFIX + photoId);
      return bytes && previewUri ? [{ photoId, bytes, previewUri }] : [];
    }),
  );
  return photos.flat();
}

export async function deleteDraftPhotos(fileStore: FileStore): Promise<void> {
  const draftFiles = (await fileStore.listFiles()).filter(({ fileName }) =>
    fileName.startsWith(FILE_NAME_PREFIX),
  );
  await Promise.all(draftFiles.map(({ fileName }) => fileStore.deleteFile(fileName)));
}
