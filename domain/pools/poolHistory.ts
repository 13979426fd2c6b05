import { removeIdIndex } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { sortToolEvents } from '@/domain/tools/toolHistory';
import type { ToolEvent } from '@/domain/tools/types';

import type { Pool } from './types';
import { groupInOrder } from './unitGroups';

/** Returns the `events` of a pool's units, newest first, as one entry per operation and type. */
export function groupPoolEvents(
  events: readonly ToolEvent[],
): { id: string; event: ToolEvent; quantity: number }[] {
  return groupInOrder(sortToolEvents(events), ({ id, type, userId, placeId }) =>
    // Tools are registered one operation each.
    type === 'register' ? [type, userId, placeId].join() : type + removeIdIndex(id),
  ).map(([id, group]) => ({
    id,
    // The event that an operation creates first has its photos.
    event: group.at(-1) ?? group[0],
    quantity: group.length,
  }));
}

export function listPoolHistory(reader: RecordReader, pool: Pool) {
  return groupPoolEvents(
    pool.toolIds.flatMap((toolId) => reader.queryRecords('toolEvents', 'toolId', toolId)),
  );
}
