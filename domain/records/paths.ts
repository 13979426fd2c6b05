import type { CollectionName } from './types';

/** Collections at the database root, whose IDs are unique across companies. */
const ROOT_COLLECTIONS: readonly CollectionName[] = ['companies', 'joinCodes', 'signInAddresses'];

/** Printable ASCII without `/`, except the names that Firestore reserves: `.`, `..` and `__*__`. */
const STORABLE_ID_PATTERN = /^(?!__.*__$|\.\.?$)[ -.0-~]{1,500}$/;

export function isStorableId(id: string): boolean {
  return STORABLE_ID_PATTERN.test(id);
}

export function isRootCollection(collection: CollectionName): boolean {
  return ROOT_COLLECTIONS.includes(collection);
}

export function getCollectionPath(companyId: string, collection: CollectionName): string {
  return isRootCollection(collection) ? collection : `companies/${companyId}/${collection}`;
}

export function getRecordPath(companyId: string, collection: CollectionName, id: string): string {
  return `${getCollectionPath(companyId, collection)}/${id}`;
}

export function getSequencePath(companyId: string): string {
  return `companies/${companyId}/sync/sequence`;
}
