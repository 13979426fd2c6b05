import { getSmsMailboxAddress } from '@/dev/functions/fakeCodeSender';
import { formatJoinCode } from '@/domain/company/joinCodes';
import { formatAddress } from '@/domain/people/addresses';
import {
  listEmails,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
  waitForEmail,
} from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { createTestEmail, createTestPhone, extractCode, getWrongCode } from '@/tests/support/signInServer';

import { chooseRowAction, openConsole, submitDialog } from './support/console';
import { APP_URL, expect, findButton, findText, openRoute, test } from './support/fixtures';

async function enterCode(page, code, buttonLabel = 'Sign in') {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await findButton(page, buttonLabel).click();
}

test('signs in with the code from the email, after a locked one and a resend', async ({ openPhone }) => {
  const email = createTestEmail();
  await seedTestCompany((company) => company.addEmailAddress('crew', email));
  const page = await openPhone();

  await page.getByLabel('Email or phone').fill(` ${email.toUpperCase()} `);
  await findButton(page, 'Send code').click();
  await expect(findText(page, /^Send a new code in \d+ s$/)).toBeVisible();
  await expect(findButton(page, 'Send a new code')).toBeHidden();
  const invalidCode = getWrongCode(extractCode(await waitForEmail(email)));
  for (const remainder of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterCode(page, invalidCode);
    await expect(findText(page, `That code is not right. ${remainder} left.`)).toBeVisible();
  }
  await enterCode(page, invalidCode);
  await expect(findText(page, 'Too many wrong tries. Ask for a new code.')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 30_000);
  await findButton(page, 'Send a new code').click();
  await expect(findText(page, /^Send a new code in/)).toBeVisible();
  await enterCode(page, (await waitForEmail(email, 2)).subject);

  await expect(findText(page, 'No tools assigned to you')).toBeVisible();
});

test('signs in by phone, and is signed out when the office reports the phone lost', async ({ openPhone }) => {
  const phone = await createTestPhone();
  const company = await seedTestCompany((builder) => builder.addContact('crew', { phone }));
  const earlierMessages = await listEmails(getSmsMailboxAddress(phone));
  const page = await openPhone();

  await page.getByLabel('Email or phone').fill(formatAddress(phone));
  await findButton(page, 'Send code').click();
  await enterCode(page, (await waitForEmail(getSmsMailboxAddress(phone), earlierMessages.length + 1)).text);
  await expect(findText(page, 'No tools assigned to you')).toBeVisible();

  await pushOperation(company, 'manager', 'revokeSessions', { userId: 'crew' });
  await expect(findText(page, 'This phone was signed out')).toBeVisible();
  await findButton(page, 'Sign in again').click();
  await expect(findButton(page, 'Send code')).toBeVisible();
});

test('an invite leads from the received email to Home in its language, once, also from another account', async ({
  openPhone,
}) => {
  const email = createTestEmail();
  const company = await seedTestCompany();
  const person = {
    displayName: 'Pat Lee',
    role: 'foreman',
    locale: 'es',
    email,
    badgeCode: company.createLabelCode(),
  };
  await pushOperation(company, 'manager', 'invitePerson', person);
  const url = APP_URL + new URL((await waitForEmail(email)).text.match(/https:\S+/)[0]).pathname;

  const page = await openPhone({ company, userId: 'crew' });
  await page.goto(url);
  await findButton(page.getByRole('dialog', { name: 'Join Test Electric' }), 'Sign out').click();
  await expect(findText(page, /^You are invited as Foreman/)).toBeVisible();
  await findButton(page, 'Accept invite').click();
  await enterCode(page, extractCode(await waitForEmail(email, 2)));
  await expect(findText(page, /Pat.*Capataz/)).toBeVisible();

  const secondPage = await openPhone({ url });
  await expect(findText(secondPage, /^This invite has been used/)).toBeVisible();
});

test('a company code leads through Join pending to Home on approval', async ({ openPhone }) => {
  const email = createTestEmail();
  const company = await seedTestCompany((builder) => builder.addJoinCode());
  const [{ joinCode }] = company.listRecords('companySecrets');
  const page = await openPhone();

  await findButton(page, 'Use a company code').click();
  await page.getByLabel('Company code').fill('UUUU-UUUU');
  await page.getByLabel('Your name').fill('Pat Lee');
  await page.getByLabel('Email or phone').fill(email);
  await findButton(page, 'Send code').click();
  await expect(findText(page, /^No company has this code/)).toBeVisible();
  await page.getByLabel('Company code').fill(formatJoinCode(joinCode).toLowerCase());
  await findButton(page, 'Send code').click();
  await enterCode(page, extractCode(await waitForEmail(email)), 'Ask to join');
  await expect(findText(page, 'Join pending')).toBeVisible();

  const user = (await listStoredRecords(company, 'users')).find(({ status }) => status === 'pending');
  await pushOperation(company, 'manager', 'approveUser', { userId: user.id, role: 'warehouse' });
  await expect(findText(page, /Pat.*Warehouse/)).toBeVisible();
});

test("a rehire gets their old record and language on a colleague's Spanish phone, and changes their address", async ({
  openPage,
  openPhone,
}) => {
  const [email, newEmail] = [createTestEmail(), createTestEmail()];
  const company = await seedTestCompany((builder) => {
    builder.addJoinCode();
    builder.addEmailAddress('crew', email);
    builder.runOperation('manager', 'disableUser', { userId: 'crew' });
  });
  const page = await openPhone({ locale: 'es' });
  await findButton(page, 'Usar código de empresa').click();
  await page.getByLabel('Código de empresa').fill(company.listRecords('companySecrets')[0].joinCode);
  await page.getByLabel('Tu nombre').fill('ALEX CREW');
  await page.getByLabel('Correo o teléfono').fill(email);
  await findButton(page, 'Enviar código').click();
  await page.getByLabel('Código', { exact: true }).fill(extractCode(await waitForEmail(email)));
  await findButton(page, 'Pedir unirme').click();
  await expect(findText(page, 'Solicitud pendiente')).toBeVisible();

  const office = await openConsole(openPage, { company, userId: 'manager', path: '/#/people?state=pending' });
  await chooseRowAction(office, 'ALEX CREW', 'Approve');
  await expect(office.getByRole('combobox', { name: 'Approve as' })).toHaveValue('Alex Crew · Disabled');
  await submitDialog(office, {}, 'Approve');
  await expect(findText(page, 'No tools assigned to you')).toBeVisible();

  await openRoute(page, 'Settings');
  await findText(page, 'Your email and phone').click();
  await expect(findText(page, email)).toBeVisible();
  await page.getByLabel('New email or phone').fill(newEmail);
  await findButton(page, 'Send code').click();
  await enterCode(page, extractCode(await waitForEmail(newEmail)), 'Confirm change');
  await expect(findText(page, `You now sign in with ${newEmail}`)).toBeVisible();
  expect(await readStoredRecord(company, 'userContacts', 'crew')).toMatchObject({ email: newEmail });
  expect(await readStoredRecord(company, 'users', 'crew')).toMatchObject({ locale: 'en' });
});
