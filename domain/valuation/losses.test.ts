import { keyBy, range, sortBy } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { addCalendarDays } from '@/domain/calendarDate';
import { isInDateRange } from '@/domain/dateRange';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import { DAY_MS } from '@/domain/time';
import { toZonedDate } from '@/domain/timeZones';
import { addSchedule, recordResult } from '@/tests/support/inspections';
import { addPool } from '@/tests/support/pools';
import { createRandom } from '@/tests/support/random';
import { createCompletionPayload, startRepair } from '@/tests/support/repairs';
import { createTestCompany } from '@/tests/support/testCompany';
import { addPricedTool, IN_CREW_VAN, reportTheft, setPurchase } from '@/tests/support/thefts';

import { DAMAGE_HISTORY_TYPES, listLossIncidents, MISSING_HISTORY_TYPES } from './lossIncidents';
import { NO_LOSS_GROUP_ID, sumLosses } from './lossTotals';
import { listHistoryToolIds, listRangeIncidents } from './rangeIncidents';

let company;

beforeEach(() => {
  company = createTestCompany();
});

function runToolOperations({ id }, ...operationNames) {
  for (const op of operationNames) {
    const lines = company.listToolLines([id]);
    const fields = { photoIds: [company.createUuid()], reasonCode: 'unsafe', placeId: 'tool-crib' };
    company.runOperation('warehouse', op, { ...fields, ...lines[0], lines });
  }
}

const listIncidents = () => listLossIncidents(company, company.listRecords('toolEvents'));
const getTotals = (grouping) => keyBy(sumLosses(company, listIncidents(), grouping, 'UTC'), ({ id }) => id);

test.each([
  ['reportMissing', ['missing'], 500],
  ['reportMissing reportFound', ['found'], null],
  ['reportMissing retireTool', ['written_off'], 500],
  ['reportMissing reportFound retireTool', ['found'], null],
  ['reportMissing retireTool reinstateTool retireTool', ['found'], null],
  ['reportMissing reportFound reportMissing', ['found', 'missing'], 500],
  ['reportDamaged reportDamaged', ['damaged'], null],
  ['reportDamaged markRepaired retireTool', ['repaired'], null],
  ['reportDamaged markRepaired reportDamaged retireTool', ['repaired', 'written_off'], 500],
  ['reportDamaged reportMissing retireTool', ['written_off', 'written_off'], 500],
])('%s has the outcomes %j and loses %s cents', (operationNames, expectedOutcomes, expectedCents) => {
  runToolOperations(addPricedTool(company, 500), ...operationNames.split(' '));
  expect(listIncidents().map(({ outcome }) => outcome)).toEqual(expectedOutcomes);
  expect(getTotals('month')['2027-01'].totalCents).toBe(expectedCents);
});

test.each(['reportMissing', 'reportDamaged'])(
  'a rental that its vendor has back is no loss after %s',
  (op) => {
    const rental = addPricedTool(company, 500, { rentalVendor: 'Acme', offRentDate: '2027-02-01' });
    runToolOperations(rental, op, 'returnToVendor');
    expect(listIncidents()).toMatchObject([{ outcome: 'returned_to_vendor', isValueLost: false }]);
  },
);

test('a loss and its repair stay with the person, job and month of the report', () => {
  const damagedTool = addPricedTool(company, 90_000, { expectedPlaceId: 'jobsite' });
  runToolOperations(addPricedTool(company, 20_000), 'reportMissing');
  runToolOperations(addPricedTool(company, null), 'reportMissing');
  runToolOperations(damagedTool, 'reportDamaged', 'checkInTools');
  company.updateRecord('places', 'crew-van', { responsibleUserId: 'crew-2' });
  company.now += 30 * DAY_MS;
  for (const costCents of [8450, 1000]) {
    const payload = createCompletionPayload(startRepair(company, damagedTool.id), {
      costCents,
      seenReportCount: 1,
    });
    company.runOperation('warehouse', 'completeRepair', payload);
  }

  expect(getTotals('person')).toMatchObject({
    crew: { lostCount: 2, unpricedCount: 1, totalCents: 20_000 },
    foreman: { damagedCount: 1, lostCents: null, totalCents: 8450 },
    [NO_LOSS_GROUP_ID]: { damagedCount: 0, totalCents: 1000 },
  });
  expect(getTotals('job')).toMatchObject({
    jobsite: { totalCents: 8450 },
    [NO_LOSS_GROUP_ID]: { totalCents: 21_000 },
  });
  expect(getTotals('month')).toMatchObject({
    '2027-01': { totalCents: 28_450 },
    '2027-02': { totalCents: 1000 },
  });
});

