import { chunk, countBy, pick, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listPoolUnits } from '@/domain/pools/poolRecords';
import { DAY_MS } from '@/domain/time';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { addPool, countUnitsByState } from '@/tests/support/pools';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';
import { createTheftPayload, IN_CREW_VAN, reportTheft } from '@/tests/support/thefts';

import { listTheftCandidates } from './theftLines';

function withdrawAllLines(company) {
  const lineIds = company.listRecords('theftLines').map(({ id }) => id);
  return company.runOperation('warehouse', 'withdrawTheftLines', { lineIds });
}

test('the parts of a large theft make one report and one notification per person', () => {
  const company = createTestCompany();
  const tools = range(450).map(() => addTool(company, IN_CREW_VAN));
  const reportId = company.createUuid();
  for (const part of chunk(tools, 200)) reportTheft(company, part, { reportId });

  expect(company.listRecords('theftReports')).toMatchObject([{ lineCount: 450, caseNumber: '27-0042' }]);
  expect(company.countRecords('tools', 'status', 'missing')).toBe(450);
  expect(countBy(company.listRecords('notifications'), ({ userId }) => userId)).toEqual({
    crew: 1,
    'warehouse-2': 1,
    manager: 1,
    'manager-2': 1,
  });
});

test('a tool that has moved meanwhile is named and left out, and no report is empty', () => {
  const company = createTestCompany();
  const [movedTool, tool] = range(2).map(() => addTool(company, IN_CREW_VAN));
  sendTools(company, 'foreman', 'jobsite', [movedTool]);
  const tryReport = (tools) =>
    company.tryOperation('warehouse', 'reportTheft', createTheftPayload(company, tools));

  expect(tryReport([movedTool]).status).toBe('rejected');
  expect(tryReport([movedTool, tool]).rejectedLines).toMatchObject([
    { id: movedTool.id, error: { code: 'changed_by_someone_else', params: { toolName: 'Drill 1' } } },
  ]);
  expect(company.listRecords('theftReports')).toMatchObject([{ lineCount: 1 }]);
});

test('units that crew have reported missing join one report only, and stay missing when it is withdrawn', () => {
  const company = createTestCompany();
  const pool = addPool(company, 5, IN_CREW_VAN);
  reportTheft(company, listPoolUnits(company, pool.id).slice(0, 2));
  const lines = company.listToolLines([listTheftCandidates(company, 'crew-van')[0].id]);
  company.runOperation('crew', 'reportMissing', { lines, photoIds: ['photo'] });
  const missingUnits = listTheftCandidates(company, 'crew-van').filter(({ status }) => status === 'missing');
  reportTheft(company, missingUnits);

  expect(() => reportTheft(company, missingUnits)).toThrow('changed_by_someone_else');
  expect(company.listRecords('theftLines')).toHaveLength(3);
  withdrawAllLines(company);
  expect(countUnitsByState(company, pool.id)).toEqual({ 'crew-van in_use': 4, 'crew-van missing': 1 });
});

test('a withdrawal restores custody without free days, and leaves a tool that was found since', () => {
  const company = createTestCompany();
  const heldTool = addTool(company, {
    holderUserId: 'crew',
    expectedPlaceId: 'jobsite',
    dueDate: '2027-02-01',
  });
  const foundTool = addTool(company, IN_CREW_VAN);
  company.now += DAY_MS;
  reportTheft(company, listTheftCandidates(company, 'crew-van'));
  expect(company.getRecord('tools', heldTool.id).status).toBe('missing');
  company.runOperation('crew', 'reportFound', {
    lines: company.listToolLines([foundTool.id]),
    placeId: 'tool-crib',
  });
  company.now += DAY_MS;

  expect(withdrawAllLines(company).listRecords('toolPeriods')).toEqual([]);
  const restoredTool = company.getRecord('tools', heldTool.id);
  expect(restoredTool).toMatchObject(
    pick(heldTool, ['status', 'holderUserId', 'expectedPlaceId', 'dueDate', 'missingReport']),
  );
  expect(getMovedAt(restoredTool)).toBe(getMovedAt(heldTool));
  expect(company.getRecord('tools', foundTool.id).expectedPlaceId).toBe('tool-crib');
  expect(company.listRecords('theftReports')).toEqual([]);
});
