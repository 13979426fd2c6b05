import { listStoredRecords, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import { showLabel } from './support/camera';
import { chooseOption, findRow, openConsole, openSection } from './support/console';
import { expectStoredCustody } from './support/custody';
import { expect, findButton, findText, findToolCard, openRoute, test } from './support/fixtures';

async function listStoredTerms(company) {
  return (await listStoredRecords(company, 'tools')).map((tool) => `${tool.expectedPlaceId} ${tool.dueDate}`);
}

test('acceptance 17: a tool lent for a job until Friday is listed, due, overdue, then cleared', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.updateRecord('companies', builder.companyId, { timeZone: 'America/Denver' });
    addTool(builder, { id: 'drill' });
  });
  const [warehouse, crew] = await Promise.all(
    ['warehouse', 'crew'].map((userId) => openPhone({ company, userId, timezoneId: 'UTC' })),
  );
  /** Shows Home late in the evening of `date` in Denver, when the phones' own date is already the next. */
  async function openHomeOn(date) {
    for (const page of [warehouse, crew]) {
      await page.clock.setSystemTime(`${date}T22:00-07:00`);
      await openRoute(page, 'Tabs', { screen: 'Home' });
    }
  }

  await openHomeOn('2026-01-20');
  await openRoute(warehouse, 'Transfer', { toolIds: ['drill'] });
  await showLabel(warehouse, getLabelUrl('user', company.getRecord('users', 'crew')));
  await findButton(warehouse, 'No job').click();
  await warehouse.getByRole('radio', { name: 'Clinic' }).click();
  await findButton(warehouse, 'No due date').click();
  await warehouse.getByRole('radio', { name: 'Friday' }).click();
  await findButton(warehouse, 'Confirm transfer').click();

  await expect(findText(crew, 'For Clinic')).toBeVisible();
  await expect(findText(crew, 'Due Fri, Jan 23')).toBeVisible();
  await findButton(crew, 'Accept').click();
  await expect.poll(() => listStoredTerms(company)).toEqual(['jobsite 2026-01-23']);
  await expect(crew.getByTestId('due-TL-1')).toBeHidden();
  await openRoute(warehouse, 'ToolList', { placeId: 'jobsite' });
  await expect(findToolCard(warehouse, 'TL-1')).toContainText('Alex Crew');
  await expect(findToolCard(warehouse, 'TL-1')).toContainText('Due Fri, Jan 23');

  for (const [date, expectedText] of [
    ['2026-01-23', 'Due today'],
    ['2026-01-24', '1 day overdue'],
  ]) {
    await openHomeOn(date);
    for (const page of [warehouse, crew])
      await expect(page.getByTestId('due-TL-1')).toContainText(expectedText);
  }

  await openRoute(crew, 'Transfer', { toolIds: ['drill'], isReturn: true });
  await findButton(crew, 'Confirm return').click();
  await expect(warehouse.getByTestId('due-TL-1')).toBeHidden();
  await findButton(warehouse, 'Accept').click();
  await expectStoredCustody(company, ['available main-warehouse']);
  expect(await listStoredTerms(company)).toEqual(['main-warehouse null']);
});

test('a foreman extends two tools at once, and undoes a change of job', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    for (const id of ['drill', 'saw'])
      addTool(builder, { id, holderUserId: 'crew', expectedPlaceId: 'jobsite', dueDate: '2020-01-03' });
  });
  const page = await openPhone({ company, userId: 'foreman' });

  await findButton(page, 'Extend: Drill 1').click();
  await page.getByLabel('Another date').fill('2020-01-10');
  await findButton(page, 'Use this date').click();
  await expect(findText(page, 'Choose today or a later date.')).toBeVisible();
  await page.getByLabel('Another date').fill('2090-01-06');
  await findButton(page, 'Use this date').click();
  await findButton(page, 'All 2 tools').click();
  await expect(page.getByTestId('due-TL-2')).toBeHidden();

  await openRoute(page, 'Tool', { toolId: 'drill' });
  await findButton(page, 'Change job').click();
  await page.getByRole('radio', { name: 'No job' }).click();
  await findButton(page, 'Only this tool').click();
  await expect.poll(() => listStoredTerms(company)).toContain('null 2090-01-06');
  await expect(findText(page, 'No job')).toBeVisible();
  await findButton(page, 'Undo').click();
  await expect.poll(() => listStoredTerms(company)).toEqual(['jobsite 2090-01-06', 'jobsite 2090-01-06']);

  await openRoute(page, 'Transfer', { toUserId: 'crew' });
  await expect(findButton(page, 'For Clinic')).toBeVisible();
});

test('crew see no due date until the company uses one', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) =>
    addTool(builder, { id: 'saw', holderUserId: 'foreman' }),
  );
  const page = await openPhone({ company, userId: 'crew' });
  await openRoute(page, 'Transfer', { toUserId: 'crew-2' });
  await expect(findButton(page, 'No job')).toBeVisible();
  await expect(findButton(page, 'No due date')).toBeHidden();
  await pushOperation(company, 'warehouse', 'changeDueDate', {
    dueDate: '2090-01-06',
    lines: [{ toolId: 'saw', seenDueDate: null }],
  });
  await expect(findButton(page, 'No due date')).toBeVisible();
});

test("the console gives the company its browser's time zone, and lists overdue tools", async ({
  openPage,
}) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { holderUserId: 'crew', dueDate: '2020-01-03' });
    addTool(builder, { holderUserId: 'crew', dueDate: '2090-01-06' });
  });
  const readTimeZone = async () => (await readStoredRecord(company, 'companies', company.companyId)).timeZone;
  const page = await openConsole(openPage, { company, userId: 'manager', timezoneId: 'America/Denver' });
  await expect.poll(readTimeZone).toBe('America/Denver');

  await openSection(page, 'Tools');
  await chooseOption(page, 'Due back', 'Due or overdue');
  await expect(findRow(page, 'TL-1')).toContainText('days overdue');
  await expect(findRow(page, 'TL-2')).toBeHidden();

  await openSection(page, 'Settings');
  await chooseOption(page, 'Time zone', 'Pacific Time');
  await expect.poll(readTimeZone).toBe('America/Los_Angeles');
});
