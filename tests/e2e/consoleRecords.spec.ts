import { DAY_MS } from '@/domain/time';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { chooseOption, chooseRowAction, findRow, openConsole, submitDialog } from './support/console';
import { expect, findButton, test } from './support/fixtures';

test('an administrator takes the Warehouse role, empties a van, and follows a tool through its pages', async ({
  openPage,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.now -= 60 * DAY_MS;
    builder.writeRecord('users', { ...builder.getRecord('users', 'manager'), isAdmin: true });
    sendTools(builder, 'warehouse', 'spare-van', [addTool(builder), addTool(builder)]);
    addTool(builder, { expectedPlaceId: 'spare-van', status: 'missing' });
    builder.now += 60 * DAY_MS;
  });
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/places/spare-van' });
  const pollStatuses = () =>
    expect.poll(async () => (await listStoredRecords(company, 'tools')).map((tool) => tool.status).sort());

  await findButton(page, 'Take the Warehouse role').click();
  await submitDialog(page, {}, 'Change role');
  await expect.poll(() => readStoredRecord(company, 'users', 'manager')).toMatchObject({ role: 'warehouse' });
  await expect(findButton(page.getByRole('banner'), 'Saved')).toBeVisible();

  await findButton(page, 'Move everything').click();
  await chooseOption(page, 'To', 'Tool crib');
  await expect(page.getByRole('dialog')).toContainText(/1 tool is left out.*TL-3/s);
  await submitDialog(page, {}, 'Check in 2 tools');
  await pollStatuses().toEqual(['available', 'available', 'missing']);

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(findRow(page, 'TL-1')).toHaveText([/Went out.*Van 2.*Tool crib/, /Came in/]);
  await findRow(page, 'Went out').first().getByRole('link', { name: 'Tool crib' }).click();
  await page.getByLabel('Select all rows').check();
  await chooseRowAction(page, '2 tools', 'Retire');
  await submitDialog(page, { 'Note (optional)': 'Sold at auction' }, 'Retire 2 tools');
  await pollStatuses().toEqual(['missing', 'retired', 'retired']);

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('link', { name: 'Drill 1' }).first().click();
  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    /Sold at auction.*Checked in at.*Sent to Van 2/s,
  );
});
