import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';

import { hasProjects } from '@/domain/records/featureUse';
import { TASK_ROLES } from '@/domain/roles';
import type { AreaModule } from '@/screens/AreaModule';

import { MovePinScreen } from './MovePinScreen';
import { MyTasksSection } from './MyTasksSection';
import { PlanSheetScreen } from './PlanSheetScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectsScreen } from './ProjectsScreen';
import type { ProjectRoutes } from './routes';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';
import { TaskSheetPrefetcher } from './TaskSheetPrefetcher';
import { TasksScreen } from './TasksScreen';

export const projectArea: AreaModule<ProjectRoutes> = {
  screens: {
    Projects: () => ProjectsScreen,
    Project: () => ProjectScreen,
    PlanSheet: () => PlanSheetScreen,
    Tasks: () => TasksScreen,
    Task: () => TaskScreen,
    MovePin: () => MovePinScreen,
    TaskForm: () => TaskFormScreen,
  },
  menuItems: [
    {
      group: 'work',
      icon: ClipboardList,
      labelKey: 'tasks.myTasks',
      target: ['Tasks'],
      roles: TASK_ROLES,
      isInUse: hasProjects,
    },
    { group: 'work', icon: MapIcon, labelKey: 'projects.title', target: ['Projects'], isInUse: hasProjects },
  ],
  homeSections: [{ order: 55, Component: MyTasksSection, roles: TASK_ROLES }],
  backgroundComponents: [TaskSheetPrefetcher],
};
