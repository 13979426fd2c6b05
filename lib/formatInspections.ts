import type { TFunction } from 'i18next';

import type { ToolInspection } from '@/domain/inspections/dueInspections';
import type { Inspection, InspectionInterval } from '@/domain/inspections/types';
import type { RecordReader } from '@/domain/records/types';

import { formatCalendarDate, formatDateTime } from './formatTime';

/** Returns a text such as "Every 6 months". */
export function formatInterval(t: TFunction, { count, unit }: InspectionInterval): string {
  return t(`inspections.every.${unit}`, { count });
}

/** Returns a text such as "Every 6 months · Last passed Jan 7, 2027". */
export function formatScheduleSummary(t: TFunction, { interval, lastPassDate }: ToolInspection): string {
  const lastPass = lastPassDate
    ? t('inspections.lastPassed', { date: formatCalendarDate(t, lastPassDate) })
    : t('inspections.neverPassed');
  return `${formatInterval(t, interval)} · ${lastPass}`;
}

/** Says who recorded a result and when, and on a second line who voided it. */
export function formatInspectionAuthors(t: TFunction, reader: RecordReader, inspection: Inspection): string {
  const formatAction = (key: 'recordedBy' | 'voidedBy', userId: string | null, time: number) =>
    t(`inspections.${key}`, {
      name: reader.getRecord('users', userId)?.displayName ?? '',
      time: formatDateTime(t, time),
    });
  const lines = [formatAction('recordedBy', inspection.userId, inspection.occurredAt)];
  if (inspection.voidedAt !== null)
    lines.push(formatAction('voidedBy', inspection.voidedByUserId, inspection.voidedAt));
  return lines.join('\n');
}
