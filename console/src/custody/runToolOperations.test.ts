import { noop } from 'es-toolkit';
import { times } from 'es-toolkit/compat';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/time';
import { createSyncScenario, listReceivedRequests, restartOffline } from '@/tests/support/syncScenario';
import { addTool } from '@/tests/support/testCompany';

import { runToolOperations } from './runToolOperations';
import { listConditionOperations } from './toolOperations';

async function createRetirementScenario(toolCount) {
  let tools;
  const { server, clock, phone } = await createSyncScenario({
    userId: 'warehouse',
    arrangeCompany: (company) => (tools = times(toolCount, () => addTool(company))),
  });
  const retireTools = () =>
    runToolOperations(phone.client, listConditionOperations('retireTool', tools, { note: null }), {
      signal: new AbortController().signal,
      onProgress: noop,
    });
  return { server, clock, phone, tools, retireTools };
}

test('600 retirements change the view once per batch without a connection', async () => {
  const { phone, retireTools } = await createRetirementScenario(600);
  const retiredCounts = [];
  await restartOffline(phone);
  phone.view.subscribeToChanges(() =>
    retiredCounts.push(phone.view.countRecords('tools', 'status', 'retired')),
  );

  expect((await retireTools()).submissions).toHaveLength(600);
  expect(retiredCounts).toEqual([500, 600]);
});

test('600 retirements share pushes, queue one batch at a time, and report the tool that the server refuses', async () => {
  const { server, clock, phone, tools, retireTools } = await createRetirementScenario(600);
  const { client } = phone;
  const pendingCounts = [];
  client.subscribeToState(() =>
    pendingCounts.push(client.listOutboxItems().filter((item) => !item.result).length),
  );
  const result = retireTools();
  await server.updateRecord('tools', tools[490].id, { custodyOperationId: server.random.createUuid() });
  await clock.advanceBy(MINUTE_MS);

  expect((await result).failures).toMatchObject([
    { tools: [{ id: tools[490].id }], failure: { code: 'changed_by_someone_else' } },
  ]);
  expect(server.records.countRecords('tools', 'status', 'retired')).toBe(599);
  expect(listReceivedRequests(phone, 'pushOperations').length).toBeLessThan(6);
  expect(Math.max(...pendingCounts)).toBe(500);
  expect(pendingCounts.length).toBeLessThan(60);
});
