import { sumBy } from 'es-toolkit';

import { diffLookupValues, listLookupFields } from './lookupKeys';
import type { DatabaseWrite } from './RecordDatabase';

/** The size of one commit on the wire. It is gRPC's default message limit, which the emulator enforces. */
export const MAX_COMMIT_BYTES = 4 * 1024 * 1024;

/** The tags and lengths that enclose one field or array element in a protocol buffer. */
const VALUE_OVERHEAD_BYTES = 10;
const NUMBER_BYTES = 8;
/** A document's path, its precondition, the fields that the commit adds and its entry in the email queue. */
const DOCUMENT_OVERHEAD_BYTES = 300;
/** A key document's path and one entry, whose name also stands in the update mask. */
const LOOKUP_KEY_BYTES = 350;

/** Returns an upper estimate of the bytes that a JSON value takes in a commit. */
export function estimateValueBytes(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value);
  if (typeof value === 'number') return NUMBER_BYTES;
  if (typeof value !== 'object' || value === null) return 0;
  let byteCount = 0;
  for (const key of Object.keys(value))
    byteCount += VALUE_OVERHEAD_BYTES + key.length + estimateValueBytes(value[key as keyof object]);
  return byteCount;
}

/** Returns an upper estimate of the bytes that `write` adds to a commit, its key documents included. */
export function estimateWriteBytes(write: Omit<DatabaseWrite, 'isCreate'>): number {
  const keyCount = sumBy(listLookupFields(write.collection), (field) => {
    const { addedValues, removedValues } = diffLookupValues(write, field);
    return addedValues.length + removedValues.length;
  });
  return estimateValueBytes(write.record) + DOCUMENT_OVERHEAD_BYTES + keyCount * LOOKUP_KEY_BYTES;
}
