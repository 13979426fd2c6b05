import { pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getTransferError } from '@/domain/custody/custodyChecks';
import { toToolLine } from '@/domain/custody/custodyState';
import { describeNotifications, runCompanyJob } from '@/tests/support/custody';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { markStoredDamage } from './migrations';

function createScenario(fields = { holderUserId: 'crew' }) {
  const company = createTestCompany();
  const tool = addTool(company, fields);
  const getTool = () => company.getRecord('tools', tool.id);
  function reportDamage(userId, seenTool = getTool(), options) {
    const payload = { ...toToolLine(seenTool), reasonCode: 'unsafe', photoIds: ['photo'] };
    const { error, written } = company.tryOperation(userId, 'reportDamaged', payload, options);
    expect(error).toBeNull();
    return written;
  }
  return { company, tool, getTool, reportDamage };
}

describe('a report from a phone that has missed', () => {
  test('a check-in makes the tool damaged in the warehouse', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    company.runOperation('warehouse', 'checkInTools', { placeId: 'tool-crib', lines: [toToolLine(tool)] });
    reportDamage('crew', tool);
    expect(getTool()).toMatchObject({ status: 'damaged', expectedPlaceId: 'tool-crib' });
  });

  test('an accepted transfer tells the new holder, and does not let its later operations win', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    sendTools(company, 'foreman-2', 'foreman-2', [tool]);
    const written = reportDamage('foreman', tool, { clientId: 'report' });
    expect(getTool()).toMatchObject({ status: 'damaged', holderUserId: 'foreman-2' });
    expect(describeNotifications(written)).toContain('foreman-2 tool_damaged 1');
    const { error } = company.tryOperation('foreman', 'transferTools', {
      toType: 'warehouse',
      toId: 'main-warehouse',
      lines: [{ toolId: tool.id, custodyOperationId: 'report' }],
    });
    expect(error.code).toBe('changed_by_someone_else');
  });

  test('a pending transfer cancels it', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    sendTools(company, 'crew', 'crew-2', [tool]);
    expect(describeNotifications(reportDamage('foreman', tool))).toContain('crew-2 transfer_cancelled 1');
    expect(getTool()).toMatchObject({ status: 'damaged', holderUserId: 'crew', pendingLineId: null });
  });

  test('a pending return leaves it to be accepted', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    const [line] = sendTools(company, 'crew', 'main-warehouse', [tool]);
    reportDamage('foreman', tool);
    company.runOperation('warehouse', 'acceptTransferLines', { lineIds: [line.id] });
    expect(getTool()).toMatchObject({ status: 'damaged', expectedPlaceId: 'main-warehouse' });
  });

  test('a check-in is not cleared by a repair whose author has not seen it', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    reportDamage('foreman');
    company.runOperation('warehouse', 'checkInTools', {
      placeId: 'tool-crib',
      lines: [toToolLine(getTool())],
    });
    const staleLine = { ...toToolLine(getTool()), seenReportCount: getTool().damageReportCount };
    reportDamage('crew', tool);
    expect(company.tryOperation('warehouse', 'markRepaired', staleLine).error?.code).toBe(
      'changed_by_someone_else',
    );
    company.runOperation('warehouse', 'markRepaired', toToolLine(getTool()));
    expect(getTool().isDamaged).toBe(false);
  });

  test('a missing report leaves the tool missing', () => {
    const { company, tool, getTool, reportDamage } = createScenario();
    company.runOperation('crew', 'reportMissing', { lines: [toToolLine(tool)], photoIds: ['photo'] });
    reportDamage('foreman', tool);
    expect(getTool()).toMatchObject({ status: 'missing', isDamaged: true });
  });
});

describe('an operation that was queued before two reports', () => {
  test.each([
    ['crew', 'transferTools', { toType: 'warehouse', toId: 'main-warehouse' }, null, 'in_transit'],
    ['warehouse', 'checkInTools', { placeId: 'tool-crib' }, null, 'damaged'],
    ['crew', 'reportMissing', { photoIds: ['photo'] }, null, 'missing'],
    ['crew', 'transferTools', { toType: 'person', toId: 'crew-2' }, 'tool_damaged', 'damaged'],
  ])(
    'by %s, %s %j, gives the failure %s and the status %s',
    (userId, op, fields, expectedCode, expectedStatus) => {
      const { company, tool, getTool, reportDamage } = createScenario();
      for (const reporterId of ['foreman', 'foreman-2']) reportDamage(reporterId, tool);
      const { error } = company.tryOperation(userId, op, { ...fields, lines: [toToolLine(tool)] });
      expect([error?.code ?? null, getTool().status]).toEqual([expectedCode, expectedStatus]);
    },
  );
});

test('a repair loses to a further report, and then tells every reporter and the driver', () => {
  const { company, getTool, reportDamage } = createScenario({
    status: 'in_use',
    expectedPlaceId: 'crew-van',
  });
  reportDamage('foreman');
  const staleLine = toToolLine(getTool());
  reportDamage('crew-2');
  expect(company.tryOperation('warehouse', 'markRepaired', staleLine).error.code).toBe(
    'changed_by_someone_else',
  );
  expect(
    describeNotifications(company.runOperation('warehouse', 'markRepaired', toToolLine(getTool()))),
  ).toEqual(['crew tool_repaired 1', 'crew-2 tool_repaired 1', 'foreman tool_repaired 1']);
  expect(getTool()).toMatchObject({ status: 'in_use', isDamaged: false, damageReporterIds: [] });
});

