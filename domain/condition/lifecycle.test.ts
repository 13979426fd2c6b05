import { describe, expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

const PAYLOAD_FACTORIES = {
  reportDamaged: (line) => ({ ...line, reasonCode: 'unsafe', photoIds: ['photo'] }),
  reportMissing: (line) => ({ lines: [line], photoIds: ['photo'] }),
  reportFound: (line) => ({ lines: [line], placeId: 'jobsite' }),
  markRepaired: (line) => line,
  retireTool: (line) => line,
  reinstateTool: (line) => ({ ...line, placeId: 'tool-crib' }),
};

/** Runs `op` on the tool as `seenTool` shows it, and returns the outcome with the tool afterwards. */
function runAction(company, userId, op, seenTool, fields = {}) {
  const { error, written } = company.tryOperation(userId, op, {
    ...PAYLOAD_FACTORIES[op](toToolLine(seenTool)),
    ...fields,
  });
  return {
    errorCode: error?.code ?? null,
    tool: company.getRecord('tools', seenTool.id),
    events: written.listRecords('toolEvents'),
    listRecipientIds: (kind) =>
      written
        .queryRecords('notifications', 'kind', kind)
        .map((notification) => notification.userId)
        .sort(),
  };
}

test.each([
  [[], 'invalid_payload'],
  [['a', 'b', 'c', 'd', 'e'], null],
  [['a', 'b', 'c', 'd', 'e', 'f'], 'invalid_payload'],
])('a report with the photos %j gives %s', (photoIds, expectedCode) => {
  const company = createTestCompany();
  for (const op of ['reportDamaged', 'reportMissing']) {
    expect(runAction(company, 'crew', op, addTool(company), { photoIds }).errorCode).toBe(expectedCode);
  }
});

test('damage survives a loss, a find and retirement, until the repair', () => {
  const company = createTestCompany();
  const damaged = runAction(company, 'foreman', 'reportDamaged', addTool(company, { holderUserId: 'crew' }));
  expect(damaged.tool).toMatchObject({ status: 'damaged', holderUserId: 'crew' });
  expect(damaged.listRecipientIds('tool_damaged')).toEqual(['crew', 'warehouse', 'warehouse-2']);

  const missing = runAction(company, 'crew', 'reportMissing', damaged.tool);
  expect(missing.tool).toMatchObject({ holderUserId: null, lastHolderUserId: 'crew', isDamaged: true });
  expect(missing.listRecipientIds('tool_missing')).toEqual(['warehouse', 'warehouse-2']);

  const found = runAction(company, 'crew-2', 'reportFound', missing.tool);
  expect(found.tool).toMatchObject({
    status: 'damaged',
    expectedPlaceId: 'jobsite',
    lastSeenPlaceId: 'jobsite',
    isDamaged: true,
  });
  expect(found.listRecipientIds('tool_found')).toEqual([
    'crew',
    'foreman',
    'manager',
    'manager-2',
    'warehouse',
    'warehouse-2',
  ]);

  const retired = runAction(company, 'warehouse', 'retireTool', found.tool);
  const reinstated = runAction(company, 'warehouse', 'reinstateTool', retired.tool);
  expect(reinstated.tool).toMatchObject({ status: 'damaged', expectedPlaceId: 'tool-crib' });
  expect(runAction(company, 'warehouse', 'markRepaired', reinstated.tool).tool).toMatchObject({
    status: 'available',
    isDamaged: false,
  });
});

test.each([
  [{ expectedPlaceId: 'crew-van' }, 'crew'],
  [{ expectedPlaceId: 'crew-van', holderUserId: 'crew-2' }, 'crew-2'],
])('a tool with %j goes missing with the last holder %s', (fields, lastHolderUserId) => {
  const company = createTestCompany();
  expect(runAction(company, 'foreman', 'reportMissing', addTool(company, fields)).tool).toMatchObject({
    lastHolderUserId,
  });
});

test('retiring clears the holder and the kit, and tells the holder', () => {
  const company = createTestCompany();
  const retired = runAction(
    company,
    'warehouse',
    'retireTool',
    addTool(company, { holderUserId: 'crew', kitId: 'kit' }),
    { note: 'Sold' },
  );
  expect(retired.tool).toMatchObject({ holderUserId: null, kitId: null });
  expect(retired.events).toMatchObject([{ type: 'retire', note: 'Sold' }]);
  expect(retired.listRecipientIds('tool_retired')).toEqual(['crew']);
});

test('a repair leaves a pending return open', () => {
  const company = createTestCompany();
  const tool = addTool(company, { status: 'damaged', isDamaged: true, holderUserId: 'crew-2' });
  const [line] = sendTools(company, 'crew-2', 'main-warehouse', [tool]);
  expect(
    runAction(company, 'warehouse', 'markRepaired', company.getRecord('tools', tool.id)).tool.status,
  ).toBe('in_transit');
  company.runOperation('warehouse', 'acceptTransferLines', { lineIds: [line.id] });
  expect(company.getRecord('tools', tool.id)).toMatchObject({ status: 'available', isDamaged: false });
});

describe('after a transfer that the phone has not seen', () => {
  function runStaleAction(op) {
    const company = createTestCompany();
    const staleTool = addTool(company);
    sendTools(company, 'foreman', 'crew', [staleTool]);
    return runAction(company, 'warehouse', op, staleTool);
  }

  test('a damage report applies, with its photos', () => {
    const { tool, events } = runStaleAction('reportDamaged');
    expect(tool).toMatchObject({ status: 'damaged', isDamaged: true });
    expect(events).toMatchObject([
      { type: 'damaged', pendingPhotos: [{ photoId: 'photo' }] },
      { type: 'cancel' },
    ]);
  });

  test.each(['reportMissing', 'retireTool', 'markRepaired'])('%s loses the conflict', (op) => {
    expect(runStaleAction(op).errorCode).toBe('changed_by_someone_else');
  });
});
