import type { AccessState, SequenceState } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { DAY_MS } from '@/domain/time';
import type { LocalState } from '@/sync/LocalState';
import type { ChangeBatch, SyncDependencies, Unsubscribe } from '@/sync/ports';
import type { Replica } from '@/sync/replica/Replica';
import { RetryTimer } from '@/sync/RetryTimer';

import { fetchReplicaHead, fetchResults, ReplicaLoad } from './loadReplica';

/** Firestore keeps a listener's whole result in memory, so a subscription restarts after this many documents. */
const MAX_SUBSCRIPTION_DOCUMENT_COUNT = 1000;
export const MAX_CATCH_UP_COMMIT_COUNT = 2000;
const MAX_CATCH_UP_MS = 7 * DAY_MS;

/** A listener delivers its whole backlog as one snapshot, whereas a paged load resumes and needs less memory. */
function exceedsCatchUpLimits({ cursor, position }: Replica, head: SequenceState): boolean {
  return (
    head.sequenceNumber - cursor > MAX_CATCH_UP_COMMIT_COUNT &&
    head.committedAt - position.sequence.committedAt > MAX_CATCH_UP_MS
  );
}

/** Loads the replica, keeps it current, and rebuilds it when the user's visibility changes. */
export class Puller {
  access: AccessState = 'active';
  hasFailed = false;
  load: ReplicaLoad | null = null;
  private needsAccessCheck = false;
  private needsReload = false;
  private isSuspended = false;
  /** True from a failure or a loss of access until the next change batch, which calls `onRecovery`. */
  private isInterrupted = false;
  /** Increases with each restart. Callbacks of an earlier run compare it and do nothing. */
  private runId = 0;
  private isStopped = false;
  private unsubscribe: Unsubscribe | null = null;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly onRecovery: () => void,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
  }

  restartPull({ resetsConnection = false, checksAccess = false } = {}): void {
    if (this.isStopped) return;
    this.cancelRun();
    this.needsAccessCheck ||= checksAccess;
    // Whoever resets the connection has restarted the sending too, which `onRecovery` would then repeat.
    if (resetsConnection) this.isInterrupted = false;
    const { runId } = this;
    this.runPull(runId, resetsConnection).catch(() => this.handleFailure(runId));
  }

  stopPull(): void {
    this.isStopped = true;
    this.cancelRun();
  }

  /** Stops following changes. Access checks still run. */
  suspendPull(): void {
    this.isSuspended = true;
    this.hasFailed = false;
    this.cancelRun();
  }

  resumeWithReload(): void {
    this.isSuspended = false;
    this.needsReload = true;
    this.restartPull({ checksAccess: true });
  }

  private cancelRun(): void {
    this.runId += 1;
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.retryTimer.cancelRetry();
  }

  private async runPull(runId: number, resetsConnection: boolean): Promise<void> {
    if (resetsConnection) await this.dependencies.transport.resetConnection();
    if (runId === this.runId && this.needsHead()) await this.checkAccess(runId);
    if (runId === this.runId && this.load) await this.completeLoad(runId, this.load);
    if (runId !== this.runId || this.isSuspended) return;
    const replica = this.load?.replica ?? this.state.replica;
    if (replica) this.listenToChanges(runId, replica);
    else this.listenToUserStatus(runId);
  }

  private needsHead(): boolean {
    const { replica } = this.state;
    if (this.needsAccessCheck || !replica || replica.outdatedCollections.length > 0) return true;
    return this.dependencies.clock.getTime() - replica.position.syncedAt > MAX_CATCH_UP_MS;
  }

  private async checkAccess(runId: number): Promise<void> {
    const head = await fetchReplicaHead(this.dependencies);
    if (runId !== this.runId) return;
    if (!head.access) throw new Error('The response has no access state');
    this.needsAccessCheck = false;
    this.access = head.access;
    this.hasFailed = false;
    if (head.access !== 'active') {
      this.load = null;
      this.isInterrupted = true;
      return this.state.clearReplica();
    }
    const replica = this.load?.replica ?? this.state.replica;
    if (
      this.needsReload ||
      !replica ||
      !this.isCompatible(replica, head, head.user) ||
      exceedsCatchUpLimits(replica, head)
    )
      this.load = ReplicaLoad.createFullLoad(this.dependencies, head);
    else if (replica.outdatedCollections.length > 0)
      this.load = ReplicaLoad.createUpgradeLoad(this.dependencies, replica);
    this.needsReload = false;
    this.state.reportChange();
  }

  /** Returns whether `replica` can be updated incrementally. `user` is undefined when it did not change. */
  private isCompatible(replica: Replica, sequence: SequenceState, user: User | undefined): boolean {
    const { position, cursor } = replica;
    // A sequence number behind the cursor means that the server was restored from a backup.
    if (
      sequence.replicaGeneration !== position.sequence.replicaGeneration ||
      sequence.sequenceNumber < cursor
    )
      return false;
    if (!user) return true;
    // Each page is filtered by the role of that moment, which may have changed and changed back during a load.
    if (replica === this.load?.replica && (user.sequenceNumber ?? 0) > cursor) return false;
    return (
      user.status === 'active' &&
      user.role === position.viewer.role &&
      user.isAdmin === position.viewer.isAdmin
    );
  }

  private async completeLoad(runId: number, load: ReplicaLoad): Promise<void> {
    while (!load.isComplete && runId === this.runId) {
      await load.loadNextPages();
      this.state.reportChange();
    }
    const clientIds = this.state.outbox.listItems().flatMap((item) => (item.result ? [] : [item.clientId]));
    const results = await fetchResults(this.dependencies, clientIds);
    if (runId === this.runId && results.length > 0) this.state.applyResults(results);
  }

  private listenToChanges(runId: number, replica: Replica): void {
    let documentCount = 0;
    this.unsubscribe = this.dependencies.transport.subscribeToChanges(
      replica.position.viewer,
      replica.cursor,
      {
        onChanges: (batch) => {
          if (runId !== this.runId) return;
          if (!this.applyBatch(replica, batch)) return this.restartPull({ checksAccess: true });
          documentCount += batch.writes.length + batch.results.length;
          if (documentCount >= MAX_SUBSCRIPTION_DOCUMENT_COUNT) this.restartPull();
        },
        onStale: () => {
          if (runId !== this.runId) return;
          this.hasFailed = true;
          this.isInterrupted = true;
          this.state.reportChange();
        },
        onError: () => this.handleFailure(runId),
      },
    );
  }

  /** Returns false, applying nothing, when `batch` requires a rebuild of the replica. */
  private applyBatch(replica: Replica, batch: ChangeBatch): boolean {
    const { userId } = this.dependencies.session;
    const userWrite = batch.writes.find(
      ({ collection, record }) => collection === 'users' && record.id === userId,
    );
    if (!this.isCompatible(replica, batch.sequence, userWrite?.record as User | undefined)) return false;
    const { isInterrupted } = this;
    this.isInterrupted = false;
    this.hasFailed = false;
    this.load = null;
    this.retryTimer.resetBackoff();
    this.state.applyChangeBatch(replica, batch);
    if (isInterrupted) this.onRecovery();
    return true;
  }

  private listenToUserStatus(runId: number): void {
    if (this.access === 'revoked') return;
    this.unsubscribe = this.dependencies.transport.subscribeToUserStatus(
      (status) => {
        if (runId === this.runId && status !== this.access) this.restartPull();
      },
      () => this.handleFailure(runId),
    );
  }

  private handleFailure(runId: number): void {
    if (runId !== this.runId) return;
    this.cancelRun();
    // The first failure may be a change of access, which the retry's access check reports as such.
    this.hasFailed ||= this.retryTimer.failureCount > 0;
    this.isInterrupted = true;
    this.retryTimer.scheduleRetry(() => this.restartPull({ checksAccess: true }));
    this.state.reportChange();
  }
}
