import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { createEdit } from '@/domain/editedFields';
import { DAY_MS } from '@/domain/time';
import { formatFailure } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import {
  addFailedHarness,
  addSchedule,
  createSchedulePayload,
  listDueDates,
  recordResult,
} from '@/tests/support/inspections';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { getInspectionStatus, hasInspectionSchedules } from './dueInspections';
import { planInspectionBatch } from './inspectionBatch';
import { InspectionDueIndex } from './InspectionDueIndex';
import { addInterval, intervalSchema } from './intervals';

const MONTHLY = { count: 1, unit: 'months' };

function createScenario() {
  const company = createTestCompany({ timeZone: 'America/Denver' });
  return { company, tool: addTool(company, { category: 'harnesses' }), schedule: addSchedule(company) };
}

test.each([
  ['2027-01-31', 1, 'months', '2027-02-28'],
  ['2028-01-31', 1, 'months', '2028-02-29'],
  ['2028-02-29', 12, 'months', '2029-02-28'],
  ['2027-08-31', 6, 'months', '2028-02-29'],
  ['2027-02-28', 1, 'months', '2027-03-28'],
  ['2027-01-31', 30, 'days', '2027-03-02'],
])('%s plus %i %s is %s', (date, count, unit, expectedDate) => {
  expect(addInterval(date, { count, unit })).toBe(expectedDate);
});

test.each([0, 1.5, 241])('%d months is no interval', (count) => {
  expect(intervalSchema.safeParse({ count, unit: 'months' }).success).toBe(false);
});

test('an inspection is due soon for 30 days, and overdue from the day after its date', () => {
  const inspection = { dueDate: '2027-03-31', failDate: null, lastPassDate: '2026-03-31' };
  expect(getInspectionStatus({ ...inspection, lastPassDate: null }, '2027-02-28')).toBe('notYetDue');
  expect(
    ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((today) =>
      getInspectionStatus(inspection, today),
    ),
  ).toEqual(['current', 'dueSoon', 'dueSoon', 'overdue']);
});

test("editing a category's schedule writes one record and moves its tools' dates", () => {
  const { company, tool, schedule } = createScenario();
  recordResult(company, tool, schedule, '2027-01-10');
  const written = company.runOperation('manager', 'updateInspectionSchedule', {
    scheduleId: schedule.id,
    interval: MONTHLY,
  });
  expect(written.listRecords('tools')).toEqual([]);
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-10']);

  const lateEdit = createEdit({ interval: { count: 90, unit: 'days' } }, schedule);
  const { rejectedLines } = company.tryOperation('warehouse', 'updateInspectionSchedule', {
    scheduleId: schedule.id,
    ...lateEdit,
  });
  expect(formatFailure(getTranslator('es'), rejectedLines[0].error)).toMatch(/Cada mes[^]*Cada 90 días/);
});

test("a tool has several schedules, and its own replaces its category's of the same name", () => {
  const { company, tool } = createScenario();
  addSchedule(company, { name: 'Load test', firstDueDate: '2027-05-01' });
  addSchedule(company, { toolId: tool.id, name: 'INSPECTION', firstDueDate: '2027-06-01' });
  expect(listDueDates(company, tool)).toEqual(['Load test 2027-05-01', 'INSPECTION 2027-06-01']);
});

test('a pass follows the tool to a schedule of the same name in another category', () => {
  const { company, tool, schedule } = createScenario();
  recordResult(company, tool, schedule, '2027-01-10');
  addSchedule(company, { categoryName: 'Lanyards', interval: MONTHLY });
  addSchedule(company, { categoryName: 'Lanyards', name: 'Load test' });
  company.runOperation('warehouse', 'updateTool', { toolId: tool.id, changes: { category: 'Lanyards' } });
  expect(listDueDates(company, tool)).toEqual(['Load test 2027-02-01', 'Inspection 2027-02-10']);
});

test('merged categories share their schedules, the shorter of one name wins, and separating undoes it', () => {
  const { company, tool, schedule } = createScenario();
  recordResult(company, tool, schedule, '2027-01-10');
  addSchedule(company, { categoryName: 'Lanyards', interval: MONTHLY });
  company.runOperation('manager', 'mergeCategory', { categoryName: 'Lanyards', targetName: 'Harnesses' });
  company.runOperation('manager', 'updateCategory', { categoryName: 'Harnesses', name: 'Fall protection' });
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-10']);
  company.runOperation('manager', 'separateCategory', { categoryName: 'Lanyards' });
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-07-10']);
});

test('a tool that is registered after the first due date is due one interval later', () => {
  const { company } = createScenario();
  const dueDates = [1, 365].flatMap((dayCount) => {
    company.now += dayCount * DAY_MS;
    const payload = {
      assetNo: `H-${dayCount}`,
      name: 'Harness',
      category: 'Harnesses',
      qrCode: company.createLabelCode(),
    };
    return listDueDates(
      company,
      company.runOperation('warehouse', 'registerTool', payload).listRecords('tools')[0],
    );
  });
  expect(dueDates).toEqual(['Inspection 2027-02-01', 'Inspection 2028-07-16']);
});

