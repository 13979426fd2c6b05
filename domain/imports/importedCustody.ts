import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { canHoldTools } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { getCustodyStamp } from '@/domain/tools/toolRecords';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

/** The `custodyOperationId` of a tool that an import created without a holder, until its custody first changes. */
export const UNASSIGNED_CUSTODY_ID = 'imported';

export const TOOL_CONDITIONS = ['damaged', 'missing', 'retired'] as const;
export type ToolCondition = (typeof TOOL_CONDITIONS)[number];

export const importedCustodySchema = z.object({
  holderUserId: idSchema.optional(),
  placeId: idSchema.optional(),
  condition: z.enum(TOOL_CONDITIONS).optional(),
});

/** A later import may name the holder of an available tool whose custody nobody has changed. */
export function canAssignHolder(tool: Tool): boolean {
  return tool.custodyOperationId === UNASSIGNED_CUSTODY_ID && tool.status === 'available' && !tool.isDamaged;
}

/** Returns the state that the field's operations would have produced. A held tool has no expected place. */
export function getImportedCustody(
  context: OperationContext,
  { holderUserId, placeId, condition }: z.output<typeof importedCustodySchema>,
) {
  if (placeId) context.requireRecord('places', placeId);
  if (holderUserId && !canHoldTools(context.getRecord('users', holderUserId)))
    throw new OperationError('receiver_unavailable');
  const isHeld = !!holderUserId && condition !== 'missing' && condition !== 'retired';
  const custody = {
    isDamaged: condition === 'damaged',
    pendingLineId: null,
    holderUserId: isHeld ? holderUserId : null,
    expectedPlaceId: isHeld || condition === 'retired' ? null : (placeId ?? null),
  };
  const responsibleUserId = holderUserId ?? getResponsibleUserId(context, custody);
  return {
    ...getCustodyStamp(context),
    ...custody,
    status: deriveToolStatus(context, custody, condition),
    lastHolderUserId: condition === 'missing' ? responsibleUserId : null,
  } satisfies Partial<Tool>;
}
