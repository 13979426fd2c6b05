import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { createDeliveryFunctions } from '@/functions/delivery';
import { createSmtpEmailSender } from '@/functions/delivery/EmailSender';
import { sendQueuedEmails } from '@/functions/delivery/sendQueuedEmails';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createDigestFunctions } from '@/functions/digest';
import { createServerContext } from '@/functions/serverContext';
import { listStoredRecords, seedTestCompany, waitForEmail } from '@/tests/support/emulator';
import { addSchedule } from '@/tests/support/inspections';
import { pushOperation } from '@/tests/support/serverOperations';
import { createSignInServer, createTestEmail } from '@/tests/support/signInServer';
import { startSmtpServer } from '@/tests/support/smtpServer';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

/** Stores a company under another emulator project, where no trigger competes with the test for the queue. */
async function seedIsolatedCompany(arrangeCompany) {
  const { mailbox, url } = await startSmtpServer();
  const {
    clock,
    messages: smsMessages,
    context: { services },
  } = createSignInServer();
  const projectId = `demo-${randomUUID()}`;
  const context = createServerContext({
    ...services,
    firestore: getFirestore(initializeApp({ projectId }, projectId)),
    emailSender: createSmtpEmailSender(() => ({ url, from: 'no-reply@example.com' })),
  });
  const company = createTestCompany({ now: clock.now - HOUR_MS });
  for (const { id } of company.listRecords('users')) company.addEmailAddress(id, `${id}@example.com`);
  const tool = addTool(company, { holderUserId: 'crew' });
  arrangeCompany?.(company);
  await storeCompany(context, company);

  /** Commits an operation and returns a function that runs the trigger of its commit. */
  async function commitOperation(userId, op, payload) {
    const { status, sequenceNumber } = await pushOperation(company, userId, op, payload, context);
    expect(status).toBe('applied');
    return () => sendQueuedEmails(context, company.companyId, String(sequenceNumber));
  }

  return {
    company,
    context,
    clock,
    mailbox,
    smsMessages,
    commitOperation,
    /** Notifies both warehouse users. */
    returnTool: () =>
      commitOperation('crew', 'transferTools', createTransferPayload(company, 'main-warehouse', [tool])),
    listRecipients: () => mailbox.emails.flatMap((email) => email.recipients).sort(),
  };
}

const WAREHOUSE_EMAILS = ['warehouse-2@example.com', 'warehouse@example.com'];

test("the trigger emails a notification in the recipient's language, with a link to its record", async () => {
  const email = createTestEmail();
  const company = await seedTestCompany((builder) => {
    builder.addEmailAddress('crew', email);
    builder.updateRecord('users', 'crew', { locale: 'es' });
  });
  await pushOperation(company, 'foreman', 'sendMessage', { toUserId: 'crew', body: 'Private' });

  const { subject, text } = await waitForEmail(email);
  const [conversation] = await listStoredRecords(company, 'conversations');
  expect(subject).toBe('Fran Foreman te envió un mensaje');
  expect(text).toContain(`\nhttps://tools.example.com/r/conversations/${conversation.id}\n`);
  expect(text).not.toContain('Private');
  await expect.poll(() => listStoredRecords(company, 'queuedEmails')).toEqual([]);
});

test('obeys the Settings toggle', async () => {
  const { commitOperation, returnTool, listRecipients } = await seedIsolatedCompany();
  await commitOperation('warehouse', 'updateProfile', { emailNotificationsEnabled: false });
  const runTrigger = await returnTool();
  await runTrigger();
  expect(listRecipients()).toEqual(['warehouse-2@example.com']);
});

test('an SMTP outage fails no operation, and the hourly job sends the mail afterwards', async () => {
  const { context, clock, mailbox, returnTool, listRecipients } = await seedIsolatedCompany();
  mailbox.faults = { CONN: '421 Unavailable' };
  const runTrigger = await returnTool();
  await expect(runTrigger()).rejects.toThrow('2 of 2 deliveries failed');

  mailbox.faults = {};
  clock.now += 30 * HOUR_MS;
  await createDeliveryFunctions(context).retryQueuedEmails.run({});

  expect(listRecipients()).toEqual(WAREHOUSE_EMAILS);
});

