import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeIndex } from '@/domain/codes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { listDateReadings } from '@/domain/dateText';
import { parsePrice } from '@/domain/prices/amounts';
import { countCategoryNames, getCategoryName, toCategoryKey } from '@/domain/tools/categories';
import { listNextAssetNos } from '@/domain/tools/suggestions';
import { parseCost, unitCountSchema, type ToolFormTexts } from '@/domain/tools/toolForm';
import { ToolModelIndex } from '@/domain/tools/ToolModelIndex';
import { formatMoney, formatPrice } from '@/lib/formatMoney';
import { formatCalendarDate } from '@/lib/formatTime';

import { useCompany, useRecordSelector, useRecordView } from './useRecords';
import type { ToolForm } from './useToolForm';
import { useModelIndexBuild } from './useToolModels';

const MAX_MODEL_SUGGESTION_COUNT = 3;
const MIN_SUGGESTING_NAME_LENGTH = 3;

/** What a tool form says about the typed texts: how each is read, and which known values they resemble. */
export function useToolFormHints({ form, tool, dateOrder, copyModel }: ToolForm) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { currency } = useCompany();
  const texts = useWatch({ control: form.control });
  const { name = '', assetNo = '' } = texts;
  const [categories] = useState(() =>
    countCategoryNames(
      view,
      view.listRecords('tools').map(({ category }) => category),
    ).map((entry) => entry.name),
  );
  const [copiedName, setCopiedName] = useState(name);
  const suggestsModels =
    useModelIndexBuild() && !tool && name !== copiedName && name.trim().length >= MIN_SUGGESTING_NAME_LENGTH;
  const models = useRecordSelector((source) =>
    suggestsModels
      ? source.getIndex(ToolModelIndex).listModels({ text: name, limit: MAX_MODEL_SUGGESTION_COUNT })
      : [],
  );
  const serialOwner = useRecordSelector((source) => {
    const serialKey = normalizeCode(texts.serialNumber ?? '');
    const matches = serialKey ? source.getIndex(CodeIndex).findMatches('serialNumber', serialKey) : [];
    return compact(matches.map(({ id }) => id !== tool?.id && source.getRecord('tools', id)))[0];
  });

  function describeDate(text = ''): string | undefined {
    const [date] = listDateReadings(text, dateOrder);
    const dateText = date && formatCalendarDate(t, date);
    return dateText === text ? undefined : dateText;
  }

  const costCents = parseCost(texts.costCents ?? '');
  const rateCents = parsePrice(texts.dayRateCents ?? '');
  const categoryName = getCategoryName(view, texts.category ?? '');
  const unitCount = unitCountSchema.safeParse(texts.unitCount).data ?? 1;
  const lastAssetNo = assetNo.trim() && listNextAssetNos(view, assetNo.trim(), unitCount - 1).at(-1);
  const hints: Partial<Record<keyof ToolFormTexts, string>> = {
    category:
      toCategoryKey(categoryName) === toCategoryKey(texts.category ?? '')
        ? undefined
        : t('toolRecord.categoryNow', { name: categoryName }),
    unitCount: lastAssetNo && t('toolRecord.numbering', { first: assetNo, last: lastAssetNo }),
    serialNumber: lastAssetNo && t('toolRecord.firstUnitOnly', { assetNo }),
    costCents:
      costCents === null
        ? undefined
        : t('toolRecord.costEach', { amount: formatMoney(t, costCents, currency) }),
    purchaseDate: describeDate(texts.purchaseDate),
    warrantyEndDate: describeDate(texts.warrantyEndDate),
    offRentDate: describeDate(texts.offRentDate),
    dayRateCents:
      rateCents === null
        ? t('toolRecord.officeOnly')
        : t('rentals.perDay', { amount: formatPrice(t, rateCents, currency) }),
  };

  return {
    hints,
    categories,
    serialWarning:
      serialOwner && t('toolRecord.repeatedSerial', { name: serialOwner.name, assetNo: serialOwner.assetNo }),
    modelSuggestions: models.map(({ tool: modelTool }) => ({
      modelTool,
      onSelect(): void {
        setCopiedName(modelTool.name);
        form.setValue('name', modelTool.name, { shouldDirty: true });
        copyModel(modelTool);
      },
    })),
  };
}
