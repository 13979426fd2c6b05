import { beforeEach, expect, test } from 'vitest';

import { listCostLines, sumJobCosts } from '@/domain/costs/jobCosts';
import { isRecovered, listTheftCandidates } from '@/domain/thefts/theftLines';
import { DAY_MS } from '@/domain/time';
import { listLossIncidents } from '@/domain/valuation/lossIncidents';
import { archiveRecord, mergeToolRecords } from '@/tests/support/archive';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';
import { IN_CREW_VAN, reportTheft } from '@/tests/support/thefts';

const ON_JOBSITE = { status: 'in_use', expectedPlaceId: 'jobsite' };

let company;
let survivor;

beforeEach(() => {
  company = createTestCompany();
  survivor = addTool(company);
  company.now += DAY_MS;
});

function runNextDay(op, { id }, fields = {}) {
  company.now += DAY_MS;
  company.runOperation('warehouse', op, {
    lines: company.listToolLines([id]),
    photoIds: ['photo'],
    ...fields,
  });
}

function withdrawTheft() {
  const lineIds = company.listRecords('theftLines').map(({ id }) => id);
  company.runOperation('warehouse', 'withdrawTheftLines', { lineIds });
}

function countDaysByJob() {
  const lines = listCostLines(
    company,
    { toolPeriods: company.listRecords('toolPeriods'), stockMoves: [] },
    { startDate: '2027-01-01', endDate: '2027-01-25', timeZone: 'UTC', weekendToggleDates: ['2027-01-01'] },
  );
  return Object.fromEntries(sumJobCosts(lines).map((job) => [job.id, job.toolDayCount]));
}

test('the day on which the duplicate changed jobs is charged once', () => {
  company.addPlace({ id: 'school', type: 'jobsite', name: 'School' });
  const duplicate = addTool(company, { ...ON_JOBSITE, expectedPlaceId: 'school' });
  company.now += 2 * DAY_MS;
  sendTools(company, 'foreman', 'jobsite', [duplicate]);
  mergeToolRecords(company, survivor, duplicate);
  expect(countDaysByJob()).toEqual({ school: 2, jobsite: 8 });
});

test('the days on which the duplicate was damaged stay free', () => {
  const duplicate = addTool(company, ON_JOBSITE);
  for (const op of ['reportDamaged', 'markRepaired'])
    runNextDay(op, duplicate, { ...company.listToolLines([duplicate.id])[0], reasonCode: 'unsafe' });
  mergeToolRecords(company, survivor, duplicate);
  expect(countDaysByJob()).toEqual({ jobsite: 8 });
});

test('a stolen duplicate joins no second report, and its withdrawal reaches the survivor', () => {
  const duplicate = addTool(company, IN_CREW_VAN);
  company.now += DAY_MS;
  reportTheft(company, [duplicate]);
  mergeToolRecords(company, survivor, duplicate);
  expect(listTheftCandidates(company, 'crew-van')).toEqual([]);
  withdrawTheft();
  expect(company.getRecord('tools', survivor.id)).toMatchObject(IN_CREW_VAN);
});

test('a merge with another missing record does not recover a stolen tool, and a found report does', () => {
  const duplicate = addTool(company, IN_CREW_VAN);
  const [line] = reportTheft(company, [survivor]).listRecords('theftLines');
  const isLineRecovered = () =>
    isRecovered(line, company.getRecord('tools', survivor.id), company.listRecords('toolEvents'));
  runNextDay('reportMissing', duplicate);
  mergeToolRecords(company, survivor, duplicate);
  expect(isLineRecovered()).toBe(false);
  runNextDay('reportFound', survivor, { placeId: 'tool-crib' });
  runNextDay('reportMissing', survivor);
  expect(isLineRecovered()).toBe(true);
});

test('a loss after a merge is not booked to the disappearance that the merge ended', () => {
  runNextDay('reportMissing', survivor);
  mergeToolRecords(company, survivor, addTool(company, { holderUserId: 'crew-2' }));
  runNextDay('reportMissing', survivor);
  expect(listLossIncidents(company, company.listRecords('toolEvents'))).toMatchObject([
    { outcome: 'found', isValueLost: false },
    { outcome: 'missing', isValueLost: true, responsibleUserId: 'crew-2' },
  ]);
});

test('withdrawing a theft from a closed job reopens it and keeps its charges', () => {
  const tool = addTool(company, ON_JOBSITE);
  company.now += 3 * DAY_MS;
  reportTheft(company, [tool], { placeId: 'jobsite' });
  archiveRecord(company, 'places', 'jobsite');
  withdrawTheft();
  expect(countDaysByJob()).toEqual({ jobsite: 10 });
  expect(company.getRecord('tools', tool.id)).toMatchObject(ON_JOBSITE);
  expect(company.listRecords('removedRecords')).toEqual([]);
});
