import { expect, test } from 'vitest';

import { DoubleTapDetector } from './DoubleTapDetector';

function createTap(eventTime, fields) {
  return { x: 100, y: 300, eventTime, deliveryTime: 70_000 + eventTime, isRepeatable: false, ...fields };
}

const STEPPER = { isRepeatable: true };

test.each([
  ['a second tap after 150 ms', [createTap(0), createTap(150)], [true, false]],
  ['a slow second tap of a glove', [createTap(0), createTap(420, { x: 125, y: 270 })], [true, false]],
  ['a quick tap on the next control', [createTap(0), createTap(100, { y: 348 })], [true, true]],
  ['steady taps on one position', [createTap(0), createTap(300), createTap(600)], [true, false, true]],
  ['a double tap delivered late', [createTap(0), createTap(200, { deliveryTime: 72_000 })], [true, false]],
  [
    'a second attempt on a frozen screen',
    [createTap(0, { deliveryTime: 72_000 }), createTap(1500, { deliveryTime: 72_010 })],
    [true, false],
  ],
  ['a stepper', [0, 120, 240].map((time) => createTap(time, STEPPER)), [true, true, true]],
  ['a stepper that comes under the finger', [createTap(0), createTap(200, STEPPER)], [true, false]],
  ['a button that replaces a stepper', [createTap(0, STEPPER), createTap(200)], [true, false]],
])('%s', (_, taps, expected) => {
  const detector = new DoubleTapDetector();
  expect(taps.map((tap) => detector.acceptTap(tap))).toEqual(expected);
});
