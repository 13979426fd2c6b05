import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';

import { EDDYSTONE_SERVICE_UUID, parseAdvertisement, type Advertisement } from './index';
import { addSignalSample, type TagSignal } from './tagSignal';

/** Three intervals of the slowest supported tag, and a margin. */
export const SIGNAL_RETENTION_MS = 35 * SECOND_MS;

interface DeviceState {
  /** The last UID frame as received. A tag repeats it unchanged, so it is decoded only once. */
  uidFrame: string | null;
  bleTagId: string | null;
  batteryMillivolts: number | null;
  heardAt: Timestamp;
}

/** Turns raw advertisements into one smoothed signal per tag. It retains only what it heard recently. */
export class TagTracker {
  private readonly signalsByTagId = new Map<string, TagSignal>();
  /** A TLM frame has no identity, so the device's ID joins it to the UID frames. */
  private readonly devicesById = new Map<string, DeviceState>();

  addAdvertisement(advertisement: Advertisement, now: Timestamp): void {
    const device = this.updateDevice(advertisement, now);
    if (!device?.bleTagId) return;
    const { bleTagId, batteryMillivolts } = device;
    const sample = { bleTagId, batteryMillivolts, rssi: advertisement.rssi, heardAt: now };
    this.signalsByTagId.set(bleTagId, addSignalSample(this.signalsByTagId.get(bleTagId), sample));
  }

  /** Lists the tags heard within `SIGNAL_RETENTION_MS` before `now`, and forgets all older ones. */
  listSignals(now: Timestamp): TagSignal[] {
    for (const entries of [this.signalsByTagId, this.devicesById]) {
      entries.forEach(({ heardAt }, key) => now - heardAt > SIGNAL_RETENTION_MS && entries.delete(key));
    }
    return Array.from(this.signalsByTagId.values());
  }

  private updateDevice(advertisement: Advertisement, now: Timestamp): DeviceState | null {
    const frame = advertisement.serviceData?.[EDDYSTONE_SERVICE_UUID];
    if (!frame) return null;
    const previous = this.devicesById.get(advertisement.id);
    if (previous?.uidFrame === frame) {
      previous.heardAt = now;
      return previous;
    }
    const { bleTagId, batteryMillivolts } = parseAdvertisement(advertisement);
    if (bleTagId === null && batteryMillivolts === null) return null;
    const device = {
      uidFrame: bleTagId ? frame : (previous?.uidFrame ?? null),
      bleTagId: bleTagId ?? previous?.bleTagId ?? null,
      batteryMillivolts: batteryMillivolts ?? previous?.batteryMillivolts ?? null,
      heardAt: now,
    };
    this.devicesById.set(advertisement.id, device);
    return device;
  }
}
