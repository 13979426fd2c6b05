import type { RecordReader } from './types';

function hasSameElements(left: readonly unknown[], right: readonly unknown[]): boolean {
  const leftElements = new Set(left);
  return leftElements.size === right.length && right.every((element) => leftElements.has(element));
}

/** Records the reads of a pure function, such as a handler. Its result holds for as long as those reads do. */
export class ReadLog<Reader extends RecordReader = RecordReader> {
  private readonly checks: ((reader: Reader) => boolean)[] = [];

  /** Logs what `readValue` reads from `source`, which must keep its identity until it changes. */
  logRead(source: Reader, readValue: (reader: Reader) => unknown): void {
    const value = readValue(source);
    this.checks.push((reader) => readValue(reader) === value);
  }

  wrapReader(source: Reader): RecordReader {
    return {
      getRecord: (collection, id) => {
        const record = source.getRecord(collection, id);
        // Each queued operation keeps its log, and `logRead` would retain a second closure per read.
        this.checks.push((reader) => reader.getRecord(collection, id) === record);
        return record;
      },
      queryRecords: (collection, field, value) => {
        const records = source.queryRecords(collection, field, value);
        this.checks.push((reader) => hasSameElements(reader.queryRecords(collection, field, value), records));
        return records;
      },
    };
  }

  /** Returns whether every logged read gets the same objects from `reader`. */
  matchesReader(reader: Reader): boolean {
    return this.checks.every((checkRead) => checkRead(reader));
  }
}
