import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { encodeLabelCode } from '@/domain/codes/labelCodes';
import { DAY_MS } from '@/domain/time';
import { createCompany, joinCompany } from '@/functions/auth/signUp';
import { getInvite } from '@/functions/invites/getInvite';
import {
  createTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { createSignInServer, createTestEmail, getOutcome } from '@/tests/support/signInServer';

function seedCompanyWithCode() {
  return seedTestCompany((company) => company.addJoinCode());
}

function invitePerson(company, email, server) {
  const person = {
    displayName: 'Pat Lee',
    role: 'foreman',
    locale: 'en',
    email,
    badgeCode: company.createLabelCode(),
  };
  return pushOperation(company, 'manager', 'invitePerson', person, server);
}

async function readInviteKey(company) {
  const [{ id, inviteId }] = await listStoredRecords(company, 'userContacts');
  return { companyId: company.companyId, inviteId, userId: id };
}

async function askToJoin(
  server,
  company,
  address,
  joinCode = company.listRecords('companySecrets')[0].joinCode,
) {
  const code = await server.receiveCode(address, { joinCode });
  return joinCompany(
    server.context,
    { address, code, joinCode, displayName: 'Pat Lee', locale: 'es' },
    'client',
  );
}

async function createOwnCompany(server, address) {
  const code = await server.receiveCode(address);
  return createCompany(
    server.context,
    { address, code, companyName: 'Lee Electric', displayName: 'Pat Lee', locale: 'es' },
    'client',
  );
}

test('an invite works once, and the language of the first sign-in is kept', async () => {
  const [company, email, server] = [await seedTestCompany(), createTestEmail(), createSignInServer()];
  await invitePerson(company, email);
  const inviteKey = await readInviteKey(company);
  expect(await getInvite(server.context, inviteKey)).toEqual({
    companyName: 'Test Electric',
    role: 'foreman',
    address: email,
  });

  const { session } = await server.signIn(email, 'es');

  expect(await getOutcome(getInvite(server.context, inviteKey))).toBe('invite_used');
  server.clock.now += 8 * DAY_MS;
  expect((await server.signIn(email, 'en')).session).toEqual(session);
  expect(await readStoredRecord(company, 'users', session.userId)).toMatchObject({
    status: 'active',
    locale: 'es',
  });
});

test('an expired invite admits nobody, and a new one replaces it', async () => {
  const [company, email, server] = [await seedCompanyWithCode(), createTestEmail(), createSignInServer()];
  await invitePerson(company, email);
  const inviteKey = await readInviteKey(company);
  server.clock.now += 8 * DAY_MS;

  expect(await getOutcome(server.signIn(email))).toBe('invite_expired');
  expect(await getOutcome(askToJoin(server, company, email))).toBe('invite_expired');
  await pushOperation(company, 'manager', 'resendInvite', { userId: inviteKey.userId }, server.context);
  expect(await getOutcome(getInvite(createSignInServer().context, inviteKey))).toBe('invite_expired');
  expect(await getOutcome(server.signIn(email))).toBe('ok');
});

test('of two companies that invite one address at once, one gets it', async () => {
  const email = createTestEmail();
  const companies = await Promise.all([seedTestCompany(), seedTestCompany()]);
  const results = await Promise.all(
    companies.map((company) => invitePerson(company, email, createTestServer())),
  );
  expect(results.map(({ error }) => error?.code ?? 'ok').sort()).toEqual(['address_taken', 'ok']);
});

test('a company code makes one pending user, whose address is free again after a decline', async () => {
  const [company, email, server] = [await seedCompanyWithCode(), createTestEmail(), createSignInServer()];
  const { session } = await askToJoin(server, company, email);

  expect((await askToJoin(server, company, email)).session).toEqual(session);
  expect(await readStoredRecord(company, 'users', session.userId)).toMatchObject({
    status: 'pending',
    locale: 'es',
  });
  expect((await listStoredRecords(company, 'notifications')).map(({ userId }) => userId)).toEqual([
    'manager',
    'manager-2',
  ]);
  await pushOperation(company, 'manager', 'declineUser', { userId: session.userId });
  expect(await getOutcome(server.signIn(email))).toBe('unknown_account');
});

test("a replaced company code stops working, and another company's cannot be taken", async () => {
  const [company, otherCompany, server] = [
    await seedCompanyWithCode(),
    await seedCompanyWithCode(),
    createSignInServer(),
  ];
  const joinCode = encodeLabelCode(randomBytes(8));
  await pushOperation(company, 'manager', 'replaceJoinCode', { joinCode });

  expect((await pushOperation(otherCompany, 'manager', 'replaceJoinCode', { joinCode })).error.code).toBe(
    'join_code_taken',
  );
  expect(await getOutcome(askToJoin(server, company, createTestEmail()))).toBe('join_code_wrong');
  expect((await askToJoin(server, company, createTestEmail(), joinCode)).session.companyId).toBe(
    company.companyId,
  );
});

test('an unaccepted invite or a pending request does not hold an address, and a membership does', async () => {
  const [firstCompany, secondCompany] = [await seedCompanyWithCode(), await seedCompanyWithCode()];
  const [email, server] = [createTestEmail(), createSignInServer()];
  await invitePerson(firstCompany, email);

  const { session: mistakenSession } = await askToJoin(server, secondCompany, email);
  const { session } = await askToJoin(server, firstCompany, email);
  await pushOperation(firstCompany, 'manager', 'approveUser', { userId: session.userId, role: 'crew' });

  expect(await readStoredRecord(secondCompany, 'users', mistakenSession.userId)).toBeUndefined();
  expect(await getOutcome(askToJoin(server, secondCompany, email))).toBe('already_member');
  expect(await getOutcome(createOwnCompany(server, email))).toBe('already_member');
});

test('only a listed address creates a company, and becomes its administrator', async () => {
  const email = createTestEmail();
  const server = createSignInServer({ companyCreatorEmails: [email] });

  expect(await getOutcome(createOwnCompany(server, createTestEmail()))).toBe('company_creation_denied');
  const { session } = await createOwnCompany(server, email);

  expect(await listStoredRecords(session, 'users')).toMatchObject([
    { id: session.userId, role: 'manager', isAdmin: true, status: 'active' },
  ]);
  expect(await listStoredRecords(session, 'places')).toMatchObject([
    { type: 'warehouse', name: 'Bodega principal' },
  ]);
  const [{ joinCode }] = await listStoredRecords(session, 'companySecrets');
  expect(await server.requestCode(createTestEmail(), { joinCode })).toEqual({ companyName: 'Lee Electric' });
});
