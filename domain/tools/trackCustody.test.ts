import { beforeEach, expect, test } from 'vitest';

import { deriveToolPeriods } from '@/domain/custody/migrations';
import { listToolsToRecover } from '@/domain/people/recovery';
import { migrateRemovedRecord } from '@/domain/removal/migrateRemovedRecord';
import { DAY_MS } from '@/domain/time';
import { archiveRecord } from '@/tests/support/archive';
import { createTestCompany, runServerTransaction, sendTools } from '@/tests/support/testCompany';

import { getConditionReport, getMovedAt } from './custodyMarks';
import { sortToolEvents } from './toolHistory';

let company;
let toolId;

function registerTool(placeId) {
  const payload = { name: 'Drill', assetNo: company.createLabelCode(), qrCode: company.createLabelCode() };
  return company.runOperation('warehouse', 'registerTool', { ...payload, placeId }).listRecords('tools')[0]
    .id;
}

beforeEach(() => {
  company = createTestCompany();
  toolId = registerTool('main-warehouse');
});

const getTool = () => company.getRecord('tools', toolId);
const listLines = () => company.listToolLines([toolId]);
const listEvents = () => sortToolEvents(company.listRecords('toolEvents')).reverse();
const createDamagePayload = () => ({ ...listLines()[0], reasonCode: 'unsafe', photoIds: ['photo'] });

/** Returns the time of the operation. */
function runNextDay(userId, op, payload) {
  const time = (company.now += DAY_MS);
  company.runOperation(userId, op, payload);
  return time;
}

function moveTool(toId) {
  company.now += DAY_MS;
  const [line] = sendTools(company, 'warehouse', toId, [getTool()]);
  if (line.state === 'accepted') return line.createdAt;
  return runNextDay(line.receiverUserId, 'acceptTransferLines', { lineIds: [line.id] });
}

function rejectTransfer() {
  const [line] = sendTools(company, 'warehouse', 'crew-2', [getTool()]);
  runNextDay('crew-2', 'rejectTransferLines', { lineIds: [line.id], reasonCode: 'other', note: 'No' });
}

function undoTransfer(userId, toId) {
  const [line] = sendTools(company, userId, toId, [getTool()]);
  runNextDay(userId, 'undoTransferLines', { lineIds: [line.id] });
}

const checkInTool = () =>
  runNextDay('warehouse', 'checkInTools', { placeId: 'tool-crib', lines: listLines() });
const reportDamage = () => runNextDay('warehouse', 'reportDamaged', createDamagePayload());
const reportLoss = () =>
  runNextDay('warehouse', 'reportMissing', { lines: listLines(), photoIds: ['photo'] });
const assignDriver = (placeId, responsibleUserId) =>
  runNextDay('manager', 'updatePlace', {
    ...company.getRecord('places', placeId),
    placeId,
    responsibleUserId,
  });

test('each event records the responsible person and the expected place', () => {
  moveTool('crew-van');
  rejectTransfer();
  moveTool('warehouse');
  reportLoss();
  runNextDay('crew', 'reportFound', { lines: listLines(), placeId: 'jobsite' });
  runNextDay('warehouse', 'retireTool', listLines()[0]);
  runNextDay('warehouse', 'reinstateTool', { ...listLines()[0], placeId: 'tool-crib' });
  expect(
    listEvents().map(({ type, custody }) => [type, custody.responsibleUserId, custody.expectedPlaceId]),
  ).toEqual([
    ['register', null, 'main-warehouse'],
    ['transfer', null, 'main-warehouse'],
    ['accept', 'crew', 'crew-van'],
    ['transfer', 'crew', 'crew-van'],
    ['reject', 'crew', 'crew-van'],
    ['transfer', 'warehouse', null],
    ['missing', 'warehouse', null],
    ['found', 'foreman', 'jobsite'],
    ['retire', 'foreman', 'jobsite'],
    ['reinstate', null, 'tool-crib'],
  ]);
});

test("damage stays with the van's driver of that day, after a new driver and a check-in", () => {
  moveTool('crew-van');
  const expectedReport = { at: reportDamage(), userId: 'crew' };
  assignDriver('crew-van', 'crew-2');
  expect(getConditionReport(getTool())).toEqual(expectedReport);
  checkInTool();
  expect(getConditionReport(getTool())).toEqual(expectedReport);
});

