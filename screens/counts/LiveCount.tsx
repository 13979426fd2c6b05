import type { TFunction } from 'i18next';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Nfc from 'lucide-react-native/icons/nfc';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { RecordScanner } from '@/components/scanner/RecordScanner';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { POOL_ICON } from '@/components/theme/icons';
import { sizes } from '@/components/theme/tokens';
import { MIN_SWEEP_DURATION_MS, type Sweep } from '@/domain/counts/sweep';
import type { Tally } from '@/domain/counts/tally';
import type { Place } from '@/domain/places/types';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { UnitGroup } from '@/domain/pools/unitGroups';
import { SECOND_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';
import { useCountSweep, useCountTally } from '@/hooks/useCountSweep';
import { useBleStatus } from '@/hooks/useTagSweep';
import type { CountDraft } from '@/redux/slices/countDraftSlice';
import { BluetoothNotice } from '@/screens/tags/BluetoothNotice';
import { NearbyMissingNotices } from '@/screens/tags/NearbyMissingNotice';
import { NfcReadSheet } from '@/screens/tags/NfcReadSheet';
import { useSweepReporter } from '@/screens/tags/useDetectedTags';
import { useNfcAvailability } from '@/screens/tags/useNfcSession';

import { CountProgress } from './CountProgress';
import { PoolCountSheet } from './PoolCountSheet';
import { SubmitCountButton } from './SubmitCountButton';
import { getGroupAppearance, TallyList, type TallyGroup } from './TallyList';
import { useCountScans } from './useCountScans';

/** Returns what the user should do next. `sweep` is null for a count without Bluetooth. */
function formatNextStep(t: TFunction, { missingTools }: Tally, sweep: Sweep | null): string {
  if (missingTools.length === 0) return t('counts.nextStep.submit');
  if (!sweep || !missingTools.some((tool) => tool.bleTagId)) return t('counts.nextStep.scan');
  const remainingSeconds = Math.ceil((MIN_SWEEP_DURATION_MS - sweep.durationMs) / SECOND_MS);
  return remainingSeconds > 0
    ? t('counts.nextStep.wait', { count: remainingSeconds })
    : t('counts.nextStep.walk');
}

interface LiveCountProps {
  place: Place;
  draft: CountDraft;
  isActive: boolean;
  onRestart(): void;
}

export function LiveCount({ place, draft, isActive, onRestart }: LiveCountProps) {
  const { t } = useTranslation();
  const { blocker, scanState } = useBleStatus();
  const usesBluetooth = draft.method === 'ble' && !blocker;
  const hasNfc = useNfcAvailability().data !== 'unsupported';
  const [group, setGroup] = useState<TallyGroup>('missing');
  const [isCameraOpen, setIsCameraOpen] = useState(draft.method === 'scan');
  const [openSheet, setOpenSheet] = useState<'nfc' | 'restart' | null>(null);
  const {
    scanMessage,
    scannedToolIds,
    addScannedRecord,
    addTappedLink,
    removeScannedTool,
    countedPoolId,
    setCountedPoolId,
  } = useCountScans(place.id, isActive);
  const tally = useCountTally(place.id, draft.sightings);
  useCountSweep(place.id, isActive && draft.method === 'ble', useSweepReporter());

  function renderPill(tool: Tool) {
    if (group === 'unexpected' || group === 'held') return undefined;
    if (group === 'found') return <StatusPill tone="success" label={t('counts.foundPill')} />;
    if (tool.poolId) return <StatusPill tone="info" icon={POOL_ICON} label={t('pools.enterCount')} />;
    return usesBluetooth && tool.bleTagId ? (
      <StatusPill tone="neutral" icon={BluetoothSearching} label={t('counts.notHeardYet')} />
    ) : (
      <StatusPill tone="info" icon={ScanLine} label={t('counts.scanToConfirm')} />
    );
  }

  function renderRow({ tool, tools }: UnitGroup) {
    const removeButton = scannedToolIds.includes(tool.id) && (
      <IconButton
        icon={X}
        label={`${t('common.remove')}: ${tool.name}`}
        onPress={() => removeScannedTool(tool.id)}
      />
    );
    return (
      <ToolGroupRow
        tool={tool}
        quantity={tools.length}
        {...(!isSingleTool(tool) && { onPress: () => setCountedPoolId(tool.poolId) })}
        tone={getGroupAppearance(group, true).tone}
        pills={renderPill(tool)}
        trailing={removeButton}
      />
    );
  }

  const footer = (
    <>
      <Grid minColumnWidth={sizes.column}>
        <Button
          variant={isCameraOpen ? 'secondary' : 'accent'}
          isCompact
          icon={isCameraOpen ? X : ScanLine}
          label={t(isCameraOpen ? 'counts.closeCamera' : 'counts.scanLabels')}
          onPress={() => setIsCameraOpen(!isCameraOpen)}
        />
        {hasNfc && (
          <Button
            variant="secondary"
            isCompact
            icon={Nfc}
            label={t('counts.tapTag')}
            onPress={() => setOpenSheet('nfc')}
          />
        )}
      </Grid>
      <SubmitCountButton placeId={place.id} draft={draft} tally={tally} />
    </>
  );
  const header = (
    <>
      {draft.method === 'ble' && <BluetoothNotice />}
      {!isCameraOpen && (
        <CountProgress
          tally={tally}
          icon={usesBluetooth ? BluetoothSearching : ScanLine}
          status={t(usesBluetooth ? `counts.scanStates.${scanState}` : 'counts.methods.scan')}
          detail={formatNextStep(t, tally, usesBluetooth && scanState !== 'failed' ? draft.sweep : null)}
        />
      )}
      <NearbyMissingNotices nearbyTools={tally.unexpectedTools} placeId={place.id} />
    </>
  );
  return (
    <Screen
      title={t('counts.title')}
      subtitle={place.name}
      isScrollable={false}
      headerActions={
        <IconButton
          variant="onBrand"
          icon={RotateCcw}
          label={t('counts.startOver')}
          onPress={() => setOpenSheet('restart')}
        />
      }
      footer={footer}
    >
      {isCameraOpen && (
        <RecordScanner
          hint={t('counts.scanHint')}
          isPaused={openSheet !== null || countedPoolId !== null}
          message={scanMessage}
          style={styles.scanner}
          onMatch={addScannedRecord}
        />
      )}
      <TallyList
        tally={tally}
        group={group}
        isInProgress
        header={header}
        renderRow={renderRow}
        onGroupChange={setGroup}
      />
      {countedPoolId && (
        <PoolCountSheet
          placeId={place.id}
          poolId={countedPoolId}
          tally={tally}
          onClose={() => setCountedPoolId(null)}
        />
      )}
      {openSheet === 'nfc' && <NfcReadSheet onLink={addTappedLink} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'restart' && (
        <ConfirmSheet
          icon={RotateCcw}
          title={t('counts.startOverTitle')}
          message={t('counts.startOverMessage')}
          confirmLabel={t('counts.startOver')}
          isDestructive
          onConfirm={onRestart}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scanner: { height: '46%', minHeight: 200 } });
