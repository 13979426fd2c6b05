import { expect, test } from 'vitest';

import { OperationContext } from '@/domain/operations/context';
import { addJoinRequest, deleteJoinRequest } from '@/domain/people/joinRequests';
import { DAY_MS } from '@/domain/time';
import { addTool, createTestCompany, runServerTransaction, sendTools } from '@/tests/support/testCompany';

import { cancelCompanyDeletion, scheduleCompanyDeletion, startCompanyPurge } from './companyDeletion';
import { eraseFromParams } from './eraseCopies';
import { listDroppedPhotos } from './listedPhotos';
import { deleteOwnAccount, erasePerson } from './startErasure';

/** `manager` is an administrator, and both managers have signed in. */
function createCompany() {
  const company = createTestCompany();
  for (const id of ['manager', 'manager-2', 'crew']) company.addEmailAddress(id, `${id}@example.com`);
  company.updateRecord('users', 'manager', { isAdmin: true });
  return company;
}

function runRequest(company, userId, applyChanges, ...parameters) {
  const { companyId, now } = company;
  const clientId = company.createUuid();
  const user = company.requireRecord('users', userId);
  const context = new OperationContext({
    reader: company,
    companyId,
    user,
    clientId,
    idSeed: clientId,
    now,
    occurredAt: now,
  });
  applyChanges(context, ...parameters);
  for (const { collection, record } of context.listWrites()) company.writeRecord(collection, record);
}

function listRecipientIds(company, kind) {
  return company
    .queryRecords('notifications', 'kind', kind)
    .map(({ userId }) => userId)
    .sort();
}

test('deleting an account ends access as disabling does, and tells the managers once', () => {
  const company = createCompany();
  addTool(company, { holderUserId: 'crew' });
  const [line] = sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  runRequest(company, 'crew', deleteOwnAccount);
  runRequest(company, 'crew', deleteOwnAccount);

  expect(company.getRecord('users', 'crew')).toMatchObject({
    displayName: 'Alex Crew',
    status: 'disabled',
    sessionVersion: 2,
  });
  expect(company.getRecord('transferLines', line.id).state).toBe('cancelled');
  expect(company.getRecord('places', 'crew-van').responsibleUserId).toBeNull();
  expect(company.queryRecords('signInAddresses', 'userId', 'crew')).toEqual([]);
  expect(listRecipientIds(company, 'tools_to_recover')).toEqual(['warehouse', 'warehouse-2']);
  expect(listRecipientIds(company, 'account_deleted')).toEqual(['manager', 'manager-2']);
});

test.each([
  ['Manager-2@example.com', null],
  ['(202) 555-0143', '+12025550143'],
])('the office contact %s becomes %s when that manager deletes their account', (officeContact, expected) => {
  const company = createCompany();
  company.runOperation('manager', 'updateCompany', { officeContact });
  company.runOperation('manager', 'updateCompany', { name: 'Renamed' });
  runRequest(company, 'manager-2', deleteOwnAccount);
  expect(company.getRecord('companies', company.companyId).officeContact).toBe(expected);
});

test('declining an applicant leaves their name in no record or tombstone', () => {
  const company = createCompany();
  const joinCode = company.addJoinCode();
  const applicant = {
    displayName: 'Pat Applicant',
    address: 'pat@example.com',
    locale: 'en',
    badgeCode: company.createLabelCode(),
  };
  const writes = runServerTransaction(company, (transaction) => {
    deleteJoinRequest(transaction, addJoinRequest(transaction, joinCode, applicant).id);
    return transaction.listWrites();
  });
  expect(writes.filter(({ collection }) => collection === 'notifications')).toHaveLength(2);
  expect(JSON.stringify(writes)).not.toContain('Pat Applicant');
});

test('the last manager who has signed in cannot delete their account, but can delete the company', () => {
  const company = createCompany();
  const invitee = { displayName: 'New Manager', role: 'manager', locale: 'en', email: 'new@example.com' };
  company.runOperation('manager', 'invitePerson', { ...invitee, badgeCode: company.createLabelCode() });
  runRequest(company, 'manager', deleteOwnAccount);

  expect(() => runRequest(company, 'manager-2', deleteOwnAccount)).toThrow('account_of_last_manager');
  runRequest(company, 'manager-2', scheduleCompanyDeletion, 'Test Electric');
  expect(company.getRecord('companies', company.companyId).deletionDueAt).toBe(company.now + 30 * DAY_MS);
});

