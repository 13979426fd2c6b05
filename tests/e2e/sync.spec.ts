import { PERIODIC_CUTS, startBackendProxy } from '@/tests/support/backendProxy';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { addLargeCatalog } from '@/tests/support/largeCompany';
import { renameTools } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { expect, findButton, findText, openRoute, restartApp, test as baseTest } from './support/fixtures';

const OFFLINE_BANNER = 'Offline · 1 unsynced change';
const FAILURE_BANNER = /^1 change did not go through\s*Changed by someone else$/;

const test = baseTest.extend({
  backendProxy: async ({}, provideFixture, { parallelIndex }) => {
    const backendProxy = await startBackendProxy(parallelIndex);
    await provideFixture(backendProxy);
    await backendProxy.stopProxy();
  },
});

function findBalance(page) {
  return page.getByTestId('balance').filter({ visible: true });
}

/** Opens a bin of 10 units on two phones. The first one is served from `url`. */
async function openBinOnTwoPhones(openPhone, url) {
  const company = await seedTestCompany(addBin);
  const [bin] = company.listRecords('bins');
  const [page, otherPage] = await Promise.all([
    openPhone({ company, userId: 'crew', url }),
    openPhone({ company, userId: 'warehouse' }),
  ]);
  for (const phonePage of [page, otherPage]) {
    await openRoute(phonePage, 'Bin', { binId: bin.id });
    await expect(findBalance(phonePage)).toHaveText('10 ea');
  }
  return { company, bin, page, otherPage };
}

async function takeThreeOffline({ page, otherPage }) {
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await findButton(page, 'Take').click();
  await expect(findBalance(page)).toHaveText('7 ea');
  await expect(findButton(page, OFFLINE_BANNER)).toBeVisible();
  await expect(findText(page, 'Not synced').first()).toBeVisible();
  await expect(findBalance(otherPage)).toHaveText('10 ea');
}

async function expectSyncedOnce({ company, page, otherPage }) {
  await expect(findBalance(otherPage)).toHaveText('7 ea', { timeout: 60_000 });
  await expect(findText(page, /^Offline|^Not synced$/)).toHaveCount(0);
  await expect(findBalance(page)).toHaveText('7 ea');
  const moves = await listStoredRecords(company, 'stockMoves');
  expect(moves.filter((move) => move.kind === 'take')).toMatchObject([{ qty: 3, userId: 'crew' }]);
}

test('acceptance 04: a take in airplane mode shows 7 and reaches another phone after reconnecting', async ({
  openPhone,
}) => {
  const phones = await openBinOnTwoPhones(openPhone);
  const { page, bin } = phones;
  await page.context().setOffline(true);
  await takeThreeOffline(phones);

  await openRoute(page, 'Settings');
  await findButton(page, 'Retry now').click();
  await findText(page, '1 unsynced change').click();
  await expect(findText(page, /^Wire nuts\s+3 ea$/)).toBeVisible();
  await expect(findText(page, /^Last synced: /)).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(page, 'Everything is synced')).toBeVisible();
  await openRoute(page, 'Bin', { binId: bin.id });
  await expectSyncedOnce(phones);
});

test('acceptance 04: a take with cut sockets syncs by itself once they reopen', async ({
  openPhone,
  backendProxy,
}) => {
  const phones = await openBinOnTwoPhones(openPhone, backendProxy.appUrl);
  backendProxy.setMode('cut');
  await takeThreeOffline(phones);
  backendProxy.setMode('open');
  await expectSyncedOnce(phones);
});

test('a link that passes no data is reported within seconds', async ({ openPhone }) => {
  const phones = await openBinOnTwoPhones(openPhone);
  const { page } = phones;
  await page.route('**/pushOperations', () => {}, { times: 1 });
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await findButton(page, 'Take').click();
  await expect(findButton(page, 'Slow or no connection · 1 unsynced change')).toBeVisible({
    timeout: 10_000,
  });
  await expectSyncedOnce(phones);
});

