import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listRequestableCategories } from './requestRules';

test('a tool without a category is requestable by name, and a retired tool is not requestable', () => {
  const company = createTestCompany();
  const tools = [
    { name: 'Pipe threader', category: '' },
    { category: 'Drills' },
    { category: 'Drills' },
    { category: 'Lifts', status: 'retired' },
  ].map((fields) => addTool(company, fields));

  expect(listRequestableCategories(tools)).toEqual(['Drills', 'Pipe threader']);
});
