import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { scheduleIndexBuild } from './scheduleIndexBuild';

let elapsedMs = 0;

/** An index whose every step takes 10 ms. */
function createIndex(stepCount) {
  return {
    stepCount,
    get isBuilt() {
      return this.stepCount === 0;
    },
    buildSlice() {
      this.stepCount -= 1;
      elapsedMs += 10;
    },
  };
}

beforeEach(() => {
  elapsedMs = 0;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test('all requests share one slice of 30 ms, in the order in which they came', () => {
  const [firstIndex, secondIndex] = [createIndex(4), createIndex(4)];
  const builtNames = [];
  scheduleIndexBuild(firstIndex, () => builtNames.push('first'));
  scheduleIndexBuild(secondIndex, () => builtNames.push('second'));
  scheduleIndexBuild(firstIndex, () => builtNames.push('first again'));

  vi.runOnlyPendingTimers();
  expect([elapsedMs, builtNames]).toEqual([30, []]);
  vi.runOnlyPendingTimers();
  expect([elapsedMs, builtNames]).toEqual([60, ['first', 'first again']]);
  vi.runOnlyPendingTimers();
  expect(builtNames).toEqual(['first', 'first again', 'second']);
  expect(vi.getTimerCount()).toBe(0);
});

test('a withdrawn request stops its build and leaves no timer', () => {
  const index = createIndex(10);
  const withdrawRequest = scheduleIndexBuild(index, vi.fn());
  vi.runOnlyPendingTimers();
  withdrawRequest();
  expect([index.stepCount, vi.getTimerCount()]).toEqual([7, 0]);
});
