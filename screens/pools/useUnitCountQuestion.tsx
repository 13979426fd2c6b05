import { useState } from 'react';

import { UnitCountSheet, type UnitCountAction } from '@/components/sheets/UnitCountSheet';

interface RowDecision {
  /** Null for a single tool. */
  poolId: string | null;
  maximum: number;
  action: UnitCountAction;
  onConfirm(quantity: number): unknown;
}

/** `askUnitCount` asks in `unitCountSheet` how much of a row a decision is about, unless the row is one tool. */
export function useUnitCountQuestion() {
  const [decision, setDecision] = useState<RowDecision | null>(null);
  return {
    askUnitCount: (next: RowDecision) => (next.maximum > 1 ? setDecision(next) : next.onConfirm(1)),
    unitCountSheet: !!decision?.poolId && (
      <UnitCountSheet
        {...decision}
        poolId={decision.poolId}
        initialQuantity={decision.maximum}
        onClose={() => setDecision(null)}
      />
    ),
  };
}
