import { expect, test } from 'vitest';

import { hasLoans } from '@/domain/custody/dueTools';
import { hasRepairShops } from '@/domain/places/repairShops';
import { hasRentedTools } from '@/domain/rentals/rentedTools';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

test.each([
  ['a repair shop', hasRepairShops, 'places', { type: 'repair_shop' }],
  ['a rental', hasRentedTools, 'tools', { rentalVendor: 'Acme Rents', offRentDate: '2027-02-01' }],
  ['a loan', hasLoans, 'tools', { dueDate: '2027-02-01' }],
  ['a pending loan', hasLoans, 'transferLines', { dueDate: '2027-02-01' }],
])('a feature is unused until the company has %s', (_title, isInUse, collection, changes) => {
  const company = createTestCompany();
  sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  const view = createCompanyView(company, 'warehouse');
  const getIsInUse = view.trackSelector(isInUse);
  expect(getIsInUse()).toBe(false);
  updateViewRecord(view, collection, company.listRecords(collection)[0].id, changes);
  expect(getIsInUse()).toBe(true);
});
