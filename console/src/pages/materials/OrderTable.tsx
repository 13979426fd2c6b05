import { Button } from '@mantine/core';
import { Download, FileText } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useServices } from '@/console/src/hooks/useServices';
import { DataTable, FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { defineUserColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getOrderNumber } from '@/domain/materials/purchaseOrders';
import type { PurchaseOrder } from '@/domain/materials/types';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useRecordList } from '@/hooks/data/useRecords';

import { sumOrderCents } from './orderDocument';

const ORDER_HISTORY_QUERY = { collection: 'purchaseOrders', parentId: null, pageSize: 200 } as const;

const createColumns: ColumnFactory<PurchaseOrder> = (t, view) => [
  {
    header: t('console.reorders.order'),
    getValue: getOrderNumber,
    renderCell: (order) =>
      getOrderNumber(order) ?? <StatusPill tone="neutral" label={t('sync.unsyncedMark')} />,
    width: 130,
  },
  { header: t('fieldNames.supplier'), getValue: (order) => order.supplier, width: 170 },
  {
    header: t('console.reorders.items'),
    getValue: (order) => order.lines.map((line) => line.name).join('; '),
    width: 200,
  },
  {
    header: t('console.reorders.orderDate'),
    getValue: (order) => order.orderDate,
    type: 'calendarDate',
    width: 150,
  },
  defineUserColumn(view, t('console.reorders.orderedBy'), (order) => order.userId, { width: 140 }),
  {
    header: t('console.reorders.total'),
    getValue: (order) => sumOrderCents(order.lines),
    type: 'money',
    width: 110,
  },
];

export function OrderTable({ onDownload }: { onDownload(order: PurchaseOrder): void }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const recentOrders = useRecordList('purchaseOrders');
  const pager = useHistoryPager(backend, ORDER_HISTORY_QUERY, recentOrders);
  return (
    <>
      {!recentOrders.every(getOrderNumber) && <Notice tone="info" text={t('console.reorders.unnumbered')} />}
      {pager.hasFailed && <Notice tone="warning" text={t('console.reorders.olderOrdersFailed')} />}
      <DataTable
        label={t('console.reorders.orders')}
        rows={pager.records}
        hasDeferredRows
        columns={useColumns(createColumns)}
        initialSortOrder={FIRST_COLUMN_DESCENDING}
        filters={
          pager.hasOlderPage && (
            <Button variant="subtle" loading={pager.isFetching} onClick={pager.fetchOlderPage}>
              {t('console.reorders.olderOrders')}
            </Button>
          )
        }
        emptyState={{
          icon: FileText,
          title: t('console.reorders.noOrders'),
          hint: t('console.reorders.noOrdersHint'),
        }}
        onOpenRow={(order) => getOrderNumber(order) && onDownload(order)}
        listRowActions={(order) => [
          getOrderNumber(order) !== null && {
            label: t('console.reorders.download'),
            icon: Download,
            onSelect: () => onDownload(order),
          },
        ]}
      />
    </>
  );
}
