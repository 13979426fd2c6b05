import { compact, orderBy, uniqBy } from 'es-toolkit';

import { getMoveEffects } from '@/domain/custody/custodyActions';
import { getDestinationError, getTransferError, getUnusableToolError } from '@/domain/custody/custodyChecks';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { Destination, TransferLine } from '@/domain/custody/types';
import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import { assignToolKeys, groupKeyedTools, resolveToolKeys } from '@/domain/pools/toolKeys';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import type { RecordReader, Timestamp } from '@/domain/records/types';
import { listUnsignedLines } from '@/domain/signatures/signers';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { listUserTools } from '@/domain/tools/toolScope';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import type { AddressedTool } from '@/domain/warnings/types';

const REPEAT_SCAN_WINDOW_MS = 30_000;

export const COUNTER_DIRECTIONS = ['in', 'out'] as const;
export type CounterDirection = (typeof COUNTER_DIRECTIONS)[number];

/** Tool keys by direction. A tool keeps the direction of its scan, so that a change on another phone never reverses it. */
export interface CounterList extends Record<CounterDirection, string[]> {
  /** The person at the counter. Null until a badge is scanned. */
  userId: string | null;
}

export interface DirectedGroup extends UnitGroup {
  keys: string[];
  direction: CounterDirection;
}

export interface CounterEntry extends DirectedGroup {
  /** Why the tool cannot move in `direction`. */
  errorCode: ErrorCode | null;
  /** Someone other than the person at the counter, from whom the move takes the tool. */
  holder?: User;
  cancelledLine?: TransferLine;
  /** Whether the other direction is plausible, as when someone returns a colleague's tool. */
  isReversible: boolean;
}

/** Returns where the tools go out to, or null until a badge is scanned. */
export function toCounterDestination(userId: string | null): Destination | null {
  return userId ? { toType: 'person', toId: userId } : null;
}

/** Includes a tool that the person has not accepted yet. With a null `userId`, returns whether anyone has it. */
function isWithPerson(reader: RecordReader, tool: Tool, userId: string | null): boolean {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  if (!userId) return !!pendingLine || isIssued(reader, tool);
  return getResponsibleUserId(reader, tool) === userId || pendingLine?.receiverUserId === userId;
}

/**
 * Decides the direction of a scanned tool or kit. Of a kit that the person has in part, only that part comes in. A
 * missing tool that turns up comes in.
 */
export function directScannedTools(
  reader: RecordReader,
  tools: readonly Tool[],
  userId: string | null,
): { direction: CounterDirection; tools: readonly Tool[] } {
  const returnedTools = tools.filter((tool) => isWithPerson(reader, tool, userId));
  if (returnedTools.length > 0) return { direction: 'in', tools: returnedTools };
  return { direction: tools.every((tool) => tool.status === 'missing') ? 'in' : 'out', tools };
}

/** The camera can see a label again while its tool is carried away, which must not start a list that reverses the move. */
export function isJustConfirmed(list: CounterList, user: User, tool: Tool, now: Timestamp): boolean {
  return (
    !list.userId &&
    tool.custodyChangedByUserId === user.id &&
    Math.abs(now - tool.custodyChangedAt) < REPEAT_SCAN_WINDOW_MS
  );
}

function getIssueError(reader: RecordReader, user: User, tool: Tool, toId: string | null): ErrorCode | null {
  const destination = toCounterDestination(toId);
  if (!destination)
    return getTransferError(reader, user, tool, null) ?? (tool.isDamaged ? 'tool_damaged' : null);
  return getDestinationError(reader, user, destination) ?? getTransferError(reader, user, tool, destination);
}

function checkGroup(
  reader: RecordReader,
  user: User,
  userId: string | null,
  group: DirectedGroup,
): CounterEntry {
  const { tool, direction } = group;
  const issueError = getIssueError(reader, user, tool, userId);
  return {
    ...group,
    ...getMoveEffects(reader, userId ?? user.id, tool),
    errorCode: direction === 'out' ? issueError : getUnusableToolError(tool),
    isReversible:
      direction === 'out'
        ? isWithPerson(reader, tool, null)
        : !!userId && !issueError && !isWithPerson(reader, tool, userId),
  };
}

/** Checks each tool of `list` as it is now, for the warehouse user `user`. */
export function listCounterEntries(reader: RecordReader, user: User, list: CounterList): CounterEntry[] {
  return COUNTER_DIRECTIONS.flatMap((direction) =>
    groupKeyedTools(resolveToolKeys(reader, list[direction])).map((group) =>
      checkGroup(reader, user, list.userId, { ...group, direction }),
    ),
  );
}

/** Lists the units of a pool that the person can return, then the usable ones on the shelves. */
export function listPoolChoices(reader: RecordReader, poolId: string, userId: string): DirectedGroup[] {
  const units = listPoolUnits(reader, poolId).filter((unit) => !getUnusableToolError(unit));
  const unitsByDirection = {
    in: units.filter((unit) => isWithPerson(reader, unit, userId)),
    out: units.filter((unit) => !unit.isDamaged && !isWithPerson(reader, unit, null)),
  };
  return COUNTER_DIRECTIONS.flatMap((direction) =>
    groupUnits(unitsByDirection[direction]).map((group) => ({
      ...group,
      keys: assignToolKeys(group.tools).map(({ id }) => id),
      direction,
    })),
  );
}

/** Returns the tools that a confirmation moves. Nothing goes out until a person is at the counter. */
export function selectReadyTools(
  entries: readonly CounterEntry[],
  userId: string | null,
): Record<CounterDirection, Tool[]> {
  const listTools = (direction: CounterDirection) =>
    entries
      .filter((entry) => entry.direction === direction && !entry.errorCode)
      .flatMap((entry) => entry.tools);
  return { in: listTools('in'), out: userId ? listTools('out') : [] };
}

/** Lists what the person has or was sent: the earliest due first. */
export function listToolsWithPerson(reader: RecordReader, userId: string): Tool[] {
  const sentTools = listUnsignedLines(reader, userId).map((line) => reader.getRecord('tools', line.toolId));
  return orderBy(
    uniqBy([...compact(sentTools), ...listUserTools(reader, userId)], (tool) => tool.id),
    [(tool) => !getDueDate(reader, tool), (tool) => getDueDate(reader, tool)],
    ['asc'],
  );
}

/** Lists the tools of `entries` that can go out, also before a badge is scanned. */
export function listOutgoingTools(entries: readonly CounterEntry[], userId: string | null): AddressedTool[] {
  const destination = toCounterDestination(userId);
  return entries.flatMap(({ tool, direction, errorCode }) =>
    direction === 'out' && !errorCode ? { tool, destination } : [],
  );
}
