import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { MissingQualification } from '@/domain/qualifications/qualifications';
import type { RecordReader } from '@/domain/records/types';
import type { ToolEvent } from '@/domain/tools/types';
import type { WarningCause } from '@/domain/warnings/types';

import { formatCalendarDate } from './formatTime';

/** Returns a sentence, which addresses the receiver directly if they are `viewerId`. */
export function formatWarningCause(
  t: TFunction,
  reader: RecordReader,
  viewerId: string,
  cause: WarningCause,
): string {
  if (cause.kind === 'inspection') return t('warnings.overdue', { name: cause.name });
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

/** Returns the empty string if `names` has no overdue schedule. */
export function formatOverdueHandover(t: TFunction, names: readonly string[]): string {
  return names.length > 0 ? t('warnings.overdueAtHandover', { names: names.join(', ') }) : '';
}

/** Lists the warnings that were recorded with `event`. A replica has a card's only if its user may read it. */
export function formatEventWarnings(t: TFunction, reader: RecordReader, event: ToolEvent): string[] {
  const cardTexts = reader
    .queryRecords('cardWarnings', 'eventId', event.id)
    .map(({ missingQualifications }) =>
      t('warnings.receivedWithoutCard', { types: formatMissingQualifications(t, missingQualifications) }),
    );
  return compact([...cardTexts, formatOverdueHandover(t, event.overdueInspectionNames)]);
}
