import { compact, sumBy } from 'es-toolkit';

import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { getToolLocationName } from '@/domain/custody/destinations';
import { createEdit } from '@/domain/editedFields';
import { MAX_TOOL_LINE_COUNT, type ToolImportLine } from '@/domain/imports/importTools';
import { isUnretired } from '@/domain/tools/toolRecords';

import { isArchivedRecord } from './archivedRows';
import { createEarlierRecordCheck } from './earlierImports';
import { groupInSteps } from './groupByKey';
import {
  createAbsentRow,
  createRejectedRow,
  hasRowChoice,
  previewRow,
  type PlanContext,
  type PlannedRow,
  type RecordPlan,
} from './importPlan';
import { createMatches, getDistinctiveSerialKey, matchTools } from './matchTools';
import { packLines, type PlannedLine } from './packLines';
import { planToolRow } from './planToolRow';
import type { ToolPlanContext } from './planToolUnit';
import { mapInSteps, type Steps } from './steps';
import { ToolCodeAllocator } from './ToolCodeAllocator';
import { hasCustodyCell } from './toolCustody';
import { ToolMatcher, type ToolMatch } from './ToolMatcher';
import { MAX_EXTRA_UNIT_COUNT, MAX_UNITS_PER_ROW } from './toolUnits';

/** Separates the rows whose quantities exceed the limits. */
function refuseLargeQuantities(context: PlanContext, fileRows: readonly ToolRow[]) {
  const refusedRows: PlannedRow[] = [];
  const message = context.t('console.importPlan.notes.tooManyUnits', {
    perRow: MAX_UNITS_PER_ROW,
    total: MAX_EXTRA_UNIT_COUNT,
  });
  let extraUnitCount = 0;
  const rows = fileRows.filter(({ quantity, rowNumber, name }) => {
    if (context.quantityMode === 'single') return true;
    const isWithinLimits =
      quantity <= MAX_UNITS_PER_ROW && extraUnitCount + quantity - 1 <= MAX_EXTRA_UNIT_COUNT;
    if (isWithinLimits) extraUnitCount += quantity - 1;
    else refusedRows.push(createRejectedRow(rowNumber, message, name));
    return isWithinLimits;
  });
  return { rows, refusedRows };
}

/** Returns a function that says where else the serial number of a row occurs. */
function* indexSerials(
  { t, source }: PlanContext,
  matches: readonly ToolMatch[],
): Steps<(match: ToolMatch) => string | undefined> {
  const matchesBySerial = yield* groupInSteps(matches, ({ row }) => getDistinctiveSerialKey(row));
  const toolsBySerial = yield* groupInSteps(source.listRecords('tools'), getDistinctiveSerialKey);
  return (match) => {
    const key = getDistinctiveSerialKey(match.row) ?? '';
    const otherMatch = matchesBySerial.get(key)?.find((candidate) => candidate !== match);
    if (otherMatch) return t('console.importPlan.notes.serialInRow', { rowNumber: otherMatch.row.rowNumber });
    const tool = toolsBySerial.get(key)?.find((candidate) => !match.tools.includes(candidate));
    return tool && t('console.importPlan.notes.serialOnTool', { name: tool.name, identifier: tool.assetNo });
  };
}

/** Returns the lines that give displaced tools their label's code as a number, so that tools can swap numbers. */
function vacateAssetNumbers(
  { source, codes }: ToolPlanContext,
  plannedLines: readonly PlannedLine<ToolImportLine>[],
): PlannedLine<ToolImportLine>[] {
  return plannedLines.flatMap(({ line, rowNumbers }) => {
    if (!('toolId' in line) || !line.changes.assetNo || !codes.displacedIds.has(line.toolId)) return [];
    const tool = source.getRecord('tools', line.toolId);
    if (!tool) return [];
    line.changes.seenValues = { ...line.changes.seenValues, assetNo: tool.qrCode };
    return {
      line: { toolId: tool.id, changes: createEdit({ assetNo: tool.qrCode }, tool), custody: {} },
      rowNumbers,
    };
  });
}

export function* planTools(planContext: PlanContext, fileRows: readonly ToolRow[]): Steps<RecordPlan> {
  const { source, removedSource } = planContext;
  const { rows, refusedRows } = refuseLargeQuantities(planContext, fileRows);
  const context = {
    ...planContext,
    codes: new ToolCodeAllocator(planContext),
    hasCustodyCells: rows.some(hasCustodyCell),
  };
  const matches = yield* createMatches(context, rows);
  const assetNoKeys = new Set(matches.flatMap(({ row, rowKey }) => (row.isAssetNoGenerated ? [] : rowKey)));
  const matcher = new ToolMatcher(
    context,
    source,
    matches.filter(({ row }) => !hasRowChoice(context, row, 'new')),
    assetNoKeys,
  );
  yield* matchTools(context, matcher, matches);

  const removedMatches = matches
    .filter(({ tools, unitCount }) => tools.length < unitCount)
    .map(({ row, rowKey, unitCount, tools }): ToolMatch => ({ row, rowKey, unitCount, tools: [...tools] }));
  const removedMatcher = new ToolMatcher(
    { ...context, rejectsAssumedMatches: false, acceptsSuggestedMatches: false },
    removedSource,
    removedMatches,
    assetNoKeys,
  );
  yield* mapInSteps(removedMatches, (match) => removedMatcher.addOtherUnits(match));
  yield* matchTools(context, removedMatcher, removedMatches);
  const toolsByRow = new Map(
    removedMatches.map(({ row, tools, nearMatch }) => {
      const isNewRow = hasRowChoice(context, row, 'new') || (nearMatch && context.rejectsAssumedMatches);
      return [row, isNewRow ? tools.filter(({ id }) => !isArchivedRecord(source, id)) : tools];
    }),
  );

  yield* mapInSteps(matches, (match) => context.codes.addMatch(match));
  const describeRepeatedSerial = yield* indexSerials(context, matches);
  const plannedLines: PlannedLine<ToolImportLine>[] = [];
  const plannedRows = yield* mapInSteps(matches, (match) => {
    const { row, tools } = match;
    return previewRow(context, row.rowNumber, row.name || (tools[0]?.name ?? ''), () => {
      const { lines, notes, ...decision } = planToolRow(
        context,
        match,
        toolsByRow.get(row)?.slice(tools.length) ?? [],
      );
      for (const line of lines) plannedLines.push({ line, rowNumbers: [row.rowNumber] });
      return { ...decision, notes: compact([...notes, describeRepeatedSerial(match)]) };
    });
  });

  const isEarlierRecord = createEarlierRecordCheck(context, matcher.matchedIds);
  const absentTools = source
    .listRecords('tools')
    .filter((tool) => !matcher.matchedIds.has(tool.id) && isUnretired(tool) && isEarlierRecord(tool));
  const quantityRows = fileRows.filter(({ quantity }) => quantity > 1);
  const lines = [...vacateAssetNumbers(context, plannedLines), ...plannedLines];
  return {
    rows: [...plannedRows, ...refusedRows],
    absentRows: yield* mapInSteps(absentTools, (tool) =>
      createAbsentRow({
        id: tool.id,
        identifier: tool.assetNo,
        name: tool.name,
        detail: getToolLocationName(source, tool),
      }),
    ),
    operations: yield* packLines('importTools', context.importId, lines, MAX_TOOL_LINE_COUNT),
    newRecordCounts: { tools: plannedLines.filter(({ line }) => 'details' in line).length },
    quantities: { rowCount: quantityRows.length, unitCount: sumBy(quantityRows, ({ quantity }) => quantity) },
  };
}
