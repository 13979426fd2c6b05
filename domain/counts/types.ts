import type { NfcErrorCode } from '@/domain/nfc/types';
import type { RecordTypes } from '@/domain/records/types';

export const COUNT_METHODS = ['scan', 'ble'] as const;
export type CountMethod = (typeof COUNT_METHODS)[number];

/** Why a sweep may have missed tags that were there. */
export const SWEEP_WARNINGS = ['too_short', 'interrupted'] as const;
export type SweepWarning = (typeof SWEEP_WARNINGS)[number];

export type ToolCountResults = Extract<Count['results'], { kind: 'tools' }>;

export type Count = RecordTypes['counts'];

export interface ToolCount extends Count {
  results: ToolCountResults;
}

export function isToolCount(count: Count): count is ToolCount {
  return count.results.kind === 'tools';
}

export type CountErrorCode = 'count_outdated' | 'tag_taken' | NfcErrorCode;
export type CountNotificationKind = 'count_missing_tools';
