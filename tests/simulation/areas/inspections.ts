import { groupBy, isEqual, sortBy } from 'es-toolkit';

import { listToolInspections } from '@/domain/inspections/dueInspections';
import { createEditGenerator } from '@/tests/simulation/edits';
import {
  addSchedule,
  createSchedulePayload,
  recordResult,
  toInspectionLine,
} from '@/tests/support/inspections';
import { addTool } from '@/tests/support/testCompany';

const RESULT_DATES = ['2020-01-31', '2020-06-15', '2021-03-01'];

function createInterval(random) {
  return { count: random.getInteger(1, 24), unit: random.pickOne(['days', 'months']) };
}

export function seedCompany(company) {
  recordResult(company, addTool(company, { category: 'Harnesses' }), addSchedule(company), RESULT_DATES[1]);
}

export const payloadGenerators = {
  createInspectionSchedule({ view, random }) {
    const tool = random.pickOne(view.listRecords('tools'));
    return (
      tool &&
      createSchedulePayload({
        ...(tool.category && random.getBoolean() ? { categoryName: tool.category } : { toolId: tool.id }),
        name: random.pickOne(['Inspection', 'Calibration']),
        interval: createInterval(random),
      })
    );
  },
  updateInspectionSchedule: createEditGenerator('inspectionSchedules', 'scheduleId', ({ random }) =>
    random.getBoolean(0.7) ? { interval: createInterval(random) } : { isArchived: random.getBoolean() },
  ),
  recordInspections({ view, random, createPhotoId }) {
    const tools = view
      .listRecords('tools')
      .filter((tool) => tool.status !== 'missing' && listToolInspections(view, tool).length > 0);
    const lines = random.pickSome(tools, 3).map((tool) => {
      const { schedule } = random.pickOne(listToolInspections(view, tool));
      return toInspectionLine(tool, schedule, random.getBoolean(0.75) ? 'pass' : 'fail');
    });
    if (lines.length === 0) return null;
    return {
      date: random.pickOne(RESULT_DATES),
      photoId: random.getBoolean(0.3) ? createPhotoId() : null,
      lines,
    };
  },
  voidInspection({ view, random }) {
    const inspection = random.pickOne(view.listRecords('inspections'));
    return inspection && { toolId: inspection.toolId, inspectionId: inspection.id };
  },
};

/** A tool's dates follow from its valid results alone, and the results behind those dates stay on phones. */
export function listViolations(server) {
  return server.listRecords('tools').flatMap((tool) => {
    const results = server
      .queryRecords('inspections', 'toolId', tool.id)
      .filter(({ voidedAt }) => voidedAt === null);
    const violations = [];
    const expectedStates = Object.entries(groupBy(results, (result) => result.scheduleId)).map(
      ([scheduleId, group]) => {
        const sortedResults = sortBy(group, ['date', 'occurredAt', 'id']);
        const lastResult = sortedResults.at(-1);
        const lastPass = sortedResults.findLast(({ outcome }) => outcome === 'pass');
        if ([lastResult, lastPass].some((result) => result && result.closedAt !== tool.retiredAt))
          violations.push(`A latest result of tool ${tool.id} does not share the tool's retention`);
        return {
          scheduleId,
          passDate: lastPass?.date ?? null,
          failDate: lastResult === lastPass ? null : lastResult.date,
        };
      },
    );
    if (!isEqual(tool.inspectionStates, sortBy(expectedStates, ['scheduleId'])))
      violations.push(`The inspectionStates of tool ${tool.id} differ from its results`);
    return violations;
  });
}
