import { range as listIntegers, sortBy, uniq } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { fetchConditionEvents } from '@/console/src/pages/reports/fetchConditionEvents';
import { listUndecidedToolIds, toTheftRows } from '@/console/src/pages/reports/theft/theftRows';
import { getMonthRange } from '@/domain/dateRange';
import { listHistoryToolIds, listRangeIncidents } from '@/domain/valuation/rangeIncidents';
import { seedTestCompany } from '@/tests/support/emulator';
import { createTestClients } from '@/tests/support/firebaseClients';
import { createCompletionPayload, startRepair } from '@/tests/support/repairs';
import { addPricedTool, reportTheft } from '@/tests/support/thefts';

const JUNE = { ...getMonthRange('2026-06-01'), timeZone: 'UTC', today: '2027-01-10' };
/** By tool name, its operations and their days in 2026. */
const HISTORIES = {
  foundLater: { '06-10': 'reportMissing', '09-01': 'reportFound', '10-01': 'reportMissing' },
  reportedTwice: { '01-10': 'reportDamaged', '06-10': 'reportDamaged' },
  damagedAgain: { '01-10': 'reportDamaged', '02-10': 'markRepaired', '06-10': 'reportDamaged' },
  repairedInJune: { '01-10': 'reportDamaged', '06-10': 'payRepair' },
  lostEarlier: { '01-10': 'reportMissing' },
  lostLater: { '09-10': 'reportMissing' },
  stolen: { '01-10': 'reportTheft' },
  recovered: { '01-10': 'reportTheft', '02-10': 'reportFound' },
  recoveredAndRetired: { '01-10': 'reportTheft', '02-10': 'reportFound', '03-10': 'retireTool' },
  writtenOff: { '01-10': 'reportTheft', '03-10': 'retireTool' },
  // More tools than one query can name.
  ...Object.fromEntries(
    listIntegers(31).map((index) => [`lost${index}`, { '06-30': 'reportMissing', '08-01': 'reportFound' }]),
  ),
};

let company;
let fetchEvents;

function runToolOperation(records, toolId, op) {
  const lines = records.listToolLines([toolId]);
  if (op === 'reportTheft') return reportTheft(records, [records.getRecord('tools', toolId)]);
  if (op === 'payRepair') {
    const fields = { costCents: 100, seenReportCount: 1 };
    return records.runOperation(
      'warehouse',
      'completeRepair',
      createCompletionPayload(startRepair(records, toolId), fields),
    );
  }
  const fields = { photoIds: [records.createUuid()], reasonCode: 'unsafe', placeId: 'tool-crib' };
  return records.runOperation('warehouse', op, { ...fields, ...lines[0], lines });
}

const listToolNames = (toolIds) => uniq(toolIds.map((id) => company.getRecord('tools', id).name)).sort();

beforeAll(async () => {
  company = await seedTestCompany((records) => {
    for (const [name, operations] of Object.entries(HISTORIES)) {
      records.now = Date.parse('2026-01-01');
      const { id } = addPricedTool(records, 500, { name });
      for (const [day, op] of Object.entries(operations)) {
        records.now = Date.parse(`2026-${day}T23:00Z`);
        runToolOperation(records, id, op);
      }
    }
  });
  const { firestore } = await createTestClients(company, 'manager');
  fetchEvents = (scope) => fetchConditionEvents(firestore, company.getRecord('users', 'manager'), scope);
});

test("a month's losses read only the events of its tools, and equal those of the whole history", async () => {
  const rangeEvents = await fetchEvents(JUNE);
  const events = [...rangeEvents, ...(await fetchEvents(listHistoryToolIds(company, rangeEvents, JUNE)))];
  const readNames = listToolNames(events.map(({ toolId }) => toolId));
  expect(readNames.filter((name) => !/\d/.test(name))).toEqual([
    'damagedAgain',
    'foundLater',
    'repairedInJune',
    'reportedTwice',
  ]);
  const listIncidents = (toolEvents) => sortBy(listRangeIncidents(company, toolEvents, JUNE), ['id']);
  expect(listIncidents(events)).toHaveLength(2 + 31);
  expect(listIncidents(events)).toEqual(listIncidents(company.listRecords('toolEvents')));
});

test('theft reports read only the recoveries of their retired tools', async () => {
  const reports = company.listRecords('theftReports');
  const stolenToolIds = listUndecidedToolIds(company, reports);
  expect(listToolNames(stolenToolIds)).toEqual(['recoveredAndRetired', 'writtenOff']);
  const events = await fetchEvents({ stolenToolIds });
  expect(events).toHaveLength(1);
  const recoveredTools = toTheftRows(company, reports, events).flatMap((row) => row.recoveredTools);
  expect(listToolNames(recoveredTools.map(({ id }) => id))).toEqual(['recovered', 'recoveredAndRetired']);
});
