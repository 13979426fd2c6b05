import { uniqBy } from 'es-toolkit';

import { isCustodyCurrent } from '@/domain/custody/custodyChecks';
import { cancelLine } from '@/domain/custody/lineTransitions';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import { endToolRequest, listOwnToolRequests } from '@/domain/custody/toolRequests';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import type { Task } from '@/domain/projects/types';
import type { RecordReader } from '@/domain/records/types';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';

import type { User } from './types';

export const ENABLED_USER_FIELDS = {
  status: 'active',
  departure: null,
  cancelledCustodyIds: {},
} satisfies Partial<User>;

/** Returns what a user loses when they can no longer hold tools. */
export function getResponsibilities(reader: RecordReader, userId: string) {
  return {
    places: reader.queryRecords('places', 'responsibleUserId', userId),
    incomingLines: reader
      .queryRecords('transferLines', 'state', 'pending')
      .filter((line) => line.receiverUserId === userId),
  };
}

/** Cancels the lines that wait for the user, and ends their requests for tools and their responsibility for places. */
export function releaseResponsibilities(context: OperationContext, userId: string) {
  const { places, incomingLines } = getResponsibilities(context, userId);
  const notifier = new ToolNotifier(context);
  const cancelledTools = incomingLines.flatMap((line) => {
    const tool = context.getRecord('tools', line.toolId);
    if (!tool) return [];
    cancelLine(context, line, tool, notifier);
    return context.requireRecord('tools', tool.id);
  });
  notifier.sendNotifications();
  for (const request of listOwnToolRequests(context, userId)) endToolRequest(context, request, 'withdrawn');
  for (const place of places) context.updateRecord('places', place.id, { responsibleUserId: null });
  return { places, cancelledTools };
}

export function listOpenTasks(reader: RecordReader, userId: string): Task[] {
  return reader
    .queryRecords('tasks', 'assigneeId', userId)
    .filter((task) => task.status !== 'done' && !task.deletedByUserId);
}

/** Tells the foreman of each open task of `user` that it needs a new assignee; without that foreman, the others. */
export function notifyOfOpenTasks(context: OperationContext, user: User): void {
  const foremanIds = listRoleRecipientIds(context, 'foreman');
  const tasks = listOpenTasks(context, user.id);
  notifyUsers(
    context,
    tasks.flatMap(({ createdByUserId }) =>
      foremanIds.includes(createdByUserId) ? createdByUserId : foremanIds,
    ),
    {
      kind: 'tasks_to_reassign',
      targetType: 'users',
      targetId: user.id,
      params: { name: user.displayName, count: tasks.length },
    },
    { includesActor: true },
  );
}

/**
 * Returns whether disabling `user` cancelled a transfer of `tool` that they may have accepted offline, and nobody
 * has moved or counted the tool since.
 */
export function isPossiblyWithUser(tool: Tool, { departure, cancelledCustodyIds }: User): boolean {
  return (
    !!departure &&
    isCustodyCurrent(tool, cancelledCustodyIds[tool.id] ?? '') &&
    (tool.lastSeenPlaceAt ?? 0) <= departure.at
  );
}

/**
 * Lists the tools that a disabled user holds or possibly has, and those left in their vans and jobsites. The latter
 * leave the list when they are moved or counted, or when someone else becomes responsible for the place.
 */
export function listToolsToRecover(reader: RecordReader, user: User): Tool[] {
  if (user.status !== 'disabled') return [];
  const { departure } = user;
  const toolsAtPlaces = departure?.placeIds
    .filter((placeId) => reader.getRecord('places', placeId)?.responsibleUserId === null)
    .flatMap((placeId) => listToolsAtPlace(reader, placeId))
    .filter(
      (tool) => !tool.holderUserId && Math.max(getMovedAt(tool), tool.lastSeenPlaceAt ?? 0) <= departure.at,
    );
  const incomingTools = Object.keys(user.cancelledCustodyIds)
    .flatMap((toolId) => reader.getRecord('tools', toolId) ?? [])
    .filter((tool) => isPossiblyWithUser(tool, user));
  const tools = [
    ...reader.queryRecords('tools', 'holderUserId', user.id),
    ...(toolsAtPlaces ?? []),
    ...incomingTools,
  ];
  return uniqBy(tools, (tool) => tool.id).filter(
    (tool) => tool.status !== 'retired' && tool.status !== 'missing',
  );
}
