import { seedTestCompany, waitForEmail } from '@/tests/support/emulator';
import { createTestEmail } from '@/tests/support/signInServer';

import { chooseRowAction, findRow, openConsole, submitDialog } from './support/console';
import { expect, findButton, test } from './support/fixtures';

function addUndeliveredInvite(company, displayName, email, deliveryFailureCode) {
  const badgeCode = company.createLabelCode();
  company.runOperation('manager', 'invitePerson', {
    displayName,
    role: 'crew',
    locale: 'en',
    email,
    badgeCode,
  });
  const { id } = company.listRecords('invites').find(({ address }) => address === email);
  company.updateRecord('invites', id, { deliveryFailureCode });
}

test('the office sees undelivered invites, corrects one and sends the other again', async ({ openPage }) => {
  const [refusedEmail, correctedEmail, delayedEmail] = Array.from({ length: 3 }, createTestEmail);
  const company = await seedTestCompany((builder) => {
    addUndeliveredInvite(builder, 'Pat Lee', refusedEmail, 'address_refused');
    addUndeliveredInvite(builder, 'Kim Ito', delayedEmail, 'send_failed');
  });
  const page = await openConsole(openPage, { company, userId: 'manager', path: '/#/people' });
  await expect(page.getByText('2 invites were not delivered.')).toBeVisible();
  await page.getByRole('link', { name: 'Review' }).click();
  await expect(findRow(page, 'Invite not delivered')).toHaveCount(2);

  await chooseRowAction(page, 'Pat Lee', 'Edit name, email or phone');
  await expect(page.getByRole('dialog')).toContainText(`The invite to ${refusedEmail} bounced`);
  await submitDialog(page, { Email: correctedEmail });
  await chooseRowAction(page, 'Kim Ito', 'Edit name, email or phone');
  await findButton(page, 'Send again').click();

  await Promise.all([waitForEmail(correctedEmail), waitForEmail(delayedEmail)]);
  await expect(findRow(page, 'Invite not delivered')).toHaveCount(0);
});
