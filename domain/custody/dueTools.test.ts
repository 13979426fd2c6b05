import { expect, test, vi } from 'vitest';

import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { listLoans } from './dueTools';

const TODAY = '2027-01-15';

function createScenario() {
  const company = createTestCompany();
  const tools = [TODAY, '2027-01-16', null].map((dueDate) =>
    addTool(company, { holderUserId: 'crew', dueDate }),
  );
  const view = createCompanyView(company, 'foreman');
  const selectDueIds = vi.fn(() => listLoans(view, TODAY).map(({ id }) => id));

  function transferTool(tool, dueDate) {
    const payload = { ...createTransferPayload(company, 'crew-2', [tool]), dueDate };
    const written = company.runOperation('foreman', 'transferTools', payload);
    const writes = ['tools', 'transferLines'].flatMap((collection) =>
      written.listRecords(collection).map((record) => ({ collection, record })),
    );
    view.rebaseItems(writes, []);
  }

  return { view, tools, selectDueIds, getDueIds: view.trackSelector(selectDueIds), transferTool };
}

test('the due loans follow changes of the stored dates', () => {
  const { view, tools, getDueIds } = createScenario();
  expect(getDueIds()).toEqual([tools[0].id]);

  updateViewRecord(view, 'tools', tools[1].id, { dueDate: '2027-01-14' });
  expect(getDueIds()).toEqual([tools[1].id, tools[0].id]);

  updateViewRecord(view, 'tools', tools[0].id, { dueDate: null });
  updateViewRecord(view, 'tools', tools[1].id, { isDeleted: true });
  expect(getDueIds()).toEqual([]);
});

test('the date of a pending line replaces the stored one', () => {
  const { tools, getDueIds, transferTool } = createScenario();
  getDueIds();

  transferTool(tools[2], TODAY);
  expect(getDueIds()).toEqual([tools[0].id, tools[2].id]);

  transferTool(tools[0], '2027-01-20');
  expect(getDueIds()).toEqual([tools[2].id]);
});

test('a transfer of a tool that is not due does not resolve the loans again', () => {
  const { tools, selectDueIds, getDueIds, transferTool } = createScenario();
  getDueIds();

  transferTool(tools[2]);

  expect(getDueIds()).toEqual([tools[0].id]);
  expect(selectDueIds).toHaveBeenCalledOnce();
});
