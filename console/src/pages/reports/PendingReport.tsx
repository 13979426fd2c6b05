import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';

/** Stands in for a report until all of `loads` have finished. */
export function PendingReport({ loads }: { loads: { hasFailed: boolean; retryFetch(): void }[] }) {
  const { t } = useTranslation();
  if (!loads.some((load) => load.hasFailed)) return <LoadingState />;
  return (
    <Notice
      tone="danger"
      text={t('console.reports.offline')}
      action={
        <Button onClick={() => loads.forEach((load) => load.retryFetch())}>{t('common.tryAgain')}</Button>
      }
    />
  );
}
