import { Box, Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { useIsUpdateRequired } from '@/hooks/data/useIsUpdateRequired';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

/** Hidden without a connection, where a reload would leave the user without the console. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  if (!useIsUpdateRequired() || isOffline) return null;
  return (
    <Box mb="md">
      <Notice
        tone="warning"
        text={t('console.shell.updateRequired')}
        action={
          <Button variant="default" onClick={() => window.location.reload()}>
            {t('console.shell.reload')}
          </Button>
        }
      />
    </Box>
  );
}
