import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { useErasureRequest } from '@/hooks/session/useErasure';

/** Needs no view, so it also serves someone who is pending or disabled. */
export function DeleteAccountDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const { access, unsyncedCount } = useSyncStatus();
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'deleteAccount');
  const isApplicant = access === 'pending';
  return (
    <ConfirmDialog
      title={t('erasure.account.title')}
      message={t(isApplicant ? 'erasure.account.applicant' : 'erasure.account.kept')}
      confirmLabel={t('erasure.account.confirm')}
      isLoading={isPending}
      onConfirm={() => sendRequest({})}
      onClose={onClose}
    >
      {!isApplicant && <Text>{t('erasure.account.erased')}</Text>}
      {unsyncedCount > 0 && (
        <Notice tone="warning" text={t('erasure.account.unsynced', { count: unsyncedCount })} />
      )}
      {errorText && <Notice tone="danger" text={errorText} />}
    </ConfirmDialog>
  );
}
