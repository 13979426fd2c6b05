import { chunk, range } from 'es-toolkit';

import { fillFieldDefaults } from '@/domain/registry/documents';
import { reportDamage, transferTools } from '@/tests/support/syncScenario';
import { createCountPayload } from '@/tests/support/tags';

const LARGE_COUNT_TOOL_COUNT = 5000;

function listToolIds({ server }) {
  return server.records
    .listRecords('tools')
    .filter((tool) => tool.status === 'available' && tool.id !== 'drill')
    .map((tool) => tool.id);
}

/** Commits a change and an event for each tool, and one record of 200 KB that does not compress. */
async function commitBacklog({ server, random }) {
  const times = { occurredAt: server.clock.now, at: server.clock.now };
  const [event] = server.records.listRecords('toolEvents');
  for (const tools of chunk(server.records.listRecords('tools'), 300)) {
    await server.commitChanges((transaction) => {
      for (const { id, name } of tools) {
        transaction.updateRecord('tools', id, { name: `${name} (audited)` });
        transaction.setRecord('toolEvents', { ...event, ...times, id: `audit-${id}`, toolId: id });
      }
    });
  }
  const foundToolIds = range(LARGE_COUNT_TOOL_COUNT).map(() => random.createUuid());
  const { placeId, method, ...lists } = createCountPayload('main-warehouse', { foundToolIds });
  const count = { placeId, method, results: { kind: 'tools', ...lists }, userId: 'warehouse', ...times };
  fillFieldDefaults('counts', [count]);
  await server.commitChanges((transaction) => transaction.createRecord('counts', count));
}

/** Each gives a synced phone, whose link is about to become weak, more to transfer than fits between two cuts. */
export const WEAK_LINK_WORKLOADS = {
  async firstLoad(simulation) {
    simulation.phone.killApp();
    simulation.phone.disk.values.clear();
    await commitBacklog(simulation);
  },
  async catchUp(simulation) {
    simulation.phone.killApp();
    await commitBacklog(simulation);
  },
  backlogWhileListening: commitBacklog,
  async reload(simulation) {
    await commitBacklog(simulation);
    await simulation.server.startNewGeneration();
  },
  async pushes(simulation) {
    simulation.phone.link.setMode('offline');
    for (const toolId of listToolIds(simulation).slice(0, 100))
      await transferTools(simulation.phone, 'crew', [toolId]);
  },
  async photo({ phone }) {
    phone.link.setMode('offline');
    await reportDamage(phone, new Uint8Array(300_000));
  },
};
