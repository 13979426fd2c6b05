import type { RecordTypes } from '@/domain/records/types';

/** Each has a name under `reasons` in `locales/`. All but `not_repaired` clear the tool's damage. */
export const REPAIR_OUTCOMES = ['repaired', 'replaced', 'no_fault_found', 'not_repaired'] as const;
export type RepairOutcome = (typeof REPAIR_OUTCOMES)[number];

export type Repair = RecordTypes['repairs'];

export type RepairErrorCode =
  | 'place_is_repair_shop'
  | 'place_has_storage'
  | 'tool_at_shop'
  | 'tool_not_at_shop'
  | 'repair_ended'
  | 'repair_open';
