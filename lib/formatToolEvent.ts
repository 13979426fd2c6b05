import type { TFunction } from 'i18next';

import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import type { ToolEvent } from '@/domain/tools/types';

import { formatDueDate, formatJob } from './formatLoanTerms';
import { formatOffRentDate } from './formatRentals';

/** Returns a title such as "Sent to Van 1". A type from a newer release gets a generic one. */
export function formatToolEvent(t: TFunction, reader: RecordReader, event: ToolEvent): string {
  if (event.type === 'off_rent_change') return formatOffRentDate(t, event.dueDate);
  if (event.reasonCode === 'voided_inspection') return t('toolEvents.damage_withdrawn');
  // The registration of an imported tool names its holder, which is not a destination.
  const receiver = event.type === 'register' ? undefined : reader.getRecord('users', event.toUserId);
  const name = receiver?.displayName ?? getPlaceLabel(reader, event.placeId);
  const title = t(`toolEvents.${event.type}`, {
    context: name ? 'named' : undefined,
    name,
    defaultValue: t('toolEvents.unknown'),
  });
  const hasJob = event.type === 'job_change' || (event.type === 'transfer' && receiver && event.placeId);
  const hasDueDate = event.type === 'due_date_change' || event.dueDate;
  return [
    title,
    hasJob && formatJob(t, getPlaceLabel(reader, event.placeId)),
    hasDueDate && formatDueDate(t, event.dueDate),
  ]
    .filter(Boolean)
    .join(' · ');
}
