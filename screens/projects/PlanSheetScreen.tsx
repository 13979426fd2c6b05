import { partition } from 'es-toolkit';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { sortTasks } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { PlanCanvas } from './PlanCanvas';
import { PlanFrame } from './PlanFrame';
import { RevisionBar } from './RevisionBar';
import { TASK_APPEARANCES } from './taskAppearance';

export function PlanSheetScreen({ navigation, route }: ScreenProps<'PlanSheet'>) {
  const { t } = useTranslation();
  const { sheetId, taskId: selectedTaskId } = route.params;
  const canAddTask = useCanSubmit('createTask');
  const sheet = useRecord('planSheets', sheetId);
  const project = useRecord('projects', sheet?.projectId);
  const selectedTask = useRecord('tasks', selectedTaskId);
  const sheetTasks = useRecordQuery('tasks', 'sheetId', sheetId);
  // The selected task comes first, so that no other pin absorbs it.
  const tasks = useMemo(() => {
    const pinnedTasks = sortTasks(sheetTasks.filter((task) => !task.deletedByUserId));
    return partition(pinnedTasks, (task) => task.id === selectedTaskId).flat();
  }, [sheetTasks, selectedTaskId]);
  const pendingText = usePendingText(useHistoryLoad().status);
  const [shownImageUrl, setShownImageUrl] = useState<string | null>(null);
  const earlierRevision = sheet?.earlierRevisions.find(({ imageUrl }) => imageUrl === shownImageUrl);
  const shownSheet = useMemo(() => sheet && { ...sheet, ...earlierRevision }, [sheet, earlierRevision]);
  const [clusterTasks, setClusterTasks] = useState<Task[] | null>(null);
  if (!sheet || !shownSheet) return <MissingRecordScreen title={t('plans.sheet')} />;

  function openTask(taskId: string): void {
    navigation.navigate('Task', { taskId });
  }

  return (
    <Screen
      title={sheet.title}
      subtitle={project?.name}
      isScrollable={false}
      footer={
        <>
          {tasks.length === 0 && (
            <AppText variant="title" isCentered>
              {pendingText ?? t('plans.noTasks')}
            </AppText>
          )}
          {(canAddTask || tasks.length === 0) && (
            <AppText variant="caption" isCentered>
              {t(canAddTask ? 'plans.addHint' : 'plans.noTasksHint')}
            </AppText>
          )}
          <Button
            variant="secondary"
            icon={List}
            label={tasks.length > 0 ? t('plans.showList', { total: tasks.length }) : t('tasks.finishedTasks')}
            onPress={() => navigation.navigate('Tasks', { sheetId })}
          />
        </>
      }
    >
      <RevisionBar sheet={sheet} shownRevision={earlierRevision} onSelect={setShownImageUrl} />
      <PlanFrame
        renderPlan={(frame) => (
          <PlanCanvas
            frame={frame}
            sheet={shownSheet}
            tasks={tasks}
            selectedTask={selectedTask}
            pickLabel={canAddTask ? t('plans.addAtCenter') : null}
            onPickPoint={({ x, y }) => navigation.navigate('TaskForm', { sheetId, x, y })}
            onOpenTasks={(cluster) =>
              cluster.length > 1 ? setClusterTasks(cluster) : openTask(cluster[0].id)
            }
          />
        )}
      />
      {clusterTasks && (
        <PickerSheet
          title={t('plans.cluster', { total: clusterTasks.length })}
          options={clusterTasks.map(({ id, title, status }) => ({
            id,
            label: title,
            detail: t(`tasks.statuses.${status}`),
            icon: TASK_APPEARANCES[status].icon,
          }))}
          onSelect={openTask}
          onClose={() => setClusterTasks(null)}
        />
      )}
    </Screen>
  );
}
