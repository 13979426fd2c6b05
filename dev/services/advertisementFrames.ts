import { fromByteArray } from 'base64-js';

import {
  EDDYSTONE_SERVICE_UUID,
  TLM_FRAME_TYPE,
  UID_FRAME_TYPE,
  type AdvertisementPayload,
} from '@/domain/ble';

const URL_FRAME_TYPE = 0x10;
/** -18 dBm at 0 m, as a signed byte. */
const CALIBRATED_POWER = 0xee;
const APPLE_COMPANY_ID = [0x4c, 0x00];

export function createEddystonePayload(frame: ArrayLike<number>): AdvertisementPayload {
  return {
    serviceData: { [EDDYSTONE_SERVICE_UUID]: fromByteArray(Uint8Array.from(frame)) },
    manufacturerData: null,
  };
}

function createApplePayload(bytes: number[]): AdvertisementPayload {
  return {
    serviceData: null,
    manufacturerData: fromByteArray(Uint8Array.from([...APPLE_COMPANY_ID, ...bytes])),
  };
}

export function createUidPayload(bleTagId: string, hasReservedBytes = true): AdvertisementPayload {
  const idBytes = (bleTagId.match(/../g) ?? []).map((digits) => parseInt(digits, 16));
  return createEddystonePayload([
    UID_FRAME_TYPE,
    CALIBRATED_POWER,
    ...idBytes,
    ...(hasReservedBytes ? [0, 0] : []),
  ]);
}

export function createTlmPayload(batteryMillivolts: number): AdvertisementPayload {
  const frame = new DataView(new ArrayBuffer(14));
  frame.setUint8(0, TLM_FRAME_TYPE);
  frame.setUint16(2, batteryMillivolts);
  frame.setInt16(4, 21.5 * 256);
  return createEddystonePayload(new Uint8Array(frame.buffer));
}

/** What devices other than tags send. */
export const UNRELATED_PAYLOADS = {
  phone: createApplePayload([0x10, 0x05, 0x03, 0x18, 0x51, 0x7a, 0x26]),
  tracker: createApplePayload([0x12, 0x02, 0x00, 0x01]),
  iBeacon: createApplePayload([0x02, 0x15, ...new Array<number>(20).fill(0x3c), 0xc5]),
  earbuds: { serviceData: { '0000fe2c-0000-1000-8000-00805f9b34fb': 'ESIz' }, manufacturerData: null },
  eddystoneUrl: createEddystonePayload([
    URL_FRAME_TYPE,
    CALIBRATED_POWER,
    0x03,
    ...Array.from('example', (letter) => letter.charCodeAt(0)),
    0x07,
  ]),
} satisfies Record<string, AdvertisementPayload>;
