import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { delay, range } from 'es-toolkit';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';

import { fetchHistory } from '@/services/backend/fetchHistory';

import { useHistoryPager } from './useHistoryPager';

const { server, USER } = vi.hoisted(() => ({
  server: { documents: [], failureCount: 0 },
  USER: { id: 'crew', companyId: 'company', role: 'crew', status: 'active' },
}));

vi.mock('firebase/firestore', () => ({
  documentId: () => 'id',
  orderBy: () => ({}),
  startAfter: (cursorTime) => ({ cursorTime }),
  limit: (pageSize) => ({ pageSize }),
  query: (...constraints) => Object.assign({}, ...constraints),
  async getDocsFromServer({ cursorTime = Infinity, pageSize }) {
    if (server.failureCount-- > 0) throw new Error('The server is unavailable');
    const documents = server.documents.filter(({ at }) => at < cursorTime).slice(0, pageSize);
    return { docs: documents.map((document) => ({ data: () => document })) };
  },
}));
vi.mock('@/services/backend/buildQuery', () => ({ buildQuery: () => ({}) }));
vi.mock('./useRecords', () => ({ useCurrentUser: () => USER }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

const backend = { fetchHistory: (user, query) => fetchHistory(null, user, query) };

function createEvent(at, fields) {
  return { id: `event-${at}`, at, sequenceNumber: at, ...fields };
}

async function renderPager(documents, initialReplicaRecords) {
  Object.assign(server, { documents, failureCount: 0 });
  const client = new QueryClient({ defaultOptions: { queries: { retryDelay: 0 } } });
  const onRender = vi.fn(() => null);
  const query = { collection: 'toolEvents', parentId: 'drill', pageSize: 2 };
  const Pager = ({ replicaRecords }) => onRender(useHistoryPager(backend, query, replicaRecords));
  const createTree = (replicaRecords) =>
    createElement(QueryClientProvider, { client }, createElement(Pager, { replicaRecords }));
  const renderer = await act(async () => create(createTree(initialReplicaRecords)));
  const getState = () => onRender.mock.lastCall[0];
  return {
    getState,
    listTimes: () => getState().records.map(({ at }) => at),
    setReplicaRecords: (records) => act(async () => renderer.update(createTree(records))),
    async fetchOlderPage() {
      await act(async () => getState().fetchOlderPage());
      do await act(() => delay(0));
      while (getState().isFetching);
    },
  };
}

test('pages continue below the replica, and a record that then expires from it leaves no gap', async () => {
  const events = range(5, 0, -1).map((at) => createEvent(at));
  const pager = await renderPager(events, events.slice(0, 2));
  expect(pager.listTimes()).toEqual([5, 4]);
  await pager.fetchOlderPage();
  await pager.setReplicaRecords(events.slice(0, 1));
  expect(pager.listTimes()).toEqual([5, 4, 3, 2]);
  expect(pager.getState().hasOlderPage).toBe(true);
  await pager.fetchOlderPage();
  expect(pager.getState()).toMatchObject({ records: events, hasOlderPage: false });
});

test('an unsynced record with a wrong clock does not hide history', async () => {
  const pager = await renderPager([createEvent(5)], [createEvent(1, { sequenceNumber: undefined })]);
  await pager.fetchOlderPage();
  expect(pager.listTimes()).toEqual([1, 5]);
});

test('tombstones are omitted, and a full page of them does not end the history', async () => {
  const events = range(7, 0, -1).map((at) => createEvent(at, at > 4 && { isDeleted: true }));
  const pager = await renderPager(events);
  await pager.fetchOlderPage();
  expect(pager.listTimes()).toEqual([4, 3]);
  await pager.fetchOlderPage();
  expect(pager.listTimes()).toEqual([4, 3, 2, 1]);
});

test('a page loads although the first reads after reconnecting fail', async () => {
  const pager = await renderPager([createEvent(1)]);
  server.failureCount = 2;
  await pager.fetchOlderPage();
  expect(pager.getState()).toMatchObject({ records: [createEvent(1)], hasFailed: false });
});

test('a failed page can be fetched again, and its documents become records', async () => {
  const pager = await renderPager([createEvent(1, { deleteAt: new Date() })]);
  server.failureCount = Infinity;
  await pager.fetchOlderPage();
  expect(pager.getState()).toMatchObject({ records: [], hasFailed: true, hasOlderPage: true });
  server.failureCount = 0;
  await pager.fetchOlderPage();
  expect(pager.getState()).toMatchObject({ records: [createEvent(1)], hasFailed: false });
  expect(pager.getState().records[0]).not.toHaveProperty('deleteAt');
});
