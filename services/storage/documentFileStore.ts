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
    writeFile: async (fileName, bytes) => new File(directory, fileName).write(bytes),
    readFile: async (fileName) => findFile(fileName)?.bytes() ?? null,
    getFileUri: async (fileName) => findFile(fileName)?.uri ?? null,
    deleteFile: async (fileName) => findFile(fileName)?.delete(),
    listFileNames: async () => directory.list().map((entry) => entry.name),
  };
}
