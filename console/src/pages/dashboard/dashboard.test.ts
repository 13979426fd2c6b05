import { mapValues, pickBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { filterTools } from '@/console/src/pages/tools/toolFilters';
import { createCompanyView } from '@/tests/support/companyView';
import { addReorder } from '@/tests/support/fieldRecords';
import { addRental, startRepair } from '@/tests/support/repairs';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { ATTENTION_ITEMS } from './attentionItems';
import { listRecentActivity } from './recentActivity';

function getCounts(company, today) {
  const view = createCompanyView(company, 'manager');
  return pickBy(
    mapValues(ATTENTION_ITEMS, ({ getCount }) => getCount(view, today, Date.parse(today))),
    Boolean,
  );
}

test('each thing needs attention once, and only from its date', () => {
  const company = createTestCompany();
  addTool(company, { holderUserId: 'crew', dueDate: '2027-01-22' });
  addRental(company);
  startRepair(company);
  sendTools(company, 'warehouse', 'crew', [addTool(company), addTool(company)]);
  expect(getCounts(company, '2027-01-16')).toEqual({});

  addReorder(company);
  expect(getCounts(company, '2027-01-22')).toEqual({ rentals: 1, transfers: 1, reorders: 1 });
  expect(getCounts(company, '2027-01-23')).toMatchObject({ loans: 1, repairs: 1 });
});

test.each(['loans', 'damaged', 'missing'])('the count of %s equals the tools that its link lists', (name) => {
  const company = createTestCompany();
  const damagedFields = { status: 'damaged', isDamaged: true };
  addTool(company, { holderUserId: 'crew', dueDate: '2027-01-22' });
  addTool(company, { status: 'missing' });
  addTool(company, damagedFields);
  startRepair(company, addTool(company, damagedFields).id);
  const filters = Object.fromEntries(new URLSearchParams(ATTENTION_ITEMS[name].path.split('?')[1]));

  expect(getCounts(company, '2027-01-23')).toMatchObject({ [name]: 1, repairs: 1 });
  expect(filterTools(company, filters, '2027-01-23')).toHaveLength(1);
});

test('recent activity lists the newest actions with all of their tools', () => {
  const company = createTestCompany();
  for (const toolCount of range(1, 11))
    sendTools(
      company,
      'warehouse',
      'crew',
      range(toolCount).map(() => addTool(company)),
    );
  expect(listRecentActivity(company).map(({ toolCount }) => toolCount)).toEqual([10, 9, 8, 7, 6, 5, 4, 3]);
});

test('an invite needs attention once its delivery has failed', () => {
  const company = createTestCompany();
  company.runOperation('manager', 'changeAddresses', { userId: 'crew', email: 'crew@example.com' });
  expect(getCounts(company, '2027-03-01')).toEqual({});
  company.updateRecord('invites', company.listRecords('invites')[0].id, {
    deliveryFailureCode: 'send_failed',
  });
  expect(getCounts(company, '2027-03-01')).toEqual({ undeliveredInvites: 1 });
});
