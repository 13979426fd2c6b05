import { compact, maxBy } from 'es-toolkit';

import { calendarDateSchema } from '@/domain/calendarDate';
import type { User } from '@/domain/people/types';
import { getRootPlace } from '@/domain/places/placeTree';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import type { Tool } from '@/domain/tools/types';

import type { Destination, LoanTerms, TransferLine } from './types';

export const DUE_DATE_EXTENSION_ROLES = ['foreman', 'warehouse'] as const;

export const NO_LOAN_TERMS: LoanTerms = { jobsitePlaceId: null, dueDate: null };

export const LOAN_TERM_FIELDS = { jobsitePlaceId: idSchema.nullish(), dueDate: calendarDateSchema.nullish() };

/** Returns `placeId` if it is a jobsite or an area of one, else null. */
export function toJobsiteId(reader: RecordReader, placeId: string | null = null): string | null {
  return getRootPlace(reader, placeId)?.type === 'jobsite' ? placeId : null;
}

/** Returns the job of the tool that the user with `userId` received last, among those that they hold. */
export function getDefaultJobsiteId(reader: RecordReader, userId: string): string | null {
  const heldTools = reader.queryRecords('tools', 'holderUserId', userId);
  return toJobsiteId(reader, maxBy(heldTools, (tool) => tool.custodyChangedAt)?.expectedPlaceId);
}

/** Drops the terms that do not apply. A job that is no longer a jobsite must not fail a handover that has happened. */
export function getApplicableTerms(
  reader: RecordReader,
  { toType }: Destination,
  { jobsitePlaceId, dueDate = null }: Partial<LoanTerms>,
): LoanTerms {
  return {
    jobsitePlaceId: toType === 'person' ? toJobsiteId(reader, jobsitePlaceId) : null,
    dueDate: toType === 'warehouse' ? null : dueDate,
  };
}

/** Drops a `dueDate` that would extend the loan of `tool`, unless `user` may do that. */
export function getPermittedTerms(user: User, tool: Tool, terms: LoanTerms): LoanTerms {
  const isExtension = !!tool.dueDate && !!terms.dueDate && terms.dueDate > tool.dueDate;
  return isExtension && !hasRole(user, ...DUE_DATE_EXTENSION_ROLES) ? { ...terms, dueDate: null } : terms;
}

/** Returns when `tool` is due back, counting its pending line. A missing tool and a pending return have no date. */
export function getDueDate(reader: RecordReader, tool: Tool): CalendarDate | null {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  if (tool.status === 'missing' || pendingLine?.toType === 'warehouse') return null;
  return pendingLine?.dueDate ?? tool.dueDate;
}

/** Returns the job of the pending `lines` of one transfer, and the earliest due date of their tools. */
export function getLineTerms(reader: RecordReader, lines: readonly TransferLine[]): LoanTerms {
  const tools = compact(lines.map((line) => reader.getRecord('tools', line.toolId)));
  const [dueDate = null] = compact(tools.map((tool) => getDueDate(reader, tool))).sort();
  return { jobsitePlaceId: lines[0]?.jobsitePlaceId ?? null, dueDate };
}
