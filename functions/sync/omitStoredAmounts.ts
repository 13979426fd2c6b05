import { omit } from 'es-toolkit';

import type { Failure } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';

function omitStoredAmount({ code, params }: Failure): Failure {
  return { code, params: String(params.field).endsWith('Cents') ? omit(params, ['storedValue']) : params };
}

/**
 * A user can still read their results after leaving the office's roles. So a lost edit of money names only the
 * amount that they typed, and not the one that the company stores.
 */
export function omitStoredAmounts(outcome: OperationOutcome): OperationOutcome {
  return {
    ...outcome,
    error: outcome.error && omitStoredAmount(outcome.error),
    rejectedLines: outcome.rejectedLines.map((line) => ({ ...line, error: omitStoredAmount(line.error) })),
  };
}
