import { times } from 'es-toolkit/compat';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool } from '@/tests/support/testCompany';

import { expectStoredCustody } from './support/custody';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';

test('with no signal, Select all returns 205 tools, which one tap accepts', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    times(206, () => addTool(builder, { holderUserId: 'crew' })),
  );
  const [foreman, warehouse] = await Promise.all(
    ['foreman', 'warehouse'].map((userId) => openPhone({ company, userId })),
  );

  await openRoute(foreman, 'ToolList', { holderUserId: 'crew' });
  await findButton(foreman, 'Select').click();
  await findButton(foreman, 'Select all').click();
  await findToolCard(foreman, 'TL-1').getByRole('checkbox').uncheck();
  await expect(findText(foreman, '205 selected')).toBeVisible();
  await foreman.context().setOffline(true);
  await findButton(foreman, 'Return').click();
  await expect(findText(foreman, 'This takes tools from Alex Crew.')).toBeVisible();
  await findButton(foreman.getByRole('dialog'), 'Return').click();
  await expect(findText(foreman, 'Code 1 of 5')).toBeVisible();
  await foreman.context().setOffline(false);

  await expect(findText(warehouse, 'Pending returns · 205')).toBeVisible();
  await findButton(warehouse, 'Accept all').click();
  await expectStoredCustody(company, ['in_use crew', ...times(205, () => 'available main-warehouse')]);
  expect(await listStoredRecords(company, 'transfers')).toHaveLength(2);
});
