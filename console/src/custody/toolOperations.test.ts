import { countBy } from 'es-toolkit';
import { times } from 'es-toolkit/compat';
import { beforeEach, expect, test } from 'vitest';

import { NO_LOAN_TERMS } from '@/domain/custody/loanTerms';
import { OperationError } from '@/domain/operations/errors';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import { listPriceEntries } from '@/domain/prices/priceHistory';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { runToolOperations } from './runToolOperations';
import { createSharedFieldsSchema, listEditOperations } from './toolEdits';
import { listConditionOperations, listMoveOperations, planMoveTo } from './toolOperations';

const TO_CREW = { toType: 'person', toId: 'crew' };

let company;
let warehouseId;
beforeEach(() => {
  company = createTestCompany();
  warehouseId = company.queryRecords('places', 'type', 'warehouse')[0].id;
});

const readTools = (tools) => tools.map(({ id }) => company.getRecord('tools', id));
const countStatuses = (tools) => countBy(readTools(tools), (tool) => tool.status);

/** Applies `operations` as the warehouse, and returns each failure as its tool IDs and its code. */
async function applyOperations(operations, options) {
  const client = {
    submitOperations: (requests) =>
      Promise.allSettled(
        requests.map(async ({ op, payload }) => {
          const outcome = company.tryOperation('warehouse', op, payload);
          if (outcome.error) throw new OperationError(outcome.error.code);
          return { outcome };
        }),
      ),
    waitForConfirmation: async () => ({ status: 'confirmed' }),
    listOutboxItems: () => [],
  };
  const { failures } = await runToolOperations(client, operations, {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
  return failures.map(({ tools, failure }) => [tools.map(({ id }) => id), failure.code]);
}

function editTools(tools, texts) {
  const blankTexts = { costCents: '', purchaseDate: '', warrantyEndDate: '', dayRateCents: '' };
  const values = createSharedFieldsSchema('monthFirst').parse({
    ...blankTexts,
    effectiveDate: '2027-01-10',
    ...texts,
  });
  return applyOperations(listEditOperations(company, tools, values));
}

test('a transfer of 250 tools and a pool reports only the tool that someone else moved', async () => {
  const tools = [...times(250, () => addTool(company)), ...listPoolUnits(company, addPool(company, 3).id)];
  sendTools(company, 'foreman', 'foreman', [tools[230]]);
  const operations = listMoveOperations(tools, TO_CREW, { ...NO_LOAN_TERMS, dueDate: '2027-02-01' }, 'batch');

  expect(await applyOperations(operations)).toEqual([[[tools[230].id], 'changed_by_someone_else']]);
  expect(countStatuses(tools)).toEqual({ in_transit: 252, in_use: 1 });
  expect(company.countRecords('transferLines', 'dueDate', '2027-02-01')).toBe(252);
});

test('a plan leaves out what cannot go to its destination', () => {
  const tools = [
    addTool(company, { id: 'held', holderUserId: 'crew' }),
    addTool(company, { id: 'damaged', status: 'damaged', isDamaged: true }),
  ];
  const listErrorCodes = (destination) =>
    planMoveTo(company, company.getRecord('users', 'warehouse'), tools, destination).skippedGroups.map(
      (group) => group.errorCode,
    );
  expect(listErrorCodes(TO_CREW)).toEqual(['already_there', 'tool_damaged']);
  expect(listErrorCodes({ toType: 'warehouse', toId: warehouseId })).toEqual([]);
});

test('retires more units than one operation holds, and reinstates them', async () => {
  const tools = [addTool(company), ...listPoolUnits(company, addPool(company, 210).id)];
  const values = { note: 'Sold', placeId: warehouseId };

  expect(await applyOperations(listConditionOperations('retireTool', tools, values))).toEqual([]);
  expect(countStatuses(tools)).toEqual({ retired: 211 });
  expect(await applyOperations(listConditionOperations('reinstateTool', readTools(tools), values))).toEqual(
    [],
  );
  expect(countStatuses(tools)).toEqual({ available: 211 });
});

test('stops between two batches when its signal aborts', async () => {
  const tools = times(502, () => addTool(company));
  const controller = new AbortController();
  await applyOperations(listConditionOperations('retireTool', tools, { note: null }), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(countStatuses(tools)).toEqual({ retired: 500, available: 2 });
});

test('an edit sets only the filled fields, and loses a field that someone else changed', async () => {
  const tools = times(2, (index) => addTool(company, { model: `M${index}`, serialNumber: `S${index}` }));
  await editTools(tools, { vendor: 'Supply Co' });
  await editTools([tools[1]], { make: 'Bosch' });

  expect(await editTools(tools, { make: 'Hilti', category: 'Lasers', costCents: '1,200' })).toEqual([
    [[tools[1].id], 'changed_by_someone_else'],
  ]);
  expect(readTools(tools)).toMatchObject([
    { name: tools[0].name, make: 'Hilti', model: 'M0', serialNumber: 'S0', category: 'Lasers' },
    { name: tools[1].name, make: 'Bosch', model: 'M1', serialNumber: 'S1', category: 'Lasers' },
  ]);
  expect(company.getRecord('toolPurchases', tools[1].id)).toMatchObject({
    costCents: 120_000,
    vendor: 'Supply Co',
  });
});

test('a day rate replaces the entry of its date, keeps earlier ones, and goes to the pool of a unit', async () => {
  const pool = addPool(company, 2);
  const [pricedTool, unpricedTool] = times(2, () => addTool(company));
  await editTools([pricedTool], { dayRateCents: '10', effectiveDate: '2026-12-01' });
  await editTools([pricedTool], { dayRateCents: '20' });

  const tools = [pricedTool, unpricedTool, ...listPoolUnits(company, pool.id)];
  expect(await editTools(tools, { dayRateCents: '40' })).toEqual([]);
  expect(
    [pricedTool, unpricedTool, pool].map(({ id }) =>
      listPriceEntries(company, id).map((entry) => entry.amountCents),
    ),
  ).toEqual([[1000, 4000], [4000], [4000]]);
});
