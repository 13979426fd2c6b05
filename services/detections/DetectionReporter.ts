import { noop } from 'es-toolkit';

import type { Coordinates } from '@/domain/detections/coordinates';
import { MAX_DETECTION_COUNT, type Detection, type LocatedDetection } from '@/domain/detections/operations';
import type { Timestamp } from '@/domain/records/types';
import type { OperationPayload } from '@/domain/registry/operations';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Clock, KeyValueStore, Unsubscribe } from '@/sync/ports';

export const REPORT_INTERVAL_MS = 15 * MINUTE_MS;
export const BATCH_DELAY_MS = 3 * SECOND_MS;
/** How long a batch waits for its position before it is submitted without one. */
export const MAX_BATCH_DELAY_MS = 20 * SECOND_MS;
const STORAGE_KEY = 'detections/1/reports';

export interface DetectionDependencies {
  clock: Clock;
  keyValueStore: KeyValueStore;
  isForeground(): boolean;
  subscribeToBackground(onBackground: () => void): Unsubscribe;
  isCaptureEnabled(): boolean;
  /** May show the permission prompt. Resolves to null when permission is denied. */
  getCoordinates(): Promise<Coordinates | null>;
  submitDetections(payload: OperationPayload<'recordDetections'>): Promise<unknown>;
}

interface ToolReport {
  reportedAt: Timestamp;
  hasBatteryLevel: boolean;
}

interface Batch {
  detectionsByToolId: Map<string, Detection & { isBatteryUpdate: boolean }>;
  coordinates: Coordinates | null;
  subscriptions: Unsubscribe[];
}

/** Turns scans and tag hits into batched `recordDetections` operations, one per tool and interval. */
export class DetectionReporter {
  /** Stored, so that the interval also holds across a restart. */
  private reportsByToolId = new Map<string, ToolReport>();
  private loadPromise: Promise<void> | null;
  private batch: Batch | null = null;
  private hold: { batches: Batch[]; releasePromise: Promise<void> } | null = null;

  constructor(private readonly dependencies: DetectionDependencies) {
    // Without the stored reports, a tool is at worst reported once more.
    this.loadPromise = this.loadReports()
      .catch(noop)
      .finally(() => (this.loadPromise = null));
  }

  /** Returns at once and never throws. A repeat within the interval costs one map lookup. */
  readonly reportDetection = (detection: Detection): void => {
    if (!this.dependencies.isForeground()) return;
    if (this.loadPromise) void this.loadPromise.then(() => this.reportDetection(detection));
    else this.addDetection(detection);
  };

  /** Holds back new batches until the returned function is called, so that a count can take their detections. */
  holdBatches(): Unsubscribe {
    let releaseBatches: () => void;
    const hold = { batches: [], releasePromise: new Promise<void>((resolve) => (releaseBatches = resolve)) };
    this.hold = hold;
    this.batch = null;
    return () => {
      if (this.hold === hold) this.hold = null;
      releaseBatches();
    };
  }

  /** Removes the held detections of `toolIds`, and returns each tool's latest sighting and battery level as one. */
  takeHeldDetections(toolIds: ReadonlySet<string>): Map<string, LocatedDetection> {
    const takenDetections = new Map<string, LocatedDetection>();
    for (const { detectionsByToolId, coordinates } of this.hold?.batches ?? []) {
      for (const [toolId, detection] of detectionsByToolId) {
        if (!toolIds.has(toolId)) continue;
        detectionsByToolId.delete(toolId);
        const previous = takenDetections.get(toolId);
        takenDetections.set(toolId, {
          ...(detection.isBatteryUpdate && previous ? previous : { ...detection, coordinates }),
          batteryMillivolts: detection.batteryMillivolts ?? previous?.batteryMillivolts,
        });
      }
    }
    return takenDetections;
  }

  private async loadReports(): Promise<void> {
    const [json] = await this.dependencies.keyValueStore.getValues([STORAGE_KEY]);
    this.reportsByToolId = new Map(JSON.parse(json ?? '[]'));
  }

  /** The absolute difference also expires a report after the phone's clock was set back. */
  private isRecent(report: ToolReport): boolean {
    return Math.abs(this.dependencies.clock.getTime() - report.reportedAt) < REPORT_INTERVAL_MS;
  }

  private addDetection({ toolId, batteryMillivolts }: Detection): void {
    const report = this.reportsByToolId.get(toolId);
    const recentReport = report && this.isRecent(report) ? report : null;
    if (recentReport && (recentReport.hasBatteryLevel || !batteryMillivolts)) return;
    this.reportsByToolId.set(toolId, {
      reportedAt: recentReport?.reportedAt ?? this.dependencies.clock.getTime(),
      hasBatteryLevel: !!batteryMillivolts,
    });
    const batch = (this.batch ??= this.openBatch());
    batch.detectionsByToolId.set(toolId, {
      toolId,
      batteryMillivolts: batteryMillivolts || null,
      isBatteryUpdate: batch.detectionsByToolId.get(toolId)?.isBatteryUpdate ?? recentReport !== null,
    });
    if (batch.detectionsByToolId.size >= MAX_DETECTION_COUNT) this.batch = null;
  }

  private openBatch(): Batch {
    const { clock, subscribeToBackground } = this.dependencies;
    const batch: Batch = { detectionsByToolId: new Map(), coordinates: null, subscriptions: [] };
    function waitForEvent(subscribe: (callback: () => void) => Unsubscribe): Promise<void> {
      return new Promise((resolve) => batch.subscriptions.push(subscribe(resolve)));
    }
    const { hold } = this;
    hold?.batches.push(batch);
    // A suspended app could resume elsewhere, so the batch closes as soon as the app leaves the foreground.
    void Promise.race([
      Promise.all([
        this.locateBatch(batch),
        waitForEvent((callback) => clock.startTimer(callback, BATCH_DELAY_MS)),
      ]),
      waitForEvent((callback) => clock.startTimer(callback, MAX_BATCH_DELAY_MS)),
      waitForEvent(subscribeToBackground),
    ]).then(async () => {
      if (this.batch === batch) this.batch = null;
      for (const unsubscribe of batch.subscriptions.splice(0)) unsubscribe();
      await hold?.releasePromise;
      await this.submitBatch(batch);
    });
    return batch;
  }

  private async locateBatch(batch: Batch): Promise<void> {
    if (!this.dependencies.isCaptureEnabled()) return;
    const coordinates = await this.dependencies.getCoordinates().catch(() => null);
    const isOpen = batch.subscriptions.length > 0;
    if (isOpen) batch.coordinates = coordinates;
  }

  private async submitBatch(batch: Batch): Promise<void> {
    const detections = Array.from(batch.detectionsByToolId.values());
    try {
      if (detections.length > 0)
        await this.dependencies.submitDetections({ detections, coordinates: batch.coordinates });
    } catch {
      // The next detection of each tool tries again.
      for (const { toolId } of detections) this.reportsByToolId.delete(toolId);
    }
    await this.saveReports().catch(noop);
  }

  private saveReports(): Promise<void> {
    const recentReports = Array.from(this.reportsByToolId).filter(([, report]) => this.isRecent(report));
    this.reportsByToolId = new Map(recentReports);
    return this.dependencies.keyValueStore.setValues([[STORAGE_KEY, JSON.stringify(recentReports)]]);
  }
}
