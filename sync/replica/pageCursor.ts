import type { CollectionName } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';
import { listOutdatedCollections, type ReplicaFingerprint } from '@/domain/registry/replicaFingerprint';
import { listLoadTokens, type PageToken } from '@/domain/registry/replicaPages';
import { listReplicaCollections } from '@/domain/registry/visibility';

/** How far a series of page requests has come. */
export interface PageCursor {
  /** Empty when nothing is left. */
  pageTokens: PageToken[];
  loadedCount: number;
}

export const EMPTY_PAGE_CURSOR: PageCursor = { pageTokens: [], loadedCount: 0 };

export function appendTokens(cursor: PageCursor, pageTokens: PageToken[]): PageCursor {
  return { ...cursor, pageTokens: [...cursor.pageTokens, ...pageTokens] };
}

/** Returns `backfill` with each collection whose visibility or retention is no longer that of `fingerprint`. */
export function addOutdatedCollections(
  backfill: PageCursor,
  viewer: Viewer,
  fingerprint: ReplicaFingerprint,
): PageCursor {
  const collections = listReplicaCollections(viewer);
  const outdatedCollections = listOutdatedCollections(viewer, fingerprint);
  const isCurrent = (name: CollectionName) =>
    collections.includes(name) && !outdatedCollections.includes(name);
  const pageTokens = backfill.pageTokens.filter((token) => isCurrent(token.collection));
  return appendTokens({ ...backfill, pageTokens }, listLoadTokens(outdatedCollections));
}
