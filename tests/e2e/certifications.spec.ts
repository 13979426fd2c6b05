import { getRelativeDate, getSampleImage } from '@/functions/demo/sample/sampleValues';
import { formatCalendarDate } from '@/lib/formatTime';
import { getTranslator } from '@/locales/translator';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';

import { choosePhoto } from './support/choosePhoto';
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

test('inspector mode shows card photos offline and keeps the screen awake until it closes', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    const payload = { type: 'OSHA 10', number: 'EX-104418', expiresOn: null, photoId: 'photo' };
    const [{ id }] = builder
      .runOperation('crew', 'submitCertification', payload)
      .listRecords('certifications');
    builder.attachPhoto(
      { collection: 'certifications', recordId: id, photoId: 'photo' },
      getSampleImage(payload.number, 'crew'),
    );
  });
  const page = await openPhone();
  await Promise.all([waitForPhotoDownload(page, 'certifications'), signInAs(page, company, 'crew')]);
  await page.context().setOffline(true);
  await page.evaluate(trackWakeLocks);

  await openMenuItem(page, 'My certifications');
  await findButton(page, 'Inspector mode').click();
  await expect(page.getByAltText('Photo of the OSHA 10 card')).toHaveJSProperty('naturalWidth', 640);
  expect(await page.evaluate(() => globalThis.wakeLockCount)).toBe(1);
  await findButton(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => globalThis.wakeLockCount)).toBe(0);
});
