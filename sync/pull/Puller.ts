import { noop, pick } from 'es-toolkit';

import { RequestError, type AccessState } from '@/domain/operations/protocol';
import { toViewer } from '@/domain/records/visibility';
import { SECOND_MS } from '@/domain/time';
import type { LocalState } from '@/sync/LocalState';
import { needsReplay } from '@/sync/outbox/outboxItem';
import type { ChangeBatch, SyncDependencies, Unsubscribe } from '@/sync/ports';
import { RetryTimer } from '@/sync/RetryTimer';

import { ChangeFeed } from './ChangeFeed';
import type { LoadProgress } from './loadProgress';
import { MIN_PULL_TIMEOUT_MS, ReplicaFetcher } from './ReplicaFetcher';
import { ReplicaUpdater } from './ReplicaUpdater';

/** The age at which a request that was sent during an outage counts as lost, once the link is back. */
const LOST_REQUEST_MS = 3 * SECOND_MS;

/**
 * Decides what to fetch next, one request at a time: the user's access, then the changes that the replica lacks,
 * then its backfill. Triggers only mark what is due, so none of them discards a request that is making progress.
 */
export class Puller {
  access: AccessState = 'active';
  hasFailed = false;
  private needsAccessCheck = false;
  private needsCatchUp = true;
  private needsCursorCheck = false;
  /** True from a failure or a loss of access until the next response, which calls `onRecovery`. */
  private isInterrupted = false;
  private runState: 'new' | 'idle' | 'running' | 'stopped' = 'new';
  private unsubscribeFromStatus: Unsubscribe = noop;
  private readonly retryTimer: RetryTimer;
  private readonly fetcher: ReplicaFetcher;
  private readonly updater: ReplicaUpdater;
  private readonly feed: ChangeFeed;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly onRecovery: () => void,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
    this.fetcher = new ReplicaFetcher(dependencies, state.downloadStorage);
    this.updater = new ReplicaUpdater(state, this.fetcher);
    this.feed = new ChangeFeed(dependencies, {
      onChanges: (batch) => this.handleBatch(batch),
      onDisconnected: () => this.handleDisconnection(),
      onSilence: () => {
        this.needsCursorCheck = true;
        void this.runSteps();
      },
      onCatchUpDue: () => this.restartPull(),
    });
  }

  get progress(): LoadProgress | null {
    return this.updater.progress;
  }

  async startPull(): Promise<void> {
    await this.updater.restoreProgress();
    if (this.runState === 'new') this.runState = 'idle';
    this.state.reportChange();
    this.restartPull();
  }

  restartPull({ resetsConnection = false, checksAccess = false } = {}): void {
    this.needsAccessCheck ||= checksAccess || this.access !== 'active';
    this.needsCatchUp = true;
    this.needsCursorCheck = false;
    this.feed.stopFeed();
    if (resetsConnection) {
      // Whoever resets the connection has restarted the sending too, which `onRecovery` would then repeat.
      this.isInterrupted = false;
      this.feed.needsConnectionReset = true;
      this.retryTimer.resetBackoff();
      if (this.hasFailed) this.fetcher.abortRequestAfter(MIN_PULL_TIMEOUT_MS);
      else if (this.runState === 'idle') this.fetcher.resetMeasuredDuration();
    }
    void this.runSteps();
  }

  /** A push proves the link. After the last one, its effects need not wait for the next poll. */
  handlePushSuccess(): void {
    if (this.hasFailed) this.restartPull({ resetsConnection: true });
    else if (this.feed.isPolling && this.state.outbox.subsets.unacknowledged.size === 0) this.restartPull();
    else if (this.hasUndeliveredResults()) this.feed.expectChanges();
  }

  stopPull(): void {
    this.runState = 'stopped';
    this.feed.stopFeed();
    this.unsubscribeFromStatus();
    this.retryTimer.cancelRetry();
    this.fetcher.abortRequest();
  }

  private hasUndeliveredResults(): boolean {
    const { outbox, replica } = this.state;
    return Array.from(outbox.subsets.acknowledged.values()).some((item) =>
      needsReplay(item, replica?.cursor ?? 0),
    );
  }

  private async runSteps(): Promise<void> {
    if (this.runState !== 'idle') return;
    this.runState = 'running';
    this.retryTimer.cancelRetry();
    if (!this.hasFailed) this.fetcher.resetRequestSize();
    try {
      for (let step = this.startStep(); step; step = this.startStep()) {
        await step;
        this.handleResponse();
      }
    } catch (error) {
      this.handleFailure(error);
    }
    if (this.runState === 'running') this.runState = 'idle';
  }

  /** Returns null when nothing is due. */
  private startStep(): Promise<unknown> | null {
    if (this.runState !== 'running') return null;
    if (this.needsAccessCheck || (this.needsCatchUp && !this.updater.syncPoint)) return this.checkAccess();
    if (this.needsCatchUp) return this.advanceDownload();
    if (this.needsCursorCheck) return this.checkCursor();
    const replica = this.updater.findIncompleteReplica();
    if (!replica) return null;
    return this.updater.advanceBackfill(replica).then((isApplied) => (this.needsAccessCheck ||= !isApplied));
  }

  private async checkAccess(): Promise<void> {
    this.feed.stopFeed();
    const head = await this.fetcher.fetchHead();
    this.access = head.access;
    this.needsAccessCheck = false;
    this.needsCatchUp = head.access === 'active';
    if (head.access !== 'active') return this.updater.clearData();
    const sequence = pick(head, ['sequenceNumber', 'replicaGeneration', 'committedAt']);
    this.updater.planDownload({ viewer: toViewer(head.user), sequence });
  }

  /** Replaces listeners that have fallen behind. Only a reset stops the data that is already on its way to them. */
  private async checkCursor(): Promise<void> {
    const head = await this.fetcher.fetchHead();
    this.needsCursorCheck = false;
    if (head.access === 'active' && head.sequenceNumber === this.updater.syncPoint?.sequence.sequenceNumber)
      return;
    this.restartPull();
    this.dependencies.transport.resetConnection().catch(noop);
  }

  private async advanceDownload(): Promise<void> {
    const outcome = await this.updater.advanceDownload();
    const { syncPoint } = this.updater;
    this.needsAccessCheck ||= outcome === 'checkAccess';
    if (this.runState !== 'running' || this.needsAccessCheck || outcome === 'continue') return;
    this.needsCatchUp = false;
    if (outcome === 'listen' && syncPoint && !this.isLinkNeeded()) this.feed.followChanges(syncPoint);
    else this.feed.schedulePoll();
  }

  /** Returns whether the user's own changes need the bandwidth that starting the listeners would take. */
  private isLinkNeeded(): boolean {
    const items = Array.from(this.state.outbox.subsets.unsynced.values());
    return items.some((item) => item.photos.length > 0 || this.fetcher.isLinkSlow);
  }

  private handleBatch(batch: ChangeBatch): void {
    if (!this.updater.applyBatch(batch)) this.restartPull({ checksAccess: true });
    // The batch may have completed a download, whose backfill is then due.
    else if (!this.retryTimer.isWaiting) void this.runSteps();
    if (this.hasUndeliveredResults()) this.feed.expectChanges();
  }

  private handleResponse(): void {
    if (this.runState !== 'running') return;
    const wasInterrupted = this.isInterrupted;
    if (this.hasFailed) this.feed.recordRecovery();
    this.hasFailed = false;
    this.isInterrupted = this.access !== 'active';
    this.retryTimer.resetBackoff();
    this.unsubscribeFromStatus();
    if (this.access === 'pending' || this.access === 'disabled')
      this.listenToUserStatus((status) => status === this.access || this.restartPull());
    this.state.reportChange();
    if (wasInterrupted && !this.isInterrupted) this.onRecovery();
  }

  /** A listener of one document is the cheapest way to learn that the link is back, and that a request was lost. */
  private handleDisconnection(): void {
    if (!this.hasFailed)
      this.listenToUserStatus(() => {
        this.unsubscribeFromStatus();
        this.retryTimer.resetBackoff();
        this.fetcher.abortRequestAfter(LOST_REQUEST_MS);
        this.restartPull();
        this.onRecovery();
      });
    this.hasFailed = true;
    this.isInterrupted = true;
    this.state.reportChange();
  }

  private listenToUserStatus(onStatus: (status: string | null) => void): void {
    this.unsubscribeFromStatus();
    this.unsubscribeFromStatus = this.dependencies.transport.subscribeToUserStatus(onStatus, () =>
      this.feed.schedulePoll(),
    );
  }

  private handleFailure(error: unknown): void {
    if (this.runState !== 'running') return;
    // The first refusal may be a change of access, which the retry's access check reports as such.
    const isRequestError = error instanceof RequestError;
    if (!isRequestError || this.retryTimer.failureCount > 0) this.handleDisconnection();
    this.needsAccessCheck ||= isRequestError;
    this.isInterrupted = true;
    this.retryTimer.scheduleRetry(() => void this.runSteps());
    this.state.reportChange();
  }
}
