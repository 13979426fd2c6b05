import { toToolLine } from '@/domain/custody/custodyState';
import { listToolInspections } from '@/domain/inspections/dueInspections';

import { addTool } from './testCompany';

export function createSchedulePayload(fields = {}) {
  return {
    ...(!fields.toolId && { categoryName: 'Harnesses' }),
    name: 'Inspection',
    interval: { count: 6, unit: 'months' },
    firstDueDate: '2027-02-01',
    ...fields,
  };
}

/** Adds a schedule, by default to the category Harnesses. */
export function addSchedule(company, fields) {
  return company
    .runOperation('manager', 'createInspectionSchedule', createSchedulePayload(fields))
    .listRecords('inspectionSchedules')[0];
}

export function toInspectionLine({ id, custodyOperationId }, schedule, outcome = 'pass') {
  return { toolId: id, custodyOperationId, scheduleId: schedule.id, outcome };
}

/** Records one result as the foreman, and returns it. */
export function recordResult(company, tool, schedule, date, outcome) {
  const lines = [toInspectionLine(company.getRecord('tools', tool.id), schedule, outcome)];
  const at = company.now;
  return company
    .runOperation('foreman', 'recordInspections', { date, lines })
    .listRecords('inspections')
    .find((inspection) => inspection.at === at);
}

/** Adds a harness that failed its schedule, which is not due for years, and was then marked repaired. */
export function addFailedHarness(company, fields) {
  const tool = addTool(company, { name: 'Harness', ...fields });
  const schedule = addSchedule(company, { toolId: tool.id, firstDueDate: '2040-01-01' });
  const failure = recordResult(company, tool, schedule, '2026-01-05', 'fail');
  markRepaired(company, tool);
  return { tool: company.getRecord('tools', tool.id), schedule, failure };
}

export function markRepaired(company, { id }) {
  company.runOperation('warehouse', 'markRepaired', toToolLine(company.getRecord('tools', id)));
}

export function listDueDates(reader, { id }) {
  return listToolInspections(reader, reader.getRecord('tools', id)).map(
    ({ schedule, dueDate }) => `${schedule.name} ${dueDate}`,
  );
}
