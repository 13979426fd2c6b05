import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sortBy } from 'es-toolkit';
import { disk } from 'expo-file-system';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { MemoryDisk } from '@/tests/support/memoryDisk';

import { asyncStorageStore } from './asyncStorageStore';
import { createDocumentFileStore } from './documentFileStore';
import { createIndexedDbFileStore, createIndexedDbKeyValueStore } from './indexedDbStores';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('@/tests/support/nativeStorageDoubles')).createAsyncStorageDouble(),
}));
vi.mock('expo-file-system', async () =>
  (await import('@/tests/support/nativeStorageDoubles')).createFileSystemDouble(),
);

const BYTES = Uint8Array.of(0, 255, 128, 7);

let databaseName;
let memoryDisk;

beforeEach(async () => {
  databaseName = randomUUID();
  memoryDisk = new MemoryDisk();
  disk.files.clear();
  disk.onPartialWrite = () => {};
  await AsyncStorage.clear();
});

// Within one test, each call of `openStore` opens the same data again, as a restart of the app does.
describe.each([
  ['AsyncStorage', () => asyncStorageStore],
  ['IndexedDB', () => createIndexedDbKeyValueStore(databaseName)],
  ['memory', () => memoryDisk.openStores().keyValueStore],
])('KeyValueStore on %s', (_title, openStore) => {
  test('returns values in the order of the keys, and null for an absent key', async () => {
    await openStore().setValues([
      ['a', 'Peña ½″ 🔧'],
      ['b', ''],
    ]);
    expect(await openStore().getValues(['b', 'absent', 'a', 'b'])).toEqual(['', null, 'Peña ½″ 🔧', '']);
  });

  test('replaces and deletes values, and ignores the deletion of an absent key', async () => {
    const store = openStore();
    await store.setValues([
      ['a', '1'],
      ['b', '2'],
    ]);
    await store.setValues([['a', '3']]);
    await store.deleteValues(['b', 'absent']);
    expect(await store.getValues(['a', 'b'])).toEqual(['3', null]);
  });

  test('lists the keys that start with a prefix', async () => {
    const store = openStore();
    await store.setValues(['crew/1', 'crew/2', 'crew-2/1', 'old/crew/1'].map((key) => [key, 'value']));
    expect((await store.listKeys('crew/')).sort()).toEqual(['crew/1', 'crew/2']);
  });

  test('accepts empty arrays', async () => {
    const store = openStore();
    await store.setValues([]);
    await store.deleteValues([]);
    expect(await store.getValues([])).toEqual([]);
    expect(await store.listKeys('')).toEqual([]);
  });

  test('holds thousands of entries and a value of 500 KB', async () => {
    const entries = [
      ...range(2000).map((index) => [`key/${index}`, String(index)]),
      ['page', 'x'.repeat(500_000)],
    ];
    await openStore().setValues(entries);
    expect(await openStore().getValues(entries.map(([key]) => key))).toEqual(
      entries.map(([, value]) => value),
    );
  });
});

describe.each([
  ['expo-file-system', createDocumentFileStore],
  ['IndexedDB', () => createIndexedDbFileStore(databaseName)],
  ['memory', () => memoryDisk.openStores().fileStore],
])('FileStore on %s', (_title, openStore) => {
  test('keeps the bytes that a file had when it was written', async () => {
    const bytes = BYTES.slice();
    await openStore().writeFile('a', bytes);
    bytes.fill(0);
    expect(await openStore().readFile('a')).toEqual(BYTES);
  });

  test('replaces a file with a shorter one', async () => {
    const store = openStore();
    await store.writeFile('a', BYTES);
    await store.writeFile('a', BYTES.subarray(1, 3));
    expect(await store.readFile('a')).toEqual(Uint8Array.of(255, 128));
  });

  test('gives one URI per file, also to concurrent calls', async () => {
    const store = openStore();
    await Promise.all([store.writeFile('a', BYTES), store.writeFile('b', BYTES)]);
    const [firstUri, secondUri, otherUri] = await Promise.all(['a', 'a', 'b'].map(store.getFileUri));
    expect(firstUri).toMatch(/^(file|blob):/);
    expect(secondUri).toBe(firstUri);
    expect(otherUri).not.toBe(firstUri);
  });

  test('reports a deleted file as absent, and ignores a second deletion', async () => {
    const store = openStore();
    await store.writeFile('a', BYTES);
    await store.getFileUri('a');
    await store.deleteFile('a');
    await store.deleteFile('a');
    expect([await store.readFile('a'), await store.getFileUri('a'), await store.listFiles()]).toEqual([
      null,
      null,
      [],
    ]);
  });

  test('lists each file with its size and time', async () => {
    await openStore().writeFile('a', BYTES);
    await openStore().writeFile('b', new Uint8Array(0));
    const files = sortBy(await openStore().listFiles(), ['fileName']);
    expect(files).toMatchObject([
      { fileName: 'a', byteCount: 4 },
      { fileName: 'b', byteCount: 0 },
    ]);
    expect(files[1].modifiedAt).toBeGreaterThanOrEqual(files[0].modifiedAt);
  });
});

describe('a partial write on expo-file-system', () => {
  test('is invisible to a process that starts after a kill', async () => {
    let filesAfterKill;
    disk.onPartialWrite = () => (filesAfterKill = createDocumentFileStore().listFiles());
    await createDocumentFileStore().writeFile('a', BYTES);
    expect(await filesAfterKill).toEqual([]);
  });

  test('on a full disk keeps the previous content and frees its own space', async () => {
    const store = createDocumentFileStore();
    await store.writeFile('a', BYTES);
    disk.onPartialWrite = () => {
      throw new Error('ENOSPC');
    };
    await expect(store.writeFile('a', new Uint8Array(100))).rejects.toThrow('ENOSPC');
    expect(await store.readFile('a')).toEqual(BYTES);
    expect(disk.files.size).toBe(1);
  });
});
