import { compact, pick } from 'es-toolkit';

import type { ImportIssue } from '@/console/src/import/importIssues';
import { cleanText } from '@/console/src/import/read/cells';
import { createNumberGenerator } from '@/console/src/import/rows/generatedNumbers';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { createRandomCode } from '@/console/src/randomCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getToolLocationName } from '@/domain/custody/destinations';
import { isUnmoved } from '@/domain/imports/importedCustody';
import { MAX_TOOL_LINE_COUNT, type ToolImportLine } from '@/domain/imports/importTools';
import {
  assertLabelCodeUnused,
  findCodeOwnerName,
  listAssetNoKeys,
  toAliasCode,
} from '@/domain/tools/toolCodes';
import { assertIdentifiersUnused } from '@/domain/tools/toolDetails';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { describeChanges, pickChangedFields } from './changedFields';
import { groupByKey } from './groupByKey';
import { createHolderLookup } from './holders';
import {
  packLines,
  previewRow,
  type PlanContext,
  type PlannedLine,
  type RecordPlan,
  type RowDecision,
} from './importPlan';
import { KitResolver } from './KitResolver';
import { matchTools } from './matchTools';

const DETAIL_FIELDS = ['name', 'category', 'serialNumber', 'barcode'] as const;

/** Lists the codes by which a scan would open the row's tool. */
function listRowCodes(row: ToolRow): string[] {
  const otherCodes = compact([row.qrCode, row.serialNumber, row.barcode, ...row.aliasCodes]);
  return [...(row.isAssetNoGenerated ? [] : [normalizeCode(row.assetNo)]), ...otherCodes.map(toAliasCode)];
}

export function planTools(context: PlanContext, rows: readonly ToolRow[]): RecordPlan {
  const { t, source, places } = context;
  const listHolders = createHolderLookup(source);
  const { matches, nameMatchCount } = matchTools(context, rows, listHolders);
  const kits = new KitResolver(source);
  const fileCodes = groupByKey(
    rows.flatMap((row) => listRowCodes(row).map((code) => ({ code, rowNumber: row.rowNumber }))),
    ({ code }) => code,
  );
  const generateAssetNo = createNumberGenerator(
    'TL',
    (assetNo) => fileCodes.has(assetNo) || findCodeOwnerName(source, assetNo, null) !== undefined,
  );
  const lines: PlannedLine<ToolImportLine>[] = [];

  /** Leaves out a label that would take over the scans of another record. */
  function listNewAliases(row: ToolRow, tool: Tool | undefined, notes: ImportIssue[]): string[] {
    return row.aliasCodes.filter((value) => {
      const code = toAliasCode(value);
      if (code === tool?.qrCode || tool?.aliasCodes.some((alias) => cleanText(alias) === code)) return false;
      const isInOtherRow = [code, ...listAssetNoKeys(code)].some((key) =>
        fileCodes.get(key)?.some(({ rowNumber }) => rowNumber !== row.rowNumber),
      );
      const isShared = isInOtherRow || findCodeOwnerName(source, code, tool?.id ?? null) !== undefined;
      if (isShared) notes.push({ code: 'sharedLabel', params: { value } });
      return !isShared;
    });
  }

  function findHolder(row: ToolRow, notes: ImportIssue[]) {
    const holders = listHolders(row);
    const value = row.holderName ?? row.holderEmail;
    if (holders.length === 1 || !value) return holders[0];
    notes.push({ code: holders.length === 0 ? 'unknownHolder' : 'ambiguousHolder', params: { value } });
    return undefined;
  }

  function hasFileCustody(row: ToolRow, tool: Tool): boolean {
    if (row.condition && row.condition !== tool.status) return false;
    if (row.holderName ?? row.holderEmail)
      return listHolders(row).some((user) => user.id === tool.holderUserId);
    return (
      !row.placeName || places.listMatchingPlaces(row.placeName).some(({ id }) => id === tool.expectedPlaceId)
    );
  }

  function planNewTool(row: ToolRow, rowKey: string | undefined): RowDecision {
    const notes = [...row.notes];
    const details = { ...pick(row, DETAIL_FIELDS), assetNo: rowKey ? generateAssetNo() : row.assetNo };
    assertIdentifiersUnused(source, details, null);
    if (row.qrCode) assertLabelCodeUnused(source, row.qrCode);
    const holder = findHolder(row, notes);
    const isInService = row.condition !== 'retired';
    const defaultPlace =
      !holder && isInService && row.condition !== 'missing' ? places.defaultPlace : undefined;
    const place = row.placeName ? places.requirePlace(row.placeName) : defaultPlace;
    const line: ToolImportLine = {
      details,
      rowKey,
      qrCode: row.qrCode ?? createRandomCode(),
      aliasCodes: listNewAliases(row, undefined, notes),
      kitId: row.kitName && isInService ? kits.addTool(row.kitName) : undefined,
      custody: { holderUserId: holder?.id, placeId: place?.id, condition: row.condition ?? undefined },
    };
    lines.push({ line, rowNumbers: [row.rowNumber] });
    const detail = [holder?.displayName ?? place?.label, row.condition && t(`toolStatuses.${row.condition}`)];
    return {
      action: 'create',
      identifier: details.assetNo,
      detail: detail.filter(Boolean).join(' · '),
      notes,
    };
  }

  function planUpdate(row: ToolRow, tool: Tool): RowDecision {
    const identifier = tool.assetNo;
    if (!isUnretired(tool))
      return { action: 'unchanged', identifier, detail: t('toolStatuses.retired'), notes: [] };
    const notes: ImportIssue[] = [];
    const changes = pickChangedFields(row, tool, DETAIL_FIELDS);
    assertIdentifiersUnused(source, changes, tool.id);
    const holder =
      tool.status === 'available' && isUnmoved(tool) && !row.condition ? findHolder(row, notes) : undefined;
    if (!holder && notes.length === 0 && !hasFileCustody(row, tool)) notes.push({ code: 'custodyKept' });
    notes.unshift(...describeChanges(t, changes, tool));
    const aliasCodes = listNewAliases(row, tool, notes);
    const currentKitKey = toNameKey(source.getRecord('kits', tool.kitId)?.name ?? '');
    const newKitName = row.kitName && toNameKey(row.kitName) !== currentKitKey ? row.kitName : undefined;
    const isChanged = Object.keys(changes).length + aliasCodes.length > 0 || !!holder || !!newKitName;
    if (isChanged) {
      const kitId = newKitName && kits.addTool(newKitName);
      const edit = {
        ...changes,
        seenValues: pick(tool, [...DETAIL_FIELDS.filter((field) => field in changes), 'kitId']),
      };
      const line = {
        toolId: tool.id,
        changes: edit,
        aliasCodes,
        kitId,
        custody: { holderUserId: holder?.id },
      };
      lines.push({ line, rowNumbers: [row.rowNumber] });
    }
    const detail = holder?.displayName ?? getToolLocationName(source, tool);
    return { action: isChanged ? 'update' : 'unchanged', identifier, detail, notes };
  }

  return {
    rows: matches.map(({ row, rowKey, tool }) =>
      previewRow(t, row.rowNumber, row.name, () => (tool ? planUpdate(row, tool) : planNewTool(row, rowKey))),
    ),
    operations: packLines('importTools', lines, MAX_TOOL_LINE_COUNT),
    newKitNames: kits.newKitNames,
    nameMatchCount,
  };
}
