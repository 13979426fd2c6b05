import { delay } from 'es-toolkit';

import { listStoredRecords, seedSampleCompany, seedTestCompany } from '@/tests/support/emulator';
import { addBin, addCertification } from '@/tests/support/fieldRecords';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { openConsole } from './support/console';
import { doubleTap, doubleTapAt } from './support/doubleTap';
import { chooseOption, findTextbox } from './support/fieldSteps';
import { expect, findButton, findToolCard, openRoute, test } from './support/fixtures';
import { installOutboxProbe, listSubmittedOperations } from './support/outboxProbe';

/** Opens a phone without signal. `expectDoubleTap` checks which operations a double tap on a control adds. */
async function openProbedPhone(openPhone, company, userId) {
  const page = await openPhone({ company, userId, hasTouch: true });
  const outboxProbe = await installOutboxProbe(page);
  async function expectDoubleTap(locator, expectedOperations, beforeSecondTap) {
    const previousOperations = await listSubmittedOperations(outboxProbe);
    await doubleTap(locator.first(), 300, beforeSecondTap);
    expect(await listSubmittedOperations(outboxProbe)).toEqual([
      ...previousOperations,
      ...expectedOperations,
    ]);
  }
  return { page, outboxProbe, expectDoubleTap };
}

/** Runs in the page. Scrolls the center of `element` to `targetY`, and returns the remaining distance. */
function scrollCenterToY(element, targetY) {
  let list = element;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  const { top, height } = element.getBoundingClientRect();
  list.scrollTop += top + height / 2 - targetY;
  return Math.abs(element.getBoundingClientRect().top + height / 2 - targetY);
}

test('a double tap accepts, removes, transfers and checks in once', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    for (const senderId of ['foreman', 'foreman-2', 'warehouse-2'])
      sendTools(builder, senderId, 'warehouse', [addTool(builder), addTool(builder), addTool(builder)]);
    for (const id of ['first', 'second', 'third', 'fourth']) addTool(builder, { id, name: id, assetNo: id });
    sendTools(builder, 'foreman', 'spare-van', [addTool(builder, { id: 'in-van' })]);
  });
  const { page, expectDoubleTap } = await openProbedPhone(openPhone, company, 'warehouse');

  await expectDoubleTap(findButton(page, /^Accept all/), ['acceptTransferLines']);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expectDoubleTap(findButton(page, /^Accept: /), ['acceptTransferLines']);

  await openRoute(page, 'Tool', { toolId: 'fourth' });
  await findButton(page, 'Transfer').click();
  await findButton(page, 'Choose where they go').click();
  await page.getByRole('radio', { name: 'Van', exact: true }).click();
  await page.getByRole('dialog').getByText('Van 2').click();
  await expectDoubleTap(findButton(page, /^Confirm transfer/), ['transferTools']);
  await expect(findButton(page, 'Undo transfer')).toBeVisible();

  await openRoute(page, 'Tool', { toolId: 'in-van' });
  await expectDoubleTap(findButton(page, 'Check in'), []);
  await expectDoubleTap(page.getByRole('radio', { name: 'Tool crib' }), ['checkInTools']);

  await openRoute(page, 'Transfer', { toolIds: ['first', 'second', 'third'], toUserId: 'crew' });
  await doubleTap(findButton(page, 'Remove first'));
  await expect(findToolCard(page, 'first')).toBeHidden();
  await expect(findButton(page, /^Remove /)).toHaveCount(2);
});

test('a double tap on a task’s sheet or form does not complete the task', async ({ openPhone }) => {
  const company = await seedSampleCompany();
  const task = company.listRecords('tasks').find(({ title }) => title === 'Feed the gym scoreboard');
  const { page, expectDoubleTap } = await openProbedPhone(openPhone, company, 'foreman');
  await openRoute(page, 'Task', { taskId: task.id });

  await findButton(page, 'Edit task').click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await expectDoubleTap(findButton(page, 'Save'), ['updateTask']);

  await findButton(page, 'Edit task').click();
  await chooseOption(page, 'Assignee', 'Casey Lindqvist');
  await expectDoubleTap(findButton(page, 'Save'), []);
  await expectDoubleTap(findButton(page, 'Assign anyway'), ['updateTask']);

  await expectDoubleTap(findButton(page, 'Block'), []);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expectDoubleTap(findButton(page, 'Block task'), ['blockTask']);
});

test('a double tap on Reject card does not verify the next card', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    for (const userId of ['crew', 'crew-2', 'foreman', 'foreman-2', 'warehouse'])
      addCertification(builder, userId, { state: 'pending' });
  });
  const { page, outboxProbe, expectDoubleTap } = await openProbedPhone(openPhone, company, 'manager');
  await openRoute(page, 'VerifyCertifications');
  await expectDoubleTap(findButton(page, 'Reject'), []);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await findButton(page, 'Reject card').click({ trial: true });
  const { x, y, width, height } = await findButton(page, 'Reject card').boundingBox();
  // The button's center is over the gap between a card's Reject and Approve.
  const point = { x: x + width * 0.75, y: y + height / 2 };

  await doubleTapAt(page, point, 300, async () => {
    await expect(page.getByRole('dialog')).toBeHidden();
    const distance = await findButton(page, 'Approve').nth(2).evaluate(scrollCenterToY, point.y);
    expect(distance).toBeLessThan(5);
  });
  expect(await listSubmittedOperations(outboxProbe)).toEqual(['rejectCertification']);
});

test('a double tap on Receive stock only opens the form, also when its second tap is delivered late', async ({
  openPhone,
}) => {
  const company = await seedSampleCompany();
  const { itemId } = company.listRecords('reorders').find(({ state }) => state === 'ordered');
  const { page, expectDoubleTap } = await openProbedPhone(openPhone, company, 'warehouse');
  await openRoute(page, 'Item', { itemId });
  await expectDoubleTap(findButton(page, 'Receive stock'), [], () => delay(1000));
  await expectDoubleTap(findButton(page, 'Receive'), ['receiveStock']);
});

test('a stepper counts both taps, and a switch and a sheet’s backdrop count one', async ({ openPhone }) => {
  const company = await seedTestCompany(addBin);
  const { page, expectDoubleTap } = await openProbedPhone(openPhone, company, 'crew');
  await openRoute(page, 'Settings');
  await expectDoubleTap(page.getByRole('switch'), ['updateProfile']);

  await openRoute(page, 'Bin', { binId: company.listRecords('bins')[0].id });
  await findTextbox(page, 'Quantity').fill('1');
  await doubleTap(findButton(page, 'One more'), 150);
  await expect(findTextbox(page, 'Quantity')).toHaveValue('3');
  await expectDoubleTap(findButton(page, /^Project:/), []);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double click in the console is one action, and still selects a word', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/places' });
  await page.getByRole('button', { name: /^Add/ }).first().dblclick({ delay: 100 });
  const nameField = page.getByRole('dialog').getByLabel('Name', { exact: true });
  await nameField.fill('Truck');
  await nameField.dblclick({ position: { x: 20, y: 15 } });
  await page.keyboard.type('Trailer');
  await findButton(page, 'Save').dblclick({ delay: 100 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(async () => (await listStoredRecords(company, 'places')).filter(({ name }) => name === 'Trailer'))
    .toHaveLength(1);
});