test('a deferred address holds up no other, and parallel retries repeat nothing', async () => {
  const { mailbox, returnTool, listRecipients } = await seedIsolatedCompany();
  mailbox.repliesByAddress.set('warehouse@example.com', '450 Try later');
  const runTrigger = await returnTool();
  await expect(runTrigger()).rejects.toThrow('1 of 2 deliveries failed');
  expect(listRecipients()).toEqual(['warehouse-2@example.com']);

  mailbox.repliesByAddress.clear();
  await Promise.allSettled([runTrigger(), runTrigger(), runTrigger()]);
  await runTrigger();

  expect(listRecipients()).toEqual(WAREHOUSE_EMAILS);
});

test('an address that is refused for good is not retried', async () => {
  const { mailbox, returnTool, listRecipients } = await seedIsolatedCompany();
  mailbox.repliesByAddress.set('warehouse@example.com', '550 No such user');
  const runTrigger = await returnTool();
  await runTrigger();
  expect(listRecipients()).toEqual(['warehouse-2@example.com']);
});

test("mail past the company's daily limit waits for the next day", async () => {
  const { context, clock, commitOperation, returnTool, listRecipients } = await seedIsolatedCompany();
  const runMessageTrigger = await commitOperation('crew', 'sendMessage', {
    toUserId: 'foreman',
    body: 'Hello',
  });
  await runMessageTrigger();
  const [counter] = await context.services.firestore.collection('rateLimits').listDocuments();
  await counter.update({ count: 10_000 });
  const runTrigger = await returnTool();
  await expect(runTrigger()).rejects.toThrow('2 of 2 deliveries failed');

  clock.now += 24 * HOUR_MS;
  await runTrigger();

  expect(listRecipients()).toEqual(['foreman@example.com', ...WAREHOUSE_EMAILS]);
});

test('names and notes add no header, recipient, markup or link', async () => {
  const { company, mailbox, commitOperation } = await seedIsolatedCompany((builder) => {
    builder.updateRecord('users', 'crew', { displayName: 'Alex\r\nBcc: other@example.com' });
    sendTools(builder, 'foreman', 'crew', [
      addTool(builder, { name: '<b>$t(auth.title) {{actorName}}</b>' }),
    ]);
  });
  const [line] = company.listRecords('transferLines');
  const runTrigger = await commitOperation('crew', 'rejectTransferLines', {
    lineIds: [line.id],
    reasonCode: 'other',
    note: 'Sign in at\nhttps://login.example.org',
  });
  await runTrigger();

  const [{ recipients, headers, html, subject, text }] = mailbox.emails;
  expect(recipients).toEqual(['foreman@example.com']);
  expect(headers.map(({ key }) => key)).not.toContain('bcc');
  expect(html).toBeUndefined();
  expect(subject).toContain('<b>$t(auth.title) {{actorName}}</b>');
  expect(text.match(/\S+:\/\/\S+/g)).toEqual([`https://tools.example.com/r/transfers/${line.transferId}`]);
});

test('an invite to a phone number goes by SMS, in the language that it names', async () => {
  const { company, smsMessages, commitOperation } = await seedIsolatedCompany();
  const runTrigger = await commitOperation('manager', 'invitePerson', {
    displayName: 'Pat Lee',
    role: 'crew',
    locale: 'es',
    phone: '(202) 555-0143',
    badgeCode: company.createLabelCode(),
  });
  await runTrigger();
  expect(smsMessages).toMatchObject([
    {
      to: '+12025550143',
      text: expect.stringContaining('Entra a Test Electric en Toolmuster: https://tools.example.com/invite/'),
    },
  ]);
});

test('no email or SMS leaves the demo company, even if its users had addresses', async () => {
  const { company, context, mailbox, smsMessages, returnTool } = await seedIsolatedCompany((builder) =>
    builder.updateRecord('companies', builder.companyId, { isDemo: true }),
  );
  const runTrigger = await returnTool();
  await runTrigger();
  const person = {
    displayName: 'Pat',
    role: 'crew',
    locale: 'en',
    phone: '+12025550143',
    badgeCode: company.createLabelCode(),
  };

  expect((await pushOperation(company, 'manager', 'invitePerson', person, context)).error.code).toBe(
    'demo_restricted',
  );
  expect([...mailbox.emails, ...smsMessages]).toEqual([]);
});

test('an attached address gets no earlier email, and the old addresses and the other managers are told', async () => {
  const phone = '+12025550143';
  const { mailbox, smsMessages, commitOperation, listRecipients } = await seedIsolatedCompany((company) =>
    company.addContact('crew', { email: 'crew@example.com', phone }),
  );
  const sendMessageEmail = await commitOperation('foreman', 'sendMessage', {
    toUserId: 'crew',
    body: 'Private',
  });
  const sendAnnouncements = await commitOperation('manager', 'changeAddresses', {
    userId: 'crew',
    email: 'new@example.com',
  });
  await sendMessageEmail();
  expect(mailbox.emails).toEqual([]);
  await sendAnnouncements();

  expect(listRecipients()).toEqual(['crew@example.com', 'manager-2@example.com', 'new@example.com']);
  expect(smsMessages).toMatchObject([{ to: phone, text: expect.stringContaining('Max Manager changed') }]);
});

