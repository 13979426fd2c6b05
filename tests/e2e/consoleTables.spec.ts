import readXlsxFile from 'read-excel-file/node';

import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { seedTestCompany } from '@/tests/support/emulator';
import { addPool } from '@/tests/support/pools';
import { addTool } from '@/tests/support/testCompany';

import { chooseOption, downloadWith, findRow, openConsole, openSection } from './support/console';
import { expect, findButton, test } from './support/fixtures';

test('the Tools table keeps its view, prints and exports, and a scan opens a tool from any page', async ({
  openPage,
}) => {
  const company = await seedTestCompany((builder) => {
    for (const dueDate of ['2090-01-06', '2020-01-03']) addTool(builder, { holderUserId: 'crew', dueDate });
    addTool(builder, { name: 'Band saw', assetNo: '00731' });
    addPool(builder, 4);
  });
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/tools' });
  const rows = page.getByRole('row');

  await test.step('a pool is one row, and its units are exported', async () => {
    await expect(findRow(page, 'Extension cord')).toContainText('4 units');
    const [{ data }] = await readXlsxFile(await downloadWith(page, 'Export'));
    expect(data).toHaveLength(8);
    expect(data[1].slice(0, 2)).toEqual(['00731', 'Band saw']);
  });

  await test.step('a row menu opens and closes by keyboard, at its first use and later', async () => {
    const menuButton = findButton(page, 'Actions for 00731');
    await menuButton.focus();
    for (const key of ['Enter', 'Space']) {
      await page.keyboard.press(key);
      await expect(page.getByRole('menuitem').first()).toBeFocused();
      await page.keyboard.press('Escape');
      await expect(page.getByRole('menu')).toBeHidden();
      await expect(menuButton).toBeFocused();
    }
  });

  await test.step('columns, filters, search and order survive a reload', async () => {
    await findButton(page, 'Columns').click();
    await page.getByRole('checkbox', { name: 'Quantity', exact: true }).check();
    await page.keyboard.press('Escape');
    await chooseOption(page, 'Holder', 'Alex Crew');
    await page.getByLabel('Search', { exact: true }).fill('drill');
    await findButton(page, 'Due back').click();
    await expect(page).toHaveURL(/holder=crew&search=drill&sort=dueDate$/);
    await page.reload();
    await expect(rows).toHaveText([/Quantity/, /TL-2/, /TL-1/, /Total2/]);
  });

  await test.step('the printed page has the rows and their total, and no navigation', async () => {
    await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
    await page.emulateMedia({ media: 'print' });
    await expect(page.getByRole('navigation')).toBeHidden();
    await expect(page.getByText('Holder: Alex Crew')).toBeVisible();
    await expect(rows).toHaveText([/Quantity/, /TL-2.*Jan 3, 2020/, /TL-1/, /Total2/]);
    await page.emulateMedia({ media: 'screen' });
  });

  await test.step('a handheld scanner needs no focused field', async () => {
    const { qrCode } = company.listRecords('tools').find((tool) => tool.assetNo === '00731');
    await openSection(page, 'Kits');
    await page.keyboard.type(`${formatLabelUrl('example.com', 'tool', qrCode)}\n`);
    await expect(page.getByRole('main')).toContainText('Band saw');
    await expect(page.getByRole('main')).not.toContainText('Extension cord');
  });
});

test('a page that cannot load offline leaves the others working, and opens after a reload', async ({
  openPage,
}) => {
  const company = await seedTestCompany((builder) => addTool(builder, { name: 'Band saw' }));
  const page = await openConsole(openPage, { company, userId: 'manager' });
  const importLink = page.getByRole('navigation').getByRole('link', { name: 'Import' });
  await page.context().setOffline(true);
  await importLink.click();
  await expect(findButton(page, 'Reload')).toBeDisabled();
  await openSection(page, 'Tools');
  await expect(findRow(page, 'Band saw')).toBeVisible();

  await importLink.click();
  await page.context().setOffline(false);
  await findButton(page, 'Reload').click();
  await expect(page.getByRole('heading', { name: 'Import', level: 1 })).toBeVisible();
});
