import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '@/console/src/session/BrandLayout';

export function ErrorPage() {
  const { t } = useTranslation();
  return (
    <BrandLayout title={t('console.shell.errorTitle')} message={t('console.shell.errorMessage')}>
      <Button component="a" href="/" size="md">
        {t('console.shell.reload')}
      </Button>
    </BrandLayout>
  );
}
