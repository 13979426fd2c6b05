import type { CollectionName } from '@/domain/records/types';
import { getReadScope } from '@/domain/registry/visibility';
import { useCurrentUser } from '@/hooks/data/useRecords';

/** Returns whether the signed-in user may read every record of `collection`. */
export function useCanReadAll(collection: CollectionName): boolean {
  return getReadScope(useCurrentUser(), collection) === 'all';
}
