import { Button, Progress } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { ConfirmDialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { Page, Panel } from '@/console/src/components/Page';
import { useLeaveBlocker } from '@/console/src/hooks/useLeaveBlocker';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { describeSyncDelay } from '@/lib/describeSyncDelay';

import type { ImportRun } from './useImportRun';

export function ImportProgress({ fileName, run }: { fileName: string; run: ImportRun }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const delay = describeSyncDelay(t, status);
  const blocker = useLeaveBlocker(true);
  const percent = Math.floor(run.storedFraction * 100);
  return (
    <Page title={t('console.import.running')} description={fileName}>
      <Panel
        title={t('console.import.progress', { percent })}
        description={t('console.import.runningHint')}
        actions={
          <Button variant="default" onClick={run.stopRun}>
            {t('console.import.stop')}
          </Button>
        }
      >
        <Progress
          aria-label={t('console.import.running')}
          value={percent}
          size="xl"
          color={colors.accent}
          transitionDuration={200}
        />
        {status.isOffline && <Notice tone="warning" text={t('console.import.offline')} />}
        {delay?.detail && <Notice tone="warning" text={`${delay.label}. ${delay.detail}`} />}
      </Panel>
      {blocker.state === 'blocked' && (
        <ConfirmDialog
          title={t('console.import.stopTitle')}
          message={t('console.import.stopHint')}
          confirmLabel={t('console.import.stop')}
          onConfirm={async () => blocker.proceed()}
          onClose={blocker.reset}
        />
      )}
    </Page>
  );
}
