import { createStore, delMany, get, getMany, keys, setMany, type UseStore } from 'idb-keyval';

import type { FileInfo, FileStore, KeyValueStore } from '@/sync/ports';

/** A file is two entries, so that a listing does not load any content. */
const INFO_PREFIX = 'info/';
const CONTENT_PREFIX = 'content/';

async function listKeys(store: UseStore, prefix: string): Promise<string[]> {
  return (await keys<string>(store)).filter((key) => key.startsWith(prefix));
}

export function createIndexedDbKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(`${databaseName}-values`, 'values');
  return {
    getValues: async (valueKeys) =>
      (await getMany<string | undefined>(valueKeys, store)).map((value) => value ?? null),
    setValues: (entries) => setMany(entries, store),
    deleteValues: (valueKeys) => delMany(valueKeys, store),
    listKeys: (prefix) => listKeys(store, prefix),
  };
}

export function createIndexedDbFileStore(databaseName: string): FileStore {
  const store = createStore(`${databaseName}-files`, 'files');
  const objectUrlsByFileName = new Map<string, string>();

  function revokeObjectUrl(fileName: string): void {
    const objectUrl = objectUrlsByFileName.get(fileName);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByFileName.delete(fileName);
  }

  async function readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(CONTENT_PREFIX + fileName, store)) ?? null;
  }

  return {
    readFile,
    async writeFile(fileName, bytes) {
      const info: FileInfo = { fileName, byteCount: bytes.length, modifiedAt: Date.now() };
      await setMany(
        [
          [CONTENT_PREFIX + fileName, bytes],
          [INFO_PREFIX + fileName, info],
        ],
        store,
      );
      revokeObjectUrl(fileName);
    },
    async getFileUri(fileName) {
      const bytes = objectUrlsByFileName.has(fileName) ? null : await readFile(fileName);
      // A concurrent call may have created the URL during the read.
      if (bytes && !objectUrlsByFileName.has(fileName))
        objectUrlsByFileName.set(fileName, URL.createObjectURL(new Blob([bytes])));
      return objectUrlsByFileName.get(fileName) ?? null;
    },
    async deleteFile(fileName) {
      await delMany([CONTENT_PREFIX + fileName, INFO_PREFIX + fileName], store);
      revokeObjectUrl(fileName);
    },
    async listFiles() {
      const files = await getMany<FileInfo | undefined>(await listKeys(store, INFO_PREFIX), store);
      return files.filter((file) => file !== undefined);
    },
  };
}
