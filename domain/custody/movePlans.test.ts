import { times } from 'es-toolkit/compat';
import { beforeEach, expect, test } from 'vitest';

import { listPoolUnits } from '@/domain/pools/poolRecords';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { groupLinesByTransfer, listInboxLines } from './inbox';
import { needsMoveConfirmation, planMove } from './movePlans';
import { resolveSelection, updateSelection } from './toolSelection';
import { splitLineSelections, splitToolLines } from './transferParts';

let company;
beforeEach(() => {
  company = createTestCompany();
});

const getUser = (userId) => company.getRecord('users', userId);
const listIds = (records) => records.map(({ id }) => id);
const listInboxGroups = () => groupLinesByTransfer(listInboxLines(company, getUser('crew')));
const IMMOVABLE_IDS = { tool_missing: ['missing'], already_in_transit: ['sent'] };

test.each([
  [
    'crew',
    'transfer',
    ['own'],
    { ...IMMOVABLE_IDS, tool_damaged: ['damaged'], not_holder: ['other', 'stored'] },
    [],
    0,
  ],
  [
    'foreman',
    'return',
    ['own', 'damaged', 'other'],
    { ...IMMOVABLE_IDS, already_there: ['stored'] },
    ['crew', 'crew-2'],
    0,
  ],
  [
    'warehouse',
    'checkIn',
    ['own', 'damaged', 'other', 'stored', 'sent'],
    { tool_missing: ['missing'] },
    ['crew', 'crew-2'],
    1,
  ],
])('%s plans to %s %j', (userId, action, readyIds, skippedIds, holderIds, cancelledLineCount) => {
  const toolIds = Object.entries({
    own: { holderUserId: 'crew' },
    damaged: { holderUserId: 'crew', status: 'damaged', isDamaged: true },
    other: { holderUserId: 'crew-2' },
    stored: {},
    missing: { status: 'missing' },
    sent: {},
  }).map(([id, fields]) => addTool(company, { id, ...fields }).id);
  sendTools(company, 'warehouse', 'crew', [{ id: 'sent' }]);

  const plan = planMove(
    company,
    getUser(userId),
    toolIds.map((id) => company.getRecord('tools', id)),
    action,
  );

  expect(listIds(plan.readyTools)).toEqual(readyIds);
  expect(
    Object.fromEntries(plan.skippedGroups.map(({ errorCode, tools }) => [errorCode, listIds(tools)])),
  ).toEqual(skippedIds);
  expect(listIds(plan.holders)).toEqual(holderIds);
  expect(plan.cancelledLineCount).toBe(cancelledLineCount);
});

test('moving only own tools needs no confirmation', () => {
  const tools = [addTool(company, { holderUserId: 'crew' })];
  expect(needsMoveConfirmation(planMove(company, getUser('crew'), tools, 'return'))).toBe(false);
  expect(needsMoveConfirmation(planMove(company, getUser('foreman'), tools, 'return'))).toBe(true);
});

test('a selection drops a tool that has moved, and keeps as many units as remain', () => {
  const pool = addPool(company, 3);
  const [movedTool, keptTool] = times(2, () => addTool(company));
  const selection = updateSelection(
    new Map(),
    [movedTool, keptTool, ...listPoolUnits(company, pool.id)],
    true,
  );
  const [movedUnit, ...keptUnits] = listPoolUnits(company, pool.id);
  sendTools(company, 'warehouse', 'warehouse', [movedTool, movedUnit]);
  expect(resolveSelection(company, selection).map(({ tool }) => tool.id)).toEqual(
    listIds([keptTool, ...keptUnits]),
  );
});

test('150 tools and 300 units go in three operations, and are accepted as one transfer', () => {
  const tools = [...times(150, () => addTool(company)), ...listPoolUnits(company, addPool(company, 300).id)];
  const parts = splitToolLines(tools, 'batch');
  expect(parts).toHaveLength(3);
  for (const part of parts)
    company.runOperation('warehouse', 'transferTools', { toType: 'person', toId: 'crew', ...part });

  const groups = listInboxGroups();
  expect(groups).toHaveLength(1);
  for (const selection of splitLineSelections(groups[0].lines))
    company.runOperation('crew', 'acceptTransferLines', selection);
  expect(company.countRecords('tools', 'holderUserId', 'crew')).toBe(450);
});

test('equal batchKey values do not join the transfers of two senders', () => {
  for (const senderId of ['foreman', 'warehouse'])
    company.runOperation(senderId, 'transferTools', {
      ...createTransferPayload(company, 'crew', [addTool(company)]),
      batchKey: 'batch',
    });
  expect(listInboxGroups()).toHaveLength(2);
});
