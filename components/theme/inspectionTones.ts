import type { InspectionStatus } from '@/domain/inspections/dueInspections';
import type { Inspection } from '@/domain/inspections/types';

import type { Tone } from './tokens';

export const INSPECTION_STATUS_TONES: Record<InspectionStatus, Tone> = {
  failed: 'danger',
  overdue: 'danger',
  dueSoon: 'warning',
  current: 'success',
  notYetDue: 'neutral',
};

const RESULT_TONES = { pass: 'success', fail: 'danger', voided: 'neutral' } satisfies Record<string, Tone>;

export function getResultAppearance({ outcome, voidedAt }: Inspection) {
  const state = voidedAt === null ? outcome : 'voided';
  return { labelKey: `inspections.results.${state}`, tone: RESULT_TONES[state] } as const;
}
