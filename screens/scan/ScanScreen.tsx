import IdCard from 'lucide-react-native/icons/id-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Screen } from '@/components/layout/Screen';
import { RecordScanner, type ScanOutcome } from '@/components/scanner/RecordScanner';
import { Sheet } from '@/components/sheets/Sheet';
import { spacing } from '@/components/theme/tokens';
import type { CodeMatch } from '@/domain/codes';
import { getDestinationError } from '@/domain/custody/custodyChecks';
import { listMatchedTools } from '@/domain/custody/scannedTools';
import { createFailure } from '@/domain/operations/errors';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import { addressTools, listHandoverWarnings } from '@/domain/warnings/handoverWarnings';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatFailure } from '@/lib/formatMessages';
import type { ScreenProps } from '@/screens/routes';
import { NfcReadButton } from '@/screens/tags/NfcReadSheet';
import { useOpenLink } from '@/screens/tags/useLinks';

const SCAN_SUGGESTED_TYPES = ['tool', 'kit', 'bin'] as const;

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const view = useRecordView();
  const user = useCurrentUser();
  const today = useToday();
  const canTransfer = useCanSubmit('transferTools');
  const openLink = useOpenLink();
  const [badgeUserId, setBadgeUserId] = useState<string | null>(null);
  const badgeUser = useRecord('users', badgeUserId);
  const badgeError = badgeUser && getDestinationError(view, user, { toType: 'person', toId: badgeUser.id });

  function openMatch({ type, id }: CodeMatch): ScanOutcome {
    const pool = findMatchedPool(view, { type, id });
    if (pool) navigation.navigate('Pool', { poolId: pool.id, asksQuantity: true });
    else if (type === 'tool') navigation.navigate('Tool', { toolId: id });
    else if (type === 'item') navigation.navigate('Item', { itemId: id });
    else if (type === 'bin') navigation.navigate('Bin', { binId: id });
    else if (type === 'kit') navigation.navigate('Kit', { kitId: id });
    else setBadgeUserId(id);
    const tools = type === 'tool' || type === 'kit' ? listMatchedTools(view, { type, id }) : [];
    return listHandoverWarnings(view, user, addressTools(tools, null), today).length > 0
      ? 'warning'
      : 'added';
  }

  return (
    <Screen
      title={t('scan.title')}
      isScrollable={false}
      hasFloatingStatus
      headerActions={<NfcReadButton onLink={openLink} />}
    >
      <RecordScanner
        hint={t('scan.hint')}
        suggestedTypes={SCAN_SUGGESTED_TYPES}
        isPaused={!!badgeUser}
        style={{ flex: 1, paddingBottom: spacing.lg + insets.bottom }}
        onMatch={openMatch}
      />
      {badgeUser && (
        <Sheet
          icon={IdCard}
          title={badgeUser.displayName}
          subtitle={t(`roles.${badgeUser.role}`)}
          onClose={() => setBadgeUserId(null)}
        >
          <AppText>{t('scan.badgeOutsideTransfer')}</AppText>
          {badgeError ? (
            <Notice tone="neutral" message={formatFailure(t, createFailure(badgeError))} />
          ) : (
            canTransfer && (
              <Button
                label={t('scan.startTransfer')}
                onPress={() => navigation.replace('Transfer', { toUserId: badgeUser.id })}
              />
            )
          )}
        </Sheet>
      )}
    </Screen>
  );
}
