import { beforeEach, expect, test } from 'vitest';

import { addRequest, createRequestPayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listUserRequests } from './requestRules';

let company;

beforeEach(() => {
  company = createTestCompany();
});

function listRecipientIds(kind) {
  return company.queryRecords('notifications', 'kind', kind).map(({ userId }) => userId);
}

test('notifies whoever acts next, from the submission to the fulfilment', () => {
  const requestId = addRequest(company).id;
  expect(listRecipientIds('request_submitted')).toEqual(['manager', 'manager-2', 'warehouse', 'warehouse-2']);
  company.runOperation('manager', 'answerRequest', { requestId, state: 'partly', answer: 'Only one' });
  expect(listRecipientIds('request_partly')).toEqual(['foreman', 'warehouse', 'warehouse-2']);
  company.runOperation('warehouse', 'fulfillRequest', { requestId });
  expect(listRecipientIds('request_fulfilled')).toEqual(['foreman']);
});

test('the first answer wins, and a declined request cannot be fulfilled', () => {
  const requestId = addRequest(company).id;
  company.runOperation('manager', 'answerRequest', { requestId, state: 'declined', answer: 'None left' });
  const answer = company.tryOperation('warehouse', 'answerRequest', { requestId, state: 'approved' });
  expect(answer.error.code).toBe('request_already_answered');
  expect(company.tryOperation('warehouse', 'fulfillRequest', { requestId }).error.code).toBe(
    'request_not_approved',
  );
});

test.each(['partly', 'declined'])('the decision %s needs an answer', (state) => {
  const result = company.tryOperation('warehouse', 'answerRequest', {
    requestId: addRequest(company).id,
    state,
  });
  expect(result.error).toEqual({ code: 'invalid_payload', params: { field: 'answer' } });
});

test.each([
  [[]],
  [[{ itemId: null, category: null, qty: 1 }]],
  [[{ itemId: 'item', category: 'Drills', qty: 1 }]],
  [[{ itemId: null, category: 'Drills', qty: 1.5 }]],
])('refuses the lines %j', (lines) => {
  const result = company.tryOperation('foreman', 'submitRequest', createRequestPayload({ lines }));
  expect(result.error.code).toBe('invalid_payload');
});

test('the demo accepts only a category that a tool has', () => {
  company.updateRecord('companies', company.companyId, { isDemo: true });
  expect(company.tryOperation('foreman', 'submitRequest', createRequestPayload()).error.code).toBe(
    'demo_restricted',
  );
  addTool(company, { category: 'Drills' });
  expect(company.tryOperation('foreman', 'submitRequest', createRequestPayload()).error).toBeNull();
});

test('lists open requests first, by needed-by date, and to a foreman only their own', () => {
  const [closedId, laterId, soonerId] = ['2027-02-01', '2027-02-09', '2027-02-05'].map(
    (neededBy) => addRequest(company, { neededBy }).id,
  );
  company.runOperation('manager', 'answerRequest', { requestId: closedId, state: 'declined', answer: 'No' });
  const listIds = (userId) =>
    listUserRequests(company.listRecords('equipmentRequests'), company.getRecord('users', userId)).map(
      ({ id }) => id,
    );
  expect(listIds('warehouse')).toEqual([soonerId, laterId, closedId]);
  expect(listIds('foreman-2')).toEqual([]);
});
