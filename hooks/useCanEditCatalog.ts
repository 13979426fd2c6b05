import type { OperationName } from '@/domain/registry/operations';
import { hasRole, type Role } from '@/domain/roles';

import { useCanSubmit } from './data/useCanSubmit';
import { useCurrentUser } from './data/useRecords';

/** A manager may also edit tools and kits, but does so in the console and is read-only in the app. */
export const APP_CATALOG_ROLES: readonly Role[] = ['warehouse'];

/** Returns whether the app offers `op`, an operation on the catalogue of tools and kits, to the user. */
export function useCanEditCatalog(op: OperationName): boolean {
  const user = useCurrentUser();
  return useCanSubmit(op) && hasRole(user, ...APP_CATALOG_ROLES);
}
