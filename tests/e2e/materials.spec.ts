import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@/domain/time';
import { toZonedDate } from '@/domain/timeZones';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { extractPdfText } from '@/tests/support/extractPdfText';
import { addBin, addReorder } from '@/tests/support/fieldRecords';
import { getLabelUrl } from '@/tests/support/testCompany';

import { showImage, showLabel } from './support/camera';
import {
  chooseRowAction,
  CONSOLE_URL,
  downloadWith,
  findRow,
  openConsole,
  submitDialog,
} from './support/console';
import { findTestId, findTextbox, openMenuItem } from './support/fieldSteps';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

async function takeQuantity(page, text) {
  await findTextbox(page, 'Quantity').fill(text);
  await findButton(page, 'Take').click();
}

function pollBalance(company, bin) {
  return expect.poll(async () => (await readStoredRecord(company, 'bins', bin.id)).balance);
}

test('acceptance 05: falling below the minimum drafts one reorder', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    addBin(builder, { balance: 6, minQty: 5, reorderQty: 20 }),
  );
  const [bin] = company.listRecords('bins');
  const page = await openPhone({ company, userId: 'warehouse' });
  await expect(findText(page, /^Reorder drafts/)).toBeHidden();

  await showLabel(page, getLabelUrl('bin', bin));
  for (const [qty, expectedBalance] of [
    ['2', 4],
    ['1', 3],
  ]) {
    await openRoute(page, 'Scan');
    await takeQuantity(page, qty);
    await expect(findTestId(page, 'balance')).toHaveText(`${expectedBalance} ea`);
    await pollBalance(company, bin).toBe(expectedBalance);

    await openRoute(page, 'Tabs');
    await expect(findTestId(page, /^reorder-/)).toHaveText([
      new RegExp(`${expectedBalance} ea in stock.*Order 20 ea`),
    ]);
    expect(await listStoredRecords(company, 'reorders')).toMatchObject([{ state: 'draft', qty: 20 }]);
  }
});

test('acceptance 23: after an undone take and a return, the job shows 210 ft and $38.85', async ({
  openPhone,
  openPage,
}) => {
  const company = await seedTestCompany((builder) =>
    addBin(builder, { name: 'THHN 12', unit: 'ft', balance: 5000 }),
  );
  const [bin] = company.listRecords('bins');
  const [page, consolePage] = await Promise.all([
    openPhone({ company, userId: 'crew' }),
    openConsole(openPage, { company, userId: 'manager', path: '/#/materials' }),
  ]);
  await chooseRowAction(consolePage, 'THHN 12', 'Edit');
  await submitDialog(consolePage, { 'Unit cost (optional)': '0.185' });

  await openRoute(page, 'Bin', { binId: bin.id });
  await takeQuantity(page, '2,500');
  await findButton(page, 'Undo: Taken −2,500 ft').click();
  await findButton(page.getByRole('dialog'), 'Undo').click();
  await expect(findTestId(page, 'balance')).toHaveText('5,000 ft');
  await takeQuantity(page, '250');
  await expect(findTextbox(page, 'Quantity')).toBeEmpty();
  await findTextbox(page, 'Quantity').fill('40');
  await findButton(page, 'Return leftovers').click();
  await pollBalance(company, bin).toBe(4790);

  const [from, to] = [-2, 2].map((dayCount) => toZonedDate(Date.now() + dayCount * DAY_MS, 'UTC'));
  await consolePage.goto(
    `${CONSOLE_URL}/#/reports/jobCost?${new URLSearchParams({ job: 'jobsite', from, to })}`,
  );
  await expect(findRow(consolePage, 'THHN 12')).toHaveText(/\D210\s*ft\s*\$0\.185\s*\$38\.85$/);
});

