import { intersection } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { getPlaceDestination } from '@/domain/custody/destinations';
import { canReadRecord } from '@/domain/registry/visibility';
import { DAY_MS } from '@/domain/time';
import { createCompanyView } from '@/tests/support/companyView';
import { addCertification } from '@/tests/support/fieldRecords';
import { addFailedHarness, addSchedule, markRepaired, recordResult } from '@/tests/support/inspections';
import { addPool } from '@/tests/support/pools';
import { createSigningPayload } from '@/tests/support/signatures';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';
import { addLift, addLiftCard, addMeter } from '@/tests/support/warnings';

import { addressTools, listHandoverWarnings, listLineTools } from './handoverWarnings';
import { listOpenCardWarnings } from './openCardWarnings';

const TODAY = '2027-01-15';
const YESTERDAY = '2027-01-14';

let company;

beforeEach(() => {
  company = createTestCompany({ timeZone: 'UTC' });
});

function listCauses(viewerId, toId, tools) {
  const destination = toId && (getPlaceDestination(company, toId) ?? { toType: 'person', toId });
  const viewer = company.getRecord('users', viewerId);
  const view = createCompanyView(company, viewerId);
  return listHandoverWarnings(view, viewer, addressTools(tools, destination), TODAY).map(
    ({ cause }) => cause,
  );
}

function decideLines(userId, op, lines, fields = {}) {
  return company.runOperation(userId, op, { lineIds: lines.map(({ id }) => id), ...fields });
}

describe('a repaired tool whose latest result is a failure', () => {
  const FAILED_CAUSE = { kind: 'failed', name: 'Inspection' };
  const listCurrentCauses = ({ id }) => listCauses('warehouse', 'crew', [company.getRecord('tools', id)]);
  const listWarnedEvents = () =>
    company
      .listRecords('toolEvents')
      .filter((event) => event.failedInspectionNames.length + event.overdueInspectionNames.length > 0);

  test.each([
    ['warehouse', null, [FAILED_CAUSE]],
    ['warehouse', 'crew', [FAILED_CAUSE]],
    ['crew', 'crew', [FAILED_CAUSE]],
    ['foreman', 'jobsite', [FAILED_CAUSE]],
    ['crew', 'main-warehouse', []],
  ])('warns %s of a handover to %s with %j', (viewerId, toId, expectedCauses) => {
    expect(listCauses(viewerId, toId, [addFailedHarness(company).tool])).toEqual(expectedCauses);
  });

  test('warns until a later pass, and again once that is voided', () => {
    const { tool, schedule } = addFailedHarness(company);
    recordResult(company, tool, schedule, '2026-01-04');
    expect(listCurrentCauses(tool)).toEqual([FAILED_CAUSE]);
    const pass = recordResult(company, tool, schedule, TODAY);
    expect(listCurrentCauses(tool)).toEqual([]);
    company.runOperation('foreman', 'voidInspection', { toolId: tool.id, inspectionId: pass.id });
    expect(listCurrentCauses(tool)).toEqual([FAILED_CAUSE]);
  });

  test('does not warn once the failure is voided', () => {
    const { tool, failure } = addFailedHarness(company);
    company.runOperation('foreman', 'voidInspection', { toolId: tool.id, inspectionId: failure.id });
    expect(listCurrentCauses(tool)).toEqual([]);
  });

  test('still warns after an earlier pass on a phone that has not loaded the failure', () => {
    const { tool, schedule, failure } = addFailedHarness(company);
    company.writeRecord('inspections', { id: failure.id, isDeleted: true });
    recordResult(company, tool, schedule, '2026-01-04');
    expect(listCurrentCauses(tool)).toEqual([FAILED_CAUSE]);
  });

  test('is recorded once, with its transfer, beside another schedule that is overdue', () => {
    const { tool } = addFailedHarness(company);
    addSchedule(company, { toolId: tool.id, name: 'Load test', firstDueDate: YESTERDAY });
    const lines = sendTools(company, 'warehouse', 'crew', [tool]);
    company.now += DAY_MS;
    decideLines('crew', 'acceptTransferLines', lines);
    expect(listWarnedEvents()).toMatchObject([
      { type: 'transfer', failedInspectionNames: ['Inspection'], overdueInspectionNames: ['Load test'] },
    ]);
  });

  test('is not recorded for a handover that preceded the failure and syncs late', () => {
    const tool = addTool(company, { category: 'Harnesses' });
    const payload = createTransferPayload(company, 'crew', [tool]);
    recordResult(company, tool, addSchedule(company), TODAY, 'fail');
    markRepaired(company, tool);
    company.tryOperation('warehouse', 'transferTools', payload, { occurredAt: company.now - DAY_MS });
    expect(listWarnedEvents()).toEqual([]);
  });
});

