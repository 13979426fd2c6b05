import { getSampleImage } from '@/functions/demo/sample/sampleValues';
import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addCertification, addPlanSheet, addTask } from '@/tests/support/fieldRecords';

import { choosePhoto } from './support/choosePhoto';
import {
  chooseOption,
  findTestId,
  findTextbox,
  openMenuItem,
  waitForPhotoDownload,
} from './support/fieldSteps';
import { expect, findButton, findText, openRoute, signInAs, test } from './support/fixtures';

function addSheetWithImage(company) {
  const { id, pendingPhotos } = addPlanSheet(company);
  const reference = { collection: 'planSheets', recordId: id, photoId: pendingPhotos[0].photoId };
  company.attachPhoto(reference, getSampleImage('E-101 Level 1 power', 'manager'));
  return id;
}

/** Returns the position of the pin's tip as fractions of the drawing on screen. */
async function getPinPosition(page, pin) {
  const [image, box] = [await findTestId(page, 'plan-image').boundingBox(), await pin.boundingBox()];
  return {
    x: (box.x + box.width / 2 - image.x) / image.width,
    y: (box.y + box.height - image.y) / image.height,
  };
}

/** Moves one finger along each of `paths`, given as `[startX, endX]`, at the height `y`. */
async function dragFingers(page, y, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      y,
      x: startX + ((endX - startX) * step) / 10,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 08: assigning to someone with an expired card warns before saving', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    addCertification(builder, 'crew', { type: 'Aerial Lift', expiresOn: '2020-01-31' });
    addTask(builder, { requiredCertTypes: ['Aerial Lift'] });
  });
  const [{ id: taskId }] = company.listRecords('tasks');
  const page = await openPhone({ company, userId: 'foreman' });
  await expect(findText(page, 'Aerial Lift · Expired')).toBeVisible();

  await openRoute(page, 'Task', { taskId });
  await findButton(page, 'Edit task').click();
  await chooseOption(page, 'Assignee', 'Alex Crew');
  await findButton(page, 'Save').click();

  const warning = page.getByRole('dialog', { name: 'Alex Crew lacks a valid card' });
  await expect(warning).toContainText('Aerial Lift: expired');
  expect(await readStoredRecord(company, 'tasks', taskId)).toMatchObject({ assigneeId: null });
  await findButton(warning, 'Assign anyway').click();
  await expect.poll(() => readStoredRecord(company, 'tasks', taskId)).toMatchObject({ assigneeId: 'crew' });
});

test('acceptance 09: blocking a task needs a reason, which is then visible', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => addTask(builder, { assigneeId: 'crew' }));
  const page = await openPhone({ company, userId: 'crew' });
  await page.getByRole('button', { name: 'Mount panel' }).click();

  await findButton(page, 'Block').click();
  await findButton(page, 'Block task').click();
  await expect(findText(page, 'Choose a reason')).toBeVisible();
  await expect(findText(page, 'Blocked')).toHaveCount(0);

  await page.getByRole('radio', { name: 'No access' }).click();
  await findTextbox(page, 'Note').fill('Room is locked');
  await findButton(page, 'Block task').click();
  await expect(findText(page, 'Blocked')).toBeVisible();
  await expect(findText(page, 'No access: Room is locked')).toBeVisible();
  await expect.poll(() => listStoredRecords(company, 'tasks')).toMatchObject([{ status: 'blocked' }]);
});

test('a long press adds a pin, which stays on its spot through pinch and pan', async ({ openPhone }) => {
  const company = await seedTestCompany(addSheetWithImage);
  const page = await openPhone({
    company,
    userId: 'foreman',
    hasTouch: true,
    timezoneId: 'Pacific/Kiritimati',
  });
  await openMenuItem(page, 'Projects and plans');
  await page.getByRole('button', { name: 'Clinic fit-out' }).click();
  await page.getByRole('button', { name: 'Level 1' }).click();
  await expect(findText(page, 'No tasks on this sheet')).toBeVisible();

  const image = findTestId(page, 'plan-image');
  await (await image.elementHandle()).waitForElementState('stable');
  const fitted = await image.boundingBox();
  await page.mouse.move(fitted.x + 0.4 * fitted.width, fitted.y + 0.7 * fitted.height);
  await page.mouse.down();
  await expect(findTextbox(page, 'Title')).toBeVisible();
  await page.mouse.up();
  await findTextbox(page, 'Title').fill('Set floor box');
  await page.getByLabel('Due date').fill('2090-01-01');
  await findButton(page, 'Save').click();

  const pin = findButton(page, 'Set floor box, Open');
  const expectedPosition = { x: expect.closeTo(0.4, 2), y: expect.closeTo(0.7, 2) };
  await expect
    .poll(() => listStoredRecords(company, 'tasks'))
    .toMatchObject([{ ...expectedPosition, dueDate: '2090-01-01' }]);
  await expect.poll(() => getPinPosition(page, pin)).toEqual(expectedPosition);

  const centerY = fitted.y + fitted.height / 2;
  await dragFingers(page, centerY, [
    [165, 45],
    [225, 345],
  ]);
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * fitted.width);
  const zoomed = await image.boundingBox();
  await dragFingers(page, centerY, [[200, 320]]);
  await expect.poll(async () => (await image.boundingBox()).x).toBeGreaterThan(zoomed.x + 60);
  await expect.poll(() => getPinPosition(page, pin)).toEqual(expectedPosition);

  await findButton(page, 'Task list · 1').click();
  await expect(findText(page, 'Due Jan 1, 2090 · Unassigned')).toBeVisible();
});

test('my task and its sheet work offline', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    addTask(builder, { sheetId: addSheetWithImage(builder), assigneeId: 'crew' });
  });
  const page = await openPhone();
  await Promise.all([waitForPhotoDownload(page, 'planSheets'), signInAs(page, company, 'crew')]);
  await page.context().setOffline(true);

  await openRoute(page, 'PlanSheet', { sheetId: company.listRecords('planSheets')[0].id });
  await expect(page.getByRole('img', { name: 'Level 1' })).toHaveJSProperty('naturalWidth', 1600);
  await findButton(page, 'Mount panel, Open').click();
  await findButton(page, 'Start').click();
  await findTextbox(page, 'Add a comment').fill('Panel is up');
  await findButton(page, 'Post comment').click();
  await choosePhoto(page);
  await expect(findText(page, 'Photo pending')).toBeVisible();
  await findButton(page, 'Complete').click();

  await page.context().setOffline(false);
  await expect
    .poll(() => listStoredRecords(company, 'tasks'))
    .toMatchObject([{ status: 'done', photoUrls: [expect.any(String)] }]);
  expect(await listStoredRecords(company, 'comments')).toMatchObject([
    { userId: 'crew', body: 'Panel is up' },
  ]);
});