test('damage that is noticed after a check-in names who had the tool', () => {
  moveTool('crew-van');
  checkInTool();
  reportDamage();
  expect(getConditionReport(getTool()).userId).toBe('crew');
});

test('a loss from a van without a driver does not name its later driver', () => {
  moveTool('spare-van');
  reportLoss();
  assignDriver('spare-van', 'crew-2');
  expect(getConditionReport(getTool()).userId).toBeNull();
});

test.each([
  ['one move', () => moveTool('crew-2'), 'crew'],
  ['two moves', () => ['crew-2', 'foreman'].forEach(moveTool), null],
  ['a change of driver', () => assignDriver('crew-van', 'crew-2'), null],
])('a damage report that syncs after %s names no later person', (_name, changeCustody, expectedUserId) => {
  moveTool('crew-van');
  const [payload, occurredAt] = [createDamagePayload(), company.now];
  changeCustody();
  company.tryOperation('crew', 'reportDamaged', payload, { occurredAt });
  expect(getConditionReport(getTool())).toEqual({ at: occurredAt, userId: expectedUserId });
  expect(listEvents().at(-1).custody.responsibleUserId).toBe(expectedUserId);
});

test('the time since a move survives a rejection, an undo, damage and repair', () => {
  const movedAt = moveTool('crew');
  rejectTransfer();
  undoTransfer('crew', 'spare-van');
  reportDamage();
  runNextDay('warehouse', 'markRepaired', listLines()[0]);
  expect(getMovedAt(getTool())).toBe(movedAt);
});

test("a leaver's list gains no tool that is put in their old van later", () => {
  const retiredToolId = registerTool('main-warehouse');
  runNextDay('warehouse', 'retireTool', company.listToolLines([retiredToolId])[0]);
  moveTool('crew-van');
  runNextDay('manager', 'disableUser', { userId: 'crew' });
  registerTool('crew-van');
  runNextDay('warehouse', 'reinstateTool', {
    ...company.listToolLines([retiredToolId])[0],
    placeId: 'crew-van',
  });
  expect(listToolsToRecover(company, company.getRecord('users', 'crew'))).toEqual([getTool()]);
});

function revertToFormat1() {
  for (const { id } of company.listRecords('toolPeriods'))
    company.writeRecord('toolPeriods', { id, isDeleted: true });
  for (const { id } of listEvents()) company.updateRecord('toolEvents', id, { custody: null });
  company.updateRecord('tools', toolId, { lastMove: null, damageReport: null });
}

test('the migration derives the same times from the events of format 1, and no driver', () => {
  const listPeriods = () =>
    company.listRecords('toolPeriods').map((period) => [period.type, period.startedAt, period.endedAt]);
  const runMigration = () =>
    runServerTransaction(company, (transaction) => {
      deriveToolPeriods.migrateRecord(transaction, getTool());
      return transaction.listWrites();
    });
  moveTool('jobsite');
  rejectTransfer();
  reportLoss();
  runNextDay('crew', 'reportFound', { lines: listLines(), placeId: 'jobsite' });
  moveTool('spare-van');
  undoTransfer('foreman', 'jobsite');
  const movedAt = moveTool('crew-van');
  const damagedAt = reportDamage();
  reportDamage();
  const expectedPeriods = listPeriods();
  revertToFormat1();

  runMigration();
  expect(expectedPeriods.map(([type]) => type)).toEqual(['missing', 'location']);
  expect(listPeriods()).toEqual(expectedPeriods);
  expect(getMovedAt(getTool())).toBe(movedAt);
  expect(getConditionReport(getTool())).toEqual({ at: damagedAt, userId: null });
  expect(runMigration()).toEqual([]);
});

test('a tool that is archived before the migration reaches it keeps its days on jobs', () => {
  moveTool('jobsite');
  runNextDay('warehouse', 'checkInTools', { lines: listLines(), placeId: 'main-warehouse' });
  revertToFormat1();
  archiveRecord(company, 'tools', toolId);
  runServerTransaction(company, (transaction) =>
    migrateRemovedRecord(transaction, deriveToolPeriods, toolId),
  );
  expect(company.listRecords('toolPeriods')).toMatchObject([{ toolId, placeId: 'jobsite' }]);
});
