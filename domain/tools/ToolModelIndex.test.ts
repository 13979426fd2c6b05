import { pickBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { createRandom } from '@/tests/support/random';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { ToolModelIndex } from './ToolModelIndex';
import { TOOL_STATUSES } from './types';

function createIndex(toolFields) {
  const company = createTestCompany();
  const tools = toolFields.map((fields) => addTool(company, fields));
  const view = createCompanyView(company, 'warehouse');
  return { tools, view, index: view.getIndex(ToolModelIndex) };
}

const formatRows = (rows) =>
  rows.map((row) => (row.tool ? `${row.tool.name} ${row.unitCount}` : row.assetNo));

const TOOL_FIELDS = [
  { name: 'Ladder 12 ft' },
  { name: 'Ladder 8 ft' },
  { name: 'Band saw', model: 'BS-5' },
  { name: 'BANDSAW', model: 'bs5', holderUserId: 'crew', photoUrl: 'media:/photo' },
  { name: 'Band saw', model: 'BS-5', status: 'retired' },
  { name: 'Band saw', model: 'BS-6' },
];

test('lists one row per model in natural order, and retired units only under their status', () => {
  const { index } = createIndex(TOOL_FIELDS);
  const listRows = (options) => formatRows(index.listModels({ limit: 9, ...options }));
  expect(listRows()).toEqual(['Band saw 2', 'Band saw 1', 'Ladder 8 ft 1', 'Ladder 12 ft 1']);
  expect(listRows({ status: 'retired' })).toEqual(['Band saw 1']);
  expect(listRows({ text: 'ladd', limit: 1 })).toEqual(['Ladder 8 ft 1']);
});

test('only a unit of the same model lends its photo', () => {
  const { index, tools } = createIndex(TOOL_FIELDS);
  expect([tools[2], tools[5]].map((tool) => index.findPhotoTool(tool)?.assetNo)).toEqual(['TL-4', undefined]);
});

test('matches become a model only if they have all of its units and another model too', () => {
  const { index, tools } = createIndex(TOOL_FIELDS);
  const groupMatches = (...indexes) =>
    formatRows(
      index.groupMatches(
        indexes.map((toolIndex) => tools[toolIndex]),
        null,
      ),
    );
  expect(groupMatches(2, 0, 3, 4)).toEqual(['Band saw 2', 'Ladder 12 ft 1', 'TL-5']);
  expect(groupMatches(3, 0)).toEqual(['TL-4', 'Ladder 12 ft 1']);
  expect(groupMatches(2, 3)).toEqual(['TL-3', 'TL-4']);
});

test('after any changes, also during its build, the index equals a new one', () => {
  const random = createRandom(15);
  const { index, view, tools } = createIndex(range(30).map(() => ({ name: 'Saw' })));
  const describeModels = (modelIndex) =>
    modelIndex
      .listModels({ limit: 99 })
      .map(({ id, tool, unitCount, statusCounts }) => [
        id,
        unitCount,
        pickBy(statusCounts, Boolean),
        !!modelIndex.findPhotoTool(tool),
      ]);
  for (const step of range(300)) {
    const tool = random.pickOne(tools);
    updateViewRecord(view, 'tools', tool.id, {
      ...tool,
      name: `Saw ${random.getInteger(1, 12)}`,
      status: random.pickOne(TOOL_STATUSES),
      photoUrl: random.getBoolean(0.2) ? 'media:/photo' : null,
      ...(random.getBoolean(0.1) && { isDeleted: true }),
    });
    index.buildSlice(1);
    if (step > 20) expect(describeModels(index)).toEqual(describeModels(new ToolModelIndex(view)));
  }
});
