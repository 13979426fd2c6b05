import type { TFunction } from 'i18next';

import { defineToolColumns } from '@/console/src/pages/tools/toolColumns';
import { listRowTools, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import type { Column } from '@/console/src/tables/columns';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sumToolValueCents } from '@/domain/valuation/toolValues';

export const MONEY_TOTAL = { type: 'money', hasTotal: true } as const;
export const NUMBER_TOTAL = { type: 'number', hasTotal: true } as const;

/** The columns for rows that are a tool or several units of a pool, with their quantity and value. */
export function defineValueColumns(t: TFunction, view: RecordSource) {
  const columns = defineToolColumns(t, view);
  return {
    ...columns,
    name: {
      ...columns.name,
      getLinkTarget: ({ id, poolId, units }) =>
        units ? { collection: 'pools', id: poolId } : { collection: 'tools', id },
    },
    assetNo: {
      header: columns.assetNo.header,
      getValue: (row) => (row.units ? '' : row.assetNo),
      width: 125,
    },
    serialNumber: {
      header: columns.serialNumber.header,
      getValue: (row) =>
        listRowTools(row)
          .flatMap((tool) => tool.serialNumber ?? [])
          .join(', '),
    },
    quantity: {
      ...NUMBER_TOTAL,
      header: t('console.fields.quantity'),
      getValue: (row) => listRowTools(row).length,
      width: 95,
    },
    value: {
      ...MONEY_TOTAL,
      header: t('console.reports.toolValue'),
      getValue: (row) => sumToolValueCents(view, listRowTools(row)),
      width: 120,
    },
  } satisfies Record<string, Column<ToolTableRow>>;
}
