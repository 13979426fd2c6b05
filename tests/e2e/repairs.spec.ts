import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addRepairShop } from '@/tests/support/repairs';
import { addTool } from '@/tests/support/testCompany';

import { expectStoredCustody } from './support/custody';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

test('acceptance 20: a tool goes to a shop, becomes overdue, and comes back repaired', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addRepairShop(builder);
    addTool(builder, { id: 'drill', status: 'damaged', isDamaged: true, expectedPlaceId: 'tool-crib' });
    builder.runOperation('warehouse', 'updateTool', {
      toolId: 'drill',
      changes: {},
      purchase: { warrantyEndDate: '2090-01-06' },
    });
  });
  const page = await openPhone({ company, userId: 'warehouse' });

  await openRoute(page, 'Tool', { toolId: 'drill' });
  await findButton(page, 'Send for repair').click();
  await expect(findText(page, 'Its warranty runs until Jan 6, 2090.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Under warranty' })).toBeChecked();
  await findTextbox(page, 'Ticket number').fill('4471');
  await page.getByLabel('Expected back').fill('2020-01-03');
  await findButton(page, 'Send to shop').click();
  await expect(page.getByTestId('tool-whereabouts')).toContainText('At Ace Repair');
  await expectStoredCustody(company, ['damaged shop']);

  await openRoute(page, 'Tabs', { screen: 'Home' });
  await expect(page.getByTestId('due-TL-1')).toContainText(/Ace Repair.*In repair.*days overdue/);
  await findText(page.getByTestId('due-TL-1'), 'Drill 1').click();
  await findButton(page, 'Take back from shop').click();
  await findTextbox(page, 'Cost').fill('$84.50');
  await findButton(page, 'Save').click();

  await expect(findText(page, '1 repair · $84.50 in all')).toBeVisible();
  await expectStoredCustody(company, ['available tool-crib']);
  expect(await listStoredRecords(company, 'repairs')).toMatchObject([
    { ticketNumber: '4471', isUnderWarranty: true, outcome: 'repaired', costCents: 8450 },
  ]);
});
