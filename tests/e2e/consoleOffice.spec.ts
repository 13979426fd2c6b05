import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { PNG } from 'pngjs';

import { DAY_MS } from '@/domain/time';
import { listStoredRecords, readStoredRecord, seedTestCompany, waitForEmail } from '@/tests/support/emulator';
import { addBin, addCertification } from '@/tests/support/fieldRecords';
import { pushOperation } from '@/tests/support/serverOperations';
import { createTestEmail } from '@/tests/support/signInServer';
import { addTool, sendTools } from '@/tests/support/testCompany';

import {
  chooseOption,
  chooseRowAction,
  CONSOLE_URL,
  downloadWith,
  findRow,
  openConsole,
  openSection,
  submitDialog,
  uploadFile,
} from './support/console';
import { expect, findButton, findText, test } from './support/fixtures';

async function expectStored(company, collection, fields) {
  await expect
    .poll(() => listStoredRecords(company, collection))
    .toContainEqual(expect.objectContaining(fields));
}

test('the office manages people, and recovers tools from someone who has left', async ({ openPage }) => {
  const email = createTestEmail();
  const company = await seedTestCompany((builder) => {
    addTool(builder, { holderUserId: 'crew' });
    builder.addEmailAddress('foreman', `${randomUUID()}@example.com`);
    for (const id of ['Pat', 'Kim'])
      builder.addUser({ id, displayName: id, role: 'crew', status: 'pending' });
  });
  const page = await openConsole(openPage, {
    company,
    userId: 'manager',
    path: '/#/people',
    viewport: { width: 1280, height: 1000 },
  });

  await chooseRowAction(page, 'Pat', 'Approve');
  await chooseOption(page, 'Role', 'Foreman');
  await submitDialog(page, {}, 'Approve');
  await chooseRowAction(page, 'Blake Crew', 'Edit name, email or phone');
  await submitDialog(page, { Name: 'Blake Roy', Email: email });
  await chooseRowAction(page, 'Blake Roy', 'Send invite');
  for (const [name, action] of [
    ['Kim', 'Decline'],
    ['Fran Foreman', 'Sign out a lost phone'],
    ['Alex Crew', 'Disable'],
  ]) {
    await chooseRowAction(page, name, action);
    await submitDialog(page, {}, action);
  }
  await page.getByRole('link', { name: 'Review' }).click();
  await expect(findRow(page, 'Drill 1')).toContainText('Alex Crew');
  await expectStored(company, 'users', { id: 'crew', status: 'disabled' });
  await page.goBack();
  await chooseRowAction(page, 'Alex Crew', 'Enable again');

  await expectStored(company, 'users', { id: 'crew', status: 'active' });
  await expectStored(company, 'users', { id: 'Pat', status: 'active', role: 'foreman' });
  await expectStored(company, 'users', { id: 'foreman', sessionVersion: 2 });
  expect(await readStoredRecord(company, 'users', 'Kim')).toBeUndefined();
  expect((await waitForEmail(email)).text).toContain('/invite/');
});

test('the console names side effects, and reports success only once the server has the change', async ({
  openPage,
}) => {
  const email = createTestEmail();
  await seedTestCompany((builder) => builder.addEmailAddress('crew', email));
  const company = await seedTestCompany((builder) => builder.addEmailAddress('crew', createTestEmail()));
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/people' });

  // The refusal comes after the toast has said that the invite is only saved.
  const savedText = findText(page, /Saved on this device/);
  await page.route('**/pushOperations', (route) => savedText.waitFor().then(() => route.continue()), {
    times: 1,
  });
  await findButton(page, 'Invite a person').click();
  await submitDialog(page, { Name: 'Pat Lee', Email: email }, 'Send invite');
  await expect(findText(page, /already belongs to someone else/)).toBeVisible();
  expect(await findText(page, /on its way/).count()).toBe(0);

  await chooseRowAction(page, 'Alex Crew', 'Change role');
  await chooseOption(page, 'Role', 'Manager');
  await expect(page.getByRole('dialog')).toContainText('Nobody will be responsible for Van 1.');
  await submitDialog(page);

  await page.context().setOffline(true);
  await chooseRowAction(page, 'Alex Crew', 'Disable');
  await submitDialog(page, {}, 'Disable');
  await expect(
    findText(page, 'Alex Crew may still have access · Saved on this device, not sent yet'),
  ).toBeVisible();
});

