import { sumBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { resolveToolKeys } from '@/domain/pools/toolKeys';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

const MAX_NAMED_TOOL_COUNT = 3;

/** Returns the name of a single tool, or for `quantity` units like `tool` a text such as "6 × Cord". */
export function formatToolName(t: TFunction, reader: RecordReader, tool: Tool, quantity: number): string {
  const pool = reader.getRecord('pools', getUnitPoolId(tool));
  return pool ? t('pools.unitCount', { quantity, name: pool.name }) : tool.name;
}

/** Returns a text such as "Drill, 6 × Cord, Level and 2 more". `toolIds` can also be tool keys. */
export function formatToolNames(t: TFunction, reader: RecordReader, toolIds: readonly string[]): string {
  const tools = resolveToolKeys(reader, toolIds).map(({ tool }) => tool);
  const groups = groupInOrder(tools, (tool) => getUnitPoolId(tool) ?? tool.id).slice(0, MAX_NAMED_TOOL_COUNT);
  const names = groups.map(([, group]) => formatToolName(t, reader, group[0], group.length)).join(', ');
  const unnamedCount = toolIds.length - sumBy(groups, ([, group]) => group.length);
  return unnamedCount > 0 ? t('transfers.moreTools', { names, total: unnamedCount }) : names;
}
