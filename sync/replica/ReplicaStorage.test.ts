import { range, sortBy, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createSyncScenario, reconnectPhone, restartOffline } from '@/tests/support/syncScenario';
import { addTool } from '@/tests/support/testCompany';

function listToolPages({ disk }) {
  return Array.from(disk.values.values(), (json) => JSON.parse(json)).filter(
    (page) => page.collection === 'tools',
  );
}

test('random changes and restarts keep the stored tools current, in few pages with few old versions', async () => {
  const { server, phone } = await createSyncScenario({
    arrangeCompany: (company) => range(398).forEach(() => addTool(company)),
  });
  const { random, records } = server;
  for (const stepIndex of range(150)) {
    const tools = random.pickSome(records.listRecords('tools'), random.pickOne([1, 1, 1, 60]));
    for (const { id } of tools) await server.updateRecord('tools', id, { name: `Tool ${stepIndex}` });
    await reconnectPhone(phone);
    if (stepIndex % 15 > 0) continue;
    await restartOffline(phone);
    const pages = listToolPages(phone);
    expect(sortBy(phone.view.listRecords('tools'), ['id'])).toEqual(
      sortBy(records.listRecords('tools'), ['id']),
    );
    expect(sumBy(pages, (page) => page.records.length)).toBeLessThanOrEqual(600);
    expect(pages.length).toBeLessThan(40);
  }
});

test('a deleted record leaves the disk', async () => {
  const { server, phone } = await createSyncScenario({
    arrangeCompany: (company) => range(30).forEach(() => addTool(company)),
  });
  await server.commitChanges((transaction) => transaction.deleteRecord('tools', 'saw'));
  await phone.waitUntilSynced();
  expect(JSON.stringify(listToolPages(phone))).not.toContain('Band saw');
  await restartOffline(phone);
  expect(phone.view.listRecords('tools')).toHaveLength(31);
});
