import type { CollectionName } from '@/domain/records/types';

/** Collections at the database root, whose IDs are unique across companies. */
const ROOT_COLLECTIONS: readonly CollectionName[] = ['companies', 'joinCodes', 'signInAddresses'];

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
