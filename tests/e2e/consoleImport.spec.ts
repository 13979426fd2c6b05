import writeExcelFile from 'write-excel-file/node';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';

import { findRow, openConsole, openSection, uploadFile } from './support/console';
import { expect, findButton, findText, test } from './support/fixtures';

const HEADER = 'Equip. #|Description|Make|Serial #|Qty|Assigned To|Location|Status|Cost|Purchased|Insurer';
const FIRST_ROWS = [
  '|DRILLS',
  '1|Hammer–drill|Arden|HD100001||Al|Clinic||$1,299.00|3/14/25|Acme',
  '2|Core dril|Arden|CD100002|||Truck 9|Code 7|2450',
  '3|Extension cord|||3||Shop',
  '4|Band saw|Birch|BS100004||Van 2',
  '5|Laser level|||||Shop',
  '5|Pipe bender',
];
const CORRECTED_ROWS = [
  ...FIRST_ROWS.slice(0, 2),
  'EQ-2|Core drill|Arden|CD100002|||Truck 9|Code 7|2450',
  '3|Extension cord|||4||Shop',
  FIRST_ROWS[4],
  '6|Pipe bender',
  '7|Coffee maker',
];

async function uploadWorkbook(page, fileName, lines) {
  const rows = ['Tool list', '', HEADER, ...lines].map((line) => line.split('|').map((cell) => cell || null));
  await uploadFile(page, fileName, await writeExcelFile(rows).toBuffer());
}

async function undoImport(page, fileName, expectedEffects) {
  const dialog = page.getByRole('dialog');
  await findButton(page, `Undo the import of ${fileName}`).click();
  await expect(dialog).toContainText(expectedEffects);
  await findButton(dialog, 'Undo import').click();
  await expect(dialog).toContainText('The import is undone.');
  await findButton(dialog, 'Done').click();
}

test('acceptance 14: a messy workbook is imported, corrected, imported again and undone', async ({
  openPage,
}) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/import' });
  const listTools = () => listStoredRecords(company, 'tools');
  const findTool = async (assetNo) => (await listTools()).find((tool) => tool.assetNo === assetNo);
  const findQuestion = (value) => page.getByLabel(value, { exact: true });

  await test.step('answer the questions and import', async () => {
    await uploadWorkbook(page, 'tools.xlsx', FIRST_ROWS);
    await expect(findQuestion('Code 7')).toHaveValue('damaged');
    await expect(findQuestion('Shop')).toHaveValue('jobsite');
    await findQuestion('Al').selectOption({ label: 'Alex Crew' });
    await findQuestion('Shop').selectOption({ label: 'Main warehouse' });
    await expect(findText(page, /^This import adds 7 tools and 1 place\. 1 row cannot/)).toBeVisible();
    await findButton(page, 'Import 5 rows').click();
    await expect(findText(page, /^5 rows are saved/)).toBeVisible();
    expect(await findTool('1')).toMatchObject({
      make: 'Arden',
      holderUserId: 'crew',
      expectedPlaceId: 'jobsite',
    });
    expect(await listStoredRecords(company, 'toolPurchases')).toContainEqual(
      expect.objectContaining({
        costCents: 129_900,
        purchaseDate: '2025-03-14',
        extraFields: [{ name: 'Insurer', value: 'Acme' }],
      }),
    );
  });

  await test.step('import the corrected workbook after an edit in the app', async () => {
    const [drill, saw] = [await findTool('2'), await findTool('4')];
    await pushOperation(company, 'manager', 'updateTool', {
      toolId: saw.id,
      changes: { name: 'Portable saw' },
    });
    await openSection(page, 'Tools');
    await expect(findRow(page, 'Portable saw')).toBeVisible();
    await openSection(page, 'Import');
    await uploadWorkbook(page, 'corrected.xlsx', CORRECTED_ROWS);
    await expect(findQuestion('Al')).toHaveValue('users/crew');
    await findText(page, 'No longer in the file (1)').click();
    await expect(findRow(page, 'Laser level')).toBeVisible();
    await findText(page, 'New (2)').click();
    await findButton(page, 'Change row 10').click();
    await page.getByLabel('Skip this row').check();
    await findButton(page.getByRole('dialog'), 'Done').click();
    await findButton(page, 'Import 3 rows').click();
    await expect(findText(page, '3 rows are saved.')).toBeVisible();
    expect(await listTools()).toHaveLength(9);
    expect(await findTool('EQ-2')).toMatchObject({ id: drill.id, name: 'Core drill', status: 'damaged' });
  });

  await test.step('undo both imports, which keeps the edited tool', async () => {
    await findButton(page, 'Choose another file').click();
    await undoImport(page, 'corrected.xlsx', 'This removes 2 tools.');
    await undoImport(page, 'tools.xlsx', /This removes 6 tools and 1 place\.Kept.*: 1 tool\./);
    expect(await listTools()).toMatchObject([{ name: 'Portable saw' }]);
    await openSection(page, 'Tools');
    await expect(page.getByRole('row')).toHaveCount(2);
  });
});
