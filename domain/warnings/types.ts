import type { Destination } from '@/domain/custody/types';
import type { MissingQualification } from '@/domain/qualifications/qualifications';
import type { RecordTypes } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

export type CardWarning = RecordTypes['cardWarnings'];

export interface AddressedTool {
  tool: Tool;
  /** Null until the sender has chosen one. */
  destination: Destination | null;
}

/** The statuses of a schedule that warn at a handover. */
export const WARNED_INSPECTION_STATUSES = ['failed', 'overdue'] as const;
export type WarnedInspectionStatus = (typeof WARNED_INSPECTION_STATUSES)[number];

export type WarningCause =
  { kind: WarnedInspectionStatus; name: string } | ({ kind: 'card'; userId: string } & MissingQualification);

/** One cause, with all tools of a list that it concerns. */
export interface HandoverWarning {
  /** Equal for equal causes. */
  id: string;
  cause: WarningCause;
  tools: Tool[];
}
