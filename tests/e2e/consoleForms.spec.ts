import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool } from '@/tests/support/testCompany';

import { chooseRowAction, CONSOLE_URL, findRow, openConsole, submitDialog } from './support/console';
import { expect, findButton, findText, test } from './support/fixtures';

const EXIF_TEXT = 'private-position';

async function chooseToolPhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByLabel('Photo (optional)').click(),
  ]);
  await chooser.setFiles({ name: 'tool.jpg', mimeType: 'image/jpeg', buffer });
}

function createExifJpeg(width) {
  return sharp({ create: { width, height: 40, channels: 3, background: 'red' } })
    .withExif({ IFD0: { ImageDescription: EXIF_TEXT } })
    .jpeg()
    .toBuffer();
}

test('the office adds, replaces and removes a tool’s photo, which loses its EXIF data', async ({
  openPage,
}) => {
  const company = await seedTestCompany(addTool);
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/tools' });
  const readPhotoUrl = async () =>
    (await listStoredRecords(company, 'tools')).find(({ assetNo }) => assetNo === 'TL-2')?.photoUrl;

  await findButton(page, 'Add a tool').click();
  await chooseToolPhoto(page, await createExifJpeg(60));
  await submitDialog(page, { Name: 'Band saw' });
  await expect.poll(readPhotoUrl).toMatch(/^media:/);
  const firstUrl = await readPhotoUrl();

  await chooseRowAction(page, 'TL-2', 'Edit');
  await findButton(page, 'Remove').click();
  await chooseToolPhoto(page, Buffer.from('not an image'));
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Only JPEG and PNG photos can be uploaded.')).toBeVisible();
  const originalBytes = await createExifJpeg(80);
  await chooseToolPhoto(page, originalBytes);
  await submitDialog(page);
  await expect.poll(readPhotoUrl).not.toBe(firstUrl);

  await chooseRowAction(page, 'TL-2', 'Edit');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('img', { name: 'Photo' }).click(),
  ]);
  const storedBytes = await readFile(await download.path());
  expect((await sharp(storedBytes).metadata()).width).toBe(80);
  expect([originalBytes, storedBytes].map((bytes) => bytes.includes(EXIF_TEXT))).toEqual([true, false]);

  await findButton(page, 'Remove').click();
  await submitDialog(page);
  await expect.poll(readPhotoUrl).toBeNull();
  await expect(findRow(page, 'Band saw')).toBeVisible();
});

test('a date is typed or picked in the same way in a dialog and in a report', async ({ openPage }) => {
  const company = await seedTestCompany(addTool);
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/tools' });
  await chooseRowAction(page, 'TL-1', 'Edit');
  const purchaseDate = page.getByLabel('Purchase date');
  await purchaseDate.pressSequentially('030425');
  await expect(page.getByRole('tooltip')).toHaveText('Mar 4, 2025');
  await page.locator('input[type=date]').nth(1).fill('2028-06-30');
  await expect(purchaseDate).toHaveValue('Mar 4, 2025');
  await expect(page.getByLabel('Warranty end')).toHaveValue('Jun 30, 2028');
  await page.getByLabel('Effective from').fill('2/30/26');
  await findButton(page, 'Save').click();
  await expect(findText(page, /^Enter a date as month\/day\/year/)).toBeVisible();
  await expect(page.getByLabel('Effective from')).toBeFocused();
  await submitDialog(page, { 'Effective from': '2/28/26' });
  await expect
    .poll(() => listStoredRecords(company, 'toolPurchases'))
    .toMatchObject([{ purchaseDate: '2025-03-04', warrantyEndDate: '2028-06-30' }]);

  await page.goto(`${CONSOLE_URL}/#/reports/usage?from=2026-01-01&to=2026-12-31`);
  const startDate = page.getByLabel('First day', { exact: true });
  await startDate.fill('soon');
  await startDate.blur();
  await expect(findText(page, /^Enter a date as month\/day\/year/)).toBeVisible();
  await startDate.fill('3/4/26');
  await expect(page).toHaveURL(/from=2026-01-01/);
  await startDate.press('Enter');
  await expect(page).toHaveURL(/from=2026-03-04&to=2026-12-31/);
  await startDate.clear();
  await startDate.blur();
  await expect(page).toHaveURL(/from=1950-01-01/);
  await expect(startDate).toHaveValue('');
});
