import { hasRole } from '@/domain/roles';
import { useCurrentUser } from '@/hooks/data/useRecords';

export function useIsManager(): boolean {
  return hasRole(useCurrentUser(), 'manager');
}
