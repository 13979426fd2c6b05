import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

/** Polling also notices a return from suspension and a change of time zone, which a timer to midnight misses. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

/** Returns the device's local date, and renders again when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

function getCurrentMinute(): Timestamp {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentMinute(): Timestamp {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
