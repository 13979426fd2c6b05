import { DEV_LINK_HOST } from '@/dev/config';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, createTransferPayload, getLabelUrl } from '@/tests/support/testCompany';

import { showImage, showLabel } from './support/camera';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';

const UNREGISTERED_LABEL_URL = formatLabelUrl(DEV_LINK_HOST, 'tool', 'SPARE77777');

function findField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

test('acceptance 01: a registered tool opens from its label as available', async ({ openPhone }) => {
  const company = await seedTestCompany();
  const page = await openPhone({ company, userId: 'warehouse' });

  await page.getByRole('tab', { name: 'Tools' }).click();
  await expect(findText(page, '0 tools')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await findButton(page, 'Register the first tool').click();
  await findButton(page, 'Register').click();
  await expect(findText(page, 'This is required')).toBeVisible();
  await findField(page, 'Name').fill('Hammer drill');
  await showLabel(page, '412345006782', 'upca');
  await findButton(page, 'Scan the barcode').click();
  await expect(findField(page, 'Manufacturer barcode')).toHaveValue(/412345006782$/);
  await findButton(page, 'Register').click();
  await showImage(page, await page.getByRole('img', { name: 'QR code of Hammer drill' }).screenshot());

  await findButton(page, 'Add same model').click();
  await expect(findField(page, 'Asset number')).toHaveValue('TL-0002');
  await findField(page, 'Asset number').fill('tl-0001');
  await findButton(page, 'Register').click();
  await expect(findText(page, 'Asset number tl-0001 already belongs to Hammer drill.')).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Discard').click();

  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByTestId('tool-summary')).toHaveText('Hammer drillTL-0001Available');
  await expect
    .poll(() => listStoredRecords(company, 'tools'))
    .toMatchObject([{ assetNo: 'TL-0001', status: 'available', expectedPlaceId: 'main-warehouse' }]);
});

test('an offline registration that loses its asset number is rejected, and its retry keeps the spare label', async ({
  openPhone,
}) => {
  const company = await seedTestCompany();
  const page = await openPhone({ company, userId: 'warehouse' });
  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(false));

  await showLabel(page, UNREGISTERED_LABEL_URL);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await findButton(page, 'Register tool').click();
  await findField(page, 'Name').fill('Bender');
  await findButton(page, 'Register').click();
  await expect(findText(page, 'TL-0001 · SPARE77777')).toBeVisible();
  await pushOperation(company, 'warehouse-2', 'registerTool', {
    name: 'Saw',
    assetNo: 'TL-0001',
    qrCode: company.createLabelCode(),
  });

  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(true));
  await expect(findText(page, 'Bender was not registered')).toBeVisible();
  await findButton(page, 'Try again').click();
  await findButton(page, 'Register').click();
  await expect(findText(page, 'TL-0002 · SPARE77777')).toBeVisible();
  await expect.poll(() => listStoredRecords(company, 'tools')).toHaveLength(2);
});

test('the warehouse edits a tool, links a spare label and builds a kit by scanning', async ({
  openPhone,
}) => {
  let drill, saw;
  const company = await seedTestCompany((records) => {
    drill = addTool(records);
    saw = addTool(records, { name: 'Band saw' });
  });
  const page = await openPhone({ company, userId: 'warehouse' });

  await openRoute(page, 'LinkLabel', { scannedCode: UNREGISTERED_LABEL_URL });
  await findToolCard(page, drill.assetNo).click();
  await findButton(page, 'Link label').click();
  await findButton(page, 'Edit').click();
  await findField(page, 'Name').fill('Core drill');
  await pushOperation(company, 'manager', 'updateTool', {
    toolId: drill.id,
    changes: { category: 'Drills' },
  });
  await findButton(page, 'Save').click();
  await expect(page.getByTestId('tool-summary')).toHaveText('Core drillTL-1 · DrillsAvailable');
  await expect.poll(() => readStoredRecord(company, 'tools', drill.id)).toMatchObject({ name: 'Core drill' });
  const secondLink = await pushOperation(company, 'foreman', 'linkToolLabel', {
    toolId: saw.id,
    scannedCode: UNREGISTERED_LABEL_URL,
  });
  expect(secondLink.error).toEqual({ code: 'code_taken', params: { name: 'Core drill' } });

  await openRoute(page, 'ToolGroups', { groupBy: 'kits' });
  await findButton(page, 'New kit').click();
  await findField(page, 'Kit name').fill('Rough-in kit');
  await showLabel(page, UNREGISTERED_LABEL_URL);
  await expect(findToolCard(page, drill.assetNo)).toBeVisible();
  await showLabel(page, getLabelUrl('tool', saw));
  await expect(findToolCard(page, saw.assetNo)).toBeVisible();
  await findButton(page, 'Save kit').click();
  await expect(findText(page, 'Complete and together')).toBeVisible();

  await findButton(page, 'Edit').click();
  await findButton(page, `Remove: ${drill.assetNo}`).click();
  await findButton(page, 'Save kit').click();
  await expect(findButton(page, 'Transfer kit')).toBeVisible();
  await expect(findToolCard(page, drill.assetNo)).toBeHidden();
  await expect
    .poll(() => readStoredRecord(company, 'tools', saw.id))
    .toMatchObject({ kitId: expect.any(String) });

  await pushOperation(company, 'foreman', 'transferTools', createTransferPayload(company, 'crew', [saw]));
  await expect(findText(page, '1 tool is waiting to be accepted')).toBeVisible();
  await expect(findText(page, 'Complete and together')).toBeHidden();

  await findButton(page, 'Edit').click();
  await findButton(page, 'Delete kit').click();
  await findButton(page.getByRole('dialog'), 'Delete kit').click();
  await expect(findText(page, 'No kits yet')).toBeVisible();
});

test('crew find a tool by search, by status and by place', async ({ openPhone }) => {
  const company = await seedTestCompany((records) => {
    addTool(records, { name: 'Cámara térmica', holderUserId: 'crew-2' });
    addTool(records, { name: 'Cámara térmica', status: 'in_use', expectedPlaceId: 'spare-van' });
    addTool(records, { name: 'Ladder', status: 'missing' });
  });
  const page = await openPhone({ company, userId: 'crew' });
  const cards = page.getByTestId(/^tool-TL/).filter({ visible: true });

  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('searchbox').fill('blake TERMICA');
  await expect(cards).toHaveText([/TL-1/]);
  await page.getByRole('radio', { name: 'Missing' }).click();
  await expect(findText(page, 'No matches')).toBeVisible();
  await findButton(page, 'Clear search').click();
  await expect(cards).toHaveText([/TL-3/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await findButton(page, 'By place').click();
  await findText(page, 'Van 2').click();
  await expect(cards).toHaveText([/TL-2/]);
});
