import { chunk, pick, uniqBy } from 'es-toolkit';
import { size } from 'es-toolkit/compat';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import type { DateOrder } from '@/domain/dateText';
import { createEdit, pickEditedFields } from '@/domain/editedFields';
import { groupInOrder } from '@/domain/pools/unitGroups';
import { MAX_PRICED_RECORD_COUNT } from '@/domain/prices/operations';
import { listPriceEntries } from '@/domain/prices/priceHistory';
import type { PriceEntry } from '@/domain/prices/types';
import type { RecordReader } from '@/domain/records/types';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '@/domain/schemas';
import { createToolFormSchema } from '@/domain/tools/toolForm';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import type { Tool } from '@/domain/tools/types';

import type { ToolOperation } from './toolOperations';

const SHARED_DETAIL_FIELDS = ['name', 'category', 'make', 'model'] as const;
export const SHARED_PURCHASE_FIELDS = ['costCents', 'purchaseDate', 'vendor', 'warrantyEndDate'] as const;

/** The fields that several tools can be given at once. A blank one parses to null, which keeps each tool's value. */
export function createSharedFieldsSchema(dateOrder: DateOrder) {
  const { shape } = createToolFormSchema(dateOrder);
  return z.object({
    ...pick(shape, ['make', 'model', 'dayRateCents', ...SHARED_PURCHASE_FIELDS]),
    name: createOptionalTextSchema(MAX_NAME_LENGTH),
    category: createOptionalTextSchema(MAX_NAME_LENGTH),
    effectiveDate: calendarDateSchema,
  });
}

export type SharedFieldValues = z.output<ReturnType<typeof createSharedFieldsSchema>>;

function listUpdateOperations(reader: RecordReader, tool: Tool, values: SharedFieldValues): ToolOperation[] {
  const filledValues: { [Field in keyof SharedFieldValues]?: NonNullable<SharedFieldValues[Field]> } =
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
  const storedPurchase = reader.getRecord('toolPurchases', tool.id) ?? BLANK_PURCHASE;
  const details = pickEditedFields(pick(filledValues, SHARED_DETAIL_FIELDS), tool);
  const purchase = pickEditedFields(pick(filledValues, SHARED_PURCHASE_FIELDS), storedPurchase);
  if (size(details) + size(purchase) === 0) return [];
  const payload = {
    toolId: tool.id,
    changes: createEdit(details, tool),
    ...(size(purchase) > 0 && { purchase: createEdit(purchase, storedPurchase) }),
  };
  return [{ op: 'updateTool', payload, tools: [tool] }];
}

/** A unit's rate is its pool's. Records share an operation if they have the same stored entry for the date. */
function listRateOperations(
  reader: RecordReader,
  allTools: readonly Tool[],
  entry: PriceEntry,
): ToolOperation[] {
  const getRecordId = (tool: Tool) => tool.poolId ?? tool.id;
  const getSharedFields = (tool: Tool) => ({
    collection: tool.poolId ? ('pools' as const) : ('tools' as const),
    seenEntries: listPriceEntries(reader, getRecordId(tool)).filter(
      ({ effectiveDate }) => effectiveDate === entry.effectiveDate,
    ),
  });
  return groupInOrder(uniqBy(allTools, getRecordId), (tool) => JSON.stringify(getSharedFields(tool))).flatMap(
    ([, group]) =>
      chunk(group, MAX_PRICED_RECORD_COUNT).map((tools) => ({
        op: 'editPrices' as const,
        payload: { ...getSharedFields(group[0]), recordIds: tools.map(getRecordId), entries: [entry] },
        tools,
      })),
  );
}

export function listEditOperations(
  reader: RecordReader,
  tools: readonly Tool[],
  values: SharedFieldValues,
): ToolOperation[] {
  const { dayRateCents: amountCents, effectiveDate } = values;
  return [
    ...tools.flatMap((tool) => listUpdateOperations(reader, tool, values)),
    ...(amountCents === null ? [] : listRateOperations(reader, tools, { effectiveDate, amountCents })),
  ];
}
