import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Nfc from 'lucide-react-native/icons/nfc';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import type { MenuRowProps } from '@/components/cards/MenuRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatTagInstance } from '@/domain/ble/toolTags';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

import { formatBatteryLevel } from './LowBatteries';

/** Returns the menu rows that set up the tool's tags, and the sheet that confirms a removal. */
export function useTagMenu(tool: Tool) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageTags = useCanSubmit('pairBleTag');
  const [removeBleTag] = useOperation('removeBleTag');
  const [unbindNfcTag] = useOperation('unbindNfcTag');
  const { id: toolId, bleTagId, nfcUid } = tool;
  const [removedTagId, setRemovedTagId] = useSheetSubject<string>((id) => id === bleTagId || id === nfcUid);
  const removalKind = removedTagId === bleTagId ? 'ble' : 'nfc';
  // A retired tool's tags can still be removed, to go on other tools.
  const isRetired = tool.status === 'retired';
  const bleDetails = bleTagId
    ? [formatTagInstance(bleTagId), formatBatteryLevel(t, tool.bleBatteryMillivolts)]
    : [t('tags.pairHint')];

  function removeTag(): void {
    const options = { successText: t('tags.removed') };
    if (removalKind === 'ble' && bleTagId) void removeBleTag({ toolId, bleTagId }, options);
    if (removalKind === 'nfc' && nfcUid) void unbindNfcTag({ toolId, nfcUid }, options);
  }

  const tagRows: MenuRowProps[] = compact([
    !isRetired && {
      icon: Bluetooth,
      label: t(bleTagId ? 'tags.replace' : 'tags.pair'),
      detail: compact(bleDetails).join(' · '),
      onPress: () => navigation.navigate('PairTag', { toolId }),
    },
    !isRetired && {
      icon: Nfc,
      label: t('tags.writeTag'),
      detail: nfcUid ? t('tags.nfcUid', { uid: nfcUid }) : t('tags.writeTagHint'),
      onPress: () => navigation.navigate('WriteTag', { toolId }),
    },
    !!bleTagId && {
      icon: BluetoothOff,
      label: t('tags.removal.ble.action'),
      onPress: () => setRemovedTagId(bleTagId),
    },
    !!nfcUid && { icon: Unlink, label: t('tags.removal.nfc.action'), onPress: () => setRemovedTagId(nfcUid) },
  ]);
  const tagSheet = removedTagId !== null && (
    <ConfirmSheet
      title={t(`tags.removal.${removalKind}.action`)}
      message={t(`tags.removal.${removalKind}.message`, { toolName: tool.name })}
      confirmLabel={t('common.remove')}
      isDestructive
      onConfirm={removeTag}
      onClose={() => setRemovedTagId(null)}
    />
  );
  return { tagRows: canManageTags ? tagRows : [], tagSheet };
}
