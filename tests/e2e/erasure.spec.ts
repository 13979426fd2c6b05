import { getErasureId } from '@/domain/erasure/startErasure';
import { runErasure } from '@/functions/erasure/runErasure';
import { getTestServer, readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { addPersonWithData, findSentinels, readStoredTexts } from '@/tests/support/erasure';
import { commitChanges } from '@/tests/support/serverCommits';

import { expect, findButton, findText, openRoute, test } from './support/fixtures';

/** Returns the phone's stored keys and values, and the names of its files. */
function readPhoneStorage(page) {
  return page.evaluate(async () => {
    const { keyValueStore, fileStore } = globalThis.toolmusterDev.services;
    const keys = await keyValueStore.listKeys('');
    return JSON.stringify([keys, await keyValueStore.getValues(keys), await fileStore.listFiles()]);
  });
}

test('acceptance 26: a person deletes their account, and nothing stored holds their address, cards or messages', async ({
  openPhone,
}) => {
  let person;
  const company = await seedTestCompany((builder) => (person = addPersonWithData(builder, 'Ana Ruiz')));
  const { userId, sentinels, deletedCardId } = person;
  await commitChanges(company, (transaction) => transaction.deleteRecord('certifications', deletedCardId));
  const [phone, foremanPhone] = await Promise.all(
    [userId, 'foreman'].map((id) => openPhone({ company, userId: id })),
  );
  expect(Object.values(findSentinels(await readStoredTexts(company), sentinels))).not.toContainEqual([]);
  const { photoId } = company.mediaFiles.find(
    ({ reference }) => reference.collection === 'messages',
  ).reference;
  await openRoute(foremanPhone, 'Conversation', { userId });
  await expect.poll(() => readPhoneStorage(foremanPhone)).toContain(`foreman.${photoId}`);

  // An unanswered push keeps this message in the outbox.
  await phone.route('**/pushOperations', () => {});
  await openRoute(phone, 'Conversation', { userId: 'foreman' });
  await phone.getByRole('textbox', { name: 'Message' }).fill(`Unsent ${sentinels.message}`);
  await findButton(phone, 'Send').click();
  await expect(findText(phone, 'Not synced')).toBeVisible();
  await openRoute(phone, 'Settings');
  await findButton(phone, 'Delete my account').click();
  await expect(phone.getByRole('dialog')).toContainText('Your name stays in the company’s tool history');
  await expect(phone.getByRole('dialog')).toContainText('1 change has not synced. It will be lost.');
  await findButton(phone, 'Delete for good').click();
  await expect(findText(phone, 'Your account is deleted')).toBeVisible();
  await findButton(phone, 'Done').click();
  await expect(findButton(phone, 'Send code')).toBeVisible();

  // The emulator runs no schedule, which finishes what the request had no time for.
  await runErasure(getTestServer(), getErasureId(company.companyId, userId));
  expect(Object.values(findSentinels(await readStoredTexts(company), sentinels)).flat()).toEqual([]);
  await expect(getTestServer().services.auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await readStoredRecord(company, 'users', userId)).toMatchObject({ displayName: 'Ana Ruiz' });
  await expect
    .poll(() => readPhoneStorage(phone))
    .not.toMatch(new RegExp(`${userId}[./]|${sentinels.message}`));
  await expect(foremanPhone.getByTestId('message')).toHaveText([/Hello Ana/]);
  for (const text of [photoId, sentinels.message, sentinels.card])
    await expect.poll(() => readPhoneStorage(foremanPhone)).not.toContain(text);
});
