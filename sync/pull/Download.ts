import { isEqual, partition, sumBy } from 'es-toolkit';

import type { SequenceState } from '@/domain/operations/protocol';
import {
  toOperationResult,
  type OperationResult,
  type StoredOperationResult,
} from '@/domain/operations/types';
import type { RecordWrite } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';
import {
  isDeferredToken,
  listChangeTokens,
  listLoadTokens,
  MIN_BACKLOG_DOCUMENT_COUNT,
  type PageToken,
  type ReplicaPageResponse,
} from '@/domain/registry/replicaPages';
import { listReplicaCollections } from '@/domain/registry/visibility';
import { appendTokens, EMPTY_PAGE_CURSOR, type PageCursor } from '@/sync/replica/pageCursor';
import { Replica, type ReplicaPage } from '@/sync/replica/Replica';

import type { SyncPoint } from './syncPoint';

/** Once `pageTokens` is empty, the download holds every change up to `sequence`. */
export interface DownloadState extends SyncPoint, PageCursor {
  /** The sequence of the replica when the download began, or null without a replica. */
  baseSequence: SequenceState | null;
  /** A full load replaces the replica, and a catch-up adds to it. */
  isFullLoad: boolean;
  /** What is left to the replica's backfill. */
  deferredTokens: PageToken[];
}

export function listPageResults(pages: ReplicaPage[]): OperationResult[] {
  return pages.flatMap(({ collection, records }) =>
    collection === 'operationResults' ? (records as StoredOperationResult[]).map(toOperationResult) : [],
  );
}

/**
 * The pages of a full load or a catch-up. The server keeps only the latest version of a record, so pages that were
 * read at different times are no state that it ever held, and they stay out of the replica. Each round fetches the
 * commits since the start of the previous one, until a round meets no new commit.
 */
export class Download {
  /** Whether this process has asked for the results of operations that were applied before a full load. */
  hasEarlierResults = false;

  constructor(
    public state: DownloadState,
    /** In the order of arrival, so the last version of a record is the latest. */
    readonly pages: ReplicaPage[] = [],
  ) {}

  static createCatchUp({ position: { sequence } }: Replica, viewer: Viewer): Download {
    const state = { viewer, sequence, baseSequence: sequence, isFullLoad: false, deferredTokens: [] };
    return new Download({ ...state, ...EMPTY_PAGE_CURSOR });
  }

  static createFullLoad(replica: Replica | null, head: SyncPoint): Download {
    const tokens = listLoadTokens(listReplicaCollections(head.viewer));
    const [deferredTokens, pageTokens] = partition(tokens, isDeferredToken);
    const baseSequence = replica?.position.sequence ?? null;
    return new Download({
      ...head,
      baseSequence,
      isFullLoad: true,
      pageTokens,
      deferredTokens,
      loadedCount: 0,
    });
  }

  get isRoundComplete(): boolean {
    return this.state.pageTokens.length === 0;
  }

  /** Returns false for a stored download that `replica` has absorbed, or whose base it does not reach. */
  canApplyTo(replica: Replica | null): boolean {
    return replica ? isEqual(replica.position.sequence, this.state.baseSequence) : this.state.isFullLoad;
  }

  listNextTokens(): PageToken[] {
    const { viewer, sequence, pageTokens } = this.state;
    return this.isRoundComplete ? listChangeTokens(viewer, sequence.sequenceNumber) : pageTokens;
  }

  /** Adds the response to `listNextTokens`. */
  addPages({ sequence, nextPageTokens, documentCount }: ReplicaPageResponse, pages: ReplicaPage[]): void {
    const { state } = this;
    const [deferrableTokens, otherTokens] = partition(nextPageTokens, isDeferredToken);
    const defersTokens =
      sumBy(deferrableTokens, (token) => token.remainingCount ?? 0) >= MIN_BACKLOG_DOCUMENT_COUNT;
    this.pages.push(...pages);
    this.state = {
      ...state,
      sequence: this.isRoundComplete ? sequence : state.sequence,
      pageTokens: defersTokens ? otherTokens : nextPageTokens,
      deferredTokens: defersTokens ? [...state.deferredTokens, ...deferrableTokens] : state.deferredTokens,
      loadedCount: state.loadedCount + documentCount,
    };
  }

  listWrites(): RecordWrite[] {
    return this.pages.flatMap(({ collection, records }) =>
      collection === 'operationResults' ? [] : records.map((record) => ({ collection, record })),
    );
  }

  /** Returns the replica that must receive the download's writes, which is `current` where possible. */
  prepareReplica(current: Replica | null): Replica {
    const { viewer, sequence, isFullLoad, deferredTokens } = this.state;
    let replica = isFullLoad ? null : current;
    replica ??= new Replica({ viewer, sequence, backfill: EMPTY_PAGE_CURSOR, syncedAt: 0 });
    if (!isEqual(replica.position.viewer, viewer)) replica = replica.copyForViewer(viewer);
    replica.updatePosition({ backfill: appendTokens(replica.position.backfill, deferredTokens) });
    return replica;
  }
}
