import { afterEach, expect, test, vi } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '@/sync/timeout';

import { createFirebaseBackend } from './Backend';

afterEach(() => void vi.restoreAllMocks());

test('a call that gets no response is aborted at the request timeout', async () => {
  const controller = new AbortController();
  const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => {
    controller.abort();
    signal.throwIfAborted();
    return Response.json({ result: null });
  });
  const backend = createFirebaseBackend({ auth: { authStateReady: async () => {} }, functionsUrl: '' });

  await expect(backend.callFunction('getInvite', {})).rejects.toMatchObject({
    failure: { code: 'server_unreachable' },
  });
  expect(createTimeoutSignal).toHaveBeenCalledWith(REQUEST_TIMEOUT_MS);
  expect(fetch.mock.lastCall[1].signal).toBe(controller.signal);
});
