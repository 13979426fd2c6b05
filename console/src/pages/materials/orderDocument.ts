import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { DocumentBlock, DocumentColumn, PrintableDocument } from '@/console/src/pdf/documentBlocks';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getOrderNumber } from '@/domain/materials/purchaseOrders';
import type { PurchaseOrder } from '@/domain/materials/types';
import { sumCostCents } from '@/domain/prices/amounts';
import { formatMoney, formatPrice } from '@/lib/formatMoney';
import { formatCalendarDate } from '@/lib/formatTime';

type OrderLine = PurchaseOrder['lines'][number];
type OrderColumn = DocumentColumn & { formatCell(line: OrderLine): string | null };

/** Rounds each line, so that the printed amounts add up. Returns null if no line has a unit cost. */
export function sumOrderCents(lines: readonly Pick<OrderLine, 'qty' | 'unitCostCents'>[]): number | null {
  return lines.reduce<number | null>(
    (sum, { qty, unitCostCents }) =>
      unitCostCents === null
        ? sum
        : (sum ?? 0) + sumCostCents([{ quantity: qty, priceCents: unitCostCents }]),
    null,
  );
}

export function createOrderDocument(t: TFunction, order: PurchaseOrder, userName: string): PrintableDocument {
  const { lines, currency, note } = order;

  function formatSum(summedLines: readonly OrderLine[]): string | null {
    const cents = sumOrderCents(summedLines);
    return cents === null ? null : formatMoney(t, cents, currency);
  }

  const allColumns: OrderColumn[] = [
    { header: t('materials.item'), weight: 2.4, formatCell: (line) => line.name },
    { header: t('fieldNames.partNumber'), weight: 1.4, formatCell: (line) => line.partNumber },
    { header: t('fieldNames.sku'), weight: 1.3, formatCell: (line) => line.sku },
    {
      header: t('materials.quantity'),
      alignment: 'right',
      formatCell: (line) => formatAmount(line.qty, line),
    },
    {
      header: t('fieldNames.unitCostCents'),
      alignment: 'right',
      formatCell: ({ unitCostCents }) =>
        unitCostCents === null ? null : formatPrice(t, unitCostCents, currency),
    },
    {
      header: t('console.reorders.amount'),
      weight: 1.2,
      alignment: 'right',
      formatCell: (line) => formatSum([line]),
    },
  ];
  const columns = allColumns.filter(({ formatCell }) => lines.some(formatCell));
  const totalText = formatSum(lines);
  const fields = [
    { label: t('fieldNames.supplier'), value: order.supplier ?? '' },
    { label: t('console.reorders.orderDate'), value: formatCalendarDate(t, order.orderDate) },
    { label: t('console.reorders.orderedBy'), value: userName },
  ];
  return {
    title: t('console.reorders.orderTitle', { number: getOrderNumber(order) }),
    blocks: compact<DocumentBlock | false>([
      { type: 'fields', fields: fields.filter(({ value }) => value) },
      note !== null && { type: 'paragraph', text: note },
      {
        type: 'table',
        columns,
        rows: lines.map((line) => columns.map(({ formatCell }) => formatCell(line) ?? '')),
        ...(totalText && {
          totals: [t('console.reorders.total'), ...columns.slice(2).map(() => ''), totalText],
        }),
      },
      totalText !== null &&
        lines.some((line) => line.unitCostCents === null) && {
          type: 'paragraph',
          text: t('console.reorders.partialTotal'),
        },
    ]),
  };
}
