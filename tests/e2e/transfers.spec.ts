import { times } from 'es-toolkit/compat';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool, getLabelUrl, sendTools } from '@/tests/support/testCompany';

import { showLabel } from './support/camera';
import { expectStoredCustody, openInbox, rejectTool } from './support/custody';
import { openMenuItem } from './support/fieldSteps';
import { expect, findButton, findText, findToolCard, openRoute, restartApp, test } from './support/fixtures';
import { recordInteractions, scanToolsIntoList, scanWithHandheld } from './support/scanner';

test('acceptance 02: a transfer by badge scan puts the tool in transit and in the inbox', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => addTool(builder, { holderUserId: 'foreman' }));
  const [foreman, crew] = await Promise.all(
    ['foreman', 'crew'].map((userId) => openPhone({ company, userId })),
  );

  await findToolCard(foreman, 'TL-1').click();
  await findButton(foreman, 'Transfer').click();
  await showLabel(foreman, getLabelUrl('user', company.getRecord('users', 'crew')));
  await findButton(foreman, 'Confirm transfer').click();

  await expect(foreman.getByTestId('tool-summary')).toContainText('In transit');
  await openInbox(crew);
  await expect(findButton(crew, 'Accept: Drill 1')).toBeVisible();
  await expect(findButton(crew, 'Reject: Drill 1')).toBeVisible();
  await expectStoredCustody(company, ['in_transit foreman']);
});

test('acceptance 03: a rejection returns the tool to the foreman and notifies them', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) =>
    sendTools(builder, 'foreman', 'crew', [addTool(builder, { holderUserId: 'foreman' })]),
  );
  const [foreman, crew] = await Promise.all(
    ['foreman', 'crew'].map((userId) => openPhone({ company, userId })),
  );
  await expect(findToolCard(foreman, 'TL-1')).toContainText('In transit');

  await openInbox(crew);
  await findButton(crew, 'Reject: Drill 1').click();
  await findButton(crew, 'Reject tool').click();
  await expect(findText(crew, 'Choose a reason')).toBeVisible();
  await findButton(crew, 'Close').click();
  await rejectTool(crew, 'Drill 1', 'Not received');

  await expect(findText(crew, 'Nothing to accept')).toBeVisible();
  await expect(findToolCard(foreman, 'TL-1')).toHaveText('Drill 1TL-1');
  await expectStoredCustody(company, ['in_use foreman']);
  await openRoute(foreman, 'Notifications');
  await foreman.getByRole('button', { name: /Alex Crew rejected Drill 1/ }).click();
  await expect(findToolCard(foreman, 'TL-1')).toContainText(/Rejected.*Not received/);
});

test('five tools are handed over in two taps from Home, and accepted in one', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => times(5, () => addTool(builder)));
  const tools = company.listRecords('tools');
  const [foreman, crew] = await Promise.all(
    ['foreman', 'crew'].map((userId) => openPhone({ company, userId })),
  );
  const [readSenderInteractions, readReceiverInteractions] = await Promise.all(
    [foreman, crew].map(recordInteractions),
  );

  await foreman.getByRole('button', { name: /Hand tools over/ }).click();
  await scanToolsIntoList(foreman, tools.slice(0, 2));
  await showLabel(foreman, getLabelUrl('user', company.getRecord('users', 'crew')));
  await expect(findButton(foreman, 'To: Alex Crew')).toBeVisible();
  await scanToolsIntoList(foreman, tools.slice(2));
  await findButton(foreman, 'Confirm transfer').click();
  await findButton(crew, 'Accept all').click();

  await expectStoredCustody(
    company,
    times(5, () => 'in_use crew'),
  );
  expect(await readSenderInteractions()).toMatchObject({ tapCount: 2 });
  expect(await readReceiverInteractions()).toMatchObject({ tapCount: 1 });
});

