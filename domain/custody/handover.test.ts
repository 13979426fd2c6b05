import { times } from 'es-toolkit/compat';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { describeNotifications, runCompanyJob } from '@/tests/support/custody';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { isHandoverPossiblyDecided } from './decideHandover';
import { expireDeferredDecisions } from './deferredDecisions';
import { formatHandoverCodes, getClaimedTransferId, parseHandoverCode } from './handoverCode';

let company, tools;
beforeEach(() => {
  company = createTestCompany();
  tools = times(3, () => addTool(company, { holderUserId: 'foreman' }));
});

/** Confirms a transfer on the foreman's offline phone. `syncSender` delivers it to the server. */
function confirmOffline(toId = 'crew', sentTools = tools) {
  const payload = createTransferPayload(company, toId, sentTools);
  const options = { clientId: company.createUuid(), occurredAt: company.now++ };
  return {
    claim: { fromUserId: 'foreman', clientId: options.clientId, toType: payload.toType, toId },
    syncSender: () => company.tryOperation('foreman', 'transferTools', payload, options),
  };
}

function syncDecision(userId, claim, decidedTools, rejectReason = null) {
  return company.tryOperation(userId, 'decideHandover', {
    claim,
    toolIds: decidedTools.map(({ id }) => id),
    rejectReason,
  });
}

function describeCustody() {
  return company
    .listRecords('tools')
    .map((tool) => `${tool.status} ${tool.holderUserId ?? tool.expectedPlaceId}`);
}

function runExpiry(now) {
  const decisionIds = company.listRecords('deferredDecisions').map(({ id }) => id);
  return describeNotifications(
    runCompanyJob(company, now, (transaction) => expireDeferredDecisions(transaction, decisionIds)),
  );
}

describe.each(['sender', 'receiver'])('when the %s syncs first', (firstPhone) => {
  function syncBoth(syncSender, syncReceiver) {
    for (const syncPhone of firstPhone === 'sender' ? [syncSender, syncReceiver] : [syncReceiver, syncSender])
      syncPhone();
  }

  test('each tool follows its own decision, in the name of the receiver', () => {
    const { claim, syncSender } = confirmOffline();
    syncBoth(syncSender, () => {
      expect(syncDecision('crew', claim, [tools[0]]).status).toBe(
        firstPhone === 'sender' ? 'applied' : 'deferred',
      );
      syncDecision('crew', claim, [tools[1]], { reasonCode: 'wrong_tool', note: 'Too small' });
    });

    expect(describeCustody()).toEqual(['in_use crew', 'in_use foreman', 'in_transit foreman']);
    const lines = company.listRecords('transferLines');
    expect(lines).toMatchObject([
      { state: 'accepted', decidedByUserId: 'crew' },
      { state: 'rejected', decidedByUserId: 'crew', reasonCode: 'wrong_tool', reason: 'Too small' },
      { state: 'pending' },
    ]);
    expect(company.queryRecords('toolEvents', 'toolId', tools[0].id)).toMatchObject([
      { type: 'transfer', userId: 'foreman' },
      { type: 'accept', userId: 'crew' },
    ]);
    expect(describeNotifications(company)).toEqual([
      `crew transfer_received ${firstPhone === 'sender' ? 3 : 1}`,
      'foreman transfer_accepted 1',
      'foreman transfer_rejected 1',
    ]);
    expect(company.listRecords('deferredDecisions')).toEqual([]);
    expect(company.tryOperation('foreman', 'undoTransferLines', { lineIds: [lines[0].id] }).status).toBe(
      'rejected',
    );
  });

  test.each([
    ['crew-van', 'crew', 'in_use crew-van'],
    ['main-warehouse', 'warehouse', 'available main-warehouse'],
  ])('a transfer to %s is accepted by %s', (toId, userId, expectedCustody) => {
    const { claim, syncSender } = confirmOffline(toId);
    syncBoth(syncSender, () => syncDecision(userId, claim, tools));
    expect(describeCustody()).toEqual(tools.map(() => expectedCustody));
  });

  test.each([
    ['misdirected', 'crew-2', {}],
    ['misdirected to a foreman', 'foreman-2', {}],
    ['scanned by its sender', 'foreman', { toId: 'foreman' }],
    ['forged with another receiver', 'crew-2', { toId: 'crew-2' }],
    ['forged with another destination', 'crew', { toType: 'van', toId: 'crew-van' }],
    ['forged with another sender', 'crew', { fromUserId: 'warehouse' }],
    ['forged with another transfer', 'crew', { clientId: 'invented' }],
  ])('a code that is %s changes no custody', (_description, userId, claimChanges) => {
    const { claim, syncSender } = confirmOffline();
    syncBoth(syncSender, () => syncDecision(userId, { ...claim, ...claimChanges }, tools));
    expect(describeCustody()).toEqual(tools.map(() => 'in_transit foreman'));
  });

  test('a code that shows another tool accepts neither that one nor the real one', () => {
    const { claim, syncSender } = confirmOffline('crew', [tools[0]]);
    syncBoth(syncSender, () => syncDecision('crew', claim, [tools[1]]));
    expect(describeCustody()).toEqual(['in_transit foreman', 'in_use foreman', 'in_use foreman']);
  });

  test('a second answer to the same code is refused', () => {
    const { claim, syncSender } = confirmOffline();
    syncBoth(syncSender, () => {
      syncDecision('crew', claim, tools, { reasonCode: 'not_needed' });
      expect(syncDecision('crew', claim, tools).status).toBe('rejected');
    });
    expect(describeCustody()).toEqual(tools.map(() => 'in_use foreman'));
  });

  test('a replayed code does not answer a later transfer of the same tools', () => {
    const { claim, syncSender } = confirmOffline();
    syncBoth(syncSender, () => syncDecision('crew', claim, tools));
    sendTools(company, 'foreman', 'foreman', tools);
    sendTools(company, 'foreman', 'crew', tools);
    expect(syncDecision('crew', claim, tools).error.code).toBe('changed_by_someone_else');
    expect(describeCustody()).toEqual(tools.map(() => 'in_transit foreman'));
  });
});

