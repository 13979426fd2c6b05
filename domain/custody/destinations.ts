import { getPlaceLabel, getRootPlace } from '@/domain/company/placeTree';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { canHoldTools } from './custodyChecks';
import type { Destination } from './types';

/** Returns the destination for a place or one of its areas, or null for an unknown `placeId`. */
export function getPlaceDestination(reader: RecordReader, placeId: string): Destination | null {
  const toType = getRootPlace(reader, placeId)?.type;
  return toType && toType !== 'area' ? { toType, toId: placeId } : null;
}

export function getDestinationName(reader: RecordReader, { toType, toId }: Destination): string {
  return toType === 'person'
    ? (reader.getRecord('users', toId)?.displayName ?? '')
    : getPlaceLabel(reader, toId);
}

/** Returns the person whose inbox gets a transfer to `destination`. */
export function getReceiverUserId(reader: RecordReader, { toType, toId }: Destination): string | null {
  if (toType === 'person') return toId;
  if (toType === 'warehouse') return null;
  const responsibleUser = reader.getRecord('users', getRootPlace(reader, toId)?.responsibleUserId);
  return responsibleUser && canHoldTools(responsibleUser) ? responsibleUser.id : null;
}

/** Returns the name of the tool's pending destination, else of its holder, else of its expected place. */
export function getToolLocationName(reader: RecordReader, tool: Tool): string {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  if (pendingLine) return getDestinationName(reader, pendingLine);
  return (
    reader.getRecord('users', tool.holderUserId)?.displayName ?? getPlaceLabel(reader, tool.expectedPlaceId)
  );
}
