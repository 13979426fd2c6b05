import type { TaskStatus } from '@/domain/projects/types';

import type { Tone } from './tokens';

export const TASK_STATUS_TONES: Record<TaskStatus, Tone> = {
  open: 'brand',
  in_progress: 'info',
  blocked: 'danger',
  done: 'success',
};
