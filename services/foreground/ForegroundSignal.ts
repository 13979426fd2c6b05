import { noop } from 'es-toolkit';
import type { AppStateStatic } from 'react-native';

import type { Timestamp } from '@/domain/records/types';
import { Emitter } from '@/sync/Emitter';
import type { Clock } from '@/sync/ports';

/** Android pauses the activity to deliver an NFC intent: it reports `background`, the URL, then `active`. */
const ANDROID_GRACE_PERIOD_MS = 1500;

/**
 * Whether the user is in the app. That includes the `inactive` state of iOS, as under a system prompt, and a
 * pause within Android's grace period.
 *
 * Android runs no timers while paused. `isForeground` is correct all the same, but listeners may learn of an
 * absence only when it ends. Work that must not wait for that belongs in `subscribeToPause`.
 */
export class ForegroundSignal {
  private readonly changeEmitter = new Emitter<boolean>();
  private readonly pauseEmitter = new Emitter();
  private readonly gracePeriodMs: number;
  private reportedValue: boolean;
  private pausedAt: Timestamp | null = null;
  private cancelTimer = noop;

  constructor(
    appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
    private readonly clock: Clock,
    platformName: string,
  ) {
    this.gracePeriodMs = platformName === 'android' ? ANDROID_GRACE_PERIOD_MS : 0;
    this.reportedValue = appState.currentState !== 'background';
    appState.addEventListener('change', (state) =>
      state === 'background' ? this.handlePause() : this.handleResume(),
    );
  }

  readonly isForeground = (): boolean =>
    this.reportedValue &&
    (this.pausedAt === null || Math.abs(this.clock.getTime() - this.pausedAt) < this.gracePeriodMs);

  /** Returns the present time, or during a pause the time at which it began. */
  readonly getLastActiveTime = (): Timestamp => this.pausedAt ?? this.clock.getTime();
  readonly subscribeToChanges = this.changeEmitter.addListener;
  /** Reports every pause at once, also one that ends within the grace period. */
  readonly subscribeToPause = this.pauseEmitter.addListener;

  /** Calls `callback` now, or when the app next enters the foreground. */
  runInForeground(callback: () => void): void {
    if (this.isForeground()) return callback();
    const unsubscribe = this.subscribeToChanges((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      callback();
    });
  }

  private handlePause(): void {
    this.pausedAt ??= this.clock.getTime();
    this.pauseEmitter.emitEvent();
    this.reportValue(this.isForeground());
    this.scheduleReport(false, this.gracePeriodMs);
  }

  private handleResume(): void {
    this.reportValue(this.isForeground());
    this.pausedAt = null;
    // React would merge a departure and a return that are reported in the same task.
    this.scheduleReport(true, 0);
  }

  private scheduleReport(value: boolean, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.clock.startTimer(() => this.reportValue(value), delayMs);
  }

  private reportValue(value: boolean): void {
    if (value === this.reportedValue) return;
    this.reportedValue = value;
    this.changeEmitter.emitEvent(value);
  }
}
