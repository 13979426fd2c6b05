import { expect, test } from 'vitest';

import { createEdit } from '@/domain/editedFields';
import { formatFailure } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';
import { listFailures } from '@/sync/outbox/outboxItem';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

/** Submits one payload on each of two offline phones, and then syncs them in order. */
async function submitOffline(company, op, payloads) {
  const server = new MemoryServer(company);
  const phones = [await openMemoryPhone(server, 'warehouse'), await openMemoryPhone(server, 'warehouse-2')];
  for (const [index, phone] of phones.entries()) {
    phone.link.setMode('offline');
    await phone.client.submitOperation(op, payloads[index]);
  }
  for (const phone of [...phones, phones[0]]) {
    phone.link.setMode('online');
    await phone.waitUntilSynced();
  }
  return phones.map(({ client, view }) => ({
    tools: view.listRecords('tools'),
    messages: client
      .listOutboxItems()
      .flatMap(listFailures)
      .map((failure) => formatFailure(getTranslator('en'), failure)),
  }));
}

test('two registrations of one asset number give one tool and one clear rejection', async () => {
  const results = await submitOffline(createTestCompany(), 'registerTool', [
    { name: 'Band saw', assetNo: 'TL-7', qrCode: 'AAAAAAAAAA' },
    { name: 'Bender', assetNo: 'tl-7 ', qrCode: 'BBBBBBBBBB' },
  ]);
  expect(results).toMatchObject([
    { tools: [{ name: 'Band saw' }], messages: [] },
    { tools: [{ name: 'Band saw' }], messages: ['Asset number tl-7 already belongs to Band saw.'] },
  ]);
});

test('two edits of different fields both survive', async () => {
  const company = createTestCompany();
  const { id: toolId } = addTool(company, { category: 'Drills' });
  const results = await submitOffline(company, 'updateTool', [
    { toolId, changes: { name: 'Core drill' } },
    { toolId, changes: { serialNumber: 'SN1' } },
  ]);
  const expectedResult = {
    tools: [{ name: 'Core drill', serialNumber: 'SN1', category: 'Drills' }],
    messages: [],
  };
  expect(results).toMatchObject([expectedResult, expectedResult]);
});

test('of two edits of one field the later loses that field alone, and is told who won', async () => {
  const company = createTestCompany();
  const tool = addTool(company);
  const results = await submitOffline(company, 'updateTool', [
    { toolId: tool.id, changes: createEdit({ name: 'Core drill', category: '' }, tool) },
    { toolId: tool.id, changes: createEdit({ name: 'Big drill', category: 'Drills' }, tool) },
  ]);
  const tools = [{ name: 'Core drill', category: 'Drills' }];
  const expectedMessage =
    /^Changed by someone else\nName: changed to “Core drill”\nBy Wes Warehouse · .+\nYour “Big drill” was not saved\.$/;
  expect(results).toMatchObject([
    { tools, messages: [] },
    { tools, messages: [expect.stringMatching(expectedMessage)] },
  ]);
});
