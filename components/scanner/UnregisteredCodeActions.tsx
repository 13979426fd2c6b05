import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useToaster } from '@/hooks/interface/useToaster';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';

/** What the user can do with a code that matches nothing. `onClose` runs before another screen opens. */
export function UnregisteredCodeActions({ scannedCode, onClose }: { scannedCode: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLink = useCanSubmit('linkToolLabel');
  const canRegister = useCanEditCatalog('registerTool');
  const pushToast = useToaster();

  async function copyCode(): Promise<void> {
    await setStringAsync(scannedCode);
    pushToast({ tone: 'success', text: t('scan.codeCopied') });
  }

  function openScreen(name: 'LinkLabel' | 'RegisterTool'): void {
    onClose();
    navigation.navigate(name, { scannedCode });
  }

  return (
    <Grid>
      <Button variant="secondary" icon={Copy} label={t('scan.copyCode')} onPress={copyCode} />
      {canLink && (
        <Button
          variant="secondary"
          icon={Link}
          label={t('scan.linkToTool')}
          onPress={() => openScreen('LinkLabel')}
        />
      )}
      {canRegister && (
        <Button icon={Plus} label={t('scan.registerTool')} onPress={() => openScreen('RegisterTool')} />
      )}
    </Grid>
  );
}