describe('a deferred decision', () => {
  test('keeps even a foreman from passing the tools on, until they receive them another way', () => {
    syncDecision('foreman-2', confirmOffline('foreman-2').claim, tools);
    const forwardTool = () =>
      company.tryOperation('foreman-2', 'transferTools', createTransferPayload(company, 'crew', [tools[0]]));
    expect(forwardTool().error.code).toBe('handover_waiting');

    const [line] = sendTools(company, 'warehouse', 'foreman-2', [tools[0]]);
    company.runOperation('foreman-2', 'acceptTransferLines', { lineIds: [line.id] });
    expect(forwardTool().error).toBeNull();
  });

  test.each([1, 3])('ends with a notification when %i of its 3 lines fail', (failedCount) => {
    const { claim, syncSender } = confirmOffline();
    syncDecision('crew', claim, tools);
    sendTools(company, 'warehouse', 'warehouse', tools.slice(0, failedCount));

    const { written, rejectedLines } = syncSender();

    expect(rejectedLines).toHaveLength(failedCount);
    expect(describeNotifications(written)).toContain(`crew handover_failed ${failedCount}`);
    expect(company.countRecords('tools', 'holderUserId', 'crew')).toBe(3 - failedCount);
    expect(company.listRecords('deferredDecisions')).toEqual([]);
  });

  test('ends with a notification after 14 days, and a later transfer then waits in the inbox', () => {
    const { claim, syncSender } = confirmOffline();
    const [{ createdAt }] = syncDecision('crew', claim, tools).written.listRecords('deferredDecisions');
    expect(runExpiry(createdAt + 14 * DAY_MS - 1)).toEqual([]);
    expect(runExpiry(createdAt + 14 * DAY_MS)).toEqual(['crew handover_expired 3']);
    expect(describeNotifications(syncSender().written)).toEqual(['crew transfer_received 3']);
  });

  test('ends, and a later one is refused, when the server refused the whole transfer', () => {
    const { claim } = confirmOffline();
    syncDecision('crew', claim, [tools[0]]);
    company.addRecord('operationResults', { id: `foreman_${claim.clientId}`, status: 'rejected' });
    expect(runExpiry(company.now)).toEqual(['crew handover_failed 1']);
    expect(syncDecision('crew', claim, [tools[1]]).error.code).toBe('handover_failed');
  });

  test('wins over a cancellation that reaches the server after the transfer', () => {
    const { claim, syncSender } = confirmOffline();
    syncDecision('crew', claim, tools);
    const lineIds = syncSender()
      .written.listRecords('transferLines')
      .map(({ id }) => id);
    expect(company.tryOperation('foreman', 'cancelTransferLines', { lineIds }).error).toMatchObject({
      code: 'changed_by_someone_else',
      params: { userName: 'Alex Crew' },
    });
  });

  test('is not applied once its author is disabled', () => {
    const { claim, syncSender } = confirmOffline('main-warehouse');
    syncDecision('warehouse', claim, tools);
    company.updateRecord('users', 'warehouse', { status: 'disabled' });
    syncSender();
    expect(describeCustody()).toEqual(tools.map(() => 'in_transit foreman'));
  });

  test('is refused when 200 of the same user are waiting', () => {
    const errorCodes = times(201, () => syncDecision('crew', confirmOffline().claim, [tools[0]]).error?.code);
    expect(errorCodes.indexOf('too_many_handovers')).toBe(200);
  });
});

