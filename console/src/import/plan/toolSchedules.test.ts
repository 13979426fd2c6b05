import { expect, test } from 'vitest';

import { matchColumnName } from '@/console/src/import/columns/matchColumnName';
import { hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import { importText } from '@/tests/support/importFiles';
import { addSchedule, listDueDates, recordResult } from '@/tests/support/inspections';
import { addPool } from '@/tests/support/pools';
import { createTestCompany } from '@/tests/support/testCompany';

async function importMeter(company, dueText) {
  await importText(company, 'tools', `Asset number,Name,Category,Cal due\nM-1,Meter,Meters,${dueText}`);
  return company.listRecords('tools')[0];
}

function undoToolImport(company, { id }) {
  const { importId } = company.getRecord('importOrigins', id);
  return company.tryOperation('manager', 'undoImport', { importId, lines: [{ recordId: id }] });
}

test.each([
  ...[
    'Cal due',
    'Cal. Due Date',
    'CalDue',
    'Next calibration',
    'Calibration expires',
    'Próxima calibración',
    'Vencimiento de calibración',
  ].map((name) => [name, 'calibrationDueDate']),
  ...['Insp due', 'Next Inspection Date', 'Próxima inspección'].map((name) => [name, 'inspectionDueDate']),
  ...['Last calibration', 'Calibration date', 'Cal', 'Inspection', 'Due date'].map((name) => [
    name,
    undefined,
  ]),
])('the column %s is %s', (name, expectedField) => {
  expect(matchColumnName(name, 'tools')?.field).toBe(expectedField);
});

test('an imported date is the first one, and repeats yearly until the category has a schedule of its name', async () => {
  const company = createTestCompany();
  const tool = await importMeter(company, '3/14/27');
  expect(listDueDates(company, tool)).toEqual(['Calibration 2027-03-14']);
  await importMeter(company, '4/14/27');
  expect(listDueDates(company, tool)).toEqual(['Calibration 2027-04-14']);

  recordResult(company, tool, company.listRecords('inspectionSchedules')[0], '2027-01-10');
  await importMeter(company, '5/14/27');
  expect(listDueDates(company, tool)).toEqual(['Calibration 2028-01-10']);
  addSchedule(company, { categoryName: 'Meters', name: 'Calibration' });
  expect(listDueDates(company, tool)).toEqual(['Calibration 2027-07-10']);
  expect(undoToolImport(company, tool).error.code).toBe('used_since_import');
});

test("an imported date finds the category's schedule under its own name", async () => {
  const company = createTestCompany();
  addSchedule(company, { categoryName: 'Meters', name: 'Calibración anual' });
  expect(listDueDates(company, await importMeter(company, '2027-03-14'))).toEqual([
    'Calibración anual 2027-03-14',
  ]);
});

test('undoing the import ends its schedules, and importing again starts from the new file', async () => {
  const company = createTestCompany();
  undoToolImport(company, await importMeter(company, '2027-03-14'));
  expect(hasInspectionSchedules(company)).toBe(false);
  expect(listDueDates(company, await importMeter(company, '2027-06-14'))).toEqual(['Calibration 2027-06-14']);
  expect(hasInspectionSchedules(company)).toBe(true);
});

test('a row with a quantity and a due date makes single tools, which can be inspected', async () => {
  const company = createTestCompany();
  await importText(company, 'tools', 'Name,Qty,Next inspection\nHarness,12,2027-03-14');
  expect(company.listRecords('tools').flatMap((tool) => listDueDates(company, tool))).toEqual(
    Array(12).fill('Inspection 2027-03-14'),
  );
});

test('the due date of a unit of a pool is skipped with a note', async () => {
  const company = createTestCompany();
  addPool(company, 1, { assetNo: 'C-1' });
  const [row] = await importText(
    company,
    'tools',
    'Asset number,Name,Insp due\nC-1,Extension cord,2027-03-14',
  );
  expect(row).toMatchObject({ action: 'unchanged', message: expect.stringContaining('have no schedules') });
  expect(hasInspectionSchedules(company)).toBe(false);
});
