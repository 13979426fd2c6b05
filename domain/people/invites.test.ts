import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { createCompanyView } from '@/tests/support/companyView';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { getAddressId } from './addresses';
import { getInviteState, listUndeliveredInvites } from './invites';

function createPerson(company, fields) {
  return {
    displayName: 'Pat Lee',
    role: 'crew',
    locale: 'es',
    badgeCode: company.createLabelCode(),
    ...fields,
  };
}

function invitePerson(company, fields) {
  const { error, written } = company.tryOperation('manager', 'invitePerson', createPerson(company, fields));
  return { errorCode: error?.code, userId: written.listRecords('users')[0]?.id };
}

test('an invite creates an active person and expires after 7 days', () => {
  const company = createTestCompany();
  const invitedAt = company.now;
  const { userId } = invitePerson(company, { email: 'Pat@Example.com', phone: '(202) 555-0143' });

  expect(company.getRecord('users', userId)).toMatchObject({
    status: 'active',
    role: 'crew',
    locale: 'es',
    isAdmin: false,
  });
  expect(company.listRecords('invites')).toMatchObject([{ address: 'pat@example.com' }]);
  expect(company.getRecord('signInAddresses', getAddressId('+12025550143')).userId).toBe(userId);
  expect(getInviteState(company, userId, invitedAt + 7 * DAY_MS - 1)).toBe('invited');
  expect(getInviteState(company, userId, invitedAt + 7 * DAY_MS)).toBe('expired');
});

function createUndeliveredInvite() {
  const company = createTestCompany();
  const { userId } = invitePerson(company, { email: 'pat@example.com' });
  company.updateRecord('invites', company.listRecords('invites')[0].id, {
    deliveryFailureCode: 'send_failed',
  });
  return { company, userId };
}

test.each([
  ['resendInvite', {}],
  ['changeAddresses', { email: 'pat.lee@example.com' }],
  ['changeAddresses', { email: null }],
  ['disableUser', {}],
])('%s with %j clears an undelivered invite', (op, fields) => {
  const { company, userId } = createUndeliveredInvite();
  expect(listUndeliveredInvites(company)).toMatchObject([{ userId }]);
  company.runOperation('manager', op, { userId, ...fields });
  expect(listUndeliveredInvites(company)).toEqual([]);
});

test('an invite stays undelivered after it expires, unless the person has signed in', () => {
  const { company, userId } = createUndeliveredInvite();
  expect(getInviteState(company, userId, company.now + 8 * DAY_MS)).toBe('undelivered');
  company.updateRecord('userContacts', userId, { joinedAt: company.now });
  expect(listUndeliveredInvites(company)).toEqual([]);
});

test('a person without an address can receive tools and is invited when they get one', () => {
  const company = createTestCompany();
  const { userId } = invitePerson(company, {});
  expect(sendTools(company, 'warehouse', userId, [addTool(company)])).toHaveLength(1);
  expect(getInviteState(company, userId, company.now)).toBe('not_invited');
  expect(company.tryOperation('manager', 'resendInvite', { userId }).error.code).toBe('address_required');

  company.runOperation('manager', 'changeAddresses', { userId, phone: '202 555 0143' });

  expect(company.listRecords('invites')).toMatchObject([{ userId, address: '+12025550143' }]);
});

test('refuses an address of a colleague or of another company', () => {
  const company = createTestCompany();
  company.addEmailAddress('crew', 'alex@example.com');
  company.addRecord('signInAddresses', {
    id: getAddressId('other@example.com'),
    companyId: 'company-b',
    userId: 'crew',
  });

  expect(invitePerson(company, { email: 'ALEX@example.com' }).errorCode).toBe('address_taken');
  expect(
    company.tryOperation('manager', 'changeAddresses', { userId: 'crew', email: 'other@example.com' }).error
      .code,
  ).toBe('address_taken');
  const { outcome } = createCompanyView(company, 'manager').previewOperation({
    clientId: 'a',
    op: 'invitePerson',
    payload: createPerson(company, { email: 'alex@example.com' }),
    occurredAt: company.now,
  });
  expect(outcome.error.code).toBe('address_taken');
});

test('one address gets 3 invites a day, also through new people', () => {
  const company = createTestCompany();
  const { userId } = invitePerson(company, { email: 'pat@example.com' });
  company.runOperation('manager', 'resendInvite', { userId });
  company.runOperation('manager', 'resendInvite', { userId });

  expect(company.tryOperation('manager', 'resendInvite', { userId }).error.code).toBe('invite_limit_reached');
  company.runOperation('manager', 'disableUser', { userId });
  expect(invitePerson(company, { email: 'pat@example.com' }).errorCode).toBe('invite_limit_reached');
  company.now += DAY_MS;
  expect(invitePerson(company, { email: 'pat@example.com' }).errorCode).toBeUndefined();
});

test('a company sends 500 invites a day, 100 of them by SMS, and can still add people', () => {
  const company = createTestCompany();
  for (let index = 0; index < 110; index += 1)
    invitePerson(company, { phone: `+${(index < 100 ? 1_202_555_0100 : 1_303_555_0000) + index}` });
  expect(company.listRecords('invites')).toHaveLength(100);
  for (let index = 0; index < 410; index += 1)
    invitePerson(company, { email: `person-${index}@example.com` });
  expect(invitePerson(company, { email: 'late@example.com', sendsInvite: false }).errorCode).toBeUndefined();
  expect(company.listRecords('invites')).toHaveLength(500);
});

test('a person who has signed in needs no invite and keeps an address', () => {
  const company = createTestCompany();
  company.addEmailAddress('crew', 'alex@example.com');
  company.runOperation('manager', 'changeAddresses', { userId: 'crew', email: 'new@example.com' });

  expect(company.listRecords('invites')).toEqual([]);
  expect(company.listRecords('signInAddresses')).toMatchObject([{ id: getAddressId('new@example.com') }]);
  expect(company.tryOperation('manager', 'resendInvite', { userId: 'crew' }).error.code).toBe(
    'already_joined',
  );
  expect(company.tryOperation('manager', 'changeAddresses', { userId: 'crew' }).error.code).toBe(
    'address_required',
  );
});
