import { Button } from '@mantine/core';
import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';

export interface HistoryPagerState {
  hasOlderPage: boolean;
  isFetching: boolean;
  hasFailed: boolean;
  fetchOlderPage(): void;
}

export function OlderHistoryButton({
  hasOlderPage,
  isFetching,
  hasFailed,
  fetchOlderPage,
}: HistoryPagerState) {
  const { t } = useTranslation();
  const button = (
    <Button
      variant="default"
      w="fit-content"
      leftSection={<History size={16} />}
      loading={isFetching}
      onClick={fetchOlderPage}
    >
      {t(hasFailed ? 'common.tryAgain' : 'toolCard.olderHistory')}
    </Button>
  );
  if (hasFailed) return <Notice tone="warning" text={t('console.history.offline')} action={button} />;
  return hasOlderPage && button;
}
