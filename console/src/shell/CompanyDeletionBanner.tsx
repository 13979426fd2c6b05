import { Box, Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { useServices } from '@/console/src/hooks/useServices';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCompanyDeletionText, useErasureRequest } from '@/hooks/session/useErasure';

export function CompanyDeletionBanner() {
  const { t } = useTranslation();
  const text = useCompanyDeletionText();
  const canRestore = useCanSubmit('updateCompany');
  const { sendRequest, isPending, errorText } = useErasureRequest(useServices().backend, 'restoreCompany');
  if (!text) return null;
  return (
    <Box mb="md">
      <Notice
        tone="danger"
        text={`${text}\n${errorText ?? t('erasure.company.restoreHint')}`}
        action={
          canRestore && (
            <Button variant="default" loading={isPending} onClick={() => sendRequest({})}>
              {t('erasure.company.restore')}
            </Button>
          )
        }
      />
    </Box>
  );
}
