import { range } from 'es-toolkit';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';

import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { createTestCompany } from '@/tests/support/testCompany';

import { RecordViewContext, useRecordSelector } from './useRecords';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

/** Renders `useValue(userId)`. `values` gets the result of each render. */
function renderHook(useValue) {
  const view = createCompanyView(createTestCompany(), 'crew');
  const values = [];
  function Consumer({ userId }) {
    values.push(useValue(userId));
    return null;
  }
  const createTree = (userId) =>
    createElement(RecordViewContext, { value: view }, createElement(Consumer, { userId }));
  let renderer;
  act(() => void (renderer = create(createTree('crew'))));
  return {
    values,
    renderWithUser: (userId) => act(() => renderer.update(createTree(userId))),
    updateUser: (userId, changes) => act(() => updateViewRecord(view, 'users', userId, changes)),
  };
}

test('an inline selector of a new array renders only for another result, and an equal one keeps its identity', () => {
  const listNames = vi.fn((view, userId) => [{ name: view.getRecord('users', userId).displayName }]);
  const { values, renderWithUser, updateUser } = renderHook(function useNames(userId) {
    return useRecordSelector((view) => listNames(view, userId));
  });
  const getCounts = () => ({ runCount: listNames.mock.calls.length, renderCount: values.length });

  updateUser('foreman', { displayName: 'First' });
  expect(getCounts()).toEqual({ runCount: 1, renderCount: 1 });
  updateUser('crew', { locale: 'es' });
  expect(getCounts()).toEqual({ runCount: 2, renderCount: 1 });

  renderWithUser('crew');
  expect(values[1]).toBe(values[0]);

  renderWithUser('foreman');
  updateUser('crew', { displayName: 'Unread' });
  updateUser('foreman', { displayName: 'Second' });
  expect(values.slice(2)).toEqual([[{ name: 'First' }], [{ name: 'Second' }]]);
});

test('a selector with a stable identity runs once per change, and not per render', () => {
  const selectName = vi.fn((view) => view.getRecord('users', 'crew').displayName);
  const { values, renderWithUser, updateUser } = renderHook(function useName() {
    return useRecordSelector(selectName);
  });
  renderWithUser('foreman');
  updateUser('crew', { displayName: 'Renamed' });
  expect(values).toEqual(['Alex Crew', 'Alex Crew', 'Renamed']);
  expect(selectName).toHaveBeenCalledTimes(2);
});

test('a large result is not compared in full, and renders once per change', () => {
  const readCell = vi.fn();
  const createRow = () => Object.defineProperty({}, 'cell', { enumerable: true, get: readCell });
  const { values, updateUser } = renderHook(function useRows(userId) {
    return useRecordSelector((view) => view.getRecord('users', userId) && range(20_000).map(createRow));
  });
  updateUser('crew', { locale: 'es' });
  expect(values).toHaveLength(2);
  expect(readCell.mock.calls.length).toBeLessThan(5000);
});
