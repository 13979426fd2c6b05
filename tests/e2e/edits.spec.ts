import { SAMPLE_NFC_TAGS } from '@/dev/services/sampleNfcTags';
import { decodeNdefUrl } from '@/dev/services/SimulatedNfcClient';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { expect, findButton, findText, openRoute, test } from './support/fixtures';
import { callNfc, prepareNfcTag, presentNfcTag } from './support/tags';

test('a form shows a change made while it was open, and saving again replaces it', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => addTool(builder, { id: 'drill' }));
  const page = await openPhone({ company, userId: 'warehouse' });
  await openRoute(page, 'EditTool', { toolId: 'drill' });
  await page.getByRole('textbox', { name: /name/i }).fill('Big drill');
  const changes = { name: 'Core drill', assetNo: 'TL-9' };
  await pushOperation(company, 'warehouse-2', 'updateTool', { toolId: 'drill', changes });
  await expect(findText(page, 'TL-9')).toBeVisible();

  await findButton(page, 'Save').click();
  await expect(findText(page, /changed to “Core drill”\s+By Val Warehouse/)).toBeVisible();
  await findButton(page, 'Save').click();
  await expect
    .poll(() => listStoredRecords(company, 'tools'))
    .toMatchObject([{ name: 'Big drill', assetNo: 'TL-9' }]);
});

test('an NFC tag with the link of another tool is rewritten only after a question', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => [addTool(builder), addTool(builder)]);
  const [otherTool, tool] = company.listRecords('tools');
  const tag = SAMPLE_NFC_TAGS.blank;
  const page = await openPhone({ company, userId: 'warehouse' });
  const readTagUrl = async () => decodeNdefUrl((await callNfc(page, 'getTag', tag.uid)).ndefBytes);
  await prepareNfcTag(page, tag, otherTool);
  await openRoute(page, 'WriteTag', { toolId: tool.id });
  await findButton(page, 'Write tag').click();
  await presentNfcTag(page, tag);
  await expect(findText(page, /already opens Drill 1 \(TL-1\)/)).toBeVisible();
  expect(await readTagUrl()).toBe(getLabelUrl('tool', otherTool));

  await findButton(page, 'Reuse this tag').click();
  await findButton(page.getByRole('dialog'), 'Write tag').click();
  await presentNfcTag(page, tag);
  await expect(findText(page, 'Tag written')).toBeVisible();
  expect(await readTagUrl()).toBe(getLabelUrl('tool', tool));
});
