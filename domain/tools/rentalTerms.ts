import { z } from 'zod';

import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyWholeEdit, listEditConflicts } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { priceCentsSchema } from '@/domain/prices/amounts';
import { getOperationDate, getPriceCents, setPrice } from '@/domain/prices/priceHistory';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '@/domain/schemas';

import { recordToolEvent } from './toolRecords';
import type { Tool } from './types';

/** An absent field keeps its value. Null in both `rentalVendor` and `offRentDate` makes the tool the company's own. */
export const rentalEditSchema = z
  .object({
    rentalVendor: createOptionalTextSchema(MAX_NAME_LENGTH),
    offRentDate: nullableCalendarDateSchema,
    /** Stored as the tool's price from today, which is what a job is charged. */
    dayRateCents: priceCentsSchema.nullable(),
  })
  .partial()
  .extend(EDIT_FIELDS);

type RentalEdit = z.output<typeof rentalEditSchema>;

function editDayRate(context: OperationContext, id: string, { dayRateCents, seenValues }: RentalEdit): void {
  if (dayRateCents === undefined || dayRateCents === seenValues?.dayRateCents) return;
  const storedRate = {
    ...context.getRecord('prices', id),
    id,
    dayRateCents: getPriceCents(context, id, getOperationDate(context)),
  };
  const rateEdit = { dayRateCents, seenValues };
  const conflicts = listEditConflicts(context, storedRate, rateEdit);
  context.editConflicts.push(...conflicts);
  if (conflicts.length === 0) setPrice(context, { collection: 'tools', id }, dayRateCents);
}

/** Reads an office record only if `edit` changes the day rate. */
export function editRentalTerms(context: OperationContext, tool: Tool, edit: RentalEdit): void {
  const { rentalVendor, offRentDate, seenValues } = edit;
  const params = { toolName: tool.name };
  const changes = applyWholeEdit(
    context,
    'tools',
    tool.id,
    { rentalVendor, offRentDate, seenValues },
    params,
  );
  const terms = { ...tool, ...changes };
  if (!terms.rentalVendor !== !terms.offRentDate) throw new OperationError('invalid_payload');
  if (terms.rentalVendor && tool.poolId) throw new OperationError('tool_in_pool', params);
  if (changes.offRentDate !== undefined)
    recordToolEvent(context, tool.id, 'off_rent_change', {
      dueDate: terms.offRentDate,
      note: terms.rentalVendor,
    });
  editDayRate(context, tool.id, edit);
}
