import { z } from 'zod';

import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { removeIdIndex } from '@/domain/records/recordIds';
import { nullableIdSchema } from '@/domain/schemas';
import type { Tool } from '@/domain/tools/types';

import { getUnitPoolId } from './poolRecords';

/** Where units are and in what condition. Units of one pool with equal sources are interchangeable. */
export const unitSourceSchema = z.object({
  /** The holder, or whoever was responsible when the units went missing. */
  userId: nullableIdSchema.default(null),
  placeId: nullableIdSchema.default(null),
  /** For units in transit, what the IDs of their transfer's lines start with. */
  lineIdPrefix: nullableIdSchema.default(null),
  dueDate: nullableCalendarDateSchema.default(null),
  isDamaged: z.boolean().default(false),
  isMissing: z.boolean().default(false),
});
export type UnitSource = z.output<typeof unitSourceSchema>;

export function getUnitSource(tool: Tool): UnitSource {
  const isMissing = tool.status === 'missing';
  return {
    userId: isMissing ? tool.lastHolderUserId : tool.holderUserId,
    placeId: tool.expectedPlaceId,
    lineIdPrefix: tool.pendingLineId && removeIdIndex(tool.pendingLineId),
    dueDate: tool.dueDate,
    isDamaged: tool.isDamaged,
    isMissing,
  };
}

/** No record ID contains it. */
export const GROUP_ID_SEPARATOR = '/';

/** Returns a single tool's ID, or for a unit its pool's ID followed by its source. */
export function getUnitGroupId(tool: Tool): string {
  const poolId = getUnitPoolId(tool);
  return poolId ? [poolId, ...Object.values(getUnitSource(tool))].join(GROUP_ID_SEPARATOR) : tool.id;
}

/** Groups `items` by `getId`, in the order of first occurrence. */
export function groupInOrder<Item>(items: readonly Item[], getId: (item: Item) => string) {
  const itemsById = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const id = getId(item);
    const group = itemsById.get(id);
    if (group) group.push(item);
    else itemsById.set(id, [item]);
  }
  return Array.from(itemsById);
}

/** One row of a list: a single tool, or the units of one pool with one source. */
export interface UnitGroup {
  id: string;
  /** The first of `tools`. */
  tool: Tool;
  tools: Tool[];
}

export function groupUnits(tools: readonly Tool[]): UnitGroup[] {
  return groupInOrder(tools, getUnitGroupId).map(([id, group]) => ({ id, tool: group[0], tools: group }));
}
