import { createDemoFunctions } from '@/functions/demo';
import { DEMO_COMPANY_ID } from '@/functions/demo/resetDemo';
import { getTestServer, listStoredRecords } from '@/tests/support/emulator';

import { expect, findButton, findText, openRoute, test } from './support/fixtures';

async function countWaitingLines() {
  const lines = await listStoredRecords({ companyId: DEMO_COMPANY_ID }, 'transferLines');
  return lines.filter((line) => line.state === 'pending' && line.receiverUserId === 'crew').length;
}

test('a visitor explores the demo with sample labels and a second role, and the open app survives the nightly reset', async ({
  openPhone,
}) => {
  const runNightlyReset = () => createDemoFunctions(getTestServer()).resetDemo.run({});
  const [page] = await Promise.all([openPhone(), runNightlyReset()]);

  await findButton(page, 'Explore demo').click();
  await page.getByRole('button', { name: /^Field crew/ }).click();
  await expect(findText(page, 'You are in the demo')).toBeVisible({ timeout: 90_000 });
  await openRoute(page, 'Scan');
  await findButton(page, 'Samples').click();
  const label = page.getByRole('radio').first();
  const [assetNo] = (await label.innerText()).match(/[A-Z]+-\d+/);
  await label.click();
  await expect(page.getByRole('heading', { name: assetNo })).toBeVisible();
  await expect(findText(page, 'Demo')).toBeVisible();

  await openRoute(page, 'Tabs', { screen: 'Inbox' });
  const acceptButton = page.getByRole('button', { name: /^Accept all/ });
  await acceptButton.click();
  await expect.poll(countWaitingLines).toBe(0);
  await runNightlyReset();

  await acceptButton.click();
  await expect.poll(countWaitingLines).toBe(0);
  await page.getByRole('tab', { name: 'Home' }).click();
  await findButton(page, 'Change role').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Warehouse/ })
    .click();
  await expect(findText(page, 'Tools by status')).toBeVisible({ timeout: 90_000 });
  await findButton(page, 'Leave the demo').click();
  await expect(findButton(page, 'Explore demo')).toBeVisible();
});
