import { SAMPLE_NFC_TAGS } from '@/dev/services/sampleNfcTags';
import { createTestSignIn, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { decodeTagUrls } from '@/tests/support/nfcManagerDouble';
import { pushOperation } from '@/tests/support/serverOperations';
import { createTagId } from '@/tests/support/tags';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { APP_URL, expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';
import {
  advanceWallClock,
  callNfc,
  callRadio,
  openFindAndCount,
  prepareNfcTag,
  presentNfcTag,
} from './support/tags';

function findToolSummary(page) {
  return page.getByTestId('tool-summary').filter({ visible: true });
}

test('acceptance 06: a written and locked NFC tag opens its Tool card with the app closed', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => addTool(builder, { id: 'saw', name: 'Band saw' }));
  const page = await openPhone({ company, userId: 'warehouse', permissions: [] });
  const { uid } = SAMPLE_NFC_TAGS.blank;
  await page.getByRole('tab', { name: 'Tools' }).click();
  await findToolCard(page, 'TL-1').click();

  await findButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Write tag' }).click();
  await page.getByRole('switch', { name: 'Lock the tag' }).click();
  await findButton(page, 'Write tag').click();
  await findButton(page, 'Write and lock').click();
  await presentNfcTag(page, { uid });
  await expect(findText(page, 'Tag written and locked')).toBeVisible();
  await expect.poll(() => readStoredRecord(company, 'tools', 'saw')).toMatchObject({ nfcUid: uid });

  const { ndefBytes, isLocked } = await callNfc(page, 'getTag', uid);
  const [url] = decodeTagUrls(ndefBytes);
  expect({ url, isLocked }).toEqual({
    url: getLabelUrl('tool', company.getRecord('tools', 'saw')),
    isLocked: true,
  });
  const coldStartPage = await page.context().newPage();
  await page.close();
  await coldStartPage.goto(APP_URL + new URL(url).pathname);
  await expect(findToolSummary(coldStartPage)).toContainText('Band saw');
  await findButton(coldStartPage, 'Back').click();
  await expect(coldStartPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Write tag explains each failure, and the written tag opens its card offline', async ({ openPhone }) => {
  const { secondBlank: boundTag, locked, small, pulledAway, lockFails } = SAMPLE_NFC_TAGS;
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'saw', name: 'Band saw' });
    addTool(builder, { nfcUid: boundTag.uid });
  });
  const page = await openPhone({ company, userId: 'warehouse' });
  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(false));
  await callNfc(page, 'setAvailability', 'unsupported');
  await openRoute(page, 'WriteTag', { toolId: 'saw' });
  await expect(findText(page, /^This phone has no NFC/)).toBeVisible();
  await callNfc(page, 'setAvailability', 'off');
  await openRoute(page, 'WriteTag', { toolId: 'saw' });
  await findButton(page, 'Open settings').click();
  await expect(findText(page, 'NFC is off')).toBeHidden();

  await findButton(page, 'Write tag').click();
  for (const [tag, message] of [
    [boundTag, 'already on Drill 2 (TL-2)'],
    [locked, 'locked and cannot be rewritten'],
    [small, 'too small'],
    [pulledAway, 'pulled away too soon'],
  ]) {
    await presentNfcTag(page, tag);
    await expect(page.getByRole('alert')).toContainText(message);
    await findButton(page, 'Try again').click();
  }
  expect((await callNfc(page, 'getTag', boundTag.uid)).ndefBytes).toEqual([]);

  await findButton(page, 'Cancel').click();
  await page.getByRole('switch', { name: 'Lock the tag' }).click();
  await findButton(page, 'Write tag').click();
  await findButton(page, 'Write and lock').click();
  await presentNfcTag(page, lockFails);
  await expect(findText(page, 'Tag written, lock not confirmed')).toBeVisible();
  await findButton(page, 'Check the lock').click();
  await presentNfcTag(page, lockFails);
  await findButton(page, 'Done').click();

  await callNfc(page, 'tapTag', lockFails.uid);
  await expect(findToolSummary(page)).toContainText('Band saw');
});

test('a link waits through sign-in, and an unknown code opens once its tool has synced', async ({
  openPhone,
}) => {
  const company = await seedTestCompany();
  const qrCode = company.createLabelCode();
  const page = await openPhone({ url: `${APP_URL}/t/${qrCode}` });
  await expect(findButton(page, 'Send code')).toBeVisible();
  await page.evaluate(
    (signIn) => globalThis.toolmusterDev.startTestSession(signIn),
    await createTestSignIn(company.companyId, 'crew'),
  );
  await expect(findText(page, 'Not registered')).toBeVisible({ timeout: 90_000 });

  await pushOperation(company, 'warehouse', 'registerTool', {
    name: 'Laser level',
    assetNo: 'TL-9',
    qrCode,
    placeId: 'tool-crib',
  });
  await expect(findToolSummary(page)).toContainText('Laser level');
});

