import { expect, test } from 'vitest';

import { addTask } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { isPossiblyWithUser, listToolsToRecover } from './recovery';

function listRecoveryIds(company) {
  return listToolsToRecover(company, company.getRecord('users', 'crew'))
    .map((tool) => tool.id)
    .sort();
}

function changeRole(company, actorId, userId, role, isAdmin = false) {
  return company.tryOperation(actorId, 'changeRole', { userId, role, isAdmin }).error?.code;
}

test('disabling cancels waiting lines, ends responsibility and lists the tools to recover', () => {
  const company = createTestCompany();
  const heldTool = addTool(company, { holderUserId: 'crew' });
  const sentTool = addTool(company, { holderUserId: 'crew' });
  const vanTool = addTool(company, { expectedPlaceId: 'crew-van', status: 'in_use' });
  const incomingTool = addTool(company, { holderUserId: 'foreman' });
  addTool(company, { expectedPlaceId: 'crew-van', holderUserId: 'crew-2' });
  const lines = [
    ...sendTools(company, 'foreman', 'crew', [incomingTool]),
    ...sendTools(company, 'warehouse', 'crew-van', [addTool(company)]),
    ...sendTools(company, 'crew', 'crew-2', [sentTool]),
  ];

  const written = company.runOperation('manager', 'disableUser', { userId: 'crew' });

  expect(lines.map(({ id }) => company.getRecord('transferLines', id).state)).toEqual([
    'cancelled',
    'cancelled',
    'pending',
  ]);
  expect(company.getRecord('tools', incomingTool.id)).toMatchObject({
    status: 'in_use',
    holderUserId: 'foreman',
  });
  expect(company.getRecord('places', 'crew-van').responsibleUserId).toBeNull();
  expect(company.getRecord('users', 'crew')).toMatchObject({ displayName: 'Alex Crew', status: 'disabled' });
  const incomingToolIds = lines.slice(0, 2).map((line) => line.toolId);
  expect(listRecoveryIds(company)).toEqual([heldTool.id, sentTool.id, vanTool.id, ...incomingToolIds].sort());
  expect(
    company
      .listRecords('tools')
      .filter((tool) => isPossiblyWithUser(tool, company.getRecord('users', 'crew')))
      .map((tool) => tool.id)
      .sort(),
  ).toEqual([...incomingToolIds].sort());
  expect(written.queryRecords('notifications', 'kind', 'tools_to_recover')).toMatchObject([
    { userId: 'warehouse', params: { count: 5 } },
    { userId: 'warehouse-2' },
  ]);

  company.runOperation('warehouse', 'checkInTools', {
    placeId: 'tool-crib',
    lines: company.listToolLines([heldTool.id, ...incomingToolIds]),
  });
  sendTools(company, 'warehouse', 'crew-van', [addTool(company)]);
  expect(listRecoveryIds(company)).toEqual([sentTool.id, vanTool.id].sort());
});

test("without a warehouse user, the managers get the warehouse's notices", () => {
  const company = createTestCompany();
  const [line] = company.listToolLines([addTool(company, { holderUserId: 'crew' }).id]);
  const listRecipientIds = (kind) =>
    company.queryRecords('notifications', 'kind', kind).map(({ userId }) => userId);
  for (const userId of ['warehouse', 'warehouse-2'])
    company.runOperation('manager', 'disableUser', { userId });
  company.runOperation('crew', 'reportDamaged', { ...line, reasonCode: 'unsafe', photoIds: ['photo'] });
  company.runOperation('manager', 'disableUser', { userId: 'crew' });

  expect(listRecipientIds('tool_damaged')).toEqual(['manager', 'manager-2']);
  expect(listRecipientIds('tools_to_recover')).toEqual(['manager', 'manager-2']);
});

