import type { Clock } from './ports';

/** Above the 60 s that a function may run. It includes the token refresh, which can stall too. */
export const REQUEST_TIMEOUT_MS = 75_000;

interface AbortOptions {
  /** Aborted by the caller when it replaces the request or no longer needs it. */
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Aborts the request and rejects as soon as `timeoutMs` has passed or `signal` is aborted. The server may
 * still process a request that it has received.
 */
export function sendAbortableRequest<Value>(
  clock: Clock,
  sendRequest: (signal: AbortSignal) => Promise<Value>,
  { signal, timeoutMs = REQUEST_TIMEOUT_MS }: AbortOptions = {},
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const cancelTimer = clock.startTimer(abortRequest, timeoutMs);

    function releaseResources(): void {
      cancelTimer();
      signal?.removeEventListener('abort', abortRequest);
    }

    function abortRequest(): void {
      releaseResources();
      reject(new Error(signal?.aborted ? 'The request was aborted' : `The request exceeded ${timeoutMs} ms`));
      controller.abort();
    }

    if (signal?.aborted) return abortRequest();
    signal?.addEventListener('abort', abortRequest);
    void sendRequest(controller.signal).then(resolve, reject).finally(releaseResources);
  });
}
