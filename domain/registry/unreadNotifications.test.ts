import { expect, test } from 'vitest';

import { addJoinRequest } from '@/domain/people/joinRequests';
import { runCompanyJob } from '@/tests/support/custody';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { listUnreadNotificationIds } from './unreadNotifications';

function listUnreadKinds(company, userId) {
  return listUnreadNotificationIds(company)
    .map((id) => company.getRecord('notifications', id))
    .filter((notification) => notification.userId === userId)
    .map(({ kind }) => kind);
}

test.each([
  ['crew', 'acceptTransferLines', []],
  ['foreman', 'cancelTransferLines', ['transfer_cancelled', 'transfer_cancelled']],
])('a transfer counts until %s has run %s on its last line', (userId, op, expectedKinds) => {
  const company = createTestCompany();
  for (const line of sendTools(company, 'foreman', 'crew', [addTool(company), addTool(company)])) {
    expect(listUnreadKinds(company, 'crew')).toContain('transfer_received');
    company.runOperation(userId, op, { lineIds: [line.id] });
  }
  expect(listUnreadKinds(company, 'crew')).toEqual(expectedKinds);
});

test('a request for a tool counts until the tool moves', () => {
  const company = createTestCompany();
  const tool = addTool(company);
  company.runOperation('crew', 'requestTool', { toolId: tool.id });
  expect(listUnreadKinds(company, 'foreman')).toEqual(['tool_requested']);
  sendTools(company, 'warehouse', 'crew', [tool]);
  expect(listUnreadKinds(company, 'foreman')).toEqual([]);
});

test('a join request and a card count until any manager answers', () => {
  const company = createTestCompany();
  const { joinCode } = company.addRecord('companySecrets', { id: company.companyId, joinCode: 'CODE' });
  const applicant = {
    address: 'new@example.com',
    displayName: 'New Crew',
    locale: 'en',
    badgeCode: company.createLabelCode(),
  };
  const [user] = runCompanyJob(company, company.now, (transaction) =>
    addJoinRequest(transaction, joinCode, applicant),
  ).listRecords('users');
  const [card] = company
    .runOperation('crew', 'submitCertification', { photoId: 'photo', type: 'OSHA 10', expiresOn: null })
    .listRecords('certifications');
  expect(listUnreadKinds(company, 'manager-2')).toEqual(['join_requested', 'certification_submitted']);

  company.runOperation('manager', 'declineUser', { userId: user.id });
  company.runOperation('manager', 'rejectCertification', {
    certificationId: card.id,
    reasonCode: 'other',
    note: 'Blurred',
  });
  expect(listUnreadKinds(company, 'manager-2')).toEqual([]);
});

test('an equipment request counts for the warehouse until it is fulfilled', () => {
  const company = createTestCompany();
  const lines = [{ itemId: null, category: 'Drills', qty: 1 }];
  const [{ id: requestId }] = company
    .runOperation('foreman', 'submitRequest', { projectId: 'project', lines, neededBy: '2027-02-01' })
    .listRecords('equipmentRequests');
  company.runOperation('manager', 'answerRequest', { requestId, state: 'approved' });
  expect(listUnreadKinds(company, 'warehouse-2')).toEqual(['request_approved']);

  company.runOperation('warehouse', 'fulfillRequest', { requestId });
  expect(listUnreadKinds(company, 'warehouse-2')).toEqual([]);
  expect(listUnreadKinds(company, 'foreman')).toEqual(['request_approved', 'request_fulfilled']);
});