test('the office creates and edits records and settings', async ({ openPage }) => {
  const company = await seedTestCompany((builder) => builder.addJoinCode());
  const page = await openConsole(openPage, { company, userId: 'manager' });
  async function startAdding(sectionName, buttonName) {
    await openSection(page, sectionName);
    await findButton(page, buttonName).click();
  }

  await startAdding('Places', 'Add a place');
  await chooseOption(page, 'Responsible (optional)', 'Blake Crew');
  await page.getByLabel('Name', { exact: true }).fill('van 1');
  await findButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already a place named van 1');
  await findButton(page, 'Cancel').click();
  await findButton(page, 'Keep editing').click();
  await page.goBack();
  await findButton(page, 'Keep editing').click();
  await submitDialog(page, { Name: 'Van 3' });
  await startAdding('Tools', 'Add a tool');
  await submitDialog(page, { Name: 'Drill' });
  await chooseRowAction(page, 'TL-0001', 'Edit');
  await submitDialog(page, { 'Serial number (optional)': 'S-1' });
  await startAdding('Kits', 'Add a kit');
  await chooseOption(page, 'Tools', 'Drill');
  await submitDialog(page, { Name: 'Rough-in' });
  await startAdding('Materials', 'Add an item');
  await submitDialog(page, { Name: 'Wire', SKU: 'W-12', Minimum: '2,5' });
  await chooseRowAction(page, 'Wire', 'Add a bin');
  await chooseOption(page, 'Place', 'Tool crib');
  await submitDialog(page, { 'Quantity in it now': '40' });
  await startAdding('Jobs', 'Add a job');
  await submitDialog(page, { Name: 'School' });
  await page.getByRole('link', { name: 'School' }).click();
  await page.getByRole('tab', { name: 'Plans' }).click();
  await findButton(page, 'Add a plan sheet').click();
  await uploadFile(page, 'Level 2.png', PNG.sync.write(new PNG({ width: 8192, height: 200 })));
  await submitDialog(page);
  await expect(page.getByRole('img', { name: 'Level 2' })).toBeVisible();
  await startAdding('Settings', 'Add a type');
  await submitDialog(page, { Name: 'Forklift' });
  await page.getByRole('switch', { name: 'Record where tools are seen' }).click();
  await findButton(page, 'Replace code').click();
  await submitDialog(page, {}, 'Replace code');

  await expectStored(company, 'companySecrets', {
    joinCode: expect.not.stringMatching(company.listRecords('companySecrets')[0].joinCode),
  });
  await expectStored(company, 'places', { name: 'Van 3', type: 'van', responsibleUserId: 'crew-2' });
  await expectStored(company, 'tools', { name: 'Drill', serialNumber: 'S-1', kitId: expect.any(String) });
  await expectStored(company, 'items', { sku: 'W-12', minQty: 2.5 });
  await expectStored(company, 'bins', { placeId: 'tool-crib', balance: 40 });
  await expectStored(company, 'planSheets', {
    title: 'Level 2',
    width: 4096,
    height: 100,
    imageUrl: expect.any(String),
  });
  expect(await readStoredRecord(company, 'companies', company.companyId)).toMatchObject({
    locationCaptureEnabled: true,
    certificationTypes: ['OSHA 10', 'Aerial Lift', 'Forklift'],
  });
});

