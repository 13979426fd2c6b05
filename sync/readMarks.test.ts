import { expect, test } from 'vitest';

import { createSyncScenario, reconnectPhone } from '@/tests/support/syncScenario';

async function openOfflineInbox() {
  const { server, phone } = await createSyncScenario({
    arrangeCompany: (company) =>
      company.runOperation('crew', 'sendMessage', { toUserId: 'foreman', body: 'Hello' }),
  });
  phone.link.setMode('offline');
  const [{ id: notificationId, targetId: conversationId }] = phone.view.listRecords('notifications');
  return { server, phone, notificationId, conversationId };
}

test('read marks sync without counting as unsynced changes', async () => {
  const { server, phone, notificationId, conversationId } = await openOfflineInbox();
  await phone.client.submitOperation('markNotificationsRead', { notificationIds: [notificationId] });
  await phone.client.submitOperation('markConversationRead', { conversationId, readCount: 1 });
  expect(phone.status.unsyncedCount).toBe(0);
  expect(phone.view.hasUnsyncedChanges('conversations', conversationId)).toBe(false);

  await reconnectPhone(phone);
  expect(server.records.getRecord('notifications', notificationId).read).toBe(true);
  expect(server.records.getRecord('conversations', conversationId).statesByUserId.foreman.readCount).toBe(1);
});

test('a read mark on a record that no longer exists is no failure', async () => {
  const { server, phone, notificationId, conversationId } = await openOfflineInbox();
  await phone.client.submitOperation('markConversationRead', { conversationId, readCount: 1 });
  await phone.client.submitOperation('markNotificationsRead', {
    notificationIds: ['deleted', notificationId],
  });
  await server.commitChanges((transaction) => transaction.deleteRecord('conversations', conversationId));

  await reconnectPhone(phone);
  expect(phone.status.failedCount).toBe(0);
  expect(server.records.getRecord('notifications', notificationId).read).toBe(true);
});
