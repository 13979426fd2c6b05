import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { spacing } from '@/components/theme/tokens';

import { CustodyButton } from './CustodyButton';

export function ScanToCheckButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={ScanLine}
      label={t('inbox.scanToCheck')}
      onPress={() => navigation.navigate('ReceiveTools')}
    />
  );
}

export function ShowCodeButton({ transferId, isCompact }: { transferId: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      isCompact={isCompact}
      icon={QrCode}
      label={t('handover.showCode')}
      onPress={() => navigation.navigate('HandoverCode', { transferId })}
    />
  );
}

/** Follows the last tool of a transfer, away from Accept all in the footer. */
export function RejectAllButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.listFooter}>
      <CustodyButton
        action="reject"
        variant="danger"
        isCompact
        label={t('inbox.rejectAll')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ listFooter: { paddingTop: spacing.gutter } });
