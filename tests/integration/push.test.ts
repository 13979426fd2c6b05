import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import { SCHEMA_VERSION } from '@/domain/operations/types';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { connectUser } from '@/tests/support/connectedClients';
import {
  createTestServer,
  getTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { createRecordingServer, pushThroughServer } from '@/tests/support/serverCommits';
import { createOperation, pushOperation } from '@/tests/support/serverOperations';
import { addTool, createTransferPayload } from '@/tests/support/testCompany';

const RACING_CLIENT_COUNT = 20;

async function seedStock(balance = 10) {
  const company = await seedTestCompany((builder) => addBin(builder, { balance }));
  const [bin] = company.listRecords('bins');
  return {
    company,
    createTake: (qty, fields) => createOperation('takeStock', createTakePayload(bin, qty), fields),
    readBalance: async () => (await readStoredRecord(company, 'bins', bin.id)).balance,
  };
}

function listErrorCodes(results) {
  return results.map((result) => result.error?.code ?? null);
}

describe('an operation applies once', () => {
  test('when it is repeated in a batch, in a retry and in a late request', async () => {
    const { company, createTake, readBalance } = await seedStock();
    const { pushBatch } = await connectUser(company, 'crew');
    const [first, second] = [createTake(3), createTake(2)];
    const [result, repeatedResult] = await pushBatch([first, first]);
    expect(result).toMatchObject({ status: 'applied', sequenceNumber: 2 });
    expect(repeatedResult).toEqual(result);
    expect(await pushBatch([first, second])).toMatchObject([
      result,
      { status: 'applied', sequenceNumber: 3 },
    ]);
    expect(await pushBatch([first])).toEqual([result]);
    expect(await readBalance()).toBe(5);
  });

  test.each([
    ['is lost', () => Promise.reject(new Error('Deadline exceeded'))],
    ['reports a conflict, as after a retry by the SDK', () => false],
  ])("when the database's answer to a successful commit %s", async (_name, getAnswer) => {
    const { company, createTake, readBalance } = await seedStock();
    const { services, database } = getTestServer();
    const faultyServer = createRecordingServer({
      services,
      database: {
        ...database,
        commitWrites: (...parameters) => database.commitWrites(...parameters).then(getAnswer),
      },
    });
    const operations = [createTake(3)];
    await Promise.allSettled([pushThroughServer(faultyServer, company, operations)]);
    const results = await pushThroughServer(getTestServer(), company, operations);
    expect(results).toMatchObject([{ status: 'applied', sequenceNumber: 2 }]);
    expect(await readBalance()).toBe(7);
  });

  test('when independent instances receive it at the same time', async () => {
    const { company, createTake, readBalance } = await seedStock();
    const operations = [createTake(3), createTake(2)];
    const responses = await Promise.all(
      range(6).map(() => pushThroughServer(createTestServer(), company, operations)),
    );
    for (const results of responses) expect(results).toEqual(responses[0]);
    expect(await readBalance()).toBe(5);
  });

  test("and another user's equal clientId is a different operation", async () => {
    const { company, createTake, readBalance } = await seedStock();
    const operations = [createTake(3)];
    for (const userId of ['crew', 'foreman'])
      await (await connectUser(company, userId)).pushBatch(operations);
    expect(await readBalance()).toBe(4);
  });
});

describe(`${RACING_CLIENT_COUNT} clients on independent instances`, () => {
  const userIds = range(RACING_CLIENT_COUNT).map((index) => `sender-${index}`);
  const servers = userIds.map(() => createTestServer());

  test('transfer one tool: exactly one wins, and each loser is told who did', async () => {
    const company = await seedTestCompany((builder) => {
      addTool(builder, { id: 'drill' });
      for (const id of userIds) builder.addUser({ id, displayName: id, role: 'foreman' });
    });
    const payload = createTransferPayload(company, 'crew', [{ id: 'drill' }]);
    const results = await Promise.all(
      userIds.map((userId, index) =>
        pushOperation(company, userId, 'transferTools', payload, servers[index]),
      ),
    );
    expect(countBy(listErrorCodes(results), String)).toEqual({
      null: 1,
      changed_by_someone_else: RACING_CLIENT_COUNT - 1,
    });
    const winnerId = userIds[results.findIndex((result) => result.status === 'applied')];
    for (const { error } of results.filter((result) => result.error))
      expect(Object.values(error.params)).toContain(winnerId);
    expect(await listStoredRecords(company, 'transferLines')).toMatchObject([{ fromUserId: winnerId }]);
    expect(await listStoredRecords(company, 'operationResults')).toHaveLength(RACING_CLIENT_COUNT);
  });

  test('take from one bin: no take is lost', async () => {
    const { company, createTake, readBalance } = await seedStock(100);
    await Promise.all(servers.map((server) => pushThroughServer(server, company, [createTake(2)])));
    expect(await readBalance()).toBe(100 - 2 * RACING_CLIENT_COUNT);
  });
});

describe('a wrong phone clock', () => {
  test('changes no winner', async () => {
    const company = await seedTestCompany((builder) => addTool(builder, { id: 'drill' }));
    const payload = createTransferPayload(company, 'crew', [{ id: 'drill' }]);
    const results = [];
    for (const [userId, phoneTime] of [
      ['foreman', Date.now() + 400 * DAY_MS],
      ['warehouse', 0],
    ]) {
      const { pushBatch } = await connectUser(company, userId);
      const operation = createOperation('transferTools', payload, { occurredAt: phoneTime });
      results.push(...(await pushBatch([operation], { sentAt: phoneTime })));
    }
    expect(listErrorCodes(results)).toEqual([null, 'changed_by_someone_else']);
  });

  test.each([-400, 400])('of %i days is corrected in the stored time', async (errorDays) => {
    const { company, createTake } = await seedStock();
    const now = Date.now() + HOUR_MS;
    const sentAt = now + errorDays * DAY_MS;
    const operations = [
      createTake(1, { occurredAt: sentAt - HOUR_MS }),
      createTake(2, { occurredAt: sentAt + DAY_MS }),
    ];
    await pushThroughServer(createTestServer({ getTime: () => now }), company, operations, { sentAt });
    const moves = await listStoredRecords(company, 'stockMoves');
    const storedTimes = [1, 2].map((qty) => moves.find((move) => move.qty === qty).occurredAt);
    expect(storedTimes).toEqual([now - HOUR_MS, now]);
  });
});

describe('a refused request stores nothing', () => {
  async function expectFailure(company, request, code, messagePart = '') {
    await expect(request).rejects.toMatchObject({ code, message: expect.stringContaining(messagePart) });
    expect((await getTestServer().database.readSequence(company.companyId)).state.sequenceNumber).toBe(1);
  }

  test('when it names another user or company than its token, or has no token', async () => {
    const [{ company, createTake }, otherCompany] = await Promise.all([seedStock(), seedTestCompany()]);
    const session = { companyId: company.companyId, userId: 'crew' };
    for (const [tokenCompany, tokenUserId, code] of [
      [company, 'crew-2', 'permission-denied'],
      [otherCompany, 'crew', 'permission-denied'],
      [company, undefined, 'unauthenticated'],
    ]) {
      const { pushBatch } = await connectUser(tokenCompany, tokenUserId);
      await expectFailure(company, pushBatch([createTake(1)], session), code);
    }
  });

  test.each([{ status: 'pending' }, { status: 'disabled' }, { sessionVersion: 2 }])(
    'when its user has %j',
    async (changes) => {
      const company = await seedTestCompany((builder) => builder.updateRecord('users', 'crew', changes));
      await expectFailure(
        company,
        pushOperation(company, 'crew', 'updateProfile', { locale: 'es' }),
        'permission-denied',
      );
    },
  );

  test('when it exceeds the batch limits, which the error names', async () => {
    const { company, createTake } = await seedStock();
    const { pushBatch } = await connectUser(company, 'crew');
    const manyOperations = range(MAX_BATCH_SIZE + 1).map(() => createTake(0.001));
    await expectFailure(company, pushBatch(manyOperations), 'invalid-argument', `${MAX_BATCH_SIZE}`);
    const longOperations = range(6).map(() => createOperation('takeStock', 'x'.repeat(MAX_BATCH_LENGTH / 5)));
    await expectFailure(company, pushBatch(longOperations), 'invalid-argument', `${MAX_BATCH_LENGTH}`);
  });

  test('when it starts with a newer schemaVersion, and can be sent again', async () => {
    const { company, createTake, readBalance } = await seedStock();
    const { pushBatch } = await connectUser(company, 'crew');
    const newer = createTake(2, { schemaVersion: SCHEMA_VERSION + 1 });
    await expectFailure(company, pushBatch([newer]), 'unavailable');
    expect(await pushBatch([createTake(1), newer, createTake(4)])).toHaveLength(1);
    expect(await pushBatch([{ ...newer, schemaVersion: SCHEMA_VERSION }])).toMatchObject([
      { status: 'applied' },
    ]);
    expect(await readBalance()).toBe(7);
  });
});

test('a malformed operation rejects only itself', async () => {
  const { company, createTake, readBalance } = await seedStock();
  const { pushBatch } = await connectUser(company, 'crew');
  const results = await pushBatch([
    { clientId: 'no-other-field' },
    createOperation('constructor', {}),
    createOperation('takeStock', [[1]]),
    createOperation('takeStock', { ...createTake(1).payload, binId: '../bins/a' }),
    createOperation('takeStock', 'x'.repeat(MAX_PAYLOAD_LENGTH)),
    createTake(3, { occurredAt: 'yesterday' }),
  ]);
  expect(listErrorCodes(results)).toEqual([
    'unknown_operation',
    'unknown_operation',
    'invalid_payload',
    'invalid_payload',
    'payload_too_large',
    null,
  ]);
  expect(await readBalance()).toBe(7);
});

test('a seen event is committed apart, and nothing in that commit identifies its sender', async () => {
  const company = await seedTestCompany((builder) => {
    builder.updateRecord('companies', builder.companyId, { locationCaptureEnabled: true });
    addTool(builder, { id: 'drill' });
  });
  const server = createRecordingServer();
  const payload = { detections: [{ toolId: 'drill' }], coordinates: { lat: 40.5, lng: -105.25 } };
  const [detection, before, after] = [
    createOperation('recordDetections', payload),
    ...['es', 'en'].map((locale) => createOperation('updateProfile', { locale })),
  ];
  for (const batch of [[before, detection, after], [detection, after], [detection]])
    expect(await pushThroughServer(server, company, batch)).toMatchObject([{ status: 'applied' }]);
  expect(server.commits).toHaveLength(2);
  const { writes, nextSequence } = server.commits[1];
  expect(writes.map((write) => write.collection)).toEqual(['seenEvents', 'tools']);
  expect(writes[0].record).toMatchObject(payload.coordinates);
  expect(JSON.stringify([writes, nextSequence])).not.toMatch(new RegExp(`crew|${detection.clientId}`));
});
