import type { Clock } from './ports';

/** The SDK's own timeout excludes the token refresh, which can stall on a link without internet. */
const REQUEST_TIMEOUT_MS = 75_000;

/** Rejects when `request` has not settled in time. The request itself may still succeed afterwards. */
export function applyRequestTimeout<Value>(
  clock: Clock,
  request: Promise<Value>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`Request exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(cancelTimer);
  });
}
