import { difference } from 'es-toolkit';
import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { OperationOutcome } from '@/domain/operations/types';
import { CATALOG_ROLES } from '@/domain/roles';
import { createIdListSchema, idSchema, nameSchema } from '@/domain/schemas';
import { copyPoolDayRates, startPoolDayRates } from '@/domain/tools/dayRates';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';
import type { Tool } from '@/domain/tools/types';

import { addPoolUnit, listPoolUnits, MAX_POOL_UNIT_COUNT } from './poolRecords';

export const poolDetailsSchema = z.object({ name: nameSchema });

const changedUnitIdsSchema = z.array(idSchema).max(MAX_POOL_UNIT_COUNT).default([]);

function addUnits(context: OperationContext, poolId: string, toolIds: string[]): OperationOutcome {
  return applyLines(context, toolIds, String, (toolId) => {
    if (context.requireRecord('tools', toolId).poolId !== poolId) startPoolDayRates(context, toolId, poolId);
    addPoolUnit(context, poolId, toolId);
  });
}

function releaseUnits(context: OperationContext, units: Tool[]): void {
  for (const unit of units) {
    copyPoolDayRates(context, unit);
    context.updateRecord('tools', unit.id, { poolId: null });
  }
}

/** Makes existing tools a pool. They keep their custody, history, numbers and labels. */
const createPool = defineOperation({
  schema: poolDetailsSchema.extend({
    qrCode: labelCodeSchema,
    toolIds: createIdListSchema(MAX_POOL_UNIT_COUNT),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ toolIds }) => toRecordKeys('tools', toolIds),
  applyPayload(context, { toolIds, ...fields }) {
    assertLabelCodeUnused(context, fields.qrCode);
    const pool = context.createRecord('pools', { ...fields, toolIds: [], isDissolved: false });
    return addUnits(context, pool.id, toolIds);
  },
});

/** Takes differences instead of the whole unit list, so that concurrent edits of one pool both survive. */
const updatePool = defineOperation({
  schema: poolDetailsSchema.partial().extend({
    ...EDIT_FIELDS,
    poolId: idSchema,
    addedToolIds: changedUnitIdsSchema,
    removedToolIds: changedUnitIdsSchema,
  }),
  roles: CATALOG_ROLES,
  listReads: ({ poolId, addedToolIds }) => [
    ...toRecordKeys('pools', [poolId]),
    ...toRecordKeys('tools', addedToolIds),
  ],
  applyPayload(context, { poolId, addedToolIds, removedToolIds, ...edit }) {
    const pool = context.requireRecord('pools', poolId);
    releaseUnits(
      context,
      listPoolUnits(context, poolId).filter(({ id }) => removedToolIds.includes(id)),
    );
    context.updateRecord('pools', poolId, { toolIds: difference(pool.toolIds, removedToolIds) });
    const { rejectedLines } = addUnits(context, poolId, addedToolIds);
    const { name } = applyEdit(context, 'pools', poolId, edit);
    // Search and notifications use the units' names, so those that share the pool's name follow it.
    for (const unit of name ? listPoolUnits(context, poolId) : [])
      if (unit.poolId && unit.name === pool.name) applyEdit(context, 'tools', unit.id, { name });
    return { rejectedLines };
  },
});

/** Undoes `createPool`. Each tool stays where its record is. */
const dissolvePool = defineOperation({
  schema: z.object({ poolId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ poolId }) => toRecordKeys('pools', [poolId]),
  applyPayload(context, { poolId }) {
    context.updateRecord('pools', poolId, { isDissolved: true });
    releaseUnits(context, listPoolUnits(context, poolId));
  },
});

export const poolOperations = { createPool, updatePool, dissolvePool };
