import { times } from 'es-toolkit/compat';

import { formatHandoverCodes } from '@/domain/custody/handoverCode';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { showImage, showLabel } from './support/camera';
import { expectStoredCustody, openInbox, rejectTool } from './support/custody';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';

for (const [firstPhone, toolCount] of [
  ['receiver', 3],
  ['sender', 50],
]) {
  test(`${toolCount} tools change hands with no signal, and the ${firstPhone} syncs first`, async ({
    openPhone,
  }) => {
    const company = await seedTestCompany((builder) =>
      times(toolCount, () => addTool(builder, { holderUserId: 'crew' })),
    );
    const toolIds = company.listRecords('tools').map((tool) => tool.id);
    const [sender, receiver] = await Promise.all([
      openPhone({ company, userId: 'crew', permissions: [] }),
      openPhone({ company, userId: 'foreman' }),
    ]);
    await openRoute(sender, 'Transfer', { toolIds, toUserId: 'foreman' });
    await Promise.all([sender, receiver].map((page) => page.context().setOffline(true)));

    await expect(findText(sender, 'Offline')).toBeVisible();
    await findButton(sender, 'Confirm transfer').click();
    await receiver.getByRole('tab', { name: 'Scan' }).click();
    await showImage(receiver, await sender.getByRole('img', { name: /QR code/ }).screenshot());
    await rejectTool(receiver, 'Drill 1', 'Wrong tool');
    await findButton(receiver, 'Accept all').click();
    await findButton(receiver, 'Done').click();
    await expect(findText(receiver, "Waiting for Alex Crew's phone")).toBeVisible();
    await openRoute(receiver, 'Tool', { toolId: toolIds[1] });
    await expect(receiver.getByTestId('tool-summary')).toBeVisible();

    if (firstPhone === 'receiver') {
      await receiver.context().setOffline(false);
      await expect.poll(() => listStoredRecords(company, 'deferredDecisions')).toHaveLength(2);
      await expectStoredCustody(
        company,
        times(toolCount, () => 'in_use crew'),
      );
    } else {
      await sender.context().setOffline(false);
      await expectStoredCustody(
        company,
        times(toolCount, () => 'in_transit crew'),
      );
    }
    await expect(findText(receiver, "Waiting for Alex Crew's phone")).toBeVisible();
    await expect(findButton(receiver, 'Transfer')).toBeHidden();
    await Promise.all([sender, receiver].map((page) => page.context().setOffline(false)));

    await expectStoredCustody(
      company,
      times(toolCount, (index) => (index === 0 ? 'in_use crew' : 'in_use foreman')),
    );
    await expect(findButton(receiver, 'Transfer')).toBeVisible();
    await expect(findText(receiver, "Waiting for Alex Crew's phone")).toBeHidden();
    await expect(findText(sender, 'Nothing left to hand over')).toBeVisible();
  });
}

test('a misdirected, replayed or forged code changes nothing', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    sendTools(builder, 'foreman', 'crew-2', [addTool(builder)]);
    const [line] = sendTools(builder, 'foreman', 'crew', [addTool(builder)]);
    builder.runOperation('crew', 'rejectTransferLines', { lineIds: [line.id], reasonCode: 'not_needed' });
  });
  const [lineToColleague, rejectedLine] = company.listRecords('transferLines');
  const page = await openPhone({ company, userId: 'crew' });
  const showCode = (line) => showLabel(page, formatHandoverCodes(company, [line])[0]);
  await openInbox(page);
  await findButton(page, 'Scan a transfer code').click();

  await showCode(lineToColleague);
  await expect(findText(page, 'This transfer is for someone else.')).toBeVisible();

  for (const [line, assetNo, expectedState] of [
    [rejectedLine, 'TL-2', 'Rejected'],
    [{ ...lineToColleague, toId: 'crew' }, 'TL-1', 'Pending'],
  ]) {
    await showCode(line);
    await expect(findToolCard(page, assetNo)).toContainText(expectedState);
    await expect(page.getByRole('button', { name: /^Accept/ })).toHaveCount(0);
    await showImage(page, null);
    await findButton(page, 'Back').click();
  }

  await showCode({ ...rejectedLine, clientId: 'invented' });
  await findButton(page, 'Accept all').click();
  await expect.poll(() => listStoredRecords(company, 'deferredDecisions')).toHaveLength(1);
  await expectStoredCustody(company, ['in_transit main-warehouse', 'available main-warehouse']);
});

test('a return over a link that passes no data opens its code, which the warehouse accepts', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => addTool(builder, { holderUserId: 'crew' }));
  const [crew, warehouse] = await Promise.all(
    ['crew', 'warehouse'].map((userId) => openPhone({ company, userId })),
  );
  let restoreLink;
  const linkRecovery = new Promise((resolve) => (restoreLink = resolve));
  await crew.route('**/pushOperations', (route) => linkRecovery.then(() => route.continue()));

  await findToolCard(crew, 'TL-1').click();
  await findButton(crew, 'Return').click();
  await expect(
    findText(crew, '1 tool for Main warehouse · Saved on this device, not sent yet'),
  ).toBeVisible();
  await warehouse.getByRole('tab', { name: 'Scan' }).click();
  await showImage(warehouse, await crew.getByRole('img', { name: /QR code/ }).screenshot());
  await findButton(warehouse, 'Accept all').click();
  await expect.poll(() => listStoredRecords(company, 'deferredDecisions')).toHaveLength(1);

  restoreLink();
  await expectStoredCustody(company, ['available main-warehouse']);
});
