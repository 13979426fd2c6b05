import { seedTestCompany } from '@/tests/support/emulator';

import { expect, findButton, findText, openRoute, test } from './support/fixtures';

test('the error screen restarts the app with its unsynced changes', async ({ openPhone, pageErrors }) => {
  const page = await openPhone({ company: await seedTestCompany(), userId: 'crew' });
  await page.context().setOffline(true);
  await openRoute(page, 'Settings');
  await page.getByRole('switch', { name: 'Email notifications' }).click();
  await expect(findText(page, 'Offline · 1 unsynced change')).toBeVisible();

  // Without its parameters this screen throws while rendering.
  await openRoute(page, 'Tool');
  await findButton(page, 'Restart the app').click();

  await expect(findText(page, 'No tools assigned to you')).toBeVisible();
  await expect(findText(page, 'Offline · 1 unsynced change')).toBeVisible();
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
