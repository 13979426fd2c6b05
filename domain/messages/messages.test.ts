import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { countUnreadMessages, getConversationId } from './conversations';

const conversationId = getConversationId('crew', 'foreman');

test('two people who write offline end up in one conversation, each in their own order', async () => {
  const server = new MemoryServer(createTestCompany());
  const crewPhone = await openMemoryPhone(server, 'crew');
  const foremanPhone = await openMemoryPhone(server, 'foreman');
  const bodies = ['1', '2', '3', '4', '5'];
  for (const phone of [crewPhone, foremanPhone]) phone.link.setMode('offline');
  for (const body of bodies)
    await crewPhone.client.submitOperation('sendMessage', { toUserId: 'foreman', body });
  await foremanPhone.client.submitOperation('sendMessage', { toUserId: 'crew', body: 'Hello' });

  for (const phone of [crewPhone, foremanPhone]) {
    phone.link.setMode('online');
    await phone.waitUntilSynced();
  }

  const { view } = foremanPhone;
  expect(
    view.listRecords('conversations').map((conversation) => countUnreadMessages(conversation, 'foreman')),
  ).toEqual([5]);
  expect(sortBy(view.listRecords('messages'), ['at', 'id']).map(({ body }) => body)).toEqual([
    ...bodies,
    'Hello',
  ]);
});

test('a message written offline keeps the time of writing', async () => {
  const server = new MemoryServer(createTestCompany());
  const phone = await openMemoryPhone(server, 'crew');
  phone.link.setMode('offline');
  await server.clock.advanceBy(1000);
  const occurredAt = server.clock.now;
  await phone.client.submitOperation('sendMessage', { toUserId: 'foreman', body: 'On my way' });
  await server.clock.advanceBy(HOUR_MS);
  phone.link.setMode('online');
  await phone.waitUntilSynced();

  const [message] = server.records.listRecords('messages');
  expect(message.occurredAt).toBeCloseTo(occurredAt, -3);
  expect(message.at).toBeGreaterThanOrEqual(occurredAt + HOUR_MS);
  expect(server.records.getRecord('conversations', conversationId).lastMessageOccurredAt).toBe(
    message.occurredAt,
  );
});

test('a message that arrives after the reader looked stays unread', () => {
  const company = createTestCompany();
  for (const body of ['1', '2']) company.runOperation('crew', 'sendMessage', { toUserId: 'foreman', body });

  const unreadCounts = [1, 0, 99].map((readCount) => {
    company.runOperation('foreman', 'markConversationRead', { conversationId, readCount });
    return countUnreadMessages(company.getRecord('conversations', conversationId), 'foreman');
  });

  expect(unreadCounts).toEqual([1, 1, 0]);
});

test('notifies once an hour, without the text', () => {
  const company = createTestCompany();
  for (const delayMs of [0, 1000, HOUR_MS]) {
    company.now += delayMs;
    company.runOperation('crew', 'sendMessage', { toUserId: 'foreman', body: 'Private' });
  }
  expect(company.listRecords('notifications').map(({ params }) => params)).toEqual([
    { actorName: 'Alex Crew' },
    { actorName: 'Alex Crew' },
  ]);
});

test.each([
  ['invalid_payload', { toUserId: 'foreman', body: ' \n' }],
  ['invalid_payload', { toUserId: 'foreman', body: 'a'.repeat(2001) }],
  ['recipient_unavailable', { toUserId: 'crew', body: 'Hello' }],
  ['recipient_unavailable', { toUserId: 'crew-2', body: 'Hello' }],
])('refuses a message with %s', (expectedCode, payload) => {
  const company = createTestCompany();
  company.runOperation('manager', 'disableUser', { userId: 'crew-2' });
  expect(company.tryOperation('crew', 'sendMessage', payload).error.code).toBe(expectedCode);
});
