import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { getTestServer, seedTestCompany } from '@/tests/support/emulator';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { openConsole } from './support/console';
import { expectStoredCustody, openInbox } from './support/custody';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

function migrateToNextRelease({ companyId }) {
  return getTestServer().committer.commitTransaction(companyId, (transaction) =>
    transaction.updateRecord('companies', companyId, { formatVersion: COMPANY_FORMAT_VERSION + 1 }),
  );
}

test('an outdated app asks for an update on its tabs, and still works offline', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    sendTools(builder, 'foreman', 'crew', [addTool(builder, { holderUserId: 'foreman' })]),
  );
  const page = await openPhone({ company, userId: 'crew' });
  const banner = findButton(page, 'Update the app');
  await expect(banner).toBeHidden();

  await migrateToNextRelease(company);
  await banner.click();
  await expect(findText(page, /^Close it fully and open it again/)).toBeVisible();
  await openRoute(page, 'Badge');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeHidden();
  await expect(banner).toBeHidden();

  await openRoute(page, 'Tabs');
  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(false));
  await openInbox(page);
  await findButton(page, 'Accept: Drill 1').click();
  await expect(findButton(page, 'Offline · 1 unsynced change')).toBeVisible();
  await expect(banner).toBeHidden();
  await page.evaluate(() => globalThis.toolmusterDev.signalSwitch.setValue(true));
  await expectStoredCustody(company, ['in_use crew']);
  await expect(banner).toBeVisible();
});

test('an outdated console offers a reload while it has a connection', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'manager' });
  const reloadButton = findButton(page, 'Reload');
  await expect(reloadButton).toBeHidden();

  await migrateToNextRelease(company);
  await Promise.all([page.waitForEvent('load'), reloadButton.click()]);
  await expect(reloadButton).toBeVisible();
  await page.context().setOffline(true);
  await expect(reloadButton).toBeHidden();
});
