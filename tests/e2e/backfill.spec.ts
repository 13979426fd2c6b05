import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { addRental, addRepairShop } from '@/tests/support/repairs';
import { addTool } from '@/tests/support/testCompany';

import { holdBackfill } from './support/backfill';
import { chooseRowAction, CONSOLE_URL, openConsole } from './support/console';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, findText, openRoute, signInAs, test } from './support/fixtures';

const NOT_LOADED_TEXT = 'Not loaded yet. It needs a connection.';
const PURCHASE = { costCents: 129_900, vendor: 'Acme', warrantyEndDate: '2090-01-06' };

function addPurchase(company, toolId) {
  company.runOperation('warehouse', 'updateTool', { toolId, changes: {}, purchase: PURCHASE });
}

function addPricedSaw(company) {
  addPurchase(company, addTool(company, { id: 'saw', name: 'Band saw' }).id);
}

async function openHeldPhone(openPhone, company) {
  const page = await openPhone();
  const releaseBackfill = await holdBackfill(page);
  await signInAs(page, company, 'warehouse');
  return { page, releaseBackfill };
}

async function openHeldConsole(openPage, company, path) {
  const page = await openPage({ viewport: { width: 1280, height: 800 }, locale: 'en-US' });
  const releaseBackfill = await holdBackfill(page);
  await openConsole(async () => page, { company, userId: 'manager', path });
  return { page, releaseBackfill };
}

test('before history has loaded, another unit gets the cost of its model and a repair the warranty', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addPricedSaw(builder);
    addPurchase(builder, addTool(builder, { id: 'drill', status: 'damaged', isDamaged: true }).id);
    addTool(builder, { id: 'level', name: 'Level' });
    addRepairShop(builder);
  });
  const { page } = await openHeldPhone(openPhone, company);

  await openRoute(page, 'RegisterTool', { modelToolId: 'saw' });
  await expect(findTextbox(page, 'Cost')).toHaveValue('1299.00');
  await findButton(page, 'Register').click();
  await expect
    .poll(() => listStoredRecords(company, 'toolPurchases'))
    .toContainEqual(expect.objectContaining({ ...PURCHASE, warrantyEndDate: null }));

  await openRoute(page, 'Tool', { toolId: 'drill' });
  await findButton(page, 'Send for repair').click();
  await findButton(page, 'Send to shop').click();
  await expect.poll(() => listStoredRecords(company, 'repairs')).toMatchObject([{ isUnderWarranty: true }]);

  // A model without a purchase does not make the form wait for the backfill.
  await openRoute(page, 'RegisterTool', { modelToolId: 'level' });
  await findButton(page, 'Register').click();
  await expect.poll(() => listStoredRecords(company, 'tools')).toHaveLength(5);
});

test('a purchase and a rate that load into an open form fill its empty fields, and can then be edited', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    const { id } = addRental(builder);
    addPurchase(builder, id);
    const entries = [{ effectiveDate: '2020-01-01', amountCents: 4500 }];
    builder.runOperation('warehouse', 'editPrices', { collection: 'tools', recordIds: [id], entries });
  });
  const [{ id: toolId }] = company.listRecords('tools');
  const { page, releaseBackfill } = await openHeldPhone(openPhone, company);
  await page.context().setOffline(true);

  await openRoute(page, 'EditTool', { toolId });
  await findText(page, NOT_LOADED_TEXT).click();
  await findTextbox(page, 'Purchase date').fill('3/4/25');
  await page.context().setOffline(false);
  releaseBackfill();
  await expect(findTextbox(page, 'Cost')).toHaveValue('1299.00');
  await expect(findTextbox(page, 'Day rate')).toHaveValue('45.00');
  await findTextbox(page, 'Cost').fill('1300');
  await findButton(page, 'Save').click();

  await expect
    .poll(() => listStoredRecords(company, 'toolPurchases'))
    .toMatchObject([{ ...PURCHASE, costCents: 130_000, purchaseDate: '2025-03-04' }]);
  expect(await listStoredRecords(company, 'prices')).toMatchObject([
    { entries: company.getRecord('prices', toolId).entries },
  ]);
});

test('before history has loaded, the app does not say that a tool has no history or that a job took nothing', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'saw' });
    builder.runOperation('crew', 'takeStock', createTakePayload(addBin(builder, { balance: 10 }), 5));
  });
  const { page, releaseBackfill } = await openHeldPhone(openPhone, company);

  await openRoute(page, 'Tool', { toolId: 'saw' });
  await expect(findText(page, /^(Loading…|Not loaded yet)/)).toBeVisible();
  await openRoute(page, 'Bin', { binId: company.listRecords('bins')[0].id });
  await findTextbox(page, 'Quantity').fill('2');
  await findButton(page, 'Return leftovers').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('has not finished loading what was taken');
  releaseBackfill();
  await expect(sheet).not.toContainText(/has not finished loading|more than/);
  await findButton(sheet, 'Return').click();
  await expect
    .poll(() => listStoredRecords(company, 'stockMoves'))
    .toContainEqual(expect.objectContaining({ kind: 'return', takenAt: expect.any(Number) }));
});

test('the console waits for history before it offers a deletion, shows the archive or edits a purchase', async ({
  openPage,
}) => {
  const company = await seedTestCompany((builder) => {
    addPricedSaw(builder);
    builder.runOperation('warehouse', 'createItem', {
      sku: 'T-1',
      name: 'Tape',
      unit: 'roll',
      minQty: 0,
      reorderQty: 0,
    });
  });
  const { page, releaseBackfill } = await openHeldConsole(openPage, company, '/#/archive');
  const dialog = page.getByRole('dialog');
  const pendingText = /Loading…|needs a connection/;
  await expect(page.getByRole('main')).toContainText(pendingText);

  await page.goto(`${CONSOLE_URL}/#/materials`);
  await chooseRowAction(page, 'Tape', 'Archive or delete');
  await expect(dialog).toContainText(pendingText);
  await findButton(dialog, 'Close').click();
  await page.goto(`${CONSOLE_URL}/#/tools`);
  await chooseRowAction(page, 'TL-1', 'Edit');
  await expect(dialog).toContainText(pendingText);
  releaseBackfill();
  await expect(dialog.getByLabel('Cost (optional)')).toHaveValue('1299.00');
  await findButton(dialog, 'Cancel').click();
  await page.goto(`${CONSOLE_URL}/#/materials`);
  await chooseRowAction(page, 'Tape', 'Delete');
  await expect(dialog).toContainText('It has never been used.');
});
