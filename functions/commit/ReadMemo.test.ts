import { expect, test, vi } from 'vitest';

import { RecordStore } from '@/domain/records/RecordStore';

import { ReadMemo } from './ReadMemo';

test.each([
  ['a record that was not read', { id: 'other', name: 'Other' }, 1],
  ['a record that was read', { id: 'read', name: 'Renamed' }, 2],
  ['a record that was absent', { id: 'absent', name: 'New' }, 2],
  ['a new match of a query', { id: 'other', name: 'Queried' }, 2],
  ['a changed match of a query', { id: 'match', name: 'Queried', qrCode: 'code' }, 2],
  ['a deleted match of a query', { id: 'match', isDeleted: true }, 2],
])('after a write of %s', (_name, record, expectedCallCount) => {
  const store = new RecordStore();
  store.writeRecord('kits', { id: 'read', name: 'Read' });
  store.writeRecord('kits', { id: 'match', name: 'Queried' });
  const computeValue = vi.fn((reader) => [
    reader.getRecord('kits', 'read'),
    reader.getRecord('kits', 'absent'),
    reader.queryRecords('kits', 'name', 'Queried'),
  ]);
  const memo = new ReadMemo();
  memo.getValue('key', store, computeValue);
  store.writeRecord('kits', record);
  const value = memo.getValue('key', store, computeValue);
  expect(computeValue).toHaveBeenCalledTimes(expectedCallCount);
  expect(value).toEqual(computeValue(store));
});
