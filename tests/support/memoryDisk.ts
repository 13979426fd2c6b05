import { createUnsettledPromise } from './memoryClock';

function measureEntry(key, content) {
  return content === undefined ? 0 : key.length + Buffer.byteLength(content.bytes ?? content);
}

/** The persistent storage of one phone, which outlives the processes that open it. */
export class MemoryDisk {
  values = new Map();
  /** By file name: `{ bytes, modifiedAt }`. */
  files = new Map();
  /** Shared by values and files. Set it to limit the storage; writes and deletions then adjust it. */
  freeBytes = Infinity;
  writtenBytes = 0;
  /** A write call has one step per entry, and a last one that acknowledges it. */
  stepCount = 0;
  /** The process is killed instead of running the step with this number. */
  killAtStep = Infinity;
  /** Models AsyncStorage on iOS, where a refused value stays in memory and is saved with the next write. */
  retainsRefusedValues = false;
  /** Returns the entries of one call in the order in which they reach the disk. */
  orderEntries = (entries) => entries;
  waitForAccess = async () => {};

  /** Returns the stores of one process. No call settles once `appProcess.isAlive` is false. */
  openStores(appProcess = { isAlive: true }) {
    const runAccess = async (accessDisk) => {
      await this.waitForAccess();
      const result = appProcess.isAlive ? accessDisk() : undefined;
      return appProcess.isAlive ? result : createUnsettledPromise();
    };
    const writeEntries = (table, entries) => runAccess(() => this.#writeEntries(appProcess, table, entries));
    const { values, files } = this;
    return {
      keyValueStore: {
        getValues: (keys) => runAccess(() => keys.map((key) => values.get(key) ?? null)),
        setValues: (entries) => writeEntries(values, entries),
        deleteValues: (keys) =>
          writeEntries(
            values,
            keys.map((key) => [key, undefined]),
          ),
        listKeys: (prefix) => runAccess(() => this.listKeys(prefix)),
      },
      fileStore: {
        writeFile: (fileName, bytes) =>
          writeEntries(files, [[fileName, { bytes: bytes.slice(), modifiedAt: this.stepCount }]]),
        readFile: (fileName) => runAccess(() => files.get(fileName)?.bytes ?? null),
        getFileUri: (fileName) =>
          runAccess(() => (files.has(fileName) ? `file:///photos/${fileName}` : null)),
        deleteFile: (fileName) => writeEntries(files, [[fileName, undefined]]),
        listFiles: () =>
          runAccess(() =>
            Array.from(files, ([fileName, { bytes, modifiedAt }]) => ({
              fileName,
              byteCount: bytes.length,
              modifiedAt,
            })),
          ),
      },
    };
  }

  /** Keys are sorted, because a real store does not return them in the order of insertion either. */
  listKeys(prefix) {
    return Array.from(this.values.keys())
      .filter((key) => key.startsWith(prefix))
      .sort();
  }

  #writeEntries(appProcess, table, entries) {
    for (const [key, content] of this.orderEntries(entries)) {
      if (!this.#startStep(appProcess)) return;
      const byteCount = measureEntry(key, content);
      const addedBytes = byteCount - measureEntry(key, table.get(key));
      const isRefused = addedBytes > Math.max(this.freeBytes, 0);
      if (!isRefused || (this.retainsRefusedValues && table === this.values)) {
        if (content === undefined) table.delete(key);
        else table.set(key, content);
        this.freeBytes -= addedBytes;
        this.writtenBytes += byteCount;
      }
      if (isRefused) throw new DOMException(`No space for ${addedBytes} more bytes`, 'QuotaExceededError');
    }
    this.#startStep(appProcess);
  }

  #startStep(appProcess) {
    this.stepCount += 1;
    if (this.stepCount === this.killAtStep) appProcess.isAlive = false;
    return appProcess.isAlive;
  }
}
