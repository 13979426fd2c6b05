import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { RENTAL_ICON } from '@/components/theme/icons';
import { listEndingRentals, listRentedTools } from '@/domain/rentals/rentedTools';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

function renderRental(tool: Tool) {
  return <ToolListCard tool={tool} testID={`rental-${tool.assetNo}`} usualStatus="in_use" />;
}

export function EndingRentalsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tools = useRecordSelector((view) => listEndingRentals(view, today));
  return (
    <PreviewSection
      title={t('rentals.ending')}
      rows={tools}
      renderRow={renderRental}
      onSeeAll={() => navigation.navigate('Rentals')}
    />
  );
}

export function RentalsScreen() {
  const { t } = useTranslation();
  const tools = useRecordSelector(listRentedTools);
  return (
    <Screen title={t('rentals.title')} isScrollable={false}>
      <CardList
        data={tools}
        renderItem={({ item }) => renderRental(item)}
        ListEmptyComponent={
          <EmptyState icon={RENTAL_ICON} title={t('rentals.empty')} message={t('rentals.emptyHint')} />
        }
      />
    </Screen>
  );
}
