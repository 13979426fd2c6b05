import { countBy, orderBy } from 'es-toolkit';

import type { RecordSource } from '@/domain/records/RecordStore';

import { getDisplayStatus, isReturnedToVendor } from './toolStatus';
import { TOOL_STATUSES, type DisplayStatus, type Tool } from './types';

const HOME_TOOL_COUNT = 5;
const DERIVED_STATUSES = ['at_shop', 'returned_to_vendor'] as const;

export interface StatusCount {
  status: DisplayStatus;
  toolCount: number;
}

/** Returns the few of `tools` that Home shows: those whose custody changed last. */
export function listRecentlyMovedTools(tools: readonly Tool[]): Tool[] {
  return orderBy(tools, ['custodyChangedAt', 'assetNoKey'], ['desc', 'asc']).slice(0, HOME_TOOL_COUNT);
}

/** Lists every stored status, and each derived one that a tool has. */
export function toStatusCounts(toolCounts: Partial<Record<DisplayStatus, number>>): StatusCount[] {
  const statuses = [...TOOL_STATUSES, ...DERIVED_STATUSES.filter((status) => toolCounts[status])];
  return statuses.map((status) => ({ status, toolCount: toolCounts[status] ?? 0 }));
}

/** Reads only the tools whose display status can differ from the stored one. */
export function countToolsByStatus(source: RecordSource): StatusCount[] {
  const tools = [
    ...source
      .queryRecords('places', 'type', 'repair_shop')
      .flatMap((shop) => source.queryRecords('tools', 'expectedPlaceId', shop.id)),
    ...source.queryRecords('tools', 'status', 'retired').filter(isReturnedToVendor),
  ];
  const toolCounts = countBy(tools, (tool) => getDisplayStatus(source, tool));
  const storedCounts = countBy(tools, (tool) => tool.status);
  for (const status of TOOL_STATUSES) {
    const otherCount = source.countRecords('tools', 'status', status) - (storedCounts[status] ?? 0);
    toolCounts[status] = (toolCounts[status] ?? 0) + otherCount;
  }
  return toStatusCounts(toolCounts);
}
