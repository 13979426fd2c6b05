import type { ToolRow } from '@/console/src/import/rows/toolRows';
import { DEFAULT_CURRENCY } from '@/domain/company/types';
import { createEdit } from '@/domain/editedFields';
import { isSameCategory } from '@/domain/tools/categories';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import type { Tool } from '@/domain/tools/types';
import { formatMoney } from '@/lib/formatMoney';

import type { PlanContext } from './importPlan';
import type { RowComparison } from './RowComparison';
import { compareScheduleCells } from './toolSchedules';

const DETAIL_FIELDS = ['name', 'category', 'make', 'model', 'serialNumber', 'barcode'] as const;
const PURCHASE_FIELDS = ['costCents', 'purchaseDate', 'vendor', 'warrantyEndDate'] as const;

/** Returns the descriptive cells of a row that apply to `tool`, which are all filled ones for a new tool. */
export function compareToolCells(
  { t, source }: PlanContext,
  comparison: RowComparison,
  row: ToolRow,
  tool?: Tool,
) {
  const storedPurchase = source.getRecord('toolPurchases', tool?.id) ?? BLANK_PURCHASE;
  const details = comparison.pickChanges(
    tool && row.isNameGenerated ? { ...row, name: '' } : row,
    tool,
    DETAIL_FIELDS,
    {
      category: {
        isEquivalent:
          !!tool &&
          !!row.category &&
          row.category !== tool.category &&
          isSameCategory(source, row.category, tool.category),
      },
    },
  );
  const changesNotes = comparison.compareCell('toolNotes', row.toolNotes, tool?.notes, {
    stamp: tool?.editStamps?.notes,
  });
  const purchaseValues = comparison.pickChanges(row, storedPurchase, PURCHASE_FIELDS, {
    costCents: {
      formatValue: (cents) =>
        formatMoney(t, Number(cents), source.listRecords('companies')[0]?.currency ?? DEFAULT_CURRENCY),
    },
  });
  const extraFields = comparison.pickOtherColumns(row.otherColumns, storedPurchase.extraFields);
  const changesPurchase = Object.keys(purchaseValues).length + extraFields.length > 0;
  const purchaseEdit = tool ? createEdit(purchaseValues, storedPurchase) : purchaseValues;
  return {
    details: { ...details, ...(changesNotes && { notes: row.toolNotes }) },
    purchase: changesPurchase ? { ...purchaseEdit, extraFields } : undefined,
    schedules: compareScheduleCells({ t, source }, comparison, row, tool),
  };
}
