import { noop } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { ChangeBatch, SyncDependencies, Unsubscribe } from '@/sync/ports';

import type { SyncPoint } from './syncPoint';

export const CHANGE_POLL_INTERVAL_MS = 5 * SECOND_MS;
export const SILENCE_INTERVAL_MS = 30 * SECOND_MS;
/** The time that listeners get to deliver their first batch, or a commit that is known to exist. */
const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
/** A link that has come back twice within this time is unstable. */
const INSTABILITY_WINDOW_MS = 3 * MINUTE_MS;

interface ChangeFeedObserver {
  onChanges(batch: ChangeBatch): void;
  /** A subscription that worked has lost its connection. `onCatchUpDue` follows. */
  onDisconnected(): void;
  /** No batch has come for a while. The company is quiet, or the listeners are stuck on a backlog or a dead socket. */
  onSilence(): void;
  /** The feed has stopped, and the next changes must be fetched as pages. */
  onCatchUpDue(): void;
}

/**
 * Follows the commits after a catch-up. A subscription ends at its first interruption, because on recovery it
 * would fetch its whole backlog at once, and again after each further one. The feed polls where listeners do not
 * work, and on an unstable link, which starting them again and again would fill.
 */
export class ChangeFeed {
  /** The SDK's connection may have been cut silently, or be waiting out a backoff of up to a minute. */
  needsConnectionReset = false;
  isPolling = false;
  private cancelFeed: Unsubscribe = noop;
  private shortenSilenceTimer: () => void = noop;
  private recoveryTimes: [previous: number, latest: number] = [-Infinity, -Infinity];

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly observer: ChangeFeedObserver,
  ) {}

  recordRecovery(): void {
    this.recoveryTimes = [this.recoveryTimes[1], this.dependencies.clock.getTime()];
  }

  followChanges(syncPoint: SyncPoint): void {
    const elapsedMs = Math.abs(this.dependencies.clock.getTime() - this.recoveryTimes[0]);
    if (elapsedMs < INSTABILITY_WINDOW_MS) this.schedulePoll();
    else this.startListening(syncPoint);
  }

  expectChanges(): void {
    this.shortenSilenceTimer();
  }

  schedulePoll(): void {
    this.stopFeed();
    this.isPolling = true;
    this.cancelFeed = this.dependencies.clock.startTimer(this.observer.onCatchUpDue, CHANGE_POLL_INTERVAL_MS);
  }

  stopFeed(): void {
    this.cancelFeed();
    this.cancelFeed = noop;
    this.shortenSilenceTimer = noop;
    this.isPolling = false;
  }

  private startListening({ viewer, sequence }: SyncPoint): void {
    const { transport, clock } = this.dependencies;
    let unsubscribe: Unsubscribe = noop;
    let cancelSilenceTimer = noop;
    let isActive = true;
    let hasDelivered = false;
    this.stopFeed();
    this.cancelFeed = () => {
      isActive = false;
      cancelSilenceTimer();
      unsubscribe();
    };

    const restartSilenceTimer = (delayMs = SILENCE_INTERVAL_MS) => {
      cancelSilenceTimer();
      // Further pushes must not postpone a timer that is already short.
      this.shortenSilenceTimer =
        delayMs > DELIVERY_TIMEOUT_MS ? () => restartSilenceTimer(DELIVERY_TIMEOUT_MS) : noop;
      cancelSilenceTimer = clock.startTimer(() => {
        restartSilenceTimer();
        this.observer.onSilence();
      }, delayMs);
    };
    const handleEnd = (isDisconnected: boolean) => {
      if (!isActive) return;
      this.stopFeed();
      this.needsConnectionReset ||= isDisconnected;
      if (!hasDelivered) return this.schedulePoll();
      if (isDisconnected) this.observer.onDisconnected();
      this.observer.onCatchUpDue();
    };
    const subscribeToChanges = () => {
      if (!isActive) return;
      restartSilenceTimer(DELIVERY_TIMEOUT_MS);
      unsubscribe = transport.subscribeToChanges(viewer, sequence.sequenceNumber, {
        onChanges: (batch) => {
          if (!isActive) return;
          hasDelivered = true;
          restartSilenceTimer();
          this.observer.onChanges(batch);
        },
        onStale: () => handleEnd(true),
        onError: () => handleEnd(false),
      });
      if (!isActive) unsubscribe();
    };
    const connection = this.needsConnectionReset ? transport.resetConnection() : Promise.resolve();
    this.needsConnectionReset = false;
    connection.then(subscribeToChanges).catch(() => handleEnd(true));
  }
}
