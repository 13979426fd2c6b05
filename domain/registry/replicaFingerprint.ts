import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import type { CollectionName } from '@/domain/records/types';
import type { RoleHolder } from '@/domain/roles';

import { getRetentionVersion } from './formatVersions';
import { isExpiringCollection } from './retention';
import { getReadScope, listReplicaCollections } from './visibility';

/** For each collection of a replica, the visibility and retention that selected its records. */
export type ReplicaFingerprint = Partial<Record<CollectionName, string>>;

function getCollectionFingerprint(viewer: RoleHolder, collection: CollectionName): string {
  const scope = getReadScope(viewer, collection);
  const retention = isExpiringCollection(viewer, collection)
    ? [HISTORY_RETENTION_MS, getRetentionVersion(collection)]
    : [];
  return [scope === 'all' ? scope : scope?.field, ...retention].join();
}

export function getReplicaFingerprint(viewer: RoleHolder): ReplicaFingerprint {
  return Object.fromEntries(
    listReplicaCollections(viewer).map((collection) => [
      collection,
      getCollectionFingerprint(viewer, collection),
    ]),
  );
}

/** Lists the collections that a replica with `fingerprint` lacks, or holds by the rules of another release. */
export function listOutdatedCollections(
  viewer: RoleHolder,
  fingerprint: ReplicaFingerprint,
): CollectionName[] {
  return listReplicaCollections(viewer).filter(
    (collection) => fingerprint[collection] !== getCollectionFingerprint(viewer, collection),
  );
}
