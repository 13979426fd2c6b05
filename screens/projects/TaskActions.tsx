import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { canChangeTask } from '@/domain/projects/taskRules';
import { blockReasonSchema } from '@/domain/projects/tasks';
import { BLOCK_REASON_CODES, type Task } from '@/domain/projects/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

import { TASK_APPEARANCES } from './taskAppearance';

/** The buttons keep their positions in every status. */
export function TaskActions({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { id: taskId, status } = task;
  const isChangeable = canChangeTask(useCurrentUser(), task) && status !== 'done';
  const canBlock = isChangeable && status !== 'blocked';
  const [isBlocking, setIsBlocking] = useSheetSubject<true>(() => canBlock);
  const [startTask] = useOperation('startTask');
  const [blockTask] = useOperation('blockTask');
  const [completeTask] = useOperation('completeTask');
  const [reopenTask] = useOperation('reopenTask');
  const isInProgress = status === 'in_progress';
  return (
    <>
      <Grid minColumnWidth={96}>
        {status === 'done' ? (
          <Button variant="secondary" label={t('tasks.reopen')} onPress={() => reopenTask({ taskId })} />
        ) : (
          <Button
            variant={isInProgress ? 'secondary' : 'primary'}
            label={t(status === 'blocked' ? 'tasks.resume' : 'tasks.start')}
            isDisabled={isInProgress}
            onPress={() => startTask({ taskId })}
          />
        )}
        <Button
          variant="secondary"
          label={t('tasks.block')}
          isDisabled={!canBlock}
          onPress={() => setIsBlocking(true)}
        />
        <Button
          variant={isInProgress ? 'primary' : 'secondary'}
          label={t('tasks.complete')}
          isDisabled={!isChangeable}
          onPress={() => completeTask({ taskId })}
        />
      </Grid>
      {isBlocking && (
        <ReasonSheet
          {...TASK_APPEARANCES.blocked}
          title={t('tasks.blockTitle')}
          subtitle={task.title}
          schema={blockReasonSchema}
          reasonCodes={BLOCK_REASON_CODES}
          confirmLabel={t('tasks.blockConfirm')}
          onConfirm={async (reason) => (await blockTask({ taskId, ...reason })) && setIsBlocking(null)}
          onClose={() => setIsBlocking(null)}
        />
      )}
    </>
  );
}
