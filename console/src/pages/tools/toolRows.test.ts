import { expect, test } from 'vitest';

import { listPoolUnits } from '@/domain/pools/poolRecords';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { filterTools } from './toolFilters';
import { groupToolRows, listRowTools, listSelectedTools } from './toolRows';

test('a pool is one row per location, and selecting a row selects its units', () => {
  const company = createTestCompany();
  const drill = addTool(company, { name: 'Drill' });
  const units = listPoolUnits(company, addPool(company, 5).id);
  for (const { id } of units.slice(0, 2))
    company.updateRecord('tools', id, { holderUserId: 'crew', expectedPlaceId: null });

  const rows = groupToolRows(company, company.listRecords('tools'));
  const heldRow = rows.find((row) => row.holderUserId);

  expect(rows.map((row) => `${listRowTools(row).length} ${row.name}`).sort()).toEqual([
    '1 Drill',
    '2 Extension cord',
    '3 Extension cord',
  ]);
  expect(listSelectedTools(company, [drill.id, heldRow.id])).toEqual([drill, ...heldRow.units]);
});

test.each([
  [{ due: 'overdue' }, ['Late']],
  [{ due: 'today' }, ['Late', 'Today']],
  [{ due: 'week' }, ['Late', 'Today', 'Soon']],
  [{ due: 'any' }, ['Late', 'Today', 'Soon', 'Later']],
  [{ category: 'SAWS' }, ['Saw']],
  [{ holder: 'crew-2' }, ['Saw']],
  [{ holder: 'crew', category: 'Saws' }, []],
])('the filters %j select %j', (filters, expectedNames) => {
  const company = createTestCompany();
  const dueDates = { Late: '2027-01-07', Today: '2027-01-08', Soon: '2027-01-15', Later: '2027-01-16' };
  for (const [name, dueDate] of Object.entries(dueDates))
    addTool(company, { name, dueDate, holderUserId: 'crew' });
  addTool(company, { name: 'Saw', category: 'Saws', holderUserId: 'crew-2' });
  expect(filterTools(company, filters, '2027-01-08').map((tool) => tool.name)).toEqual(expectedNames);
});
