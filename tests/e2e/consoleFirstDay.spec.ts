import { randomUUID } from 'node:crypto';

import execa from 'execa';
import writeExcelFile from 'write-excel-file/node';

import { getAddressId } from '@/domain/people/addresses';
import { readStoredRecord, waitForEmail } from '@/tests/support/emulator';

import { showImage } from './support/camera';
import {
  chooseOption,
  chooseRowAction,
  downloadWith,
  findRow,
  openConsole,
  openSection,
  submitDialog,
  uploadFile,
} from './support/console';
import { APP_URL, expect, findButton, findText, test } from './support/fixtures';

const DOTS_PER_INCH = 240;

/** Prints the PDF's first page and returns the part that the Avery 5160 label at `positionIndex` covers. */
async function renderLabel(pdfPath, positionIndex) {
  const inches = {
    x: 0.1875 + 2.75 * (positionIndex % 3),
    y: 0.5 + Math.floor(positionIndex / 3),
    W: 2.625,
    H: 1,
    r: 1,
  };
  const options = Object.entries(inches).flatMap(([name, value]) => [
    `-${name}`,
    String(value * DOTS_PER_INCH),
  ]);
  return (await execa('pdftoppm', ['-png', '-singlefile', ...options, pdfPath], { encoding: null })).stdout;
}

async function enterEmailedCode(page, email, emailCount, buttonName) {
  const [code] = (await waitForEmail(email, emailCount)).text.match(/\d{6}/);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await findButton(page, buttonName).click();
}

test('a new company goes from a spreadsheet to a tool handed over by its printed label', async ({
  openPage,
  openPhone,
}) => {
  const [ownerEmail, workerEmail] = [randomUUID(), randomUUID()].map((name) => `${name}@example.com`);
  const office = await openConsole(openPage);

  await test.step('create the company', async () => {
    await findButton(office, 'Create a company').click();
    await office.getByLabel('Company name').fill('Muñoz Electric');
    await office.getByLabel('Your name').fill('Olga Muñoz');
    await office.getByLabel('Email').fill(ownerEmail);
    await findButton(office, 'Send code').click();
    await enterEmailedCode(office, ownerEmail, 1, 'Create a company');
    await expect(findText(office, '0 of 4 done')).toBeVisible();
  });

  await test.step('import a workbook', async () => {
    const rows = [
      ['Our tools'],
      [],
      ['Asset #', 'Tool', 'Location'],
      ['007', 'Taladro inalámbrico', 'Main warehouse'],
      ['008', 'Band saw', 'Truck 2'],
      ['008', 'Level'],
    ];
    await office.getByRole('link', { name: /Import your tools/ }).click();
    await uploadFile(office, 'tools.xlsx', await writeExcelFile(rows).toBuffer());
    await expect(findRow(office, 'Refused')).toContainText(/^6.*“008” is already in row 5/);
    await expect(office.getByLabel('Truck 2')).toHaveValue('van');
    await findButton(office, 'Import 2 rows').click();
    await expect(findText(office, /^2 rows are saved/)).toBeVisible();
  });

  const toolLabel = await test.step('print labels on a partly used sheet', async () => {
    await office.getByRole('link', { name: 'Print labels' }).click();
    await findButton(office, 'Start at position 5').click();
    return renderLabel(await downloadWith(office, 'Download 2 labels as PDF'), 4);
  });

  const badge = await test.step('invite a worker, take the warehouse role and print the badge', async () => {
    await openSection(office, 'People');
    await findButton(office, 'Invite a person').click();
    await submitDialog(office, { Name: 'José Peña', Email: workerEmail }, 'Send invite');
    await chooseRowAction(office, 'Olga Muñoz', 'Change role');
    await chooseOption(office, 'Role', 'Warehouse');
    await submitDialog(office);
    await expect(findButton(office.getByRole('banner'), 'Saved')).toBeVisible();
    await office.getByLabel('Select José Peña').check();
    await office.getByRole('link', { name: 'Print badges' }).click();
    return renderLabel(await downloadWith(office, 'Download 1 label as PDF'), 0);
  });

  const invitePath = new URL((await waitForEmail(workerEmail)).text.match(/https:\S+/)[0]).pathname;
  const ownerSession = await readStoredRecord({}, 'signInAddresses', getAddressId(ownerEmail));
  const [owner, worker] = await Promise.all([
    openPhone({ company: ownerSession, userId: ownerSession.userId }),
    openPhone({ url: APP_URL + invitePath }),
  ]);
  await findButton(worker, 'Accept invite').click();
  await enterEmailedCode(worker, workerEmail, 2, 'Sign in');

  await owner.getByRole('tab', { name: 'Scan' }).click();
  await showImage(owner, toolLabel);
  await expect(owner.getByTestId('tool-summary')).toContainText('Taladro inalámbrico');
  await showImage(owner, badge);
  await findButton(owner, 'Transfer').click();
  await findButton(owner, 'Confirm transfer').click();
  await worker
    .getByRole('button', { name: /^Accept/ })
    .first()
    .click();

  await openSection(office, 'Tools');
  await expect(findRow(office, '007')).toContainText(/In use.*José Peña/);
});
