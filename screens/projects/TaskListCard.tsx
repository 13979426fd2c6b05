import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { isTaskOpen, isTaskOverdue } from '@/domain/projects/taskRules';
import type { Task } from '@/domain/projects/types';
import { useRecord } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate } from '@/lib/formatTime';

import { getShownTaskStatus, TASK_APPEARANCES } from './taskAppearance';

export function TaskPills({ task }: { task: Task }) {
  const { t } = useTranslation();
  const today = useToday();
  const { priority } = task;
  const status = getShownTaskStatus(task);
  return (
    <>
      <StatusPill {...TASK_APPEARANCES[status]} label={t(`tasks.statuses.${status}`)} />
      {isTaskOpen(task) && (priority === 'high' || priority === 'urgent') && (
        <StatusPill
          tone={priority === 'urgent' ? 'danger' : 'warning'}
          icon={Flag}
          label={t(`tasks.priorities.${priority}`)}
        />
      )}
      {isTaskOverdue(task, today) && (
        <StatusPill tone="danger" icon={ClockAlert} label={t('tasks.overdue')} />
      )}
      <UnsyncedMark collection="tasks" id={task.id} />
    </>
  );
}

/** `detail` selects what distinguishes the tasks of the list: a sheet's differ by assignee, a person's by project. */
export function TaskListCard({ task, detail }: { task: Task; detail: 'assignee' | 'project' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assigneeName = useRecord('users', task.assigneeId)?.displayName ?? t('tasks.unassigned');
  const project = useRecord('projects', useRecord('planSheets', task.sheetId)?.projectId);
  const dueText = t('tasks.due', { date: formatCalendarDate(t, task.dueDate) });
  return (
    <ListCard
      icon={MapPin}
      tone={TASK_APPEARANCES[getShownTaskStatus(task)].tone}
      title={task.title}
      subtitle={[dueText, detail === 'assignee' ? assigneeName : project?.name].filter(Boolean).join(' · ')}
      pills={<TaskPills task={task} />}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}
