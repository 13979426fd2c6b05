import { toToolLine } from '@/domain/custody/custodyState';
import { MINUTE_MS } from '@/domain/time';
import { listFailures } from '@/sync/outbox/outboxItem';

import { addBin, createTakePayload } from './fieldRecords';
import { openMemoryPhone } from './memoryPhone';
import { MemoryServer } from './memoryServer';
import { addTool, createTestCompany } from './testCompany';

/** Returns a server with a bin of 10 units and the tools `drill` and `saw`, and a synced phone of `userId`. */
export async function createSyncScenario({ userId = 'foreman', balance = 10, arrangeCompany } = {}) {
  const company = createTestCompany();
  addBin(company, { balance });
  addTool(company, { id: 'drill', name: 'Hammer drill' });
  addTool(company, { id: 'saw', name: 'Band saw' });
  arrangeCompany?.(company);
  const server = new MemoryServer(company);
  const phone = await openMemoryPhone(server, userId);
  await server.clock.advanceBy(MINUTE_MS);
  return { server, clock: server.clock, phone };
}

/** `records` is a phone's view or the server's records. */
export function getBin(records) {
  return records.listRecords('bins')[0];
}

export function takeStock(phone, qty) {
  return phone.client.submitOperation('takeStock', createTakePayload(getBin(phone.view), qty));
}

export function transferTools(phone, toId, toolIds = ['drill']) {
  const lines = toolIds.map((toolId) => toToolLine(phone.view.getRecord('tools', toolId)));
  return phone.client.submitOperation('transferTools', { toType: 'person', toId, lines });
}

/** Reports the drill damaged and returns the report's photo. */
export async function reportDamage(phone, bytes = Uint8Array.of(1, 2, 3)) {
  const photo = { photoId: phone.server.random.createUuid(), bytes };
  const payload = {
    ...toToolLine(phone.view.getRecord('tools', 'drill')),
    reasonCode: 'unsafe',
    photoIds: [photo.photoId],
  };
  await phone.client.submitOperation('reportDamaged', payload, [photo]);
  return photo;
}

export function listPhoneFailures(phone) {
  return phone.client.listOutboxItems().flatMap(listFailures);
}

export function listReceivedRequests(phone, requestName) {
  return phone.link.receivedRequests.filter(({ name }) => name === requestName).map(({ request }) => request);
}

/** Returns a live array of the distinct consecutive balances that the phone's view shows from now on. */
export function recordBalances({ view }) {
  const balances = [getBin(view).balance];
  view.subscribeToChanges(() => {
    if (getBin(view).balance !== balances.at(-1)) balances.push(getBin(view).balance);
  });
  return balances;
}

export async function restartOffline(phone) {
  phone.link.setMode('offline');
  await phone.startApp();
  await phone.server.clock.advanceBy(0);
}

export async function reconnectPhone(phone) {
  phone.link.setMode('online');
  await phone.waitUntilSynced();
}
