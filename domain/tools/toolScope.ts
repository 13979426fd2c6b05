import { countBy, sumBy } from 'es-toolkit';

import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';

import { countToolsByStatus } from './homeSummary';
import { TOOL_STATUSES, type ToolStatus } from './types';

/** The tools of one holder, those expected at a place or inside it, or with neither field all tools. */
export interface ToolScope {
  holderUserId?: string;
  placeId?: string;
}

export function countToolsAtPlace(source: RecordSource, placeId: string): number {
  return sumBy(listPlaceIdsWithin(source, placeId), (id) =>
    source.countRecords('tools', 'expectedPlaceId', id),
  );
}

export function countScopeToolsByStatus(
  source: RecordSource,
  { holderUserId, placeId }: ToolScope,
): { status: ToolStatus; toolCount: number }[] {
  const tools = holderUserId
    ? source.queryRecords('tools', 'holderUserId', holderUserId)
    : placeId &&
      listPlaceIdsWithin(source, placeId).flatMap((id) =>
        source.queryRecords('tools', 'expectedPlaceId', id),
      );
  if (!tools) return countToolsByStatus(source);
  const toolCounts = countBy(tools, (tool) => tool.status);
  return TOOL_STATUSES.map((status) => ({ status, toolCount: toolCounts[status] ?? 0 }));
}
