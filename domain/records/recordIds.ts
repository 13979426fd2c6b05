import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f1d3c52-8a47-4be0-9c35-2d7e41b0a9f8';
const INDEX_DIGIT_COUNT = 5;
const MAX_RECORD_INDEX = 16 ** INDEX_DIGIT_COUNT - 1;

/** Printable ASCII without `/`, except the names that Firestore reserves: `.`, `..` and `__*__`. */
const STORABLE_ID_PATTERN = /^(?!__.*__$|\.\.?$)[ -.0-~]{1,500}$/;

export function isStorableId(id: string): boolean {
  return STORABLE_ID_PATTERN.test(id);
}

/** Returns the seed of the IDs of every record that one operation creates. */
export function getIdSeed(userId: string, clientId: string): string {
  return `${userId}/${clientId}`;
}

export function removeIdIndex(id: string): string {
  return id.slice(0, -INDEX_DIGIT_COUNT);
}

/** Returns a UUID without its last digits, so that all records of one collection cost a single hash. */
export function getIdPrefix(idSeed: string, collection: string): string {
  return removeIdIndex(createNameBasedUuid(`${idSeed}/${collection}`, ID_NAMESPACE));
}

export function appendIdIndex(idPrefix: string, index: number): string {
  if (index > MAX_RECORD_INDEX) {
    throw new RangeError(`index must be <= ${MAX_RECORD_INDEX}, received ${index}`);
  }
  return idPrefix + index.toString(16).padStart(INDEX_DIGIT_COUNT, '0');
}

/** Returns the ID of record number `index` that the operation with `idSeed` creates in `collection`. */
export function deriveRecordId(idSeed: string, collection: string, index = 0): string {
  return appendIdIndex(getIdPrefix(idSeed, collection), index);
}
