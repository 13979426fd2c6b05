import { dropWhile, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';

import { priceTextSchema } from './amounts';

/** The rows of a price field. They parse to sorted entries, without blank new rows before the first price. */
export const priceRowsSchema = z
  .array(z.object({ effectiveDate: calendarDateSchema, amountCents: priceTextSchema, isStored: z.boolean() }))
  .superRefine((rows, context) => {
    const dates = rows.map((row) => row.effectiveDate);
    const index = dates.findIndex((date, dateIndex) => dates.indexOf(date) !== dateIndex);
    if (index >= 0)
      context.addIssue({
        code: 'custom',
        path: [index, 'effectiveDate'],
        params: { messageKey: 'duplicatePriceDate' },
      });
  })
  .transform((rows) =>
    dropWhile(sortBy(rows, ['effectiveDate']), (row) => row.amountCents === null && !row.isStored).map(
      ({ effectiveDate, amountCents }) => ({ effectiveDate, amountCents }),
    ),
  );

export type PriceRow = z.input<typeof priceRowsSchema>[number];
