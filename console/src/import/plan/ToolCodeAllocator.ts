import { compact } from 'es-toolkit';

import { cleanText } from '@/console/src/import/read/cells';
import { createNumberGenerator } from '@/console/src/import/rows/generatedNumbers';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { findCodeOwnerName, listAssetNoKeys, toAliasCode } from '@/domain/tools/toolCodes';
import { assertIdentifiersUnused, type ToolDetails } from '@/domain/tools/toolDetails';
import type { Tool } from '@/domain/tools/types';

import { getImportedCells } from './CellHashes';
import { hasRowChoice, type PlanContext, type RowNote } from './importPlan';
import type { ToolMatch } from './ToolMatcher';
import { getGeneratedRowNumber, getUnitAssetNo, hasRowAssetNo } from './toolUnits';

/** Hands out asset numbers and old labels so that each code opens one tool, in the company and in the file. */
export class ToolCodeAllocator {
  /** The renumbered tools whose present number another row takes. */
  readonly displacedIds = new Set<string>();
  private readonly renumberedIds = new Set<string>();
  private readonly rowNumbersByCode = new Map<string, number[]>();
  private readonly generateAssetNo = createNumberGenerator('TL', (assetNo) =>
    [assetNo, getUnitAssetNo(assetNo, 1)].some(
      (code) =>
        this.isTaken(code) || this.context.removedSource.countRecords('tools', 'assetNoKey', code) > 0,
    ),
  );

  constructor(private readonly context: PlanContext) {}

  /** Must be called for every row before any other method. */
  addMatch(match: ToolMatch): void {
    const { source } = this.context;
    const { row, rowKey, tools } = match;
    if (hasRowChoice(this.context, row, 'skip')) return;
    for (const code of compact([row.qrCode, row.serialNumber, row.barcode, ...row.aliasCodes]))
      this.reserveCode(toAliasCode(code), row);
    if (row.isAssetNoGenerated) return;
    this.reserveCode(rowKey, row);
    for (const tool of tools.filter((candidate) => !hasRowAssetNo(source, match, candidate))) {
      if (this.context.overwritesEdits || !getImportedCells(source, tool.id).hasCell('assetNo', row.assetNo))
        this.renumberedIds.add(tool.id);
    }
  }

  /** Returns a function that gives the next unit of a row its number. `removedTool` is the one that returns as it. */
  createNumbering({ row, rowKey, unitCount, tools }: ToolMatch): (removedTool?: Tool) => string {
    const isGenerated =
      row.isAssetNoGenerated ||
      (hasRowChoice(this.context, row, 'new') &&
        this.context.source.countRecords('tools', 'assetNoKey', rowKey) > 0);
    const toRowNumber = ({ assetNo }: Tool) => getGeneratedRowNumber(assetNo) ?? assetNo;
    let rowAssetNo = isGenerated ? tools[0] && toRowNumber(tools[0]) : row.assetNo;
    // A tool that has the number without a suffix counts as the first unit.
    let unitNumber = tools[0]?.assetNoKey === normalizeCode(rowAssetNo ?? '') ? 1 : 0;
    return (removedTool) => {
      if (
        isGenerated &&
        removedTool &&
        getGeneratedRowNumber(removedTool.assetNo) &&
        !this.isTaken(removedTool.assetNo)
      ) {
        rowAssetNo ??= toRowNumber(removedTool);
        return this.reserveCode(removedTool.assetNo, row);
      }
      rowAssetNo ??= this.generateAssetNo();
      if (unitCount === 1) return rowAssetNo;
      do unitNumber += 1;
      while (this.isTaken(getUnitAssetNo(rowAssetNo, unitNumber)));
      return this.reserveCode(getUnitAssetNo(rowAssetNo, unitNumber), row);
    };
  }

  /** As the server's check, except that a number is free if this import gives its tool another. */
  assertIdentifiersFree(details: Partial<ToolDetails>, toolId: string | null): void {
    const { source } = this.context;
    const [owner] = details.assetNo
      ? source.queryRecords('tools', 'assetNoKey', normalizeCode(details.assetNo))
      : [];
    const isVacated = !!owner && this.renumberedIds.has(owner.id);
    assertIdentifiersUnused(source, isVacated ? { ...details, assetNo: undefined } : details, toolId);
    if (isVacated) this.displacedIds.add(owner.id);
  }

  /** Leaves out a label that would take over the scans of another record. */
  listNewAliases(row: ToolRow, tool: Tool | undefined, notes: RowNote[]): string[] {
    return row.aliasCodes.filter((value) => {
      const code = toAliasCode(value);
      if (code === tool?.qrCode || tool?.aliasCodes.some((alias) => cleanText(alias) === code)) return false;
      const isInOtherRow = [code, ...listAssetNoKeys(code)].some((key) =>
        this.rowNumbersByCode.get(key)?.some((rowNumber) => rowNumber !== row.rowNumber),
      );
      const isShared =
        isInOtherRow || findCodeOwnerName(this.context.source, code, tool?.id ?? null) !== undefined;
      if (isShared) notes.push({ code: 'sharedLabel', params: { value } });
      return !isShared;
    });
  }

  private isTaken(code: string): boolean {
    return (
      this.rowNumbersByCode.has(normalizeCode(code)) ||
      findCodeOwnerName(this.context.source, code, null) !== undefined
    );
  }

  private reserveCode(code: string, { rowNumber }: ToolRow): string {
    const key = normalizeCode(code);
    const rowNumbers = this.rowNumbersByCode.get(key);
    if (rowNumbers) rowNumbers.push(rowNumber);
    else this.rowNumbersByCode.set(key, [rowNumber]);
    return code;
  }
}
