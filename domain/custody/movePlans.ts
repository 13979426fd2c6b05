import { uniqBy } from 'es-toolkit';

import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import type { Tool } from '@/domain/tools/types';

import { getMoveEffects, getMoveError, type MoveAction } from './custodyActions';

/** What an action on several tools would do. */
export interface MovePlan {
  readyTools: Tool[];
  skippedGroups: { errorCode: ErrorCode; tools: Tool[] }[];
  /** The other people who are responsible for any of `readyTools`. */
  holders: User[];
  cancelledLineCount: number;
}

/** In ascending order of prominence. The warehouse checks tools in instead of returning them. */
export function listMoveActions(user: User): MoveAction[] {
  return [hasRole(user, 'warehouse') ? 'checkIn' : 'return', 'transfer'];
}

/** `getError` returns why the action cannot apply to a tool, or null. */
export function planToolAction(
  reader: RecordReader,
  user: User,
  tools: readonly Tool[],
  getError: (tool: Tool) => ErrorCode | null,
): MovePlan {
  const toolsByErrorCode = new Map<ErrorCode | null, Tool[]>();
  for (const tool of tools) {
    const errorCode = getError(tool);
    if (!toolsByErrorCode.has(errorCode)) toolsByErrorCode.set(errorCode, []);
    toolsByErrorCode.get(errorCode)?.push(tool);
  }
  const readyTools = toolsByErrorCode.get(null) ?? [];
  const effects = readyTools.map((tool) => getMoveEffects(reader, user.id, tool));
  return {
    readyTools,
    skippedGroups: Array.from(toolsByErrorCode).flatMap(([errorCode, skippedTools]) =>
      errorCode ? { errorCode, tools: skippedTools } : [],
    ),
    holders: uniqBy(
      effects.flatMap(({ holder }) => holder ?? []),
      ({ id }) => id,
    ),
    cancelledLineCount: effects.filter(({ cancelledLine }) => cancelledLine).length,
  };
}

export function planMove(
  reader: RecordReader,
  user: User,
  tools: readonly Tool[],
  action: MoveAction,
): MovePlan {
  return planToolAction(reader, user, tools, (tool) => getMoveError(reader, user, tool, action));
}

export function needsMoveConfirmation({ skippedGroups, holders, cancelledLineCount }: MovePlan): boolean {
  return skippedGroups.length + holders.length + cancelledLineCount > 0;
}

/** Returns null if there is a choice. The warehouse shelves a return, so areas count for check-in alone. */
export function findSoleWarehousePlaceId(reader: RecordReader, action: MoveAction): string | null {
  const [placeId = null, ...otherPlaceIds] = reader
    .queryRecords('places', 'type', 'warehouse')
    .flatMap(({ id }) => (action === 'checkIn' ? listPlaceIdsWithin(reader, id) : id));
  return otherPlaceIds.length === 0 ? placeId : null;
}
