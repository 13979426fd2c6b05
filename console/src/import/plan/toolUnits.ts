import { range } from 'es-toolkit';

import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { createRandomCode } from '@/console/src/randomCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import type { ImportedPool } from '@/domain/imports/importedPools';
import { MAX_POOL_UNIT_COUNT } from '@/domain/pools/poolRecords';
import type { RecordReader } from '@/domain/records/types';
import { sortByText } from '@/domain/text';
import { MAX_IDENTIFIER_LENGTH } from '@/domain/tools/toolDetails';
import type { Tool } from '@/domain/tools/types';

import type { PlanContext } from './importPlan';
import type { ToolMatch } from './ToolMatcher';

// A row with a quantity stands for that many tools, its units. They have the row's number with a suffix, and share a
// `unitGroupKey`. Only the first has the row's serial number and labels.

export const MAX_UNITS_PER_ROW = 1000;
/** The tools that quantities may add to one import, beyond one for each row. */
export const MAX_EXTRA_UNIT_COUNT = 50_000;

const UNIT_SUFFIX = /-\d+$/;
const MAX_SUFFIX_LENGTH = 7;
const GENERATED_ASSET_NO = /^(TL-\d{4,})(?:-\d+)?$/;

export function getUnitAssetNo(assetNo: string, unitNumber: number): string {
  return `${assetNo.slice(0, MAX_IDENTIFIER_LENGTH - MAX_SUFFIX_LENGTH)}-${unitNumber}`;
}

/** Returns the number that an import generated for the row of a tool with `assetNo`, if it did. */
export function getGeneratedRowNumber(assetNo: string): string | undefined {
  return GENERATED_ASSET_NO.exec(assetNo)?.[1];
}

export function getUnitGroupKey(reader: RecordReader, tool: Tool | undefined): string | null {
  return reader.getRecord('importOrigins', tool?.id)?.unitGroupKey ?? null;
}

/** Returns whether `tool` has the asset number of its row, with a suffix if it is a unit. */
export function hasRowAssetNo(
  reader: RecordReader,
  { row, rowKey, unitCount }: ToolMatch,
  tool: Tool,
): boolean {
  if (tool.assetNoKey === rowKey) return true;
  const isUnit = unitCount > 1 || getUnitGroupKey(reader, tool) !== null;
  return (
    isUnit && tool.assetNoKey.replace(UNIT_SUFFIX, '-1') === normalizeCode(getUnitAssetNo(row.assetNo, 1))
  );
}

/** Returns the cells of the unit with `index`. */
export function getUnitRow(row: ToolRow, index: number): ToolRow {
  return index === 0 ? row : { ...row, serialNumber: null, qrCode: null, aliasCodes: [] };
}

/** Finds the tool of the row's name that has the row's asset number with the suffix `unitNumber`. */
export function findNumberedUnit(
  toolReader: RecordReader,
  row: ToolRow,
  unitNumber: number,
): Tool | undefined {
  if (row.isAssetNoGenerated) return undefined;
  return toolReader
    .queryRecords('tools', 'assetNoKey', normalizeCode(getUnitAssetNo(row.assetNo, unitNumber)))
    .find((tool) => toNameKey(tool.name) === toNameKey(row.name));
}

/** Lists the tools of `toolReader` that can be further units of a row whose first unit is known. */
export function listOtherUnits(
  reader: RecordReader,
  toolReader: RecordReader,
  { row, unitCount, tools: [firstTool] }: ToolMatch,
): Tool[] {
  if (unitCount === 1 || !firstTool) return [];
  const groupTools = reader
    .queryRecords('importOrigins', 'unitGroupKey', getUnitGroupKey(reader, firstTool) ?? '')
    .flatMap(({ id }) => toolReader.getRecord('tools', id) ?? []);
  const numberedTools = range(1, unitCount + 1).flatMap(
    (number) => findNumberedUnit(toolReader, row, number) ?? [],
  );
  return [...sortByText(groupTools, (tool) => tool.assetNo), ...numberedTools];
}

/** Returns the pool of a row's new units: that of its existing units if it has any, else that of its removed ones. */
export function planUnitPool(
  { quantityMode = 'pool' }: PlanContext,
  { tools, unitCount }: ToolMatch,
  removedTools: readonly Tool[],
): ImportedPool | undefined {
  if (quantityMode !== 'pool' || unitCount === 1 || unitCount > MAX_POOL_UNIT_COUNT) return undefined;
  const findPoolId = (units: readonly Tool[]) => units.find((unit) => unit.poolId)?.poolId;
  const id = tools.length > 0 ? findPoolId(tools) : (findPoolId(removedTools) ?? crypto.randomUUID());
  return id ? { id, qrCode: createRandomCode() } : undefined;
}
