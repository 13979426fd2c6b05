import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { listGarbledLabels } from '@/domain/codes/keyboardLayouts';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import { useServices } from '@/hooks/useServices';

/** What the user can do with a code that matches nothing. `onClose` runs before another screen opens. */
export function UnregisteredCodeActions({ scannedCode, onClose }: { scannedCode: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLink = useCanSubmit('linkToolLabel');
  const canRegister = useCanEditCatalog('registerTool');
  const pushToast = useToaster();
  const hasKits = useRecordSelector((view) => view.listRecords('kits').length > 0);
  const { linkHost } = useServices();
  const [label, otherLabel] = listGarbledLabels(normalizeCode(scannedCode));
  // The camera must later find a label that a handheld scanner with another keyboard layout has linked.
  const restoredCode = label ? formatLabelUrl(linkHost, label.type, label.code) : scannedCode;

  async function copyCode(): Promise<void> {
    await setStringAsync(restoredCode);
    pushToast({ tone: 'success', text: t('scan.codeCopied') });
  }

  function openScreen(name: 'LinkLabel' | 'RegisterTool'): void {
    onClose();
    navigation.navigate(name, { scannedCode: restoredCode });
  }

  if (otherLabel) return <Notice tone="info" message={t('scan.otherKeyboardLayout')} />;
  return (
    <Grid>
      <Button variant="secondary" icon={Copy} label={t('scan.copyCode')} onPress={copyCode} />
      {canLink && (
        <Button
          variant="secondary"
          icon={Link}
          label={t(hasKits ? 'scan.linkToToolOrKit' : 'scan.linkToTool')}
          onPress={() => openScreen('LinkLabel')}
        />
      )}
      {canRegister && (
        <Button icon={Plus} label={t('scan.registerTool')} onPress={() => openScreen('RegisterTool')} />
      )}
    </Grid>
  );
}
