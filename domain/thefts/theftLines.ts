import { uniqBy } from 'es-toolkit';

import { getRootPlace } from '@/domain/places/placeTree';
import { listMergedToolIds } from '@/domain/records/archivedRecords';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { isUnretired } from '@/domain/tools/toolRecords';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool, ToolEvent, ToolEventType } from '@/domain/tools/types';

import type { TheftLine } from './types';

export const RECOVERY_EVENT_TYPES: readonly ToolEventType[] = ['found', 'reinstate'];

/** Identifies the present disappearance of the missing `tool`, so that no two reports claim it. */
export function getTheftLineId(tool: Tool): string {
  return deriveRecordId(`${tool.id}/${tool.custodyOperationId}`, 'theftLines');
}

/** Lists the IDs that the line of the missing `tool` can have, because it can precede a merge. */
export function listTheftLineIds(reader: RecordReader, tool: Tool): string[] {
  return listMergedToolIds(reader, tool.id).map((id) => getTheftLineId({ ...tool, id }));
}

export function isReportedStolen(reader: RecordReader, tool: Tool): boolean {
  return (
    tool.status === 'missing' &&
    listTheftLineIds(reader, tool).some((id) => reader.getRecord('theftLines', id))
  );
}

/** Returns whether `tool` has turned up since `line`, or null if only its events can tell. */
export function getKnownRecovery(line: TheftLine, tool: Tool): boolean | null {
  if (isUnretired(tool) && tool.status !== 'missing') return true;
  return tool.custodyOperationId === line.custodyOperationId ? false : null;
}

/** Returns whether `tool` has turned up since `line`. After a merge, `tool` is the survivor and has another ID. */
export function isRecovered(line: TheftLine, tool: Tool, events: readonly ToolEvent[]): boolean {
  return (
    getKnownRecovery(line, tool) ??
    events.some(({ type, at }) => RECOVERY_EVENT_TYPES.includes(type) && at > line.at)
  );
}

/** Lists what can have been stolen from a place: its tools, also missing ones, and for a van those of its driver. */
export function listTheftCandidates(reader: RecordReader, placeId: string): Tool[] {
  const place = getRootPlace(reader, placeId);
  const driverId = place?.type === 'van' ? place.responsibleUserId : null;
  const driverTools = driverId ? reader.queryRecords('tools', 'holderUserId', driverId) : [];
  const missingDriverTools = reader
    .queryRecords('tools', 'status', 'missing')
    .filter((tool) => driverId && tool.lastHolderUserId === driverId);
  return uniqBy(
    [...listToolsAtPlace(reader, placeId), ...driverTools, ...missingDriverTools],
    (tool) => tool.id,
  ).filter((tool) => isUnretired(tool) && !isReportedStolen(reader, tool));
}
