import TrendingDown from 'lucide-react-native/icons/trending-down';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { formatAmount } from '@/domain/materials/formatAmount';
import { findOpenReorder, getItemTotal, getOutstandingQty, isLowStock } from '@/domain/materials/stockLevels';
import type { Item } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Says whether `item` is below its minimum, and how much of it is on order. */
export function StockPills({ item }: { item: Item }) {
  const { t } = useTranslation();
  const isLow = useRecordSelector((view) => isLowStock(item, getItemTotal(view, item.id)));
  const reorder = useRecordSelector((view) => findOpenReorder(view, item.id));
  return (
    <>
      {isLow && <StatusPill tone="warning" icon={TrendingDown} label={t('materials.lowStock')} />}
      {reorder?.state === 'ordered' && (
        <StatusPill
          tone="info"
          icon={Truck}
          label={t('reorders.expected', { amount: formatAmount(getOutstandingQty(reorder), item) })}
        />
      )}
    </>
  );
}
