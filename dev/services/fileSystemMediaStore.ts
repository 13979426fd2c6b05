import { OperationError } from '@/domain/operations/errors';
import type { MediaStore } from '@/sync/photos/mediaPorts';
import type { FileStore } from '@/sync/ports';

function getFileName(pathOrUrl: string): string {
  return ['media', ...pathOrUrl.split('/').slice(-3)].join('.');
}

/** A `MediaStore` that needs no server: it keeps uploads in `fileStore`, so only this device can open them. */
export function createFileSystemMediaStore(fileStore: FileStore): MediaStore {
  return {
    async upload(file, path) {
      await fileStore.writeFile(getFileName(path), file);
      // The fragment makes the file URL end with `path`, as `attachPhoto` requires.
      return `${await fileStore.getFileUri(getFileName(path))}#/${path}`;
    },
    async download(url) {
      const bytes = await fileStore.readFile(getFileName(url));
      if (!bytes) throw new OperationError('not_found');
      return bytes;
    },
    remove: (url) => fileStore.deleteFile(getFileName(url)),
  };
}
