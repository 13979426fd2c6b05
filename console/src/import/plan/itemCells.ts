import { difference } from 'es-toolkit';

import type { ItemRow } from '@/console/src/import/rows/itemRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { DEFAULT_CURRENCY } from '@/domain/company/types';
import type { Item } from '@/domain/materials/types';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { toZonedDate } from '@/domain/timeZones';
import { formatPrice } from '@/lib/formatMoney';

import type { PlanContext } from './importPlan';
import type { RowComparison } from './RowComparison';

/** Returns what a row changes in the unit cost and the other columns of `item`, which only the office reads. */
export function compareOfficeCells(
  { t, source }: PlanContext,
  comparison: RowComparison,
  row: ItemRow,
  item?: Item,
) {
  const [company] = source.listRecords('companies');
  const prices = source.getRecord('prices', item?.id);
  const storedCents =
    prices && getPriceCents(source, prices.id, toZonedDate(Date.now(), company?.timeZone ?? null));
  const changesCost = comparison.compareCell('unitCostCents', row.unitCostCents, storedCents, {
    stamp: prices?.editStamps?.unitCostCents,
    formatValue: (cents) => formatPrice(t, Number(cents), company?.currency ?? DEFAULT_CURRENCY),
  });
  const storedFields = source.getRecord('itemExtras', item?.id)?.extraFields ?? [];
  const extraFields = comparison.pickOtherColumns(row.otherColumns, storedFields);
  const fieldColumnKeys = difference(
    row.purchasingColumnNames.map(toNameKey),
    row.otherColumns.map(({ name }) => toNameKey(name)),
  );
  const removedExtraNames = storedFields.flatMap(({ name }) =>
    fieldColumnKeys.includes(toNameKey(name)) ? name : [],
  );
  return {
    hasChanges: changesCost || extraFields.length + removedExtraNames.length > 0,
    extraFields,
    ...(changesCost && { unitCostCents: row.unitCostCents }),
    ...(removedExtraNames.length > 0 && { removedExtraNames }),
  };
}
