import { sortBy } from 'es-toolkit';

import type { Destination, TransferLine } from '@/domain/custody/types';
import { listScheduleNames } from '@/domain/inspections/dueInspections';
import type { User } from '@/domain/people/types';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import {
  canReadQualifications,
  listMissingQualifications,
  type MissingQualification,
} from '@/domain/qualifications/qualifications';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { findCategory } from '@/domain/tools/categories';
import type { Tool } from '@/domain/tools/types';

import {
  WARNED_INSPECTION_STATUSES,
  type AddressedTool,
  type HandoverWarning,
  type WarnedInspectionStatus,
  type WarningCause,
} from './types';

/** Where a tool goes to be used. */
const WARNED_DESTINATION_TYPES: readonly Destination['toType'][] = ['person', 'van', 'jobsite'];

export function addressTools(tools: readonly Tool[], destination: Destination | null): AddressedTool[] {
  return tools.map((tool) => ({ tool, destination }));
}

/** A line of a handover code names only its pool, for which any unit stands. */
export function listLineTools(
  reader: RecordReader,
  lines: readonly (Destination & Partial<Pick<TransferLine, 'toolId' | 'poolId'>>)[],
): AddressedTool[] {
  return lines.flatMap((line) => {
    const tool =
      reader.getRecord('tools', line.toolId) ?? (line.poolId && listPoolUnits(reader, line.poolId)[0]);
    return tool ? { tool, destination: line } : [];
  });
}

export function listWarnedScheduleNames(
  reader: RecordReader,
  { tool, destination }: AddressedTool,
  status: WarnedInspectionStatus,
  date: CalendarDate,
): string[] {
  if (destination && !WARNED_DESTINATION_TYPES.includes(destination.toType)) return [];
  return listScheduleNames(reader, tool, status, date);
}

/** Lists the cards that `tool` requires and `userId` lacks on `date`. */
export function listMissingToolCards(
  reader: RecordReader,
  tool: Tool,
  userId: string,
  date: CalendarDate,
): MissingQualification[] {
  const requiredTypes = findCategory(reader, tool.category)?.requiredCardTypes ?? [];
  return listMissingQualifications(reader, userId, requiredTypes, date);
}

/** The person responsible for a van or jobsite need not operate its tools, so only a holder needs a card. */
function listCardCauses(
  reader: RecordReader,
  viewer: User,
  { tool, destination }: AddressedTool,
  today: CalendarDate,
): WarningCause[] {
  if (destination?.toType !== 'person' || !canReadQualifications(reader, viewer, destination.toId)) return [];
  const userId = destination.toId;
  return listMissingToolCards(reader, tool, userId, today).map((card) => ({ kind: 'card', userId, ...card }));
}

/** Lists what `viewer` is warned of before `addressedTools` change hands: cards, then failed, then overdue schedules. */
export function listHandoverWarnings(
  reader: RecordReader,
  viewer: User,
  addressedTools: readonly AddressedTool[],
  today: CalendarDate,
): HandoverWarning[] {
  const warningsById = new Map<string, HandoverWarning>();
  for (const addressedTool of addressedTools) {
    const inspectionCauses = WARNED_INSPECTION_STATUSES.flatMap((kind) =>
      listWarnedScheduleNames(reader, addressedTool, kind, today).map((name) => ({ kind, name })),
    );
    for (const cause of [...listCardCauses(reader, viewer, addressedTool, today), ...inspectionCauses]) {
      const id = JSON.stringify(cause);
      const warning = warningsById.get(id) ?? { id, cause, tools: [] };
      warning.tools.push(addressedTool.tool);
      warningsById.set(id, warning);
    }
  }
  return sortBy(Array.from(warningsById.values()), [({ cause }) => cause.kind]);
}
