import { expect, test } from 'vitest';

import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const STORED_CENTS = 98_765_431;

test.each([
  [
    'updateTool',
    (costCents) => ({
      toolId: 'drill',
      changes: {},
      purchase: { costCents, seenValues: { costCents: null } },
    }),
  ],
  [
    'editPrices',
    (amountCents) => ({
      collection: 'tools',
      recordIds: ['drill'],
      entries: [{ effectiveDate: '2027-01-01', amountCents }],
    }),
  ],
])('the result of a lost %s names the typed amount and not the stored one', async (op, createPayload) => {
  const company = createTestCompany();
  addTool(company, { id: 'drill' });
  const server = new MemoryServer(company);
  const phones = [await openMemoryPhone(server, 'manager'), await openMemoryPhone(server, 'warehouse')];
  for (const [index, phone] of phones.entries()) {
    phone.link.setMode('offline');
    await phone.client.submitOperation(op, createPayload(index === 0 ? STORED_CENTS : 1250));
  }
  for (const phone of phones) {
    phone.link.setMode('online');
    await phone.waitUntilSynced();
  }
  const resultsJson = JSON.stringify(server.records.listRecords('operationResults'));
  expect(resultsJson).toContain('"editedValue":"1250"');
  expect(resultsJson).not.toContain(String(STORED_CENTS));
});
