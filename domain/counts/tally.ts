import { partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import { findToolByBleTag } from '@/domain/ble/toolTags';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import { countPoolUnits, isSingleTool, mergePoolQuantities } from '@/domain/pools/poolRecords';
import type { RecordReader } from '@/domain/records/types';
import { hasHolderAndPlace } from '@/domain/tools/countEvidence';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool, ToolStatus } from '@/domain/tools/types';

import { tallyPool } from './poolTally';

// Together these keep a count under the size limits of one payload and one record.
export const MAX_EXPECTED_TOOL_COUNT = 7000;
export const MAX_UNEXPECTED_TOOL_COUNT = 1000;
export const MAX_UNKNOWN_TAG_COUNT = 200;
export const MAX_COUNTED_POOL_COUNT = 1000;

const UNCOUNTED_STATUSES: readonly ToolStatus[] = ['retired', 'missing', 'in_transit'];

/** What a count has heard, scanned, tapped or been given by typing, oldest first. */
export interface Sightings {
  toolIds: string[];
  unknownTagIds: string[];
  /** By pool ID, the number that was entered. It replaces the sightings of that pool's units. */
  poolQuantities?: Record<string, number>;
}

export interface Tally {
  foundTools: Tool[];
  missingTools: Tool[];
  /** Expected and not found, but with their holder. */
  heldTools: Tool[];
  unexpectedTools: Tool[];
  unknownTagIds: string[];
}

export function listTools(reader: RecordReader, toolIds: readonly string[]): Tool[] {
  return toolIds.flatMap((toolId) => reader.getRecord('tools', toolId) ?? []);
}

export function listToolIds(tools: readonly Tool[]): string[] {
  return tools.map((tool) => tool.id);
}

function getDriverId(reader: RecordReader, placeId: string): string | null {
  const place = reader.getRecord('places', placeId);
  return place?.type === 'van' ? place.responsibleUserId : null;
}

/** Returns whether a count of `placeId` expects a tool. A van's count includes its responsible person's. */
export function createExpectationCheck(reader: RecordReader, placeId: string): (tool: Tool) => boolean {
  const placeIds = new Set<string | null>(listPlaceIdsWithin(reader, placeId));
  const driverId = getDriverId(reader, placeId);
  return ({ status, expectedPlaceId, holderUserId }) =>
    !UNCOUNTED_STATUSES.includes(status) &&
    (placeIds.has(expectedPlaceId) || (!!driverId && holderUserId === driverId));
}

export function listExpectedTools(reader: RecordReader, placeId: string): Tool[] {
  const driverId = getDriverId(reader, placeId);
  const tools = [
    ...listToolsAtPlace(reader, placeId),
    ...(driverId ? reader.queryRecords('tools', 'holderUserId', driverId) : []),
  ];
  return uniqBy(tools, (tool) => tool.id).filter(createExpectationCheck(reader, placeId));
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
  const sightedTools = listTools(reader, Array.from(sightedToolIds).reverse());
  const [foundTools, unexpectedTools] = partition(sightedTools.filter(isSingleTool), (tool) =>
    expectedToolIds.has(tool.id),
  );
  const unfoundTools = expectedTools.filter((tool) => isSingleTool(tool) && !sightedToolIds.has(tool.id));
  const quantities = new Map([
    ...countPoolUnits(expectedTools).map(({ poolId }) => [poolId, 0] as const),
    ...countPoolUnits(sightedTools).map(({ poolId, quantity }) => [poolId, quantity] as const),
    ...Object.entries(sightings.poolQuantities ?? {}),
  ]);
  for (const [poolId, quantity] of quantities) {
    if (reader.getRecord('pools', poolId)?.isDissolved) continue;
    const poolTally = tallyPool(reader, { poolId, quantity }, (tool) => expectedToolIds.has(tool.id));
    foundTools.unshift(...poolTally.foundTools);
    unfoundTools.push(...poolTally.unfoundTools);
    unexpectedTools.unshift(...poolTally.unexpectedTools);
  }
  const [heldTools, missingTools] = partition(
    sortBy(unfoundTools, ['name', 'assetNoKey']),
    hasHolderAndPlace,
  );
  return {
    foundTools,
    missingTools,
    heldTools,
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
export function toCountLists({ foundTools, missingTools, heldTools, unexpectedTools, unknownTagIds }: Tally) {
  const unfoundTools = [...missingTools, ...heldTools];
  return {
    foundToolIds: listToolIds(foundTools.filter(isSingleTool)),
    missingToolIds: listToolIds(unfoundTools.filter(isSingleTool)),
    unexpectedToolIds: listToolIds(unexpectedTools.filter(isSingleTool)),
    unknownTagIds,
    pools: mergePoolQuantities([
      ...countPoolUnits([...foundTools, ...unexpectedTools]),
      ...countPoolUnits(unfoundTools).map(({ poolId }) => ({ poolId, quantity: 0 })),
    ]),
  };
}
