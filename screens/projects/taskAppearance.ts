import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import type { Icon } from '@/components/theme/icons';
import type { Tone } from '@/components/theme/tokens';
import type { Task, TaskStatus } from '@/domain/projects/types';

export const TASK_APPEARANCES: Record<TaskStatus | 'deleted', { icon: Icon; tone: Tone }> = {
  open: { icon: Circle, tone: 'brand' },
  in_progress: { icon: Play, tone: 'info' },
  blocked: { icon: Ban, tone: 'danger' },
  done: { icon: Check, tone: 'success' },
  deleted: { icon: Trash, tone: 'neutral' },
};

export function getShownTaskStatus(task: Task): TaskStatus | 'deleted' {
  return task.deletedByUserId ? 'deleted' : task.status;
}
