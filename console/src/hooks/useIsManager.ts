import { hasRole } from '@/domain/people/roles';
import { useCurrentUser } from '@/hooks/data/useRecords';

export function useIsManager(): boolean {
  return hasRole(useCurrentUser(), 'manager');
}
