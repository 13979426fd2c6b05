import { afterEach, expect, test, vi } from 'vitest';

import { createHttpCodeSender } from './CodeSender';
import { UndeliverableError } from './EmailSender';

const MESSAGE = { to: '+12025550143', text: '123456 is your code' };

function createSender(url, status = 200) {
  vi.stubGlobal('fetch', vi.fn().mockResolvedValue(new Response(null, { status })));
  return createHttpCodeSender(() => ({ url, token: 'test-token' }));
}

afterEach(() => vi.unstubAllGlobals());

test('posts the message as JSON with the bearer token', async () => {
  await createSender('https://sms.example.com/send').sendMessage(MESSAGE);
  expect(fetch.mock.calls).toMatchObject([
    [
      'https://sms.example.com/send',
      { method: 'POST', headers: { Authorization: 'Bearer test-token' }, body: JSON.stringify(MESSAGE) },
    ],
  ]);
});

test.each([
  [422, true],
  [429, false],
  [503, false],
])('a status of %i is a permanent failure: %s', async (status, isPermanent) => {
  const error = await createSender('https://sms.example.com/send', status)
    .sendMessage(MESSAGE)
    .catch((reason) => reason);
  expect(error.message).toContain(String(status));
  expect(error instanceof UndeliverableError).toBe(isPermanent);
});

test('is unconfigured without a URL, and sends nothing without TLS', async () => {
  expect(createSender('').isConfigured()).toBe(false);
  await expect(createSender('http://sms.example.com').sendMessage(MESSAGE)).rejects.toThrow('https://');
  expect(fetch).not.toHaveBeenCalled();
});
