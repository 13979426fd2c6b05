import { compact, minBy, pick, union, without } from 'es-toolkit';

import { createFailure, type ErrorCode, type Failure } from '@/domain/operations/errors';
import { listPhotoSources } from '@/domain/photos/photos';
import type { RecordFields, RecordReader, Timestamp } from '@/domain/records/types';
import { getDamageReport, getMissingReport, getMovedAt } from '@/domain/tools/custodyMarks';
import { MAX_ALIAS_COUNT, toAliasCode } from '@/domain/tools/toolCodes';
import { isUnretired } from '@/domain/tools/toolRecords';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

export type ToolField = keyof RecordFields<'tools'>;

export const CUSTODY_FIELDS = [
  'status',
  'holderUserId',
  'lastHolderUserId',
  'expectedPlaceId',
  'dueDate',
  'lastMove',
  'missingReport',
  'custodyOperationId',
  'preDamageOperationIds',
  'custodyChangedByUserId',
  'custodyChangedAt',
] as const satisfies ToolField[];

export const DAMAGE_FIELDS = [
  'isDamaged',
  'damageReport',
  'damageReporterIds',
  'damageReportCount',
] as const satisfies ToolField[];

/** The survivor takes a group from the duplicate if it has no value in any field of it. */
export const FILLED_FIELD_GROUPS: readonly (readonly ToolField[])[] = [
  ['category'],
  ['make'],
  ['model'],
  ['notes'],
  ['serialNumber'],
  ['barcode'],
  ['nfcUid'],
  ['bleTagId', 'bleBatteryMillivolts'],
  ['kitId'],
  ['photoUrl'],
  ['rentalVendor', 'offRentDate'],
];

/** Lists the codes that open `tool`, in the form of aliases. */
export function listToolCodes(tool: Tool): string[] {
  return [tool.qrCode, toAliasCode(tool.assetNo), ...tool.aliasCodes];
}

/** Returns when `tool` last changed hands. A missing report takes it from its holder, but is no such change. */
function getHandedOverAt(tool: Tool): Timestamp {
  const movedAt = getMovedAt(tool);
  return movedAt === getMissingReport(tool)?.at ? (tool.lastMove?.from?.since ?? 0) : movedAt;
}

/** Returns the one of the two whose custody is later. A retired record has none. */
export function pickLaterCustody(survivor: Tool, duplicate: Tool): Tool {
  if (isUnretired(survivor) !== isUnretired(duplicate)) return isUnretired(survivor) ? survivor : duplicate;
  return getHandedOverAt(duplicate) > getHandedOverAt(survivor) ? duplicate : survivor;
}

/** Returns `survivor` as it is after the merge, without what derives from other records. */
export function mergeToolFields(reader: RecordReader, survivor: Tool, duplicate: Tool): Tool {
  const pickLater = (field: 'lastSeenAt' | 'lastSeenPlaceAt') =>
    (duplicate[field] ?? 0) > (survivor[field] ?? 0) ? duplicate : survivor;
  const blankFields = FILLED_FIELD_GROUPS.filter((group) => group.every((field) => !survivor[field])).flat();
  const tool: Tool = {
    ...survivor,
    ...pick(duplicate, blankFields),
    ...pick(pickLaterCustody(survivor, duplicate), CUSTODY_FIELDS),
    ...pick(pickLater('lastSeenAt'), ['lastSeenAt', 'lastSeenLat', 'lastSeenLng']),
    ...pick(pickLater('lastSeenPlaceAt'), ['lastSeenPlaceAt', 'lastSeenPlaceId']),
    isDamaged: survivor.isDamaged || duplicate.isDamaged,
    damageReport: minBy(compact([survivor, duplicate].map(getDamageReport)), (report) => report.at) ?? null,
    damageReporterIds: union(survivor.damageReporterIds, duplicate.damageReporterIds),
    // A late repair that saw only one record must not clear the damage of the other.
    damageReportCount:
      survivor.isDamaged && duplicate.isDamaged
        ? survivor.damageReportCount + duplicate.damageReportCount + 1
        : (duplicate.isDamaged ? duplicate : survivor).damageReportCount,
    repairId: survivor.repairId ?? duplicate.repairId,
    aliasCodes: without(union(survivor.aliasCodes, listToolCodes(duplicate)), survivor.qrCode),
    pendingPhotos: (listPhotoSources(survivor).length > 0 ? survivor : duplicate).pendingPhotos,
  };
  return {
    ...tool,
    status: deriveToolStatus(reader, tool, tool.status),
    kitId: isUnretired(tool) ? tool.kitId : null,
  };
}

function getToolMergeError(tool: Tool, otherTool: Tool): ErrorCode | null {
  if (tool.status === 'in_transit') return 'tool_being_transferred';
  if (tool.poolId) return 'tool_in_pool';
  if (tool.vendorReturn) return 'merge_rental_returned';
  return tool.repairId && otherTool.repairId ? 'merge_repair_open' : null;
}

/** Returns why two distinct tools cannot be merged, or null. */
export function getMergeFailure(reader: RecordReader, survivor: Tool, duplicate: Tool): Failure | null {
  for (const tool of [survivor, duplicate]) {
    const errorCode = getToolMergeError(tool, tool === survivor ? duplicate : survivor);
    if (errorCode) return createFailure(errorCode, { toolName: `${tool.name} (${tool.assetNo})` });
  }
  return mergeToolFields(reader, survivor, duplicate).aliasCodes.length > MAX_ALIAS_COUNT
    ? createFailure('too_many_labels', { maximum: MAX_ALIAS_COUNT })
    : null;
}
