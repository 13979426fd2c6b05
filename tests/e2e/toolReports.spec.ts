import { DAY_MS } from '@/domain/time';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { scrollUntilVisible } from './support/fieldSteps';
import { APP_URL, expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';

const EXIF_TEXT = 'private-position\0';

/** Returns a JPEG whose EXIF segment has `EXIF_TEXT` as its ImageDescription. */
async function createExifJpeg(page) {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const directory = Buffer.from('4d4d002a00000008' + '0001' + '010e0002000000000000001a' + '00000000', 'hex');
  directory.writeUInt32BE(EXIF_TEXT.length, 14);
  const segment = Buffer.concat([
    Buffer.from('ffe10000', 'hex'),
    Buffer.from('Exif\0\0'),
    directory,
    Buffer.from(EXIF_TEXT),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

async function confirmSheet(page, actionName) {
  await findButton(page.getByRole('dialog'), actionName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a damage photo taken offline survives restarts and reaches the warehouse without EXIF', async ({
  openPhone,
}) => {
  let tool;
  const company = await seedTestCompany((records) => (tool = addTool(records, { holderUserId: 'crew' })));
  const page = await openPhone({ company, userId: 'crew' });
  // Unlike `setOffline`, this still serves the app itself, as a phone's own storage does.
  await page.context().route(
    (url) => url.protocol === 'http:' && url.origin !== APP_URL,
    (route) => route.abort('internetdisconnected'),
  );

  await findToolCard(page, tool.assetNo).click();
  await findButton(page, 'Report damaged').click();
  await findButton(page, 'Send report').click();
  await expect(findText(page, 'Choose a reason')).toBeVisible();
  await expect(findText(page, 'Add at least one photo')).toBeVisible();
  await page.getByRole('radio', { name: 'Broken part' }).click();
  const buffer = await createExifJpeg(page);
  const chooserPromise = page.waitForEvent('filechooser');
  await findButton(page, 'Take photo').click();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await page.getByLabel('Note').fill('Cracked chuck');
  await expect
    .poll(() =>
      page.evaluate(() =>
        globalThis.toolmusterDev.services.keyValueStore.getValues(['interface/1/formDrafts']),
      ),
    )
    .toEqual([expect.stringContaining('Cracked chuck')]);

  await page.reload();
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Broken part' })).toBeChecked();
  await expect(page.getByLabel('Note')).toHaveValue('Cracked chuck');
  await findButton(page, 'Send report').click();
  await expect(findToolCard(page, tool.assetNo)).toContainText('Damaged');
  await expect
    .poll(() => page.evaluate(() => globalThis.toolmusterDev.services.fileStore.listFiles()))
    .toHaveLength(1);

  await page.reload();
  await findToolCard(page, tool.assetNo).click();
  await expect(page.getByTestId('tool-event')).toContainText('Broken part: Cracked chuckPhoto pending');

  await page.context().unrouteAll();
  await page.reload();
  await expect
    .poll(() => listStoredRecords(company, 'toolEvents'))
    .toMatchObject([{ photoUrls: [expect.any(String)], pendingPhotos: [] }]);

  const warehousePage = await openPhone({ company, userId: 'warehouse' });
  await openRoute(warehousePage, 'Notifications');
  await findText(warehousePage, 'Alex Crew reported Drill 1 damaged').click();
  await expect(findText(warehousePage, 'Damaged: do not use')).toBeVisible();
  await findButton(warehousePage, 'Photo 1').click();
  await expect(warehousePage.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    page.viewportSize().width,
  );
  const [{ photoUrls }] = await listStoredRecords(company, 'toolEvents');
  const storedBytes = Buffer.from(
    await warehousePage.evaluate(
      async (url) => [...(await globalThis.toolmusterDev.services.mediaStore.download(url))],
      photoUrls[0],
    ),
  );
  expect(['JFIF', 'Exif', EXIF_TEXT].map((text) => storedBytes.includes(text))).toEqual([true, false, false]);

  await findButton(warehousePage, 'Close').click();
  await findButton(warehousePage, 'Mark repaired').click();
  await confirmSheet(warehousePage, 'Mark repaired');
  await expect(findToolCard(page, tool.assetNo)).toHaveText(new RegExp(`${tool.name}${tool.assetNo}$`));
});

test('a missing tool is found, retired and reinstated, and older history loads on demand', async ({
  openPhone,
}) => {
  let tool;
  const company = await seedTestCompany((records) => {
    records.now -= 60 * DAY_MS;
    const payload = { name: 'Bender', assetNo: 'TL-1', qrCode: records.createLabelCode() };
    [tool] = records.runOperation('warehouse', 'registerTool', payload).listRecords('tools');
    for (let index = 0; index < 24; index += 1)
      sendTools(records, 'foreman', index % 2 ? 'jobsite' : 'spare-van', [tool]);
    records.updateRecord('tools', tool.id, { status: 'missing' });
    records.now += 60 * DAY_MS;
  });
  const page = await openPhone({ company, userId: 'warehouse' });
  await openRoute(page, 'Tool', { toolId: tool.id });
  await expect(findText(page, 'Nothing in the last 30 days.')).toBeVisible();

  await findButton(page, 'Report found').click();
  await page.getByRole('button', { name: 'Where is it now?' }).click();
  await page.getByRole('radio', { name: 'Van 2' }).click();
  await confirmSheet(page, 'Report found');
  await expect(findText(page, 'Found at Van 2')).toBeVisible();
  await findButton(page, 'More actions').click();
  for (const actionName of ['Retire tool', 'Reinstate']) {
    await findButton(page, actionName).click();
    await confirmSheet(page, actionName);
  }
  await expect
    .poll(() => readStoredRecord(company, 'tools', tool.id))
    .toMatchObject({ status: 'available', expectedPlaceId: 'main-warehouse' });

  await findButton(page, 'Show older history').click();
  await expect(findText(page, 'Sent to Clinic').first()).toBeVisible();
  await findButton(page, 'Show older history').click();
  await expect(findButton(page, 'Show older history')).toBeHidden();
  await scrollUntilVisible(findText(page, 'Registered'), 5000);
});
