import { countBy, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { computeHmac } from '@/functions/computeHmac';
import { seedTestCompany } from '@/tests/support/emulator';
import {
  createSignInServer,
  createTestEmail,
  createTestPhone,
  getOutcome,
  getWrongCode,
} from '@/tests/support/signInServer';

async function seedMember() {
  const addresses = { email: createTestEmail(), phone: await createTestPhone() };
  const company = await seedTestCompany((builder) => {
    builder.addContact('crew', addresses);
    builder.addJoinCode();
  });
  return { ...addresses, company, joinCode: company.listRecords('companySecrets')[0].joinCode };
}

async function countParallelOutcomes(requestCount, sendRequest) {
  return countBy(
    await Promise.all(range(requestCount).map((index) => getOutcome(sendRequest(index)))),
    String,
  );
}

test('a code works once, also in parallel, and is not stored', async () => {
  const { email } = await seedMember();
  const server = createSignInServer();
  const code = await server.receiveCode(email);
  const stored = await server.context.services.firestore
    .doc(`signInCodes/${computeHmac(server.context, email)}`)
    .get();

  expect(stored.get('nonce')).toMatch(/^[0-9a-f-]{36}$/);
  expect(Object.values(stored.data())).not.toContain(code);
  expect(await countParallelOutcomes(3, () => server.verifyCode(email, code))).toEqual({
    ok: 1,
    code_expired: 2,
  });
});

test('parallel guesses cannot exceed the attempt limit, which also locks the right code', async () => {
  const { email } = await seedMember();
  const server = createSignInServer();
  const code = await server.receiveCode(email);

  expect(await countParallelOutcomes(20, () => server.verifyCode(email, getWrongCode(code)))).toEqual({
    code_wrong: 4,
    code_locked: 16,
  });
  expect(await getOutcome(server.verifyCode(email, code))).toBe('code_locked');
  expect(await getOutcome(server.signIn(email))).toBe('ok');
});

test('a code expires after 10 minutes', async () => {
  const { email } = await seedMember();
  const server = createSignInServer();
  const code = await server.receiveCode(email);
  server.clock.now += 10 * MINUTE_MS;
  expect(await getOutcome(server.verifyCode(email, code))).toBe('code_expired');
});

test('the limit on failures holds across resends', async () => {
  const email = createTestEmail();
  const server = createSignInServer();
  const outcomes = [];
  for (let sendIndex = 0; sendIndex < 3; sendIndex += 1) {
    const wrongCode = getWrongCode(await server.receiveCode(email));
    for (let guessIndex = 0; guessIndex < 4; guessIndex += 1)
      outcomes.push(await getOutcome(server.verifyCode(email, wrongCode)));
  }
  expect(countBy(outcomes, String)).toEqual({ code_wrong: 10, rate_limited: 2 });
});

test('one number gets 6 codes an hour and 15 a day', async () => {
  const { phone, joinCode } = await seedMember();
  const server = createSignInServer();
  const sentCounts = [];
  for (let hourIndex = 0; hourIndex < 4; hourIndex += 1) {
    for (let sendIndex = 0; sendIndex < 8; sendIndex += 1)
      await getOutcome(server.requestCode(phone, { joinCode }));
    sentCounts.push(server.messages.length);
    server.clock.now += HOUR_MS;
  }
  expect(sentCounts).toEqual([6, 12, 15, 15]);
});

test("a stranger's requests and guesses leave the holder a code that works until the next can be sent", async () => {
  const { email } = await seedMember();
  const server = createSignInServer();
  const code = await server.receiveCode(email);
  for (let index = 0; index < 16; index += 1) {
    await getOutcome(server.requestCode(email, {}, 'stranger'));
    await getOutcome(server.verifyCode(email, getWrongCode(code), {}, 'stranger'));
  }
  server.clock.now += 59 * MINUTE_MS;

  expect(await server.requestCode(email)).toMatchObject({ sendDelayMinutes: 1 });
  expect(server.messages).toHaveLength(6);
  expect(await getOutcome(server.verifyCode(email, code))).toBe('ok');
  expect(await getOutcome(server.requestCode(email))).toBe('rate_limited');
});

test('codes that failed to send do not count', async () => {
  const { email } = await seedMember();
  const server = createSignInServer();
  const sendEmail = vi
    .spyOn(server.context.services.emailSender, 'sendEmail')
    .mockRejectedValue(new Error('Simulated outage'));
  for (let index = 0; index < 7; index += 1)
    expect(await getOutcome(server.requestCode(email))).toBe('code_not_sent');
  sendEmail.mockRestore();
  expect(await getOutcome(server.signIn(email))).toBe('ok');
});

test.concurrent.each([
  ['fails', () => Promise.reject(new Error('Simulated gateway outage')), {}],
  ['stalls', () => new Promise<void>(() => {}), {}],
  ['is over its daily limit', async () => {}, { smsDailyLimit: 0 }],
])(
  "a member's number gets the answer of any other when the SMS gateway %s",
  async (_title, sendMessage, settings) => {
    const { phone } = await seedMember();
    const server = createSignInServer(settings);
    server.context.services.codeSender.sendMessage = sendMessage;
    const responses = await Promise.all(
      [phone, await createTestPhone()].map((address) => server.requestCode(address)),
    );
    expect(responses).toEqual(Array(2).fill({ companyName: null, sendDelayMinutes: 0 }));
  },
);

test('an unknown address gets the answer of a known one, and an unknown number no SMS', async () => {
  const { email, phone } = await seedMember();
  const unknownEmail = createTestEmail();
  const server = createSignInServer();
  const addresses = [email, phone, unknownEmail, await createTestPhone()];

  expect(await Promise.all(addresses.map((address) => server.requestCode(address)))).toEqual(
    addresses.map(() => ({ companyName: null, sendDelayMinutes: 0 })),
  );
  expect(server.messages.map(({ to }) => to).sort()).toEqual([email, phone, unknownEmail].sort());
  expect(await getOutcome(server.signIn(unknownEmail))).toBe('unknown_account');
});

test("a company code cannot send more than the deployment's daily SMS, from any number of clients", async () => {
  const { joinCode } = await seedMember();
  const server = createSignInServer({ smsDailyLimit: 3 });
  const requestCode = (index) =>
    server.requestCode(`+${1_303_555_0100 + index}`, { joinCode }, `client-${index}`);

  expect(await countParallelOutcomes(3, requestCode)).toEqual({ ok: 3 });
  expect(await countParallelOutcomes(10, requestCode)).toEqual({ sms_limit_reached: 10 });
  server.clock.now += DAY_MS;
  await countParallelOutcomes(10, requestCode);
  expect(server.messages.length).toBeLessThanOrEqual(6);
});

test('SMS is refused for another country and without a gateway, and a gateway failure is reported', async () => {
  const { phone, joinCode } = await seedMember();
  const server = createSignInServer();
  const { codeSender } = server.context.services;

  expect(await getOutcome(server.requestCode('+18762101234'))).toBe('sms_country_unsupported');
  codeSender.sendMessage = () => Promise.reject(new Error('Simulated gateway outage'));
  expect(await getOutcome(server.requestCode(phone, { joinCode }))).toBe('code_not_sent');
  codeSender.isConfigured = () => false;
  expect(await getOutcome(server.requestCode(phone))).toBe('sms_unavailable');
});

test('a client has 30 wrong company codes an hour', async () => {
  const { joinCode } = await seedMember();
  const server = createSignInServer();
  const email = createTestEmail();

  expect(await server.requestCode(email, { joinCode })).toMatchObject({ companyName: 'Test Electric' });
  expect(await countParallelOutcomes(30, () => server.requestCode(email, { joinCode: 'UUUUUUUU' }))).toEqual({
    join_code_wrong: 30,
  });
  expect(await getOutcome(server.requestCode(email, { joinCode }))).toBe('rate_limited');
  expect(await getOutcome(server.requestCode(email, { joinCode }, 'other-client'))).toBe('ok');
});
