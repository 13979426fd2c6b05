import { seedTestCompany } from '@/tests/support/emulator';

import { expect, findButton, openRoute, test } from './support/fixtures';

test('a form that was waiting for the camera when the app ended comes back with its text', async ({
  openPhone,
}) => {
  const page = await openPhone({ company: await seedTestCompany(), userId: 'warehouse' });
  const readStoredDrafts = () =>
    page.evaluate(() =>
      globalThis.toolmusterDev.services.keyValueStore.getValues(['interface/1/formDrafts']),
    );

  for (const [routeName, params] of [
    ['AddCertification'],
    ['RegisterTool'],
    ['Conversation', { userId: 'crew' }],
  ]) {
    const text = `Typed on ${routeName}`;
    const field = page.getByRole('textbox').first();
    await openRoute(page, routeName, params);
    await field.fill(text);
    if (routeName === 'Conversation') await findButton(page, 'Add a photo').click();
    const chooserPromise = page.waitForEvent('filechooser');
    await findButton(page, 'Take photo').click();
    await chooserPromise;
    await expect.poll(readStoredDrafts).toEqual([expect.stringContaining(text)]);

    await page.reload();
    await expect(field).toHaveValue(text);
    await findButton(page, 'Back').click();
    await findButton(page, 'Discard').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }
});
