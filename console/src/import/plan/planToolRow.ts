import { compact, range, uniq } from 'es-toolkit';

import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { createRandomCode } from '@/console/src/randomCodes';
import type { ImportedPool } from '@/domain/imports/importedPools';
import type { ToolImportLine } from '@/domain/imports/importTools';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import type { Tool } from '@/domain/tools/types';

import { getImportedCells } from './CellHashes';
import { getChosenRecordId, type RowDecision } from './importPlan';
import { hasOtherSerial, hasToolName } from './matchTools';
import { planNewTool, planToolUpdate, type ToolPlanContext, type UnitPlan } from './planToolUnit';
import type { ToolMatch } from './ToolMatcher';
import { hasScheduleCells } from './toolSchedules';
import { getUnitGroupKey, getUnitRow, planUnitPool } from './toolUnits';

function planUnits(
  context: ToolPlanContext,
  match: ToolMatch,
  row: ToolRow,
  removedTools: readonly Tool[],
  pool: ImportedPool | undefined,
): UnitPlan[] {
  const { tools, unitCount } = match;
  const unitGroupKey =
    getUnitGroupKey(context.source, tools[0]) ?? (unitCount > 1 ? createRandomCode() : null);
  const createAssetNo = context.codes.createNumbering(match);
  const plans = range(unitCount).map((index) => {
    const unit = { match, index, row: getUnitRow(row, index), unitGroupKey, pool, createAssetNo };
    const tool = tools[index];
    return tool
      ? planToolUpdate(context, unit, tool)
      : planNewTool(context, unit, removedTools[index - tools.length]);
  });
  const kitLines = plans.flatMap(({ line, joinsKit }) => (line && joinsKit ? line : []));
  const kitId =
    row.kitName && kitLines.length > 0 ? context.kits.addTools(row.kitName, kitLines.length) : undefined;
  for (const line of kitLines) line.kitId = kitId;
  return plans;
}

/** Plans the tools of one row. `removedTools` return as those of its units that do not exist. */
export function planToolRow(
  context: ToolPlanContext,
  match: ToolMatch,
  removedTools: readonly Tool[],
): RowDecision & { lines: ToolImportLine[] } {
  const { t, source } = context;
  const { row, tools, unitCount } = match;
  const [tool] = tools;
  const keepsSerial =
    !!tool &&
    hasOtherSerial(row, tool) &&
    getChosenRecordId(context, row.rowNumber) !== tool.id &&
    !getImportedCells(source, tool.id).hasCell('serialNumber', row.serialNumber);
  const nearMatch = keepsSerial ? ({ recordId: tool.id, type: 'conflict' } as const) : match.nearMatch;
  const nearTool = source.getRecord('tools', nearMatch?.recordId);
  const matchNotes = compact([
    nearTool &&
      t(`console.importPlan.notes.${keepsSerial ? 'otherSerial' : tool ? 'takenAs' : 'resembles'}`, {
        name: nearTool.name,
        identifier: nearTool.assetNo,
        serialNumber: nearTool.serialNumber,
      }),
  ]);
  if (keepsSerial && !hasToolName(context, row, tool))
    return {
      action: 'refuse',
      identifier: tool.assetNo,
      detail: '',
      notes: matchNotes,
      nearMatch,
      lines: [],
    };

  const kitName = unitCount > MAX_KIT_TOOL_COUNT ? null : row.kitName;
  const pool =
    kitName || row.condition === 'retired' || hasScheduleCells(row)
      ? undefined
      : planUnitPool(context, match, removedTools);
  const appliedRow = { ...row, kitName, serialNumber: keepsSerial ? null : row.serialNumber };
  const plans = planUnits(context, match, appliedRow, removedTools, pool);
  const count = unitCount - tools.length;
  const unitNotes = [
    unitCount > 1 &&
      count > 0 &&
      t(`console.importPlan.notes.${tool ? 'moreUnits' : pool ? 'pool' : 'units'}`, { count }),
    kitName !== row.kitName &&
      t('console.importPlan.notes.kitTooSmall', { name: row.kitName, maximum: MAX_KIT_TOOL_COUNT }),
  ];
  return {
    action: !tool ? 'create' : plans.some(({ action }) => action !== 'unchanged') ? 'update' : 'unchanged',
    identifier: uniq([plans[0]?.identifier, plans.at(-1)?.identifier]).join(' … '),
    detail: uniq(plans.map(({ detail }) => detail)).join(', '),
    notes: compact([...matchNotes, ...unitNotes, ...row.notes, ...plans.flatMap(({ notes }) => notes)]),
    nearMatch,
    hasLaterEdit: plans.some(({ hasLaterEdit }) => hasLaterEdit),
    lines: plans.flatMap(({ line }) => line ?? []),
  };
}
