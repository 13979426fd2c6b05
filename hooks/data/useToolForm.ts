import { mapValues, pick } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/domain/operations/errors';
import { getPriceCents } from '@/domain/prices/priceHistory';
import type { RecordReader, RecordTypes } from '@/domain/records/types';
import { getCategoryName, isSameCategory } from '@/domain/tools/categories';
import { listNextAssetNos } from '@/domain/tools/suggestions';
import { toolDetailsSchema } from '@/domain/tools/toolDetails';
import {
  createToolFormSchema,
  RENTAL_FORM_FIELDS,
  RENTAL_TERM_FIELDS,
  type ToolFormTexts,
  type ToolFormValues,
} from '@/domain/tools/toolForm';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import type { Tool } from '@/domain/tools/types';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatCents } from '@/lib/formatMoney';
import { getDateOrder, formatCalendarDate } from '@/lib/formatTime';

import { useLateRecord } from './useLateRecord';
import { useRecordEdit } from './useRecordEdit';
import { useRecordView } from './useRecords';

const TOOL_DETAIL_FIELDS = toolDetailsSchema.keyof().options;
export const PURCHASE_FORM_FIELDS = ['costCents', 'vendor', 'purchaseDate', 'warrantyEndDate'] as const;
export type OfficeFormField = (typeof PURCHASE_FORM_FIELDS | typeof RENTAL_FORM_FIELDS)[number];
const MODEL_PURCHASE_FIELDS = ['costCents', 'vendor'] as const;
/** What a further unit of a model takes from an earlier one. */
const MODEL_FIELDS = ['name', 'category', 'make', 'model', 'barcode', ...MODEL_PURCHASE_FIELDS] as const;

function getFormTexts(
  t: TFunction,
  reader: RecordReader,
  tool?: Tool,
  dayRateCents: number | null = null,
): ToolFormTexts {
  const purchase = reader.getRecord('toolPurchases', tool?.id) ?? BLANK_PURCHASE;
  const formatDate = (date: string | null) => (date ? formatCalendarDate(t, date) : '');
  return {
    ...mapValues(toolDetailsSchema.shape, (_schema, field) => tool?.[field] ?? ''),
    category: getCategoryName(reader, tool?.category ?? ''),
    unitCount: '1',
    costCents: purchase.costCents === null ? '' : formatCents(purchase.costCents),
    purchaseDate: formatDate(purchase.purchaseDate),
    vendor: purchase.vendor ?? '',
    warrantyEndDate: formatDate(purchase.warrantyEndDate),
    rentalVendor: tool?.rentalVendor ?? '',
    offRentDate: formatDate(tool?.offRentDate ?? null),
    dayRateCents: dayRateCents === null ? '' : formatCents(dayRateCents),
    prices: [],
    extraFields: purchase.extraFields.map((field) => ({ ...field, seenValue: field.value })),
  };
}

export function getModelTexts(t: TFunction, reader: RecordReader, modelTool: Tool | undefined) {
  return pick(getFormTexts(t, reader, modelTool), MODEL_FIELDS);
}

/**
 * The form, shared by the app and the console, that edits `tool` or else registers tools. `initialModelToolId` is the
 * tool from which `initialTexts` derive. A purchase or a rate that loads after the form opens fills its empty fields.
 */
