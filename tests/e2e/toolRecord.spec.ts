import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool } from '@/tests/support/testCompany';

import {
  chooseOption,
  chooseRowAction,
  findRow,
  openConsole,
  openSection,
  submitDialog,
} from './support/console';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, findText, findToolCard, openRoute, signInAs, test } from './support/fixtures';

test('the office prices a tool and merges its category, the warehouse adds units, and crew see no price', async ({
  openPage,
  openPhone,
}) => {
  const company = await seedTestCompany((records) => {
    addTool(records, { name: 'Band saw', category: 'Saws', serialNumber: 'SN-77', holderUserId: 'crew' });
    addTool(records, { category: 'Power tools' });
  });
  const office = await openConsole(openPage, { company, userId: 'manager', path: '/#/tools' });
  await chooseRowAction(office, 'TL-1', 'Edit');
  await office.locator('fieldset input[type=file]').setInputFiles('assets/images/icon.png');
  await submitDialog(office, {
    'Make (optional)': 'Sampleton',
    'Cost (optional)': '$1,299',
    'Purchase date (optional)': '3/4/25',
  });
  await openSection(office, 'Categories');
  await chooseRowAction(office, 'Saws', 'Merge');
  await chooseOption(office, 'Merge into', 'Power tools');
  await submitDialog(office, {}, 'Merge');
  await chooseRowAction(office, 'Power tools', 'Edit');
  await submitDialog(office, { Name: 'Corded' });
  await expect(findRow(office, 'Corded')).toContainText('Saws');
  await expect
    .poll(() => listStoredRecords(company, 'toolPurchases'))
    .toMatchObject([{ costCents: 129_900, purchaseDate: '2025-03-04', photoUrl: expect.any(String) }]);

  const page = await openPhone({ company, userId: 'warehouse' });
  await openRoute(page, 'RegisterTool');
  await findTextbox(page, 'Name').fill('bands');
  await page.getByRole('button', { name: 'Band saw Sampleton' }).click();
  await expect(findTextbox(page, 'Cost')).toHaveValue('1299.00');
  await findTextbox(page, 'Serial number').fill('sn-77');
  await expect(findText(page, /Band saw \(TL-1\) already has this serial number/)).toBeVisible();
  await findTextbox(page, 'Serial number').fill('SN-78');
  await findTextbox(page, 'How many').fill('3');
  await expect(findText(page, 'Numbered TL-3 to TL-5')).toBeVisible();
  await findButton(page, 'Register').click();
  await findButton(page, 'Open tool').click();
  await expect(findText(page, 'Serial SN-78 · $1,299.00')).toBeVisible();
  await expect.poll(() => listStoredRecords(company, 'toolPurchases')).toHaveLength(4);

  await signInAs(page, company, 'crew');
  await page.getByRole('tab', { name: 'Tools' }).click();
  await findText(page, '3 of 4 available').click();
  await findToolCard(page, 'TL-1').click();
  await expect(page.getByTestId('tool-summary')).toContainText('TL-1 · Corded');
  await expect(findButton(page, 'With Alex Crew')).toBeVisible();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(findText(page, 'SN-77')).toBeVisible();
  await expect(page.getByText(/Cost|1,299/)).toHaveCount(0);
});
