import { cancelLine } from '@/domain/custody/lineTransitions';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import type { OperationContext } from '@/domain/operations/context';
import type { RecordReader } from '@/domain/records/types';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';

import type { User } from './types';

/** Cancels the lines that wait for the user, ends their responsibility for places and returns those places' IDs. */
export function releaseResponsibilities(context: OperationContext, userId: string): string[] {
  const places = context.queryRecords('places', 'responsibleUserId', userId);
  const notifier = new ToolNotifier(context);
  for (const line of context.queryRecords('transferLines', 'state', 'pending')) {
    const tool = line.receiverUserId === userId && context.getRecord('tools', line.toolId);
    if (tool) cancelLine(context, line, tool, notifier);
  }
  notifier.sendNotifications();
  for (const place of places) context.updateRecord('places', place.id, { responsibleUserId: null });
  return places.map((place) => place.id);
}

/**
 * Lists the tools that a disabled user holds, and those left in their vans and jobsites. The latter leave the
 * list when they are moved or counted, or when someone else becomes responsible for the place.
 */
export function listToolsToRecover(reader: RecordReader, { id, status, departure }: User): Tool[] {
  if (status !== 'disabled') return [];
  const toolsAtPlaces = departure?.placeIds
    .filter((placeId) => reader.getRecord('places', placeId)?.responsibleUserId === null)
    .flatMap((placeId) => listToolsAtPlace(reader, placeId))
    .filter((tool) => (tool.lastSeenPlaceAt ?? 0) <= departure.at);
  return [...reader.queryRecords('tools', 'holderUserId', id), ...(toolsAtPlaces ?? [])].filter(
    (tool) => tool.status !== 'retired' && tool.status !== 'missing',
  );
}
