import { chunk } from 'es-toolkit';

import { MAX_RESULT_LOOKUP_COUNT, RequestError, type ReplicaHead } from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { toViewer } from '@/domain/records/visibility';
import { getReplicaFingerprint } from '@/domain/registry/replicaFingerprint';
import {
  MAX_PAGE_RECORD_COUNT,
  MIN_PAGE_RECORD_COUNT,
  type PageToken,
  type ReplicaPageResponse,
} from '@/domain/registry/replicaPages';
import { listReplicaCollections } from '@/domain/registry/visibility';
import { MINUTE_MS } from '@/domain/time';
import type { SyncDependencies } from '@/sync/ports';
import { Replica, type ReplicaPosition } from '@/sync/replica/Replica';
import { applyRequestTimeout } from '@/sync/timeout';

export function fetchReplicaHead(
  { transport, session, clock }: SyncDependencies,
  clientIds: string[] = [],
): Promise<ReplicaHead> {
  return applyRequestTimeout(clock, transport.getReplicaHead({ ...session, clientIds }));
}

/** Fetches stored results, which a subscription from a new cursor would never deliver. */
export async function fetchResults(
  dependencies: SyncDependencies,
  clientIds: string[],
): Promise<OperationResult[]> {
  const heads = await Promise.all(
    chunk(clientIds, MAX_RESULT_LOOKUP_COUNT).map((ids) => fetchReplicaHead(dependencies, ids)),
  );
  return heads.flatMap((head) => {
    if (head.access !== 'active')
      throw new RequestError('permission-denied', `Expected access active, found ${head.access}`);
    return head.results;
  });
}

/**
 * A load in pages, which resumes at the same page after a failure. Pages can be newer than the replica's cursor,
 * so the replica is consistent only after the first change batch from that cursor.
 */
export class ReplicaLoad {
  readonly replica: Replica;
  recordCount = 0;
  private pageTokens: PageToken[];
  private maxRecordCount = MAX_PAGE_RECORD_COUNT;

  private constructor(
    private readonly dependencies: SyncDependencies,
    { viewer, sequence }: Pick<ReplicaPosition, 'viewer' | 'sequence'>,
    collections: CollectionName[],
  ) {
    this.replica = new Replica({ viewer, sequence, fingerprint: getReplicaFingerprint(viewer), syncedAt: 0 });
    this.pageTokens = collections.map((collection) => ({ collection, startAfter: null }));
  }

  static createFullLoad(
    dependencies: SyncDependencies,
    { user, sequenceNumber, replicaGeneration, committedAt }: Extract<ReplicaHead, { access: 'active' }>,
  ): ReplicaLoad {
    const viewer = toViewer(user);
    const sequence = { sequenceNumber, replicaGeneration, committedAt };
    return new ReplicaLoad(dependencies, { viewer, sequence }, listReplicaCollections(viewer));
  }

  /** Loads the outdated collections of `replica`, and takes the others from it. */
  static createUpgradeLoad(dependencies: SyncDependencies, replica: Replica): ReplicaLoad {
    const { outdatedCollections } = replica;
    const load = new ReplicaLoad(dependencies, replica.position, outdatedCollections);
    for (const { collection, records } of replica.pages) {
      if (!outdatedCollections.includes(collection))
        load.replica.addPage({ collection, records: records.slice() });
    }
    return load;
  }

  get isComplete(): boolean {
    return this.pageTokens.length === 0;
  }

  async loadNextPages(): Promise<void> {
    const { pageTokens } = this;
    const response = await this.fetchPages();
    // An abandoned request can answer after its retry did, and its records would then be outdated.
    if (this.pageTokens !== pageTokens) return;
    for (const { collection, recordsJson } of response.pages) {
      const records = JSON.parse(recordsJson) as BaseRecord[];
      records.forEach((record) => this.replica.writeRecord(collection, record));
      this.recordCount += records.length;
    }
    this.pageTokens = response.nextPageTokens;
  }

  /** A request that takes a minute makes the next one smaller, so that a slow link does not always time out. */
  private async fetchPages(): Promise<ReplicaPageResponse> {
    const { transport, session, clock } = this.dependencies;
    const { pageTokens, maxRecordCount } = this;
    const startTime = clock.getTime();
    try {
      return await applyRequestTimeout(
        clock,
        transport.getReplicaPage({ ...session, pageTokens, maxRecordCount }),
      );
    } finally {
      if (clock.getTime() - startTime >= MINUTE_MS)
        this.maxRecordCount = Math.max(Math.floor(maxRecordCount / 4), MIN_PAGE_RECORD_COUNT);
    }
  }
}
