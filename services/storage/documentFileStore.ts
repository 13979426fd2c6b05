import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/sync/ports';

/** Stores files in the documents directory. Callers keep names, because iOS moves that directory on update. */
export function createDocumentFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  return {
    async writeFile(fileName, bytes) {
      // `write` is not atomic. Both calls are synchronous, so all writes can share one temporary file.
      const temporaryFile = new File(Paths.document, 'photo.tmp');
      try {
        temporaryFile.write(bytes);
        temporaryFile.moveSync(new File(directory, fileName), { overwrite: true });
      } catch (error) {
        if (temporaryFile.exists) temporaryFile.delete();
        throw error;
      }
    },
    readFile: async (fileName) => findFile(fileName)?.bytes() ?? null,
    getFileUri: async (fileName) => findFile(fileName)?.uri ?? null,
    deleteFile: async (fileName) => findFile(fileName)?.delete(),
    listFiles: async () =>
      directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ fileName: file.name, byteCount: file.size, modifiedAt: file.lastModified ?? 0 })),
  };
}
