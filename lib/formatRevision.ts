import type { TFunction } from 'i18next';

import type { PlanSheet } from '@/domain/projects/types';

import { formatCalendarDate } from './formatTime';

/** Returns a text such as "Revision of Jan 7, 2027". Release 1.0.0 stored no date. */
export function formatRevision(t: TFunction, { revisionDate }: Pick<PlanSheet, 'revisionDate'>): string {
  return revisionDate
    ? t('plans.revisionOf', { date: formatCalendarDate(t, revisionDate) })
    : t('plans.undatedRevision');
}
