import { times } from 'es-toolkit/compat';

import { seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { expectStoredCustody } from './support/custody';
import { openMenuItem } from './support/fieldSteps';
import { expect, findButton, findToolCard, openRoute, signInAs, test } from './support/fixtures';
import { scanWithHandheld } from './support/scanner';

test('the Tool card decides, cancels, undoes and checks in; a return from More can start over', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    const tools = times(4, () => addTool(builder));
    sendTools(builder, 'warehouse', 'foreman', tools.slice(0, 2));
    sendTools(builder, 'foreman', 'crew', [tools[2]]);
    sendTools(builder, 'foreman', 'spare-van', [tools[3]]);
    addTool(builder, { holderUserId: 'foreman' });
  });
  const toolIds = company.listRecords('tools').map((tool) => tool.id);
  const page = await openPhone({ company, userId: 'foreman' });
  const dialog = page.getByRole('dialog');
  const restoredCustody = times(3, () => 'available main-warehouse');

  async function pressCardAction(toolIndex, name) {
    await openRoute(page, 'Tool', { toolId: toolIds[toolIndex] });
    await findButton(page, name).click();
  }

  await pressCardAction(0, 'Accept');
  await expect(findButton(page, 'Return')).toBeVisible();
  await pressCardAction(1, 'Reject');
  await dialog.getByRole('radio', { name: 'Wrong tool' }).click();
  await findButton(dialog, 'Reject tool').click();
  await expect(dialog).toBeHidden();
  await pressCardAction(2, 'Cancel transfer');
  await findButton(dialog, 'Cancel transfer').click();
  await expect(dialog).toBeHidden();
  await pressCardAction(3, 'Undo transfer');
  await expectStoredCustody(company, ['in_use foreman', ...restoredCustody, 'in_use foreman']);

  // Neither an abandoned tool nor an abandoned destination reaches the next transfer.
  await findButton(page, 'Transfer').click();
  await expect(findToolCard(page, 'TL-4')).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  await openMenuItem(page, 'Return tools');
  await expect(findButton(page, 'To: Main warehouse')).toBeVisible();
  await expect(findToolCard(page, 'TL-4')).toBeHidden();
  await findButton(page, 'Back').click();
  await findButton(page, 'Transfer tools').click();
  await expect(findButton(page, 'To: Scan a badge or choose')).toBeVisible();

  for (const assetNo of ['TL-2', 'TL-3']) await scanWithHandheld(page, assetNo);
  await findButton(page, 'Clear the list').click();
  await expect(findToolCard(page, 'TL-2')).toBeHidden();
  await findButton(page.getByRole('status').filter({ hasText: 'List cleared' }), 'Undo').click();
  await expect(findToolCard(page, 'TL-2')).toBeVisible();
  await findButton(page, 'Back').click();

  await openMenuItem(page, 'Return tools');
  await findButton(dialog, 'Leave them out').click();
  await expect(findToolCard(page, 'TL-2')).toBeHidden();
  await scanWithHandheld(page, 'TL-5');
  await findButton(page, 'Confirm return').click();
  await expectStoredCustody(company, ['in_use foreman', ...restoredCustody, 'in_transit foreman']);

  await signInAs(page, company, 'warehouse');
  await pressCardAction(4, 'Check in');
  await dialog.getByRole('radio', { name: /Tool crib/ }).click();
  await expectStoredCustody(company, ['in_use foreman', ...restoredCustody, 'available tool-crib']);
});

test('a check-in asks and can be undone, and a question does not outlive its subject', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { id: 'held', holderUserId: 'crew' });
    sendTools(builder, 'warehouse', 'crew', [addTool(builder, { id: 'sent' })]);
  });
  const page = await openPhone({ company, userId: 'warehouse' });
  const dialog = page.getByRole('dialog');

  await openRoute(page, 'Tool', { toolId: 'held' });
  await findButton(page, 'Check in').click();
  await expect(dialog).toContainText('This takes it from Alex Crew');
  await findButton(dialog, 'Check in').click();
  await dialog.getByRole('radio', { name: /Tool crib/ }).click();
  await expectStoredCustody(company, ['available tool-crib', 'in_transit main-warehouse']);
  await findButton(page, 'Undo check-in').click();

  await openRoute(page, 'Tool', { toolId: 'sent' });
  await findButton(page, 'Cancel transfer').click();
  await expect(dialog).toBeVisible();
  await pushOperation(company, 'crew', 'acceptTransferLines', {
    lineIds: [company.getRecord('tools', 'sent').pendingLineId],
  });
  await expect(dialog).toBeHidden();
  await expectStoredCustody(company, ['in_use crew', 'in_use crew']);
});
