import { acceptsUserContent } from '@/domain/operations/defineOperation';
import { canSubmitOperation, type OperationName } from '@/domain/registry/operations';

import { useCompany, useCurrentUser } from './useRecords';

/** Returns whether the signed-in user may submit `op` in their company. */
export function useCanSubmit(op: OperationName): boolean {
  return canSubmitOperation(useCurrentUser(), useCompany(), op);
}

/** Returns whether operations in this company may carry free text and photos. */
export function useAcceptsUserContent(): boolean {
  return acceptsUserContent(useCompany());
}
