import Boxes from 'lucide-react-native/icons/boxes';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { formatAmount } from '@/domain/materials/formatAmount';
import { sumQuantities } from '@/domain/materials/quantity';
import { listItemBins } from '@/domain/materials/stockLevels';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { BalanceCard } from './BalanceCard';
import { PurchasingDetails } from './PurchasingDetails';

export function ItemScreen({ navigation, route }: ScreenProps<'Item'>) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const canReceive = useCanSubmit('receiveStock');
  const item = useRecord('items', itemId);
  const bins = useRecordSelector((view) => listItemBins(view, itemId));
  if (!item) return <MissingRecordScreen title={t('materials.item')} />;
  const total = sumQuantities(bins.map((bin) => bin.balance));
  return (
    <Screen
      title={item.name}
      isScrollable={false}
      footer={
        canReceive && (
          <Button
            icon={PackagePlus}
            label={t('materials.receiveTitle')}
            onPress={() => navigation.navigate('ReceiveStock', { itemId })}
          />
        )
      }
    >
      <CardList
        data={bins}
        ListHeaderComponent={
          <Column>
            <BalanceCard icon={Boxes} label={t('materials.total')} item={item} balance={total}>
              {item.minQty > 0 && (
                <StatusPill tone="neutral" label={t('materials.minimum', { minQty: item.minQty })} />
              )}
            </BalanceCard>
            <Section title={t('materials.bins')} count={bins.length} />
          </Column>
        }
        renderItem={({ item: bin }) => (
          <ListCard
            icon={PackageOpen}
            title={formatAmount(bin.balance, item)}
            subtitle={bin.placeLabel}
            pills={<UnsyncedMark collection="bins" id={bin.id} />}
            onPress={() => navigation.navigate('Bin', { binId: bin.id })}
          />
        )}
        ListFooterComponent={<PurchasingDetails item={item} />}
        ListEmptyComponent={
          <EmptyState icon={PackageOpen} title={t('materials.noBins')} message={t('materials.noBinsHint')} />
        }
      />
    </Screen>
  );
}