test('a draft takes kits, found and picked tools, survives a restart, and its transfer can be undone', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.addRecord('kits', { id: 'kit', name: 'Rough-in kit', qrCode: builder.createLabelCode() });
    addTool(builder, { kitId: 'kit' });
    sendTools(builder, 'warehouse', 'crew', [addTool(builder, { kitId: 'kit' })]);
    addTool(builder, { status: 'missing' });
    addTool(builder);
  });
  const page = await openPhone({ company, userId: 'foreman' });
  await openRoute(page, 'Transfer');

  await scanWithHandheld(page, getLabelUrl('kit', company.getRecord('kits', 'kit')));
  await expect(findText(page, 'Drill 2 · TL-2').locator('..')).toContainText('Already in transit');
  await findButton(page, 'Pick from a list').click();
  await findToolCard(page.getByRole('dialog'), 'TL-4').click();
  await findButton(page, 'Done').click();

  await scanWithHandheld(page, 'TL-3');
  await findButton(page, 'Report found').click();
  await page.getByRole('button', { name: /: Choose…/ }).click();
  await page.getByRole('radio', { name: /Clinic/ }).click();
  await findButton(page, 'Report found').click();
  await expect(findToolCard(page, 'TL-3')).toBeVisible();
  await findButton(page, 'Undo').click();
  await expect(findToolCard(page, 'TL-3')).toBeHidden();
  const custodyBefore = [
    'available main-warehouse',
    'in_transit main-warehouse',
    'available jobsite',
    'available main-warehouse',
  ];
  await expectStoredCustody(company, custodyBefore);

  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await openRoute(page, 'Transfer', { toUserId: 'crew' });
  await findButton(page, 'Yes, include them').click();
  await findButton(page, 'To: Alex Crew').click();
  await page.getByRole('radio', { name: 'Van', exact: true }).click();
  await page.getByRole('radio', { name: /Van 2/ }).click();
  await findButton(page, 'Confirm transfer').click();
  await findButton(page.getByRole('status').filter({ hasText: '2 tools moved to Van 2' }), 'Undo').click();

  await expect
    .poll(async () =>
      (await listStoredRecords(company, 'transferLines')).filter(({ toId }) => toId === 'spare-van'),
    )
    .toMatchObject([{ state: 'cancelled' }, { state: 'cancelled' }]);
  await expectStoredCustody(company, custodyBefore);
});

test('crew return, cancel and ask; the warehouse checks off, checks in and hands over', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    const tools = times(2, () => addTool(builder, { holderUserId: 'crew' }));
    sendTools(builder, 'crew', 'main-warehouse', [tools[1]]);
  });
  const [crew, warehouse] = await Promise.all(
    ['crew', 'warehouse'].map((userId) => openPhone({ company, userId })),
  );

  await findToolCard(crew, 'TL-1').click();
  await findButton(crew, 'Return').click();
  await expect(findText(warehouse, 'Pending returns · 2')).toBeVisible();
  await openInbox(warehouse);
  await findButton(warehouse, 'Scan to check').click();
  await scanWithHandheld(warehouse, 'TL-1');
  await expect(findText(warehouse, '1 of 2 checked')).toBeVisible();
  await findButton(warehouse, 'Accept checked tools').click();
  await expectStoredCustody(company, ['available main-warehouse', 'in_transit crew']);

  await findButton(crew, 'Ask for this tool').click();
  await findButton(crew, 'Back').click();
  await openInbox(crew);
  await findButton(crew, 'Cancel').click();
  await findButton(crew, 'Cancel transfer').click();
  await expect(findButton(warehouse, 'Accept all')).toBeHidden();
  await expect(findText(warehouse, 'Requests to answer · 1')).toBeVisible();

  await openMenuItem(warehouse, 'Check in tools');
  await scanWithHandheld(warehouse, 'TL-2');
  await findButton(warehouse, 'To: Main warehouse').click();
  await warehouse.getByRole('radio', { name: /Tool crib/ }).click();
  await findButton(warehouse, 'Confirm check-in').click();
  await warehouse.getByRole('tab', { name: 'Home' }).click();
  await expect(findText(warehouse, 'Tools by status')).toBeVisible();
  await expect(findText(warehouse, /^Pending returns/)).toBeHidden();

  await openRoute(warehouse, 'Notifications');
  await warehouse.getByRole('button', { name: /Alex Crew is asking for Drill 1/ }).click();
  await findButton(warehouse, 'Send: Drill 1, Alex Crew').click();
  await findButton(crew, 'Accept all').click();
  await expectStoredCustody(company, ['in_use crew', 'available tool-crib']);
});

test('a tool left in a draft does not go to the next receiver without a question', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => times(2, () => addTool(builder)));
  const page = await openPhone({ company, userId: 'foreman' });
  async function startTransfer(assetNo, toUserId) {
    await page.getByRole('button', { name: /Hand tools over/ }).click();
    await scanWithHandheld(page, assetNo);
    await scanWithHandheld(page, getLabelUrl('user', company.getRecord('users', toUserId)));
  }

  await startTransfer('TL-1', 'crew');
  await findButton(page, 'Back').click();
  await startTransfer('TL-2', 'crew-2');
  await expect(page.getByRole('dialog')).toContainText(/to Alex Crew.*Drill 1\..*to Blake Crew/);
  await findButton(page, 'Leave it out').click();
  await findButton(page, 'Confirm transfer').click();
  await expectStoredCustody(company, ['available main-warehouse', 'in_transit main-warehouse']);
});
