import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { IconButton } from '@/components/forms/IconButton';
import { formatAmount } from '@/domain/materials/formatAmount';
import { subtractQuantities } from '@/domain/materials/quantity';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { removeCountedBins, type CountedBin } from '@/redux/slices/stockCountDraftSlice';

export function CountedBinCard({ countedBin, onPress }: { countedBin: CountedBin; onPress(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bin = useRecord('bins', countedBin.id);
  const item = useRecord('items', bin?.itemId);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, bin?.placeId ?? null));
  const name = item?.name ?? t('common.unavailableTitle');
  const difference = subtractQuantities(countedBin.countedQty, countedBin.seenBalance);
  const amount = formatAmount(Math.abs(difference), item);
  return (
    <ListCard
      title={name}
      subtitle={`${formatAmount(countedBin.countedQty, item)} · ${placeLabel}`}
      pills={
        difference === 0 ? (
          <StatusPill tone="success" label={t('stockCount.matches')} />
        ) : (
          <StatusPill
            tone="warning"
            label={t(difference > 0 ? 'stockCount.over' : 'stockCount.short', { amount })}
          />
        )
      }
      trailing={
        <IconButton
          icon={X}
          label={t('stockCount.remove', { name })}
          onPress={() => dispatch(removeCountedBins([countedBin.id]))}
        />
      }
      onPress={onPress}
    />
  );
}
