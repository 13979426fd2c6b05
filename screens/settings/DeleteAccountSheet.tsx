import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { useErasureRequest } from '@/hooks/session/useErasure';
import { useServices } from '@/hooks/useServices';

/** Needs no view, so it also serves someone who is pending or disabled. */
export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { access, isOffline, unsyncedCount } = useSyncStatus();
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'deleteAccount');
  const isApplicant = access === 'pending';
  return (
    <Sheet icon={UserX} tone="danger" title={t('erasure.account.title')} onClose={onClose}>
      {!isApplicant && <AppText>{t('erasure.account.kept')}</AppText>}
      <AppText>{t(isApplicant ? 'erasure.account.applicant' : 'erasure.account.erased')}</AppText>
      {unsyncedCount > 0 && (
        <Notice tone="warning" message={t('erasure.account.unsynced', { count: unsyncedCount })} />
      )}
      {isOffline && <Notice tone="warning" message={t('erasure.account.offline')} />}
      {!isOffline && !!errorText && <Notice tone="danger" message={errorText} />}
      <Grid>
        <Button variant="secondary" label={t('common.cancel')} isDisabled={isPending} onPress={onClose} />
        <Button
          variant="danger"
          label={t('erasure.account.confirm')}
          isDisabled={isOffline}
          isLoading={isPending}
          onPress={() => sendRequest({})}
        />
      </Grid>
    </Sheet>
  );
}
