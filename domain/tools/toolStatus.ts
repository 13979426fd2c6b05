import { listHistoricalPlaceChain } from '@/domain/places/placeTree';
import { isRepairShop } from '@/domain/places/repairShops';
import type { RecordReader } from '@/domain/records/types';

import type { DisplayStatus, RentedTool, Tool, ToolLocation, ToolStatus } from './types';

/** Returns whether a tool is with a person, in a van, on a jobsite or at a repair shop, even an archived one. */
export function isIssued(reader: RecordReader, { holderUserId, expectedPlaceId }: ToolLocation): boolean {
  return (
    !!holderUserId ||
    (listHistoricalPlaceChain(reader, expectedPlaceId)[0]?.type ?? 'warehouse') !== 'warehouse'
  );
}

/**
 * The only source of a stored status. `requestedStatus` can make a tool missing or retired, and can choose between
 * `available` and `in_use` for one that is not in transit, damaged or at a repair shop. All else follows from `tool`.
 */
export function deriveToolStatus(
  reader: RecordReader,
  tool: ToolLocation & Pick<Tool, 'pendingLineId' | 'isDamaged'>,
  requestedStatus?: ToolStatus,
): ToolStatus {
  if (requestedStatus === 'missing' || requestedStatus === 'retired') return requestedStatus;
  if (tool.pendingLineId) return 'in_transit';
  if (tool.isDamaged) return 'damaged';
  if (isRepairShop(reader, tool.expectedPlaceId)) return 'in_use';
  if (requestedStatus === 'available' || requestedStatus === 'in_use') return requestedStatus;
  return isIssued(reader, tool) ? 'in_use' : 'available';
}

export function isAtRepairShop(reader: RecordReader, tool: Tool): boolean {
  return tool.status !== 'missing' && isRepairShop(reader, tool.expectedPlaceId);
}

export function isOnRent(tool: Tool): tool is RentedTool {
  return !!tool.offRentDate && tool.status !== 'retired';
}

/** Such a tool is retired, but is no loss. */
export function isReturnedToVendor(tool: Tool): boolean {
  return !!tool.vendorReturn;
}

/** Returns the status that pills, filters, counts and exports show. */
export function getDisplayStatus(reader: RecordReader, tool: Tool): DisplayStatus {
  if (isReturnedToVendor(tool)) return 'returned_to_vendor';
  return isAtRepairShop(reader, tool) ? 'at_shop' : tool.status;
}
