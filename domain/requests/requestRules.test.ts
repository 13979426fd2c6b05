import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listRequestableCategories } from './requestRules';

test('a tool without a category is requestable by name, and a retired tool is not requestable', () => {
  const company = createTestCompany();
  const toolFields = [
    { name: 'Pipe threader', category: '' },
    { category: 'Drills' },
    { category: 'Drills' },
    { category: 'Lifts', status: 'retired' },
  ];
  for (const fields of toolFields) addTool(company, fields);

  expect(listRequestableCategories(company)).toEqual(['Drills', 'Pipe threader']);
});
