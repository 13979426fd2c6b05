import { compact, orderBy, uniqBy } from 'es-toolkit';

import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { User } from '@/domain/people/types';
import { getPlaceLabel, getRootPlace, listPlaceChain } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools, hasRole } from '@/domain/roles';
import { sortByText } from '@/domain/text';
import type { Tool } from '@/domain/tools/types';

import { getDestinationError } from './custodyChecks';
import type { Destination, LineAddress } from './types';

/** Returns the destination for a place or one of its areas, or null for a repair shop or an unknown `placeId`. */
export function getPlaceDestination(reader: RecordReader, placeId: string): Destination | null {
  const toType = getRootPlace(reader, placeId)?.type;
  return toType && toType !== 'area' && toType !== 'repair_shop' ? { toType, toId: placeId } : null;
}

/** Returns `destination` with the present type of its place, if that has been corrected. A phone can have missed that. */
export function correctDestinationType(reader: RecordReader, destination: Destination): Destination {
  const isCorrected =
    destination.toType !== 'person' &&
    listPlaceChain(reader, destination.toId).some(
      ({ editStamps }) => editStamps?.type ?? editStamps?.parentPlaceId,
    );
  return (isCorrected && getPlaceDestination(reader, destination.toId)) || destination;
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

export function listInboxUserIds(reader: RecordReader, address: LineAddress): (string | null)[] {
  return address.toType === 'warehouse'
    ? listRoleRecipientIds(reader, 'warehouse')
    : [address.receiverUserId];
}

/** Lists the still valid destinations of the transfers of `user`, most recent first. Check-ins do not count. */
export function listRecentDestinations(reader: RecordReader, user: User): Destination[] {
  const transfers = orderBy(reader.queryRecords('transfers', 'fromUserId', user.id), ['createdAt'], ['desc']);
  return uniqBy(transfers, (transfer) => transfer.toId)
    .filter(({ toType }) => toType !== 'warehouse' || !hasRole(user, 'warehouse'))
    .map(({ toType, toId }) => ({ toType, toId }))
    .filter((destination) => !getDestinationError(reader, user, destination));
}

/** Returns the warehouse of the latest return of `user`, else the first one by name. */
export function getDefaultWarehouse(reader: RecordReader, user: User): Destination | null {
  const recentWarehouse = listRecentDestinations(reader, user).find(({ toType }) => toType === 'warehouse');
  if (recentWarehouse) return recentWarehouse;
  const [warehouse] = sortByText(reader.queryRecords('places', 'type', 'warehouse'), (place) => place.name);
  return warehouse ? { toType: 'warehouse', toId: warehouse.id } : null;
}

/** Returns the name of the tool's pending destination, else of its holder and its expected place. */
export function getToolLocationName(reader: RecordReader, tool: Tool): string {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  if (pendingLine) return getDestinationName(reader, pendingLine);
  const holderName = reader.getRecord('users', tool.holderUserId)?.displayName;
  return compact([holderName, getPlaceLabel(reader, tool.expectedPlaceId)]).join(', ');
}
