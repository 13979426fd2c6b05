import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { MAX_DETECTION_COUNT } from '@/domain/detections/operations';
import { systemClock } from '@/services/DataServices';
import { Emitter } from '@/sync/Emitter';

import {
  BATCH_DELAY_MS,
  DetectionReporter,
  MAX_BATCH_DELAY_MS,
  REPORT_INTERVAL_MS,
} from './DetectionReporter';

const COORDINATES = { lat: 40, lng: -105 };

function createReporter(overrides = {}) {
  const storedValues = new Map();
  const backgroundEmitter = new Emitter();
  const payloads = [];
  const dependencies = {
    clock: systemClock,
    keyValueStore: {
      getValues: async (keys) => keys.map((key) => storedValues.get(key) ?? null),
      setValues: async (entries) => entries.forEach(([key, value]) => storedValues.set(key, value)),
    },
    isForeground: () => true,
    subscribeToBackground: backgroundEmitter.addListener,
    isCaptureEnabled: () => true,
    getCoordinates: vi.fn(async () => COORDINATES),
    submitDetections: vi.fn(async (payload) => payloads.push(payload)),
    ...overrides,
  };
  const reporter = new DetectionReporter(dependencies);
  async function detectTools(detections, elapsedMs = BATCH_DELAY_MS) {
    detections.forEach(reporter.reportDetection);
    await vi.advanceTimersByTimeAsync(elapsedMs);
  }
  return { reporter, detectTools, payloads, dependencies, backgroundEmitter };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('submits several tools as one batch with one position', async () => {
  const { detectTools, payloads, dependencies } = createReporter();
  await detectTools([{ toolId: 'a' }, { toolId: 'b' }, { toolId: 'a' }]);
  expect(payloads).toMatchObject([
    { detections: [{ toolId: 'a' }, { toolId: 'b' }], coordinates: COORDINATES },
  ]);
  expect(dependencies.getCoordinates).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('reports a tool again only after the interval', async () => {
  const { detectTools, payloads } = createReporter();
  await detectTools([{ toolId: 'a' }], REPORT_INTERVAL_MS - BATCH_DELAY_MS);
  await detectTools([{ toolId: 'a' }]);
  expect(payloads).toHaveLength(1);
  await detectTools([{ toolId: 'a' }]);
  expect(payloads).toHaveLength(2);
});

test('keeps the interval across a restart', async () => {
  const first = createReporter();
  await first.detectTools([{ toolId: 'a' }]);
  const second = createReporter({ keyValueStore: first.dependencies.keyValueStore });
  await second.detectTools([{ toolId: 'a' }, { toolId: 'b' }]);
  expect(second.payloads).toMatchObject([{ detections: [{ toolId: 'b' }] }]);
});

test('never asks for a position while capture is off', async () => {
  const { detectTools, payloads, dependencies } = createReporter({ isCaptureEnabled: () => false });
  await detectTools([{ toolId: 'a' }]);
  expect(payloads).toMatchObject([{ coordinates: null }]);
  expect(dependencies.getCoordinates).not.toHaveBeenCalled();
});

test.each([
  ['is denied', async () => null],
  ['fails', () => Promise.reject(new Error('Location is unavailable'))],
  ['never arrives', () => new Promise(() => {})],
])('submits without coordinates when the position %s', async (_title, getCoordinates) => {
  const { detectTools, payloads } = createReporter({ getCoordinates });
  await detectTools([{ toolId: 'a' }], MAX_BATCH_DELAY_MS);
  expect(payloads).toMatchObject([{ detections: [{ toolId: 'a' }], coordinates: null }]);
});

test('ignores detections in the background', async () => {
  const { detectTools, payloads, dependencies } = createReporter({ isForeground: () => false });
  await detectTools([{ toolId: 'a' }], MAX_BATCH_DELAY_MS);
  expect(payloads).toEqual([]);
  expect(dependencies.getCoordinates).not.toHaveBeenCalled();
});

test('submits the open batch when the app leaves the foreground', async () => {
  const { detectTools, payloads, backgroundEmitter } = createReporter();
  await detectTools([{ toolId: 'a' }], 1);
  backgroundEmitter.emitEvent();
  await vi.advanceTimersByTimeAsync(0);
  expect(payloads).toMatchObject([{ coordinates: COORDINATES }]);
});

test('merges a later battery level into the open batch', async () => {
  const { detectTools, payloads } = createReporter();
  await detectTools([{ toolId: 'a' }, { toolId: 'a', batteryMillivolts: 2900 }, { toolId: 'a' }]);
  expect(payloads[0].detections).toEqual([{ toolId: 'a', batteryMillivolts: 2900, isBatteryUpdate: false }]);
});

test('submits a battery level that follows its batch once, without a second sighting', async () => {
  const { detectTools, payloads } = createReporter();
  await detectTools([{ toolId: 'a' }]);
  await detectTools([{ toolId: 'a', batteryMillivolts: 2900 }]);
  await detectTools([{ toolId: 'a', batteryMillivolts: 2901 }]);
  expect(payloads.slice(1)).toMatchObject([
    { detections: [{ batteryMillivolts: 2900, isBatteryUpdate: true }] },
  ]);
});

test('splits a large sweep at the payload limit', async () => {
  const { detectTools, payloads } = createReporter();
  await detectTools(Array.from({ length: 500 }, (_value, index) => ({ toolId: `tool-${index}` })));
  expect(payloads.map((payload) => payload.detections.length)).toEqual([
    MAX_DETECTION_COUNT,
    MAX_DETECTION_COUNT,
    100,
  ]);
});

test('reports a tool again after a failed submission', async () => {
  const { detectTools, payloads, dependencies } = createReporter();
  dependencies.submitDetections.mockRejectedValueOnce(new Error('Storage is full'));
  await detectTools([{ toolId: 'a' }]);
  await detectTools([{ toolId: 'a' }]);
  expect(payloads).toMatchObject([{ detections: [{ toolId: 'a', isBatteryUpdate: false }] }]);
});

test('a count takes one held detection of each of its tools, and the others are submitted afterwards', async () => {
  const { reporter, detectTools, payloads } = createReporter();
  const releaseBatches = reporter.holdBatches();
  await detectTools([{ toolId: 'counted' }, { toolId: 'other' }]);
  await detectTools([{ toolId: 'counted', batteryMillivolts: 2900 }], 1);
  expect(Array.from(reporter.takeHeldDetections(new Set(['counted'])).values())).toEqual([
    { toolId: 'counted', batteryMillivolts: 2900, isBatteryUpdate: false, coordinates: COORDINATES },
  ]);
  expect(payloads).toEqual([]);
  releaseBatches();
  await detectTools([{ toolId: 'counted' }]);
  expect(payloads).toMatchObject([{ detections: [{ toolId: 'other' }], coordinates: COORDINATES }]);
});
