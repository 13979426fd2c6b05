import { range, sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createTakePayload } from '@/tests/support/fieldRecords';
import {
  createSyncScenario,
  getBin,
  listReceivedRequests,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';

import { SLOW_PUSH_MS } from './PushAttempt';

const WEAK_LINK = { bitsPerSecond: 30_000, upMs: 8 * SECOND_MS, downMs: 2 * SECOND_MS };
const PADDING_LENGTH = MAX_PAYLOAD_LENGTH - 1000;

function submitLargeTake(phone, paddingLength = PADDING_LENGTH) {
  const payload = { ...createTakePayload(getBin(phone.view), 1), padding: 'x'.repeat(paddingLength) };
  return phone.client.submitOperation('takeStock', payload);
}

function listParts(phone) {
  return listReceivedRequests(phone, 'pushOperations').flatMap((request) => request.partialOperation ?? []);
}

/** Restarts the app, and returns a live list of its push requests as `{ signal, isSettled }`. */
async function recordPushes(phone) {
  const pushes = [];
  const { transport } = phone.link.openConnection(phone.caller);
  function pushOperations(request, signal) {
    const push = { signal, isSettled: false };
    pushes.push(push);
    return transport.pushOperations(request, signal).finally(() => (push.isSettled = true));
  }
  await phone.startApp({ transport: { ...transport, pushOperations } });
  return pushes;
}

/** Presses "Retry now" every second until the server has every change, with never two requests in flight. */
async function retryUntilPushed(phone, pushes, timeoutMs) {
  const { clock } = phone.server;
  for (const deadline = clock.now + timeoutMs; phone.status.unsyncedCount > 0 && clock.now < deadline;) {
    phone.client.restartSync();
    await clock.advanceBy(SECOND_MS);
    expect(pushes.filter(({ signal, isSettled }) => !signal.aborted && !isSettled).length).toBeLessThan(2);
  }
}

// A stalled link loses each request in flight without an error, so every outage costs a timeout.
describe.each([
  ['cut', 6 * MINUTE_MS],
  ['offline', 6 * MINUTE_MS],
  ['stalled', 30 * MINUTE_MS],
])('at 30 kbit/s, %s for 2 s in every 10 s', (downMode, timeoutMs) => {
  test('200 queued changes get through', async () => {
    const { server, phone } = await createSyncScenario({ balance: 1000 });
    await restartOffline(phone);
    await Promise.all(range(200).map(() => takeStock(phone, 1)));
    phone.killApp();
    phone.link.throttleLink({ ...WEAK_LINK, downMode });
    await retryUntilPushed(phone, await recordPushes(phone), timeoutMs);
    expect(getBin(server.records).balance).toBe(800);
  });

  test('an operation that needs 27 s gets through, and then the one behind it', async () => {
    const { server, phone } = await createSyncScenario();
    const pushes = await recordPushes(phone);
    phone.link.throttleLink({ ...WEAK_LINK, downMode });
    const submissions = [await submitLargeTake(phone, 100_000), await takeStock(phone, 3)];
    await retryUntilPushed(phone, pushes, timeoutMs);
    const [first, second] = submissions.map(({ clientId }) => server.getResult('foreman', clientId));
    expect(first.sequenceNumber).toBeLessThan(second.sequenceNumber);
    expect(getBin(server.records).balance).toBe(6);
  });
});

test('on a steady weak link, retries abort no request and send no part twice', async () => {
  const { server, phone } = await createSyncScenario();
  const pushes = await recordPushes(phone);
  phone.link.throttleLink({ bitsPerSecond: 30_000 });
  await submitLargeTake(phone);
  await retryUntilPushed(phone, pushes, 10 * MINUTE_MS);
  const parts = listParts(phone);
  expect(getBin(server.records).balance).toBe(9);
  expect(pushes.filter(({ signal }) => signal.aborted)).toEqual([]);
  expect(sumBy(parts, ({ payload }) => payload.length)).toBe(parts[0].payloadLength);
});

describe('an operation that is half sent', () => {
  async function sendHalf() {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.throttleLink({ bitsPerSecond: 100_000 });
    await submitLargeTake(phone);
    await clock.advanceUntil(() => listParts(phone).at(-1)?.payloadOffset > PADDING_LENGTH / 2);
    return { server, phone };
  }

  test('resumes after the app is killed', async () => {
    const { server, phone } = await sendHalf();
    await phone.startApp();
    await phone.waitUntilSynced();
    expect(getBin(server.records).balance).toBe(9);
    expect(sumBy(listParts(phone), ({ payload }) => payload.length)).toBeLessThan(1.2 * PADDING_LENGTH);
  });

  test('starts again when its parts have expired on the server', async () => {
    const { server, phone } = await sendHalf();
    server.payloadPrefixStore.prefixesByKey.clear();
    await phone.waitUntilSynced();
    expect(getBin(server.records).balance).toBe(9);
  });
});

test('a link that passes no data is reported within seconds, until the change is sent', async () => {
  const { clock, phone } = await createSyncScenario();
  phone.link.injectFault('pushOperations', 'dropRequest');
  await takeStock(phone, 3);
  await clock.advanceBy(SLOW_PUSH_MS - 1);
  expect(phone.status.isSlow).toBe(false);
  await clock.advanceBy(1);
  expect(phone.status.isSlow).toBe(true);
  await phone.waitUntilSynced();
  await takeStock(phone, 1);
  expect(phone.status).toMatchObject({ unsyncedCount: 1, isSlow: false, isOffline: false });
});

test('closing the client aborts its request', async () => {
  const { phone } = await createSyncScenario();
  const pushes = await recordPushes(phone);
  await takeStock(phone, 3);
  await phone.client.closeClient();
  expect(pushes.map(({ signal }) => signal.aborted)).toEqual([true]);
});
