import { minBy } from 'es-toolkit';

import { createFailure, OperationError, type Failure } from '@/domain/operations/errors';
import { SECOND_MS } from '@/domain/time';
import type { SyncDependencies } from '@/sync/ports';
import { RetryTimer } from '@/sync/RetryTimer';

import { AdaptiveTimeout } from './AdaptiveTimeout';
import type { MediaOptions } from './mediaPorts';

/** A job goes before earlier ones when they have this many times its bytes left. */
const PREEMPTION_RATIO = 4;
/** Jobs run in parallel only while they finish this fast, so that on a weak link one request competes with sync. */
const FAST_JOB_MS = SECOND_MS;
/** A single failure is common and its retry follows within a second, so it is not reported. */
const MIN_REPORTED_FAILURE_COUNT = 2;

export interface MediaJob {
  /** Ranks the job until it reports its progress. */
  estimatedBytes: number;
  /** Lower values go first. Null means done or no longer needed, and removes the job after its part in flight. */
  getPriority(): number | null;
  /** A rejected attempt is repeated with backoff. */
  runAttempt(options: Required<MediaOptions>): Promise<void>;
}

interface QueueEntry {
  key: string;
  job: MediaJob;
  remainingBytes: number | null;
  hasFailed: boolean;
}

export function isPermanentMediaError(error: unknown): error is OperationError {
  return (
    error instanceof OperationError && !['server_unreachable', 'rate_limited'].includes(error.failure.code)
  );
}

function getRemainingBytes({ job, remainingBytes }: QueueEntry): number {
  return remainingBytes ?? job.estimatedBytes;
}

/** Returns the entries whose value is at most `ratio` times the lowest one. */
function filterLowest(entries: QueueEntry[], getValue: (entry: QueueEntry) => number, ratio = 1) {
  const lowestEntry = minBy(entries, getValue);
  return lowestEntry ? entries.filter((entry) => getValue(entry) <= ratio * getValue(lowestEntry)) : [];
}

/** Runs resumable uploads or downloads, each at most once at a time. No large or failing one blocks another. */
export class MediaQueue {
  /** Why attempts keep failing without progress, otherwise null. */
  failure: Failure | null = null;
  private readonly entriesByKey = new Map<string, QueueEntry>();
  private readonly controllersByEntry = new Map<QueueEntry, AbortController>();
  private readonly retryTimer: RetryTimer;
  private readonly partTimeout: AdaptiveTimeout;
  private parallelCount = 1;
  private failureCount = 0;
  /** True from a timeout until the next response or `retryNow`. */
  private isLinkSilent = false;
  private isStopped = false;

  constructor(
    private readonly dependencies: Pick<SyncDependencies, 'clock' | 'getRandomFraction'>,
    private readonly maxParallelCount: number,
    private readonly onFailureChange: () => void,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
    this.partTimeout = new AdaptiveTimeout(dependencies);
  }

  hasJob(key: string): boolean {
    return this.entriesByKey.has(key);
  }

  addJob(key: string, job: MediaJob): void {
    this.entriesByKey.set(key, { key, job, remainingBytes: null, hasFailed: false });
    this.startAttempts();
  }

  /** Skips the backoff. An attempt in flight continues, unless it was sent into a silent link. */
  retryNow(): void {
    if (this.isLinkSilent) this.abortAttempts();
    this.isLinkSilent = false;
    this.retryTimer.resetBackoff();
    this.startAttempts();
  }

  stopJobs(): void {
    this.isStopped = true;
    this.retryTimer.cancelRetry();
    this.abortAttempts();
  }

  /** Removes the jobs that have no priority any more, and starts as many of the others as the link allows. */
  startAttempts(): void {
    if (this.isStopped) return;
    for (const { key, job } of this.listIdleEntries()) {
      if (job.getPriority() === null) this.entriesByKey.delete(key);
    }
    if (this.entriesByKey.size === 0) return this.clearFailures();
    while (!this.retryTimer.isWaiting && this.controllersByEntry.size < this.parallelCount) {
      const entry = this.selectEntry();
      if (!entry) return;
      void this.runAttempt(entry);
    }
  }

  private abortAttempts(): void {
    for (const controller of this.controllersByEntry.values()) controller.abort();
  }

  private listIdleEntries(activeEntry?: QueueEntry): QueueEntry[] {
    return Array.from(this.entriesByKey.values()).filter(
      (entry) => entry === activeEntry || !this.controllersByEntry.has(entry),
    );
  }

  /** Selects the job of the next request, from the idle ones and `activeEntry`. */
  private selectEntry(activeEntry?: QueueEntry): QueueEntry | undefined {
    let entries = this.listIdleEntries(activeEntry).filter(({ job }) => job.getPriority() !== null);
    entries = filterLowest(entries, ({ hasFailed }) => Number(hasFailed));
    entries = filterLowest(entries, ({ job }) => job.getPriority() ?? 0);
    return filterLowest(entries, getRemainingBytes, PREEMPTION_RATIO)[0];
  }

  private async runAttempt(entry: QueueEntry): Promise<void> {
    const { clock } = this.dependencies;
    const controller = new AbortController();
    const startTime = clock.getTime();
    const isSlow = () => clock.getTime() - startTime > FAST_JOB_MS;
    const failAttempt = (error?: unknown) => {
      if (!controller.signal.aborted) this.recordFailure(entry, error);
      controller.abort();
    };
    const handleTimeout = () => {
      // The timeout has already spaced the attempts.
      this.retryTimer.resetBackoff();
      this.isLinkSilent = true;
      failAttempt();
    };
    let stopTimer = this.partTimeout.startTimer(handleTimeout);
    const onProgress = (remainingBytes: number) => {
      stopTimer();
      stopTimer = this.partTimeout.startTimer(handleTimeout);
      this.isLinkSilent = false;
      if (remainingBytes < (entry.remainingBytes ?? 0)) this.clearFailures();
      entry.remainingBytes = remainingBytes;
      if (isSlow()) this.parallelCount = 1;
      if (this.controllersByEntry.size > this.parallelCount || this.selectEntry(entry) !== entry)
        controller.abort();
    };
    this.controllersByEntry.set(entry, controller);
    try {
      await entry.job.runAttempt({ signal: controller.signal, onProgress });
      this.parallelCount = isSlow() ? 1 : Math.min(this.parallelCount + 1, this.maxParallelCount);
      this.clearFailures();
    } catch (error) {
      failAttempt(error);
    }
    stopTimer(controller.signal.aborted);
    this.controllersByEntry.delete(entry);
    this.startAttempts();
  }

  /** Failing jobs take turns, because the cause can be the link or one file. */
  private recordFailure(failedEntry: QueueEntry, error: unknown): void {
    const entries = Array.from(this.entriesByKey.values());
    failedEntry.hasFailed = true;
    if (entries.every(({ hasFailed }) => hasFailed)) for (const entry of entries) entry.hasFailed = false;
    this.parallelCount = 1;
    if (this.retryTimer.isWaiting) return;
    this.retryTimer.scheduleRetry(() => this.startAttempts());
    if (++this.failureCount < MIN_REPORTED_FAILURE_COUNT) return;
    this.failure = error instanceof OperationError ? error.failure : createFailure('server_unreachable');
    this.onFailureChange();
  }

  private clearFailures(): void {
    for (const entry of this.entriesByKey.values()) entry.hasFailed = false;
    this.retryTimer.resetBackoff();
    this.failureCount = 0;
    this.isLinkSilent = false;
    if (!this.failure) return;
    this.failure = null;
    this.onFailureChange();
  }
}
