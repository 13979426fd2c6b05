import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Notice } from '@/components/feedback/Notice';
import { RestorationState } from '@/components/feedback/RestorationState';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { MAX_TASK_COMMENT_COUNT } from '@/domain/projects/taskRetention';
import { canStartTask, isTaskOpen } from '@/domain/projects/taskRules';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord } from '@/hooks/data/useRecords';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';
import { formatCalendarDate } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';

import { TaskActions } from './TaskActions';
import { TaskComments } from './TaskComments';
import { RestoreTaskButton, TaskCorrections } from './TaskCorrections';
import { TaskHistory, TaskStatusNotice } from './TaskHistory';
import { TaskPills } from './TaskListCard';
import { TaskPhotos } from './TaskPhotos';
import { useCertificationWarning } from './useAssignees';

export function TaskScreen({ navigation, route }: ScreenProps<'Task'>) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const user = useCurrentUser();
  const canEdit = useCanSubmit('updateTask');
  const [task, restoration] = useRestoredRecord('tasks', taskId, {
    collection: 'comments',
    pageSize: MAX_TASK_COMMENT_COUNT,
  });
  const sheet = useRecord('planSheets', task?.sheetId);
  const project = useRecord('projects', sheet?.projectId);
  const assignee = useRecord('users', task?.assigneeId);
  const warning = useCertificationWarning(task);
  const canCorrect = useCanSubmit('deleteTask') && !!sheet;
  if (!task) return <MissingRecordScreen title={t('tasks.task')} restoration={restoration} />;
  const isDeleted = task.deletedByUserId !== null;
  const openForm = canEdit && !isDeleted ? () => navigation.navigate('TaskForm', { taskId }) : undefined;
  return (
    <Screen
      title={t('tasks.task')}
      subtitle={project?.name}
      headerActions={
        openForm && (
          <IconButton variant="onBrand" icon={Pencil} label={t('tasks.editTask')} onPress={openForm} />
        )
      }
      footer={
        isDeleted
          ? canCorrect && <RestoreTaskButton taskId={taskId} />
          : canStartTask(user, task) && <TaskActions task={task} />
      }
    >
      <Column gap="sm">
        <AppText variant="headline">{task.title}</AppText>
        <Row gap="xs" isWrapping>
          <TaskPills task={task} />
        </Row>
      </Column>
      <TaskStatusNotice task={task} />
      {warning && isTaskOpen(task) && <Notice tone="warning" {...warning} />}
      <RowGroup>
        <DetailRow icon={Calendar} label={t('tasks.dueDate')} value={formatCalendarDate(t, task.dueDate)} />
        <DetailRow icon={Flag} label={t('tasks.priority')} value={t(`tasks.priorities.${task.priority}`)} />
        <DetailRow
          icon={UserIcon}
          label={t('tasks.assignee')}
          value={assignee?.displayName ?? t('tasks.unassigned')}
          onPress={openForm}
        />
        {task.requiredCertTypes.length > 0 && (
          <DetailRow
            icon={ShieldCheck}
            label={t('tasks.requiredCertifications')}
            value={task.requiredCertTypes.join(', ')}
          />
        )}
        {sheet && (
          <DetailRow
            icon={MapPin}
            label={t('plans.sheet')}
            value={sheet.title}
            onPress={() => navigation.navigate('PlanSheet', { sheetId: sheet.id, taskId })}
          />
        )}
      </RowGroup>
      {canCorrect && !isDeleted && <TaskCorrections task={task} />}
      <TaskPhotos task={task} />
      <RestorationState {...restoration} />
      <TaskComments key={taskId} taskId={taskId} isTaskDeleted={isDeleted} />
      <TaskHistory task={task} />
    </Screen>
  );
}
