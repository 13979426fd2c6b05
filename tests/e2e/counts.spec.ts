import { SAMPLE_NFC_TAGS } from '@/dev/services/sampleNfcTags';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { createCountPayload, createTagId } from '@/tests/support/tags';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { showLabel } from './support/camera';
import { expect, findButton, findText, findToolCard, restartApp, test } from './support/fixtures';
import {
  advanceWallClock,
  callNfc,
  callRadio,
  expectTally,
  openFindAndCount,
  prepareNfcTag,
  presentNfcTag,
  setAppVisible,
} from './support/tags';

function listBeacons(...tagNumbers) {
  return tagNumbers.map((tagNumber) => ({ bleTagId: createTagId(tagNumber) }));
}

test('acceptance 12: a Bluetooth count shows 3 found, 1 missing and 1 unexpected', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    for (const number of [1, 2, 3, 4])
      addTool(builder, { id: `tool-${number}`, expectedPlaceId: 'tool-crib', bleTagId: createTagId(number) });
  });
  const page = await openPhone({ company, userId: 'warehouse' });
  await callRadio(page, 'setBeacons', listBeacons(1, 2, 3, 0xbeef));

  await openFindAndCount(page);
  await page.getByRole('button', { name: 'Count by Bluetooth' }).click();
  await page.getByRole('radio', { name: 'Tool crib' }).click();
  await expectTally(page, { found: 3, notFoundYet: 1, unexpected: 1 });
  await findButton(page, 'Submit count').click();
  await expect(findText(page, 'The sweep was too short')).toBeVisible();
  await findButton(page, 'Keep counting').click();
  await advanceWallClock(page, 30_000);
  await expect(findText(page, /^Open metal boxes/)).toBeVisible();
  await findButton(page, 'Submit count').click();

  await expect(findText(page, 'Count result')).toBeVisible();
  await expectTally(page, { found: 3, missing: 1, unexpected: 1 });
  await expect(findToolCard(page, 'TL-4')).toBeVisible();
  await page.getByRole('tab', { name: 'Unexpected' }).click();
  await expect(findText(page, '0000 0000 BEEF')).toBeVisible();
  await expect
    .poll(() => listStoredRecords(company, 'counts'))
    .toMatchObject([
      {
        method: 'ble',
        results: { missingToolIds: ['tool-4'], unknownTagIds: [createTagId(0xbeef)], sweepWarning: null },
      },
    ]);
  expect(await listStoredRecords(company, 'notifications')).toMatchObject([
    { userId: 'warehouse-2', kind: 'count_missing_tools' },
  ]);
  await expect
    .poll(() => readStoredRecord(company, 'tools', 'tool-1'))
    .toMatchObject({
      lastSeenPlaceId: 'tool-crib',
      lastSeenAt: expect.any(Number),
      lastSeenLat: null,
    });
  expect(await readStoredRecord(company, 'tools', 'tool-4')).toMatchObject({
    status: 'available',
    lastSeenAt: null,
  });
});

test('Check my van mixes radio, camera, typing and NFC, and survives a restart offline', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { expectedPlaceId: 'crew-van', bleTagId: createTagId(1) });
    addTool(builder, { holderUserId: 'crew', bleTagId: createTagId(2) });
    for (const id of ['scanned', 'typed', 'read', 'tapped'])
      addTool(builder, { id, expectedPlaceId: 'crew-van' });
  });
  const page = await openPhone({ company, userId: 'crew' });
  await callRadio(page, 'setBeacons', listBeacons(1));
  await prepareNfcTag(page, SAMPLE_NFC_TAGS.blank, company.getRecord('tools', 'read'));
  await prepareNfcTag(page, SAMPLE_NFC_TAGS.secondBlank, company.getRecord('tools', 'tapped'));

  await page.getByRole('button', { name: 'Check my van' }).click();
  await expectTally(page, { found: 1, notFoundYet: 5, unexpected: 0 });
  await expect(findToolCard(page, 'TL-2')).toContainText('Not heard yet');
  await expect(findToolCard(page, 'TL-3')).toContainText('Scan to confirm');
  await findButton(page, 'Scan or type').click();
  await showLabel(page, getLabelUrl('tool', company.getRecord('tools', 'scanned')));
  await expectTally(page, { found: 2, notFoundYet: 4, unexpected: 0 });
  await findButton(page, 'Type a code').click();
  await page.getByLabel('Code or asset number').fill('tl-4');
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'Found: 3' }).click();
  await callNfc(page, 'tapTag', SAMPLE_NFC_TAGS.secondBlank.uid);
  await findButton(page, 'Remove: Drill 6').click();
  await findButton(page, 'Tap NFC tag').click();
  await presentNfcTag(page, SAMPLE_NFC_TAGS.blank);
  await expectTally(page, { found: 4, notFoundYet: 2, unexpected: 0 });
  await callNfc(page, 'tapTag', SAMPLE_NFC_TAGS.secondBlank.uid);
  await expectTally(page, { found: 5, notFoundYet: 1, unexpected: 0 });

  await restartApp(page);
  await page.getByRole('button', { name: /Check my van.*Not submitted yet/ }).click();
  await findButton(page, 'Continue that count').click();
  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(false));
  await expectTally(page, { found: 5, notFoundYet: 1, unexpected: 0 });
  await findButton(page, 'Submit count').click();
  await expect(findText(page, 'The sweep was interrupted')).toBeVisible();
  await findButton(page, 'Submit anyway').click();
  await findButton(page, 'Report missing: Drill 2, TL-2').click();
  await findButton(page.getByRole('dialog'), 'Report missing').click();
  await expect(findToolCard(page, 'TL-2')).toContainText('Updated since');

  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(true));
  await expect
    .poll(() => listStoredRecords(company, 'toolEvents'))
    .toMatchObject([{ type: 'missing', countId: expect.any(String) }]);
});

