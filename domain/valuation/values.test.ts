import { keyBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addBin } from '@/tests/support/fieldRecords';
import { startRepair } from '@/tests/support/repairs';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';
import { addPricedTool } from '@/tests/support/thefts';

import { listIdleTools } from './idleTools';
import { listPlaceValues, sumStockValues } from './placeValues';

test('a place has the value of its own usable tools and its stock, through every change', () => {
  const company = createTestCompany();
  const tool = addPricedTool(company, 10_000, { expectedPlaceId: 'tool-crib' });
  addPricedTool(company, 2000, { holderUserId: 'crew', expectedPlaceId: null });
  addTool(company);
  for (const fields of [{ status: 'missing' }, { status: 'retired' }, { rentalVendor: 'Acme' }])
    addPricedTool(company, 777, fields);
  const { itemId } = addBin(company, { balance: 210, placeId: 'tool-crib' });
  company.addRecord('prices', { id: itemId, entries: [{ effectiveDate: '2027-01-01', amountCents: 18.5 }] });
  for (const balance of [0, 3]) addBin(company, { balance });
  const view = createCompanyView(company, 'manager');
  const stockValues = sumStockValues(view, '2027-01-15');
  const getValues = view.trackSelector((source) =>
    keyBy(listPlaceValues(source, stockValues), ({ id }) => id),
  );

  expect(stockValues.unpricedItemCount).toBe(1);
  expect(getValues()).toMatchObject({
    'main-warehouse': { ownedToolCount: 2, unpricedToolCount: 1, toolCents: 10_000, stockCents: 3885 },
    'crew-van': { toolCount: 2, ownedToolCount: 0, unpricedToolCount: 0, toolCents: 0 },
    held: { toolCents: 2000 },
  });
  updateViewRecord(view, 'tools', tool.id, { expectedPlaceId: 'crew-van' });
  expect(getValues()).toMatchObject({
    'main-warehouse': { toolCents: 0 },
    'crew-van': { toolCents: 10_000 },
  });
  updateViewRecord(view, 'toolPurchases', tool.id, { costCents: 12_500 });
  expect(getValues()['crew-van'].toolCents).toBe(12_500);
});

test('a tool is idle from its last move, unless it cannot be used', () => {
  const company = createTestCompany();
  const [unmovedTool, movedTool] = [addTool(company), addTool(company)];
  for (const status of ['missing', 'retired', 'damaged']) addTool(company, { status });
  startRepair(company);
  company.now += 40 * DAY_MS;
  sendTools(company, 'foreman', 'jobsite', [movedTool]);
  const listIdleIds = (dayCount) =>
    listIdleTools(company, dayCount, company.now + 30 * DAY_MS)
      .map(({ id }) => id)
      .sort();

  expect([30, 60, 90].map(listIdleIds)).toEqual([[unmovedTool.id, movedTool.id], [unmovedTool.id], []]);
});