describe('an overdue tool', () => {
  test.each([
    [null, 1],
    ['crew-2', 1],
    ['spare-van', 1],
    ['jobsite', 1],
    ['main-warehouse', 0],
  ])('that goes to %s has %i warnings', (toId, expectedCount) => {
    const tools = [addMeter(company, YESTERDAY), addMeter(company, '2020-01-01'), addTool(company)];
    expect(listCauses('crew', toId, tools)).toHaveLength(expectedCount);
  });

  test('is recorded in its transfer event, unlike one that is due today', () => {
    const tools = [addMeter(company, YESTERDAY), addMeter(company, TODAY)];
    sendTools(company, 'warehouse', 'crew', tools);
    expect(tools.map(({ id }) => company.queryRecords('toolEvents', 'toolId', id))).toMatchObject([
      [{ type: 'transfer', overdueInspectionNames: ['Calibration'] }],
      [{ type: 'transfer', overdueInspectionNames: [] }],
    ]);
  });

  test('is recorded at its acceptance only if it became overdue in transit', () => {
    const lines = sendTools(company, 'warehouse', 'crew', [
      addMeter(company, YESTERDAY),
      addMeter(company, TODAY, { id: 'due-today' }),
    ]);
    company.now += DAY_MS;
    const events = decideLines('crew', 'acceptTransferLines', lines).listRecords('toolEvents');
    expect(events.filter((event) => event.overdueInspectionNames.length > 0)).toMatchObject([
      { type: 'accept', toolId: 'due-today' },
    ]);
  });

  test('and an expired card are judged by the day of the handover, not of its sync', () => {
    addLiftCard(company, 'crew', { expiresOn: YESTERDAY });
    const payload = createTransferPayload(company, 'crew', [addMeter(company, YESTERDAY), addLift(company)]);
    company.tryOperation('warehouse', 'transferTools', payload, { occurredAt: company.now - DAY_MS });
    expect(company.listRecords('toolEvents').map((event) => event.overdueInspectionNames)).toEqual([[], []]);
    expect(company.listRecords('cardWarnings')).toEqual([]);
  });
});

