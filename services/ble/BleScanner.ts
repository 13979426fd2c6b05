import type { Advertisement } from '@/domain/ble';
import type { Unsubscribe } from '@/sync/ports';

/** What keeps the phone from scanning until the user changes it. */
export const BLE_BLOCKERS = ['off', 'denied', 'location_off', 'unsupported'] as const;
export type BleBlocker = (typeof BLE_BLOCKERS)[number];

/** `undetermined` means that the user has not been asked for permission. */
export type BleAvailability = 'unknown' | 'undetermined' | 'ready' | BleBlocker;

export interface BleStatus {
  availability: BleAvailability;
  /** `failed` lasts until a retry has run without an error. */
  scanState: 'stopped' | 'scanning' | 'failed';
}

export interface BleScanner {
  getStatus(): BleStatus;
  /** Never shows a permission prompt. */
  subscribeToStatus(listener: () => void): Unsubscribe;
  /** Scans while there is a listener and the app is in the foreground. The first scan asks for permission. */
  subscribeToAdvertisements(listener: (advertisement: Advertisement) => void): Unsubscribe;
  /** Shows the prompt or the settings page that removes the current blocker. */
  requestAccess(): Promise<void>;
}

/** One phone's Bluetooth adapter, which runs one scan at a time. */
export interface BleRadio {
  /** Never shows a permission prompt. */
  readAvailability(): Promise<BleAvailability>;
  /** Reports that `readAvailability` may have a new result. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  requestAccess(availability: BleAvailability): Promise<void>;
  /** The scan has ended when it calls `onError`. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (blocker: BleBlocker | null) => void,
  ): void;
  stopScan(): void;
}

export function getBleBlocker({ availability }: BleStatus): BleBlocker | null {
  return BLE_BLOCKERS.find((blocker) => blocker === availability) ?? null;
}
