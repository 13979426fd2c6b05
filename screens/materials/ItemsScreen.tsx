import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SearchableList } from '@/components/layout/SearchableList';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getItemTotal } from '@/domain/materials/stockLevels';
import type { Item } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { StockPills } from './StockPills';
import { useSortedItems } from './useItems';

function getSearchText({ name, sku, partNumber, barcode, supplier }: Item): string {
  return [name, sku, partNumber, barcode, supplier].filter(Boolean).join('\n');
}

function MaterialListCard({ item }: { item: Item }) {
  const navigation = useNavigation();
  const total = useRecordSelector((view) => getItemTotal(view, item.id));
  return (
    <ListCard
      icon={Package}
      title={item.name}
      subtitle={item.sku}
      pills={
        <>
          <StatusPill tone="neutral" icon={Boxes} label={formatAmount(total, item)} />
          <StockPills item={item} />
        </>
      }
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    />
  );
}

export function ItemsScreen() {
  const { t } = useTranslation();
  const items = useSortedItems();
  return (
    <Screen title={t('materials.title')} isScrollable={items.length === 0}>
      {items.length === 0 ? (
        <EmptyState icon={Boxes} title={t('materials.empty')} message={t('materials.emptyHint')} />
      ) : (
        <SearchableList
          rows={items}
          placeholder={t('materials.searchPlaceholder')}
          getSearchText={getSearchText}
          renderRow={(item) => <MaterialListCard item={item} />}
        />
      )}
    </Screen>
  );
}
