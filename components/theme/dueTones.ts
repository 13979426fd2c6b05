import type { CalendarDate } from '@/domain/records/types';
import { isRentalEnding } from '@/domain/rentals/rentedTools';

import type { Tone } from './tokens';

export function getRentalTone(offRentDate: CalendarDate, today: CalendarDate): Tone {
  if (offRentDate < today) return 'danger';
  return isRentalEnding(offRentDate, today) ? 'warning' : 'brand';
}

export function getDueTone(dueDate: CalendarDate, today: CalendarDate): Tone {
  if (dueDate < today) return 'danger';
  return dueDate === today ? 'warning' : 'neutral';
}
