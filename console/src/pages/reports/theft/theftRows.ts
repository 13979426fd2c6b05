import { groupBy, partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import { listRowTools, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { getKnownRecovery, isRecovered, RECOVERY_EVENT_TYPES } from '@/domain/thefts/theftLines';
import type { TheftReport } from '@/domain/thefts/types';
import type { Tool, ToolEvent } from '@/domain/tools/types';

export const THEFT_LIST_PATH = '/reports/theft';

export type TheftRow = TheftReport & {
  placeName: string;
  stolenTools: Tool[];
  recoveredTools: Tool[];
  lineIdsByToolId: ReadonlyMap<string, string>;
};

/** Pairs each line of a report with its tool, which after a merge is the survivor. */
function listLineTools(view: RecordSource, reportId: string) {
  const source = includeRemovedRecords(view);
  return view.queryRecords('theftLines', 'reportId', reportId).flatMap((line) => {
    const tool =
      view.getRecord('tools', line.toolId) ?? source.getRecord('tools', getSurvivorId(view, line.toolId));
    return tool ? { line, tool } : [];
  });
}

/** Lists, sorted, the tools whose events `toTheftRows` needs: the retired ones, and those that are missing again. */
export function listUndecidedToolIds(view: RecordSource, reports: readonly TheftReport[]): string[] {
  const toolIds = reports
    .flatMap(({ id }) => listLineTools(view, id))
    .flatMap(({ line, tool }) => (getKnownRecovery(line, tool) === null ? tool.id : []));
  return uniq(toolIds).sort();
}

/** Two merged tools count once, as stolen if either is. */
export function toTheftRows(
  view: RecordSource,
  reports: readonly TheftReport[],
  events: readonly ToolEvent[],
): TheftRow[] {
  const eventsByToolId = groupBy(
    events.filter(({ type }) => RECOVERY_EVENT_TYPES.includes(type)),
    (event) => event.toolId,
  );
  return reports.map((report) => {
    const [recoveredLines, stolenLines] = partition(listLineTools(view, report.id), ({ line, tool }) =>
      isRecovered(line, tool, eventsByToolId[tool.id] ?? []),
    );
    const distinctLines = uniqBy([...stolenLines, ...recoveredLines], ({ tool }) => tool.id);
    const stolenToolIds = new Set(stolenLines.map(({ tool }) => tool.id));
    const [stolenTools, recoveredTools] = partition(
      sortBy(
        distinctLines.map(({ tool }) => tool),
        ['name', 'assetNoKey'],
      ),
      ({ id }) => stolenToolIds.has(id),
    );
    return {
      ...report,
      placeName: getPlaceLabel(includeRemovedRecords(view), report.placeId),
      stolenTools,
      recoveredTools,
      lineIdsByToolId: new Map(distinctLines.map(({ line, tool }) => [tool.id, line.id])),
    };
  });
}

export function listToolsOfRows(rows: readonly ToolTableRow[], rowIds: readonly string[]): Tool[] {
  const selectedIds = new Set(rowIds);
  return rows.filter(({ id }) => selectedIds.has(id)).flatMap(listRowTools);
}
