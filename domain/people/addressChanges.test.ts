import { expect, test } from 'vitest';

import { createCompanyView } from '@/tests/support/companyView';
import { createTestCompany, runServerTransaction } from '@/tests/support/testCompany';

import { joinByCompanyCode, setOwnAddress, signInUser } from './signIns';

/** Everyone has signed in, `manager-2` is the administrator, and `crew` has received a private message. */
function createSignedInCompany() {
  const company = createTestCompany();
  for (const { id } of company.listRecords('users')) company.addEmailAddress(id, `${id}@example.com`);
  company.updateRecord('users', 'manager-2', { isAdmin: true });
  company.runOperation('foreman', 'sendMessage', { toUserId: 'crew', body: 'Private' });
  return company;
}

function listVisibleTexts(company, userId) {
  const view = createCompanyView(company, userId);
  return [
    ...view.listRecords('messages').map((message) => message.body),
    ...view.listRecords('conversations').map((conversation) => conversation.lastMessagePreview),
    ...view.listRecords('notifications').map((notification) => notification.kind),
  ];
}

function changeEmail(company, actorId, userId, email = 'new@example.com') {
  return company.tryOperation(actorId, 'changeAddresses', { userId, email }).error?.code;
}

function askToJoin(company, address) {
  const applicant = { address, displayName: 'Alex', locale: 'es', badgeCode: company.createLabelCode() };
  const joinCode = company.addJoinCode();
  return runServerTransaction(company, (transaction) => joinByCompanyCode(transaction, joinCode, applicant));
}

const ATTACHMENTS = {
  'a replacement': (company) => changeEmail(company, 'manager', 'crew'),
  'an addition': (company) =>
    company.runOperation('manager', 'changeAddresses', {
      userId: 'crew',
      email: 'crew@example.com',
      phone: '+12025550143',
    }),
  'a replacement while disabled'(company) {
    company.runOperation('manager', 'disableUser', { userId: 'crew' });
    changeEmail(company, 'manager', 'crew', null);
    changeEmail(company, 'manager', 'crew');
    company.runOperation('manager', 'enableUser', { userId: 'crew' });
  },
  'a rehire'(company) {
    company.runOperation('manager', 'disableUser', { userId: 'crew' });
    const { id } = askToJoin(company, 'new@example.com');
    company.runOperation('manager', 'approveUser', { userId: id, role: 'crew', existingUserId: 'crew' });
  },
};

test.each(Object.entries(ATTACHMENTS))(
  '%s is recorded and announced, signs out and hides earlier messages',
  (_title, attachAddress) => {
    const company = createSignedInCompany();
    attachAddress(company);

    expect(company.listRecords('users')).toHaveLength(8);
    expect(company.getRecord('users', 'crew').status).toBe('active');
    expect(company.getRecord('users', 'crew').sessionVersion).toBeGreaterThan(1);
    expect(company.listRecords('addressChanges')[0]).toMatchObject({
      userId: 'crew',
      changedByUserId: 'manager',
      recipientAddresses: ['crew@example.com'],
    });
    expect(listVisibleTexts(company, 'manager-2')).toContain('address_attached');
    expect(listVisibleTexts(company, 'crew').join()).not.toMatch(/Private|message_received/);

    company.runOperation('foreman', 'sendMessage', { toUserId: 'crew', body: 'Later' });
    expect(listVisibleTexts(company, 'crew').join()).toMatch(/^Later,Later,.*message_received$/);
    expect(listVisibleTexts(company, 'foreman')).toEqual(['Private', 'Later', 'Private', 'Later']);
  },
);

test('a person who changes their own address keeps their session and messages', () => {
  const company = createSignedInCompany();
  const setAddress = (address) =>
    runServerTransaction(company, (transaction) =>
      setOwnAddress(transaction, company.getRecord('users', 'crew'), address),
    );
  expect(() => setAddress('foreman@example.com')).toThrow('already_member');
  setAddress('new@example.com');

  expect(company.getRecord('users', 'crew').sessionVersion).toBe(1);
  expect(listVisibleTexts(company, 'crew')).toEqual(['Private', 'Private', 'message_received']);
  expect(company.listRecords('addressChanges')).toMatchObject([
    { addresses: ['new@example.com'], recipientAddresses: ['crew@example.com'] },
  ]);
  expect(changeEmail(company, 'manager', 'manager', 'typo@example.com')).toBe('own_address');
});

