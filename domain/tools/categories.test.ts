import { beforeEach, expect, test } from 'vitest';

import { addTool, createTestCompany, runServerTransaction } from '@/tests/support/testCompany';

import { countCategoryNames, createToolCategories, getCategoryName } from './categories';

let company;

beforeEach(() => {
  company = createTestCompany();
  for (const category of ['Saws', 'Medición', 'MEDICION', 'Drills', '']) addTool(company, { category });
});

const countTools = () =>
  Object.fromEntries(
    countCategoryNames(
      company,
      company.listRecords('tools').map((tool) => tool.category),
    ).map(({ name, count }) => [name, count]),
  );
const renameCategory = (categoryName, name) =>
  company.tryOperation('manager', 'updateCategory', {
    categoryName,
    name,
    seenValues: { name: categoryName },
  });
const mergeCategory = (categoryName, targetName) =>
  company.tryOperation('manager', 'mergeCategory', { categoryName, targetName });
const registerTool = (target, userId, category) =>
  target.runOperation(userId, 'registerTool', {
    name: 'Tool',
    assetNo: target.createLabelCode(),
    qrCode: target.createLabelCode(),
    category,
  });

function migrateTools() {
  return runServerTransaction(company, (transaction) => {
    for (const tool of company.listRecords('tools')) createToolCategories.migrateRecord(transaction, tool);
    return transaction.listWrites().map(({ record }) => record.name);
  });
}

test('the migration makes one record per name, once, and changes nothing that screens show', () => {
  const expectedCounts = { Medición: 2, Saws: 1, Drills: 1 };
  expect(countTools()).toEqual(expectedCounts);
  expect(migrateTools()).toEqual(['Saws', 'Medición', 'Drills']);
  expect(migrateTools()).toEqual([]);
  expect(countTools()).toEqual(expectedCounts);
});

test('two offline phones that name the same new category get one record, with the same ID', () => {
  const [offlineCategory] = registerTool(createTestCompany(), 'warehouse-2', 'aerial  lifts').listRecords(
    'categories',
  );
  registerTool(company, 'warehouse', 'Aerial lifts');
  registerTool(company, 'warehouse-2', 'aerial  lifts');
  expect(company.listRecords('categories')).toMatchObject([{ id: offlineCategory.id, name: 'Aerial lifts' }]);
});

test('renames and merges write no tool, and a late operation or the migration follows them', () => {
  const results = [
    renameCategory('Saws', 'Cutting'),
    mergeCategory('Cutting', 'Drills'),
    renameCategory('Drills', 'Power tools'),
  ];
  expect(results.flatMap(({ written }) => written.listRecords('tools'))).toEqual([]);
  registerTool(company, 'warehouse', 'saws');
  migrateTools();
  expect(countTools()).toEqual({ 'Power tools': 3, Medición: 2 });
});

test('a rename can be reversed, a merge separated, and a former name used again', () => {
  renameCategory('Saws', 'Lifts');
  renameCategory('Lifts', 'Saws');
  mergeCategory('Drills', 'Saws');
  expect(getCategoryName(company, 'Lifts')).toBe('Saws');
  for (const categoryName of ['Drills', 'Lifts'])
    company.runOperation('manager', 'separateCategory', { categoryName });
  registerTool(company, 'warehouse', 'Lifts');
  expect(countTools()).toEqual({ Saws: 1, Drills: 1, Lifts: 1, Medición: 2 });
});

test("a rename to another category's name is refused, before and after the migration", () => {
  expect(renameCategory('Saws', 'Drills').error.code).toBe('category_name_taken');
  migrateTools();
  expect(renameCategory('Saws', 'drills').error).toEqual({
    code: 'category_name_taken',
    params: { name: 'Drills' },
  });
});

test('a rename or merge that did not see an earlier one loses, and opposite merges make no cycle', () => {
  mergeCategory('Saws', 'Drills');
  expect(mergeCategory('Drills', 'Saws').error).toBeNull();
  expect(mergeCategory('Saws', 'Medición').error.code).toBe('changed_by_someone_else');
  expect(renameCategory('Saws', 'Cutting').error.code).toBe('changed_by_someone_else');
  expect(countTools()).toEqual({ Drills: 2, Medición: 2 });
});
