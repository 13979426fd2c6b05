import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Nfc from 'lucide-react-native/icons/nfc';
import Radar from 'lucide-react-native/icons/radar';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow } from '@/components/cards/MenuRow';
import { Button } from '@/components/forms/Button';
import { Section } from '@/components/layout/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatTagInstance } from '@/domain/ble/toolTags';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useBleStatus } from '@/hooks/useTagSweep';

import { BluetoothNotice } from './BluetoothNotice';
import { formatBatteryLevel, LowBatteryNotice } from './LowBatteries';

function TagManagementRows({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeBleTag] = useOperation('removeBleTag');
  const [unbindNfcTag] = useOperation('unbindNfcTag');
  const { id: toolId, bleTagId, nfcUid } = tool;
  const [removedTagId, setRemovedTagId] = useSheetSubject<string>((id) => id === bleTagId || id === nfcUid);
  const removalKind = removedTagId === bleTagId ? 'ble' : 'nfc';
  const isRetired = tool.status === 'retired';
  const bleDetails = bleTagId
    ? [formatTagInstance(bleTagId), formatBatteryLevel(t, tool.bleBatteryMillivolts)]
    : [t('tags.pairHint')];

  function removeTag(): void {
    const options = { successText: t('tags.removed') };
    if (removalKind === 'ble' && bleTagId) void removeBleTag({ toolId, bleTagId }, options);
    if (removalKind === 'nfc' && nfcUid) void unbindNfcTag({ toolId, nfcUid }, options);
  }

  return (
    <>
      <RowGroup>
        {!isRetired && (
          <MenuRow
            icon={Bluetooth}
            label={t(bleTagId ? 'tags.replace' : 'tags.pair')}
            detail={bleDetails.filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('PairTag', { toolId })}
          />
        )}
        {!isRetired && (
          <MenuRow
            icon={Nfc}
            label={t('tags.writeTag')}
            detail={nfcUid ? t('tags.nfcUid', { uid: nfcUid }) : t('tags.writeTagHint')}
            onPress={() => navigation.navigate('WriteTag', { toolId })}
          />
        )}
        {!!bleTagId && (
          <MenuRow
            icon={BluetoothOff}
            tone="neutral"
            label={t('tags.removal.ble.action')}
            onPress={() => setRemovedTagId(bleTagId)}
          />
        )}
        {!!nfcUid && (
          <MenuRow
            icon={Unlink}
            tone="neutral"
            label={t('tags.removal.nfc.action')}
            onPress={() => setRemovedTagId(nfcUid)}
          />
        )}
      </RowGroup>
      {removedTagId !== null && (
        <ConfirmSheet
          title={t(`tags.removal.${removalKind}.action`)}
          message={t(`tags.removal.${removalKind}.message`, { toolName: tool.name })}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={removeTag}
          onClose={() => setRemovedTagId(null)}
        />
      )}
    </>
  );
}

/** The Tool card's Bluetooth and NFC actions. Renders null when the role and the tool's state allow none. */
export function ToolTagSection({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPairTag = useCanSubmit('pairBleTag');
  const { blocker } = useBleStatus();
  const hasTag = !!(tool.bleTagId ?? tool.nfcUid);
  // A retired tool's tags can still be removed, to go on other tools.
  const canManageTags = canPairTag && (hasTag || tool.status !== 'retired');
  if (!tool.bleTagId && !canManageTags) return null;
  return (
    <Section title={t('tags.title')}>
      {!!tool.bleTagId &&
        (blocker ? (
          <BluetoothNotice />
        ) : (
          <Button
            variant="accent"
            icon={Radar}
            label={t('find.action')}
            onPress={() => navigation.navigate('FindTool', { toolId: tool.id })}
          />
        ))}
      <LowBatteryNotice tool={tool} />
      {canManageTags && <TagManagementRows tool={tool} />}
    </Section>
  );
}
