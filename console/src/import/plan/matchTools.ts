import { compact } from 'es-toolkit';

import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getImportedToolId } from '@/domain/imports/importTools';
import { deriveRecordId } from '@/domain/records/recordIds';
import { listLabelledTools, toAliasCode } from '@/domain/tools/toolCodes';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getImportedCells } from './CellHashes';
import { createEarlierRecordCheck } from './earlierImports';
import { groupInSteps } from './groupByKey';
import { getChosenRecordId, type NearMatch, type PlanContext } from './importPlan';
import { indexSimilarNames } from './similarNames';
import { mapInSteps, type Steps } from './steps';
import { getRowLocationId } from './toolCustody';
import type { ToolMatch, ToolMatcher } from './ToolMatcher';
import { findNumberedUnit, getGeneratedRowNumber } from './toolUnits';

/** At least six characters with a digit, and no filler such as 000000 or 123456. */
const DISTINCTIVE_SERIAL = /^(?=.*\d)(?!(.)\1*$|0?1234567?8?9?0?$).{6,}$/;

type Described = Pick<Tool, 'name' | 'serialNumber'>;

export function getSerialKey({ serialNumber }: Described): string {
  return serialNumber ? normalizeCode(serialNumber).replace(/[\s./-]/g, '') : '';
}

/** A short serial number, or a word such as "unknown", identifies a tool only together with its name. */
export function getDistinctiveSerialKey(tool: Described): string | null {
  const key = getSerialKey(tool);
  return DISTINCTIVE_SERIAL.test(key) ? key : null;
}

export function hasOtherSerial(row: Described, tool: Described): boolean {
  return !!row.serialNumber && /\d/.test(tool.serialNumber ?? '') && getSerialKey(row) !== getSerialKey(tool);
}

/** Returns whether a row has no name, that of `tool`, or the one that `tool` was imported with. */
export function hasToolName({ source }: PlanContext, row: ToolRow, tool: Tool): boolean {
  if (!row.name || row.isNameGenerated || toNameKey(row.name) === toNameKey(tool.name)) return true;
  return getImportedCells(source, tool.id).hasCell('name', row.name);
}

/** Equal rows without asset numbers get different keys, by their order among each other. */
export function createMatches(context: PlanContext, rows: readonly ToolRow[]): Steps<ToolMatch[]> {
  const countsByContent = new Map<string, number>();
  function deriveRowKey(row: ToolRow): string {
    // The IDs of stored tools derive from this.
    const content = toNameKey(
      JSON.stringify([row.name, row.serialNumber, row.placeName, row.holderName, row.aliasCodes]),
    );
    const occurrenceIndex = countsByContent.get(content) ?? 0;
    countsByContent.set(content, occurrenceIndex + 1);
    return deriveRecordId(content, 'tools', occurrenceIndex);
  }
  return mapInSteps(rows, (row) => ({
    row,
    rowKey: row.isAssetNoGenerated ? deriveRowKey(row) : normalizeCode(row.assetNo),
    unitCount: context.quantityMode === 'single' ? 1 : row.quantity,
    tools: [],
  }));
}

/** Matches by what identifies one tool. Where a number and a serial number disagree, the name decides. */
function* matchByIdentifiers(context: PlanContext, matcher: ToolMatcher): Steps {
  const { source } = context;
  const { toolSource } = matcher;
  const findByAssetNo = ({ row, rowKey, unitCount }: ToolMatch) =>
    toolSource.queryRecords('tools', 'assetNoKey', rowKey)[0] ??
    (unitCount > 1 ? findNumberedUnit(toolSource, row, 1) : undefined);
  const matchByAssetNo = (isConfirmed: (row: ToolRow, tool: Tool) => boolean) =>
    matcher.matchEach((match) =>
      compact([findByAssetNo(match)]).find((tool) => isConfirmed(match.row, tool)),
    );
  const findByLabel = (codes: string[]) =>
    codes.flatMap((code) => listLabelledTools(toolSource, toAliasCode(code)))[0];
  const findByRowKey = ({ row, rowKey }: ToolMatch) =>
    [...source.queryRecords('importOrigins', 'rowKey', rowKey).map(({ id }) => id), getImportedToolId(rowKey)]
      .flatMap((id) => toolSource.getRecord('tools', id) ?? [])
      .filter((tool) => !matcher.matchedIds.has(tool.id) && !matcher.fileAssetNoKeys.has(tool.assetNoKey))
      .find(
        (tool) =>
          row.isAssetNoGenerated ||
          hasToolName(context, row, tool) ||
          tool.assetNoKey.startsWith(`${rowKey}-`),
      );
  const getNamedSerialKey = (tool: Described) =>
    !!tool.serialNumber && `${getSerialKey(tool)}\n${toNameKey(tool.name)}`;

  yield* matcher.matchEach(({ row }) =>
    toolSource.getRecord('tools', getChosenRecordId(context, row.rowNumber)),
  );
  yield* matcher.matchEach(({ row }) => findByLabel(compact([row.qrCode])));
  yield* matchByAssetNo((row, tool) =>
    row.serialNumber && tool.serialNumber
      ? getSerialKey(row) === getSerialKey(tool)
      : hasToolName(context, row, tool),
  );
  yield* matcher.matchEach((match) => (match.row.isAssetNoGenerated ? findByRowKey(match) : undefined));
  yield* matcher.matchByKey(
    (row) => !!getDistinctiveSerialKey(row) && getNamedSerialKey(row),
    getNamedSerialKey,
    { requiresUniqueKey: true },
  );
  yield* matchByAssetNo((row, tool) => hasToolName(context, row, tool));
  yield* matcher.matchByKey(getDistinctiveSerialKey, getDistinctiveSerialKey, {
    requiresUniqueKey: true,
    nearType: 'assumed',
  });
  yield* matcher.matchEach(findByRowKey);
  yield* matchByAssetNo(() => true);
  yield* matcher.matchEach(({ row }) => (row.isAssetNoGenerated ? findByLabel(row.aliasCodes) : undefined));
  yield* matcher.matchEach(({ row }) =>
    compact([findByLabel(row.aliasCodes)]).find((tool) => hasToolName(context, row, tool)),
  );
  yield* matcher.matchByKey((row) => row.isAssetNoGenerated && getNamedSerialKey(row), getNamedSerialKey);
}

