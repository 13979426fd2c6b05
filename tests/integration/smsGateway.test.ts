import { expect, onTestFinished, test, vi } from 'vitest';

import {
  applySettings,
  expectSafeLog,
  GATEWAY_TOKEN,
  startProductionServer,
} from '@/tests/support/productionServer';

vi.mock('firebase-functions/logger');
vi.mock('firebase-functions/options');

const phone = '+12025550143';
const sender = '+12025550100';
const text = 'Peña & "Sons" + Co=1';

/** As in docs/deployment.md. */
const GATEWAY_SETTINGS = {
  default: {},
  twilio: {
    SMS_GATEWAY_TOKEN: `AC1:${GATEWAY_TOKEN}\n`,
    SMS_GATEWAY_AUTH_SCHEME: 'Basic',
    SMS_GATEWAY_ENCODING: 'form',
    SMS_GATEWAY_TO_FIELD: 'To',
    SMS_GATEWAY_TEXT_FIELD: 'Body',
    SMS_GATEWAY_CONSTANT_FIELDS: `{"From":"${sender}"}`,
    SMS_GATEWAY_REFUSAL_CODES: '21211,21610,21614',
  },
  telnyx: {
    SMS_GATEWAY_ENCODING: '',
    SMS_GATEWAY_CONSTANT_FIELDS: `{"from":"${sender}"}`,
    SMS_GATEWAY_REFUSAL_CODES: '40300, 40310',
  },
};

const BODY_PARSERS = {
  'application/json': JSON.parse,
  'application/x-www-form-urlencoded': (body) => Object.fromEntries(new URLSearchParams(body)),
};

async function inviteByPhone(settings) {
  const server = await startProductionServer(settings);
  await server.invitePerson({ phone });
  return server;
}

async function expectRetryableFailure(server, expectedLog) {
  expect(await server.requestCode(phone, { joinCode: server.joinCode })).toBe('code_not_sent');
  expect(await server.processQueue()).toEqual({ failureCode: 'send_failed', isQueued: true });
  expectSafeLog(expectedLog);
}

test.each([
  ['default', `Bearer ${GATEWAY_TOKEN}`, 'application/json', { to: phone, text }],
  ['telnyx', `Bearer ${GATEWAY_TOKEN}`, 'application/json', { from: sender, to: phone, text }],
  [
    'twilio',
    `Basic ${Buffer.from(`AC1:${GATEWAY_TOKEN}`).toString('base64')}`,
    'application/x-www-form-urlencoded',
    { From: sender, To: phone, Body: text },
  ],
])(
  'the %s settings produce the documented request',
  async (name, authorization, contentType, expectedFields) => {
    const { context, gateway } = await startProductionServer(GATEWAY_SETTINGS[name]);
    await context.services.codeSender.sendMessage({ to: phone, text, subject: 'Not for SMS' });
    expect(gateway.requests).toMatchObject([
      { method: 'POST', url: '/messages', headers: { authorization, 'content-type': contentType } },
    ]);
    expect(BODY_PARSERS[contentType](gateway.requests[0].body)).toEqual(expectedFields);
  },
);

test.each([
  ['default', 400, {}],
  ['default', 422, {}],
  ['twilio', 400, { code: 21211 }],
  ['telnyx', 400, { errors: [{ code: '40310' }] }],
])('with the %s settings, status %i with %j refuses the number', async (name, status, fields) => {
  const server = await inviteByPhone(GATEWAY_SETTINGS[name]);
  server.gateway.setResponse(status, fields);
  expect(await server.requestCode(phone, { joinCode: server.joinCode })).toBe('code_undeliverable');
  expect(await server.processQueue()).toEqual({ failureCode: 'address_refused', isQueued: false });
  expectSafeLog(`status ${status}`);
});

test.each([
  ['default', 307, {}],
  ['default', 401, {}],
  ['default', 429, {}],
  ['default', 503, {}],
  ['twilio', 400, { code: 21606, message: 'The From phone number is not valid' }],
])('with the %s settings, status %i with %j is retried', async (name, status, fields) => {
  const server = await inviteByPhone({ ...GATEWAY_SETTINGS[name], SMS_DAILY_LIMIT: '1' });
  server.gateway.setResponse(status, fields, { Location: '/redirected' });
  await expectRetryableFailure(server, `status ${status}`);

  server.gateway.setResponse(202);
  expect(await server.processQueue()).toEqual({ failureCode: null, isQueued: false });
  expect(server.gateway.requests.map(({ url }) => url)).toEqual(Array(3).fill('/messages'));
});

test('a gateway that hangs times out', async () => {
  const server = await inviteByPhone();
  const createTimeoutSignal = AbortSignal.timeout;
  const spy = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation((delayMs) => createTimeoutSignal(delayMs / 100));
  onTestFinished(() => spy.mockRestore());
  server.gateway.sendResponse = () => {};
  await expectRetryableFailure(server, 'TimeoutError');
});

test('a dropped connection is retryable', async () => {
  const server = await inviteByPhone();
  server.gateway.sendResponse = (response) => response.destroy();
  await expectRetryableFailure(server, 'The request to SMS_GATEWAY_URL failed');
});

test('a gateway with an untrusted certificate receives nothing', async () => {
  const server = await inviteByPhone();
  server.gateway.distrustCertificate();
  await expectRetryableFailure(server, 'SELF_SIGNED_CERT');
  expect(server.gateway.requests).toEqual([]);
});

test.each([
  [{ SMS_GATEWAY_URL: '' }, 'sms_unavailable'],
  [{ SMS_COUNTRIES: 'mx; ca' }, 'sms_country_unsupported'],
])('with %j, a code fails with %s and an invite is dropped', async (settings, expectedCode) => {
  const server = await inviteByPhone(settings);
  expect(await server.requestCode(phone)).toBe(expectedCode);
  expect(await server.processQueue()).toEqual({ failureCode: 'sms_unsupported', isQueued: false });
  expect(server.gateway.requests).toEqual([]);
});

test('an invite is sent once an invalid setting is corrected', async () => {
  const server = await inviteByPhone({ SMS_GATEWAY_ENCODING: 'xml' });
  await expectRetryableFailure(server, 'SMS_GATEWAY_ENCODING must be json or form');
  applySettings({ SMS_GATEWAY_ENCODING: ' JSON ' });
  expect(await server.processQueue()).toEqual({ failureCode: null, isQueued: false });
});
