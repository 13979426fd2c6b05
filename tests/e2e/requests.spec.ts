import { seedTestCompany } from '@/tests/support/emulator';
import { addItem } from '@/tests/support/fieldRecords';
import { addTool } from '@/tests/support/testCompany';

import { findTextbox, openMenuItem } from './support/fieldSteps';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

test('a request is partly approved and fulfilled, and its requester is notified', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { category: 'Drills' });
    addItem(builder);
  });
  const foremanPage = await openPhone({ company, userId: 'foreman' });
  await openMenuItem(foremanPage, 'Equipment requests');
  await findButton(foremanPage, 'Request equipment').click();
  await foremanPage.getByLabel('Needed by').fill('2020-01-01');
  await findButton(foremanPage, 'Send request').click();
  await expect(findText(foremanPage, 'Choose today or a later date')).toBeVisible();
  await expect(findText(foremanPage, 'Add at least one tool or material')).toBeVisible();

  await foremanPage.getByLabel('Needed by').fill('2090-01-01');
  await findButton(foremanPage, 'Add tools').click();
  await foremanPage.getByRole('radio', { name: 'Drills' }).click();
  await findButton(foremanPage, 'Add material').click();
  await foremanPage.getByRole('radio', { name: 'Wire nuts' }).click();
  await findTextbox(foremanPage, 'Quantity').nth(1).fill('200');
  await findButton(foremanPage, 'Send request').click();

  const warehousePage = await openPhone({ company, userId: 'warehouse' });
  await warehousePage.getByRole('button', { name: 'Drills (1), Wire nuts (200)' }).click();
  await expect(findText(warehousePage, '200 ea')).toBeVisible();
  await findButton(warehousePage, 'Answer request').click();
  await warehousePage.getByRole('radio', { name: 'Partly approve' }).click();
  await findTextbox(warehousePage, 'Answer').fill('Only 150 wire nuts');
  await findButton(warehousePage, 'Send answer').click();

  await openRoute(foremanPage, 'Notifications');
  await foremanPage.getByRole('button', { name: 'Wes Warehouse partly approved the request' }).click();
  await expect(findText(foremanPage, 'Partly approved')).toBeVisible();
  await expect(findText(foremanPage, 'Only 150 wire nuts')).toBeVisible();

  await findButton(warehousePage, 'Transfer tools').click();
  await expect(findButton(warehousePage, 'To: Fran Foreman')).toBeVisible();
  await findButton(warehousePage, 'Back').click();
  await findButton(warehousePage, 'Mark as fulfilled').click();
  await findButton(warehousePage, 'Fulfilled').click();
  await expect(findText(foremanPage, 'Fulfilled')).toBeVisible();
});
