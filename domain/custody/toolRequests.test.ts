import { times } from 'es-toolkit/compat';
import { beforeEach, expect, test, vi } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { describeNotifications } from '@/tests/support/custody';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { MAX_PENDING_TOOL_REQUEST_COUNT, toRequestEnding } from './requestTool';
import { getToolRequestId, listInboxToolRequests, listOwnToolRequests } from './toolRequests';

const SUPERVISOR_IDS = ['foreman', 'foreman-2', 'warehouse', 'warehouse-2'];

let company;
let tool;
beforeEach(() => {
  company = createTestCompany();
  company.addUser({ id: 'crew-3', displayName: 'Third Crew', role: 'crew' });
  tool = addTool(company, { holderUserId: 'crew' });
});

const requestTool = (userId = 'crew-2', { id } = tool) =>
  company.runOperation(userId, 'requestTool', { toolId: id });
const getRequest = (userId = 'crew-2') =>
  company.getRecord('toolRequests', getToolRequestId(userId, tool.id));
const withdrawRequest = () =>
  company.runOperation('crew-2', 'withdrawToolRequest', toRequestEnding(getRequest()));
const createSendPayload = () => ({ ...createTransferPayload(company, 'crew-2', [tool]), isRequested: true });
const listRecipientIds = () =>
  company
    .listRecords('users')
    .filter((user) => listInboxToolRequests(company, user).length > 0)
    .map(({ id }) => id)
    .sort();

test.each([
  [{ holderUserId: 'foreman' }, ['foreman']],
  [{ expectedPlaceId: 'crew-van' }, ['crew']],
  [{}, SUPERVISOR_IDS],
  [{ holderUserId: 'former' }, SUPERVISOR_IDS],
  [{ holderUserId: 'no-phone' }, SUPERVISOR_IDS],
])('a request for a tool with the custody %j notifies and waits for %j', (fields, expectedUserIds) => {
  company.addUser({ id: 'former', displayName: 'Former Crew', role: 'crew', status: 'disabled' });
  company.addUser({ id: 'no-phone', displayName: 'New Crew', role: 'crew' });
  company.updateRecord('users', 'no-phone', { hasSignedIn: false });
  tool = addTool(company, fields);
  expect(describeNotifications(requestTool())).toEqual(expectedUserIds.map((id) => `${id} tool_requested 1`));
  expect(listRecipientIds()).toEqual(expectedUserIds);
  expect(listOwnToolRequests(company, 'crew-2')).toMatchObject([{ toolId: tool.id }]);
  expect(company.getRecord('tools', tool.id).custodyOperationId).toBe(tool.custodyOperationId);
});

test('a request follows the responsibility for a van', () => {
  requestTool('crew-2', addTool(company, { expectedPlaceId: 'crew-van' }));
  company.updateRecord('places', 'crew-van', { responsibleUserId: 'crew-3' });
  expect(listRecipientIds()).toEqual(['crew-3']);
});

test('Send to one of two requesters ends both requests, and tells each once', () => {
  requestTool();
  requestTool('crew-3');
  expect(describeNotifications(company.runOperation('crew', 'transferTools', createSendPayload()))).toEqual([
    'crew-2 transfer_received 1',
    'crew-3 tool_request_moved 1',
  ]);
  expect([getRequest().state, getRequest('crew-3').state]).toEqual(['sent', 'moved']);
  expect(company.getRecord('tools', tool.id).requesterIds).toEqual([]);
  expect(listRecipientIds()).toEqual([]);
});

test.each([
  ['checkInTools', (line) => ({ placeId: 'tool-crib', lines: [line] }), 'moved'],
  ['transferTools', (line) => ({ toType: 'jobsite', toId: 'jobsite', lines: [line] }), 'moved'],
  ['reportDamaged', (line) => ({ ...line, reasonCode: 'unsafe', photoIds: ['photo'] }), 'unavailable'],
  ['reportMissing', (line) => ({ lines: [line], photoIds: ['photo'] }), 'unavailable'],
])('%s ends a request and tells the requester', (op, createPayload, expectedState) => {
  requestTool();
  const written = company.runOperation('warehouse', op, createPayload(company.listToolLines([tool.id])[0]));
  expect(getRequest().state).toBe(expectedState);
  expect(describeNotifications(written)).toContain(`crew-2 tool_request_${expectedState} 1`);
});

test('a check-in that leaves the tool where it is keeps the request', () => {
  tool = addTool(company, { expectedPlaceId: 'tool-crib' });
  requestTool();
  company.runOperation('warehouse', 'checkInTools', {
    placeId: 'tool-crib',
    lines: company.listToolLines([tool.id]),
  });
  expect(getRequest().state).toBe('pending');
});

test('moving a tool that nobody asked for reads no request', () => {
  const spies = [vi.spyOn(company, 'getRecord'), vi.spyOn(company, 'queryRecords')];
  sendTools(company, 'crew', 'crew-2', [tool]);
  const readCollections = spies.flatMap((spy) => spy.mock.calls.map(([collection]) => collection));
  expect(readCollections).toContain('tools');
  expect(readCollections).not.toContain('toolRequests');
});

test.each([
  ['a move', () => sendTools(company, 'warehouse', 'warehouse', [tool]), 'changed_by_someone_else'],
  ['a withdrawal', withdrawRequest, 'tool_request_ended'],
])('a Send that has not seen %s loses and changes nothing', (_title, endRequest, expectedCode) => {
  requestTool();
  const payload = createSendPayload();
  endRequest();
  const expectedTool = company.getRecord('tools', tool.id);
  expect(() => company.runOperation('foreman', 'transferTools', payload)).toThrow(expectedCode);
  expect(company.getRecord('tools', tool.id)).toEqual(expectedTool);
});

test('a declined request can be repeated after an hour, and an earlier Decline does not end the new one', () => {
  requestTool();
  const payload = toRequestEnding(getRequest());
  expect(describeNotifications(company.runOperation('crew', 'declineToolRequest', payload))).toEqual([
    'crew-2 tool_request_declined 1',
  ]);
  expect(() => requestTool()).toThrow('recently_declined');
  company.now += HOUR_MS;
  expect(describeNotifications(requestTool())).toEqual(['crew tool_requested 1']);
  expect(() => company.runOperation('foreman', 'declineToolRequest', payload)).toThrow('tool_request_ended');
});

test('a request that was withdrawn by mistake reopens without a second notification', () => {
  requestTool();
  expect(() => requestTool()).toThrow('already_requested');
  withdrawRequest();
  expect(listRecipientIds()).toEqual([]);
  expect(describeNotifications(requestTool())).toEqual([]);
  expect(listRecipientIds()).toEqual(['crew']);
});

test('disabling the requester ends their requests', () => {
  requestTool();
  company.runOperation('manager', 'disableUser', { userId: 'crew-2' });
  expect(listRecipientIds()).toEqual([]);
});

test('pending requests are limited per person and per tool', () => {
  times(MAX_PENDING_TOOL_REQUEST_COUNT, (index) => {
    company.addUser({ id: `requester-${index}`, displayName: 'Requester', role: 'crew' });
    requestTool(`requester-${index}`);
    requestTool('crew-2', addTool(company));
  });
  expect(() => requestTool('crew-3')).toThrow('too_many_requesters');
  expect(() => requestTool('crew-2', addTool(company))).toThrow('too_many_tool_requests');
});