export function useToolForm(
  tool: Tool | undefined,
  initialTexts?: Partial<ToolFormTexts>,
  initialModelToolId?: string,
) {
  const { t } = useTranslation();
  const view = useRecordView();
  const dateOrder = getDateOrder(t);
  const schema = useMemo(() => createToolFormSchema(dateOrder), [dateOrder]);
  const today = useToday();
  // The form shows the day rate only of a rental, and only if it does not show `prices`.
  const rentalId = tool?.rentalVendor && !initialTexts?.prices ? tool.id : undefined;
  const [seenRateCents, setSeenRateCents] = useState(() => getPriceCents(view, rentalId, today));
  const [modelToolId, setModelToolId] = useState(initialModelToolId);
  const [latePurchaseValues, setLatePurchaseValues] = useState<Partial<RecordTypes['toolPurchases']>>();
  const form = useValidatedForm(schema, { ...getFormTexts(t, view, tool, seenRateCents), ...initialTexts });
  const [seenCategory] = useState(tool?.category ?? '');
  const prepareToolEdit = useRecordEdit('tools', tool);
  const preparePurchaseEdit = useRecordEdit(
    'toolPurchases',
    view.getRecord('toolPurchases', tool?.id) ?? { ...BLANK_PURCHASE, id: tool?.id },
    latePurchaseValues,
  );

  /** Makes `texts` the initial values of those `fields` that are empty, and returns these. */
  function fillEmptyFields<Field extends OfficeFormField>(
    fields: readonly Field[],
    texts: ToolFormTexts,
  ): Field[] {
    const emptyFields = fields.filter((field) => !form.getValues(field));
    form.reset(
      { ...form.formState.defaultValues, ...pick(texts, emptyFields) },
      { keepValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true },
    );
    for (const field of emptyFields) form.setValue<OfficeFormField>(field, texts[field]);
    return emptyFields;
  }

  useLateRecord('toolPurchases', tool?.id, (purchase) =>
    setLatePurchaseValues(pick(purchase, fillEmptyFields(PURCHASE_FORM_FIELDS, getFormTexts(t, view, tool)))),
  );
  useLateRecord('toolPurchases', modelToolId, ({ id }) =>
    fillEmptyFields(MODEL_PURCHASE_FIELDS, getFormTexts(t, view, view.getRecord('tools', id))),
  );
  useLateRecord('prices', rentalId, ({ id }) => {
    const rateCents = getPriceCents(view, id, today);
    if (fillEmptyFields(['dayRateCents'], getFormTexts(t, view, tool, rateCents)).length > 0)
      setSeenRateCents(rateCents);
  });

  /** Fills the empty fields that all units of a model share. */
  function copyModel(modelTool: Tool): void {
    const texts = getModelTexts(t, view, modelTool);
    if (!tool) setModelToolId(modelTool.id);
    for (const field of MODEL_FIELDS) {
      if (!form.getValues(field))
        form.setValue(field, texts[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  /** Returns the form's part of a `registerTool` payload. */
  function prepareRegistration(values: ToolFormValues, getLabelCode: (unitIndex: number) => string) {
    const assetNos = listNextAssetNos(view, values.assetNo, values.unitCount - 1);
    return {
      ...pick(values, TOOL_DETAIL_FIELDS),
      qrCode: getLabelCode(0),
      purchase: pick(values, PURCHASE_FORM_FIELDS),
      rental: values.rentalVendor ? pick(values, RENTAL_FORM_FIELDS) : undefined,
      otherUnits: assetNos.map((assetNo, index) => ({ assetNo, qrCode: getLabelCode(index + 1) })),
    };
  }

  /** Returns the form's part of an `updateTool` payload, or null after showing someone else's change. */
  function prepareUpdate(values: ToolFormValues, onFailure: (failure: Failure) => void) {
    // The field shows the category's current name, which need not be the stored one.
    const category = isSameCategory(view, values.category, seenCategory) ? seenCategory : values.category;
    const changes = prepareToolEdit({ ...pick(values, TOOL_DETAIL_FIELDS), category }, onFailure);
    const purchase = changes && preparePurchaseEdit(pick(values, PURCHASE_FORM_FIELDS), onFailure);
    const extraFields = values.extraFields.filter(({ value, seenValue }) => value !== seenValue);
    const terms = purchase && prepareToolEdit(pick(values, RENTAL_TERM_FIELDS), onFailure);
    if (!changes || !purchase || !terms) return null;
    const rateEdit = values.dayRateCents !== seenRateCents && {
      dayRateCents: values.dayRateCents,
      seenValues: { ...terms.seenValues, ...(seenRateCents !== null && { dayRateCents: seenRateCents }) },
    };
    return { changes, purchase: { ...purchase, extraFields }, rental: { ...terms, ...rateEdit } };
  }

  return { form, tool, modelToolId, dateOrder, copyModel, prepareRegistration, prepareUpdate };
}

export type ToolForm = ReturnType<typeof useToolForm>;
