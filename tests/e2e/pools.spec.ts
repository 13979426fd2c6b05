import { countBy } from 'es-toolkit';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addPool } from '@/tests/support/pools';
import { getLabelUrl } from '@/tests/support/testCompany';

import { openInbox, rejectTool } from './support/custody';
import { expect, findButton, findText, openRoute, signInAs, test } from './support/fixtures';
import { scanWithHandheld } from './support/scanner';

function expectStoredUnits(company, expectedCounts) {
  return expect
    .poll(async () =>
      countBy(await listStoredRecords(company, 'tools'), (tool) => tool.holderUserId ?? tool.status),
    )
    .toEqual(expectedCounts);
}

test('acceptance 18: two offline phones each issue 6 of 40 cords; both succeed, and 28 remain', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => addPool(builder, 40));
  const [pool] = company.listRecords('pools');
  const phones = await Promise.all(
    ['warehouse', 'foreman'].map((userId) => openPhone({ company, userId, permissions: [] })),
  );
  // One phone scans the shelf label, and the other the old label of a cord.
  const labels = [getLabelUrl('pool', pool), getLabelUrl('tool', company.listRecords('tools')[0])];
  for (const [index, page] of phones.entries()) {
    // A browser fetches the icon font on first use, whereas a phone has it installed.
    await openRoute(page, 'ToolList', { placeId: 'main-warehouse' });
    await expect(findText(page, '40 × Extension cord')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    await openRoute(page, 'Transfer', { toUserId: ['crew', 'crew-2'][index] });
    await page.context().setOffline(true);
    await expect(findText(page, 'Offline')).toBeVisible();
    await scanWithHandheld(page, labels[index]);
    await findButton(page, 'One more').click({ clickCount: 5 });
    await findButton(page, 'Add 6').click();
    await expect(findText(page, '6 × Extension cord').last()).toBeVisible();
    await findButton(page, 'Confirm transfer').click();
    await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  }
  await Promise.all(phones.map((page) => page.context().setOffline(false)));
  await expectStoredUnits(company, { available: 28, in_transit: 12 });
  expect(
    (await listStoredRecords(company, 'operationResults')).flatMap((result) => result.rejectedLines),
  ).toEqual([]);
  for (const page of phones) {
    await openRoute(page, 'Pool', { poolId: pool.id });
    await expect(findText(page, '28 of 40 available')).toBeVisible();
  }

  const [page] = phones;
  await signInAs(page, company, 'crew');
  await openInbox(page);
  await findButton(page, 'Accept: 6 × Extension cord').click();
  await findButton(page, 'One fewer').click();
  await findButton(page, 'Accept 5').click();
  await rejectTool(page, '1 × Extension cord', 'Not received');
  await expectStoredUnits(company, { available: 29, in_transit: 6, crew: 5 });
});