test('a decision on a line that the sender cancelled loses as a conflict', () => {
  const { claim, syncSender } = confirmOffline('crew', [tools[0]]);
  const [line] = syncSender().written.listRecords('transferLines');
  company.runOperation('foreman', 'cancelTransferLines', { lineIds: [line.id] });
  expect(syncDecision('crew', claim, [tools[0]]).error.code).toBe('changed_by_someone_else');
  expect(describeNotifications(company)).toContain('crew transfer_cancelled 1');
});

describe('the code', () => {
  test('holds up to 50 tools and survives a handheld scanner’s prefix and suffix', () => {
    const manyTools = times(101, () => addTool(company));
    const lines = sendTools(company, 'foreman', 'crew', manyTools);
    const handovers = formatHandoverCodes(company, lines).map((code) => parseHandoverCode(`]Q1${code}\r\n`));
    expect(handovers.map(({ labelCodes }) => labelCodes.length)).toEqual([50, 50, 1]);
    expect(handovers.flatMap(({ labelCodes }) => labelCodes)).toEqual(manyTools.map((tool) => tool.qrCode));
    expect(getClaimedTransferId(handovers[2].claim)).toBe(lines[0].transferId);
  });

  test.each([
    'TOOLMUSTER-HANDOVER-1:foreman:id:person:crew',
    'TOOLMUSTER-HANDOVER-2:foreman:id:person:crew:ABCDEFGH12',
    'TOOLMUSTER-HANDOVER-1:../users:id:person:crew:ABCDEFGH12',
    'TOOLMUSTER-HANDOVER-1:foreman:id:area:crew:ABCDEFGH12',
    'TOOLMUSTER-HANDOVER-1:foreman:id:person:crew:ABCDEFGH12:ABCDEFGH12',
    `TOOLMUSTER-HANDOVER-1:foreman:id:person:crew:${times(51, (index) => `ABCDEFGH${index}`).join(':')}`,
  ])('is malformed in case %#', (text) => {
    expect(parseHandoverCode(text)).toBeNull();
  });

  test('is never parsed from arbitrary text after the prefix', () => {
    fc.assert(
      fc.property(
        fc.array(fc.string({ unit: 'binary' })),
        (fields) => parseHandoverCode(['TOOLMUSTER-HANDOVER-1', ...fields].join(':')) === null,
      ),
      { seed: 1 },
    );
  });
});

test.each([null, { reasonCode: 'arrived_damaged' }])(
  'the tools alone show a decision with rejectReason %j',
  (rejectReason) => {
    const { claim, syncSender } = confirmOffline();
    const toolIds = tools.map(({ id }) => id);
    expect(isHandoverPossiblyDecided(company, claim, toolIds)).toBe(false);
    syncSender();
    syncDecision('crew', claim, tools, rejectReason);
    expect(isHandoverPossiblyDecided(company, claim, toolIds)).toBe(true);
  },
);
