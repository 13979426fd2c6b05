import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import { createContext, memo, use } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { isSignalSilent } from '@/domain/ble/tagSignal';
import { findToolByBleTag } from '@/domain/ble/toolTags';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useBleStatus } from '@/hooks/useTagSweep';
import type { SweepUpdate } from '@/services/ble/startTagSweep';

import { BluetoothNotice } from './BluetoothNotice';
import { RadioPrompt } from './BrandPanel';
import { NearbyMissingNotices } from './NearbyMissingNotice';
import { SignalBars } from './SignalBars';
import { UnknownTagCard } from './UnknownTagCard';
import { useDetectedTags } from './useDetectedTags';

interface NearbyRow {
  /** The tag's identity. */
  id: string;
  tool: Tool | undefined;
}

/** Takes each update straight to the bars, so that the list lays itself out only when its order changes. */
const SweepUpdateContext = createContext<SweepUpdate | null>(null);

function LiveSignalBars({ bleTagId }: { bleTagId: string }) {
  const update = use(SweepUpdateContext);
  const signal = update?.signals.find(
    (candidate) => candidate.bleTagId === bleTagId && !isSignalSilent(candidate, update.now),
  );
  return <SignalBars rssi={signal?.baselineRssi ?? null} />;
}

function NearbyCard({ id, tool }: NearbyRow) {
  const navigation = useNavigation();
  const bars = <LiveSignalBars bleTagId={id} />;
  if (!tool) return <UnknownTagCard bleTagId={id} trailing={bars} />;
  return (
    <ToolListCard
      tool={tool}
      trailing={bars}
      onPress={() => navigation.navigate('FindTool', { toolId: tool.id })}
    />
  );
}

const NearbyList = memo(function NearbyList({ rows }: { rows: NearbyRow[] }) {
  const { t } = useTranslation();
  const { blocker, scanState } = useBleStatus();
  const isListening = !blocker && scanState !== 'failed';
  return (
    <Screen
      title={t('find.nearbyTitle')}
      subtitle={isListening ? t('find.heardCount', { count: rows.length }) : undefined}
      isScrollable={false}
    >
      <CardList
        data={rows}
        getItemType={(row) => (row.tool ? 'tool' : 'tag')}
        renderItem={({ item }) => <NearbyCard {...item} />}
        ListHeaderComponent={
          <Column>
            <BluetoothNotice />
            <NearbyMissingNotices nearbyTools={rows.flatMap((row) => row.tool ?? [])} />
            {rows.length > 0 && <AppText variant="caption">{t('find.nearbyHint')}</AppText>}
          </Column>
        }
        ListEmptyComponent={
          isListening ? (
            <RadioPrompt icon={Radar} title={t('find.listening')} message={t('find.nothingHeardHint')} />
          ) : null
        }
      />
    </Screen>
  );
});

export function FindNearbyScreen() {
  const update = useDetectedTags();
  const rows = useRecordSelector((view) =>
    (update?.signals ?? []).map(({ bleTagId }) => ({ id: bleTagId, tool: findToolByBleTag(view, bleTagId) })),
  );
  return (
    <SweepUpdateContext value={update}>
      <NearbyList rows={rows} />
    </SweepUpdateContext>
  );
}
