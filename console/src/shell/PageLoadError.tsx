import { Button } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { CloudOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/console/src/components/EmptyState';

/**
 * Replaces a page whose chunk did not load, and leaves the other pages in reach. Only a reload retries a failed
 * import or finds the chunks of a new release. Offline, it would replace the console with the browser's error page.
 */
export function PageLoadError() {
  const { t } = useTranslation();
  const { online: isOnline } = useNetwork();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('console.shell.errorTitle')}
      hint={t('console.shell.errorMessage')}
      action={
        <Button disabled={!isOnline} onClick={() => window.location.reload()}>
          {t('console.shell.reload')}
        </Button>
      }
    />
  );
}
