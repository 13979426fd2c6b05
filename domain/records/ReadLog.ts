import type { RecordReader } from './types';

function hasSameElements(left: readonly unknown[], right: readonly unknown[]): boolean {
  const leftElements = new Set(left);
  return leftElements.size === right.length && right.every((element) => leftElements.has(element));
}

/** Records the reads of a pure function, such as a handler. Its result holds for as long as those reads do. */
export class ReadLog<Reader extends RecordReader = RecordReader> {
  private readonly checks: ((reader: Reader) => boolean)[] = [];

  /** Returns the value that `readValue` reads from `source`, and logs it. */
  logRead<Value>(
    source: Reader,
    readValue: (reader: Reader) => Value,
    isSameValue: (left: Value, right: Value) => boolean = Object.is,
  ): Value {
    const value = readValue(source);
    this.checks.push((reader) => isSameValue(readValue(reader), value));
    return value;
  }

  wrapReader(source: Reader): RecordReader {
    return {
      getRecord: (collection, id) => this.logRead(source, (reader) => reader.getRecord(collection, id)),
      queryRecords: (collection, field, value) =>
        this.logRead(source, (reader) => reader.queryRecords(collection, field, value), hasSameElements),
    };
  }

  /** Returns whether every logged read gets the same objects from `reader`. */
  matchesReader(reader: Reader): boolean {
    return this.checks.every((checkRead) => checkRead(reader));
  }
}
