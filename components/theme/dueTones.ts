import type { CalendarDate } from '@/domain/records/types';

import type { Tone } from './tokens';

export function getDueTone(dueDate: CalendarDate, today: CalendarDate): Tone {
  if (dueDate < today) return 'danger';
  return dueDate === today ? 'warning' : 'neutral';
}