test('units that were stolen together are one row, without those that were withdrawn', () => {
  const pool = addPool(company, 5, IN_CREW_VAN);
  for (const id of pool.toolIds) setPurchase(company, id, 3000);
  const [line] = reportTheft(company, listPoolUnits(company, pool.id).slice(1)).listRecords('theftLines');
  company.runOperation('warehouse', 'withdrawTheftLines', { lineIds: [line.id] });
  expect(Object.values(getTotals('incident'))).toMatchObject([
    { incidents: range(3).map(() => ({ kind: 'stolen' })), lostCount: 3, foundCount: 0, totalCents: 9000 },
  ]);
});

test('a failed inspection is damage until it is voided', () => {
  const tool = addPricedTool(company, 500);
  const { id } = recordResult(company, tool, addSchedule(company, { toolId: tool.id }), '2027-01-14', 'fail');
  expect(listIncidents()).toMatchObject([{ outcome: 'damaged' }]);
  company.runOperation('foreman', 'voidInspection', { toolId: tool.id, inspectionId: id });
  expect(listIncidents()).toEqual([]);
});

test('an event of release 1.0.0 names only the person that was stored for it', () => {
  const tool = addPricedTool(company, 500);
  runToolOperations(tool, 'reportDamaged', 'reportMissing');
  company.runOperation('crew', 'reportFound', {
    lines: company.listToolLines([tool.id]),
    placeId: 'jobsite',
  });
  runToolOperations(tool, 'reportMissing');
  for (const { id } of company.listRecords('toolEvents'))
    company.updateRecord('toolEvents', id, { custody: null });

  expect(listIncidents()).toMatchObject([
    { responsibleUserId: null, expectedPlaceId: null },
    { responsibleUserId: null, expectedPlaceId: 'crew-van' },
    { responsibleUserId: 'foreman', expectedPlaceId: 'jobsite' },
  ]);
});

test.each(range(20))(
  'in random history %i, a range needs no events but its own and the listed histories',
  (seed) => {
    const random = createRandom(seed);
    range(5).forEach(() => addPricedTool(company, 500));
    const operationNames =
      'reportMissing reportFound reportDamaged markRepaired retireTool reinstateTool'.split(' ');
    for (const dayIndex of range(100)) {
      company.now += DAY_MS;
      const [{ id: toolId }, { id: duplicateToolId }] = range(2).map(() =>
        random.pickOne(company.listRecords('tools')),
      );
      const lines = company.listToolLines([toolId]);
      const fields = {
        photoIds: [company.createUuid()],
        reasonCode: 'unsafe',
        placeId: 'tool-crib',
        duplicateToolId,
      };
      const op = dayIndex % 40 === 39 ? 'mergeTools' : random.pickOne(operationNames);
      company.tryOperation('warehouse', op, { ...fields, ...lines[0], lines });
    }
    const [events, today] = [company.listRecords('toolEvents'), toZonedDate(company.now, 'UTC')];
    expect(listIncidents()).not.toEqual([]);
    for (const dayCount of range(0, 100, 10)) {
      const endDate = addCalendarDays(today, -dayCount);
      const dates = { startDate: addCalendarDays(endDate, -19), endDate, timeZone: 'UTC', today };
      const rangeEvents = events.filter((event) =>
        isInDateRange(toZonedDate(event.occurredAt, 'UTC'), dates),
      );
      const { damagedToolIds, missingToolIds } = listHistoryToolIds(company, rangeEvents, dates);
      const historyEvents = events.filter(
        ({ toolId, type }) =>
          (damagedToolIds.includes(toolId) && DAMAGE_HISTORY_TYPES.includes(type)) ||
          (missingToolIds.includes(toolId) && MISSING_HISTORY_TYPES.includes(type)),
      );
      const listSortedIncidents = (toolEvents) =>
        sortBy(listRangeIncidents(company, toolEvents, dates), ['id']);
      expect(listSortedIncidents([...rangeEvents, ...historyEvents])).toEqual(listSortedIncidents(events));
    }
  },
);
