import { StatusPill } from '@/console/src/components/StatusPill';
import { createExtraFieldColumns } from '@/console/src/tables/extraFieldColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';

import type { ItemStock } from './itemStock';

export const createMaterialColumns: ColumnFactory<ItemStock & { unitCostCents: number | null }> = (
  t,
  view,
) => [
  {
    header: t('console.fields.name'),
    getValue: (item) => item.name,
    getLinkTarget: ({ id }) => ({ collection: 'items', id }),
    width: 210,
  },
  { header: t('console.fields.sku'), getValue: (item) => item.sku, width: 120 },
  { header: t('console.fields.quantity'), getValue: (item) => item.total, type: 'number', width: 95 },
  { header: t('console.fields.unit'), getValue: (item) => item.unit, width: 75 },
  { header: t('console.fields.minQty'), getValue: (item) => item.minQty, type: 'number', width: 95 },
  { header: t('console.fields.reorderQty'), getValue: (item) => item.reorderQty, isHidden: true },
  { header: t('console.fields.unitCostCents'), getValue: (item) => item.unitCostCents, type: 'money' },
  { header: t('console.fields.supplier'), getValue: (item) => item.supplier, isHidden: true },
  { header: t('console.fields.partNumber'), getValue: (item) => item.partNumber, isHidden: true },
  { header: t('console.fields.barcode'), getValue: (item) => item.barcode, isHidden: true },
  {
    header: t('console.fields.status'),
    getValue: (item) => (item.isLow ? t('materials.lowStock') : null),
    renderCell: (item) => item.isLow && <StatusPill tone="warning" label={t('materials.lowStock')} />,
    width: 130,
  },
  ...createExtraFieldColumns(view, 'itemExtras'),
];