test('a count warns after a call, asks after leaving or a long pause, and refuses a failed sweep', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    for (const number of [1, 2])
      addTool(builder, { expectedPlaceId: 'crew-van', bleTagId: createTagId(number) });
  });
  const page = await openPhone({ company, userId: 'crew' });
  async function suspendApp(durationMs) {
    await setAppVisible(page, false);
    await advanceWallClock(page, durationMs);
    await setAppVisible(page, true);
  }
  await callRadio(page, 'setBeacons', listBeacons(1));
  await page.getByRole('button', { name: 'Check my van' }).click();
  await expectTally(page, { found: 1, notFoundYet: 1, unexpected: 0 });

  await suspendApp(MINUTE_MS);
  await findButton(page, 'Submit count').click();
  await expect(findText(page, 'The sweep was interrupted')).toBeVisible();
  await findButton(page, 'Keep counting').click();

  await callRadio(page, 'setBeacons', []);
  await findButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Check my van' }).click();
  await expect(findText(page, 'You have an unfinished count here')).toBeVisible();
  await suspendApp(MINUTE_MS);
  await findButton(page, 'Continue that count').click();
  await expectTally(page, { found: 1, notFoundYet: 1, unexpected: 0 });
  await suspendApp(HOUR_MS / 2);
  await expect(findText(page, 'You have an unfinished count here')).toBeVisible();
  await findButton(page, 'Start over').click();
  await expectTally(page, { found: 0, notFoundYet: 2, unexpected: 0 });

  await callRadio(page, 'setIsFailing', true);
  await expect(findText(page, 'Bluetooth stopped listening')).toBeVisible();
  await findButton(page, 'Submit count').click();
  await expect(findText(page, 'This sweep cannot be submitted')).toBeVisible();
  await findButton(page, 'Finish by scanning').click();
  await expect(findToolCard(page, 'TL-1')).toContainText('Scan to confirm');
});

test('a past count opens, and its review acts on several differences at once', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    const { now } = builder;
    builder.now -= 40 * 24 * HOUR_MS;
    builder.runOperation('crew', 'submitCount', createCountPayload('crew-van'));
    builder.now = now;
    addTool(builder, { id: 'held', holderUserId: 'crew' });
    addTool(builder, { id: 'stored' });
    addTool(builder, { id: 'lost', status: 'missing' });
    builder.runOperation(
      'foreman',
      'submitCount',
      createCountPayload('jobsite', { unexpectedToolIds: ['held', 'stored', 'lost'] }),
    );
  });
  const page = await openPhone({ company, userId: 'foreman' });
  await openFindAndCount(page);
  await page.getByRole('button', { name: /Clinic.*3 unexpected/ }).click();

  await page.getByRole('button', { name: 'Select all' }).click();
  await findButton(page, 'Report found (1)').click();
  await findButton(page, 'Move here (2)').click();
  await expect(page.getByRole('dialog')).toContainText('This takes tools from Alex Crew');
  await findButton(page.getByRole('dialog'), 'Move here').click();
  await expect
    .poll(() => listStoredRecords(company, 'tools'))
    .toMatchObject(
      ['in_use', 'available', 'in_use'].map((status) => ({
        status,
        holderUserId: null,
        expectedPlaceId: 'jobsite',
      })),
    );

  await findButton(page, 'Done').click();
  await findButton(page, 'Load older counts').click();
  await page.getByRole('button', { name: /Van 1.*Alex Crew/ }).click();
  await expect(findText(page, 'No tools expected')).toBeVisible();
});