test('acceptance 04: a reload with the back end unreachable reaches Home and keeps the take', async ({
  openPhone,
  backendProxy,
}) => {
  const phones = await openBinOnTwoPhones(openPhone, backendProxy.appUrl);
  const { page, bin } = phones;
  backendProxy.setMode('cut');
  await takeThreeOffline(phones);

  // Unanswered requests would hold back a start that waited for the sign-in to be refreshed.
  for (const mode of ['stalled', 'cut']) {
    backendProxy.setMode(mode);
    await page.goto(backendProxy.appUrl);
    await expect(findText(page, 'No tools assigned to you')).toBeVisible({ timeout: 20_000 });
  }
  await expect(findButton(page, OFFLINE_BANNER)).toBeVisible();
  await openRoute(page, 'Bin', { binId: bin.id });
  await expect(findBalance(page)).toHaveText('7 ea');

  backendProxy.setMode('open');
  await expectSyncedOnce(phones);
});

test('a listening phone catches up on 2,000 changed tools over a slow link that keeps being cut', async ({
  openPhone,
  backendProxy,
}) => {
  test.slow();
  const company = await seedTestCompany((builder) => addLargeCatalog(builder, { seed: 1, toolCount: 2000 }));
  const tools = company.listRecords('tools');
  const page = await openPhone({ company, userId: 'crew', url: backendProxy.appUrl });
  await openRoute(page, 'Tool', { toolId: tools.at(-1).id });
  await expect(findText(page, tools.at(-1).name)).toBeVisible();

  backendProxy.setLink({ bitsPerSecond: 100_000, ...PERIODIC_CUTS });
  await renameTools(company, tools, ' (audited)');
  await expect(findButton(page, /^Catching up · \d+%$/)).toBeVisible({ timeout: 60_000 });
  await expect(findText(page, `${tools.at(-1).name} (audited)`)).toBeVisible({ timeout: 120_000 });
});

test('a lost conflict shows its cause, who and when, until it is dismissed', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    sendTools(builder, 'warehouse', 'crew', [addTool(builder, { name: 'Hammer drill' })]),
  );
  const [line] = company.listRecords('transferLines');
  const page = await openPhone({ company, userId: 'crew' });
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page
    .getByRole('button', { name: /^Accept/ })
    .first()
    .click();
  await expect(findButton(page, OFFLINE_BANNER)).toBeVisible();

  const { clientId } = await pushOperation(company, 'warehouse', 'cancelTransferLines', {
    lineIds: [line.id],
  });
  const lines = [{ toolId: line.toolId, custodyOperationId: clientId }];
  await pushOperation(company, 'foreman', 'transferTools', { toType: 'person', toId: 'crew-2', lines });
  await page.context().setOffline(false);
  await expect(findButton(page, FAILURE_BANNER)).toBeVisible();

  await restartApp(page);
  await findButton(page, FAILURE_BANNER).click();
  await expect(findText(page, 'Changed by someone else')).toBeVisible();
  await expect(
    findText(page, /^Hammer drill: Already in transit.* By Fran Foreman · .*\d:\d\d/),
  ).toBeVisible();
  await findButton(page, 'Dismiss').click();
  await expect(findText(page, 'Everything is synced')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findText(page, 'No tools assigned to you')).toBeVisible();
  await expect(findButton(page, FAILURE_BANNER)).toHaveCount(0);
});

test('a role change keeps the open screen and its typed text', async ({ openPhone }) => {
  const company = await seedTestCompany(addBin);
  const [bin] = company.listRecords('bins');
  const page = await openPhone({ company, userId: 'foreman-2' });
  await openRoute(page, 'Bin', { binId: bin.id });
  const quantityField = page.getByRole('textbox', { name: 'Quantity' });
  await quantityField.fill('3');

  const payload = { userId: 'foreman-2', role: 'crew', isAdmin: false };
  expect(await pushOperation(company, 'manager', 'changeRole', payload)).toMatchObject({ status: 'applied' });
  // Only the rebuilt replica can contain this later take.
  await pushOperation(company, 'crew', 'takeStock', createTakePayload(bin, 1));
  await expect(findBalance(page)).toHaveText('9 ea');
  await expect(quantityField).toHaveValue('3');
});
