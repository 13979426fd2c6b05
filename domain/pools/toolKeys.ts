import { memoize } from 'es-toolkit';

import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { listPoolUnits } from './poolRecords';
import { getUnitGroupId, GROUP_ID_SEPARATOR, groupInOrder, type UnitGroup } from './unitGroups';

// A list that stays open must not name units by ID, because another phone may move those very units. A unit's key
// says "the third cord in the tool crib" instead. A single tool's key is its ID.

export interface KeyedTool {
  /** The key. */
  id: string;
  tool: Tool;
}

/** Numbers the units of each source in the order of `tools`. */
export function assignToolKeys(tools: readonly Tool[]): KeyedTool[] {
  const unitCounts = new Map<string, number>();
  return tools.map((tool) => {
    const groupId = getUnitGroupId(tool);
    const index = unitCounts.get(groupId) ?? 0;
    unitCounts.set(groupId, index + 1);
    return { id: groupId === tool.id ? groupId : groupId + GROUP_ID_SEPARATOR + index, tool };
  });
}

export function toToolKeys(reader: RecordReader, toolIds: readonly string[]): string[] {
  return assignToolKeys(toolIds.flatMap((id) => reader.getRecord('tools', id) ?? [])).map(({ id }) => id);
}

/** Lists those of `keys` that name units of the group `groupId`, also any beyond the number that it still has. */
export function listGroupKeys(keys: readonly string[], groupId: string): string[] {
  return keys.filter((key) => key.startsWith(groupId + GROUP_ID_SEPARATOR));
}

/** Omits a key whose tool is unknown, or whose source no longer has that many units. */
export function resolveToolKeys(reader: RecordReader, keys: readonly string[]): KeyedTool[] {
  const getUnitsByKey = memoize(
    (poolId: string) =>
      new Map(assignToolKeys(listPoolUnits(reader, poolId)).map(({ id, tool }) => [id, tool])),
  );
  return keys.flatMap((id) => {
    const [poolId = id] = id.split(GROUP_ID_SEPARATOR);
    const tool = poolId === id ? reader.getRecord('tools', id) : getUnitsByKey(poolId).get(id);
    return tool ? { id, tool } : [];
  });
}

export function groupKeyedTools(keyedTools: readonly KeyedTool[]): (UnitGroup & { keys: string[] })[] {
  return groupInOrder(keyedTools, ({ tool }) => getUnitGroupId(tool)).map(([id, group]) => ({
    id,
    tool: group[0].tool,
    tools: group.map((entry) => entry.tool),
    keys: group.map((entry) => entry.id),
  }));
}
