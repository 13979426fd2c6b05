import { beforeEach, describe, expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { getPlaceDestination } from '@/domain/custody/destinations';
import { DIGEST_SOURCES } from '@/domain/digest/digestSources';
import { hasExpired } from '@/domain/registry/retention';
import { DAY_MS } from '@/domain/time';
import { sortToolEvents } from '@/domain/tools/toolHistory';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import { createCompanyView } from '@/tests/support/companyView';
import { describeNotifications } from '@/tests/support/custody';
import { addBin } from '@/tests/support/fieldRecords';
import {
  addRepairShop,
  createCompletionPayload,
  createShopSendPayload,
  startRepair,
} from '@/tests/support/repairs';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { getRepairOffers, listToolRepairs, listToolsInRepair } from './repairRecords';

const LOAN = { holderUserId: 'crew', expectedPlaceId: 'jobsite', dueDate: '2027-02-05' };

let company;
let repairKey;

const getTool = () => company.getRecord('tools', 'drill');
const getRepair = () => company.getRecord('repairs', repairKey.repairId);
const getLine = () => toToolLine(getTool());
const runAsWarehouse = (op, payload) => company.runOperation('warehouse', op, payload);
const getErrorCode = (userId, op, payload) => company.tryOperation(userId, op, payload).error?.code;
const checkInTool = () => runAsWarehouse('checkInTools', { placeId: 'main-warehouse', lines: [getLine()] });
const listEventTypes = () => sortToolEvents(company.listRecords('toolEvents')).map(({ type }) => type);

function completeRepair(fields) {
  return runAsWarehouse(
    'completeRepair',
    createCompletionPayload(repairKey, { seenReportCount: getTool().damageReportCount, ...fields }),
  );
}

function reportDamage() {
  company.runOperation('crew', 'reportDamaged', {
    ...getLine(),
    reasonCode: 'unsafe',
    photoIds: [company.createUuid()],
  });
}

beforeEach(() => {
  company = createTestCompany();
  addTool(company, { id: 'drill', ...LOAN });
});

describe('a damaged tool at a shop', () => {
  beforeEach(() => {
    reportDamage();
    repairKey = startRepair(company, 'drill', { ticketNumber: ' 4471 ', isUnderWarranty: true });
  });

  test('is at that shop until its expected date, and its holder is told', () => {
    expect(getTool()).toMatchObject({
      status: 'damaged',
      holderUserId: null,
      expectedPlaceId: 'shop',
      dueDate: '2027-01-22',
    });
    expect(getDisplayStatus(company, getTool())).toBe('at_shop');
    expect(getRepair()).toMatchObject({ ticketNumber: '4471', isUnderWarranty: true, endedAt: null });
    expect(describeNotifications(company)).toContain('crew tool_moved 1');
  });

  test.each([
    ['2027-01-21', []],
    ['2027-01-22', ['warehouse repairsDueToday', 'warehouse-2 repairsDueToday']],
    ['2027-01-23', ['warehouse repairsOverdue', 'warehouse-2 repairsOverdue']],
  ])('has its digest entries on %s', (date, expectedEntries) => {
    const entries = DIGEST_SOURCES[0].listEntries(company, ['drill'], date);
    expect(entries.map(({ userId, section }) => `${userId} ${section}`)).toEqual(expectedEntries);
  });

  test.each([
    ['repaired', 'available', ['crew tool_repaired 1']],
    ['replaced', 'available', ['crew tool_repaired 1']],
    ['no_fault_found', 'available', ['crew tool_repaired 1']],
    ['not_repaired', 'damaged', []],
  ])('comes back %s and is %s', (outcome, status, expectedNotifications) => {
    expect(describeNotifications(completeRepair({ outcome }))).toEqual(expectedNotifications);
    expect(getTool()).toMatchObject({ status, expectedPlaceId: 'tool-crib', dueDate: null, repairId: null });
    expect(getRepair()).toMatchObject({ outcome, costCents: 8450 });
    expect(getErrorCode('warehouse-2', 'completeRepair', createCompletionPayload(repairKey))).toBe(
      'repair_ended',
    );
  });

  test('keeps its repair for good in the office, and on no other phone', () => {
    completeRepair();
    expect(hasExpired({ role: 'warehouse' }, 'repairs', getRepair(), company.now + 3650 * DAY_MS)).toBe(
      false,
    );
    expect(createCompanyView(company, 'foreman').listRecords('repairs')).toEqual([]);
  });

  test('stays damaged after a report that the warehouse has not seen, and keeps the cost', () => {
    reportDamage();
    completeRepair({ seenReportCount: 1 });
    expect([getTool().status, getRepair().costCents]).toEqual(['damaged', 8450]);
  });

  test('keeps its repair open when it is checked in, until the outcome is recorded', () => {
    checkInTool();
    expect(listToolsInRepair(company)).toMatchObject([{ status: 'damaged', dueDate: null }]);
    expect(getErrorCode('warehouse', 'cancelRepair', repairKey)).toBe('tool_not_at_shop');
    completeRepair();
    expect(getTool()).toMatchObject({ status: 'available', expectedPlaceId: 'main-warehouse' });
  });

  test('is at the shop again when its check-in is undone', () => {
    const lineIds = checkInTool()
      .listRecords('transferLines')
      .map(({ id }) => id);
    runAsWarehouse('undoTransferLines', { lineIds });
    expect(getTool()).toMatchObject({
      expectedPlaceId: 'shop',
      dueDate: '2027-01-22',
      repairId: repairKey.repairId,
    });
  });

  test('ends its repair when it is marked repaired after a check-in', () => {
    checkInTool();
    runAsWarehouse('markRepaired', getLine());
    expect([getTool().repairId, getRepair().outcome]).toEqual([null, 'repaired']);
  });

  test('stays there, and unavailable, when it is marked repaired', () => {
    runAsWarehouse('markRepaired', getLine());
    expect(getTool()).toMatchObject({
      status: 'in_use',
      expectedPlaceId: 'shop',
      repairId: repairKey.repairId,
    });
  });

  test('ends its repair unrepaired when it is retired', () => {
    runAsWarehouse('retireTool', getLine());
    expect(getTool()).toMatchObject({ status: 'retired', repairId: null, dueDate: null });
    expect(getRepair().outcome).toBe('not_repaired');
  });

  test('returns to its holder, job and due date when the sending is undone', () => {
    expect(describeNotifications(runAsWarehouse('cancelRepair', repairKey))).toEqual([
      'crew custody_restored 1',
    ]);
    expect(getTool()).toMatchObject({ ...LOAN, status: 'damaged', repairId: null });
    expect(getRepair()).toBeUndefined();
    expect(listEventTypes()).toEqual(['repair_cancel', 'repair_start', 'damaged']);
  });

  test('does not return to a holder who has been disabled', () => {
    company.updateRecord('users', 'crew', { status: 'disabled' });
    runAsWarehouse('cancelRepair', repairKey);
    expect(getTool()).toMatchObject({ holderUserId: null, expectedPlaceId: 'jobsite' });
  });
});

describe('a tool that went to a shop without a damage report', () => {
  beforeEach(() => {
    repairKey = startRepair(company, 'drill');
  });

  test('cannot be transferred, requested, sent again or taken back to a van', () => {
    expect([
      getErrorCode('foreman', 'transferTools', createTransferPayload(company, 'crew', [getTool()])),
      getErrorCode('crew', 'requestTool', { toolId: 'drill' }),
      getErrorCode('warehouse', 'sendToRepairShop', createShopSendPayload(getTool())),
      getErrorCode(
        'warehouse',
        'completeRepair',
        createCompletionPayload(repairKey, { placeId: 'crew-van' }),
      ),
    ]).toEqual(['tool_at_shop', 'tool_at_shop', 'tool_at_shop', 'invalid_destination']);
  });

  test('is not available after it is reported missing and found there', () => {
    company.runOperation('foreman', 'reportMissing', { lines: [getLine()], photoIds: ['photo'] });
    expect(getDisplayStatus(company, getTool())).toBe('missing');
    expect(getErrorCode('warehouse', 'completeRepair', createCompletionPayload(repairKey))).toBe(
      'tool_missing',
    );
    company.runOperation('foreman', 'reportFound', { lines: [getLine()], placeId: 'shop' });
    expect(getTool()).toMatchObject({
      status: 'in_use',
      dueDate: '2027-01-22',
      repairId: repairKey.repairId,
    });
  });

  test('is damaged when it comes back unrepaired', () => {
    completeRepair({ outcome: 'not_repaired' });
    expect(getTool().status).toBe('damaged');
  });

  test('keeps its custody and any later damage when the outcome is recorded late', () => {
    checkInTool();
    sendTools(company, 'foreman', 'foreman', [getTool()]);
    reportDamage();
    const { custodyOperationId } = getTool();
    completeRepair();
    expect(getTool()).toMatchObject({ status: 'damaged', holderUserId: 'foreman', custodyOperationId });
  });

  test('has one open repair when it is sent again without an outcome', () => {
    checkInTool();
    startRepair(company, 'drill');
    expect(listToolRepairs(company, 'drill')).toMatchObject([
      { endedAt: null },
      { endedAt: expect.any(Number), outcome: null },
    ]);
  });

  test('takes a corrected cost, unless someone else has changed it', () => {
    completeRepair();
    const edit = { repairId: repairKey.repairId, seenValues: { costCents: 8450 } };
    company.runOperation('manager', 'updateRepair', { ...edit, costCents: 9000 });
    company.tryOperation('warehouse', 'updateRepair', { ...edit, costCents: 1 });
    expect(getRepair()).toMatchObject({ costCents: 9000, outcome: 'repaired' });
  });

  test('is damaged once its latest outcome, and no earlier one, is corrected to unrepaired', () => {
    const correctOutcome = ({ repairId }) =>
      runAsWarehouse('updateRepair', { repairId, outcome: 'not_repaired' });
    const earlierKey = repairKey;
    completeRepair();
    repairKey = startRepair(company, 'drill', { ticketNumber: '7' });
    completeRepair();
    correctOutcome(earlierKey);
    expect(getTool().status).toBe('available');
    correctOutcome(repairKey);
    expect([getTool().status, getRepair().ticketNumber]).toEqual(['damaged', '7']);
    expect(listEventTypes().slice(0, 3)).toEqual(['damaged', 'repair_correction', 'repair_correction']);
  });
});

test('only the warehouse of a company with a shop is offered to send a tool', () => {
  const canSend = (userId) => getRepairOffers(company, company.getRecord('users', userId), getTool()).canSend;
  expect(canSend('warehouse')).toBe(false);
  addRepairShop(company);
  expect(['crew', 'foreman', 'warehouse', 'manager'].filter(canSend)).toEqual(['warehouse']);
});

test('a shop is no destination, and takes no area, new tool or bin', () => {
  const { id: binId, itemId } = addBin(company);
  addRepairShop(company);
  expect(getPlaceDestination(company, 'shop')).toBeNull();
  expect([
    getErrorCode('manager', 'createPlace', { name: 'Shelf', type: 'area', parentPlaceId: 'shop' }),
    getErrorCode('warehouse', 'registerTool', {
      name: 'Saw',
      assetNo: 'S-1',
      qrCode: company.createLabelCode(),
      placeId: 'shop',
    }),
    getErrorCode('warehouse', 'updateBin', { binId, placeId: 'shop' }),
    getErrorCode('warehouse', 'createBin', {
      itemId,
      placeId: 'shop',
      qrCode: company.createLabelCode(),
      balance: 0,
    }),
  ]).toEqual(Array(4).fill('place_is_repair_shop'));
});

test('a place with a bin cannot become a shop', () => {
  addBin(company, { placeId: 'spare-van' });
  expect(
    getErrorCode('manager', 'updatePlace', { placeId: 'spare-van', name: 'Van 2', type: 'repair_shop' }),
  ).toBe('place_has_storage');
});
