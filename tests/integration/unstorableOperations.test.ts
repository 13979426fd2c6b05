import { range } from 'es-toolkit';
import { GrpcStatus, Query } from 'firebase-admin/firestore';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { applyLines } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getOperationDefinition } from '@/domain/registry/operations';
import { MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { MAX_RECORD_BYTES } from '@/functions/sync/applyBatch';
import {
  createTestServer,
  getTestServer,
  listStoredRecords,
  seedTestCompany,
} from '@/tests/support/emulator';
import { pushThroughServer } from '@/tests/support/serverCommits';
import { createOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

// No registered operation has these defects, so each test supplies the handlers.
vi.mock('@/domain/registry/operations', { spy: true });
vi.mock('firebase-functions/logger');

/** Pushes one operation per handler and, like a phone, sends each unanswered remainder again. */
async function pushHandlers(company, handlers, { server = getTestServer(), listReads = () => [] } = {}) {
  vi.mocked(getOperationDefinition).mockReturnValue({
    schema: z.number(),
    roles: ['crew'],
    listReads,
    applyPayload: (context, index) => handlers[index](context),
  });
  const operations = handlers.map((_handler, index) => createOperation('runHandler', index));
  const responses = [];
  while (responses.flat().length < operations.length)
    responses.push(await pushThroughServer(server, company, operations.slice(responses.flat().length)));
  return { operations, responses, errorCodes: responses.flat().map((result) => result.error?.code ?? null) };
}

function createKitWriter(fields = {}) {
  return (context) => void context.createRecord('kits', fields);
}

function createIdWriter(id) {
  return (context) => context.writeRecord('places', { id });
}

function createLineRejecter(lineCount, params) {
  return (context) =>
    applyLines(context, range(lineCount + 1), String, (index) => {
      if (index > 0) throw new OperationError('code_taken', params);
      context.createRecord('kits', {});
    });
}

describe('an operation that cannot be stored rejects only itself', () => {
  async function expectIsolatedFailure(handler, errorCode, options) {
    const company = await seedTestCompany();
    const handlers = [createKitWriter(), createKitWriter(), handler, createKitWriter()];
    expect((await pushHandlers(company, handlers, options)).errorCodes).toEqual([
      null,
      null,
      errorCode,
      null,
    ]);
    expect(await listStoredRecords(company, 'kits')).toHaveLength(3);
    expect(await listStoredRecords(company, 'operationResults')).toHaveLength(4);
  }

  test.each([
    ['a nested array', createKitWriter({ rows: [[1]] })],
    ['a reserved field name', createKitWriter({ __name__: 1 })],
    ['an empty field name', createKitWriter({ '': 1 })],
    ['an over-long field name', createKitWriter({ ['f'.repeat(1501)]: 1 })],
    ['maps nested too deeply', createKitWriter(range(25).reduce((inner) => ({ inner }), {}))],
    ['a reserved ID', createIdWriter('__id__')],
    ['an ID that is a path', createIdWriter('a/b/c')],
    ['an over-long ID', createIdWriter('i'.repeat(1501))],
    ['a create over an existing record', createIdWriter('jobsite')],
    ['a handler that throws', () => JSON.parse('{')],
  ])('%s', (_name, handler) => expectIsolatedFailure(handler, 'internal_error'));

  test.each([
    ['an oversized record', createKitWriter({ name: 'é'.repeat(MAX_RECORD_BYTES / 2) })],
    [
      'more records than a commit holds',
      (context) => range(20_000).forEach(() => context.createRecord('kits', {})),
    ],
    ['more rejected lines than a result holds', createLineRejecter(10_000, {})],
  ])('%s', (_name, handler) => expectIsolatedFailure(handler, 'payload_too_large'));

  test('a definition that throws while listing its reads', () =>
    expectIsolatedFailure(createKitWriter(), 'internal_error', {
      listReads: (index) => (index === 2 ? JSON.parse('{') : []),
    }));

  test('a query without an index, which only production refuses', () => {
    const error = Object.assign(new Error('The query requires an index'), {
      code: GrpcStatus.FAILED_PRECONDITION,
    });
    const querySpy = vi.spyOn(Query.prototype, 'get').mockRejectedValue(error);
    onTestFinished(() => querySpy.mockRestore());
    const handlers = [(context) => void context.queryRecords('kits', 'name', 'value'), createKitWriter()];
    const outcome = seedTestCompany().then((company) => pushHandlers(company, handlers));
    return expect(outcome).resolves.toMatchObject({ errorCodes: ['internal_error', null] });
  });

  test('too many index entries, which only production refuses', () => {
    const server = createTestServer();
    const { firestore } = server.services;
    const createBatch = firestore.batch.bind(firestore);
    firestore.batch = () => {
      const batch = createBatch();
      const commitBatch = batch.commit.bind(batch);
      const { calls } = vi.spyOn(batch, 'create').mock;
      const error = Object.assign(new Error('too many index entries'), { code: GrpcStatus.INVALID_ARGUMENT });
      batch.commit = () =>
        calls.some(([, document]) => document.codes) ? Promise.reject(error) : commitBatch();
      return batch;
    };
    return expectIsolatedFailure(createKitWriter({ codes: [] }), 'internal_error', { server });
  });

  test.each(['__id__', '..', 'a/b', '../../company-b/kits/kit', '\ud83d', 'i'.repeat(1501)])(
    'a read of an impossible ID (%#) finds nothing',
    (id) => expectIsolatedFailure((context) => void context.requireRecord('kits', id), 'not_found'),
  );
});

describe('a value outside JSON is stored in its nearest form', () => {
  test('in a record and in a query', async () => {
    const company = await seedTestCompany();
    const name = 'Drill 🔧'.slice(0, -1);
    await pushHandlers(company, [createKitWriter({ name, note: undefined, values: [undefined, NaN] })]);
    const [kit] = await listStoredRecords(company, 'kits');
    expect(kit).toStrictEqual({ id: kit.id, sequenceNumber: 2, name: 'Drill \ufffd', values: [null, null] });
    await pushHandlers(company, [
      (context) =>
        context.queryRecords('kits', 'name', name).forEach(({ id }) => context.deleteRecord('kits', id)),
    ]);
    expect(await listStoredRecords(company, 'kits')).toEqual([]);
  });

  test('in a result', async () => {
    const handler = createLineRejecter(1, { name: '\udd27', count: NaN, note: undefined });
    const { responses } = await pushHandlers(await seedTestCompany(), [handler]);
    expect(responses[0][0].rejectedLines[0].error.params).toStrictEqual({ name: '\ufffd', count: null });
  });
});

describe('a batch above 4 MiB is committed in prefixes', () => {
  test('of large records', async () => {
    const company = await seedTestCompany();
    const handlers = range(12).map(() => createKitWriter({ name: 'x'.repeat(400_000) }));
    const { responses } = await pushHandlers(company, handlers);
    expect(responses.map((results) => results.length)).toEqual([10, 2]);
    expect(await listStoredRecords(company, 'kits')).toHaveLength(12);
  });

  test('of many small records with key documents', async () => {
    const company = await seedTestCompany((builder) => addTool(builder, { id: 'drill' }));
    const drill = company.requireRecord('tools', 'drill');
    function copyTool(context) {
      const id = context.createId('tools');
      context.writeRecord('tools', { ...drill, id, assetNoKey: id, qrCode: id });
    }
    const handlers = range(100).map(() => (context) => range(32).forEach(() => copyTool(context)));
    const { responses, errorCodes } = await pushHandlers(company, handlers);
    expect(responses).toHaveLength(2);
    expect(errorCodes).toEqual(handlers.map(() => null));
  });

  test('of large results, which keep every rejected line', async () => {
    const company = await seedTestCompany();
    const handlers = range(24).map(() => createLineRejecter(1000, { name: '日'.repeat(400) }));
    const { operations, responses } = await pushHandlers(company, handlers);
    const repeatedResponse = await pushThroughServer(getTestServer(), company, operations);
    for (const results of [...responses, repeatedResponse]) {
      expect(results.length).toBeLessThan(handlers.length);
      expect(Buffer.byteLength(JSON.stringify(results))).toBeLessThan(MAX_COMMIT_BYTES + MAX_RECORD_BYTES);
    }
    const [{ status, rejectedLines }] = repeatedResponse;
    expect([status, rejectedLines.length]).toEqual(['applied', 1000]);
    expect(rejectedLines[999]).toEqual({
      id: '1000',
      error: { code: 'code_taken', params: { name: `${'日'.repeat(40)}…` } },
    });
  });
});
