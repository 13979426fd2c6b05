import { z } from 'zod';

import { changeCustody } from '@/domain/custody/custodyState';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { getIdPrefix, getIdSeed } from '@/domain/records/recordIds';
import { canHoldTools } from '@/domain/roles';
import { idSchema, noteSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { getCustodyStamp, recordToolEvent } from '@/domain/tools/toolRecords';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import type { Tool, ToolEventType } from '@/domain/tools/types';

/** The `custodyOperationId` of a tool whose custody only imports have set. */
export const IMPORTED_CUSTODY_ID = 'imported';

export const TOOL_CONDITIONS = ['damaged', 'missing', 'retired'] as const;
export type ToolCondition = (typeof TOOL_CONDITIONS)[number];

const CONDITION_EVENT_TYPES: Record<ToolCondition, { start: ToolEventType; end: ToolEventType }> = {
  damaged: { start: 'damaged', end: 'repaired' },
  missing: { start: 'missing', end: 'found' },
  retired: { start: 'retire', end: 'reinstate' },
};

export const importedCustodySchema = z.object({
  holderUserId: idSchema.optional(),
  placeId: idSchema.optional(),
  condition: z.enum(TOOL_CONDITIONS).optional(),
  /** The cells that the other fields do not express, for the tool's history. */
  note: noteSchema,
});
type ImportedCustody = z.output<typeof importedCustodySchema>;

export function getToolCondition({ status }: Tool): ToolCondition | undefined {
  return TOOL_CONDITIONS.find((condition) => condition === status);
}

/** Returns whether custody is still what an import, or the operation that created the tool, has set. */
export function isUnmoved(tool: Tool): boolean {
  if (tool.preDamageOperationIds.length > 0) return false;
  if (tool.custodyOperationId === IMPORTED_CUSTODY_ID) return true;
  return tool.id.startsWith(
    getIdPrefix(getIdSeed(tool.custodyChangedByUserId, tool.custodyOperationId), 'tools'),
  );
}

/** Returns the state that the field's operations would have produced. `currentHolderId` may have been disabled. */
export function getImportedCustody(
  context: OperationContext,
  { holderUserId, placeId, condition }: ImportedCustody,
  currentHolderId: string | null = null,
) {
  if (placeId) context.requireRecord('places', placeId);
  if (
    holderUserId &&
    holderUserId !== currentHolderId &&
    !canHoldTools(context.getRecord('users', holderUserId))
  )
    throw new OperationError('receiver_unavailable');
  const custody = {
    isDamaged: condition === 'damaged',
    pendingLineId: null,
    holderUserId: condition === 'missing' || condition === 'retired' ? null : (holderUserId ?? null),
    expectedPlaceId: condition === 'retired' ? null : (placeId ?? null),
  };
  const responsibleUserId = holderUserId ?? getResponsibleUserId(context, custody);
  return {
    ...getCustodyStamp(context),
    ...custody,
    // The same for every import, so that a transfer that an offline phone has made meanwhile still applies.
    custodyOperationId: IMPORTED_CUSTODY_ID,
    status: deriveToolStatus(context, custody, condition),
    lastHolderUserId: condition === 'missing' ? responsibleUserId : null,
  } satisfies Partial<Tool>;
}

export function recordImportEvent(
  context: OperationContext,
  toolId: string,
  type: ToolEventType,
  { holderUserId, placeId, note }: ImportedCustody,
): void {
  recordToolEvent(context, toolId, type, { toUserId: holderUserId ?? null, placeId: placeId ?? null, note });
}

/** Gives an unmoved tool the holder, place and condition of its row. */
export function replaceImportedCustody(
  context: OperationContext,
  tool: Tool,
  custody: ImportedCustody,
): void {
  const changes = getImportedCustody(context, custody, tool.holderUserId ?? tool.lastHolderUserId);
  const [previousCondition, { condition }] = [getToolCondition(tool), custody];
  const isInSameLocation =
    changes.holderUserId === tool.holderUserId && changes.expectedPlaceId === tool.expectedPlaceId;
  if (isInSameLocation && condition === previousCondition) return;
  changeCustody(context, tool.id, changes);
  if (condition === previousCondition) recordImportEvent(context, tool.id, 'transfer', custody);
  else if (condition) recordImportEvent(context, tool.id, CONDITION_EVENT_TYPES[condition].start, custody);
  else if (previousCondition)
    recordImportEvent(context, tool.id, CONDITION_EVENT_TYPES[previousCondition].end, custody);
}
