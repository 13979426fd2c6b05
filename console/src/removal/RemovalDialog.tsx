import { Button, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useCallback, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import { Notice } from '@/console/src/components/Notice';
import { MoveToolsDialog } from '@/console/src/custody/MoveToolsDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { canArchiveRecords } from '@/domain/archive/operations';
import { listRemovalPayloads } from '@/domain/archive/removalPayloads';
import type { ArchivableCollection } from '@/domain/archive/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';

import { getHistoricalTitle } from './archiveRows';
import { PlaceRemainders } from './PlaceRemainders';
import { listRemovalEffects, shortenList } from './removalEffects';
import { planRemoval } from './removalPlan';
import { TextList } from './TextList';

export interface RemovalSubject {
  collection: ArchivableCollection;
  ids: string[];
}

function RemovalPlanDialog({ collection, ids, onClose }: DialogProps & RemovalSubject) {
  const { t } = useTranslation();
  const view = useRecordView();
  const isPermitted = canArchiveRecords(useCurrentUser(), collection);
  const [, isSubmitting, removeRecords] = useOperation('removeRecords');
  const [now] = useState(Date.now);
  const [movedTools, setMovedTools] = useState<Tool[] | null>(null);
  const [firstId = ''] = ids;
  const currentPlan = useRecordSelector(
    useCallback(
      (source) => {
        const plan = planRemoval(source, collection, ids, now);
        const removedIds = ids.length === 1 ? ids : [...plan.deletedIds, ...plan.archivedIds];
        const subject = { collection, ids: removedIds, deletedIds: plan.deletedIds };
        return { ...plan, effects: listRemovalEffects(t, source, subject, now) };
      },
      [collection, ids, now, t],
    ),
  );
  // The records leave the view before the submission is stored.
  const [submittedPlan, setSubmittedPlan] = useState<typeof currentPlan | null>(null);
  const { kind, deletedIds, archivedIds, blockedCount, blockers, effects } = submittedPlan ?? currentPlan;
  const countText = (key: 'deletedCount' | 'archivedCount' | 'blockedCount', count: number) =>
    kind === 'mixed' && count > 0 && t(`console.removal.${key}`, { count });
  const blockerTexts = shortenList(
    t,
    blockers.map((blocker) => formatFailure(t, blocker)),
  );

  async function submitRemoval(): Promise<void> {
    const payloads = [
      ...listRemovalPayloads(view, { collection, ids: deletedIds, isDeletion: true }, now),
      ...listRemovalPayloads(view, { collection, ids: archivedIds, isDeletion: false }, now),
    ];
    setSubmittedPlan(currentPlan);
    const submissions = await removeRecords(payloads, { successText: t(`console.removal.done.${kind}`) });
    if (submissions.length === payloads.length) onClose();
    else setSubmittedPlan(null);
  }

  if (movedTools)
    return (
      <MoveToolsDialog
        title={t('console.custody.moveEverything')}
        tools={movedTools}
        onClose={() => setMovedTools(null)}
      />
    );
  return (
    <Dialog
      title={t(`console.removal.titles.${kind}`, { name: getHistoricalTitle(view, collection, firstId) })}
      size="lg"
      onClose={onClose}
    >
      <Text>
        {compact([
          countText('deletedCount', deletedIds.length),
          countText('archivedCount', archivedIds.length),
          t(`console.removal.messages.${kind}`),
          t('console.removal.restoreHint'),
        ]).join(' ')}
      </Text>
      {blockers.length > 0 && (
        <Notice
          tone="warning"
          text={compact([countText('blockedCount', blockedCount), ...blockerTexts]).join('\n')}
        />
      )}
      {collection === 'places' && ids.length === 1 && (
        <PlaceRemainders placeId={firstId} onMoveTools={setMovedTools} />
      )}
      <TextList texts={effects} />
      {!isPermitted && <Notice tone="info" text={t('console.removal.remainders.managerOnly')} />}
      <DialogFooter>
        <Button variant="default" onClick={onClose} data-autofocus>
          {t('common.cancel')}
        </Button>
        {isPermitted && (
          <Button
            color="danger"
            disabled={deletedIds.length + archivedIds.length === 0}
            loading={isSubmitting}
            onClick={submitRemoval}
          >
            {t(`console.removal.actions.${kind}`)}
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}

/** Deletes the unused ones of the records and archives the others, after naming the effects and the blockers. */
export function RemovalDialog(props: ComponentProps<typeof RemovalPlanDialog>) {
  const { t } = useTranslation();
  return (
    <HistoryDialogGate title={t('console.removal.actions.mixed')} onClose={props.onClose}>
      <RemovalPlanDialog {...props} />
    </HistoryDialogGate>
  );
}
