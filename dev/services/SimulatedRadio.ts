import { noop } from 'es-toolkit';

import type { Advertisement, AdvertisementPayload } from '@/domain/ble';
import type { BleAvailability, BleBlocker, BleRadio } from '@/services/ble/BleScanner';
import { Emitter } from '@/sync/Emitter';
import type { Clock } from '@/sync/ports';

import { createTlmPayload, createUidPayload, UNRELATED_PAYLOADS } from './advertisementFrames';

const TICK_INTERVAL_MS = 100;
const RSSI_AT_ONE_METER = -59;
const INDOOR_PATH_LOSS_EXPONENT = 2.4;
const NOISE_DEVIATION_DB = 4;
const RECEIVER_SENSITIVITY = -100;
/** Every fourth frame of a tag is telemetry. */
const TLM_FRAME_PERIOD = 4;
const ADDRESS_ROTATION_INTERVAL_MS = 15_000;

export interface SimulatedBeacon {
  bleTagId: string;
  /** Beyond about 50 m, a beacon is not heard. */
  distanceMeters: number;
  intervalMs: number;
  batteryMillivolts: number;
}

interface RadioOptions {
  lossRate?: number;
  unrelatedDeviceCount?: number;
}

/** A Bluetooth adapter among beacons and unrelated devices. It emits raw advertisements, with noise and loss. */
export class SimulatedRadio implements BleRadio {
  private readonly changeEmitter = new Emitter();
  readonly subscribeToChanges = this.changeEmitter.addListener;
  private availability: BleAvailability = 'ready';
  private beacons: readonly SimulatedBeacon[] = [];
  private transmitters: { beacon: SimulatedBeacon; uid: AdvertisementPayload; tlm: AdvertisementPayload }[] =
    [];
  private isFailing = false;
  private cancelTick = noop;

  constructor(
    private readonly clock: Clock,
    private readonly getRandomFraction: () => number,
    private readonly options: RadioOptions = {},
  ) {}

  readonly getAvailability = () => this.availability;
  readonly getIsFailing = () => this.isFailing;
  readonly listBeacons = () => this.beacons;

  readonly setAvailability = (availability: BleAvailability): void => {
    this.availability = availability;
    this.changeEmitter.emitEvent();
  };

  /** Makes every scan end with an error. */
  readonly setIsFailing = (isFailing: boolean): void => {
    this.isFailing = isFailing;
    this.changeEmitter.emitEvent();
  };

  setBeacons(beacons: readonly (Pick<SimulatedBeacon, 'bleTagId'> & Partial<SimulatedBeacon>)[]): void {
    this.beacons = beacons.map((beacon) => ({
      distanceMeters: 3,
      intervalMs: 300,
      batteryMillivolts: 3010,
      ...beacon,
    }));
    this.transmitters = this.beacons.map((beacon, index) => ({
      beacon,
      uid: createUidPayload(beacon.bleTagId, index % 2 === 0),
      tlm: createTlmPayload(beacon.batteryMillivolts),
    }));
    this.changeEmitter.emitEvent();
  }

  setDistance(bleTagId: string, distanceMeters: number): void {
    this.setBeacons(
      this.beacons.map((beacon) => (beacon.bleTagId === bleTagId ? { ...beacon, distanceMeters } : beacon)),
    );
  }

  async readAvailability(): Promise<BleAvailability> {
    return this.availability;
  }

  /** Acts as a user who grants the permission or flips the switch in the settings. */
  async requestAccess(): Promise<void> {
    if (this.availability !== 'unsupported') this.setAvailability('ready');
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (blocker: BleBlocker | null) => void,
  ): void {
    let previousTime = this.clock.getTime();
    const runTick = (): void => {
      if (this.isFailing) return onError(null);
      this.cancelTick = this.clock.startTimer(runTick, TICK_INTERVAL_MS);
      const now = this.clock.getTime();
      this.emitAdvertisements(previousTime, now, onAdvertisement);
      previousTime = now;
    };
    this.cancelTick = this.clock.startTimer(runTick, TICK_INTERVAL_MS);
  }

  stopScan(): void {
    this.cancelTick();
  }

  private emitAdvertisements(
    previousTime: number,
    now: number,
    onAdvertisement: (advertisement: Advertisement) => void,
  ): void {
    const { lossRate = 0.15, unrelatedDeviceCount = 5 } = this.options;
    const transmitPayload = (id: string, payload: AdvertisementPayload, distanceMeters: number): void => {
      const rssi = this.sampleRssi(distanceMeters);
      if (rssi >= RECEIVER_SENSITIVITY && this.getRandomFraction() >= lossRate)
        onAdvertisement({ id, rssi, ...payload });
    };

    this.transmitters.forEach(({ beacon, uid, tlm }, index) => {
      const phaseMs = index * 7 * TICK_INTERVAL_MS;
      const frameIndex = Math.floor((now + phaseMs) / beacon.intervalMs);
      if (frameIndex === Math.floor((previousTime + phaseMs) / beacon.intervalMs)) return;
      transmitPayload(
        `beacon-${beacon.bleTagId}`,
        frameIndex % TLM_FRAME_PERIOD === 0 ? tlm : uid,
        beacon.distanceMeters,
      );
    });

    // Telemetry without a UID frame is what an Eddystone-URL beacon sends between its own frames.
    const payloads = [...Object.values(UNRELATED_PAYLOADS), createTlmPayload(2900)];
    for (let index = 0; index < unrelatedDeviceCount; index += 1) {
      const address = `device-${index}-${Math.floor(now / ADDRESS_ROTATION_INTERVAL_MS)}`;
      transmitPayload(
        address,
        payloads[index % payloads.length] ?? UNRELATED_PAYLOADS.phone,
        1 + (index % 8),
      );
    }
  }

  /** The log-distance model, with approximately normal noise. */
  private sampleRssi(distanceMeters: number): number {
    const noise = (this.getRandomFraction() + this.getRandomFraction() + this.getRandomFraction() - 1.5) * 2;
    return Math.round(
      RSSI_AT_ONE_METER -
        10 * INDOOR_PATH_LOSS_EXPONENT * Math.log10(distanceMeters) +
        noise * NOISE_DEVIATION_DB,
    );
  }
}
