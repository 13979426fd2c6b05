import type { CollectionName } from '@/domain/records/types';

import { COLLECTIONS } from './collections';

export function isRootCollection(collection: CollectionName): boolean {
  return COLLECTIONS[collection].isRoot ?? false;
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
