import { getFoundReportError, getMissingReportError } from '@/domain/condition/reportChecks';
import { getTransferError, getUnusableToolError } from '@/domain/custody/custodyChecks';
import { getPlaceDestination } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import type { User } from '@/domain/people/types';
import { toHistoryReader } from '@/domain/records/archivedRecords';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { hasChangedSinceCount, wasSeenSinceCount } from '@/domain/tools/countEvidence';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import type { Tool } from '@/domain/tools/types';

import { listTools, type Tally } from './tally';
import type { ToolCount } from './types';

export type ReviewAction = 'report_missing' | 'report_found' | 'move_here';

/** The warehouse moves a tool into a warehouse by checking it in, which also closes a pending line. */
export function isCheckIn(user: User, destination: Destination): boolean {
  return destination.toType === 'warehouse' && hasRole(user, 'warehouse');
}

/** An unexpected tool that a later sighting confirms at the same place can still be moved there. */
export function wasSeenElsewhereSinceCount(count: ToolCount, tool: Tool): boolean {
  return wasSeenSinceCount(count, tool) && tool.lastSeenPlaceId !== count.placeId;
}

/** Returns the lists of a submitted count, with each tool in its current state. */
export function getCountTally(reader: RecordReader, { results, heldToolIds }: ToolCount): Tally {
  const historyReader = toHistoryReader(reader);
  return {
    foundTools: listTools(historyReader, results.foundToolIds),
    missingTools: listTools(historyReader, results.missingToolIds),
    heldTools: listTools(historyReader, heldToolIds),
    unexpectedTools: listTools(historyReader, results.unexpectedToolIds),
    unknownTagIds: results.unknownTagIds,
  };
}

function getUnexpectedToolAction(
  reader: RecordReader,
  user: User,
  tool: Tool,
  destination: Destination,
): ReviewAction | null {
  if (!getFoundReportError(user, tool)) return 'report_found';
  const moveError = isCheckIn(user, destination)
    ? getUnusableToolError(tool)
    : getTransferError(reader, user, tool, destination);
  return moveError ? null : 'move_here';
}

/** Returns, by tool ID, what `user` can do about each difference of `count`. */
export function getReviewActions(
  reader: RecordReader,
  user: User,
  count: ToolCount,
): Map<string, ReviewAction> {
  const actionsByToolId = new Map<string, ReviewAction>();
  const destination = getPlaceDestination(reader, count.placeId);

  function addActions(toolIds: string[], getAction: (tool: Tool) => ReviewAction | null): void {
    for (const tool of listTools(reader, toolIds)) {
      const action = hasChangedSinceCount(count, tool) ? null : getAction(tool);
      if (action) actionsByToolId.set(tool.id, action);
    }
  }

  // Only its creator's report can use the count in place of a photo.
  if (count.userId === user.id) {
    addActions(count.results.missingToolIds, (tool) =>
      getMissingReportError(reader, user, tool) || wasSeenSinceCount(count, tool) ? null : 'report_missing',
    );
  }
  if (destination) {
    addActions(count.results.unexpectedToolIds, (tool) =>
      wasSeenElsewhereSinceCount(count, tool)
        ? null
        : getUnexpectedToolAction(reader, user, tool, destination),
    );
  }
  return actionsByToolId;
}

/** Lists the names of the people other than `user` from whom moving `tools` takes one. */
export function listOtherHolderNames(reader: RecordReader, user: User, tools: readonly Tool[]): string[] {
  const holderIds = new Set(tools.map((tool) => getResponsibleUserId(reader, tool)));
  holderIds.delete(user.id);
  return Array.from(holderIds).flatMap((holderId) => reader.getRecord('users', holderId)?.displayName ?? []);
}