test('a stopped schedule hides the feature, and adding it again brings its passes back', () => {
  const { company, tool, schedule } = createScenario();
  recordResult(company, tool, schedule, '2027-01-10');
  company.runOperation('manager', 'updateInspectionSchedule', { scheduleId: schedule.id, isArchived: true });
  expect([hasInspectionSchedules(company), listDueDates(company, tool)]).toEqual([false, []]);
  expect(addSchedule(company, { interval: MONTHLY }).id).toBe(schedule.id);
  expect(listDueDates(company, tool)).toEqual(['Inspection 2027-02-10']);
});

test('a repeated name, an eleventh schedule and a unit of a pool are refused', () => {
  const { company } = createScenario();
  const getErrorCode = (fields) =>
    company.tryOperation('manager', 'createInspectionSchedule', createSchedulePayload(fields)).error?.code;
  expect(getErrorCode({ name: ' inspection ' })).toBe('schedule_name_taken');
  expect(range(10).flatMap((index) => getErrorCode({ name: `Test ${index}` }) ?? [])).toEqual([
    'too_many_schedules',
  ]);
  expect(getErrorCode({ toolId: addPool(company, 2).toolIds[0] })).toBe('tool_in_pool');
});

test('a batch takes the chosen schedule where a tool has it, and names the tools that cannot be inspected', () => {
  const { company, tool } = createScenario();
  addSchedule(company, { toolId: tool.id, name: 'Load test', firstDueDate: '2028-01-01' });
  const otherFields = [{ category: 'Harnesses' }, {}, { category: 'Harnesses', status: 'missing' }];
  const toolIds = [tool.id, ...otherFields.map((fields) => addTool(company, fields).id)];
  const describeRows = (chosenKey) =>
    planInspectionBatch(company, toolIds, chosenKey).rows.map(
      (row) => row.errorCode ?? row.inspection.schedule.name,
    );
  expect(describeRows('load test')).toEqual([
    'Load test',
    'Inspection',
    'no_inspection_schedule',
    'tool_missing',
  ]);
  expect(describeRows(null)[0]).toBe('Inspection');
});

test('the due list omits retired tools, missing tools and units, and follows every change that matters', () => {
  const { company, tool, schedule } = createScenario();
  for (const status of ['retired', 'missing'])
    addTool(company, { id: status, category: 'Harnesses', status });
  for (const id of addPool(company, 2).toolIds) company.updateRecord('tools', id, { category: 'Harnesses' });
  addTool(company, { id: 'lanyard', category: 'Lanyards' });
  const view = createCompanyView(company, 'warehouse');
  const selectRows = vi.fn(() => view.getIndex(InspectionDueIndex).listRows('2027-02-14'));
  const getRows = view.trackSelector(selectRows);
  const listToolIds = () => getRows().map((row) => row.toolId);
  expect(listToolIds()).toEqual([tool.id]);

  updateViewRecord(view, 'tools', tool.id, { status: 'in_use', holderUserId: 'crew' });
  expect(listToolIds()).toEqual([tool.id]);
  expect(selectRows).toHaveBeenCalledTimes(1);

  updateViewRecord(view, 'tools', 'missing', { status: 'available' });
  updateViewRecord(view, 'tools', tool.id, { hasOwnSchedules: true });
  updateViewRecord(view, 'inspectionSchedules', 'own', {
    ...schedule,
    id: 'own',
    categoryId: null,
    toolId: tool.id,
    firstDueDate: '2027-02-15',
  });
  expect(listToolIds()).toEqual(['missing']);
  updateViewRecord(view, 'categories', 'merged', {
    name: 'Lanyards',
    nameKey: 'lanyards',
    mergedIntoId: schedule.categoryId,
  });
  expect(listToolIds()).toEqual(['missing', 'lanyard']);
  updateViewRecord(view, 'inspectionSchedules', schedule.id, { isArchived: true });
  expect(listToolIds()).toEqual([]);
});

test('the due list starts with a failed tool, whatever its date, until it passes', () => {
  const { company, tool: dueTool } = createScenario();
  const { tool, schedule } = addFailedHarness(company);
  const view = createCompanyView(company, 'warehouse');
  const index = view.getIndex(InspectionDueIndex);
  const listToolIds = () => index.listRows('2027-02-14').map((row) => row.toolId);
  expect([listToolIds(), index.countRows('2027-02-14')]).toEqual([[tool.id, dueTool.id], 2]);

  recordResult(company, tool, schedule, '2027-01-15');
  updateViewRecord(view, 'tools', tool.id, company.getRecord('tools', tool.id));
  expect([listToolIds(), index.countRows('2027-02-14')]).toEqual([[dueTool.id], 1]);
});
