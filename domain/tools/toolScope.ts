import { countBy, sumBy } from 'es-toolkit';

import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';

import { countToolsByStatus } from './homeSummary';
import { isUnretired } from './toolRecords';
import { TOOL_STATUSES, type Tool, type ToolStatus } from './types';

/** The tools of one holder, those expected at a place or inside it, or with neither field all tools. */
export interface ToolScope {
  holderUserId?: string;
  placeId?: string;
}

/** Lists the tools that are expected at `placeId` or in an area inside it. */
export function listToolsAtPlace(reader: RecordReader, placeId: string): Tool[] {
  return listPlaceIdsWithin(reader, placeId).flatMap((id) =>
    reader.queryRecords('tools', 'expectedPlaceId', id),
  );
}

export function listMissingOrDamagedTools(source: RecordSource): Tool[] {
  return source
    .listRecords('tools')
    .filter((tool) => tool.status === 'missing' || (tool.isDamaged && isUnretired(tool)));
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
    : placeId && listToolsAtPlace(source, placeId);
  if (!tools) return countToolsByStatus(source);
  const toolCounts = countBy(tools, (tool) => tool.status);
  return TOOL_STATUSES.map((status) => ({ status, toolCount: toolCounts[status] ?? 0 }));
}
