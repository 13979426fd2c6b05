import { declaredParams } from 'firebase-functions/params';
import { expect, test, vi } from 'vitest';

import { createCompany } from '@/functions/auth/signUp';
import {
  applySettings,
  expectSafeLog,
  GATEWAY_TOKEN,
  startProductionServer,
} from '@/tests/support/productionServer';
import { extractCode, getOutcome } from '@/tests/support/signInServer';

vi.mock('firebase-functions/logger');
vi.mock('firebase-functions/options');

const email = 'pat@example.com';
const phone = '+12025550143';

test.each([
  ['', 'company_creation_denied'],
  ['kim@example.com,at@example.com,pat@example.com.mx', 'company_creation_denied'],
  ['*', 'ok'],
  [' kim@example.com; Pat@Example.com,\n', 'ok'],
  ['Pat Lee <pat@example.com>', 'ok'],
  ['*@example.com', 'COMPANY_CREATOR_EMAILS must list email addresses or *, separated by commas'],
])('with COMPANY_CREATOR_EMAILS=%j, creating a company gives: %s', async (value, expectedOutcome) => {
  const { context, mailbox, requestCode } = await startProductionServer({ COMPANY_CREATOR_EMAILS: value });
  expect(await requestCode(email)).toBe('ok');
  const code = extractCode(mailbox.emails[0]);
  const request = { address: email, code, companyName: 'Lee Electric', displayName: 'Pat Lee', locale: 'en' };
  expect(await getOutcome(createCompany(context, request, 'client'))).toBe(expectedOutcome);
});

test.each(['LINK_HOST', 'SIGN_IN_CODE_SECRET'])('a request without %s fails with its name', async (name) => {
  const server = await startProductionServer();
  applySettings({ [name]: '' });
  expect(await server.requestCode(email)).toBe(`Missing required setting ${name}`);
});

test.each([
  ['SMTP_URL', 'is empty', email, () => ''],
  ['SMTP_URL', 'has another scheme', email, ({ smtpUrl }) => smtpUrl.replace('smtp:', 'http:')],
  ['EMAIL_FROM', 'has no address', email, () => 'Toolmuster'],
  ['SMS_COUNTRIES', 'has no country code', phone, () => 'USA'],
  ['SMS_GATEWAY_URL', 'has no TLS', phone, ({ gateway }) => gateway.url.replace('https:', 'http:')],
  [
    'SMS_GATEWAY_URL',
    'has a password',
    phone,
    ({ gateway }) => gateway.url.replace('//', `//user:${GATEWAY_TOKEN}@`),
  ],
  ['SMS_GATEWAY_TOKEN', 'has two lines', phone, () => `${GATEWAY_TOKEN}\nsecond`],
  ['SMS_GATEWAY_AUTH_SCHEME', 'includes the token', phone, () => `Bearer ${GATEWAY_TOKEN}`],
  ['SMS_GATEWAY_AUTH_SCHEME', 'is Basic without a user', phone, () => 'basic'],
  ['SMS_GATEWAY_TO_FIELD', 'equals the text field', phone, () => 'text'],
  ['SMS_GATEWAY_CONSTANT_FIELDS', 'is not JSON', phone, () => `key=${GATEWAY_TOKEN}`],
  ['SMS_GATEWAY_CONSTANT_FIELDS', 'is nested', phone, () => '{"from":{}}'],
  ['SMS_GATEWAY_CONSTANT_FIELDS', 'sets the recipient', phone, () => '{"to":"+12025550100"}'],
  ['SMS_GATEWAY_REFUSAL_CODES', 'is a pattern', phone, () => '21*'],
])(
  'when %s %s, nothing is sent and the log names the setting',
  async (name, _description, address, getValue) => {
    const server = await startProductionServer();
    applySettings({ [name]: getValue(server) });
    expect(await server.requestCode(address)).toBe('code_not_sent');
    expect([...server.mailbox.emails, ...server.gateway.requests]).toEqual([]);
    expectSafeLog(name);
  },
);

test('declares only the parameters of release 1.0.0, because a new one fails a non-interactive deploy', () => {
  expect(declaredParams.map(({ name }) => name).sort()).toEqual([
    'COMPANY_CREATOR_EMAILS',
    'EMAIL_FROM',
    'LINK_HOST',
    'SIGN_IN_CODE_SECRET',
    'SMS_COUNTRIES',
    'SMS_DAILY_LIMIT',
    'SMS_GATEWAY_TOKEN',
    'SMS_GATEWAY_URL',
    'SMTP_URL',
  ]);
});
