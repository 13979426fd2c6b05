import { readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addBin } from '@/tests/support/fieldRecords';
import { addTool, sendTools } from '@/tests/support/testCompany';

import {
  chooseOption,
  chooseRowAction,
  CONSOLE_URL,
  findRow,
  openConsole,
  openSection,
  submitDialog,
} from './support/console';
import { expect, findButton, test } from './support/fixtures';

function arrangeDrillHistory(company) {
  const setTime = (text) => (company.now = Date.parse(`${text}-07:00`));
  company.updateRecord('companies', company.companyId, {
    timeZone: 'America/Denver',
    createdAt: setTime('2026-11-02T08:00'),
  });
  company.addPlace({ id: 'job-a', type: 'jobsite', name: 'Job A' });
  company.addPlace({ id: 'job-b', type: 'jobsite', name: 'Job B' });
  const drill = addTool(company, { category: 'Drills' });
  company.runOperation('warehouse', 'updateCategory', { categoryName: 'Drills' });
  setTime('2026-11-27T09:00');
  sendTools(company, 'warehouse', 'job-a', [drill]);
  setTime('2026-12-02T12:00');
  sendTools(company, 'foreman', 'job-b', [drill]);
  setTime('2026-12-08T16:00');
  company.runOperation('warehouse', 'checkInTools', {
    placeId: 'main-warehouse',
    lines: company.listToolLines([drill.id]),
  });
  // What is still out when the job is closed arrives after December.
  setTime('2027-01-04T08:00');
  sendTools(company, 'warehouse', 'job-b', [addTool(company, { name: 'Ladder' })]);
  addBin(company, { placeId: 'job-b', balance: 25 });
  company.updateRecord('users', 'warehouse', { isAdmin: true });
}

test('acceptance 21: December charges a drill to two jobs, and still does after its rate changes and a job is closed', async ({
  openPage,
}) => {
  const company = await seedTestCompany(arrangeDrillHistory);
  const [category] = company.listRecords('categories');
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/categories' });

  async function expectDecemberCharges(expectedRatesCents) {
    await expect
      .poll(async () => (await readStoredRecord(company, 'prices', category.id))?.entries)
      .toMatchObject(expectedRatesCents.map((amountCents) => ({ amountCents })));
    await openSection(page, 'Reports');
    await page.getByRole('link', { name: 'Job cost' }).click();
    await chooseOption(page, 'Period', 'December 2026');
    await expect(page).toHaveURL(/from=2026-12-01&to=2026-12-31/);
    await expect(page.getByRole('row')).toHaveText([
      /Cost/,
      /Job A.*\$40\.00$/,
      /Job B.*\$200\.00$/,
      /Total.*\$240\.00$/,
    ]);
  }

  await findButton(page, 'Drills').click();
  await submitDialog(page, { 'Day rate (optional)': '40', 'Effective from': '2026-12-15' });
  await expectDecemberCharges([4000]);

  await openSection(page, 'Categories');
  await findButton(page, 'Drills').click();
  await findButton(page, 'New price').click();
  await page.getByRole('dialog').getByLabel('Day rate', { exact: true }).first().fill('55');
  await submitDialog(page);
  await expect(findRow(page, 'Drills')).toContainText('$55.00');
  await expectDecemberCharges([4000, 5500]);

  await findButton(page, 'Job B').click();
  await expect(findRow(page, 'Drill 1')).toHaveText(/TL-1.*5\s*days\s*\$40\.00\s*\$200\.00/);

  await openSection(page, 'Places');
  await chooseRowAction(page, 'Job B', 'Close job');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('TL-2 · Ladder');
  await expect(dialog).toContainText('Wire nuts (25 ea)');
  await expect(findButton(dialog, 'Close job')).toBeDisabled();
  await findButton(dialog, 'Move the stock').click();
  await expect(dialog).not.toContainText('Wire nuts');
  await findButton(dialog, 'Move everything').click();
  await chooseOption(page, 'To', 'Main warehouse · Warehouse');
  await findButton(dialog, 'Check in 1 tool').click();
  await submitDialog(page, {}, 'Close job');
  await expect
    .poll(async () => (await readStoredRecord(company, 'removedRecords', 'job-b'))?.reason)
    .toBe('archived');
  await expectDecemberCharges([4000, 5500]);
  await openSection(page, 'Archive');
  await expect(findRow(page, 'Job B')).toContainText('Closed');
});

test('charging weekends leaves December as it was until it is backdated, which can be corrected', async ({
  openPage,
}) => {
  const company = await seedTestCompany((records) => {
    arrangeDrillHistory(records);
    const recordIds = records.listRecords('categories').map(({ id }) => id);
    const entries = [{ effectiveDate: '2026-11-01', amountCents: 4000 }];
    records.runOperation('warehouse', 'editPrices', { collection: 'categories', recordIds, entries });
  });
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/settings' });
  const weekendSwitch = page.getByRole('switch', { name: 'Charge jobs for tools on weekends' });

  async function expectDecember(expectedTotal, expectedRule) {
    await page.goto(`${CONSOLE_URL}/#/reports/jobCost?from=2026-12-01&to=2026-12-31`);
    await expect(findRow(page, 'Total')).toContainText(expectedTotal);
    await expect(page.getByText(expectedRule).first()).toBeVisible();
    await openSection(page, 'Settings');
  }

  await weekendSwitch.click();
  await submitDialog(page);
  await expect(weekendSwitch).toBeChecked();
  await expectDecember('$240.00', 'Weekends are free.');

  await findButton(page, 'Change date').click();
  await page.getByLabel('Effective from', { exact: true }).fill('2026-12-06');
  await expect(page.getByRole('dialog')).toContainText('This changes job costs back to Dec 6, 2026');
  await submitDialog(page);
  await expectDecember('$280.00', 'Weekends are charged from Dec 6, 2026.');

  await weekendSwitch.click();
  await submitDialog(page, { 'Effective from': '2026-12-06' });
  await expectDecember('$240.00', 'Weekends are free.');
});
