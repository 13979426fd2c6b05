import { times } from 'es-toolkit/compat';
import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { describeNotifications, runCompanyJob } from '@/tests/support/custody';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { getTransferError } from './custodyChecks';
import { getDefaultWarehouse, listRecentDestinations } from './destinations';
import { listInboxLines, listSentLines, listSupervisedLines } from './inbox';
import { sendLineReminders } from './reminders';
import { listMatchedTools, partitionScannedTools } from './scannedTools';
import { MAX_MOVED_TOOL_COUNT } from './transferParts';

let company;
beforeEach(() => {
  company = createTestCompany();
});

const addTools = (count, fields) => times(count, () => addTool(company, fields));
const listIds = (records) => records.map(({ id }) => id);
const getUser = (userId) => company.getRecord('users', userId);

test('200 tools make one notification for the receiver and one for their holder, and 201 are refused', () => {
  const tools = addTools(201, { holderUserId: 'crew-2' });
  const tryTransfer = (count) =>
    company.tryOperation(
      'foreman',
      'transferTools',
      createTransferPayload(company, 'crew', tools.slice(0, count)),
    );
  expect(tryTransfer(201).error.code).toBe('invalid_payload');
  expect(describeNotifications(tryTransfer(200).written)).toEqual([
    'crew transfer_received 200',
    'crew-2 tool_moved 200',
  ]);
});

test('one conflict does not undo the other 19 lines, and names its cause', () => {
  const tools = addTools(20);
  const payload = createTransferPayload(company, 'crew', tools);
  sendTools(company, 'warehouse', 'crew-2', [tools[7]]);

  const result = company.tryOperation('foreman', 'transferTools', payload);

  expect(result.rejectedLines).toMatchObject([
    {
      id: tools[7].id,
      error: {
        code: 'changed_by_someone_else',
        params: { status: 'in_transit', locationName: 'Blake Crew', userName: 'Wes Warehouse' },
      },
    },
  ]);
  expect(describeNotifications(result.written)).toEqual(['crew transfer_received 19']);
});

test.each([
  ['manager', 'receiver_unavailable'],
  ['nobody', 'receiver_unavailable'],
  ['crew', 'self_transfer_denied'],
])('a transfer from crew to %s is refused with %s', (toId, expectedCode) => {
  const payload = createTransferPayload(company, toId, addTools(1, { holderUserId: 'crew' }));
  expect(company.tryOperation('crew', 'transferTools', payload).error.code).toBe(expectedCode);
});

test.each([{}, { reasonCode: 'other' }, { reasonCode: 'other', note: '  ' }])(
  'the rejection reason %j is refused',
  (reason) => {
    const lineIds = listIds(sendTools(company, 'foreman', 'crew', addTools(1)));
    expect(company.tryOperation('crew', 'rejectTransferLines', { lineIds, ...reason }).error.code).toBe(
      'invalid_payload',
    );
  },
);

test('a foreman who accepts for a van tells the sender and the person responsible', () => {
  const lineIds = listIds(sendTools(company, 'warehouse', 'crew-van', addTools(2)));
  expect(describeNotifications(company.runOperation('foreman', 'acceptTransferLines', { lineIds }))).toEqual([
    'crew transfer_accepted 2',
    'warehouse transfer_accepted 2',
  ]);
});

test('a transfer that was accepted at once can be undone only until custody next changes', () => {
  const tools = addTools(2, { holderUserId: 'crew' });
  const lineIds = listIds(sendTools(company, 'crew', 'spare-van', tools));
  sendTools(company, 'foreman', 'foreman', [tools[1]]);

  const { rejectedLines } = company.tryOperation('crew', 'undoTransferLines', { lineIds });

  expect(rejectedLines).toMatchObject([{ id: lineIds[1], error: { code: 'changed_by_someone_else' } }]);
  expect(tools.map(({ id }) => company.getRecord('tools', id).holderUserId)).toEqual(['crew', 'foreman']);
});

test('an undone transfer does not leave the tool last seen at a place that it never reached', () => {
  const [tool] = addTools(1, { holderUserId: 'crew' });
  const lineIds = listIds(sendTools(company, 'crew', 'spare-van', [tool]));
  company.runOperation('crew', 'undoTransferLines', { lineIds });
  expect(company.getRecord('tools', tool.id)).toMatchObject({ lastSeenPlaceId: null, lastSeenPlaceAt: null });
});

test('a check-in accepts a pending return and cancels any other pending line', () => {
  const tools = addTools(2, { holderUserId: 'crew' });
  sendTools(company, 'crew', 'main-warehouse', [tools[0]]);
  sendTools(company, 'crew', 'crew-2', [tools[1]]);
  const written = company.runOperation('warehouse', 'checkInTools', {
    placeId: 'tool-crib',
    lines: company.listToolLines(listIds(tools)),
  });
  expect(written.queryRecords('transferLines', 'fromUserId', 'crew').map((line) => line.state)).toEqual([
    'accepted',
    'cancelled',
  ]);
  expect(describeNotifications(written)).toEqual([
    'crew tool_moved 1',
    'crew transfer_accepted 1',
    'crew transfer_cancelled 1',
    'crew-2 transfer_cancelled 1',
  ]);
});

