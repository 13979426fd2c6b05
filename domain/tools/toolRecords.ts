import { normalizeCode } from '@/domain/codes/normalizeCode';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordFields, Timestamp } from '@/domain/records/types';

import { getCustodyAt } from './custodyMarks';
import { toAliasCode } from './toolCodes';
import type { Tool, ToolEvent, ToolEventType } from './types';

type RequiredToolField =
  | 'companyId'
  | 'assetNo'
  | 'name'
  | 'qrCode'
  | 'custodyOperationId'
  | 'custodyChangedByUserId'
  | 'custodyChangedAt';

/** Returns the fields of a new, available tool. */
export function createToolFields(
  fields: Pick<Tool, RequiredToolField> & Partial<RecordFields<'tools'>>,
): RecordFields<'tools'> {
  return {
    assetNoKey: normalizeCode(fields.assetNo),
    category: '',
    make: null,
    model: null,
    notes: null,
    serialNumber: null,
    barcode: null,
    nfcUid: null,
    bleTagId: null,
    bleBatteryMillivolts: null,
    kitId: null,
    poolId: null,
    lastDeparture: null,
    photoUrl: null,
    pendingPhotos: [],
    status: 'available',
    isDamaged: false,
    damageReporterIds: [],
    damageReportCount: 0,
    preDamageOperationIds: [],
    holderUserId: null,
    lastHolderUserId: null,
    expectedPlaceId: null,
    dueDate: null,
    repairId: null,
    rentalVendor: null,
    offRentDate: null,
    vendorReturn: null,
    pendingLineId: null,
    requesterIds: [],
    lastMove: null,
    missingReport: null,
    damageReport: null,
    retiredAt: null,
    registeredAt: null,
    hasOwnSchedules: false,
    inspectionStates: [],
    lastSeenLat: null,
    lastSeenLng: null,
    lastSeenAt: null,
    lastSeenPlaceId: null,
    lastSeenPlaceAt: null,
    ...fields,
    aliasCodes: (fields.aliasCodes ?? []).map(toAliasCode),
  };
}

export function getCustodyStamp(context: OperationContext) {
  return {
    custodyOperationId: context.clientId,
    preDamageOperationIds: [],
    custodyChangedByUserId: context.user.id,
    custodyChangedAt: context.occurredAt,
  };
}

export function isUnretired(tool: Tool): boolean {
  return tool.status !== 'retired';
}

/** Returns a tool for a catalogue change. A retired tool can only be reinstated. */
export function requireUnretiredTool(context: OperationContext, toolId: string): Tool {
  const tool = context.requireRecord('tools', toolId);
  if (!isUnretired(tool)) throw new OperationError('tool_retired', { toolName: tool.name });
  return tool;
}

/** The event takes the tool's custody as it is now, so the event of a move is recorded after the move. */
export function recordToolEvent(
  context: OperationContext,
  toolId: string,
  type: ToolEventType,
  details: Partial<RecordFields<'toolEvents'>> = {},
): ToolEvent {
  return context.createRecord('toolEvents', {
    toolId,
    type,
    userId: context.user.id,
    toUserId: null,
    placeId: null,
    reasonCode: null,
    note: null,
    dueDate: null,
    failedInspectionNames: [],
    overdueInspectionNames: [],
    countId: null,
    signatureId: null,
    witnessUserId: null,
    custody: getCustodyAt(context, context.requireRecord('tools', toolId), context.occurredAt),
    photoUrls: [],
    pendingPhotos: [],
    occurredAt: context.occurredAt,
    at: context.now,
    ...details,
  });
}

/** Returns the changes that record `tool` at `placeId`. An older observation never replaces a newer one. */
export function getSeenAtPlaceChanges(tool: Tool, placeId: string, seenAt: Timestamp): Partial<Tool> {
  return seenAt < (tool.lastSeenPlaceAt ?? 0) ? {} : { lastSeenPlaceId: placeId, lastSeenPlaceAt: seenAt };
}
