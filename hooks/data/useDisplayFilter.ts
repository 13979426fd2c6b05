import type { CollectionName } from '@/domain/records/types';
import { canSubmitOperation, type OperationName } from '@/domain/registry/operations';
import { getReadScope } from '@/domain/registry/visibility';
import { hasRole, type Role } from '@/domain/roles';

import { useCompany, useCurrentUser } from './useRecords';

/** A screen, console page, menu item or Home section is shown when each condition that it gives holds. */
export interface DisplayConditions {
  /** The operation that it stands for, which the user must be able to submit. */
  op?: OperationName;
  /** A collection whose every record the user must be able to read. */
  readableCollection?: CollectionName;
  /** Chooses whose screen it suits. It is not for permissions, which the domain decides. */
  roles?: readonly Role[];
}

/** Returns a predicate that selects what the signed-in user is shown. */
export function useDisplayFilter(): (conditions: DisplayConditions) => boolean {
  const user = useCurrentUser();
  const company = useCompany();
  return ({ op, readableCollection, roles }) =>
    (!op || canSubmitOperation(user, company, op)) &&
    (!readableCollection || getReadScope(user, readableCollection) === 'all') &&
    (!roles || hasRole(user, ...roles));
}