test.each([
  ['crew', [['crew-van'], [], []]],
  ['crew-2', [[], ['foreman', 'crew-van', 'main-warehouse'], []]],
  ['foreman', [['foreman'], [], ['crew-van']]],
  ['warehouse', [['main-warehouse'], [], ['crew-van']]],
  ['manager', [[], [], []]],
])('the incoming, sent and supervised lines of %s go to %j', (userId, expectedToIds) => {
  for (const toId of ['foreman', 'crew-van', 'main-warehouse'])
    sendTools(company, 'crew-2', toId, addTools(1, { holderUserId: 'crew-2' }));
  const sections = [listInboxLines, listSentLines, listSupervisedLines].map((listLines) =>
    listLines(company, getUser(userId)),
  );
  expect(sections.map((lines) => lines.map((line) => line.toId))).toEqual(expectedToIds);
});

test('recent destinations are distinct, valid and newest first', () => {
  company.addPlace({ id: 'north', type: 'warehouse', name: 'North warehouse' });
  expect(getDefaultWarehouse(company, getUser('foreman')).toId).toBe('main-warehouse');
  for (const toId of ['crew', 'north', 'crew-2', 'crew']) sendTools(company, 'foreman', toId, addTools(1));
  company.updateRecord('users', 'crew-2', { status: 'disabled' });
  expect(listRecentDestinations(company, getUser('foreman')).map(({ toId }) => toId)).toEqual([
    'crew',
    'north',
  ]);
  expect(getDefaultWarehouse(company, getUser('foreman')).toId).toBe('north');
});

test('a scanned kit adds its tools up to the limit and gives a reason for each other one', () => {
  const [listed, missing, damaged, inTransit, last, excess] = [
    {},
    { status: 'missing' },
    { isDamaged: true },
    {},
    {},
    {},
  ].map((fields) => addTool(company, { kitId: 'kit', ...fields }));
  sendTools(company, 'warehouse', 'crew', [inTransit]);

  const { addedTools, skippedTools } = partitionScannedTools(
    listMatchedTools(company, { type: 'kit', id: 'kit' }),
    [listed.id, ...times(MAX_MOVED_TOOL_COUNT - 2, String)],
    (tool) => getTransferError(company, getUser('foreman'), tool, { toType: 'person', toId: 'crew' }),
  );

  expect(addedTools).toEqual([last]);
  expect(skippedTools.map(({ tool, errorCode }) => [tool.id, errorCode])).toEqual([
    [missing.id, 'tool_missing'],
    [damaged.id, 'tool_damaged'],
    [inTransit.id, 'already_in_transit'],
    [excess.id, 'draft_full'],
  ]);
});

test('lines pending for 24 hours remind each side once and stay pending', () => {
  const lines = sendTools(company, 'foreman', 'crew', addTools(3));
  const returnLines = sendTools(company, 'crew-2', 'main-warehouse', addTools(1, { holderUserId: 'crew-2' }));
  company.runOperation('crew', 'acceptTransferLines', { lineIds: [lines[0].id] });
  const remindAfter = (delayMs) =>
    describeNotifications(
      runCompanyJob(company, lines[0].createdAt + delayMs, (transaction) =>
        sendLineReminders(transaction, listIds([...lines, ...returnLines])),
      ),
    );

  expect(remindAfter(DAY_MS - 1)).toEqual([]);
  expect(remindAfter(DAY_MS + 1)).toEqual([
    'crew transfer_reminder 2',
    'crew-2 transfer_unanswered 1',
    'foreman transfer_unanswered 2',
    'warehouse transfer_reminder 1',
    'warehouse-2 transfer_reminder 1',
  ]);
  expect(remindAfter(100 * DAY_MS)).toEqual([]);
  expect(company.countRecords('transferLines', 'state', 'pending')).toBe(3);
});

test.each([
  [{ holderUserId: 'crew', expectedPlaceId: 'jobsite' }, null],
  [{ status: 'in_use', expectedPlaceId: 'crew-van' }, null],
  [{ holderUserId: 'crew' }, 'crew-2'],
  [{ holderUserId: 'crew' }, 'main-warehouse'],
])('undoing the check-in of a tool with %j, on its way to %s, restores its custody', (fields, toId) => {
  const company = createTestCompany();
  const { id, status, holderUserId, expectedPlaceId } = addTool(company, fields);
  if (toId) sendTools(company, 'crew', toId, [{ id }]);
  const checkIn = { placeId: 'tool-crib', lines: company.listToolLines([id]) };
  const [line] = company
    .runOperation('warehouse', 'checkInTools', checkIn)
    .queryRecords('transferLines', 'toId', 'tool-crib');

  const written = company.runOperation('warehouse', 'undoTransferLines', { lineIds: [line.id] });
  expect(company.getRecord('tools', id)).toMatchObject({ status, holderUserId, expectedPlaceId });
  expect(describeNotifications(written)).toEqual(['crew transfer_cancelled 1']);
});
