import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { memoizeSelector } from './memoizeSelector';

test.each([
  ['getRecord', ['places', 'new-van']],
  ['listRecords', ['places']],
  ['queryRecords', ['places', 'type', 'van']],
  ['countRecords', ['places', 'type', 'van']],
])('a selector that calls %s runs again only after a change of that collection', (methodName, parameters) => {
  const company = createTestCompany();
  const selectValue = (source) => [source[methodName](...parameters)];
  const selectMemoizedValue = memoizeSelector(selectValue);
  const firstValue = selectMemoizedValue(company);

  addTool(company);
  expect(selectMemoizedValue(company)).toBe(firstValue);

  company.addPlace({ id: 'new-van', type: 'van', name: 'Van 9' });
  expect(selectMemoizedValue(company)).toEqual(selectValue(company));
  expect(selectMemoizedValue(company)).not.toEqual(firstValue);
});

test('a collection that only a later run reads becomes a dependency', () => {
  const company = createTestCompany();
  const listHolderNames = memoizeSelector((source) =>
    source.listRecords('tools').map((tool) => source.getRecord('users', tool.holderUserId).displayName),
  );
  expect(listHolderNames(company)).toEqual([]);
  addTool(company, { holderUserId: 'crew' });
  expect(listHolderNames(company)).toEqual(['Alex Crew']);
  company.updateRecord('users', 'crew', { displayName: 'Alexis Crew' });
  expect(listHolderNames(company)).toEqual(['Alexis Crew']);
});
