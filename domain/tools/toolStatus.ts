import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';

import type { Tool, ToolLocation, ToolStatus } from './types';

/** Returns whether a tool is with a person, in a van or on a jobsite. */
export function isIssued(reader: RecordReader, { holderUserId, expectedPlaceId }: ToolLocation): boolean {
  return !!holderUserId || (getRootPlace(reader, expectedPlaceId)?.type ?? 'warehouse') !== 'warehouse';
}

/**
 * The only source of a stored status. `requestedStatus` can make a tool missing or retired, and can choose between
 * `available` and `in_use` for one that is neither in transit nor damaged. All else follows from `tool`.
 */
export function deriveToolStatus(
  reader: RecordReader,
  tool: ToolLocation & Pick<Tool, 'pendingLineId' | 'isDamaged'>,
  requestedStatus?: ToolStatus,
): ToolStatus {
  if (requestedStatus === 'missing' || requestedStatus === 'retired') return requestedStatus;
  if (tool.pendingLineId) return 'in_transit';
  if (tool.isDamaged) return 'damaged';
  if (requestedStatus === 'available' || requestedStatus === 'in_use') return requestedStatus;
  return isIssued(reader, tool) ? 'in_use' : 'available';
}
