import { randomUUID } from 'node:crypto';

import { range, sortBy, sumBy } from 'es-toolkit';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import { toViewer } from '@/domain/records/visibility';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { toRecord } from '@/domain/registry/documents';
import { getSequencePath, isRootCollection } from '@/domain/registry/paths';
import { MAX_RESPONSE_RECORD_COUNT, RESPONSE_LENGTH_PER_RECORD } from '@/domain/registry/replicaPages';
import { canReadRecord, getReadScope, listReplicaCollections } from '@/domain/registry/visibility';
import { ROLES } from '@/domain/roles';
import { DAY_MS } from '@/domain/time';
import { fetchHistory } from '@/services/backend/fetchHistory';
import { connectUser, openTestPhone } from '@/tests/support/connectedClients';
import {
  createTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { waitForState } from '@/tests/support/emulatorPhone';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { commitChanges } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

function listIds(records) {
  return records.map((record) => record.id).sort();
}

/** Pages through `collections` and returns the responses. */
async function fetchAllPages({ transport, session }, collections, requestFields) {
  const responses = [];
  let pageTokens = collections.map((collection) => ({ collection, startAfter: null }));
  while (pageTokens.length > 0) {
    responses.push(await transport.getReplicaPage({ ...session, pageTokens, ...requestFields }));
    pageTokens = responses.at(-1).nextPageTokens;
  }
  return responses;
}

function listPageRecords(responses, collection) {
  return responses
    .flatMap((response) => response.pages)
    .flatMap((page) => (page.collection === collection ? JSON.parse(page.recordsJson) : []));
}

describe('getReplicaPage', () => {
  test.each(ROLES)('gives a %s exactly what the visibility table allows', async (role) => {
    const collections = COLLECTION_NAMES.filter((name) => !isRootCollection(name) && name !== 'queuedEmails');
    const company = await seedTestCompany((builder) => {
      const times = { at: builder.now, createdAt: builder.now, expiresAt: builder.now };
      for (const collection of collections) {
        for (const userId of [role, `${role}-2`])
          builder.addRecord(collection, { id: `of-${userId}`, userId, participantIds: [userId], ...times });
      }
    });
    const connection = await connectUser(company, role);
    const viewer = company.requireRecord('users', role);
    const responses = await fetchAllPages(connection, listReplicaCollections(viewer));
    for (const collection of listReplicaCollections(viewer)) {
      const expected = company
        .listRecords(collection)
        .filter((record) => canReadRecord(viewer, collection, record));
      expect(listIds(listPageRecords(responses, collection)), collection).toEqual(listIds(expected));
    }
    for (const collection of COLLECTION_NAMES.filter((name) => !getReadScope(viewer, name)))
      await expect(fetchAllPages(connection, [collection])).rejects.toMatchObject({
        code: 'permission-denied',
      });
  });

  test("refuses another company's ID and a pending user, and a cursor reveals no other company", async () => {
    const [company, otherCompany] = await Promise.all([
      seedTestCompany((builder) => builder.updateRecord('users', 'crew', { status: 'pending' })),
      seedTestCompany(),
    ]);
    const [pendingUser, outsider] = [
      await connectUser(company, 'crew'),
      await connectUser(otherCompany, 'manager'),
    ];
    for (const connection of [pendingUser, outsider]) {
      const request = fetchAllPages(connection, ['places'], { companyId: company.companyId });
      await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
    }
    const pageTokens = [{ collection: 'companies', startAfter: { id: '-', sortValue: null } }];
    const responses = await fetchAllPages(outsider, ['companies'], { pageTokens });
    expect(listIds(listPageRecords(responses, 'companies'))).toEqual([otherCompany.companyId]);
  });

  test('pages through equal times, and omits tombstones and old history but not old open records', async () => {
    const oldTime = Date.now() - HISTORY_RETENTION_MS - DAY_MS;
    const recentIds = range(250).map((index) => `recent-${index}`);
    const company = await seedTestCompany((builder) => {
      for (const id of [...recentIds, 'deleted'])
        builder.addRecord('toolEvents', { id, at: builder.now, photoUrls: [], pendingPhotos: [] });
      builder.addRecord('toolEvents', { id: 'old', at: oldTime });
      builder.addRecord('transferLines', { id: 'open', createdAt: oldTime, decidedAt: null });
      builder.addRecord('transferLines', { id: 'closed', createdAt: oldTime, decidedAt: oldTime });
    });
    await commitChanges(company, (transaction) => transaction.deleteRecord('toolEvents', 'deleted'));
    const responses = await fetchAllPages(
      await connectUser(company, 'crew'),
      ['toolEvents', 'transferLines'],
      {
        maxRecordCount: 100,
      },
    );
    expect(responses).toHaveLength(3);
    expect(listIds(listPageRecords(responses, 'toolEvents'))).toEqual(recentIds.sort());
    expect(listIds(listPageRecords(responses, 'transferLines'))).toEqual(['open']);
  });

  test('compresses its response', async () => {
    const { clients, session } = await connectUser(await seedTestCompany(), 'crew');
    const response = await fetch(`${clients.functionsUrl}/getReplicaPage`, {
      method: 'POST',
      headers: {
        'Accept-Encoding': 'gzip',
        'Content-Type': 'application/json',
        Authorization: `Bearer ${await clients.auth.currentUser.getIdToken()}`,
      },
      body: JSON.stringify({ data: { ...session, pageTokens: [{ collection: 'users' }] } }),
    });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect((await response.json()).result.pages).toMatchObject([{ collection: 'users' }]);
  });

  test('limits the size of a response across all of its collections', async () => {
    const collections = ['kits', 'projects', 'tasks', 'comments'];
    const company = await seedTestCompany();
    for (const collection of collections) {
      await commitChanges(company, (transaction) =>
        range(4).map(() => transaction.createRecord(collection, { text: 'x'.repeat(400_000) })),
      );
    }
    const responses = await fetchAllPages(await connectUser(company, 'crew'), collections);
    for (const response of responses)
      expect(JSON.stringify(response).length).toBeLessThan(
        MAX_RESPONSE_RECORD_COUNT * RESPONSE_LENGTH_PER_RECORD,
      );
    for (const collection of collections)
      expect(listPageRecords(responses, collection).filter((record) => record.text)).toHaveLength(4);
  });
});

test('a cached copy of the sequence document does not end a new subscription', async () => {
  const company = await seedTestCompany();
  const { clients, transport } = await connectUser(company, 'crew');
  const { firestore } = clients;
  await new Promise((resolve) =>
    onTestFinished(onSnapshot(doc(firestore, getSequencePath(company.companyId)), resolve)),
  );
  await disableNetwork(firestore);

  const observer = { onChanges: vi.fn(), onStale: vi.fn(), onError: vi.fn() };
  onTestFinished(transport.subscribeToChanges(toViewer(company.getRecord('users', 'crew')), 0, observer));
  await enableNetwork(firestore);
  await expect.poll(() => observer.onChanges.mock.calls.length).toBeGreaterThan(0);
  expect(observer.onStale).not.toHaveBeenCalled();
});

describe('a phone', () => {
  test('never shows a balance that its moves do not explain, during concurrent commits', async () => {
    const company = await seedTestCompany((builder) => addBin(builder, { balance: 100 }));
    const [bin] = company.listRecords('bins');
    const { client } = await openTestPhone(company, 'crew');
    const view = client.getView();
    // The emulator garbles a stream whose listeners start during commits, so one commit first proves them started.
    await commitChanges(company, (transaction) =>
      transaction.updateRecord('places', 'jobsite', { name: 'Annex' }),
    );
    await waitForState(client, () => view.getRecord('places', 'jobsite').name === 'Annex');
    const totals = [];
    view.subscribeToChanges(() => {
      const takenQty = sumBy(view.queryRecords('stockMoves', 'kind', 'take'), (move) => move.qty);
      totals.push(view.getRecord('bins', bin.id).balance + takenQty);
    });
    await Promise.all(
      range(4).map(async () => {
        const server = createTestServer();
        for (let takeIndex = 0; takeIndex < 3; takeIndex += 1) {
          await pushOperation(company, 'foreman', 'takeStock', createTakePayload(bin, 1), server);
          await client.submitOperation('takeStock', createTakePayload(bin, 2));
        }
      }),
    );
    await expect
      .poll(() => [view.getRecord('bins', bin.id).balance, client.listOutboxItems()])
      .toEqual([64, []]);
    expect(new Set(totals)).toEqual(new Set([100]));
  });

  test('converges when records change between the pages of its first load', async () => {
    const company = await seedTestCompany((builder) => range(250).forEach(() => addTool(builder)));
    const toolIds = listIds(company.listRecords('tools'));
    /** Deletes, updates and creates a tool behind the load's position, and the same ahead of it. */
    function changeTools() {
      const idPairs = [toolIds.splice(0, 2), toolIds.splice(-2)];
      return commitChanges(company, (transaction) => {
        for (const [deletedId, updatedId] of idPairs) {
          transaction.deleteRecord('tools', deletedId);
          const tool = transaction.updateRecord('tools', updatedId, { name: 'Renamed' });
          const id = `${updatedId}-new`;
          transaction.setRecord('tools', { ...tool, id, assetNoKey: id, qrCode: id });
        }
      });
    }
    const { client } = await openTestPhone(company, 'crew', {
      getOverrides: (transport) => ({
        async getReplicaPage(request) {
          const response = await transport.getReplicaPage({
            ...request,
            maxRecordCount: 60,
          });
          if (response.nextPageTokens.length > 0) await changeTools();
          return response;
        },
      }),
    });
    const tools = client.getView().listRecords('tools');
    expect(tools.filter((tool) => tool.name === 'Renamed').length).toBeGreaterThanOrEqual(12);
    const documents = await listStoredRecords(company, 'tools');
    expect(sortBy(tools, ['id'])).toEqual(documents.map((document) => toRecord('tools', document)));
  });

  test('that is listening gets a backlog in pages, with its tombstones and a record larger than a page', async () => {
    const company = await seedTestCompany((builder) => range(400).forEach(() => addTool(builder)));
    const [deletedTool, ...tools] = company.listRecords('tools');
    const listenedWrites = [];
    const { client } = await openTestPhone(company, 'crew', {
      getOverrides: (transport) => ({
        getReplicaPage: (request) => transport.getReplicaPage({ ...request, maxRecordCount: 80 }),
        subscribeToChanges: (viewer, cursor, observer) =>
          transport.subscribeToChanges(viewer, cursor, {
            ...observer,
            onChanges(batch) {
              listenedWrites.push(...batch.writes);
              observer.onChanges(batch);
            },
          }),
      }),
    });
    const results = { foundToolIds: range(5000).map(() => randomUUID()) };
    await commitChanges(company, (transaction) => {
      for (const { id } of tools.filter((tool) => transaction.getRecord('tools', tool.id)))
        transaction.updateRecord('tools', id, { name: 'Renamed' });
      transaction.deleteRecord('tools', deletedTool.id);
      transaction.createRecord('counts', { results, at: transaction.now });
    });
    await waitForState(client, () => client.getView().listRecords('counts').length > 0);
    expect(client.getView().listRecords('counts')).toMatchObject([{ results }]);
    expect(sortBy(client.getView().listRecords('tools'), ['id'])).toMatchObject(
      listIds(tools).map((id) => ({ id, name: 'Renamed' })),
    );
    expect(listenedWrites).toEqual([]);
  });

  test('loses what its new role may not read, and everything when it is disabled', async () => {
    const company = await seedTestCompany((builder) =>
      builder.addRecord('userContacts', { id: 'crew', email: 'crew@example.com', phone: null }),
    );
    const { client } = await openTestPhone(company, 'manager');
    expect(client.getView().listRecords('userContacts')).toHaveLength(1);
    await commitChanges(company, (transaction) =>
      transaction.updateRecord('users', 'manager', { role: 'crew' }),
    );
    await expect.poll(() => client.getView()?.listRecords('userContacts')).toEqual([]);
    await commitChanges(company, (transaction) =>
      transaction.updateRecord('users', 'manager', { status: 'disabled' }),
    );
    await waitForState(client, () => !client.getView());
    expect(client.getStatus().access).toBe('disabled');
  });

  test("does not receive an invite's expiry stamps, from a page or from a listener", async () => {
    const invite = {
      id: 'loaded',
      userId: 'crew',
      expiresAt: Date.now() + DAY_MS,
      deliveryFailureCode: null,
      sequenceNumber: 1,
    };
    const company = await seedTestCompany((builder) => builder.addRecord('invites', invite));
    const { client } = await openTestPhone(company, 'manager');
    const laterInvite = { ...invite, id: 'later', sequenceNumber: 2 };
    await commitChanges(company, (transaction) => transaction.setRecord('invites', laterInvite));
    const replicaExpiresAt = invite.expiresAt + HISTORY_RETENTION_MS;
    const expected = [invite, laterInvite];
    await expect.poll(() => client.getView().listRecords('invites')).toEqual(expected);
    expect(await readStoredRecord(company, 'invites', 'loaded')).toEqual(expected[0]);
    const documents = await listStoredRecords(company, 'invites');
    expect(documents).toMatchObject([{ replicaExpiresAt }, { replicaExpiresAt }]);
    expect(documents.map((document) => document.deleteAt.toMillis())).toEqual([
      replicaExpiresAt,
      replicaExpiresAt,
    ]);
  });
});

test("fetchHistory pages through a participant's old messages, newest first", async () => {
  const company = await seedTestCompany((builder) => {
    for (const [id, at] of Object.entries({ first: 1, second: 2, third: 2 }))
      builder.addRecord('messages', { id, at, conversationId: 'chat', participantIds: ['crew', 'foreman'] });
  });
  async function fetchMessageIds(userId, olderThan) {
    const { clients } = await connectUser(company, userId);
    const query = { collection: 'messages', parentId: 'chat', olderThan, pageSize: 2 };
    const messages = await fetchHistory(clients.firestore, company.requireRecord('users', userId), query);
    return messages.map((message) => message.id);
  }
  expect(await fetchMessageIds('crew', null)).toEqual(['third', 'second']);
  expect(await fetchMessageIds('crew', { at: 2, id: 'third' })).toEqual(['second', 'first']);
  expect(await fetchMessageIds('manager', null)).toEqual([]);
});
