import { unionBy } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { OlderPageFooter } from '@/components/feedback/OlderPageFooter';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { sortTasks } from '@/domain/projects/taskRules';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { TaskListCard } from './TaskListCard';
import { useOlderTasks } from './useOlderTasks';

export function TasksScreen({ navigation, route }: ScreenProps<'Tasks'>) {
  const { t } = useTranslation();
  const sheetId = route.params?.sheetId;
  const user = useCurrentUser();
  const sheet = useRecord('planSheets', sheetId);
  const tasks = useRecordQuery('tasks', sheetId ? 'sheetId' : 'assigneeId', sheetId ?? user.id);
  const { records: completedTasks, ...pager } = useOlderTasks(sheetId ?? '');
  const includesDeletedTasks = useCanSubmit('restoreTask') && !!sheetId;
  const sortedTasks = useMemo(
    () =>
      sortTasks(unionBy(tasks, completedTasks, (task) => task.id)).filter(
        (task) => includesDeletedTasks || !task.deletedByUserId,
      ),
    [completedTasks, includesDeletedTasks, tasks],
  );
  return (
    <Screen title={t(sheetId ? 'tasks.tasks' : 'tasks.myTasks')} subtitle={sheet?.title} isScrollable={false}>
      <CardList
        data={sortedTasks}
        renderItem={({ item }) => <TaskListCard task={item} detail={sheetId ? 'assignee' : 'project'} />}
        ListFooterComponent={
          sheetId ? (
            <OlderPageFooter
              pager={pager}
              label={t('tasks.loadOlder')}
              failureMessage={t('tasks.olderNeedsConnection')}
            />
          ) : null
        }
        ListEmptyComponent={
          sheetId ? (
            <HistoryGate>
              <EmptyState icon={MapPin} title={t('plans.noTasks')} message={t('plans.noTasksHint')} />
            </HistoryGate>
          ) : (
            <EmptyState icon={MapPin} title={t('tasks.noneAssigned')} message={t('tasks.noneAssignedHint')}>
              <Button
                variant="secondary"
                label={t('projects.title')}
                onPress={() => navigation.navigate('Projects')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
