import type { Count } from '@/domain/counts/types';
import type { ErrorCode } from '@/domain/operations/errors';

import type { Tool } from './types';

/** A count that does not find such a tool shows it as with its holder, not as missing. */
export function hasHolderAndPlace(tool: Tool): boolean {
  return tool.holderUserId !== null && tool.expectedPlaceId !== null;
}

/** Once a tool's custody has changed, the count no longer says where it is. */
export function hasChangedSinceCount(count: Pick<Count, 'occurredAt'>, tool: Tool): boolean {
  return tool.custodyChangedAt > count.occurredAt;
}

export function wasSeenSinceCount(count: Count, tool: Tool): boolean {
  return (tool.lastSeenPlaceAt ?? 0) > count.occurredAt;
}

export function isCountOutdated(count: Count, tool: Tool): boolean {
  return hasChangedSinceCount(count, tool) || wasSeenSinceCount(count, tool);
}

/** Returns why `count` cannot stand in for the photo of a missing report on `tool`, or null. */
export function getCountEvidenceError(count: Count, tool: Tool): ErrorCode | null {
  if (count.results.kind !== 'tools' || !count.results.missingToolIds.includes(tool.id))
    return 'tool_not_missing';
  return isCountOutdated(count, tool) ? 'count_outdated' : null;
}
