import { expect, test } from 'vitest';

import { createLargeCompany } from '@/tests/support/largeCompany';
import { addTool } from '@/tests/support/testCompany';

import { sortTools } from './toolOrder';
import { ToolSearchIndex } from './ToolSearchIndex';

test('a sorted list has the order of the search index', () => {
  const company = createLargeCompany({ seed: 1, toolCount: 300 });
  const retiredTool = addTool(company, { name: 'Áaa saw', status: 'retired' });
  const sortedTools = sortTools(company.listRecords('tools'));

  expect(sortedTools).toEqual(new ToolSearchIndex(company).searchTools({ query: '', limit: Infinity }));
  expect(sortedTools.findIndex((tool) => tool.status === 'retired')).toBe(sortedTools.indexOf(retiredTool));
});