/** Matches by names, which many tools share. Two different serial numbers allow no more than a suggestion. */
function* matchByNames(context: PlanContext, matcher: ToolMatcher, matches: readonly ToolMatch[]): Steps {
  const isUnnumbered = (tool: Tool) =>
    !!getGeneratedRowNumber(tool.assetNo) && tool.id.startsWith(getImportedToolId(''));
  const getToolLocationId = (tool: Tool) => tool.holderUserId ?? tool.expectedPlaceId ?? '';

  function* matchByName(
    filters: [includesRow: (row: ToolRow) => boolean, includesTool: (tool: Tool) => boolean],
    { inSameLocation = false, nearType }: { inSameLocation?: boolean; nearType?: NearMatch['type'] },
  ): Steps {
    const [includesRow, includesTool] = filters;
    const getRowKey = (row: ToolRow) =>
      includesRow(row) && `${toNameKey(row.name)}\n${inSameLocation && getRowLocationId(context, row)}`;
    const getToolKey = (tool: Tool) =>
      includesTool(tool) && `${toNameKey(tool.name)}\n${inSameLocation && getToolLocationId(tool)}`;
    if (nearType === 'suggested') return yield* matcher.matchByKey(getRowKey, getToolKey, { nearType });
    const addSerial = (key: string | false, tool: Described) => key && `${key}\n${getSerialKey(tool)}`;
    yield* matcher.matchByKey(
      (row) => addSerial(getRowKey(row), row),
      (tool) => addSerial(getToolKey(tool), tool),
      { nearType },
    );
    yield* matcher.matchByKey(getRowKey, (tool) => !tool.serialNumber && getToolKey(tool), { nearType });
    yield* matcher.matchByKey((row) => !row.serialNumber && getRowKey(row), getToolKey, { nearType });
  }

  const includesAll = () => true;
  const isUnnumberedRow = (row: ToolRow) => row.isAssetNoGenerated;
  yield* matchByName([isUnnumberedRow, includesAll], { inSameLocation: true });
  yield* matchByName([includesAll, isUnnumbered], { inSameLocation: true, nearType: 'assumed' });
  yield* matchByName([includesAll, isUnnumbered], { nearType: 'assumed' });
  yield* matchByName([isUnnumberedRow, includesAll], { nearType: 'assumed' });

  const isEarlierRecord = createEarlierRecordCheck(context, matcher.matchedIds);
  const listSpareTools = () =>
    matcher.listUnmatchedTools().filter((tool) => isUnnumbered(tool) && isEarlierRecord(tool));
  // Several earlier rows have become one row with a quantity.
  const spareUnits = yield* groupInSteps(
    listSpareTools(),
    (tool) => !tool.serialNumber && toNameKey(tool.name),
  );
  for (const match of matches.filter(
    ({ tools, unitCount }) => tools.length > 0 && tools.length < unitCount,
  )) {
    const units =
      spareUnits.get(toNameKey(match.row.name))?.splice(match.tools.length - match.unitCount) ?? [];
    for (const unit of units) matcher.addUnit(match, unit);
    yield;
  }
  const takeSimilarTool = yield* indexSimilarNames(
    listSpareTools(),
    (tool) => getToolLocationId(tool) + getSerialKey(tool),
  );
  yield* matcher.matchEach(
    ({ row }) => takeSimilarTool(row.name, getRowLocationId(context, row) + getSerialKey(row)),
    'assumed',
  );
  yield* matchByName([includesAll, isUnretired], { inSameLocation: true, nearType: 'suggested' });
  yield* matchByName([includesAll, isEarlierRecord], { nearType: 'suggested' });
}

/** Fills in the tools of `matches`, by the strongest evidence first. */
export function* matchTools(
  context: PlanContext,
  matcher: ToolMatcher,
  matches: readonly ToolMatch[],
): Steps {
  if (matcher.toolSource.listRecords('tools').length === 0) return;
  yield* matchByIdentifiers(context, matcher);
  yield* matchByNames(context, matcher, matches);
}
