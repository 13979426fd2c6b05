import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCompanyDeletionText, useErasureRequest } from '@/hooks/session/useErasure';
import { useServices } from '@/hooks/useServices';

export function CompanyDeletionNotice() {
  const { t } = useTranslation();
  const title = useCompanyDeletionText();
  const canRestore = useCanSubmit('updateCompany');
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'restoreCompany');
  if (!title) return null;
  return (
    <Notice tone="danger" title={title} message={errorText ?? t('erasure.company.restoreHint')}>
      {canRestore && (
        <Button
          variant="secondary"
          isCompact
          label={t('erasure.company.restore')}
          isLoading={isPending}
          onPress={() => sendRequest({})}
        />
      )}
    </Notice>
  );
}
