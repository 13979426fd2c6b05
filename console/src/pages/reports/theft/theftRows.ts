import { groupBy, partition, sortBy, uniqBy } from 'es-toolkit';

import { listRowTools, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { isRecovered } from '@/domain/thefts/theftLines';
import type { TheftReport } from '@/domain/thefts/types';
import type { Tool, ToolEvent } from '@/domain/tools/types';

export const THEFT_LIST_PATH = '/reports/theft';

export type TheftTool = Tool & { lineId: string; isRecovered: boolean };
export type TheftRow = TheftReport & {
  placeName: string;
  stolenTools: TheftTool[];
  recoveredTools: TheftTool[];
};

/** Two merged tools count once. `events` is the result of `useConditionEvents`. */
export function toTheftRows(
  view: RecordSource,
  reports: readonly TheftReport[],
  events: readonly ToolEvent[],
): TheftRow[] {
  const source = includeRemovedRecords(view);
  const eventsByToolId = groupBy(events, (event) => event.toolId);
  return reports.map((report) => {
    const tools = source.queryRecords('theftLines', 'reportId', report.id).flatMap((line) => {
      const tool = source.getRecord('tools', getSurvivorId(view, line.toolId));
      return tool
        ? { ...tool, lineId: line.id, isRecovered: isRecovered(line, tool, eventsByToolId[tool.id] ?? []) }
        : [];
    });
    const distinctTools = uniqBy(sortBy(tools, [(tool) => Number(tool.isRecovered)]), (tool) => tool.id);
    const [recoveredTools, stolenTools] = partition(
      sortBy(distinctTools, ['name', 'assetNoKey']),
      (tool) => tool.isRecovered,
    );
    return { ...report, placeName: getPlaceLabel(source, report.placeId), stolenTools, recoveredTools };
  });
}

export function listToolsOfRows(rows: readonly ToolTableRow[], rowIds: readonly string[]): Tool[] {
  const selectedIds = new Set(rowIds);
  return rows.filter(({ id }) => selectedIds.has(id)).flatMap(listRowTools);
}
