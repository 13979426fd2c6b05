import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { PLACE_ICONS } from '@/components/theme/icons';
import { hasRepairShops } from '@/domain/places/repairShops';
import type { RecordSource } from '@/domain/records/RecordStore';
import { listToolsInRepair } from '@/domain/repairs/repairRecords';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Returns whether a tool in repair was checked in like any other, so that its outcome is still to be recorded. */
function isBackFromShop(source: RecordSource, tool: Tool): boolean {
  return tool.status !== 'missing' && !isAtRepairShop(source, tool);
}

function listToolsBackFromShop(source: RecordSource): Tool[] {
  return listToolsInRepair(source).filter((tool) => isBackFromShop(source, tool));
}

function RepairToolCard({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const isBack = useRecordSelector((view) => isBackFromShop(view, tool));
  return (
    <ToolListCard
      tool={tool}
      pills={isBack ? <StatusPill tone="warning" label={t('repairs.noOutcome')} /> : undefined}
    />
  );
}

export function BackFromShopSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tools = useRecordSelector(listToolsBackFromShop);
  return (
    <PreviewSection
      title={t('repairs.backFromShop')}
      rows={tools}
      renderRow={(tool) => <RepairToolCard tool={tool} />}
      onSeeAll={() => navigation.navigate('Repairs')}
    />
  );
}

export function RepairsScreen() {
  const { t } = useTranslation();
  const tools = useRecordSelector(listToolsInRepair);
  const hasShops = useRecordSelector(hasRepairShops);
  return (
    <Screen title={t('repairs.title')} isScrollable={false}>
      <CardList
        data={tools}
        renderItem={({ item }) => <RepairToolCard tool={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={PLACE_ICONS.repair_shop}
            title={t('repairs.empty')}
            message={t(hasShops ? 'repairs.emptyHint' : 'repairs.noShopHint')}
          />
        }
      />
    </Screen>
  );
}
