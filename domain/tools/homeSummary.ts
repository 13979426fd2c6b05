import { orderBy } from 'es-toolkit';

import type { RecordSource } from '@/domain/records/RecordStore';

import { TOOL_STATUSES, type Tool, type ToolStatus } from './types';

const HOME_TOOL_COUNT = 5;

/** Returns the few of `tools` that Home shows: those whose custody changed last. */
export function listRecentlyMovedTools(tools: readonly Tool[]): Tool[] {
  return orderBy(tools, ['custodyChangedAt', 'assetNoKey'], ['desc', 'asc']).slice(0, HOME_TOOL_COUNT);
}

export function countToolsByStatus(source: RecordSource): { status: ToolStatus; toolCount: number }[] {
  return TOOL_STATUSES.map((status) => ({
    status,
    toolCount: source.countRecords('tools', 'status', status),
  }));
}
