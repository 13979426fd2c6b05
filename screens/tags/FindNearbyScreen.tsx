import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { ToolListCard } from '@/components/cards/ToolListCard';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { isSignalSilent } from '@/domain/ble/tagSignal';
import { findToolByBleTag } from '@/domain/ble/toolTags';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useBleStatus } from '@/hooks/useTagSweep';
import type { ScreenProps } from '@/screens/routes';

import { BluetoothNotice } from './BluetoothNotice';
import { RadioPrompt } from './BrandPanel';
import { HeardMissingNotices } from './HeardMissingNotice';
import { SignalBars } from './SignalBars';
import { UnknownTagCard } from './UnknownTagCard';
import { useHeardTags } from './useHeardTags';

export function FindNearbyScreen({ navigation }: ScreenProps<'FindNearby'>) {
  const { t } = useTranslation();
  const { blocker, scanState } = useBleStatus();
  const { signals = [], now = 0 } = useHeardTags() ?? {};
  const rows = useRecordSelector((view) =>
    signals.map((signal) => ({
      id: signal.bleTagId,
      rssi: isSignalSilent(signal, now) ? null : signal.baselineRssi,
      tool: findToolByBleTag(view, signal.bleTagId),
    })),
  );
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
        renderItem={({ item: { id, rssi, tool } }) =>
          tool ? (
            <ToolListCard
              tool={tool}
              trailing={<SignalBars rssi={rssi} />}
              onPress={() => navigation.navigate('FindTool', { toolId: tool.id })}
            />
          ) : (
            <UnknownTagCard bleTagId={id} trailing={<SignalBars rssi={rssi} />} />
          )
        }
        ListHeaderComponent={
          <Column>
            <BluetoothNotice />
            <HeardMissingNotices nearbyTools={rows.flatMap((row) => row.tool ?? [])} />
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
}
