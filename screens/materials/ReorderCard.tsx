import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { ListCard, type ListCardProps } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getOrderNumber } from '@/domain/materials/purchaseOrders';
import { getItemTotal, getOutstandingQty } from '@/domain/materials/stockLevels';
import type { Reorder } from '@/domain/materials/types';
import { useHistoricalRecord, useRecord, useRecordSelector } from '@/hooks/data/useRecords';

const DRAFT_APPEARANCE = { icon: ShoppingCart, tone: 'warning', labelKey: 'reorders.toOrder' } as const;
const ORDERED_APPEARANCE = { icon: Truck, tone: 'info', labelKey: 'reorders.expected' } as const;

export function ReorderCard({ reorder, ...cardProps }: { reorder: Reorder } & Partial<ListCardProps>) {
  const { t } = useTranslation();
  const item = useHistoricalRecord('items', reorder.itemId);
  const total = useRecordSelector((view) => getItemTotal(view, reorder.itemId));
  const order = useRecord('purchaseOrders', reorder.purchaseOrderId);
  const orderNumber = order && getOrderNumber(order);
  if (!item) return null;
  const { qty, receivedQty } = reorder;
  const { labelKey, ...appearance } = reorder.state === 'draft' ? DRAFT_APPEARANCE : ORDERED_APPEARANCE;
  return (
    <ListCard
      {...appearance}
      testID={`reorder-${item.sku}`}
      title={item.name}
      subtitle={t('reorders.stockLevel', { amount: formatAmount(total, item), minQty: item.minQty })}
      pills={
        <>
          <StatusPill
            {...appearance}
            label={t(labelKey, { amount: formatAmount(getOutstandingQty(reorder), item) })}
          />
          {receivedQty > 0 && (
            <StatusPill tone="neutral" label={t('reorders.partlyReceived', { qty, receivedQty })} />
          )}
          {!!orderNumber && <StatusPill tone="neutral" label={orderNumber} />}
          <UnsyncedMark collection="reorders" id={reorder.id} />
        </>
      }
      {...cardProps}
    />
  );
}
