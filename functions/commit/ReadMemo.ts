import { ReadLog } from '@/domain/records/ReadLog';
import type { RecordReader } from '@/domain/records/types';

/** Caches pure computations between the evaluations of a plan, for as long as each reads the same records. */
export class ReadMemo<Key, Value> {
  private readonly entries = new Map<Key, { value: Value; readLog: ReadLog }>();

  getValue(key: Key, reader: RecordReader, computeValue: (reader: RecordReader) => Value): Value {
    const entry = this.entries.get(key);
    if (entry?.readLog.matchesReader(reader)) return entry.value;
    const readLog = new ReadLog();
    const value = computeValue(readLog.wrapReader(reader));
    this.entries.set(key, { value, readLog });
    return value;
  }
}
