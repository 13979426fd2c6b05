import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema, nullableTextSchema, nullableTimestampSchema, timestampSchema } from '@/domain/schemas';
import { custodySnapshotSchema } from '@/domain/tools/custodySnapshot';

import { REPAIR_OUTCOMES } from './types';

/** One stay of a tool at a repair shop. */
export const repairs = defineCollection({
  schema: z.object({
    toolId: idSchema,
    shopId: idSchema,
    ticketNumber: nullableTextSchema,
    isUnderWarranty: z.boolean(),
    note: nullableTextSchema,
    sentAt: timestampSchema,
    /** The tool's `isDamaged` and its custody when it was sent. */
    wasDamaged: z.boolean(),
    previousCustody: custodySnapshotSchema,
    /** Null exactly while the tool's `repairId` names this record. */
    endedAt: nullableTimestampSchema,
    /** Stays null if the tool is sent again before anyone has recorded it. */
    outcome: z.enum(REPAIR_OUTCOMES).nullable(),
    costCents: z.number().nullable(),
  }),
  visibility: OFFICE,
  getClosedAt: (repair) => repair.endedAt,
  retainingRoles: CATALOG_ROLES,
  deferredRecords: 'closed',
  getName: (repair, reader): string | undefined => reader.getRecord('tools', repair.toolId)?.name,
});
