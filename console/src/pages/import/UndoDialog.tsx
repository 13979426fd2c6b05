import { Button, Progress, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { planUndo, type UndoPlan } from '@/console/src/import/plan/planUndo';
import { runUndo } from '@/console/src/import/runImport';
import type { StoredImport } from '@/domain/imports/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

import { formatRecordCounts } from './formatRecordCounts';
import { useImportRun } from './useImportRun';
import { useSlicedResult } from './useSlicedResult';

function UndoEffects({ plan }: { plan: UndoPlan }) {
  const { t, i18n } = useTranslation();
  const removedRecords = formatRecordCounts(t, i18n.language, plan.removedCounts);
  const keptRecords = formatRecordCounts(t, i18n.language, plan.keptCounts);
  const sentences = compact([
    removedRecords
      ? t('console.importHistory.removes', { records: removedRecords })
      : t('console.importHistory.removesNothing'),
    plan.removedCounts.users && t('console.importHistory.invitesEnd'),
  ]);
  return (
    <>
      <Notice tone={removedRecords ? 'warning' : 'info'} text={sentences.join(' ')} />
      {keptRecords && <Text size="sm">{t('console.importHistory.keeps', { records: keptRecords })}</Text>}
      <Text size="sm" c="dimmed">
        {t('console.importHistory.effects')}
      </Text>
    </>
  );
}

/** Names what undoing an import removes, and then removes it. Closing it stops, and opening it again continues. */
export function UndoDialog({
  storedImport: { id, fileName },
  onClose,
}: DialogProps & { storedImport: StoredImport }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const { hasAllRecords, isOffline } = useSyncStatus();
  const { startRun, isRunning, storedFraction, result, errorText } = useImportRun<{ usedCount: number }>();
  const canPlan = hasAllRecords && !isRunning && !result;
  const { result: plan, isStale } = useSlicedResult(
    useMemo(() => (canPlan ? () => planUndo(view, user, id) : null), [canPlan, id, user, view]),
  );
  const usedText =
    !!result?.usedCount && t('console.importHistory.usedMeanwhile', { count: result.usedCount });
  return (
    <Dialog
      title={t(isRunning || result ? 'console.importHistory.undoImport' : 'console.importHistory.undoTitle')}
      onClose={onClose}
    >
      <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
        {fileName}
      </Text>
      {errorText && <Notice tone="danger" text={errorText} />}
      {!plan && !isRunning && !result && <LoadingState />}
      {plan && <UndoEffects plan={plan} />}
      {isRunning && (
        <>
          <Progress
            aria-label={t('console.importHistory.undoing')}
            value={Math.floor(storedFraction * 100)}
            size="xl"
            color={colors.accent}
          />
          <Text size="sm" c="dimmed">
            {t(isOffline ? 'console.importHistory.offline' : 'console.import.runningHint')}
          </Text>
        </>
      )}
      {result && (
        <Notice tone="success" text={compact([t('console.importHistory.finished'), usedText]).join(' ')} />
      )}
      <DialogFooter>
        <Button variant="default" onClick={onClose} data-autofocus>
          {t(isRunning ? 'console.import.stop' : result ? 'common.done' : 'common.cancel')}
        </Button>
        {!!plan?.operations.length && (
          <Button
            color="danger"
            loading={isStale}
            onClick={() => startRun((client, options) => runUndo(client, plan, options))}
          >
            {t('console.importHistory.undoImport')}
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}
