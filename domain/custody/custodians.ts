import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import { getUnusableToolError } from './custodyChecks';

export interface Custodian {
  relation: 'holder' | 'lastHolder' | 'responsible';
  userId: string;
}

/** Returns who holds `tool`, who held it when it went missing, or else who is responsible for its place. */
export function getCustodian(reader: RecordReader, tool: Tool): Custodian | null {
  if (tool.holderUserId) return { relation: 'holder', userId: tool.holderUserId };
  if (tool.status === 'missing' && tool.lastHolderUserId)
    return { relation: 'lastHolder', userId: tool.lastHolderUserId };
  const userId = getResponsibleUserId(reader, tool);
  return userId ? { relation: 'responsible', userId } : null;
}

/** Lists the tools that a person holds or that are in a van or on a jobsite. */
export function listIssuedTools(source: RecordSource): Tool[] {
  return source.listRecords('tools').filter((tool) => !getUnusableToolError(tool) && isIssued(source, tool));
}
