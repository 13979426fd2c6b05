import { readFile } from 'node:fs/promises';

import execa from 'execa';

import { getRelativeDate, getSampleImage } from '@/functions/demo/sample/sampleValues';
import { formatCalendarDate } from '@/lib/formatTime';
import { getTranslator } from '@/locales/translator';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { extractPdfText } from '@/tests/support/extractPdfText';

import { choosePhoto } from './support/choosePhoto';
import { downloadWith, openConsole, submitDialog } from './support/console';
import { chooseOption, findTestId, openMenuItem, waitForPhotoDownload } from './support/fieldSteps';
import { expect, findButton, findText, signInAs, test } from './support/fixtures';

/** Runs in the page: counts the screen wake locks that are held. */
function trackWakeLocks() {
  globalThis.wakeLockCount = 0;
  navigator.wakeLock.request = async () => {
    globalThis.wakeLockCount += 1;
    return { release: () => (globalThis.wakeLockCount -= 1) };
  };
}

function submitCardWithPhoto(builder, details) {
  const [{ id }] = builder
    .runOperation('crew', 'submitCertification', { ...details, photoId: 'photo' })
    .listRecords('certifications');
  builder.attachPhoto(
    { collection: 'certifications', recordId: id, photoId: 'photo' },
    getSampleImage(details.number, 'crew'),
  );
  return id;
}

test('acceptance 07: a submitted card is pending, then verified and due soon', async ({ openPhone }) => {
  const company = await seedTestCompany();
  const expiresOn = getRelativeDate(Date.now(), 28);
  const crewPage = await openPhone({ company, userId: 'crew', timezoneId: 'Pacific/Honolulu' });
  await openMenuItem(crewPage, 'My certifications');
  await expect(findText(crewPage, 'No certifications yet — add your first card')).toBeVisible();

  await findButton(crewPage, 'Add card').click();
  await choosePhoto(crewPage);
  await expect(findButton(crewPage, 'Remove photo 1')).toBeVisible();
  await chooseOption(crewPage, 'Type', 'OSHA 10');
  await crewPage.getByLabel('Expiration date').fill(expiresOn);
  await findButton(crewPage, 'Submit for verification').click();
  const card = findTestId(crewPage, 'certification-OSHA 10');
  await expect(findText(card, 'Pending')).toBeVisible();

  const managerPage = await openPhone({ company, userId: 'manager' });
  await openMenuItem(managerPage, 'Verify cards');
  await expect(managerPage.getByAltText('Photo of the OSHA 10 card')).toBeVisible();
  await findButton(managerPage, 'Approve').click();

  await expect(findText(card, 'Verified')).toBeVisible();
  await expect(findText(card, 'Due soon')).toBeVisible();
  await expect(card).toContainText(`Expires ${formatCalendarDate(getTranslator('en'), expiresOn)}`);
  expect(await listStoredRecords(company, 'certifications')).toMatchObject([
    { state: 'verified', expiresOn },
  ]);
});

test('acceptance 25: a wrongly verified card is revoked, and Inspector mode shows the right one', async ({
  openPage,
  openPhone,
}) => {
  const [incorrectNumber, correctNumber] = ['EX-224190', 'EX-220731'];
  const company = await seedTestCompany((builder) => {
    for (const [number, expiresOn] of [
      [incorrectNumber, null],
      [correctNumber, getRelativeDate(Date.now(), 400)],
    ]) {
      const certificationId = submitCardWithPhoto(builder, { type: 'Aerial Lift', number, expiresOn });
      builder.runOperation('manager', 'verifyCertification', { certificationId });
    }
  });
  const [crewPage, consolePage] = await Promise.all([
    openPhone({ company, userId: 'crew' }),
    openConsole(openPage, { company, userId: 'manager', path: '/#/people/crew?tab=cards' }),
  ]);
  await openMenuItem(crewPage, 'My certifications');
  await findButton(crewPage, 'Inspector mode').click();
  await expect(findText(crewPage, `No. ${correctNumber}`)).toBeHidden();
  await expect(findText(crewPage, `No. ${incorrectNumber}`)).toBeVisible();

  const tile = consolePage.getByRole('article').filter({ hasText: incorrectNumber });
  await findButton(tile, 'Actions for Aerial Lift').click();
  await consolePage.getByRole('menuitem', { name: 'Revoke' }).click();
  await consolePage.getByRole('radio', { name: 'Details do not match' }).click();
  await submitDialog(consolePage, {}, 'Revoke card');
  await expect(tile).toContainText('Revoked');

  await expect(findText(crewPage, `No. ${correctNumber}`)).toBeVisible();
  await expect(findText(crewPage, `No. ${incorrectNumber}`)).toBeHidden();

  const pdfPath = await downloadWith(consolePage, 'PDF of valid cards');
  const pdfText = await extractPdfText(await readFile(pdfPath));
  expect(pdfText).toContain(correctNumber);
  expect(pdfText).not.toContain(incorrectNumber);
  expect((await execa('pdfimages', ['-list', pdfPath])).stdout.match(/jpeg/g)).toHaveLength(1);
});

test('inspector mode shows card photos offline and keeps the screen awake until it closes', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    submitCardWithPhoto(builder, { type: 'OSHA 10', number: 'EX-104418', expiresOn: null });
  });
  const page = await openPhone();
  await Promise.all([waitForPhotoDownload(page, 'certifications'), signInAs(page, company, 'crew')]);
  await page.context().setOffline(true);
  await page.evaluate(trackWakeLocks);

  await openMenuItem(page, 'My certifications');
  await findButton(page, 'Inspector mode').click();
  await expect(page.getByAltText('Photo of the OSHA 10 card')).toHaveJSProperty('naturalWidth', 640);
  await expect.poll(() => page.evaluate(() => globalThis.wakeLockCount)).toBe(1);
  await findButton(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => globalThis.wakeLockCount)).toBe(0);
});
