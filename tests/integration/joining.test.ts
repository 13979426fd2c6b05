import { randomBytes } from 'node:crypto';

import { partition } from 'es-toolkit';
import { expect, test } from 'vitest';

import { encodeLabelCode } from '@/domain/codes/labelCodes';
import { DAY_MS } from '@/domain/time';
import { findSignInAddress } from '@/functions/auth/lookups';
import { resumeApprovedSession } from '@/functions/auth/signIn';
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
    locale: 'es',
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

test('an invite works once, and no sign-in changes its language', async () => {
  const [company, email, server] = [await seedTestCompany(), createTestEmail(), createSignInServer()];
  await invitePerson(company, email);
  const inviteKey = await readInviteKey(company);
  expect(await getInvite(server.context, inviteKey)).toEqual({
    companyName: 'Test Electric',
    role: 'foreman',
    address: email,
  });

  const { session } = await server.signIn(email, { locale: 'en' });

  expect(await getOutcome(getInvite(server.context, inviteKey))).toBe('invite_used');
  server.clock.now += 8 * DAY_MS;
  expect((await server.signIn(email)).session).toEqual(session);
  expect(server.messages[0].subject).toContain('es tu código');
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
  await pushOperation(company, 'manager', 'resendInvite', { userId: inviteKey.userId }, server.context);
  expect(await getOutcome(getInvite(createSignInServer().context, inviteKey))).toBe('invite_expired');
  expect(await getOutcome(server.signIn(email))).toBe('ok');
});

test('after a lapsed invite, a company code leads to a request whose approval opens the invited record', async () => {
  const [company, email, server] = [await seedCompanyWithCode(), createTestEmail(), createSignInServer()];
  await invitePerson(company, email);
  const { userId: existingUserId } = await readInviteKey(company);
  server.clock.now += 8 * DAY_MS;
  const { session } = await askToJoin(server, company, email);
  const resumeSession = () =>
    resumeApprovedSession(server.context, { ...session, sessionVersion: 1 }, session);

  expect(await readStoredRecord(company, 'users', session.userId)).toMatchObject({ status: 'pending' });
  expect(await getOutcome(resumeSession())).toBe('unknown_account');
  await pushOperation(company, 'manager', 'approveUser', {
    userId: session.userId,
    role: 'crew',
    existingUserId,
  });
  expect((await resumeSession()).session.userId).toBe(existingUserId);
  await pushOperation(company, 'manager', 'revokeSessions', { userId: existingUserId });
  expect(await getOutcome(resumeSession())).toBe('unknown_account');
  expect((await server.signIn(email)).session.userId).toBe(existingUserId);
});

test('of two companies that invite one address at once, the one whose link its holder opens gets it', async () => {
  const [email, server] = [createTestEmail(), createSignInServer()];
  const companies = await Promise.all([seedTestCompany(), seedTestCompany()]);
  await Promise.all(companies.map((company) => invitePerson(company, email, createTestServer())));
  const { companyId } = await findSignInAddress(server.context, email);
  const [[firstKey], [secondKey]] = partition(
    await Promise.all(companies.map(readInviteKey)),
    (key) => key.companyId === companyId,
  );

  expect((await server.signIn(email, { inviteKey: secondKey })).session.companyId).toBe(secondKey.companyId);
  expect(await getOutcome(getInvite(server.context, firstKey))).toBe('invite_expired');
  expect((await invitePerson(await seedTestCompany(), email)).error.code).toBe('address_taken');
});

test("a stranger's address that the office attached to a member keeps them from no other company", async () => {
  const [company, otherCompany] = [
    await seedTestCompany((builder) => builder.addEmailAddress('crew', createTestEmail())),
    await seedCompanyWithCode(),
  ];
  const server = createSignInServer();
  const joinFunctions = [
    async (email) => {
      await invitePerson(otherCompany, email);
      return server.signIn(email, { inviteKey: await readInviteKey(otherCompany) });
    },
    (email) => askToJoin(server, otherCompany, email),
    (email) => createOwnCompany(server, email),
  ];
  for (const joinOtherCompany of joinFunctions) {
    const email = createTestEmail();
    expect(
      (await pushOperation(company, 'manager', 'changeAddresses', { userId: 'crew', email })).error,
    ).toBeNull();
    expect((await joinOtherCompany(email)).session.companyId).not.toBe(company.companyId);
    expect(await readStoredRecord(company, 'userContacts', 'crew')).toMatchObject({ email: null });
  }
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
  expect(await server.requestCode(createTestEmail(), { joinCode })).toMatchObject({
    companyName: 'Lee Electric',
  });
});
