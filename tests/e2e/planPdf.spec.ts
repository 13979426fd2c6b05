import { PDFDocument, rgb } from 'pdf-lib';

import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';

import { chooseRowAction, openConsole, submitDialog, uploadFile } from './support/console';
import { findTextbox } from './support/fieldSteps';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

const [RED, GREEN, BLUE] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Returns a PDF of 36 × 24 inch pages, each with a square of one of `colors` in its center. */
async function createPlanPdf(colors) {
  const pdf = await PDFDocument.create();
  for (const color of colors) {
    const page = pdf.addPage([2592, 1728]);
    page.drawRectangle({ x: 1196, y: 764, width: 200, height: 200, color: rgb(...color) });
    page.drawText('PANEL LP-1', { x: 1196, y: 740, size: 9 });
  }
  return pdf.save();
}

async function expectSheetColor(phone, color) {
  const image = phone.getByRole('img', { name: 'Clinic 2' }).last();
  const readImage = () =>
    image.evaluate((element) => {
      if (!element.naturalWidth) return null;
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(element, -element.naturalWidth / 2, -element.naturalHeight / 2);
      const channels = [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      return { width: element.naturalWidth, color: channels.map((value) => value / 255) };
    });
  await expect.poll(readImage).toEqual({ width: 4096, color });
}

test('acceptance 24: a three-page PDF becomes sheets that open in the app, and a revision keeps their pins', async ({
  openPage,
  openPhone,
}) => {
  const company = await seedTestCompany();
  const [page, phone] = await Promise.all([
    openConsole(openPage, { company, userId: 'manager', path: '/#/projects/project' }),
    openPhone({ company, userId: 'foreman' }),
  ]);
  await findButton(page, 'Add a plan sheet').click();
  await uploadFile(page, 'Clinic.pdf', await createPlanPdf([RED, GREEN, BLUE]));
  await expect(findText(page, 'New sheets: 3 · Revisions: 0')).toBeVisible();
  await submitDialog(page);
  await expect
    .poll(() => listStoredRecords(company, 'planSheets'))
    .toMatchObject(Array(3).fill({ imageUrl: expect.any(String), width: 4096, height: 2731 }));

  await openRoute(phone, 'Project', { projectId: 'project' });
  await phone.getByRole('button', { name: 'Clinic 2' }).click();
  await expectSheetColor(phone, GREEN);
  await findButton(phone, 'Add a task at the center').click();
  await findTextbox(phone, 'Title').fill('Set floor box');
  await findButton(phone, 'Save').click();
  await expect.poll(() => listStoredRecords(company, 'tasks')).toHaveLength(1);
  const tasks = await listStoredRecords(company, 'tasks');

  await chooseRowAction(page, 'Clinic 2', 'New revision');
  await uploadFile(page, 'Addendum.pdf', await createPlanPdf([BLUE, RED]));
  await page.getByRole('checkbox', { name: 'Page 2' }).check();
  await submitDialog(page, { 'Revision date': '2026-03-04' });
  await expect(findText(phone, 'Revision of Mar 4, 2026')).toBeVisible();
  await expectSheetColor(phone, RED);
  await expect(findButton(phone, 'Set floor box, Open')).toBeVisible();
  expect(await listStoredRecords(company, 'tasks')).toEqual(tasks);

  await findText(phone, 'Revision of Mar 4, 2026').click();
  await phone.getByRole('radio', { name: 'Superseded' }).click();
  await expectSheetColor(phone, GREEN);
});
