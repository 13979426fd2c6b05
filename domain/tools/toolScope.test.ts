import { expect, test } from 'vitest';

import { getToolLocationName } from '@/domain/custody/destinations';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { isToolInScope, listScopePlaceIds, listUserTools } from './toolScope';

const company = createTestCompany();
company.addPlace({ id: 'shelf', type: 'area', name: 'Shelf', parentPlaceId: 'crew-van' });
addTool(company, { id: 'held', holderUserId: 'crew', expectedPlaceId: 'crew-van' });
addTool(company, { id: 'in-van', expectedPlaceId: 'shelf' });
addTool(company, { id: 'borrowed', holderUserId: 'crew-2', expectedPlaceId: 'crew-van' });
addTool(company, { id: 'missing', status: 'missing', expectedPlaceId: 'crew-van' });
addTool(company, { id: 'in-warehouse' });

const listIds = (tools) => tools.map(({ id }) => id);

test.each([
  [{ holderUserId: 'crew' }, ['held', 'in-van']],
  [{ holderUserId: 'crew-2' }, ['borrowed']],
  [{ placeId: 'crew-van' }, ['held', 'in-van', 'borrowed', 'missing']],
])('the scope %j has the tools %j', (scope, expectedIds) => {
  const placeIds = listScopePlaceIds(company, scope);
  const tools = company.listRecords('tools').filter((tool) => isToolInScope(tool, scope, placeIds));
  expect(listIds(tools)).toEqual(expectedIds);
  if (scope.holderUserId) expect(listUserTools(company, scope.holderUserId)).toEqual(tools);
});

test("a driver's name finds the van's tools, except those that someone else holds", () => {
  const tools = new ToolSearchIndex(company).searchTools({ query: 'alex', limit: 10 });
  expect(listIds(tools)).toEqual(['held', 'in-van', 'missing']);
});

test('the location of a held tool with an expected place names both', () => {
  expect(getToolLocationName(company, company.getRecord('tools', 'borrowed'))).toBe('Blake Crew, Van 1');
});
