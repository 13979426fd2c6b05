import { randomUUID } from 'node:crypto';

import { seedTestCompany, waitForEmail } from '@/tests/support/emulator';

import { expect, findButton, findText, test } from './support/fixtures';

test('signs in with the code from the email', async ({ openPhone }) => {
  const email = `${randomUUID()}@example.com`;
  await seedTestCompany((company) => company.addEmailAddress('crew', email));
  const page = await openPhone();

  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  await findButton(page, 'Send code').click();
  const [code] = (await waitForEmail(email)).text.match(/\d{6}/);
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '000001' : '000000');
  await findButton(page, 'Sign in').click();
  await expect(findText(page, 'That code is not right. 4 tries left.')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await findButton(page, 'Sign in').click();

  await expect(findText(page, 'No tools assigned to you')).toBeVisible();
});
