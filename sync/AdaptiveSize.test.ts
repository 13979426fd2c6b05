import { expect, test } from 'vitest';

import { AdaptiveSize } from './AdaptiveSize';

const BOUNDS = { minSize: 10, initialSize: 400, maxSize: 10_000 };

test.each([
  [400, 100],
  [80, 20],
  [5000, 100],
  [12, 10],
])('a failed request of %i leaves a size of %i', (requestSize, expected) => {
  const size = new AdaptiveSize(BOUNDS);
  size.recordFailure(requestSize);
  expect(size.value).toBe(expected);
});

test.each([
  [400, 200, 4000],
  [400, 5000, 500],
  [400, 30_000, 400],
  [400, 0, 10_000],
  [10, 500, 400],
])('a request of %i that succeeds in %i ms leaves a size of %i', (requestSize, durationMs, expected) => {
  const size = new AdaptiveSize(BOUNDS);
  size.recordSuccess(requestSize, durationMs);
  expect(size.value).toBe(expected);
});