test("no change of role or status lets a manager attach an administrator's address", () => {
  const company = createSignedInCompany();
  const setAdmin = (actorId, userId, isAdmin) =>
    company.tryOperation(actorId, 'changeRole', { userId, role: 'manager', isAdmin }).error?.code;
  const errorCodes = [
    changeEmail(company, 'manager', 'manager-2'),
    setAdmin('manager', 'manager-2', false),
    setAdmin('manager', 'crew-2', true),
  ];
  company.runOperation('manager', 'disableUser', { userId: 'manager-2' });
  const approval = {
    userId: askToJoin(company, 'other@example.com').id,
    role: 'crew',
    existingUserId: 'manager-2',
  };
  errorCodes.push(
    changeEmail(company, 'manager', 'manager-2'),
    setAdmin('manager', 'crew-2', true),
    company.tryOperation('manager', 'approveUser', approval).error?.code,
  );
  expect(errorCodes).toEqual(Array(6).fill('admin_required'));

  company.runOperation('manager', 'enableUser', { userId: 'manager-2' });
  expect(setAdmin('manager-2', 'manager', true)).toBeUndefined();
  expect(changeEmail(company, 'manager', 'manager-2')).toBeUndefined();
});

const PAT = { email: 'pat@example.com', phone: '+12025550143' };

function signIn(company, address) {
  return runServerTransaction(company, (transaction) => signInUser(transaction, address));
}

/** Returns a company whose office invited Pat with two addresses, and Pat, who has signed in by email. */
function inviteWithTwoAddresses() {
  const company = createTestCompany();
  const badgeCode = company.createLabelCode();
  company.runOperation('manager', 'invitePerson', {
    ...PAT,
    displayName: 'Pat',
    role: 'crew',
    locale: 'es',
    badgeCode,
  });
  return { company, user: signIn(company, PAT.email) };
}

test("an invite's second address signs in only after the person has confirmed it", () => {
  const { company, user } = inviteWithTwoAddresses();
  expect(() => signIn(company, PAT.phone)).toThrow('address_unconfirmed');
  runServerTransaction(company, (transaction) => setOwnAddress(transaction, user, PAT.phone));
  expect(signIn(company, PAT.phone)).toMatchObject({ id: user.id, identityId: null });
});

test('removing the only confirmed address starts a new identity for the other', () => {
  const { company, user } = inviteWithTwoAddresses();
  company.runOperation('foreman', 'sendMessage', { toUserId: user.id, body: 'Private' });
  company.runOperation('manager', 'changeAddresses', { userId: user.id, email: null, phone: PAT.phone });
  expect(signIn(company, PAT.phone).id).toBe(user.id);
  expect(listVisibleTexts(company, user.id)).not.toContain('Private');
});

test('an attached address no longer signs in once the person has signed in with their own', () => {
  const company = createSignedInCompany();
  company.runOperation('manager', 'changeAddresses', {
    userId: 'crew',
    email: 'crew@example.com',
    phone: PAT.phone,
  });
  signIn(company, 'crew@example.com');
  expect(() => signIn(company, PAT.phone)).toThrow('address_unconfirmed');
});

test('someone imported without an invite waits for approval, and then has the imported record', () => {
  const company = createTestCompany();
  const [{ id: importedId }] = company
    .runOperation('manager', 'invitePerson', {
      email: 'pat@example.com',
      displayName: 'Pat',
      role: 'crew',
      locale: 'en',
      badgeCode: company.createLabelCode(),
      sendsInvite: false,
    })
    .listRecords('users');
  const { id, status } = askToJoin(company, 'pat@example.com');
  expect(status).toBe('pending');
  expect(company.getRecord('userContacts', id).matchedUserId).toBe(importedId);

  company.runOperation('manager', 'approveUser', { userId: id, role: 'foreman', existingUserId: importedId });

  expect(company.getRecord('users', id)).toBeUndefined();
  expect(askToJoin(company, 'pat@example.com')).toMatchObject({
    id: importedId,
    role: 'foreman',
    locale: 'es',
    identityId: null,
  });
});
