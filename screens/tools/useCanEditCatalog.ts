import { hasRole } from '@/domain/roles';
import { useCurrentUser } from '@/hooks/data/useRecords';

/** A manager edits tools and kits in the console, and is read-only in the app. */
export function useCanEditCatalog(): boolean {
  return hasRole(useCurrentUser(), 'warehouse');
}
