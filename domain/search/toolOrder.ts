import { foldText, toNaturalKey } from '@/domain/text';
import type { Tool } from '@/domain/tools/types';

export interface SortedTool {
  tool: Tool;
  isRetired: boolean;
  nameKey: string;
  numberKey: string;
}

export function toSortKey(text: string): string {
  return toNaturalKey(foldText(text));
}

/** The order of tool lists: by name, then by asset number, retired tools last. It is strict and total. */
export function isToolBefore(entry: SortedTool, other: SortedTool): boolean {
  if (entry.isRetired !== other.isRetired) return other.isRetired;
  if (entry.nameKey !== other.nameKey) return entry.nameKey < other.nameKey;
  if (entry.numberKey !== other.numberKey) return entry.numberKey < other.numberKey;
  return entry.tool.id < other.tool.id;
}

export function sortTools(tools: readonly Tool[]): Tool[] {
  return tools
    .map((tool) => ({
      tool,
      isRetired: tool.status === 'retired',
      nameKey: toSortKey(tool.name),
      numberKey: toSortKey(tool.assetNo),
    }))
    .sort((entry, other) => (isToolBefore(entry, other) ? -1 : 1))
    .map((entry) => entry.tool);
}
