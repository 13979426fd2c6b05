import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';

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
