import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { createOptionalTextSchema, createParsedTextSchema, idSchema, noteSchema } from '@/domain/schemas';
import { MAX_IDENTIFIER_LENGTH } from '@/domain/tools/toolDetails';
import { parseCost } from '@/domain/tools/toolForm';
import { MAX_COST_CENTS } from '@/domain/tools/toolPurchases';

import { REPAIR_OUTCOMES } from './types';

// The forms validate with these schemas, and the operations extend them.

const costTextSchema = createParsedTextSchema(parseCost, 'moneyText');
export const repairCostSchema = z.int().min(0).max(MAX_COST_CENTS).nullable();

export const shopSendFormSchema = z.object({
  shopId: idSchema,
  ticketNumber: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  /** When the tool is expected back. */
  dueDate: calendarDateSchema,
  isUnderWarranty: z.boolean(),
  note: noteSchema,
});

export const repairCompletionFormSchema = z.object({
  outcome: z.enum(REPAIR_OUTCOMES),
  costCents: costTextSchema,
  /** The warehouse or area that the tool goes to. Ignored if it has already left the shop. */
  placeId: idSchema,
});

export const repairEditFormSchema = shopSendFormSchema
  .pick({ ticketNumber: true, isUnderWarranty: true, note: true })
  .extend({ outcome: z.enum(REPAIR_OUTCOMES).nullable(), costCents: costTextSchema });
