import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { IconTile } from '@/console/src/components/IconTile';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RecordPage, type RecordFact } from '@/console/src/records/RecordPage';
import { RecordRoute } from '@/console/src/records/RecordRoute';
import { RecordTabs } from '@/console/src/records/RecordTabs';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { formatAmount } from '@/domain/materials/formatAmount';
import { findOpenReorder, getItemTotal, getOutstandingQty, isLowStock } from '@/domain/materials/stockLevels';
import type { Item } from '@/domain/materials/types';
import { sumCostCents } from '@/domain/prices/amounts';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { useCompany, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatMoney, formatPrice } from '@/lib/formatMoney';

import { BinTable } from './BinTable';
import { StockMoveTable } from './StockMoveTable';
import { useItemActions } from './useItemActions';

function useItemFacts(item: Item): RecordFact[] {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const { quantity, priceCents, reorder } = useRecordSelector((view) => ({
    quantity: getItemTotal(view, item.id),
    priceCents: getPriceCents(view, item.id, today),
    reorder: findOpenReorder(view, item.id),
  }));
  return [
    {
      label: t('materials.total'),
      value: (
        <Group gap="xs">
          {formatAmount(quantity, item)}
          {isLowStock(item, quantity) && <StatusPill tone="warning" label={t('materials.lowStock')} />}
        </Group>
      ),
    },
    { label: t('console.fields.minQty'), value: item.minQty > 0 && formatAmount(item.minQty, item) },
    {
      label: t(reorder?.state === 'ordered' ? 'console.reorders.ordered' : 'console.reorders.toOrder'),
      value: reorder && (
        <Link
          to={`/reorders?${new URLSearchParams({ tab: reorder.state, search: item.name })}`}
          className="record-link"
        >
          {formatAmount(getOutstandingQty(reorder), item)}
        </Link>
      ),
    },
    {
      label: t('console.fields.unitCostCents'),
      value: priceCents !== null && formatPrice(t, priceCents, currency),
    },
    {
      label: t('console.recordPage.stockValue'),
      value: priceCents !== null && formatMoney(t, sumCostCents([{ quantity, priceCents }]), currency),
    },
    { label: t('console.fields.supplier'), value: item.supplier },
    { label: t('console.fields.partNumber'), value: item.partNumber },
    { label: t('console.fields.barcode'), value: item.barcode },
  ];
}

function ItemContent({ item }: { item: Item }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const bins = useRecordQuery('bins', 'itemId', item.id);
  const binsLabel = t('console.sections.bins');
  return (
    <RecordPage
      title={item.name}
      description={item.sku}
      parentSection="materials"
      actions={useItemActions(openDialog)(item)}
      maxButtonCount={2}
      picture={<IconTile icon={SECTION_ICONS.materials} />}
      facts={useItemFacts(item)}
    >
      <RecordTabs
        tabs={[
          {
            name: 'bins',
            label: binsLabel,
            count: bins.length,
            content: <BinTable label={`${binsLabel} · ${item.name}`} bins={bins} />,
          },
          {
            name: 'history',
            label: t('toolCard.history'),
            content: <StockMoveTable itemId={item.id} name={item.name} />,
          },
        ]}
      />
      {dialog}
    </RecordPage>
  );
}

export function ItemPage() {
  return (
    <RecordRoute
      collection="items"
      parentSection="materials"
      renderRemoved={(id, name) => <StockMoveTable itemId={id} name={name} />}
    >
      {(item) => <ItemContent item={item} />}
    </RecordRoute>
  );
}
