import { expect, test } from 'vitest';

import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import {
  directScannedTools,
  isJustConfirmed,
  listCounterEntries,
  listPoolChoices,
  listToolsWithPerson,
  selectReadyTools,
} from './counterList';

function scanTool(company, toolId, userId) {
  const { direction } = directScannedTools(company, [company.getRecord('tools', toolId)], userId);
  const list = { userId, in: [], out: [], [direction]: [toolId] };
  return listCounterEntries(company, company.getRecord('users', 'warehouse'), list);
}

const DAMAGED = { status: 'damaged', isDamaged: true };

// Columns: the tool's fields, its pending receiver, the badge, then the entry's direction, error, holder and reversal.
test.each([
  ['on the shelf', {}, null, 'crew', ['out', null, undefined, false]],
  ['that they hold', { holderUserId: 'crew' }, null, 'crew', ['in', null, undefined, false]],
  ['in their van', { expectedPlaceId: 'crew-van' }, null, 'crew', ['in', null, undefined, false]],
  ['that they have not accepted', {}, 'crew', 'crew', ['in', null, undefined, false]],
  ['that someone else holds', { holderUserId: 'crew-2' }, null, 'crew', ['out', null, 'crew-2', true]],
  ['on its way to someone else', {}, 'crew-2', 'crew', ['out', 'already_in_transit', undefined, true]],
  [
    'that is theirs and damaged',
    { holderUserId: 'crew', ...DAMAGED },
    null,
    'crew',
    ['in', null, undefined, false],
  ],
  ['that is damaged', DAMAGED, null, 'crew', ['out', 'tool_damaged', undefined, false]],
  ['that is missing', { status: 'missing' }, null, 'crew', ['in', 'tool_missing', undefined, false]],
  ['that is retired', { status: 'retired' }, null, 'crew', ['out', 'tool_retired', undefined, false]],
  ['for a manager', {}, null, 'manager', ['out', 'receiver_unavailable', undefined, false]],
  ['that is held, before any badge', { holderUserId: 'crew' }, null, null, ['in', null, 'crew', false]],
  ['on the shelf, before any badge', {}, null, null, ['out', null, undefined, false]],
])('a tool %s', (_description, fields, receiverId, userId, expectedEntry) => {
  const company = createTestCompany();
  const tool = addTool(company, fields);
  if (receiverId) sendTools(company, 'warehouse', receiverId, [tool]);
  const [{ direction, errorCode, holder, isReversible }] = scanTool(company, tool.id, userId);
  expect([direction, errorCode, holder?.id, isReversible]).toEqual(expectedEntry);
});

test('a kit that the person has in part comes in without sending the rest out', () => {
  const company = createTestCompany();
  const tools = [addTool(company, { holderUserId: 'crew' }), addTool(company)];
  expect(directScannedTools(company, tools, 'crew')).toEqual({ direction: 'in', tools: [tools[0]] });
  expect(directScannedTools(company, tools, 'crew-2')).toEqual({ direction: 'out', tools });
});

test('a pool offers the person’s own units and those on the shelf', () => {
  const company = createTestCompany();
  const pool = addPool(company, 10);
  const sendUnits = (toId, quantity) =>
    sendTools(
      company,
      'warehouse',
      toId,
      company.queryRecords('tools', 'status', 'available').slice(0, quantity),
    );
  sendUnits('crew', 2);
  sendUnits('crew-2', 3);
  expect(
    listPoolChoices(company, pool.id, 'crew').map(({ direction, keys }) => [direction, keys.length]),
  ).toEqual([
    ['in', 2],
    ['out', 5],
  ]);
});

test('nothing goes out without a badge', () => {
  const company = createTestCompany();
  expect(selectReadyTools(scanTool(company, addTool(company).id, null), null)).toEqual({ in: [], out: [] });
});

test('a tool that was just confirmed is a repeat until a badge is scanned or time has passed', () => {
  const company = createTestCompany();
  const [{ toolId }] = sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  const isRepeat = (userId, delayMs) =>
    isJustConfirmed(
      { userId },
      company.getRecord('users', 'warehouse'),
      company.getRecord('tools', toolId),
      company.now + delayMs,
    );
  expect([isRepeat(null, 5000), isRepeat('crew', 5000), isRepeat(null, 60_000)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a badge lists held and unaccepted tools, the earliest due first', () => {
  const company = createTestCompany();
  sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  for (const dueDate of ['2027-01-20', '2027-01-10']) addTool(company, { holderUserId: 'crew', dueDate });
  expect(listToolsWithPerson(company, 'crew').map((tool) => tool.assetNo)).toEqual(['TL-3', 'TL-2', 'TL-1']);
});
