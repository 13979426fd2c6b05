import { mapValues, times } from 'es-toolkit/compat';
import { afterEach, expect, test, vi } from 'vitest';

import { listLowBatteryTools } from '@/domain/ble/lowBatteries';
import { CodeIndex, resolveCode } from '@/domain/codes';
import { SortedItemIndex } from '@/domain/materials/SortedItemIndex';
import { RecordTable } from '@/domain/records/RecordTable';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const SELECTORS = {
  record: (view) => view.getRecord('tools', 'drill'),
  absentRecord: (view) => view.getRecord('items', 'wire'),
  query: (view) => view.queryRecords('tools', 'holderUserId', 'crew'),
  count: (view) => view.countRecords('tools', 'holderUserId', 'crew'),
  list: (view) => view.listRecords('tools'),
  mark: (view) => view.hasUnsyncedChanges('tools', 'drill'),
  sequence: (view) => view.sequence.sequenceNumber,
  codes: (view) => resolveCode(view.getIndex(CodeIndex), { text: 'NEW-1', format: null }),
  search: (view) => view.getIndex(ToolSearchIndex).searchTools({ query: 'renamed', limit: 10 }),
  batteries: listLowBatteryTools,
  items: (view) => view.getIndex(SortedItemIndex).listItems(),
};

function createView(extraToolCount = 0) {
  const company = createTestCompany();
  addTool(company, { id: 'drill', name: 'Drill', holderUserId: 'crew' });
  addTool(company, { id: 'saw', name: 'Saw', expectedPlaceId: 'jobsite', bleTagId: 'tag' });
  times(extraToolCount, () => addTool(company));
  return createCompanyView(company, 'warehouse');
}

function createRename(toolId, name) {
  const payload = { toolId, changes: { name } };
  return { clientId: toolId, op: 'updateTool', payload, schemaVersion: 1, occurredAt: 1, result: null };
}

function setSequenceNumber(view, sequenceNumber) {
  view.replica.position = { ...view.replica.position, sequence: { ...view.sequence, sequenceNumber } };
  view.rebaseItems([], []);
}

/** Lists the selectors that `changeView` runs again. A listener must get the current value of each. */
function listReruns(view, changeView) {
  const selectors = mapValues(SELECTORS, (selectValue) => vi.fn(selectValue));
  const getters = mapValues(selectors, (selectValue) => view.trackSelector(selectValue));
  const getValues = () => mapValues(getters, (getValue) => getValue());
  let values = getValues();
  const unsubscribe = view.subscribeToChanges(() => (values = getValues()));
  changeView();
  unsubscribe();
  expect(values).toEqual(mapValues(SELECTORS, (selectValue) => selectValue(view)));
  return Object.keys(selectors).filter((name) => selectors[name].mock.calls.length > 1);
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['notifications', 'notification', { readAt: 1 }, []],
  ['places', 'jobsite', { responsibleUserId: 'crew-2' }, ['search']],
  ['places', 'jobsite', { name: 'Renamed' }, ['search']],
  ['users', 'crew', { displayName: 'Renamed' }, ['codes', 'search']],
  ['items', 'wire', { name: 'Wire' }, ['absentRecord', 'codes', 'items']],
  ['tools', 'saw', { assetNo: 'NEW-1' }, ['list', 'codes', 'search']],
  ['tools', 'saw', { bleBatteryMillivolts: 2000 }, ['list', 'codes', 'search', 'batteries']],
  ['tools', 'saw', { holderUserId: 'crew' }, ['query', 'count', 'list', 'codes', 'search']],
  ['tools', 'drill', { name: 'Renamed' }, ['record', 'query', 'list', 'codes', 'search']],
  ['tools', 'drill', { isDeleted: true }, ['record', 'query', 'count', 'list', 'codes', 'search']],
])('a change of %s/%s to %j reruns only %j', (collection, id, changes, expectedNames) => {
  const view = createView();
  expect(listReruns(view, () => updateViewRecord(view, collection, id, changes))).toEqual(expectedNames);
});

test('an unsynced mark that is set or moved without a record change reruns only its selector', () => {
  const view = createView();
  const operation = createRename('drill', 'Drill');
  expect(listReruns(view, () => view.applyItems([{ item: operation }]))).toEqual(['mark']);
  expect(listReruns(view, () => view.rebaseItems([], [createRename('saw', 'Saw')]))).toEqual(['mark']);
  expect(listReruns(view, () => view.rebaseItems([], []))).toEqual([]);
});

test("a commit without visible records, such as another user's read mark, reruns only a selector of the sequence", () => {
  const view = createView();
  expect(listReruns(view, () => setSequenceNumber(view, 2))).toEqual(['sequence']);
});

test('the view keeps its revision and emits nothing when nothing changed', () => {
  const view = createView();
  const items = [createRename('drill', 'Renamed')];
  setSequenceNumber(view, 1);
  expect(view.revision).toBe(0);
  view.rebaseItems([], items);
  const listener = vi.fn();
  view.subscribeToChanges(listener);

  view.rebaseItems([{ collection: 'tools', record: { ...view.getRecord('tools', 'saw') } }], items);

  expect(view.revision).toBe(1);
  expect(listener).not.toHaveBeenCalled();
});

test('the dependencies are the reads of the latest run, also those through a closure', () => {
  const view = createView();
  const selectHolderName = vi.fn(
    () => view.getRecord('users', view.getRecord('tools', 'drill').holderUserId).displayName,
  );
  const getHolderName = view.trackSelector(selectHolderName);
  view.subscribeToChanges(getHolderName);
  expect(getHolderName()).toBe('Alex Crew');

  updateViewRecord(view, 'tools', 'drill', { holderUserId: 'foreman' });
  updateViewRecord(view, 'users', 'crew', { displayName: 'Previous holder' });
  updateViewRecord(view, 'users', 'foreman', { displayName: 'Current holder' });

  expect(getHolderName()).toBe('Current holder');
  expect(selectHolderName).toHaveBeenCalledTimes(3);
});

test('a selector that throws keeps throwing until its cause changes', () => {
  const view = createView();
  const getName = view.trackSelector(() => view.getRecord('tools', 'drill').name);
  getName();
  updateViewRecord(view, 'tools', 'drill', { isDeleted: true });
  times(2, () => expect(getName).toThrow(TypeError));
  updateViewRecord(view, 'tools', 'drill', { name: 'Restored' });
  expect(getName()).toBe('Restored');
});

test('validation repeats only the distinct reads of the changed collection', () => {
  const view = createView(200);
  const getRows = view.trackSelector(() =>
    view.listRecords('tools').map(({ id }) => [view.getRecord('tools', id), view.getRecord('users', 'crew')]),
  );
  const rows = getRows();
  updateViewRecord(view, 'users', 'foreman', { displayName: 'Renamed' });
  const spies = ['getRecord', 'listRecords'].map((name) => vi.spyOn(RecordTable.prototype, name));

  times(2, () => expect(getRows()).toBe(rows));

  expect(spies.map((spy) => spy.mock.calls)).toEqual([[['crew']], []]);
});