test.each([
  ['disableUser', {}],
  ['changeRole', { role: 'warehouse', isAdmin: false }],
] as const)(
  '%s tells the foreman of open tasks, or the other foremen once that one has left',
  (op, fields) => {
    const company = createTestCompany();
    const listNotices = (userId) =>
      company
        .runOperation('manager', op, { userId, ...fields })
        .queryRecords('notifications', 'kind', 'tasks_to_reassign');
    for (const assigneeId of ['crew', 'crew', 'crew-2']) addTask(company, { assigneeId });
    company.updateRecord('tasks', addTask(company, { assigneeId: 'crew' }).id, { status: 'done' });

    expect(listNotices('crew')).toMatchObject([
      { userId: 'foreman', targetId: 'crew', params: { count: 2 } },
    ]);
    expect(listNotices('foreman')).toEqual([]);
    expect(listNotices('crew-2')).toMatchObject([{ userId: 'foreman-2' }]);
  },
);

test('disabling frees an address, and enabling cannot take it back from its new owner', () => {
  const company = createTestCompany();
  company.addEmailAddress('crew', 'van@example.com');
  company.runOperation('manager', 'disableUser', { userId: 'crew' });
  company.runOperation('manager', 'changeAddresses', { userId: 'crew-2', email: 'van@example.com' });

  expect(company.tryOperation('manager', 'enableUser', { userId: 'crew' }).error.code).toBe('address_taken');
  company.runOperation('manager', 'changeAddresses', { userId: 'crew', email: 'alex@example.com' });
  company.runOperation('manager', 'enableUser', { userId: 'crew' });

  expect(
    company
      .listRecords('signInAddresses')
      .map((entry) => entry.userId)
      .sort(),
  ).toEqual(['crew', 'crew-2']);
  expect(company.getRecord('users', 'crew')).toMatchObject({
    status: 'active',
    sessionVersion: 3,
    departure: null,
  });
});

test('the company keeps a manager who has signed in', () => {
  const company = createTestCompany();
  company.runOperation('manager', 'disableUser', { userId: 'manager-2' });
  company.runOperation('manager', 'invitePerson', {
    displayName: 'Pat',
    role: 'manager',
    locale: 'en',
    badgeCode: company.createLabelCode(),
  });

  expect(changeRole(company, 'manager', 'manager', 'crew')).toBe('last_manager');
  expect(company.tryOperation('manager', 'disableUser', { userId: 'manager' }).error.code).toBe(
    'cannot_disable_self',
  );
});

test('nobody makes themselves an administrator, and an administrator can take any role', () => {
  const company = createTestCompany();
  expect(changeRole(company, 'manager', 'manager', 'warehouse', true)).toBe('admin_required');
  expect(changeRole(company, 'manager-2', 'manager', 'manager', true)).toBeUndefined();
  expect(changeRole(company, 'manager', 'manager', 'warehouse', true)).toBeUndefined();
  expect(changeRole(company, 'manager', 'manager-2', 'crew')).toBeUndefined();
});

test('becoming a manager requires holding no tools, and ends custody duties', () => {
  const company = createTestCompany();
  addTool(company, { holderUserId: 'crew' });
  const [line] = sendTools(company, 'warehouse', 'foreman', [addTool(company)]);

  expect(changeRole(company, 'manager', 'crew', 'manager')).toBe('user_holds_tools');
  expect(changeRole(company, 'manager', 'foreman', 'manager')).toBeUndefined();
  expect(company.getRecord('transferLines', line.id).state).toBe('cancelled');
  expect(company.getRecord('places', 'jobsite').responsibleUserId).toBeNull();
});

test('the second of two answers to a join request is refused', () => {
  const company = createTestCompany();
  company.addUser({ id: 'applicant', displayName: 'Pat', role: 'crew', status: 'pending' });
  company.runOperation('manager', 'approveUser', { userId: 'applicant', role: 'foreman' });

  expect(company.tryOperation('manager-2', 'declineUser', { userId: 'applicant' }).error.code).toBe(
    'user_status_changed',
  );
  expect(company.getRecord('users', 'applicant')).toMatchObject({ status: 'active', role: 'foreman' });
});