describe('a missing card', () => {
  test.each([
    ['warehouse', 1],
    ['foreman', 1],
    ['crew', 1],
    ['crew-2', 0],
  ])('shows %s %i warnings', (viewerId, expectedCount) => {
    addLiftCard(company, 'crew', { expiresOn: YESTERDAY });
    expect(listCauses(viewerId, 'crew', [addLift(company)])).toEqual(
      Array(expectedCount).fill({ kind: 'card', userId: 'crew', type: 'Aerial Lift', expiredOn: YESTERDAY }),
    );
  });

  test('is not mistaken for a stored card that the migration has yet to reach', () => {
    company.updateRecord('companies', company.companyId, { formatVersion: 1 });
    addCertification(company, 'crew', { type: 'Aerial Lift' });
    for (const viewerId of ['warehouse', 'foreman', 'crew'])
      expect(listCauses(viewerId, 'crew', [addLift(company)])).toEqual([]);
    expect(listCauses('crew-2', 'crew-2', [addLift(company)])).toHaveLength(1);
  });

  test('is no concern with a valid one, or for a van or jobsite', () => {
    addLiftCard(company, 'crew-2', { expiresOn: TODAY });
    for (const toId of ['crew-2', 'crew-van', 'jobsite']) {
      const lift = addLift(company);
      expect(listCauses('warehouse', toId, [lift])).toEqual([]);
      sendTools(company, 'warehouse', toId, [lift]);
    }
    expect(company.listRecords('cardWarnings')).toEqual([]);
  });

  test('is found for a pool that a handover code names', () => {
    const pool = addPool(company, 2, { category: addLift(company).category });
    const tools = listLineTools(company, [{ poolId: pool.id, toType: 'person', toId: 'crew' }]);
    expect(listHandoverWarnings(company, company.getRecord('users', 'crew'), tools, TODAY)).toHaveLength(1);
  });

  test('is recorded once, when the warehouse goes on', () => {
    addLiftCard(company, 'crew', { expiresOn: YESTERDAY });
    const lines = sendTools(company, 'warehouse', 'crew', [addLift(company), addTool(company)]);
    decideLines('crew', 'acceptTransferLines', lines);
    const warnings = company.listRecords('cardWarnings');
    expect(warnings).toMatchObject([
      {
        userId: 'crew',
        confirmedByUserId: 'warehouse',
        missingQualifications: [{ type: 'Aerial Lift', expiredOn: YESTERDAY }],
        isReversed: false,
      },
    ]);
    expect(company.getRecord('toolEvents', warnings[0].eventId).type).toBe('transfer');
  });

  test.each([
    ['accepts', (lines) => decideLines('crew', 'acceptTransferLines', lines)],
    [
      'signs',
      (lines) => company.runOperation('foreman', 'signTransferLines', createSigningPayload('crew', lines)),
    ],
  ])('between crew is recorded when the receiver %s', (_name, acceptLines) => {
    const lines = sendTools(company, 'crew-2', 'crew', [addLift(company, { holderUserId: 'crew-2' })]);
    expect(company.listRecords('cardWarnings')).toEqual([]);
    acceptLines(lines);
    expect(company.listRecords('cardWarnings')).toMatchObject([
      { userId: 'crew', fromUserId: 'crew-2', confirmedByUserId: 'crew' },
    ]);
  });

  test.each(['sender', 'receiver'])(
    'leaves no trace for a crew sender, by code with the %s synced first',
    (first) => {
      const runs = [TODAY, YESTERDAY].map((expiresOn) => {
        company = createTestCompany({ timeZone: 'UTC' });
        addLiftCard(company, 'crew', { expiresOn });
        const lift = addLift(company, { holderUserId: 'crew-2' });
        const payload = createTransferPayload(company, 'crew', [lift]);
        const claim = { fromUserId: 'crew-2', clientId: 'transfer', toType: 'person', toId: 'crew' };
        const acceptCode = () =>
          company.runOperation('crew', 'decideHandover', { claim, toolIds: [lift.id], rejectReason: null });
        if (first === 'receiver') acceptCode();
        const { status, rejectedLines } = company.tryOperation('crew-2', 'transferTools', payload, claim);
        if (first === 'sender') acceptCode();
        const sender = company.getRecord('users', 'crew-2');
        const writes = company
          .listWrites()
          .filter(({ collection, record }) => canReadRecord(sender, collection, record));
        return {
          senderData: { status, rejectedLines, writes },
          warnings: company.listRecords('cardWarnings'),
        };
      });
      expect(runs.map(({ warnings }) => warnings)).toMatchObject([[], [{ confirmedByUserId: 'crew' }]]);
      expect(runs[1].senderData).toEqual(runs[0].senderData);
    },
  );

  test.each([
    ['crew', 'crew', 'rejectTransferLines', { reasonCode: 'not_needed' }],
    ['crew', 'foreman', 'cancelTransferLines', {}],
    ['foreman', 'foreman', 'undoTransferLines', {}],
  ])('of %s stays recorded as reversed after %s submits %s', (toId, userId, op, fields) => {
    decideLines(userId, op, sendTools(company, 'foreman', toId, [addLift(company)]), fields);
    expect(company.listRecords('cardWarnings')).toMatchObject([{ userId: toId, isReversed: true }]);
    expect(listOpenCardWarnings(company, TODAY)).toEqual([]);
  });

  test('stays open until the tool comes back or the person has the card', () => {
    const [returnedLift, keptLift] = [addLift(company), addLift(company)];
    decideLines(
      'crew',
      'acceptTransferLines',
      sendTools(company, 'warehouse', 'crew', [returnedLift, keptLift]),
    );
    sendTools(company, 'warehouse', 'main-warehouse', [returnedLift]);
    expect(listOpenCardWarnings(company, TODAY)).toMatchObject([{ toolId: keptLift.id, quantity: 1 }]);
    addLiftCard(company, 'crew');
    expect(listOpenCardWarnings(company, TODAY)).toEqual([]);
  });
});

