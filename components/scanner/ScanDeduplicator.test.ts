import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { ScanDeduplicator } from './ScanDeduplicator';

test('two labels that alternate in view for a minute count once each', () => {
  const deduplicator = new ScanDeduplicator();
  const scanTimes = range(0, 60_000, 100).filter((time) =>
    deduplicator.recordFrame(time % 200 === 0 ? 'A' : 'B', time, false),
  );
  expect(scanTimes).toEqual([0, 100]);
});

test('a label counts again after it was out of view', () => {
  const deduplicator = new ScanDeduplicator();
  expect([0, 2499, 4999].map((time) => deduplicator.recordFrame('A', time, false))).toEqual([
    true,
    false,
    true,
  ]);
});

test('a pause defers a new label and does not repeat the one that stayed in view', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordFrame('A', 0, false);
  for (const time of range(500, 10_000, 500)) {
    expect(['A', 'B'].filter((text) => deduplicator.recordFrame(text, time, true))).toEqual([]);
  }
  expect(['A', 'B'].filter((text) => deduplicator.recordFrame(text, 10_000, false))).toEqual(['B']);
});

test('a label that is still in view when the camera restarts does not count again', () => {
  const deduplicator = new ScanDeduplicator();
  deduplicator.recordFrame('A', 0, false);
  deduplicator.restartTimeouts(60_000);
  expect(['A', 'B'].filter((text) => deduplicator.recordFrame(text, 60_800, false))).toEqual(['B']);
});
