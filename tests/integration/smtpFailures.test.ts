import { expect, test, vi } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { applySettings, expectSafeLog, startProductionServer } from '@/tests/support/productionServer';
import { startSmtpServer } from '@/tests/support/smtpServer';

vi.mock('firebase-functions/logger');
vi.mock('firebase-functions/options');

const email = 'pat@example.com';

async function inviteWithFault(command, fault) {
  const server = await startProductionServer();
  server.mailbox.faults = { [command]: fault };
  if (fault === 'hang')
    applySettings({ SMTP_URL: `${server.smtpUrl}?greetingTimeout=400&socketTimeout=400` });
  await server.invitePerson({ email });
  return server;
}

test.each([
  ['CONN', '421 Too many connections', 'CONN failed with EPROTOCOL 421'],
  ['CONN', '554 No service', 'CONN failed with EPROTOCOL 554'],
  ['CONN', 'drop', 'CONN failed'],
  ['CONN', 'hang', 'ETIMEDOUT'],
  ['AUTH', '535 5.7.8 Password {input} is revoked', 'EAUTH 535 5.7.8'],
  ['MAIL FROM', '550 Sender is not verified', 'MAIL FROM failed with EENVELOPE 550'],
  ['RCPT TO', '450 4.2.0 Greylisted', 'RCPT TO failed with EENVELOPE 450 4.2.0'],
  ['RCPT TO', '530 Authentication required', 'RCPT TO failed with EENVELOPE 530'],
  ['RCPT TO', '553 5.7.1 Sender address rejected', 'RCPT TO failed with EENVELOPE 553 5.7.1'],
  ['DATA', '451 Local error', 'DATA failed with EMESSAGE 451'],
  ['DATA', '550 Quota exceeded for "{input}"', 'DATA failed with EMESSAGE 550'],
  ['DATA', 'drop', 'CONN failed'],
  ['DATA', 'hang', 'ETIMEDOUT'],
])(
  'after %s: %s, a code is reported as not sent and an invite is retried',
  async (command, fault, expectedLog) => {
    const server = await inviteWithFault(command, fault);
    expect(await server.requestCode(email)).toBe('code_not_sent');
    expect(await server.processQueue()).toEqual({ failureCode: 'send_failed', isQueued: true });
    expectSafeLog(expectedLog);

    // A second server, because the first can still be processing a request that timed out.
    const { mailbox, url } = await startSmtpServer();
    applySettings({ SMTP_URL: url });
    expect(await server.processQueue()).toEqual({ failureCode: null, isQueued: false });
    expect(mailbox.emails).toMatchObject([
      { recipients: [email], from: { address: 'no-reply@example.com' } },
    ]);
  },
);

test.each(['550 No such user', '550 5.1.1 User unknown', '552 5.2.2 Mailbox full'])(
  'after RCPT TO: %s, a code is reported as undeliverable and an invite is dropped',
  async (reply) => {
    const server = await inviteWithFault('RCPT TO', reply);
    expect(await server.requestCode(email)).toBe('code_undeliverable');
    expect(await server.processQueue()).toEqual({ failureCode: 'address_refused', isQueued: false });
    expectSafeLog('is undeliverable');
  },
);

test('an invite keeps its failure code when its retries end', async () => {
  const server = await inviteWithFault('DATA', '550 Quota exceeded');
  await server.processQueue();
  server.mailbox.faults = {};
  expect(await server.processQueue(7 * DAY_MS)).toEqual({ failureCode: 'send_failed', isQueued: false });
  expect(server.mailbox.emails).toEqual([]);
});
