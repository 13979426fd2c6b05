import path from 'node:path';

import { countUnreadMessages, getConversationId } from '@/domain/messages/conversations';
import { DAY_MS } from '@/domain/time';
import { listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

import { choosePhoto } from './support/choosePhoto';
import { scrollUntilVisible } from './support/fieldSteps';
import { expect, findButton, findText, findToolCard, openRoute, signInAs, test } from './support/fixtures';

const PHOTO_PATH = path.join(__dirname, '../../assets/images/icon.png');

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await findButton(page, 'Send').click();
  await expect(page.getByTestId('message').filter({ hasText: body })).toBeInViewport();
}

async function openSignOutSheet(page) {
  await openRoute(page, 'Settings');
  await findButton(page, 'Sign out').click();
  return page.getByRole('dialog');
}

test('a message with a photo is sent offline and read by the other person', async ({ openPhone }) => {
  const company = await seedTestCompany();
  const [sender, reader] = await Promise.all(
    ['crew', 'foreman'].map((userId) => openPhone({ company, userId })),
  );

  await sender.context().setOffline(true);
  await findButton(sender, 'Messages').click();
  await findButton(sender, 'New message').click();
  await sender.getByRole('radio', { name: 'Fran Foreman' }).click();
  await findButton(sender, 'Add a photo').click();
  await choosePhoto(sender, PHOTO_PATH);
  await expect(findButton(sender, 'Remove photo 1')).toBeVisible();
  await sendMessage(sender, 'Is this the right panel?');
  await expect(findText(sender, 'Not synced')).toBeVisible();
  expect(await listStoredRecords(company, 'messages')).toEqual([]);
  await sender.context().setOffline(false);

  await expect(findText(reader, 'Alex Crew: Is this the right panel?')).toBeVisible();
  await findButton(reader, 'Messages, 1').click();
  await reader.getByRole('button', { name: /Alex Crew.*1 new/ }).click();
  const message = reader.getByTestId('message');
  await expect(message).toContainText('Is this the right panel?');
  await expect.poll(() => message.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await openRoute(reader, 'Tabs');
  await expect(findButton(reader, 'Messages')).toBeVisible();
  await expect(findButton(reader, 'Notifications')).toBeVisible();
});

test('a long conversation opens at its end, loads older messages and keeps an unseen one unread', async ({
  openPhone,
}) => {
  const company = await seedTestCompany((builder) => {
    builder.now -= 40 * DAY_MS;
    builder.runOperation('foreman', 'sendMessage', { toUserId: 'crew', body: 'From last month' });
    builder.now += 39 * DAY_MS;
    for (let index = 1; index <= 40; index += 1)
      builder.runOperation('foreman', 'sendMessage', { toUserId: 'crew', body: `Note ${index}` });
  });
  const page = await openPhone({ company, userId: 'crew' });
  await openRoute(page, 'Conversation', { conversationId: getConversationId('crew', 'foreman') });
  await expect(findText(page, 'Note 40')).toBeInViewport();

  const scrollUpTo = (locator) => scrollUntilVisible(locator, -5000);

  await scrollUpTo(findButton(page, 'Show older messages'));
  await findButton(page, 'Show older messages').click();
  await scrollUpTo(findText(page, 'From last month'));
  await expect(findButton(page, 'Show older messages')).toBeHidden();

  const getUnreadCount = async () =>
    countUnreadMessages((await listStoredRecords(company, 'conversations'))[0], 'crew');
  await pushOperation(company, 'foreman', 'sendMessage', { toUserId: 'crew', body: 'Are you there?' });
  await expect(findButton(page, '1 new message')).toBeVisible();
  await expect.poll(getUnreadCount).toBe(1);
  await findButton(page, '1 new message').click();
  await expect(findText(page, 'Are you there?')).toBeInViewport();
  await expect.poll(getUnreadCount).toBe(0);

  await scrollUpTo(findText(page, 'From last month'));
  await sendMessage(page, 'Found it');
});

test('a banner opens its record, and the list counts what is unread', async ({ openPhone }) => {
  const company = await seedTestCompany((builder) => {
    addTool(builder, { holderUserId: 'crew' });
    addTool(builder, { holderUserId: 'crew-2' });
    builder.runOperation('manager', 'disableUser', { userId: 'crew-2' });
  });
  const page = await openPhone({ company, userId: 'warehouse' });

  await pushOperation(company, 'manager', 'disableUser', { userId: 'crew' });
  await findButton(page.getByRole('status').filter({ hasText: 'Alex Crew has left' }), 'Open').click();
  await expect(findToolCard(page, 'TL-1')).toBeVisible();

  await findButton(page, 'Back').click();
  await findButton(page, 'Notifications, 1').click();
  await page.getByRole('button', { name: /Blake Crew has left.*New/ }).click();
  await expect(findToolCard(page, 'TL-2')).toBeVisible();
});

test('signing out warns about unsynced changes and keeps them for that user alone', async ({ openPhone }) => {
  const company = await seedTestCompany();
  const page = await openPhone({ company, userId: 'crew' });
  const listSentMessages = async () =>
    (await listStoredRecords(company, 'messages')).map(({ senderId, body }) => `${senderId}: ${body}`).sort();

  await page.context().setOffline(true);
  await openRoute(page, 'Conversation', { userId: 'foreman' });
  await sendMessage(page, 'From Alex');
  const sheet = await openSignOutSheet(page);
  await expect(sheet).toContainText('1 change has not synced');
  await findButton(sheet, 'Sign out').click();
  await expect(findButton(page, 'Send code')).toBeVisible();
  await page.context().setOffline(false);

  await signInAs(page, company, 'crew-2');
  await openRoute(page, 'Conversation', { userId: 'foreman' });
  await sendMessage(page, 'From Blake');
  await expect.poll(listSentMessages).toEqual(['crew-2: From Blake']);
  await findButton(await openSignOutSheet(page), 'Sign out').click();
  await expect(findButton(page, 'Send code')).toBeVisible();

  await signInAs(page, company, 'crew');
  await expect.poll(listSentMessages).toEqual(['crew-2: From Blake', 'crew: From Alex']);
});
