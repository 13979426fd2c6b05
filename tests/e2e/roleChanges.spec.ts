import { seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';

import { CONSOLE_URL, openConsole, uploadFile } from './support/console';
import { expect, findButton, findText, openRoute, test } from './support/fixtures';

const RESTRICTED_TITLE = 'Not available for your role';

function changeRole(company, userId, role) {
  return pushOperation(company, 'manager', 'changeRole', { userId, role, isAdmin: false });
}

test('every open screen that the new role may not use is replaced', async ({ openPhone }) => {
  const company = await seedTestCompany();
  const page = await openPhone({ company, userId: 'foreman-2' });
  await openRoute(page, 'CrewCertifications');
  await findText(page, 'Alex Crew').click();
  await expect(page.getByRole('heading', { name: 'Alex Crew' })).toBeVisible();

  await changeRole(company, 'foreman-2', 'crew');
  await expect(findText(page, RESTRICTED_TITLE)).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findText(page, RESTRICTED_TITLE)).toBeVisible();
  await expect(page.getByText('No valid cards')).toHaveCount(0);

  await changeRole(company, 'foreman-2', 'foreman');
  await expect(findText(page, 'Blake Crew')).toBeVisible();
});

test('a console page that the new role may not use is replaced', async ({ openPage }) => {
  const company = await seedTestCompany();
  const page = await openConsole(openPage, { company, userId: 'manager-2', path: '/#/import?type=users' });
  await uploadFile(page, 'people.csv', 'Name,Email\nPat Lee,pat@example.com\n');
  await expect(findText(page, 'Pat Lee').first()).toBeVisible();

  await changeRole(company, 'manager-2', 'warehouse');
  await expect(findText(page, RESTRICTED_TITLE)).toBeVisible();
  for (const path of ['people', 'cards', 'reports/certifications']) {
    await page.goto(`${CONSOLE_URL}/#/tools`);
    await expect(findText(page, RESTRICTED_TITLE)).toBeHidden();
    await page.goto(`${CONSOLE_URL}/#/${path}`);
    await expect(findText(page, RESTRICTED_TITLE)).toBeVisible();
  }
});
