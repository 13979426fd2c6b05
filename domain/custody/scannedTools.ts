import type { CodeMatch } from '@/domain/codes';
import type { ErrorCode } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { MAX_MOVED_TOOL_COUNT } from './transferParts';

export interface SkippedTool {
  tool: Tool;
  errorCode: ErrorCode;
}

/** Lists the scanned tool, or the tools of a scanned kit. */
export function listMatchedTools(reader: RecordReader, { type, id }: CodeMatch): readonly Tool[] {
  if (type === 'kit') return reader.queryRecords('tools', 'kitId', id);
  const tool = type === 'tool' && reader.getRecord('tools', id);
  return tool ? [tool] : [];
}

/** Decides for each of `tools` whether it joins `listedToolIds`. One that is already listed is left out. */
export function partitionScannedTools(
  tools: readonly Tool[],
  listedToolIds: readonly string[],
  getToolError: (tool: Tool) => ErrorCode | null,
): { addedTools: Tool[]; skippedTools: SkippedTool[] } {
  const addedTools: Tool[] = [];
  const skippedTools: SkippedTool[] = [];
  for (const tool of tools) {
    if (listedToolIds.includes(tool.id)) continue;
    const isFull = listedToolIds.length + addedTools.length >= MAX_MOVED_TOOL_COUNT;
    const errorCode = getToolError(tool) ?? (isFull ? 'draft_full' : null);
    if (errorCode) skippedTools.push({ tool, errorCode });
    else addedTools.push(tool);
  }
  return { addedTools, skippedTools };
}
