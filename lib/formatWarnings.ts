import type { TFunction } from 'i18next';

import type { MissingQualification } from '@/domain/qualifications/qualifications';
import type { RecordReader } from '@/domain/records/types';
import type { ToolEvent } from '@/domain/tools/types';
import { WARNED_INSPECTION_STATUSES, type WarningCause } from '@/domain/warnings/types';

import { formatCalendarDate } from './formatTime';

/** Returns a sentence, which addresses the receiver directly if they are `viewerId`. */
export function formatWarningCause(
  t: TFunction,
  reader: RecordReader,
  viewerId: string,
  cause: WarningCause,
): string {
  if (cause.kind !== 'card') return t(`warnings.inspection.${cause.kind}`, { name: cause.name });
  const { userId, type, expiredOn } = cause;
  const name = reader.getRecord('users', userId)?.displayName ?? '';
  const group = userId === viewerId ? 'ownCard' : 'card';
  return expiredOn
    ? t(`warnings.${group}.expired`, { name, type, date: formatCalendarDate(t, expiredOn) })
    : t(`warnings.${group}.absent`, { name, type });
}

export function formatMissingQualifications(t: TFunction, cards: readonly MissingQualification[]): string {
  return cards
    .map(({ type, expiredOn }) =>
      expiredOn ? t('warnings.expiredType', { type, date: formatCalendarDate(t, expiredOn) }) : type,
    )
    .join(', ');
}

/** Lists the texts of the failed and the overdue schedules that were recorded with `event`. */
export function formatInspectionWarnings(t: TFunction, event: ToolEvent): string[] {
  return WARNED_INSPECTION_STATUSES.flatMap((status) => {
    const names = event[`${status}InspectionNames`];
    return names.length > 0 ? t(`warnings.atHandover.${status}`, { names: names.join(', ') }) : [];
  });
}

/** Lists the warnings that were recorded with `event`. A replica has a card's only if its user may read it. */
export function formatEventWarnings(t: TFunction, reader: RecordReader, event: ToolEvent): string[] {
  const cardTexts = reader
    .queryRecords('cardWarnings', 'eventId', event.id)
    .map(({ missingQualifications }) =>
      t('warnings.receivedWithoutCard', { types: formatMissingQualifications(t, missingQualifications) }),
    );
  return [...cardTexts, ...formatInspectionWarnings(t, event)];
}