test.each(['checkInTools', 'acceptTransferLines'])(
  'a repair that is queued behind %s loses to a report that arrives before both',
  (op) => {
    const { company, tool, getTool, reportDamage } = createScenario();
    reportDamage('crew');
    const payload =
      op === 'checkInTools'
        ? { placeId: 'tool-crib', lines: [toToolLine(getTool())] }
        : { lineIds: sendTools(company, 'crew', 'main-warehouse', [getTool()]).map(({ id }) => id) };
    reportDamage('foreman', tool);
    company.runOperation('warehouse', op, payload);
    const repairTool = (seenReportCount) =>
      company.tryOperation('warehouse', 'markRepaired', { ...toToolLine(getTool()), seenReportCount });
    expect(repairTool(1).error?.code).toBe('changed_by_someone_else');
    expect(repairTool(2).error).toBeNull();
  },
);

test.each(['sender', 'receiver'])(
  'a report follows a handover by code when the %s syncs first',
  (firstPhone) => {
    const { company, tool, getTool, reportDamage } = createScenario();
    const payload = createTransferPayload(company, 'foreman', [tool]);
    const claim = { fromUserId: 'crew', clientId: 'transfer', ...pick(payload, ['toType', 'toId']) };
    const pushTransfer = () =>
      company.tryOperation('crew', 'transferTools', payload, { clientId: 'transfer' });

    if (firstPhone === 'sender') pushTransfer();
    company.runOperation('foreman', 'decideHandover', { claim, toolIds: [tool.id], rejectReason: null });
    company.now += 1000;
    reportDamage('foreman', tool);
    if (firstPhone === 'receiver') {
      expect(getTransferError(company, company.getRecord('users', 'foreman'), getTool(), null)).toBe(
        'handover_waiting',
      );
      pushTransfer();
    }
    expect(getTool()).toMatchObject({ status: 'damaged', holderUserId: 'foreman' });
  },
);

test('a rejection as "Arrived damaged" is a damage report', () => {
  const { company, tool, getTool } = createScenario({});
  const [line] = sendTools(company, 'foreman', 'crew', [tool]);
  const written = company.runOperation('crew', 'rejectTransferLines', {
    lineIds: [line.id],
    reasonCode: 'arrived_damaged',
    note: 'Cracked',
  });
  expect(getTool()).toMatchObject({
    status: 'damaged',
    expectedPlaceId: 'main-warehouse',
    damageReporterIds: ['crew'],
  });
  expect(written.listRecords('toolEvents')).toMatchObject([
    { type: 'reject' },
    { type: 'damaged', note: 'Cracked' },
  ]);
  expect(describeNotifications(written)).toEqual([
    'foreman transfer_rejected 1',
    'warehouse tool_damaged 1',
    'warehouse-2 tool_damaged 1',
  ]);
});

describe('the migration', () => {
  const REPORT = { type: 'damaged', reasonCode: 'unsafe' };
  const REJECTION = { type: 'reject', reasonCode: 'arrived_damaged' };
  const REPAIR = { type: 'repaired', reasonCode: null };
  const DAMAGED = { status: 'damaged', isDamaged: true, damageReporterIds: ['crew-2'] };

  test.each([
    [{ isDamaged: true }, [REPORT], DAMAGED, 0],
    [{ isDamaged: true, holderUserId: 'crew' }, [], { status: 'damaged' }, 0],
    [{ isDamaged: true, status: 'missing' }, [REPORT], { ...DAMAGED, status: 'missing' }, 0],
    [{ holderUserId: 'crew' }, [REPORT, REPAIR, REJECTION], DAMAGED, 3],
    [{ status: 'retired' }, [REJECTION], { ...DAMAGED, status: 'retired' }, 0],
    [{}, [REJECTION, REPORT, REPAIR], {}, 0],
    [{ expectedPlaceId: 'jobsite' }, [{ type: 'reject', reasonCode: 'wrong_tool' }], {}, 0],
  ])(
    'of a tool with %j and the history %j changes %j',
    (fields, events, expectedChanges, notificationCount) => {
      const { company, tool, getTool } = createScenario(fields);
      for (const [at, event] of events.entries())
        company.addRecord('toolEvents', {
          ...event,
          id: `event-${at}`,
          toolId: tool.id,
          userId: 'crew-2',
          at,
        });
      const migrateTool = () =>
        runCompanyJob(company, company.now, (transaction) =>
          markStoredDamage.migrateRecord(transaction, getTool()),
        );

      expect(describeNotifications(migrateTool())).toHaveLength(notificationCount);
      expect(getTool()).toEqual({ ...tool, ...expectedChanges });
      expect(migrateTool().listRecords('tools')).toEqual([]);
    },
  );
});
