import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { listPhotoSources } from '@/domain/photos/photos';
import { hasExpired } from '@/domain/registry/retention';
import { DAY_MS } from '@/domain/time';
import { estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { addSchedule, listDueDates, recordResult, toInspectionLine } from '@/tests/support/inspections';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { getCertificateRecord } from './inspectionResults';
import { MAX_INSPECTION_LINE_COUNT } from './resultOperations';

function createScenario(toolFields) {
  const company = createTestCompany();
  const tool = addTool(company, { category: 'Harnesses', ...toolFields });
  const schedule = addSchedule(company);
  return {
    company,
    tool,
    schedule,
    getTool: () => company.getRecord('tools', tool.id),
    addResult: (date, outcome) => recordResult(company, tool, schedule, date, outcome),
    voidResult: ({ id }) =>
      company.runOperation('foreman', 'voidInspection', { toolId: tool.id, inspectionId: id }),
  };
}

/** Lists the records that a crew member's phone still stores in ten years. */
function listRetainedRecords(company, collection) {
  const viewer = company.getRecord('users', 'crew');
  return company
    .listRecords(collection)
    .filter((record) => !hasExpired(viewer, collection, record, company.now + 3650 * DAY_MS));
}

const listRetainedDates = (company) => listRetainedRecords(company, 'inspections').map(({ date }) => date);

test.each(['012', '021', '102', '120', '201', '210'])(
  'results that arrive in the order %s give the same dates',
  (order) => {
    const { company, tool, schedule, getTool } = createScenario();
    const results = [
      ['2026-05-01', 'pass'],
      ['2026-08-31', 'fail'],
      ['2026-08-31', 'pass'],
    ];
    const startTime = company.now - DAY_MS;
    for (const index of Array.from(order, Number)) {
      const [date, outcome] = results[index];
      const payload = { date, lines: [toInspectionLine(tool, schedule, outcome)] };
      company.tryOperation('foreman', 'recordInspections', payload, { occurredAt: startTime + index });
    }
    expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-28']);
    expect(getTool()).toMatchObject({ status: 'damaged', inspectionStates: [{ failDate: null }] });
  },
);

test('a failure reports the tool damaged wherever it has gone, and moves no date', () => {
  const { company, tool, schedule, getTool } = createScenario();
  const [line] = sendTools(company, 'warehouse', 'crew', [tool]);
  company.runOperation('crew', 'acceptTransferLines', { lineIds: [line.id] });
  const written = company.runOperation('foreman', 'recordInspections', {
    date: '2027-01-15',
    lines: [{ ...toInspectionLine(tool, schedule, 'fail'), note: 'Cut strap' }],
  });
  expect(getTool()).toMatchObject({ status: 'damaged', holderUserId: 'crew' });
  expect(written.listRecords('toolEvents')).toMatchObject([
    { type: 'damaged', reasonCode: 'failed_inspection', note: 'Cut strap' },
  ]);
  expect(written.listRecords('notifications').map(({ userId }) => userId)).toContain('crew');
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-01']);
});

test('a date in the future is refused', () => {
  expect(() => createScenario().addResult('2027-01-18')).toThrow('inspection_date_in_future');
});

test('phones keep the last result and two passes, and voiding brings an older pass back', () => {
  const { company, tool, addResult, voidResult } = createScenario();
  const passes = range(2020, 2025).map((year) => addResult(`${year}-03-01`));
  addResult('2025-03-01', 'fail');
  expect(listRetainedDates(company)).toEqual(['2023-03-01', '2024-03-01', '2025-03-01']);

  for (const pass of [passes[4], passes[3], passes[3]]) voidResult(pass);
  expect(listDueDates(company, tool)).toEqual(['Inspection 2022-09-01']);
  expect(listRetainedDates(company)).toEqual(['2021-03-01', '2022-03-01', '2025-03-01']);

  passes.forEach(voidResult);
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-01']);
  expect(company.listRecords('inspections')).toHaveLength(6);
});

test("a retired tool's results and schedules leave phones, and return when it is reinstated", () => {
  const { company, tool, getTool, addResult } = createScenario();
  addSchedule(company, { toolId: tool.id, name: 'Load test' });
  addResult('2026-03-01');
  const countRetained = () =>
    ['inspections', 'inspectionSchedules'].map((name) => listRetainedRecords(company, name).length);
  company.runOperation('warehouse', 'retireTool', toToolLine(getTool()));
  expect(countRetained()).toEqual([0, 1]);
  company.runOperation('warehouse', 'reinstateTool', toToolLine(getTool()));
  expect(countRetained()).toEqual([1, 2]);
});

test('voiding a failure withdraws its damage, without a repair or a damaged period', () => {
  const { getTool, addResult, voidResult } = createScenario({ holderUserId: 'crew' });
  const written = voidResult(addResult('2027-01-15', 'fail'));
  expect(written.listRecords('notifications')).toMatchObject([{ userId: 'crew', kind: 'damage_withdrawn' }]);
  expect(written.listRecords('toolPeriods')).toEqual([]);
  expect(getTool()).toMatchObject({ status: 'in_use', isDamaged: false, inspectionStates: [] });
});

test.each(['before', 'after'])(
  'voiding a failure keeps the damage that someone reported %s it',
  (position) => {
    const { company, getTool, addResult, voidResult } = createScenario();
    const reportDamage = () =>
      company.runOperation('crew', 'reportDamaged', {
        ...toToolLine(getTool()),
        reasonCode: 'unsafe',
        photoIds: ['photo'],
      });
    if (position === 'before') reportDamage();
    const failure = addResult('2027-01-15', 'fail');
    if (position === 'after') reportDamage();
    voidResult(failure);
    expect(getTool()).toMatchObject({ status: 'damaged', inspectionStates: [] });
  },
);

test("every result of a batch shows its certificate, also without the batch's first result", () => {
  const { company, tool, schedule } = createScenario();
  const lines = [tool, addTool(company, { category: 'Harnesses' })].map((each) =>
    toInspectionLine(each, schedule),
  );
  const [first, second] = company
    .runOperation('foreman', 'recordInspections', { date: '2027-01-15', photoId: 'photo', lines })
    .listRecords('inspections');
  const listSources = () => listPhotoSources(getCertificateRecord(company, second));
  expect(listSources()).toEqual([{ photoId: 'photo', url: null }]);
  company.attachPhoto(
    { collection: 'inspections', recordId: first.id, photoId: 'photo' },
    { userId: 'foreman' },
  );
  const url = company.getRecord('inspections', first.id).photoUrl;
  company.writeRecord('inspections', { id: first.id, isDeleted: true });
  expect(listSources()).toEqual([{ photoId: 'photo', url }]);
});

test('the largest batch fits in one commit', () => {
  const { company, schedule } = createScenario();
  const note = '語'.repeat(300);
  const lines = range(MAX_INSPECTION_LINE_COUNT).map(() => ({
    ...toInspectionLine(addTool(company), schedule, 'fail'),
    note,
  }));
  company.runOperation('foreman', 'recordInspections', { date: '2027-01-15', note, lines });
  expect(sumBy(company.listWrites(), estimateWriteBytes)).toBeLessThan(MAX_COMMIT_BYTES);
});
