import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createRandom } from '@/tests/support/random';

import { clusterPins, isNearFrame, PIN_SIZE } from './pinClusters';
import {
  createPlanLayout,
  MAX_ZOOM,
  panViewport,
  toFramePoint,
  toSheetPoint,
  zoomViewport,
} from './planGeometry';

const LAYOUT = createPlanLayout({ width: 416, height: 600 }, { width: 2000, height: 1000 });
const FITTED_VIEWPORT = { x: 0.5, y: 0.5, zoom: 1 };

test('fits the sheet in the frame and centers it', () => {
  expect(toFramePoint(LAYOUT, FITTED_VIEWPORT, { x: 0, y: 0 })).toEqual({ x: 8, y: 200 });
  expect(toSheetPoint(LAYOUT, FITTED_VIEWPORT, { x: 408, y: 400 })).toEqual({ x: 1, y: 1 });
});

test.each([1.5, 4, 100])('a pinch by %d keeps the point under the fingers', (factor) => {
  const focalPoint = { x: 108, y: 350 };
  const zoomed = zoomViewport(LAYOUT, FITTED_VIEWPORT, factor, focalPoint);
  expect(zoomed.zoom).toBe(Math.min(factor, MAX_ZOOM));
  expect(toSheetPoint(LAYOUT, zoomed, focalPoint)).toEqual({
    x: expect.closeTo(0.25, 9),
    y: expect.closeTo(0.75, 9),
  });
});

test('a pan follows the finger and stops at the edge of the sheet', () => {
  expect(panViewport(LAYOUT, { ...FITTED_VIEWPORT, zoom: 2 }, { x: 200, y: -9000 })).toEqual({
    x: 0.25,
    y: 1,
    zoom: 2,
  });
});

test.each([1, 3, MAX_ZOOM])('1,000 pins at zoom %d are all reachable, and few are mounted', (zoom) => {
  const random = createRandom(1);
  const viewport = { ...FITTED_VIEWPORT, zoom };
  const pins = range(1000).map(() => ({ x: random.getFraction(), y: random.getFraction() }));
  const clusters = clusterPins(pins, LAYOUT, zoom);
  const points = clusters.map(([pin]) => toFramePoint(LAYOUT, viewport, pin));
  const overlappingPoints = points.filter((point) =>
    points.some(
      (other) =>
        other !== point && Math.max(Math.abs(other.x - point.x), Math.abs(other.y - point.y)) < PIN_SIZE,
    ),
  );
  expect(new Set(clusters.flat()).size).toBe(1000);
  expect(overlappingPoints).toEqual([]);
  expect(clusters.filter(([pin]) => isNearFrame(LAYOUT, viewport, pin)).length).toBeLessThan(150);
});
