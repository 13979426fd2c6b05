import { getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader, Timestamp } from '@/domain/records/types';

import type { ConditionReport, Custody, Tool, ToolLocation } from './types';

// A tool that only its registration or release 1.0.0 has written has no marks. Its state has held at least since
// `custodyChangedAt`.

const UNKNOWN_CUSTODY: Custody = { responsibleUserId: null, expectedPlaceId: null };

export function isSameLocation(location: ToolLocation, otherLocation: ToolLocation): boolean {
  return (
    location.holderUserId === otherLocation.holderUserId &&
    location.expectedPlaceId === otherLocation.expectedPlaceId
  );
}

/** Returns when `tool` got its holder and place. Rejected, cancelled and undone transfers do not count. */
export function getMovedAt(tool: Tool): Timestamp {
  return tool.lastMove?.at ?? tool.custodyChangedAt;
}

export function getMissingReport(tool: Tool): ConditionReport | null {
  if (tool.status !== 'missing') return null;
  return tool.missingReport ?? { at: tool.custodyChangedAt, userId: tool.lastHolderUserId };
}

export function getDamageReport(tool: Tool): ConditionReport | null {
  if (!tool.isDamaged) return null;
  return tool.damageReport ?? { at: tool.custodyChangedAt, userId: tool.holderUserId };
}

/** Returns since when `tool` is missing or else damaged, and who last had it then. */
export function getConditionReport(tool: Tool): ConditionReport | null {
  return getMissingReport(tool) ?? getDamageReport(tool);
}

/** Returns the custody of `tool` at `time`, which is in the past for an operation that syncs late. */
export function getCustodyAt(reader: RecordReader, tool: Tool, time: Timestamp): Custody {
  const { lastMove, holderUserId, expectedPlaceId } = tool;
  if (lastMove && time < lastMove.at) {
    const { since, ...custody } = lastMove.from ?? { ...UNKNOWN_CUSTODY, since: time };
    return since <= time ? custody : UNKNOWN_CUSTODY;
  }
  if (tool.status === 'missing') return { responsibleUserId: tool.lastHolderUserId, expectedPlaceId };
  if (holderUserId) return { responsibleUserId: holderUserId, expectedPlaceId };
  const place = getRootPlace(reader, expectedPlaceId);
  const isReassigned = (place?.editStamps?.responsibleUserId?.at ?? 0) > time;
  return { responsibleUserId: isReassigned ? null : (place?.responsibleUserId ?? null), expectedPlaceId };
}
