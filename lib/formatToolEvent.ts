import type { TFunction } from 'i18next';

import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import type { ToolEvent } from '@/domain/tools/types';

/** Returns a title such as "Sent to Van 1". A type from a newer release gets a generic one. */
export function formatToolEvent(t: TFunction, reader: RecordReader, event: ToolEvent): string {
  // The registration of an imported tool names its holder, which is not a destination.
  const receiver = event.type === 'register' ? undefined : reader.getRecord('users', event.toUserId);
  const name = receiver?.displayName ?? getPlaceLabel(reader, event.placeId);
  return t(`toolEvents.${event.type}`, {
    context: name ? 'named' : undefined,
    name,
    defaultValue: t('toolEvents.unknown'),
  });
}
