import { afterEach, expect, test, vi } from 'vitest';

import { createHttpCodeSender } from './CodeSender';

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

test('fails when the gateway refuses', async () => {
  await expect(createSender('https://sms.example.com/send', 429).sendMessage(MESSAGE)).rejects.toThrow('429');
});

test('is unconfigured without a URL, and sends nothing without TLS', async () => {
  expect(createSender('').isConfigured()).toBe(false);
  await expect(createSender('http://sms.example.com').sendMessage(MESSAGE)).rejects.toThrow('https://');
  expect(fetch).not.toHaveBeenCalled();
});
