import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/time';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { createSigningPayload } from '@/tests/support/signatures';
import { addTool, getLabelUrl, sendTools } from '@/tests/support/testCompany';

import { chooseRowAction, openConsole, submitDialog } from './support/console';
import { expectStoredCustody } from './support/custody';
import { expect, findButton, findText, findToolCard, openRoute, restartApp, test } from './support/fixtures';
import { recordInteractions, scanWithHandheld } from './support/scanner';
import { drawSignature } from './support/signatures';

function scanBadge(page, company, userId) {
  return scanWithHandheld(page, getLabelUrl('user', company.getRecord('users', userId)));
}

test('the office adds a worker by name alone, and opens their badge for printing', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/people' });

  await findButton(page, 'Invite a person').click();
  await submitDialog(page, { Name: 'Tomás Vega' }, 'Add by name');
  await expect
    .poll(async () => (await listStoredRecords(company, 'users')).filter((user) => !user.hasSignedIn))
    .toMatchObject([{ displayName: 'Tomás Vega' }]);
  await chooseRowAction(page, 'Tomás Vega', 'Print badge');

  await expect(findButton(page, 'Download 1 label as PDF')).toBeVisible();
});

test('acceptance 15: with no signal, a worker with no phone signs for two tools and rejects a third', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.addUser({
      id: 'worker',
      displayName: 'Tomás Vega',
      role: 'crew',
      locale: 'es',
      hasSignedIn: false,
    });
    const tools = range(4).map(() => addTool(builder));
    builder.now -= 60 * DAY_MS;
    const oldLines = sendTools(builder, 'warehouse', 'worker', [tools[3]]);
    builder.runOperation('warehouse', 'signTransferLines', createSigningPayload('worker', oldLines));
    builder.now += 60 * DAY_MS;
  });
  const toolIds = company.listRecords('tools').map((tool) => tool.id);
  const page = await openPhone({ company, userId: 'foreman', permissions: [] });
  await openRoute(page, 'Transfer', { toolIds: toolIds.slice(0, 3), toUserId: 'worker' });
  await expect(findToolCard(page, 'TL-3')).toBeVisible();
  await page.context().setOffline(true);

  await findButton(page, 'Confirm transfer').click();
  await findButton(page, 'Rechazar: Drill 3').click();
  await page.getByRole('radio', { name: /dañada/ }).click();
  await findButton(page, 'Rechazar herramienta').click();
  await findButton(page, 'Aceptar 2, rechazar 1').click();
  await expect(findText(page, 'Primero firma en el recuadro.')).toBeVisible();
  await drawSignature(page);
  await findButton(page, 'Aceptar 2, rechazar 1').click();
  await expect(findText(page, /^Tomás Vega signed/)).toBeVisible();
  await openRoute(page, 'Tool', { toolId: toolIds[0] });
  await expect(findText(page, 'Signed on Fran Foreman’s phone')).toBeVisible();

  await page.context().setOffline(false);
  await expectStoredCustody(company, [
    'in_use worker',
    'in_use worker',
    'damaged main-warehouse',
    'in_use worker',
  ]);
  expect(await listStoredRecords(company, 'signatures')).toHaveLength(2);

  await openRoute(page, 'Tool', { toolId: toolIds[3] });
  await findButton(page, 'Show older history').click();
  await findButton(page, 'See signature').click();
  await expect(page.getByRole('img', { name: 'Signature of Tomás Vega' })).toBeVisible();
});

test('acceptance 16: ten people take and return tools at the counter in at most ten taps', async ({
  openPhone,
}) => {
  const userIds = range(10).map((index) => `worker-${index}`);
  const company = await seedTestCompany((builder) => {
    for (const id of userIds) {
      builder.addUser({ id, displayName: id, role: 'crew' });
      addTool(builder, { holderUserId: id });
      addTool(builder);
    }
  });
  const page = await openPhone({ company, userId: 'warehouse', permissions: [] });
  const listInteractions = await recordInteractions(page);

  await page.getByRole('button', { name: /^Counter/ }).click();
  for (const [index, userId] of userIds.entries()) {
    await scanBadge(page, company, userId);
    for (const offset of [1, 2, 1]) await scanWithHandheld(page, `TL-${2 * index + offset}`);
  }
  await findButton(page, 'Done').click();

  await expectStoredCustody(
    company,
    userIds.flatMap(() => ['available main-warehouse', 'in_transit main-warehouse']),
  );
  const lines = (await listStoredRecords(company, 'transferLines')).filter(
    ({ state }) => state === 'pending',
  );
  expect(
    lines.map(({ toId, toolId }) => `${toId} ${company.getRecord('tools', toolId).assetNo}`).sort(),
  ).toEqual(userIds.map((userId, index) => `${userId} TL-${2 * index + 2}`));
  expect((await listInteractions()).tapCount).toBe(2);
});

test('the counter keeps its list through a restart, and Undo reverses both directions', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { holderUserId: 'crew' });
    addTool(builder);
    sendTools(builder, 'warehouse', 'crew', [addTool(builder)]);
  });
  const page = await openPhone({ company, userId: 'warehouse', permissions: [] });
  await openRoute(page, 'Counter');
  await scanWithHandheld(page, 'TL-2');
  await scanBadge(page, company, 'crew');
  await scanWithHandheld(page, 'TL-1');
  await scanWithHandheld(page, 'TL-3');
  await scanBadge(page, company, 'crew');
  await expect(findText(page, 'Coming in · 2')).toBeVisible();

  await restartApp(page);
  await page.getByRole('button', { name: /^Counter/ }).click();
  await findButton(page, 'Done').click();
  await expect(findText(page, /^Alex Crew · 2 in · 1 out/)).toBeVisible();
  await findButton(page, 'Undo').click();

  await expect.poll(() => listStoredRecords(company, 'transferLines')).toHaveLength(4);
  await expectStoredCustody(company, [
    'in_use crew',
    'available main-warehouse',
    'in_transit main-warehouse',
  ]);
});
