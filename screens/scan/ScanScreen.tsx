import IdCard from 'lucide-react-native/icons/id-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { RecordScanner, type ScanOutcome } from '@/components/scanner/RecordScanner';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { spacing } from '@/components/theme/tokens';
import type { CodeMatch } from '@/domain/codes';
import { useRecord } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [badgeUserId, setBadgeUserId] = useState<string | null>(null);
  const badgeUser = useRecord('users', badgeUserId);

  function openMatch({ type, id }: CodeMatch): ScanOutcome {
    if (type === 'tool') navigation.navigate('Tool', { toolId: id });
    else if (type === 'bin') navigation.navigate('Bin', { binId: id });
    else if (type === 'kit') navigation.navigate('Kit', { kitId: id });
    else setBadgeUserId(id);
    return 'added';
  }

  return (
    <Screen title={t('scan.title')} isScrollable={false}>
      <RecordScanner
        hint={t('scan.hint')}
        isPaused={!!badgeUser}
        style={{ flex: 1, paddingBottom: spacing.lg + insets.bottom }}
        onMatch={openMatch}
      />
      {badgeUser && (
        <ConfirmSheet
          icon={IdCard}
          title={badgeUser.displayName}
          message={t('scan.badgeOutsideTransfer')}
          confirmLabel={t('scan.startTransfer')}
          onConfirm={() => navigation.replace('Transfer', { toUserId: badgeUser.id })}
          onClose={() => setBadgeUserId(null)}
        />
      )}
    </Screen>
  );
}