test('tags add tools to a transfer, and open a card from Scan, as does a cold start from a link offline', async ({
  openPhone,
}) => {
  const { blank, secondBlank } = SAMPLE_NFC_TAGS;
  const company = await seedTestCompany((builder) =>
    ['first', 'second'].forEach((id) => addTool(builder, { id })),
  );
  const page = await openPhone({ company, userId: 'foreman' });
  await prepareNfcTag(page, blank, company.getRecord('tools', 'first'));
  await prepareNfcTag(page, secondBlank, company.getRecord('tools', 'second'));

  await openRoute(page, 'Transfer');
  await findButton(page, 'Read an NFC tag').click();
  await presentNfcTag(page, blank);
  await expect(findToolCard(page, 'TL-1')).toBeVisible();
  await callNfc(page, 'tapTag', secondBlank.uid);
  await expect(findToolCard(page, 'TL-2')).toBeVisible();

  await openRoute(page, 'Scan');
  await findButton(page, 'Read an NFC tag').click();
  await presentNfcTag(page, blank);
  await expect(findToolSummary(page)).toContainText('Drill 1');

  // Requests to the backend stall from here on, as without signal.
  await page.route(
    (url) => url.origin !== APP_URL,
    () => {},
  );
  await page.goto(`${APP_URL}/r/tools/second`);
  await expect(findToolSummary(page)).toContainText('Drill 2');
});

test('pairing asks about equally close tags, refuses a taken one, and shows a low battery', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'saw' });
    addTool(builder, { bleTagId: createTagId(1) });
  });
  const page = await openPhone({ company, userId: 'warehouse' });
  await callRadio(
    page,
    'setBeacons',
    [1, 2].map((number) => ({
      bleTagId: createTagId(number),
      distanceMeters: 0.1,
      intervalMs: 100,
      batteryMillivolts: 2300,
    })),
  );
  await openRoute(page, 'Tool', { toolId: 'saw' });

  await findButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Pair Bluetooth tag' }).click();
  await expect(findText(page, 'Which tag is it?')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('already on Drill 2');
  await expect(page.getByRole('button', { name: 'Pair this tag' })).toHaveCount(1);
  await findButton(page, 'Pair this tag: 0000 0000 0002').click();
  await expect(findText(page, 'Tag battery is low')).toBeVisible();
  await expect
    .poll(() => readStoredRecord(company, 'tools', 'saw'))
    .toMatchObject({ bleTagId: createTagId(2) });

  await findButton(page, 'Back').click();
  await findToolCard(page, 'TL-1').getByText('Battery 2.3 V').click();
  await findButton(page, 'More actions').click();
  await findButton(page, 'Remove Bluetooth tag').click();
  await findButton(page, 'Remove').click();
  await expect.poll(() => readStoredRecord(company, 'tools', 'saw')).toMatchObject({ bleTagId: null });
});

test('Find ranks tags, follows one tool, announces a missing one, and hides without Bluetooth', async ({
  openPhone,
}) => {
  const [nearTagId, farTagId] = [1, 2].map(createTagId);
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'lost', status: 'missing', bleTagId: farTagId });
    addTool(builder, { id: 'near', bleTagId: nearTagId });
  });
  const page = await openPhone({ company, userId: 'crew' });
  await callRadio(page, 'setBeacons', [
    { bleTagId: farTagId, distanceMeters: 25 },
    { bleTagId: nearTagId, distanceMeters: 0.5 },
  ]);
  await openFindAndCount(page);
  await page.getByRole('button', { name: 'Find nearby tools' }).click();
  await expect(findText(page, 'A missing tool is nearby')).toBeVisible();
  await expect(findToolCard(page, 'TL-2')).toContainText('Very strong');
  const getTop = async (assetNo) => (await findToolCard(page, assetNo).boundingBox()).y;
  await expect.poll(async () => (await getTop('TL-1')) - (await getTop('TL-2'))).toBeGreaterThan(0);

  await findToolCard(page, 'TL-1').getByRole('button').click();
  // A trend needs a few seconds of earlier signal, so the user walks away and back until there is one.
  await expect(async () => {
    await callRadio(page, 'setDistance', farTagId, 25);
    await expect(findText(page, 'Weak')).toBeVisible();
    await callRadio(page, 'setDistance', farTagId, 0.5);
    await expect(findText(page, 'Getting closer')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', /^[789]\d$/);
  await callRadio(page, 'setDistance', farTagId, 500);
  await advanceWallClock(page, 20_000);
  await expect(findText(page, /^Not heard for \d\d seconds$/)).toBeVisible();
  await findButton(page, 'Report found').click();
  await page.getByRole('button', { name: 'Where is it now?' }).click();
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await findButton(page.getByRole('dialog'), 'Report found').click();
  await expect
    .poll(() => readStoredRecord(company, 'tools', 'lost'))
    .toMatchObject({ status: 'available', expectedPlaceId: 'jobsite' });

  await callRadio(page, 'setAvailability', 'off');
  await openRoute(page, 'FindAndCount');
  await expect(findText(page, 'Bluetooth is off')).toBeVisible();
  await expect(page.getByRole('button', { name: /Find nearby tools|Count by Bluetooth/ })).toHaveCount(0);
  await callRadio(page, 'setAvailability', 'denied');
  await openRoute(page, 'Tool', { toolId: 'near' });
  await expect(findText(page, 'Bluetooth is not allowed')).toBeVisible();
  await expect(findButton(page, 'Find')).toBeHidden();
  await findButton(page, 'Allow Bluetooth').click();
  await expect(findButton(page, 'Find')).toBeVisible();
});
