import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileStore, KeyValueStore } from '@/sync/ports';

export function createIndexedDbKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(`${databaseName}-values`, 'values');
  return {
    getValues: async (valueKeys) =>
      (await getMany<string | undefined>(valueKeys, store)).map((value) => value ?? null),
    setValues: (entries) => setMany(entries, store),
    deleteValues: (valueKeys) => delMany(valueKeys, store),
    listKeys: async (prefix) => (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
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

  return {
    writeFile: (fileName, bytes) => set(fileName, bytes, store).then(() => revokeObjectUrl(fileName)),
    readFile: async (fileName) => (await get<Uint8Array>(fileName, store)) ?? null,
    async getFileUri(fileName) {
      const bytes = objectUrlsByFileName.has(fileName)
        ? undefined
        : await get<Uint8Array<ArrayBuffer>>(fileName, store);
      if (bytes) objectUrlsByFileName.set(fileName, URL.createObjectURL(new Blob([bytes])));
      return objectUrlsByFileName.get(fileName) ?? null;
    },
    deleteFile: (fileName) => del(fileName, store).then(() => revokeObjectUrl(fileName)),
    listFileNames: () => keys<string>(store),
  };
}
