import { beforeEach, expect, test } from 'vitest';

import { toLineSelection } from '@/domain/custody/lineSelection';
import { addRequest, createRequestPayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { countRequestedTools, listSentTools } from './requestRules';

const ACTIONS = {
  edit: ['foreman', 'updateRequest', createRequestPayload({ neededBy: '2027-03-01', seenEditCount: 0 })],
  'other edit': ['foreman', 'updateRequest', createRequestPayload({ note: 'Gate 2', seenEditCount: 0 })],
  cancel: ['foreman', 'cancelRequest', {}],
  answer: ['warehouse', 'answerRequest', { state: 'approved', seenEditCount: 0 }],
  'informed answer': ['warehouse', 'answerRequest', { state: 'approved', seenEditCount: 1 }],
  'informed cancel': ['foreman', 'cancelRequest', { replacesApproval: true }],
  'changed answer': [
    'manager',
    'answerRequest',
    { state: 'declined', answer: 'None left', replacesApproval: true },
  ],
  fulfill: ['warehouse', 'fulfillRequest', {}],
};

let company;
let requestId;

beforeEach(() => {
  company = createTestCompany();
  requestId = addRequest(company).id;
});

const getRequest = () => company.getRecord('equipmentRequests', requestId);

function runAction(name) {
  const [userId, op, payload] = ACTIONS[name];
  return company.tryOperation(userId, op, { requestId, ...payload });
}

test.each([
  ['edit', 'answer', 'request_changed', { state: 'submitted', neededBy: '2027-03-01' }],
  ['edit', 'informed answer', undefined, { state: 'approved', neededBy: '2027-03-01' }],
  ['edit', 'edit', undefined, { editCount: 1 }],
  ['edit', 'other edit', 'request_changed', { neededBy: '2027-03-01' }],
  ['answer', 'edit', 'request_answered_first', { state: 'approved', neededBy: '2027-02-01' }],
  ['answer', 'cancel', 'request_answered_first', { state: 'approved' }],
  ['answer', 'answer', 'request_already_answered', { state: 'approved' }],
  ['answer', 'informed cancel', undefined, { state: 'cancelled', closedAt: expect.any(Number) }],
  ['answer', 'changed answer', undefined, { state: 'declined', closedAt: expect.any(Number) }],
  ['cancel', 'changed answer', 'request_was_cancelled', { state: 'cancelled' }],
  ['cancel', 'answer', 'request_was_cancelled', { state: 'cancelled', closedAt: expect.any(Number) }],
  ['cancel', 'cancel', undefined, { state: 'cancelled' }],
])('%s, then %s: %s', (first, second, expectedCode, expectedRequest) => {
  expect(runAction(first).written.listRecords('notifications')).not.toEqual([]);
  expect(runAction(second).error?.code).toBe(expectedCode);
  expect(getRequest()).toMatchObject(expectedRequest);
});

test('a fulfilled request can be neither cancelled nor declined', () => {
  ['answer', 'fulfill', 'informed cancel', 'changed answer'].forEach(runAction);
  expect(getRequest().state).toBe('fulfilled');
});

function sendForRequest(userId, tools) {
  const lines = company.listToolLines(tools.map(({ id }) => id));
  return company
    .runOperation(userId, 'transferTools', {
      toType: 'person',
      toId: 'foreman',
      lines,
      equipmentRequestId: requestId,
    })
    .listRecords('transferLines');
}

test('a request lists the tools sent for it, until one is cancelled', () => {
  const tools = ['Drills', 'drills', 'Saws'].map((category) => addTool(company, { category }));
  const [firstLine] = sendForRequest('warehouse', tools);
  expect(countRequestedTools(company, getRequest().lines[0], listSentTools(company, getRequest()))).toBe(2);

  company.runOperation('warehouse', 'cancelTransferLines', toLineSelection([firstLine]));
  expect(getRequest().sentToolIds).toEqual([tools[1].id, tools[2].id]);
});

test('only the warehouse’s transfer is recorded on a request', () => {
  expect(sendForRequest('crew', [addTool(company, { holderUserId: 'crew' })])).toHaveLength(1);
  expect(getRequest().sentToolIds).toEqual([]);
});
