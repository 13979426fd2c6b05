import { toByteArray } from 'base64-js';

export const EDDYSTONE_SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';
export const UID_FRAME_TYPE = 0x00;
export const TLM_FRAME_TYPE = 0x20;

/** Some tags omit the two reserved bytes. */
const UID_FRAME_LENGTHS = [18, 20];
const TLM_FRAME_LENGTH = 14;
const UNENCRYPTED_TLM_VERSION = 0;
/** Padded base64 of at most 21 bytes. */
const FRAME_BASE64 = /^(?:[A-Za-z0-9+/]{4}){0,6}[A-Za-z0-9+/]{2}[A-Za-z0-9+/=]{2}$/;
const HEX_BYTES = Array.from({ length: 256 }, (_value, byte) => byte.toString(16).padStart(2, '0'));

/** The payload fields of a scanned device, as react-native-ble-plx gives them. */
export interface AdvertisementPayload {
  /** Base64 data by lowercase 128-bit service UUID. */
  serviceData: Record<string, string> | null;
  /** Never an identity, because iOS hides iBeacon payloads. */
  manufacturerData: string | null;
}

export interface Advertisement extends AdvertisementPayload {
  /** A hardware address on Android and a per-phone UUID on iOS. It only links frames of one device. */
  id: string;
  rssi: number | null;
}

export interface ParsedAdvertisement {
  /** The namespace and instance of an Eddystone-UID frame, as 32 lowercase hex digits. */
  bleTagId: string | null;
  /** The battery level of an Eddystone-TLM frame. */
  batteryMillivolts: number | null;
}

function readTagId(frame: Uint8Array): string | null {
  if (frame[0] !== UID_FRAME_TYPE || !UID_FRAME_LENGTHS.includes(frame.length)) return null;
  return Array.from(frame.subarray(2, 18), (byte) => HEX_BYTES[byte]).join('');
}

function readBatteryMillivolts(frame: Uint8Array): number | null {
  if (frame[0] !== TLM_FRAME_TYPE || frame.length !== TLM_FRAME_LENGTH) return null;
  const [, version, highByte = 0, lowByte = 0] = frame;
  // A tag that cannot measure its battery sends zero.
  return version === UNENCRYPTED_TLM_VERSION ? (highByte << 8) + lowByte || null : null;
}

/** Decodes an Eddystone frame. Both fields are null for any other payload. Never throws. */
export function parseAdvertisement({ serviceData }: AdvertisementPayload): ParsedAdvertisement {
  const encodedFrame = serviceData?.[EDDYSTONE_SERVICE_UUID];
  if (!encodedFrame || !FRAME_BASE64.test(encodedFrame)) return { bleTagId: null, batteryMillivolts: null };
  const frame = toByteArray(encodedFrame);
  return { bleTagId: readTagId(frame), batteryMillivolts: readBatteryMillivolts(frame) };
}
