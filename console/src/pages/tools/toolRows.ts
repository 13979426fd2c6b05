import { partition } from 'es-toolkit';

import { isSingleTool } from '@/domain/pools/poolRecords';
import { getUnitGroupId, groupUnits } from '@/domain/pools/unitGroups';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

/** A single tool, or the `units` of a pool that share a location and a condition. Their `id` is `getUnitGroupId`. */
export type ToolTableRow = Tool & { units?: Tool[] };

export function groupToolRows(reader: RecordReader, tools: readonly Tool[]): ToolTableRow[] {
  const [singleTools, units] = partition(tools, isSingleTool);
  const poolRows = groupUnits(units).map((group) => ({
    ...group.tool,
    id: group.id,
    name: reader.getRecord('pools', group.tool.poolId)?.name ?? group.tool.name,
    units: group.tools,
  }));
  return [...singleTools, ...poolRows];
}

export function listRowTools(row: ToolTableRow): Tool[] {
  return row.units ?? [row];
}

/** Lists the tools of the rows with `rowIds`, also of those that a filter now hides. */
export function listSelectedTools(source: RecordSource, rowIds: readonly string[]): Tool[] {
  const selectedIds = new Set(rowIds);
  return source
    .listRecords('tools')
    .filter((tool) => selectedIds.has(tool.id) || selectedIds.has(getUnitGroupId(tool)));
}
