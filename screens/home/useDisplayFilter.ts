import { canSubmitOperation } from '@/domain/registry/operations';
import { getReadScope } from '@/domain/registry/visibility';
import { hasRole } from '@/domain/roles';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import type { DisplayConditions } from '@/screens/AreaModule';

/** Returns a predicate that selects the menu items or Home sections of the signed-in user. */
export function useDisplayFilter(): (conditions: DisplayConditions) => boolean {
  const user = useCurrentUser();
  const company = useCompany();
  return ({ op, readableCollection, roles }) =>
    (!op || canSubmitOperation(user, company, op)) &&
    (!readableCollection || getReadScope(user, readableCollection) === 'all') &&
    (!roles || hasRole(user, ...roles));
}
