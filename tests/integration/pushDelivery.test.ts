import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/config';
import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import { DAY_MS } from '@/domain/time';
import { MEMBER_LIMITS } from '@/functions/limits/MemberLimiter';
import { receivePush } from '@/functions/sync/receivePush';
import { connectUser } from '@/tests/support/connectedClients';
import {
  createTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { createOperation, pushOperation } from '@/tests/support/serverOperations';

const MESSAGE = { toUserId: 'foreman', body: 'Bring the 🔧' };

/** Returns a function that sends the characters from `startIndex` to `endIndex` of the operation's payload. */
async function connectPartSender(company, userId, operation) {
  const { transport, session } = await connectUser(company, userId);
  const json = JSON.stringify(operation.payload);
  return (startIndex, endIndex) => {
    const part = {
      payload: json.slice(startIndex, endIndex),
      payloadOffset: startIndex,
      payloadLength: json.length,
    };
    const partialOperation = { ...operation, ...part };
    return transport.pushOperations({ ...session, sentAt: Date.now(), operations: [], partialOperation });
  };
}

test('parts that are repeated, early and split inside an emoji apply once and whole', async () => {
  const company = await seedTestCompany();
  const operation = createOperation('sendMessage', {
    padding: '€'.repeat(MAX_PAYLOAD_LENGTH - 100),
    ...MESSAGE,
  });
  const sendPart = await connectPartSender(company, 'crew', operation);
  const splitIndex = JSON.stringify(operation.payload).indexOf('🔧') + 1;
  expect(await sendPart(splitIndex)).toEqual({ results: [], receivedLength: 0 });
  expect(await sendPart(0, splitIndex)).toEqual({ results: [], receivedLength: splitIndex });
  expect(await sendPart(0, 10)).toEqual({ results: [], receivedLength: splitIndex });

  const sendPartAsColleague = await connectPartSender(company, 'warehouse', operation);
  expect(await sendPartAsColleague(splitIndex)).toEqual({ results: [], receivedLength: 0 });

  const response = await sendPart(splitIndex);
  expect(response.results).toMatchObject([{ status: 'applied' }]);
  expect(await sendPart(splitIndex)).toEqual(response);
  expect(await listStoredRecords(company, 'messages')).toMatchObject([{ body: MESSAGE.body }]);
});

test('no part is stored for an oversized payload or a disabled user', async () => {
  const company = await seedTestCompany();
  const oversizedOperation = createOperation('sendMessage', 'x'.repeat(MAX_PAYLOAD_LENGTH));
  const sendOversizedPart = await connectPartSender(company, 'crew', oversizedOperation);
  await expect(sendOversizedPart(0, 10)).rejects.toMatchObject({ code: 'invalid-argument' });

  const sendPart = await connectPartSender(company, 'crew', createOperation('sendMessage', MESSAGE));
  await pushOperation(company, 'manager', 'disableUser', { userId: 'crew' });
  await expect(sendPart(0, 10)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a repeated operation behind a new one applies once', async () => {
  const company = await seedTestCompany();
  const { pushBatch } = await connectUser(company, 'crew');
  const [first, second] = ['es', 'en'].map((locale) => createOperation('updateProfile', { locale }));
  const [result] = await pushBatch([first]);
  expect(await pushBatch([second, first])).toMatchObject([{ status: 'applied' }, result]);
  expect(await readStoredRecord(company, 'users', 'crew')).toMatchObject({ locale: 'en' });
});

test('the daily bytes count across instances, spare imports, and start again the next day', async () => {
  const { companyId } = await seedTestCompany();
  const caller = { companyId, userId: 'warehouse', sessionVersion: 1 };
  let now = Date.now();
  const [server, otherServer] = [0, 1].map(() => createTestServer({ getTime: () => now }));
  const sendPush = (op, payload) =>
    receivePush(server, caller, { ...caller, sentAt: now, operations: [createOperation(op, payload)] });
  const byteCount = 0.6 * MEMBER_LIMITS.payloadBytes.maxCount;
  await otherServer.memberLimiter.chargeUsage(caller, 'payloadBytes', byteCount);
  await Promise.allSettled([server.memberLimiter.chargeUsage(caller, 'payloadBytes', byteCount)]);

  await expect(sendPush('sendMessage', MESSAGE)).rejects.toMatchObject({ failure: { code: 'rate_limited' } });
  expect((await sendPush('importPlaces', { lines: [] })).results).toHaveLength(1);
  now += DAY_MS;
  expect((await sendPush('sendMessage', MESSAGE)).results).toMatchObject([{ status: 'applied' }]);
});

test('an aborted push closes its connection', async () => {
  const silentServer = createServer();
  await once(silentServer.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void silentServer.close());
  const { clients, transport } = await connectUser({ companyId: 'company' });
  clients.functionsUrl = `http://${LOOPBACK_HOST}:${silentServer.address().port}`;
  const controller = new AbortController();
  const push = transport.pushOperations({}, controller.signal);
  const [, response] = await once(silentServer, 'request');
  controller.abort();
  await Promise.all([once(response, 'close'), expect(push).rejects.toThrow()]);
});
