import { useSyncExternalStore } from 'react';

import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { toZonedDate } from '@/domain/timeZones';
import { useCompany } from '@/hooks/data/useRecords';

/** Polling also notices a return from suspension and a change of time zone, which a timer to midnight misses. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the date in the company's time zone, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { timeZone } = useCompany();
  return useSyncExternalStore(subscribeToClock, () => toZonedDate(Date.now(), timeZone));
}

function getCurrentMinute(): Timestamp {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentMinute(): Timestamp {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
