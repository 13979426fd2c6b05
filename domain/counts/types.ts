import type { StockCountResults } from '@/domain/materials/types';
import type { NfcErrorCode } from '@/domain/nfc/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';

export const COUNT_METHODS = ['scan', 'ble'] as const;
export type CountMethod = (typeof COUNT_METHODS)[number];

/** Why a sweep may have missed tags that were there. */
export const SWEEP_WARNINGS = ['too_short', 'interrupted'] as const;
export type SweepWarning = (typeof SWEEP_WARNINGS)[number];

export interface ToolCountResults {
  kind: 'tools';
  foundToolIds: string[];
  missingToolIds: string[];
  unexpectedToolIds: string[];
  unknownTagIds: string[];
  /** The warning that the user overrode to submit the count. */
  sweepWarning: SweepWarning | null;
}

export interface Count extends BaseRecord {
  placeId: string;
  method: CountMethod;
  results: ToolCountResults | StockCountResults;
  userId: string;
  occurredAt: Timestamp;
  at: Timestamp;
}

export interface ToolCount extends Count {
  results: ToolCountResults;
}

export function isToolCount(count: Count): count is ToolCount {
  return count.results.kind === 'tools';
}

export type CountErrorCode = 'tag_taken' | NfcErrorCode;
export type CountNotificationKind = 'count_missing_tools';
