import { partition } from 'es-toolkit';

import type { Session } from '@/domain/operations/protocol';
import { getReplicaFingerprint, type ReplicaFingerprint } from '@/domain/registry/replicaFingerprint';

import { addOutdatedCollections, EMPTY_PAGE_CURSOR } from './pageCursor';
import type { ReplicaPosition } from './Replica';
import type { PageEntry } from './storedPage';

export const REPLICA_FORMAT_VERSION = 2;

interface Manifest extends ReplicaPosition {
  formatVersion: number;
  fingerprint: ReplicaFingerprint;
  /** The last `deferredPageCount` of them are read behind the screens. */
  pageNumbers: number[];
  deferredPageCount: number;
  /** By page number, where the mask is not zero. */
  supersededMasks: Record<number, number>;
  nextPageNumber: number;
}

/** What version 1 lacks. Without a fingerprint, each of its collections counts as outdated. */
const VERSION_1_DEFAULTS: Partial<Manifest> = {
  fingerprint: {},
  backfill: EMPTY_PAGE_CURSOR,
  deferredPageCount: 0,
  supersededMasks: {},
};

interface ManifestContent {
  position: ReplicaPosition;
  entries: PageEntry[];
  nextPageNumber: number;
}

export function getReplicaKeyPrefix({ companyId, userId }: Session): string {
  return `replica/${companyId}/${userId}/`;
}

export function getManifestKey(session: Session): string {
  return `${getReplicaKeyPrefix(session)}manifest`;
}

export function serializeManifest({ position, entries, nextPageNumber }: ManifestContent): string {
  const [deferredEntries, firstEntries] = partition(entries, (entry) => entry.isDeferred);
  const maskedEntries = entries.filter((entry) => entry.supersededMask > 0);
  return JSON.stringify({
    ...position,
    formatVersion: REPLICA_FORMAT_VERSION,
    fingerprint: getReplicaFingerprint(position.viewer),
    pageNumbers: firstEntries.concat(deferredEntries).map((entry) => entry.pageNumber),
    deferredPageCount: deferredEntries.length,
    supersededMasks: Object.fromEntries(
      maskedEntries.map((entry) => [entry.pageNumber, entry.supersededMask]),
    ),
    nextPageNumber,
  } satisfies Manifest);
}

export function parseManifest(json: string): ManifestContent {
  const manifest = { ...VERSION_1_DEFAULTS, ...(JSON.parse(json) as Manifest) };
  const { formatVersion, sequence, syncedAt, pageNumbers, nextPageNumber } = manifest;
  if (!(formatVersion <= REPLICA_FORMAT_VERSION))
    throw new Error(`Expected replica formatVersion <= ${REPLICA_FORMAT_VERSION}, found ${formatVersion}`);
  const viewer = { ...manifest.viewer, identityId: manifest.viewer.identityId ?? null };
  const backfill = addOutdatedCollections(manifest.backfill, viewer, manifest.fingerprint);
  const entries = pageNumbers.map((pageNumber, index) => ({
    pageNumber,
    isDeferred: index >= pageNumbers.length - manifest.deferredPageCount,
    supersededMask: manifest.supersededMasks[pageNumber] ?? 0,
  }));
  return { position: { sequence, viewer, backfill, syncedAt }, entries, nextPageNumber };
}
