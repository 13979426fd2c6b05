import { partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import { findToolByBleTag } from '@/domain/ble/toolTags';
import type { RecordReader } from '@/domain/records/types';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool, ToolStatus } from '@/domain/tools/types';

// Together these keep a count under the size limits of one payload and one record.
export const MAX_EXPECTED_TOOL_COUNT = 7000;
export const MAX_UNEXPECTED_TOOL_COUNT = 1000;
export const MAX_UNKNOWN_TAG_COUNT = 200;

const UNCOUNTED_STATUSES: readonly ToolStatus[] = ['retired', 'missing', 'in_transit'];

/** What a count has heard, scanned, tapped or been given by typing, oldest first. */
export interface Sightings {
  toolIds: string[];
  unknownTagIds: string[];
}

export interface Tally {
  foundTools: Tool[];
  missingTools: Tool[];
  unexpectedTools: Tool[];
  unknownTagIds: string[];
}

export function listTools(reader: RecordReader, toolIds: readonly string[]): Tool[] {
  return toolIds.flatMap((toolId) => reader.getRecord('tools', toolId) ?? []);
}

/** Lists the tools that a count of `placeId` expects. A van's count includes its responsible person's. */
export function listExpectedTools(reader: RecordReader, placeId: string): Tool[] {
  const place = reader.getRecord('places', placeId);
  const driverId = place?.type === 'van' ? place.responsibleUserId : null;
  const tools = [
    ...listToolsAtPlace(reader, placeId),
    ...(driverId ? reader.queryRecords('tools', 'holderUserId', driverId) : []),
  ];
  return uniqBy(tools, (tool) => tool.id).filter((tool) => !UNCOUNTED_STATUSES.includes(tool.status));
}

/** Compares `sightings` with what `placeId` expects. Missing tools are in name order; the rest, newest first. */
export function tallyCount(reader: RecordReader, placeId: string, sightings: Sightings): Tally {
  const expectedTools = listExpectedTools(reader, placeId);
  const expectedToolIds = new Set(expectedTools.map((tool) => tool.id));
  // A pairing can sync after its tag was heard.
  const latePairedToolIds = sightings.unknownTagIds.flatMap(
    (tagId) => findToolByBleTag(reader, tagId)?.id ?? [],
  );
  const sightedToolIds = new Set([...sightings.toolIds, ...latePairedToolIds]);
  const [foundTools, unexpectedTools] = partition(
    listTools(reader, Array.from(sightedToolIds).reverse()),
    (tool) => expectedToolIds.has(tool.id),
  );
  return {
    foundTools,
    missingTools: sortBy(
      expectedTools.filter((tool) => !sightedToolIds.has(tool.id)),
      ['name', 'assetNoKey'],
    ),
    unexpectedTools: unexpectedTools.slice(0, MAX_UNEXPECTED_TOOL_COUNT),
    unknownTagIds: sightings.unknownTagIds.filter((tagId) => !findToolByBleTag(reader, tagId)),
  };
}

/** Returns what hearing `bleTagIds` adds to `sightings`. */
export function getNewSightings(
  reader: RecordReader,
  sightings: Sightings,
  bleTagIds: readonly string[],
): Sightings {
  const knownIds = new Set([...sightings.toolIds, ...sightings.unknownTagIds]);
  const toolIds: string[] = [];
  const unknownTagIds: string[] = [];
  for (const bleTagId of uniq(bleTagIds)) {
    const toolId = findToolByBleTag(reader, bleTagId)?.id;
    if (!knownIds.has(toolId ?? bleTagId)) (toolId ? toolIds : unknownTagIds).push(toolId ?? bleTagId);
  }
  return {
    toolIds,
    unknownTagIds: unknownTagIds.slice(0, MAX_UNKNOWN_TAG_COUNT - sightings.unknownTagIds.length),
  };
}

/** Returns the lists of the `submitCount` payload. */
export function toCountLists({ foundTools, missingTools, unexpectedTools, unknownTagIds }: Tally) {
  const listIds = (tools: Tool[]) => tools.map((tool) => tool.id);
  return {
    foundToolIds: listIds(foundTools),
    missingToolIds: listIds(missingTools),
    unexpectedToolIds: listIds(unexpectedTools),
    unknownTagIds,
  };
}
