import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { systemClock } from '@/services/DataServices';
import { createUnsettledPromise } from '@/tests/support/memoryClock';

import { sendAbortableRequest } from './timeout';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a request is aborted at its timeout', async () => {
  const sendRequest = vi.fn(createUnsettledPromise);
  const request = sendAbortableRequest(systemClock, sendRequest, { timeoutMs: 1000 });
  const [signal] = sendRequest.mock.lastCall;
  vi.advanceTimersByTime(999);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
  await expect(request).rejects.toThrow('exceeded 1000 ms');
});

test("the caller's signal aborts a request, and prevents a later one", async () => {
  const sendRequest = vi.fn(createUnsettledPromise);
  const controller = new AbortController();
  const request = sendAbortableRequest(systemClock, sendRequest, controller);
  controller.abort();
  await expect(request).rejects.toThrow('aborted');
  await expect(sendAbortableRequest(systemClock, sendRequest, controller)).rejects.toThrow('aborted');
  expect(sendRequest.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
  expect(vi.getTimerCount()).toBe(0);
});
