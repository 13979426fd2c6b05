import { afterEach, expect, test, vi } from 'vitest';

import { createFailure } from '@/domain/operations/errors';
import { getMediaFailureStatus, MEDIA_RESPONSE_HEADER } from '@/domain/photos/mediaProtocol';

import { createHttpMediaTransport } from './httpMediaStore';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['rate_limited', 429],
  ['photo_too_large', 422],
])('the failure %s has status %i, and reaches the client', async (code, expectedStatus) => {
  const failure = createFailure(code, { count: 5 });
  const status = getMediaFailureStatus(failure);
  expect(status).toBe(expectedStatus);
  vi.stubGlobal('fetch', async () =>
    Response.json(failure, { status, headers: { [MEDIA_RESPONSE_HEADER]: '1' } }),
  );
  const transport = createHttpMediaTransport({ auth: { authStateReady: async () => {} }, functionsUrl: '' });
  await expect(transport.uploadPart('tools/drill/photo', { bytes: new Uint8Array(1) })).rejects.toMatchObject(
    { failure },
  );
});
