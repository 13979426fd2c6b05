import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { listAssignedOpenTasks } from '@/domain/projects/taskRules';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { TaskListCard } from './TaskListCard';

export function MyTasksSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tasks = useRecordSelector((view) => listAssignedOpenTasks(view, user.id));
  return (
    <PreviewSection
      title={t('tasks.myTasks')}
      rows={tasks}
      renderRow={(task) => <TaskListCard task={task} detail="project" />}
      onSeeAll={() => navigation.navigate('Tasks')}
    >
      <Button
        variant="secondary"
        icon={MapIcon}
        label={t('projects.title')}
        onPress={() => navigation.navigate('Projects')}
      />
    </PreviewSection>
  );
}
