import fc from 'fast-check';
import { expect, test } from 'vitest';

import { UNRELATED_PAYLOADS } from '@/dev/services/advertisementFrames';

import { parseAdvertisement } from './index';

const SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';
const TAG_ID = '0f1e2d3c4b5a69788796' + '000a0b0c0dff';
const NOTHING = { bleTagId: null, batteryMillivolts: null };

function parseServiceData(encodedFrame) {
  return parseAdvertisement({ serviceData: { [SERVICE_UUID]: encodedFrame }, manufacturerData: null });
}

test.each([
  ['a UID frame of 20 bytes', `00ee${TAG_ID}0000`, { bleTagId: TAG_ID }],
  ['a UID frame without its reserved bytes', `00ee${TAG_ID}`, { bleTagId: TAG_ID }],
  ['a truncated UID frame', `00ee${TAG_ID.slice(2)}`, {}],
  ['a UID frame of 19 bytes', `00ee${TAG_ID}00`, {}],
  ['an overlong UID frame', `00ee${TAG_ID}00000000`, {}],
  ['a TLM frame', '20000bb81580000000100000ffff', { batteryMillivolts: 3000 }],
  ['a TLM frame without a battery level', '200000008000000000100000ffff', {}],
  ['an encrypted TLM frame', '20010bb81580000000100000ffff', {}],
  ['a truncated TLM frame', '20000b', {}],
  ['a URL frame as long as a UID frame', `10ee${TAG_ID}`, {}],
  ['a rotating EID frame', '30ee0102030405060708', {}],
  ['a finder network frame under the same service', `40${'ab'.repeat(21)}`, {}],
  ['empty service data', '', {}],
])('parses %s', (_description, frameHex, expected) => {
  expect(parseServiceData(Buffer.from(frameHex, 'hex').toString('base64'))).toEqual({
    ...NOTHING,
    ...expected,
  });
});

test.each(Object.entries(UNRELATED_PAYLOADS))('ignores the payload of %s', (_name, payload) => {
  expect(parseAdvertisement(payload)).toEqual(NOTHING);
});

test('reads the identity of any UID frame', () => {
  const property = fc.property(fc.uint8Array({ minLength: 17, maxLength: 17 }), (bytes) => {
    const frame = Buffer.from([0, ...bytes]);
    expect(parseServiceData(frame.toString('base64')).bleTagId).toBe(frame.subarray(2).toString('hex'));
  });
  fc.assert(property, { seed: 1 });
});

test('returns a well-formed result for any bytes and any text', () => {
  const frames = fc
    .tuple(fc.constantFrom([], [0x00], [0x20], [0x20, 0]), fc.uint8Array({ maxLength: 40, size: 'max' }))
    .map(([prefix, bytes]) => Buffer.from([...prefix, ...bytes]).toString('base64'));
  const texts = fc.oneof(frames, fc.stringMatching(/^[AI0+/=]{0,30}$/), fc.string({ unit: 'binary' }));
  const property = fc.property(texts, (text) => {
    const { bleTagId, batteryMillivolts } = parseServiceData(text);
    expect(String(bleTagId)).toMatch(/^(null|[0-9a-f]{32})$/);
    expect(String(batteryMillivolts)).toMatch(/^(null|[1-9]\d{0,4})$/);
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