test("the console orders a supplier's drafts as a numbered PDF", async ({ openPage }) => {
  const company = await seedTestCompany((builder) =>
    addBin(builder, { supplier: 'Northside', balance: 1, minQty: 5 }),
  );
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/reorders' });
  const downloadText = async (buttonName) =>
    extractPdfText(await readFile(await downloadWith(page, buttonName)));
  await findButton(page, 'Order all: Northside').click();
  const expectedText = /PO-0001.*Northside.*Wire nuts.*20 ea/s;
  expect(await downloadText('Create order')).toMatch(expectedText);
  await findText(page, 'Purchase orders').click();
  expect(await downloadText(/^PO-0001/)).toMatch(expectedText);
});

test('names the cause of a refused quantity, and takes decimals exactly', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => addBin(builder, { balance: 0.3, unit: 'gal' }));
  const page = await openPhone({ company, userId: 'crew' });
  await openMenuItem(page, 'Materials');
  await page.getByRole('button', { name: 'Wire nuts' }).click();
  await page.getByRole('button', { name: 'Main warehouse' }).click();

  for (const [text, expectedMessage] of [
    ['0', 'The quantity must be more than zero'],
    ['-1', 'The quantity cannot be negative'],
    ['1.500', 'This could mean 1,500 or 1.5. Type the one you mean.'],
    ['0,4', 'This bin has only 0.3 gal.'],
  ]) {
    await takeQuantity(page, text);
    await expect(findText(page, expectedMessage)).toBeVisible();
  }
  for (const [text, expectedBalance] of [
    ['0.1', '0.2 gal'],
    ['0,1', '0.1 gal'],
    ['.1', '0 gal'],
  ]) {
    await takeQuantity(page, text);
    await expect(findTestId(page, 'balance')).toHaveText(expectedBalance);
    await expect(findTextbox(page, 'Quantity')).toBeEmpty();
  }
});

test('the warehouse orders, receives, moves and counts stock offline', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    addBin(builder, { itemId: addReorder(builder).itemId, placeId: 'crew-van', balance: 0 });
  });
  const [warehouseBin, vanBin] = company.listRecords('bins');
  const page = await openPhone({ company, userId: 'warehouse' });
  await showLabel(page, getLabelUrl('bin', warehouseBin));
  await openMenuItem(page, 'Receive stock');
  await expect(findButton(page, 'Item: Wire nuts')).toBeVisible();
  await page.context().setOffline(true);

  await openRoute(page, 'Reorders');
  await findButton(page, 'Edit quantity').click();
  await findTextbox(page, 'Quantity').fill('30');
  await findButton(page, 'Save').click();
  await findButton(page, 'Mark as ordered').click();
  await page.getByRole('radio', { name: 'Incoming · 1' }).click();
  await findButton(page, 'Receive').click();
  await expect(findTextbox(page, 'Quantity')).toHaveValue('30');
  await findTextbox(page, 'Quantity').fill('12');
  await findButton(page, 'Receive').click();
  await expect(findText(page, '12 of 30 received')).toBeVisible();

  await openRoute(page, 'MoveStock');
  await expect(findButton(page, 'From: Main warehouse')).toBeVisible();
  await showLabel(page, getLabelUrl('bin', vanBin));
  await expect(findButton(page, 'To: Van 1')).toBeVisible();
  await showImage(page, null);
  await findTextbox(page, 'Quantity').fill('5');
  await findButton(page, 'Move').click();
  await expect(findTextbox(page, 'Quantity')).toBeEmpty();

  await openRoute(page, 'CountStock');
  await showLabel(page, getLabelUrl('bin', vanBin));
  await findTextbox(page, 'Counted quantity').fill('4');
  await showImage(page, null);
  await findButton(page, 'Save').click();
  await expect(findText(page, '1 ea short')).toBeVisible();
  await findButton(page, 'Submit count').click();

  await page.context().setOffline(false);
  await pollBalance(company, vanBin).toBe(4);
  await pollBalance(company, warehouseBin).toBe(8);
});
