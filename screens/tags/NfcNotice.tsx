import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import type { Failure } from '@/domain/operations/errors';
import { useServices } from '@/hooks/useServices';
import { formatFailure } from '@/lib/formatMessages';

import { useNfcAvailability } from './useNfcSession';

/** Says why NFC is unusable, or else why the last session failed. Renders null when nothing is wrong. */
export function NfcNotice({ failure }: { failure: Failure | null }) {
  const { t } = useTranslation();
  const { nfcTagClient } = useServices();
  const { data: availability, refetch } = useNfcAvailability();
  if (availability === 'unsupported')
    return <Notice tone="warning" icon={Nfc} message={t('errors.nfc_unsupported')} />;
  if (availability === 'off') {
    return (
      <Notice tone="warning" icon={Nfc} title={t('nfc.off')} message={t('nfc.offHint')}>
        <Button
          isCompact
          label={t('common.openSettings')}
          onPress={() => nfcTagClient.openSettings().then(() => refetch())}
        />
      </Notice>
    );
  }
  return (
    failure && (
      <Notice
        tone={failure.code === 'nfc_tag_formatted' ? 'info' : 'danger'}
        message={formatFailure(t, failure)}
      />
    )
  );
}
