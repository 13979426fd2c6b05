import { countBy, range } from 'es-toolkit';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addSchedule } from '@/tests/support/inspections';
import { addTool } from '@/tests/support/testCompany';

import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';
import { recordInteractions, scanWithHandheld } from './support/scanner';

test('acceptance 19: with no signal, twenty harnesses are inspected and one fails, in at most 8 taps', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    for (const number of range(1, 21))
      addTool(builder, { name: `Harness ${number}`, category: 'Harnesses', holderUserId: 'crew' });
    addSchedule(builder, { firstDueDate: '2020-01-01' });
  });
  const tools = company.listRecords('tools');
  const [page, otherPage] = await Promise.all(
    ['warehouse', 'crew'].map((userId) => openPhone({ company, userId, permissions: [] })),
  );
  for (const phone of [page, otherPage]) await expect(findText(phone, 'Inspections due · 20')).toBeVisible();
  await page.context().setOffline(true);
  const readInteractions = await recordInteractions(page);

  await findButton(page, 'Inspect tools').click();
  for (const { assetNo } of tools) {
    await scanWithHandheld(page, assetNo);
    await expect(findToolCard(page, assetNo)).toBeVisible();
  }
  await findToolCard(page, 'TL-20').getByRole('radio', { name: 'Fail' }).click();
  await findButton(page, 'Review and save').click();
  await expect(findText(page, '19 passed · 1 failed')).toBeVisible();
  await findButton(page, 'Save 20 results').click();
  await expect(findText(page, 'Inspections due · 1')).toBeVisible();
  expect((await readInteractions()).tapCount).toBeLessThanOrEqual(8);

  await page.context().setOffline(false);
  await expect
    .poll(async () => countBy(await listStoredRecords(company, 'inspections'), ({ outcome }) => outcome))
    .toEqual({ pass: 19, fail: 1 });
  await expect(findText(otherPage, 'Inspections due · 1')).toBeVisible();
  await expect(otherPage.getByTestId('inspection-TL-20')).toContainText('Damaged');

  await openRoute(otherPage, 'Tool', { toolId: tools[0].id });
  await expect(otherPage.getByTestId('tool-schedule')).toContainText(/Every 6 months · Last passed .*Due /);
  await findButton(otherPage, 'Show results: Inspections').click();
  await expect(otherPage.getByTestId('inspection-result')).toContainText(/Recorded by Wes Warehouse.*Passed/);
});