test('a manager cannot delete the company by disabling its administrator', () => {
  const company = createCompany();
  company.runOperation('manager-2', 'disableUser', { userId: 'manager' });
  expect(() => runRequest(company, 'manager-2', scheduleCompanyDeletion, 'Test Electric')).toThrow(
    'company_admin_disabled',
  );
});

test.each([
  ['crew-2', 'crew', 'permission_denied'],
  ['foreman', 'crew', 'permission_denied'],
  ['warehouse', 'crew', 'permission_denied'],
  ['manager-2', 'foreman', 'user_status_changed'],
  ['manager-2', 'manager', 'admin_required'],
  ['manager-2', 'unknown', 'not_found'],
])('%s cannot erase %s: %s', (actorId, userId, code) => {
  const company = createCompany();
  for (const id of ['crew', 'manager']) company.runOperation('manager-2', 'disableUser', { userId: id });
  expect(() => runRequest(company, actorId, erasePerson, userId, null)).toThrow(code);
});

test.each([
  ['Blake Crew', ['crew@example.com', 'Alex Crew']],
  ['Alex Crew', ['crew@example.com']],
])('beside a colleague named %s, erasing Alex Crew replaces copies of %j', (displayName, expectedTexts) => {
  const company = createCompany();
  company.updateRecord('users', 'crew-2', { displayName });
  company.runOperation('manager', 'disableUser', { userId: 'crew' });
  runRequest(company, 'manager', erasePerson, 'crew', null);
  runRequest(company, 'manager', erasePerson, 'crew', 'Former member');
  expect(company.listRecords('erasures')[0].replacements.map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  ['Ana Ruiz', '$&'],
  ['Ana Ruiz, Ana Ruiz Soto, Diana Ruiz', '$&, Ana Ruiz Soto, Diana Ruiz'],
  ['Drill (Ana Ruiz, Clinic); 2 × Saw (Ana Ruiz)', 'Drill ($&, Clinic); 2 × Saw ($&)'],
  ['María Ana Ruiz', 'María Ana Ruiz'],
])('a copied name in "%s" is replaced only as a whole entry', (name, expected) => {
  const replacements = [{ text: 'Ana Ruiz', replacement: '$&' }];
  expect(eraseFromParams({ name, count: 2 }, { replacements })).toEqual({ name: expected, count: 2 });
});

test.each([
  ['crew', 'Test Electric', 'permission_denied'],
  ['foreman', 'Test Electric', 'permission_denied'],
  ['warehouse', 'Test Electric', 'permission_denied'],
  ['manager-2', 'Test Electric', 'permission_denied'],
  ['manager', 'Test', 'company_name_wrong'],
])('%s cannot delete the company by typing "%s": %s', (userId, typedName, code) => {
  expect(() => runRequest(createCompany(), userId, scheduleCompanyDeletion, typedName)).toThrow(code);
});

test('everyone is told of a deletion, and any manager can restore the company for 30 days', () => {
  const company = createCompany();
  runRequest(company, 'manager', scheduleCompanyDeletion, 'test electric');
  company.now += 30 * DAY_MS - 1;
  runRequest(company, 'manager', scheduleCompanyDeletion, 'Test Electric');
  expect(listRecipientIds(company, 'company_deletion_scheduled')).toHaveLength(8);
  expect(runServerTransaction(company, startCompanyPurge)).toBe(false);
  expect(() => runRequest(company, 'warehouse', cancelCompanyDeletion)).toThrow('permission_denied');

  runRequest(company, 'manager-2', cancelCompanyDeletion);
  company.now += DAY_MS;
  expect(listRecipientIds(company, 'company_restored')).toHaveLength(8);
  expect(runServerTransaction(company, startCompanyPurge)).toBe(false);

  runRequest(company, 'manager', scheduleCompanyDeletion, 'Test Electric');
  company.now += 30 * DAY_MS;
  expect(() => runRequest(company, 'manager', cancelCompanyDeletion)).toThrow('company_deletion_final');
  expect(runServerTransaction(company, startCompanyPurge)).toBe(true);
});

test('neither attaching a photo nor revising a sheet drops a photo', () => {
  const imageUrl = 'media:/planSheets/sheet/first';
  const sheet = { id: 'sheet', imageUrl, earlierRevisions: [], pendingPhotos: [{ photoId: 'second' }] };
  const replacedSheet = { ...sheet, imageUrl: 'media:/planSheets/sheet/second', pendingPhotos: [] };
  expect(
    listDroppedPhotos('planSheets', sheet, { ...replacedSheet, earlierRevisions: [{ imageUrl }] }),
  ).toEqual([]);
  expect(listDroppedPhotos('planSheets', sheet, replacedSheet)).toMatchObject([{ photoId: 'first' }]);
});
