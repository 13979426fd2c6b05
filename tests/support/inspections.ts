import { listToolInspections } from '@/domain/inspections/dueInspections';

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

export function listDueDates(reader, { id }) {
  return listToolInspections(reader, reader.getRecord('tools', id)).map(
    ({ schedule, dueDate }) => `${schedule.name} ${dueDate}`,
  );
}
