import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/time';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { createSyncScenario, takeStock, transferTools } from '@/tests/support/syncScenario';

import { CONFIRMATION_TIMEOUT_MS } from './waitForConfirmation';

async function measureConfirmation(phone, submission) {
  const { clock } = phone.server;
  const startedAt = clock.now;
  let measurement;
  void phone.client.waitForConfirmation(submission).then((confirmation) => {
    measurement = { ...confirmation, durationMs: clock.now - startedAt };
  });
  await clock.advanceBy(MINUTE_MS);
  return measurement;
}

test('a submission is confirmed as soon as the server applies it, and stays so after leaving the outbox', async () => {
  const { phone } = await createSyncScenario();
  const submission = await takeStock(phone, 1);
  const { status, durationMs } = await measureConfirmation(phone, submission);
  expect(status).toBe('confirmed');
  expect(durationMs).toBeLessThan(CONFIRMATION_TIMEOUT_MS);
  expect(phone.client.listOutboxItems()).toEqual([]);
  expect(await measureConfirmation(phone, submission)).toEqual({ status: 'confirmed', durationMs: 0 });
});

test('a submission is unconfirmed at once while the device is offline', async () => {
  const { phone } = await createSyncScenario();
  phone.link.setMode('offline');
  const submission = await takeStock(phone, 1);
  expect(await measureConfirmation(phone, submission)).toEqual({ status: 'unconfirmed', durationMs: 0 });
});

test('a submission is unconfirmed after the timeout when the link passes no data', async () => {
  const { phone } = await createSyncScenario();
  phone.link.getLatencyMs = () => MINUTE_MS;
  const submission = await takeStock(phone, 1);
  expect(await measureConfirmation(phone, submission)).toEqual({
    status: 'unconfirmed',
    durationMs: CONFIRMATION_TIMEOUT_MS,
  });
});

test.each([[['drill']], [['drill', 'saw']]])(
  'a transfer of %j fails when the server refuses a line',
  async (toolIds) => {
    const { server, phone } = await createSyncScenario();
    const otherPhone = await openMemoryPhone(server, 'warehouse');
    phone.link.setMode('offline');
    await transferTools(otherPhone, 'warehouse');
    await otherPhone.waitUntilSynced();
    const submission = await transferTools(phone, 'foreman', toolIds);
    phone.link.setMode('online');
    await phone.waitUntilSynced();
    expect(await measureConfirmation(phone, submission)).toMatchObject({
      status: 'failed',
      failure: { code: 'changed_by_someone_else' },
    });
  },
);

test('a late confirmation waits while the device is offline', async () => {
  const { server, phone } = await createSyncScenario();
  phone.link.setMode('offline');
  const lateConfirmation = phone.client.waitForLateConfirmation(await takeStock(phone, 1));
  await server.clock.advanceBy(2 * CONFIRMATION_TIMEOUT_MS);
  phone.link.setMode('online');
  await server.clock.advanceBy(MINUTE_MS);
  expect(await lateConfirmation).toEqual({ status: 'confirmed' });
});
