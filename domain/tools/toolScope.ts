import { countBy, sumBy } from 'es-toolkit';

import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';

import { countToolsByStatus, toStatusCounts, type StatusCount } from './homeSummary';
import { ToolModelIndex } from './ToolModelIndex';
import { isUnretired } from './toolRecords';
import { getDisplayStatus, isIssued } from './toolStatus';
import type { Tool, ToolStatus } from './types';

/** The tools that one person is responsible for, those expected at or inside a place, a model's units, or all tools. */
export interface ToolScope {
  holderUserId?: string;
  placeId?: string;
  /** An ID of the `ToolModelIndex`. */
  modelId?: string;
}

/** Lists the tools that are expected at `placeId` or in an area inside it. */
export function listToolsAtPlace(reader: RecordReader, placeId: string): Tool[] {
  return listPlaceIdsWithin(reader, placeId).flatMap((id) =>
    reader.queryRecords('tools', 'expectedPlaceId', id),
  );
}

/** Returns whether the person responsible for the place of `tool` has it. Nobody has a missing tool. */
function isKeptAtPlace(tool: Tool): boolean {
  return !tool.holderUserId && tool.status !== 'missing';
}

/** Lists the tools that a person holds, and those in their vans and on their jobsites that nobody holds. */
export function listUserTools(reader: RecordReader, userId: string): Tool[] {
  const toolsAtPlaces = reader
    .queryRecords('places', 'responsibleUserId', userId)
    .flatMap((place) => listToolsAtPlace(reader, place.id));
  return [...reader.queryRecords('tools', 'holderUserId', userId), ...toolsAtPlaces.filter(isKeptAtPlace)];
}

/** Lists the place of a scope, or the vans and jobsites of its person, with their areas. */
export function listScopePlaceIds(reader: RecordReader, { holderUserId, placeId }: ToolScope): string[] {
  if (!holderUserId) return placeId ? listPlaceIdsWithin(reader, placeId) : [];
  return reader
    .queryRecords('places', 'responsibleUserId', holderUserId)
    .flatMap((place) => listPlaceIdsWithin(reader, place.id));
}

/** `placeIds` is the result of `listScopePlaceIds`, so that filtering a whole catalog reads no place. */
export function isToolInScope(
  tool: Tool,
  { holderUserId, placeId }: ToolScope,
  placeIds: readonly string[],
): boolean {
  const isAtPlace = placeIds.includes(tool.expectedPlaceId ?? '');
  if (!holderUserId) return !placeId || isAtPlace;
  return tool.holderUserId === holderUserId || (isAtPlace && isKeptAtPlace(tool));
}

export function listMissingOrDamagedTools(source: RecordSource): Tool[] {
  return source
    .listRecords('tools')
    .filter((tool) => tool.status === 'missing' || (tool.isDamaged && isUnretired(tool)));
}

export function countToolsAtPlace(source: RecordSource, placeId: string): number {
  return sumBy(listPlaceIdsWithin(source, placeId), (id) =>
    source.countRecords('tools', 'expectedPlaceId', id),
  );
}

/** Returns the status of most tools of a person or a place. */
export function getUsualStatus(
  reader: RecordReader,
  { holderUserId, placeId }: ToolScope,
): ToolStatus | null {
  if (!holderUserId && !placeId) return null;
  return isIssued(reader, { holderUserId: holderUserId ?? null, expectedPlaceId: placeId ?? null })
    ? 'in_use'
    : 'available';
}

/** Returns null for the scope of all tools. */
export function listScopeTools(
  source: IndexedSource,
  { holderUserId, placeId, modelId }: ToolScope,
): Tool[] | null {
  if (holderUserId) return listUserTools(source, holderUserId);
  if (placeId) return listToolsAtPlace(source, placeId);
  return modelId ? source.getIndex(ToolModelIndex).listUnits(modelId) : null;
}

export function countScopeToolsByStatus(source: IndexedSource, scope: ToolScope): StatusCount[] {
  const tools = listScopeTools(source, scope);
  if (!tools) return countToolsByStatus(source);
  return toStatusCounts(countBy(tools, (tool) => getDisplayStatus(source, tool)));
}
