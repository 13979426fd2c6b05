import { chunk } from 'es-toolkit';

import type { LocatedDetection } from '@/domain/detections/operations';

import type { ToolCount, ToolCountResults } from './types';

/** The tools that one operation updates, so that its commit stays small whatever the size of the count. */
export const COUNT_PAGE_SIZE = 500;

/** Splits the tools that a count saw into pages. */
export function listCountPages(
  results: Pick<ToolCountResults, 'foundToolIds' | 'unexpectedToolIds'>,
): string[][] {
  return chunk([...results.foundToolIds, ...results.unexpectedToolIds], COUNT_PAGE_SIZE);
}

/** Lists the `applyCountPage` payloads that complete a count that was submitted with `defersFirstPage`. */
export function listCountPagePayloads(
  count: ToolCount,
  detectionsByToolId: ReadonlyMap<string, LocatedDetection>,
) {
  return listCountPages(count.results).map((toolIds, pageIndex) => ({
    countId: count.id,
    pageIndex,
    detections: toolIds.flatMap((toolId) => detectionsByToolId.get(toolId) ?? []),
  }));
}
