import { beforeEach, expect, test } from 'vitest';

import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addRental, startRepair } from '@/tests/support/repairs';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { countToolsByStatus } from './homeSummary';
import { ToolModelIndex } from './ToolModelIndex';
import { countScopeToolsByStatus } from './toolScope';
import { TOOL_STATUSES } from './types';

let company;
let view;
let sentTool;

const formatCounts = (counts) =>
  counts.flatMap(({ status, toolCount }) => (toolCount ? `${status} ${toolCount}` : []));
const countUnits = (status) => view.getIndex(ToolModelIndex).listModels({ status, limit: 1 })[0]?.unitCount;

beforeEach(() => {
  company = createTestCompany();
  addTool(company, { name: 'Saw', holderUserId: 'crew' });
  addTool(company, { name: 'Saw', status: 'retired' });
  sentTool = addTool(company, { name: 'Saw' });
  startRepair(company, sentTool.id);
  startRepair(company, addTool(company, { name: 'Saw', status: 'damaged', isDamaged: true }).id);
  const [line] = company.listToolLines([addRental(company, { name: 'Saw' }).id]);
  company.runOperation('warehouse', 'returnToVendor', line);
  view = createCompanyView(company, 'warehouse');
});

test('tools at a shop and returned rentals are counted under statuses of their own', () => {
  const expected = ['in_use 1', 'retired 1', 'at_shop 2', 'returned_to_vendor 1'];
  const modelId = view.getIndex(ToolModelIndex).getModelId(sentTool);
  expect(formatCounts(countToolsByStatus(view))).toEqual(expected);
  expect(formatCounts(countScopeToolsByStatus(view, { modelId }))).toEqual(expected);
  expect([null, 'in_use', 'at_shop', 'retired', 'returned_to_vendor'].map(countUnits)).toEqual([
    3, 1, 2, 1, 1,
  ]);
});

test("the model index follows a change of a shop's type", () => {
  expect(countUnits('at_shop')).toBe(2);
  updateViewRecord(view, 'places', 'shop', { type: 'van' });
  expect(['at_shop', 'in_use', 'damaged'].map(countUnits)).toEqual([undefined, 2, 1]);
});

test('a company without repairs and rentals has neither status', () => {
  expect(countToolsByStatus(createTestCompany()).map(({ status }) => status)).toEqual(TOOL_STATUSES);
});

test('a transfer that lost to a repair says that the tool is at the shop', () => {
  const payload = createTransferPayload(company, 'crew', [sentTool]);
  const lines = [{ toolId: sentTool.id, custodyOperationId: sentTool.custodyOperationId }];
  const { error } = company.tryOperation('foreman', 'transferTools', { ...payload, lines });
  expect(error.params.status).toBe('at_shop');
});