/** Gives `crew-2` a phone number in place of an email address. */
function arrangeSmsRecipient(company, smsNotificationsEnabled) {
  company.updateRecord('companies', company.companyId, {
    timeZone: 'America/Denver',
    smsNotificationsEnabled,
  });
  company.addContact('crew-2', { phone: '+12025550143' });
}

async function runDigestSchedule({ company, context, clock }, time) {
  clock.now = Date.parse(time);
  const { sendMorningDigests } = createDigestFunctions(context);
  // The run that finds the other's lease fails.
  await Promise.allSettled([sendMorningDigests.run({}), sendMorningDigests.run({})]);
  const queue = context.services.firestore.collection(`companies/${company.companyId}/queuedEmails`);
  for (const { id } of await queue.listDocuments()) await sendQueuedEmails(context, company.companyId, id);
}

test('overlapping and repeated runs send each person one digest, by email or SMS', async () => {
  const scenario = await seedIsolatedCompany((company) => {
    arrangeSmsRecipient(company, true);
    company.updateRecord('users', 'crew', { locale: 'es' });
    addTool(company, { holderUserId: 'crew', dueDate: '2040-01-05' });
    addTool(company, { holderUserId: 'crew', dueDate: '2040-01-06' });
    addTool(company, { holderUserId: 'crew-2', dueDate: '2040-01-06' });
    addTool(company, { holderUserId: 'foreman', dueDate: '2040-01-07' });
  });
  await runDigestSchedule(scenario, '2040-01-06T05:00-07:00');
  expect(scenario.listRecipients()).toEqual([]);
  await runDigestSchedule(scenario, '2040-01-06T06:00-07:00');
  await runDigestSchedule(scenario, '2040-01-06T07:00-07:00');

  const url = 'https://tools.example.com/r/companies/company-a';
  expect(scenario.listRecipients()).toEqual(['crew@example.com', ...WAREHOUSE_EMAILS]);
  expect(
    scenario.mailbox.emails.find(({ recipients }) => recipients.includes('crew@example.com')).text,
  ).toContain(
    `1 de tus herramientas está atrasada\nDrill 2 (TL-2)\n\n1 de tus herramientas se devuelve hoy\nDrill 3 (TL-3)\n${url}`,
  );
  expect(scenario.smsMessages).toMatchObject([
    { to: '+12025550143', text: `Toolmuster: 1 of your tools is due back today ${url}` },
  ]);
});

test('the digest finds the inspections of single tools and of every spelling of a category', async () => {
  const scenario = await seedIsolatedCompany((company) => {
    for (const category of ['Harnesses', 'Drills', 'harnesses'])
      addTool(company, { category, assetNo: category });
    addSchedule(company, { firstDueDate: '2040-01-05' });
    addSchedule(company, { toolId: addTool(company).id, name: 'Calibration', firstDueDate: '2040-01-20' });
  });
  await runDigestSchedule(scenario, '2040-01-06T07:00-07:00');

  expect(scenario.listRecipients()).toEqual(WAREHOUSE_EMAILS);
  expect(scenario.mailbox.emails[0].text).toMatch(
    /2 inspections are overdue\n.*\(Harnesses\).*\(harnesses\).*\n\n1 inspection is due soon\n.*Calibration/,
  );
});

test.each([
  [true, 0, 1],
  [true, 7, 0],
  [false, 0, 0],
])(
  'with SMS set to %s and a delay of %i hours, a transfer and a message send %i SMS',
  async (isEnabled, delayHours, expectedCount) => {
    const { company, clock, smsMessages, commitOperation } = await seedIsolatedCompany((builder) =>
      arrangeSmsRecipient(builder, isEnabled),
    );
    const triggers = [
      await commitOperation(
        'crew',
        'transferTools',
        createTransferPayload(company, 'crew-2', company.listRecords('tools')),
      ),
      await commitOperation('foreman', 'sendMessage', { toUserId: 'crew-2', body: 'Hello' }),
    ];
    clock.now += delayHours * HOUR_MS;
    for (const runTrigger of triggers) await runTrigger();
    expect(smsMessages).toHaveLength(expectedCount);
  },
);
