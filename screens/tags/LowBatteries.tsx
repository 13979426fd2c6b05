import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { CardList } from '@/components/layout/CardList';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { Screen } from '@/components/layout/Screen';
import { listLowBatteryTools } from '@/domain/ble/lowBatteries';
import { hasLowTagBattery } from '@/domain/ble/toolTags';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

export function formatBatteryLevel(t: TFunction, millivolts: number | null): string {
  return millivolts ? t('tags.batteryLevel', { volts: (Math.floor(millivolts / 100) / 10).toFixed(1) }) : '';
}

export function LowBatteryNotice({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  if (!hasLowTagBattery(tool)) return null;
  return (
    <Notice
      tone="warning"
      icon={BatteryLow}
      title={t('tags.lowBattery')}
      message={t('tags.lowBatteryHint')}
    />
  );
}

function LowBatteryCard({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const pill = (
    <StatusPill tone="warning" icon={BatteryLow} label={formatBatteryLevel(t, tool.bleBatteryMillivolts)} />
  );
  return <ToolListCard tool={tool} pills={pill} />;
}

export function LowBatteriesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tools = useRecordSelector(listLowBatteryTools);
  return (
    <PreviewSection
      title={t('tags.lowBatteries')}
      rows={tools}
      renderRow={(tool) => <LowBatteryCard tool={tool} />}
      onSeeAll={() => navigation.navigate('LowBatteries')}
    />
  );
}

export function LowBatteriesScreen() {
  const { t } = useTranslation();
  const tools = useRecordSelector(listLowBatteryTools);
  return (
    <Screen title={t('tags.lowBatteries')} isScrollable={false}>
      <CardList
        data={tools}
        renderItem={({ item }) => <LowBatteryCard tool={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={BatteryFull}
            tone="success"
            title={t('tags.noLowBatteries')}
            message={t('tags.noLowBatteriesHint')}
          />
        }
      />
    </Screen>
  );
}