describe('a requirement', () => {
  const listMissingTypes = (tool) => listCauses('warehouse', 'crew', [tool]).map(({ type }) => type);

  test('survives a rename of its category, and the separation of the former name', () => {
    const lift = addLift(company);
    company.runOperation('warehouse', 'updateCategory', { categoryName: 'Lifts', name: 'Platforms' });
    expect(listMissingTypes(lift)).toEqual(['Aerial Lift']);
    company.runOperation('warehouse', 'separateCategory', { categoryName: 'Lifts' });
    expect(listMissingTypes(lift)).toEqual(['Aerial Lift']);
  });

  test('of each side survives a merge', () => {
    const lift = addLift(company);
    company.runOperation('warehouse', 'updateCategory', {
      categoryName: 'Access',
      requiredCardTypes: ['OSHA 10'],
    });
    company.runOperation('warehouse', 'mergeCategory', { categoryName: 'Lifts', targetName: 'Access' });
    expect(listMissingTypes(lift)).toEqual(['OSHA 10', 'Aerial Lift']);
    company.runOperation('warehouse', 'separateCategory', { categoryName: 'Lifts' });
    expect(listMissingTypes(lift)).toEqual(['Aerial Lift']);
  });

  test('survives the removal of its type, and is met by a card in the type’s new spelling', () => {
    const lift = addLift(company);
    company.runOperation('manager', 'updateCompany', { certificationTypes: ['Aerial lift'] });
    expect(listMissingTypes(lift)).toEqual(['Aerial Lift']);
    addLiftCard(company, 'crew', { type: 'Aerial lift' });
    expect(listMissingTypes(lift)).toEqual([]);
  });
});

test('a handover reads nothing for warnings until the company has a schedule', () => {
  const [first, second] = [1, 2].map(() => addTool(company, { category: 'Harnesses' }));
  const spies = [vi.spyOn(company, 'getRecord'), vi.spyOn(company, 'queryRecords')];
  const [line] = sendTools(company, 'warehouse', 'crew', [first]);
  company.runOperation('warehouse', 'cancelTransferLines', { lineIds: [line.id] });
  const collections = spies.flatMap((spy) => spy.mock.calls.map(([collection]) => collection));
  expect(collections).toContain('tools');
  expect(
    intersection(collections, ['categories', 'inspectionSchedules', 'qualifications', 'cardWarnings']),
  ).toEqual([]);

  addSchedule(company, { firstDueDate: '2026-01-01' });
  const written = company.runOperation(
    'warehouse',
    'transferTools',
    createTransferPayload(company, 'crew', [second]),
  );
  expect(written.listRecords('toolEvents')).toMatchObject([{ overdueInspectionNames: ['Inspection'] }]);
});
