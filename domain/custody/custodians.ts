import { maxBy } from 'es-toolkit';

import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { getResponsibleUserId, getUnusableToolError } from './custodyChecks';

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

/** Returns the custodian of `tool` or, without one, the holder that its latest accepted line in `source` names. */
export function getLastHolderId(source: RecordSource, tool: Tool): string | null {
  const custodian = getCustodian(source, tool);
  if (custodian) return custodian.userId;
  const latestLine = maxBy(
    source.queryRecords('transferLines', 'toolId', tool.id).filter((line) => line.state === 'accepted'),
    (line) => line.createdAt,
  );
  return (latestLine?.toType === 'person' ? latestLine.toId : latestLine?.previousHolderUserId) ?? null;
}

/** Lists the tools that a person holds or that are in a van or on a jobsite. */
export function listIssuedTools(source: RecordSource): Tool[] {
  return source.listRecords('tools').filter((tool) => {
    if (getUnusableToolError(tool)) return false;
    return (
      !!tool.holderUserId || (getRootPlace(source, tool.expectedPlaceId)?.type ?? 'warehouse') !== 'warehouse'
    );
  });
}
