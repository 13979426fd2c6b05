import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { colors, radii, spacing, tones } from '@/components/theme/tokens';
import {
  getSignalLevel,
  getSignalStrength,
  getSignalTrend,
  isSignalSilent,
  type TagSignal,
} from '@/domain/ble/tagSignal';
import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';
import { useRecord } from '@/hooks/data/useRecords';
import { useBleStatus } from '@/hooks/useTagSweep';
import type { ScreenProps } from '@/screens/routes';
import { ToolWhereabouts } from '@/screens/tools/card/ToolWhereabouts';

import { BluetoothNotice } from './BluetoothNotice';
import { BrandPanel } from './BrandPanel';
import { LowBatteryNotice } from './LowBatteries';
import { NearbyMissingNotices } from './NearbyMissingNotice';
import { SignalGauge } from './SignalGauge';
import { useDetectedTags } from './useDetectedTags';
import { useSignalPulses } from './useSignalPulses';

/** A tag at its default interval needs this long to be heard at all. */
const MIN_REPORTED_SIGNAL_GAP_SECONDS = 5;

const TREND_APPEARANCES = {
  closer: { TrendIcon: TrendingUp, fill: tones.success.fill, text: tones.success.text },
  farther: { TrendIcon: TrendingDown, fill: tones.warning.fill, text: tones.warning.text },
  steady: { TrendIcon: MoveRight, fill: colors.onBrandFill, text: colors.onBrand },
};

function TrendCapsule({ signal }: { signal: TagSignal }) {
  const { t } = useTranslation();
  const trend = getSignalTrend(signal);
  const { TrendIcon, fill, text } = TREND_APPEARANCES[trend];
  return (
    <Row gap="sm" aria-live="polite" style={[styles.trend, { backgroundColor: fill }]}>
      <TrendIcon size={22} strokeWidth={2.6} color={text} />
      <AppText variant="label" color={text}>
        {t(`find.trends.${trend}`)}
      </AppText>
    </Row>
  );
}

function ToolFinder({ tool, hasSound }: { tool: Tool; hasSound: boolean }) {
  const { t } = useTranslation();
  const { blocker, scanState } = useBleStatus();
  const [heardAt, setHeardAt] = useState<Timestamp | null>(null);
  const isToolSignal = (candidate: TagSignal) => candidate.bleTagId === tool.bleTagId;
  const update = useDetectedTags(({ freshSignals }) =>
    setHeardAt(freshSignals.find(isToolSignal)?.heardAt ?? heardAt),
  );
  const signal = update?.signals.find(
    (candidate) => isToolSignal(candidate) && !isSignalSilent(candidate, update.now),
  );
  const strength = signal ? getSignalStrength(signal.rssi) : null;
  const secondsSinceSignal = update
    ? Math.floor((update.now - (heardAt ?? update.listeningSince)) / SECOND_MS)
    : 0;
  const noSignalText =
    secondsSinceSignal >= MIN_REPORTED_SIGNAL_GAP_SECONDS
      ? t('find.notHeard', { count: secondsSinceSignal })
      : t('find.listening');
  useSignalPulses(strength, hasSound);
  return (
    <>
      <BluetoothNotice />
      <NearbyMissingNotices nearbyTools={heardAt === null ? [] : [tool]} />
      {!blocker && scanState !== 'failed' && (
        <BrandPanel>
          <SignalGauge strength={strength} />
          <Column gap="sm" style={styles.summary}>
            <AppText variant={signal ? 'headline' : 'title'} color={colors.onBrand} isCentered>
              {signal ? t(`find.levels.${getSignalLevel(signal.rssi)}`) : noSignalText}
            </AppText>
            {signal ? (
              <TrendCapsule signal={signal} />
            ) : (
              <AppText color={colors.onBrandSecondary} isCentered>
                {t('find.notHeardHint')}
              </AppText>
            )}
          </Column>
        </BrandPanel>
      )}
    </>
  );
}

export function FindToolScreen({ route }: ScreenProps<'FindTool'>) {
  const { t } = useTranslation();
  const tool = useRecord('tools', route.params.toolId);
  const [hasSound, setHasSound] = useState(true);
  if (!tool) return <MissingRecordScreen title={t('find.action')} />;
  const soundButton = (
    <IconButton
      variant="onBrand"
      icon={hasSound ? Volume2 : VolumeX}
      label={t(hasSound ? 'find.soundOff' : 'find.soundOn')}
      onPress={() => setHasSound(!hasSound)}
    />
  );
  return (
    <Screen
      title={t('find.action')}
      subtitle={`${tool.assetNo} · ${tool.name}`}
      headerActions={!!tool.bleTagId && soundButton}
    >
      {tool.bleTagId ? (
        <ToolFinder key={tool.bleTagId} tool={tool} hasSound={hasSound} />
      ) : (
        <EmptyState icon={BluetoothOff} title={t('find.noTag')} message={t('find.noTagHint')} />
      )}
      <Card isPadded={false}>
        <ToolWhereabouts tool={tool} />
      </Card>
      <LowBatteryNotice tool={tool} />
      {!!tool.bleTagId && (
        <AppText variant="caption" isCentered>
          {t('find.meterHint')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The same height with and without a signal keeps the rest of the screen still.
  summary: { minHeight: 80, alignItems: 'center' },
  trend: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, borderRadius: radii.pill },
});
