import { z } from 'zod';

import { listDateReadings, type DateOrder } from '@/domain/dateText';
import { parseMoney } from '@/domain/money';
import { priceTextSchema } from '@/domain/prices/amounts';
import { priceRowsSchema } from '@/domain/prices/priceForm';
import {
  createOptionalTextSchema,
  createParsedTextSchema,
  MAX_NAME_LENGTH,
  noteSchema,
  textSchema,
  typedTextSchema,
} from '@/domain/schemas';

import { MAX_REGISTERED_UNIT_COUNT } from './registerTool';
import { toolDetailsSchema } from './toolDetails';
import { MAX_COST_CENTS } from './toolPurchases';

export const RENTAL_TERM_FIELDS = ['rentalVendor', 'offRentDate'] as const;
export const RENTAL_FORM_FIELDS = [...RENTAL_TERM_FIELDS, 'dayRateCents'] as const;

export const unitCountSchema = typedTextSchema
  .refine((text) => /^[1-9]\d*$/.test(text) && Number(text) <= MAX_REGISTERED_UNIT_COUNT, {
    params: { messageKey: 'unitCount', maximum: MAX_REGISTERED_UNIT_COUNT },
  })
  .transform(Number);

export function parseCost(text: string): number | null {
  const cents = parseMoney(text);
  return cents !== null && cents <= MAX_COST_CENTS ? cents : null;
}

/** The texts of the app's and the console's tool form. */
export function createToolFormSchema(dateOrder: DateOrder) {
  const dateSchema = createParsedTextSchema(
    (text) => listDateReadings(text, dateOrder)[0] ?? null,
    'dateText',
  );
  return toolDetailsSchema
    .extend({
      unitCount: unitCountSchema,
      costCents: createParsedTextSchema(parseCost, 'moneyText'),
      purchaseDate: dateSchema,
      vendor: createOptionalTextSchema(MAX_NAME_LENGTH),
      warrantyEndDate: dateSchema,
      extraFields: z.array(z.object({ name: textSchema, value: noteSchema, seenValue: textSchema })),
      rentalVendor: createOptionalTextSchema(MAX_NAME_LENGTH),
      offRentDate: dateSchema,
      dayRateCents: priceTextSchema,
      /** The dated day rates, which the console edits in place of `dayRateCents`. */
      prices: priceRowsSchema,
    })
    .superRefine((values, context) => {
      if (RENTAL_FORM_FIELDS.every((field) => values[field] === null)) return;
      const field = RENTAL_TERM_FIELDS.find((candidate) => values[candidate] === null);
      if (field) context.addIssue({ code: 'custom', path: [field], params: { messageKey: 'rentalTerms' } });
    });
}

export type ToolFormTexts = z.input<ReturnType<typeof createToolFormSchema>>;
export type ToolFormValues = z.output<ReturnType<typeof createToolFormSchema>>;
