import { isEqual, noop } from 'es-toolkit';

import type { Advertisement } from '@/domain/ble';
import { TaskMutex } from '@/domain/TaskMutex';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { ForegroundSignal } from '@/services/foreground/ForegroundSignal';
import { Emitter } from '@/sync/Emitter';
import type { Clock, Unsubscribe } from '@/sync/ports';

import type { BleBlocker, BleRadio, BleScanner, BleStatus } from './BleScanner';

/** Android fails a sixth start within 30 seconds. */
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31 * SECOND_MS;
/** Android downgrades a long scan without an error, on some versions after 10 minutes. */
const RESTART_INTERVAL_MS = 4 * MINUTE_MS;
/** Lets the next screen take over the scan without spending a start. */
const STOP_DELAY_MS = 2 * SECOND_MS;
const RETRY_DELAY_MS = 7 * SECOND_MS;
/** A start reports no success, so a retry counts as one after this long without an error. */
const RETRY_CONFIRMATION_MS = SECOND_MS;

/** Shares one foreground scan of `radio` between all listeners, within the limits that Android sets. */
export class SharedBleScanner implements BleScanner {
  private readonly statusEmitter = new Emitter();
  private readonly advertisementEmitter = new Emitter<Advertisement>();
  private readonly availabilityMutex = new TaskMutex();
  private status: BleStatus = { availability: 'unknown', scanState: 'stopped' };
  private listenerCount = 0;
  private isRadioScanning = false;
  private recentStartTimes: number[] = [];
  private cancelTimer = noop;
  private accessRequest: Promise<void> | null = null;

  constructor(
    private readonly radio: BleRadio,
    private readonly clock: Clock,
    private readonly foregroundSignal: ForegroundSignal,
  ) {
    radio.subscribeToChanges(() => void this.refreshAvailability());
    foregroundSignal.subscribeToChanges((isForeground) => {
      // The user may have changed a permission in the meantime, so a return reads it before scanning.
      if (isForeground) void this.refreshAvailability();
      else this.updateScan();
    });
    void this.refreshAvailability();
  }

  readonly getStatus = (): BleStatus => this.status;
  readonly subscribeToStatus = this.statusEmitter.addListener;

  subscribeToAdvertisements(listener: (advertisement: Advertisement) => void): Unsubscribe {
    const removeListener = this.advertisementEmitter.addListener(listener);
    this.listenerCount += 1;
    void this.refreshAvailability();
    return () => {
      removeListener();
      this.clock.startTimer(() => {
        this.listenerCount -= 1;
        if (this.listenerCount === 0) this.updateScan();
      }, STOP_DELAY_MS);
    };
  }

  readonly requestAccess = async (): Promise<void> => {
    // Android refuses a second prompt or settings page while one is open, as after a double tap.
    this.accessRequest ??= this.radio
      .requestAccess(this.status.availability)
      .finally(() => (this.accessRequest = null));
    await this.accessRequest;
    await this.refreshAvailability();
  };

  private refreshAvailability(): Promise<void> {
    return this.availabilityMutex.runTask(async () => {
      let availability = await this.radio.readAvailability();
      if (availability === 'undetermined' && this.isScanRequested()) {
        await this.radio.requestAccess(availability);
        availability = await this.radio.readAvailability();
      }
      this.setStatus({ availability });
      this.updateScan();
    });
  }

  private isScanRequested(): boolean {
    return this.listenerCount > 0 && this.foregroundSignal.isForeground();
  }

  private updateScan(): void {
    if (this.isScanRequested() && this.status.availability === 'ready') {
      if (!this.isRadioScanning) this.startScan();
    } else {
      this.stopScan();
      this.setStatus({ scanState: 'stopped' });
    }
  }

  private startScan(): void {
    this.stopScan();
    const now = this.clock.getTime();
    this.recentStartTimes = this.recentStartTimes.filter(
      (time) => time <= now && now - time < START_WINDOW_MS,
    );
    const [oldestStartTime = now] = this.recentStartTimes;
    const isRetry = this.status.scanState === 'failed';
    if (this.recentStartTimes.length >= MAX_START_COUNT) {
      if (!isRetry) this.setStatus({ scanState: 'stopped' });
      this.setTimer(() => this.updateScan(), oldestStartTime + START_WINDOW_MS - now);
      return;
    }
    this.recentStartTimes.push(now);
    this.isRadioScanning = true;
    if (isRetry) this.setTimer(() => this.confirmScan(), RETRY_CONFIRMATION_MS);
    else this.confirmScan();
    this.radio.startScan(
      (advertisement) => this.handleAdvertisement(advertisement),
      (blocker) => this.handleScanError(blocker),
    );
  }

  private confirmScan(): void {
    this.setTimer(() => this.startScan(), RESTART_INTERVAL_MS);
    this.setStatus({ scanState: 'scanning' });
  }

  private stopScan(): void {
    this.cancelTimer();
    if (this.isRadioScanning) this.radio.stopScan();
    this.isRadioScanning = false;
  }

  /** No timer runs in Android's background, so there an advertisement is the event that ends the scan. */
  private handleAdvertisement(advertisement: Advertisement): void {
    if (this.foregroundSignal.isForeground()) this.advertisementEmitter.emitEvent(advertisement);
    else this.updateScan();
  }

  private handleScanError(blocker: BleBlocker | null): void {
    this.stopScan();
    this.setStatus(blocker ? { availability: blocker, scanState: 'stopped' } : { scanState: 'failed' });
    this.setTimer(() => void this.refreshAvailability(), RETRY_DELAY_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.clock.startTimer(callback, delayMs);
  }

  private setStatus(changes: Partial<BleStatus>): void {
    const status = { ...this.status, ...changes };
    if (isEqual(status, this.status)) return;
    this.status = status;
    this.statusEmitter.emitEvent();
  }
}
