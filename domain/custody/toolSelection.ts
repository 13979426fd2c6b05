import { assignToolKeys, resolveToolKeys, type KeyedTool } from '@/domain/pools/toolKeys';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { isCustodyCurrent } from './custodyChecks';

/** By tool key: the `custodyOperationId` that the tool had when it was selected. */
export type ToolSelection = ReadonlyMap<string, string>;

export function updateSelection(
  selection: ToolSelection,
  tools: readonly Tool[],
  isSelected: boolean,
): ToolSelection {
  const updatedSelection = new Map(selection);
  for (const { id, tool } of assignToolKeys(tools)) {
    if (isSelected) updatedSelection.set(id, tool.custodyOperationId);
    else updatedSelection.delete(id);
  }
  return updatedSelection;
}

/** Omits a tool that has moved since it was selected: it may have left the list, and must not be taken unseen. */
export function resolveSelection(reader: RecordReader, selection: ToolSelection): KeyedTool[] {
  return resolveToolKeys(reader, Array.from(selection.keys())).filter(
    // A unit's key already names where it is.
    ({ id, tool }) => id !== tool.id || isCustodyCurrent(tool, selection.get(id) ?? ''),
  );
}
