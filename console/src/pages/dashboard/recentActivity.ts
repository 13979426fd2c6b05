import type { RecordSource } from '@/domain/records/RecordStore';
import type { ToolEvent } from '@/domain/tools/types';

const MAX_ACTIVITY_COUNT = 8;

/** One action, such as a transfer, with the event of one of its tools. */
export interface Activity {
  event: ToolEvent;
  toolCount: number;
}

/** Newest first. */
export function listRecentActivity(source: RecordSource): Activity[] {
  const events = [...source.listRecords('toolEvents')].sort(
    (left, right) => right.occurredAt - left.occurredAt,
  );
  const activitiesByKey = new Map<string, Activity>();
  let oldestListedAt = Infinity;
  for (const event of events) {
    const { occurredAt, userId, type, toUserId, placeId } = event;
    const isFull = activitiesByKey.size === MAX_ACTIVITY_COUNT;
    if (isFull && occurredAt < oldestListedAt) break;
    const key = [occurredAt, userId, type, toUserId, placeId].join('/');
    const activity = activitiesByKey.get(key);
    if (activity) activity.toolCount += 1;
    else if (!isFull) activitiesByKey.set(key, { event, toolCount: 1 });
    oldestListedAt = occurredAt;
  }
  return Array.from(activitiesByKey.values());
}
