import { sortBy } from 'es-toolkit';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { listPairingCandidates } from '@/domain/ble/pairing';
import type { TagSignal } from '@/domain/ble/tagSignal';
import { findToolByBleTag, formatTagInstance } from '@/domain/ble/toolTags';
import { createEdit } from '@/domain/editedFields';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useBleStatus } from '@/hooks/useTagSweep';
import type { ScreenProps } from '@/screens/routes';

import { BluetoothNotice } from './BluetoothNotice';
import { RadioPrompt } from './BrandPanel';
import { formatBatteryLevel } from './LowBatteries';
import { SignalBars } from './SignalBars';
import { UnknownTagCard } from './UnknownTagCard';
import { useDetectedTags } from './useDetectedTags';

function TagOwnerNotice({ owner, tool }: { owner: Tool; tool: Tool }) {
  const { t } = useTranslation();
  if (owner.id === tool.id) return <Notice tone="info" message={t('pairing.currentTag')} />;
  return (
    <Notice tone="danger" message={t('errors.tag_taken', { toolName: owner.name, assetNo: owner.assetNo })} />
  );
}

export function PairTagScreen({ navigation, route }: ScreenProps<'PairTag'>) {
  const { t } = useTranslation();
  const { toolId } = route.params;
  const tool = useRecord('tools', toolId);
  const { blocker } = useBleStatus();
  const [pairBleTag, isPairing] = useOperation('pairBleTag');
  const update = useDetectedTags();
  const signals = update ? listPairingCandidates(update.signals, update.listeningSince, update.now) : [];
  // An order by ID keeps a button from moving under the user's finger.
  const candidates = useRecordSelector((view) =>
    sortBy(signals, ['bleTagId']).map((signal) => ({
      signal,
      owner: findToolByBleTag(view, signal.bleTagId),
    })),
  );
  if (!tool) return <MissingRecordScreen title={t('tags.pair')} />;

  async function pairTag({ bleTagId, batteryMillivolts }: TagSignal): Promise<void> {
    const payload = { toolId, batteryMillivolts, ...createEdit({ bleTagId }, { bleTagId: tool?.bleTagId }) };
    if (await pairBleTag(payload, { successText: t('pairing.paired') })) navigation.goBack();
  }

  const isAmbiguous = candidates.length > 1;
  const singleUnpairedTag = isAmbiguous
    ? undefined
    : candidates.find((candidate) => !candidate.owner)?.signal;
  const pairButton = (
    <Button
      label={t('pairing.pairThisTag')}
      isDisabled={!singleUnpairedTag}
      isLoading={isPairing}
      onPress={() => singleUnpairedTag && pairTag(singleUnpairedTag)}
    />
  );
  return (
    <Screen
      title={t(tool.bleTagId ? 'tags.replace' : 'tags.pair')}
      subtitle={`${tool.assetNo} · ${tool.name}`}
      footer={!blocker && !isAmbiguous && pairButton}
    >
      <BluetoothNotice />
      {isAmbiguous ? (
        <Notice
          tone="warning"
          title={t('pairing.whichTag')}
          message={t('pairing.whichTagHint', { total: candidates.length })}
        />
      ) : (
        !blocker && (
          <RadioPrompt
            icon={BluetoothSearching}
            title={t(singleUnpairedTag ? 'pairing.found' : 'pairing.holdTag')}
            message={t(singleUnpairedTag ? 'pairing.foundHint' : 'pairing.holdTagHint')}
          />
        )
      )}
      {candidates.map(({ signal, owner }) => {
        const instance = formatTagInstance(signal.bleTagId);
        const choiceButton = isAmbiguous && (
          <Button
            isCompact
            label={t('pairing.pairThisTag')}
            accessibilityLabel={`${t('pairing.pairThisTag')}: ${instance}`}
            onPress={() => pairTag(signal)}
          />
        );
        return (
          <UnknownTagCard
            key={signal.bleTagId}
            bleTagId={signal.bleTagId}
            tone="brand"
            title={instance}
            subtitle={formatBatteryLevel(t, signal.batteryMillivolts)}
            trailing={<SignalBars rssi={signal.rssi} />}
            footer={owner ? <TagOwnerNotice owner={owner} tool={tool} /> : choiceButton}
          />
        );
      })}
    </Screen>
  );
}
