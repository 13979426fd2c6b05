import { seedSampleCompany } from '@/tests/support/emulator';

import { choosePhoto } from './support/choosePhoto';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, openRoute, test } from './support/fixtures';
import { installOutboxProbe, listSubmittedOperations } from './support/outboxProbe';
import { installScreenDriver } from './support/screenDriver';

/** Stops the page's photo encoding, and returns a function that resumes it. */
async function pauseEncoding(page) {
  const resume = await page.evaluateHandle(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const { promise, resolve } = Promise.withResolvers();
    HTMLCanvasElement.prototype.toBlob = function (onBlob, ...options) {
      void promise.then((isSuccessful) =>
        isSuccessful ? toBlob.call(this, onBlob, ...options) : onBlob(null),
      );
    };
    return resolve;
  });
  return (isSuccessful = true) => resume.evaluate((resolve, value) => resolve(value), isSuccessful);
}

/** Returns, by user, `[route, buttonName, expectedOperation]`. */
function listPhotoForms(company) {
  const toolId = company.listRecords('tools').find((tool) => tool.holderUserId === 'crew').id;
  const taskId = company.listRecords('tasks').find((task) => task.assigneeId === 'crew').id;
  return {
    warehouse: [
      [['RegisterTool'], 'Register', 'registerTool'],
      [['EditTool', { toolId }], 'Save', 'updateTool'],
    ],
    crew: [
      [['ReportTool', { toolId, status: 'damaged' }], 'Send report', 'reportDamaged'],
      [['AddCertification'], 'Submit for verification', 'submitCertification'],
      [['Conversation', { userId: 'foreman' }], 'Send', 'sendMessage'],
      [['Task', { taskId }], 'Complete', 'addTaskPhotos'],
    ],
  };
}

for (const userId of ['warehouse', 'crew']) {
  test(`${userId} forms that are submitted before the preview shows keep the photo`, async ({
    openPhone,
  }) => {
    const company = await seedSampleCompany();
    const page = await openPhone({ company, userId });
    const outboxProbe = await installOutboxProbe(page);
    const driver = await installScreenDriver(outboxProbe);
    for (const [route, buttonName, op] of listPhotoForms(company)[userId]) {
      await driver.evaluate((methods, target) => methods.openRoute(...target).then(methods.fillForm), route);
      if (op === 'sendMessage') await findButton(page, 'Add a photo').click();
      const resumeEncoding = await pauseEncoding(page);
      await choosePhoto(page);
      await findButton(page, buttonName).click();
      expect(await listSubmittedOperations(outboxProbe)).not.toContain(op);
      await resumeEncoding();
      await expect
        .poll(() => outboxProbe.evaluate((probe) => probe.listItems()))
        .toContainEqual(expect.objectContaining({ op, photos: [expect.anything()] }));
    }
  });
}

test('a form stays open when the photo that it waits for fails', async ({ openPhone }) => {
  const company = await seedSampleCompany();
  const page = await openPhone({ company, userId: 'warehouse' });
  const outboxProbe = await installOutboxProbe(page);
  await openRoute(page, 'EditTool', { toolId: company.listRecords('tools')[0].id });
  await findTextbox(page, 'Name').fill('Renamed');
  const resumeEncoding = await pauseEncoding(page);
  await choosePhoto(page);
  await findButton(page, 'Save').click();
  await resumeEncoding(false);
  await expect(page.getByRole('alert')).toContainText('photo');
  await expect(findButton(page, 'Save')).toBeEnabled();
  expect(await listSubmittedOperations(outboxProbe)).toEqual([]);
});
