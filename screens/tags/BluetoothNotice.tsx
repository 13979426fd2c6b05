import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { useServices } from '@/hooks/useServices';
import { useBleStatus } from '@/hooks/useTagSweep';

/** Says why the phone cannot listen for tags and how to fix it. Renders null when nothing is wrong. */
export function BluetoothNotice() {
  const { t } = useTranslation();
  const { bleScanner } = useServices();
  const { blocker, scanState } = useBleStatus();
  if (!blocker) {
    return scanState === 'failed' ? (
      <Notice
        tone="danger"
        icon={BluetoothOff}
        title={t('bluetooth.failed.title')}
        message={t('bluetooth.failed.message')}
      />
    ) : null;
  }
  const isAndroidDenial = blocker === 'denied' && process.env.EXPO_OS === 'android';
  return (
    <Notice
      tone="warning"
      icon={BluetoothOff}
      title={t(`bluetooth.${blocker}.title`)}
      message={t(isAndroidDenial ? 'bluetooth.denied.androidMessage' : `bluetooth.${blocker}.message`)}
    >
      {blocker !== 'unsupported' && (
        <Button
          isCompact
          label={t(blocker === 'denied' ? 'bluetooth.allow' : 'common.openSettings')}
          onPress={bleScanner.requestAccess}
        />
      )}
    </Notice>
  );
}
