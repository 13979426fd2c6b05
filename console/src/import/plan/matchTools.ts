import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getImportedToolId } from '@/domain/imports/importTools';
import { deriveRecordId } from '@/domain/records/recordIds';
import { listLabelledTools, toAliasCode } from '@/domain/tools/toolCodes';
import type { Tool } from '@/domain/tools/types';

import { groupByKey } from './groupByKey';
import type { ListHolders } from './holders';
import type { PlanContext } from './importPlan';

const UNIQUE_SERIAL_PATTERN = /^(?=.*\d).{6,}$/;

export interface ToolMatch {
  row: ToolRow;
  /** Identifies a row without an asset number across imports. */
  rowKey?: string;
  tool?: Tool;
}

/** A short serial number, or a word such as "unknown", identifies a tool only together with its name. */
function getSerialKey({ serialNumber, name }: ToolRow | Tool): string | null {
  if (!serialNumber) return null;
  return (
    normalizeCode(serialNumber) + (UNIQUE_SERIAL_PATTERN.test(serialNumber) ? '' : `\n${toNameKey(name)}`)
  );
}

/** Equal rows get different keys, by their order among each other. */
function addRowKeys(rows: readonly ToolRow[]): ToolMatch[] {
  const countsByContent = new Map<string, number>();
  return rows.map((row) => {
    if (!row.isAssetNoGenerated) return { row };
    const content = toNameKey(
      JSON.stringify([row.name, row.serialNumber, row.placeName, row.holderName, row.aliasCodes]),
    );
    const occurrenceIndex = countsByContent.get(content) ?? 0;
    countsByContent.set(content, occurrenceIndex + 1);
    return { row, rowKey: deriveRecordId(content, 'tools', occurrenceIndex) };
  });
}

/**
 * Pairs rows with existing tools. An asset number decides alone. A row without one is matched by the strongest
 * evidence left: its key, a label, its serial number, its name and location, and last its name only.
 */
export function matchTools(
  { source, places, ignoresNameMatches }: PlanContext,
  rows: readonly ToolRow[],
  listHolders: ListHolders,
): { matches: ToolMatch[]; nameMatchCount: number } {
  const matches = addRowKeys(rows);
  const matchedIds = new Set<string>();
  const listOpenMatches = () => matches.filter(({ rowKey, tool }) => rowKey && !tool);

  function assignTool(match: ToolMatch, tool: Tool | undefined): boolean {
    if (!tool || matchedIds.has(tool.id)) return false;
    matchedIds.add(tool.id);
    match.tool = tool;
    return true;
  }

  function matchByKey(
    getRowKey: (row: ToolRow) => string | null,
    getToolKey: (tool: Tool) => string | null,
  ): ToolMatch[] {
    const openMatches = listOpenMatches();
    if (openMatches.length === 0) return [];
    const toolsByKey = groupByKey(source.listRecords('tools'), (tool) =>
      matchedIds.has(tool.id) ? null : getToolKey(tool),
    );
    return openMatches.filter((match) =>
      assignTool(match, toolsByKey.get(getRowKey(match.row) ?? '')?.pop()),
    );
  }

  /** Two different serial numbers rule a match out. */
  function matchByName(
    getRowSuffix: (row: ToolRow) => unknown,
    getToolSuffix: (tool: Tool) => unknown,
  ): ToolMatch[] {
    const getRowKey = (row: ToolRow) => `${toNameKey(row.name)}\n${getRowSuffix(row)}`;
    const getToolKey = (tool: Tool) => `${toNameKey(tool.name)}\n${getToolSuffix(tool)}`;
    return [
      ...matchByKey(getRowKey, (tool) => (tool.serialNumber ? null : getToolKey(tool))),
      ...matchByKey((row) => (row.serialNumber ? null : getRowKey(row)), getToolKey),
    ];
  }

  for (const match of matches) {
    if (!match.rowKey)
      assignTool(match, source.queryRecords('tools', 'assetNoKey', normalizeCode(match.row.assetNo))[0]);
  }
  for (const match of matches) {
    if (match.rowKey) assignTool(match, source.getRecord('tools', getImportedToolId(match.rowKey)));
  }
  for (const match of listOpenMatches()) {
    const codes = [match.row.qrCode ?? [], match.row.aliasCodes].flat();
    assignTool(match, codes.flatMap((code) => listLabelledTools(source, toAliasCode(code)))[0]);
  }
  matchByKey(getSerialKey, getSerialKey);
  matchByName(
    (row) => listHolders(row)[0]?.id ?? places.listMatchingPlaces(row.placeName ?? '')[0]?.id,
    (tool) => tool.holderUserId ?? tool.expectedPlaceId,
  );
  const nameMatches = matchByName(
    () => '',
    () => '',
  );
  if (ignoresNameMatches) for (const match of nameMatches) delete match.tool;
  return { matches, nameMatchCount: nameMatches.length };
}