test('each dashboard figure opens its list, and exports reach past the replica', async ({ openPage }) => {
  const company = await seedTestCompany((builder) => {
    builder.now -= 60 * DAY_MS;
    sendTools(builder, 'warehouse', 'spare-van', [addTool(builder)]);
    sendTools(builder, 'warehouse', 'crew', [addTool(builder)]);
    addBin(builder, { name: 'Tape', balance: 9 });
    addBin(builder, { name: 'Wire', balance: 1, minQty: 5 });
    addCertification(builder, 'crew', { expiresOn: '2020-01-01' });
    addCertification(builder, 'foreman');
  });
  const page = await openConsole(openPage, { company, userId: 'manager' });

  for (const [linkName, rowText] of Object.entries({
    '1 Transfer waiting over a day': 'Drill 2',
    '1 Item to order': 'Wire',
    '1 Card expired or due soon': 'Alex Crew',
    'In transit 1': 'Drill 2',
    'Van 2 1': 'Drill 1',
  })) {
    await openSection(page, 'Dashboard');
    await page.getByRole('link', { name: linkName }).click();
    await expect(page.getByRole('row').filter({ hasNotText: /^Total/ })).toHaveText([
      /./,
      new RegExp(rowText),
    ]);
  }
  await chooseRowAction(page, 'TL-1', 'Tool history');
  await expect(findRow(page, 'Transferred')).toBeVisible();
  await findButton(page, 'Other file types').click();
  expect(await readFile(await downloadWith(page, 'Export CSV', 'menuitem'), 'utf8')).toContain(
    'TL-1,Transferred,Wes Warehouse,,Van 2',
  );
  await openSection(page, 'Reports');
  const files = unzipSync(await readFile(await downloadWith(page, 'Download ZIP')));
  expect(JSON.parse(strFromU8(files['json/transfers.json']))).toHaveLength(2);
});

test('a table sorts and searches by a name that someone else changes', async ({ openPage }) => {
  const company = await seedTestCompany((builder) => {
    for (const holderUserId of ['crew', 'crew-2']) addTool(builder, { holderUserId });
  });
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/reports/holders' });
  await expect(page.getByRole('row')).toHaveText([/./, /Alex Crew/, /Blake Crew/]);
  await page.getByLabel('Search', { exact: true }).fill('blake');
  await expect(page.getByRole('row')).toHaveText([/./, /Blake Crew/]);

  await pushOperation(company, 'manager', 'renameUser', { userId: 'crew', displayName: 'Zoe Blake' });

  await expect(page.getByRole('row')).toHaveText([/./, /Blake Crew/, /Zoe Blake/]);
});

test('warehouse staff import offline and correct the columns, in one tab at a time', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'warehouse', path: '/#/import?type=items' });
  await expect(page.getByRole('navigation')).not.toContainText('People');

  await uploadFile(
    page,
    'stock.csv',
    iconv.encode('Clave;Qué;Cantidad;Ubicación\r\n00731;Cañería 1/2”;150,5;Almacén Norte\r\n', 'win1252'),
  );
  await expect(page.getByRole('alert')).toContainText('No column with names');
  await chooseOption(page, 'Name', 'Qué');
  await page.context().setOffline(true);
  await findButton(page, 'Import 1 row').click();
  await expect(findButton(page, 'Offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(findText(page, '1 row is saved.')).toBeVisible();
  await expectStored(company, 'items', { sku: '00731', name: 'Cañería 1/2”' });

  const secondTab = await page.context().newPage();
  await secondTab.goto(`${CONSOLE_URL}/#/bins`);
  await findButton(secondTab, 'Use this tab').click();
  await expect(findRow(secondTab, 'Almacén Norte')).toContainText('150.5');
  await expect(findText(page, 'Open in another tab')).toBeVisible();
  await findButton(secondTab, 'Sign out').click();
  await expect(findButton(page, 'Send code')).toBeVisible();
});

test('a link opened without the app shows a public page that loads no company data', async ({ openPage }) => {
  const page = await openConsole(openPage, { path: '/t/7K2M9XQ4TD' });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  for (const path of [
    't/7K2M9XQ4TD',
    'b/7K2M9XQ4TD',
    'k/7K2M9XQ4TD',
    'u/7K2M9XQ4TD',
    'r/tools/a-1',
    'invite/a/b',
  ]) {
    await page.goto(`${CONSOLE_URL}/${path}`);
    await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
      'href',
      `toolmuster://${path}`,
    );
  }
  expect(
    requestedUrls.filter((url) => !url.startsWith(CONSOLE_URL) || /Services|Console|framework/.test(url)),
  ).toEqual([]);
});
