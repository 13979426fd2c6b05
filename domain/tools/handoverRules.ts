import type { OperationContext } from '@/domain/operations/context';

/** Whatever adds a schedule or a required card calls it, so that handovers record their warnings from then on. */
export function enableHandoverRules(context: OperationContext): void {
  if (!context.company.hasHandoverRules)
    context.updateRecord('companies', context.companyId, { hasHandoverRules: true });
}
