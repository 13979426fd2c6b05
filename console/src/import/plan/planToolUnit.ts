import { uniqBy } from 'es-toolkit';

import { ImportError } from '@/console/src/import/importIssues';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { createRandomCode } from '@/console/src/randomCodes';
import { createEdit } from '@/domain/editedFields';
import { isUnmoved } from '@/domain/imports/importedCustody';
import type { ImportedPool } from '@/domain/imports/importedPools';
import { getImportedToolId, type ToolImportLine } from '@/domain/imports/importTools';
import { deriveRecordId } from '@/domain/records/recordIds';
import { assertLabelCodeUnused, MAX_ALIAS_COUNT, toAliasCode } from '@/domain/tools/toolCodes';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import type { PlanContext, RowDecision } from './importPlan';
import { RowComparison } from './RowComparison';
import { compareToolCells } from './toolCells';
import type { ToolCodeAllocator } from './ToolCodeAllocator';
import { planCustodyChange, planNewCustody, rememberCustodyCells } from './toolCustody';
import type { ToolMatch } from './ToolMatcher';
import { hasRowAssetNo } from './toolUnits';

export interface ToolPlanContext extends PlanContext {
  codes: ToolCodeAllocator;
  /** Whether any row of the file has a holder, a place or a status. */
  hasCustodyCells: boolean;
}

/** One of the tools that a row stands for. */
export interface ToolUnit {
  match: ToolMatch;
  index: number;
  /** The cells that apply to this unit. */
  row: ToolRow;
  unitGroupKey: string | null;
  /** The pool that it joins if it is new. */
  pool: ImportedPool | undefined;
  createAssetNo(removedTool?: Tool): string;
}

export interface UnitPlan extends RowDecision {
  /** Also set for an unchanged tool whose cells are to be remembered. */
  line?: ToolImportLine;
  joinsKit?: boolean;
}

function createMemory({ match, index, unitGroupKey }: ToolUnit, { cells }: RowComparison) {
  return { rowKey: index === 0 ? match.rowKey : null, cellHashes: cells.toString(), unitGroupKey };
}

/** Returns the key from which a unit's ID derives, so that two people who import one file create it once. */
function deriveIdKey({ source, removedSource }: PlanContext, { match, index }: ToolUnit): string {
  let key = index === 0 ? match.rowKey : deriveRecordId(match.rowKey, 'units', index);
  while ([source, removedSource].some((reader) => reader.getRecord('tools', getImportedToolId(key))))
    key = deriveRecordId(key, 'tools');
  return key;
}

/** Plans a new tool, which takes the ID and the labels of `removedTool`. */
export function planNewTool(
  context: ToolPlanContext,
  unit: ToolUnit,
  removedTool: Tool | undefined,
): UnitPlan {
  const { source, codes } = context;
  const { row } = unit;
  const name = row.name || unit.match.tools[0]?.name;
  if (!name) throw new ImportError('missingName');
  const comparison = new RowComparison(context);
  const cells = compareToolCells(context, comparison, row);
  const details = { ...cells.details, name, assetNo: unit.createAssetNo(removedTool) };
  codes.assertIdentifiersFree(details, null);
  if (row.qrCode) assertLabelCodeUnused(source, row.qrCode);
  const { custody = {}, detail, notes } = planNewCustody(context, row);
  rememberCustodyCells(context, row, comparison);
  comparison.cells
    .setCell('assetNo', row.isAssetNoGenerated ? null : row.assetNo)
    .setCell('kitName', row.kitName);
  const aliasCodes = [
    ...codes.listNewAliases(row, undefined, notes),
    ...(removedTool
      ? codes.listNewAliases({ ...row, aliasCodes: removedTool.aliasCodes }, undefined, [])
      : []),
  ];
  const line: ToolImportLine = {
    details,
    purchase: cells.purchase,
    schedules: cells.schedules,
    custody,
    rowKey: row.isAssetNoGenerated && !removedTool ? deriveIdKey(context, unit) : undefined,
    removedId: removedTool?.id,
    pool: unit.pool,
    qrCode: row.qrCode ?? removedTool?.qrCode ?? createRandomCode(),
    aliasCodes: uniqBy(aliasCodes, toAliasCode).slice(0, MAX_ALIAS_COUNT),
    memory: createMemory(unit, comparison),
  };
  const joinsKit = !!row.kitName && custody.condition !== 'retired';
  return { action: 'create', identifier: details.assetNo, detail, notes, line, joinsKit };
}

export function planToolUpdate(context: ToolPlanContext, unit: ToolUnit, tool: Tool): UnitPlan {
  const { t, source, codes } = context;
  const { row } = unit;
  const comparison = new RowComparison(context, tool.id);
  const isRenumbered = comparison.compareCell(
    'assetNo',
    row.isAssetNoGenerated ? null : row.assetNo,
    tool.assetNo,
    {
      isEquivalent: hasRowAssetNo(source, unit.match, tool),
      stamp: tool.editStamps?.assetNo,
    },
  );
  const { details, purchase, schedules } = compareToolCells(context, comparison, row, tool);
  const hasNewValues = isRenumbered || Object.keys(details).length > 0 || !!purchase || !!schedules;
  if (!isUnretired(tool) && !isUnmoved(tool)) {
    const notes = hasNewValues ? [t('console.importPlan.notes.retiredKept')] : [];
    return { action: 'unchanged', identifier: tool.assetNo, detail: t('toolStatuses.retired'), notes };
  }
  const changes = { ...details, ...(isRenumbered && { assetNo: unit.createAssetNo() }) };
  codes.assertIdentifiersFree(changes, tool.id);
  const kitName = source.getRecord('kits', tool.kitId)?.name ?? '';
  const joinsKit =
    isUnretired(tool) &&
    !tool.poolId &&
    comparison.compareCell('kitName', row.kitName, kitName, {
      isEquivalent: toNameKey(row.kitName ?? '') === toNameKey(kitName),
      stamp: tool.editStamps?.kitId,
    });
  const {
    custody,
    detail,
    notes: custodyNotes,
  } = planCustodyChange(context, row, tool, comparison, context.hasCustodyCells);
  const notes = [...comparison.notes, ...custodyNotes];
  const aliasCodes = codes.listNewAliases(row, tool, notes);
  const isChanged = hasNewValues || aliasCodes.length > 0 || !!custody || joinsKit;

  const memory = createMemory(unit, comparison);
  const origin = source.getRecord('importOrigins', tool.id);
  const isRemembered =
    memory.cellHashes === origin?.cellHashes &&
    memory.rowKey === origin.rowKey &&
    memory.unitGroupKey === origin.unitGroupKey;
  const edit = createEdit(changes, tool);
  const line: ToolImportLine = {
    toolId: tool.id,
    changes: { ...edit, seenValues: { ...edit.seenValues, kitId: tool.kitId } },
    purchase,
    schedules,
    aliasCodes,
    custody: custody ?? {},
    replacesCustody: !!custody,
    memory,
  };
  return {
    action: isChanged ? 'update' : 'unchanged',
    identifier: changes.assetNo ?? tool.assetNo,
    detail,
    notes,
    hasLaterEdit: comparison.hasLaterEdit,
    line: isChanged || !isRemembered ? line : undefined,
    joinsKit,
  };
}
