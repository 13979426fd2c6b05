import { pick } from 'es-toolkit';

import { listReplicaCollections } from '@/domain/registry/visibility';

import type { ReplicaPosition } from './Replica';

/** Version 1 has no fingerprint, so each of its collections counts as outdated. */
export const REPLICA_FORMAT_VERSION = 2;

export interface Manifest extends ReplicaPosition {
  formatVersion: number;
  pageNumbers: number[];
  nextPageNumber: number;
}

export function parseManifest(json: string): Omit<Manifest, 'formatVersion'> {
  const { formatVersion, fingerprint = {}, ...manifest } = JSON.parse(json) as Manifest;
  if (!(formatVersion <= REPLICA_FORMAT_VERSION))
    throw new Error(`Expected replica formatVersion <= ${REPLICA_FORMAT_VERSION}, found ${formatVersion}`);
  // This release does not keep other collections current, so a later one must load them again.
  return { ...manifest, fingerprint: pick(fingerprint, listReplicaCollections(manifest.viewer)) };
}
