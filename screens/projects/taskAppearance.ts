import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import type { Icon } from '@/components/theme/icons';
import { TASK_STATUS_TONES } from '@/components/theme/taskStatusTones';
import type { Tone } from '@/components/theme/tokens';
import type { Task, TaskStatus } from '@/domain/projects/types';

export const TASK_APPEARANCES: Record<TaskStatus | 'deleted', { icon: Icon; tone: Tone }> = {
  open: { icon: Circle, tone: TASK_STATUS_TONES.open },
  in_progress: { icon: Play, tone: TASK_STATUS_TONES.in_progress },
  blocked: { icon: Ban, tone: TASK_STATUS_TONES.blocked },
  done: { icon: Check, tone: TASK_STATUS_TONES.done },
  deleted: { icon: Trash, tone: 'neutral' },
};

export function getShownTaskStatus(task: Task): TaskStatus | 'deleted' {
  return task.deletedByUserId ? 'deleted' : task.status;
}
