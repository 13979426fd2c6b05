import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { addPool, countUnitsByState } from '@/tests/support/pools';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { findMatchedPool } from './poolLabels';
import { listPoolUnits, MAX_POOL_UNIT_COUNT } from './poolRecords';
import { resolveToolKeys, toToolKeys } from './toolKeys';

const SHELF = { placeId: 'main-warehouse' };

test('tools become a pool and single tools again without any other change', () => {
  const company = createTestCompany();
  const tools = [addTool(company), addTool(company, { holderUserId: 'crew' })];
  const refusedTools = [addTool(company, { kitId: 'kit' }), addTool(company, { status: 'retired' })];
  const toolIds = [...tools, ...refusedTools].map(({ id }) => id);
  const { rejectedLines } = company.tryOperation('warehouse', 'createPool', {
    name: 'Drills',
    qrCode: 'P123456789',
    toolIds,
  });
  const [pool] = company.listRecords('pools');
  expect(rejectedLines.map(({ error }) => error.code)).toEqual(['tool_in_kit', 'tool_retired']);
  expect(countUnitsByState(company, pool.id)).toEqual({ 'main-warehouse available': 1, 'crew in_use': 1 });
  company.runOperation('warehouse', 'dissolvePool', { poolId: pool.id });
  expect(tools.map(({ id }) => company.getRecord('tools', id))).toEqual(tools);
});

test('operations that were queued for a dissolved pool still apply to its former units', () => {
  const company = createTestCompany();
  const { id: poolId } = addPool(company, 5);
  company.runOperation('warehouse', 'dissolvePool', { poolId });
  const [transfer] = company
    .runOperation('foreman', 'transferTools', {
      toType: 'person',
      toId: 'crew',
      lines: [{ poolId, source: SHELF, quantity: 2 }],
    })
    .listRecords('transfers');
  company.runOperation('crew', 'acceptTransferLines', {
    poolLines: [{ transferId: transfer.id, poolId, quantity: 2 }],
  });
  expect(company.queryRecords('tools', 'holderUserId', 'crew').map((tool) => tool.poolId)).toEqual([
    null,
    null,
  ]);
});

test('a retired unit leaves the number and returns with its reinstatement', () => {
  const company = createTestCompany();
  const { id: poolId } = addPool(company, 3);
  company.runOperation('warehouse', 'retireTool', { poolId, source: SHELF, quantity: 1 });
  const [retiredTool] = company.queryRecords('tools', 'status', 'retired');
  expect(listPoolUnits(company, poolId)).toHaveLength(2);
  expect(company.getRecord('retiredLabels', retiredTool.id).poolId).toBe(poolId);
  expect(findMatchedPool(company, { type: 'tool', id: retiredTool.id }).id).toBe(poolId);
  company.runOperation('warehouse', 'reinstateTool', company.listToolLines([retiredTool.id])[0]);
  expect(listPoolUnits(company, poolId)).toHaveLength(3);
});

test('a full pool refuses a unit, and one operation cannot name more units than the server reads', () => {
  const company = createTestCompany();
  const pool = addPool(company, MAX_POOL_UNIT_COUNT);
  const { rejectedLines } = company.tryOperation('warehouse', 'updatePool', {
    poolId: pool.id,
    addedToolIds: [addTool(company).id],
  });
  expect(rejectedLines[0].error.code).toBe('pool_full');
  const lines = range(21).map((index) => ({
    poolId: company.addRecord('pools', { ...pool, id: `pool-${index}` }).id,
    source: SHELF,
    quantity: 1,
  }));
  expect(
    company.tryOperation('foreman', 'transferTools', { toType: 'person', toId: 'crew', lines }).error.code,
  ).toBe('too_many_pool_units');
});

test('the keys of a draft stand for units of the same source after another phone has moved those units', () => {
  const company = createTestCompany();
  const units = listPoolUnits(company, addPool(company, 5).id).slice(0, 3);
  const drill = addTool(company);
  const keys = toToolKeys(
    company,
    [drill, ...units].map(({ id }) => id),
  );
  sendTools(company, 'warehouse', 'crew', units);
  expect(resolveToolKeys(company, keys).map(({ tool }) => `${tool.name} ${tool.status}`)).toEqual([
    `${drill.name} available`,
    'Extension cord available',
    'Extension cord available',
  ]);
});
