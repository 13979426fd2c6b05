import { expect, test } from 'vitest';

import { addBin } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

function receiveIntoNewBin(company, qrCode, { isDemo = false } = {}) {
  const { itemId } = addBin(company);
  company.updateRecord('companies', company.companyId, { isDemo });
  return company.tryOperation('warehouse', 'receiveStock', {
    itemId,
    qty: 1,
    to: { placeId: 'crew-van', qrCode },
  });
}

test("a new bin cannot take over the scans of a tool's old label", () => {
  const company = createTestCompany();
  addTool(company, { aliasCodes: ['OLD00417'] });
  expect(receiveIntoNewBin(company, 'OLD00417').error?.code).toBe('code_taken');
});

test('a demo visitor cannot create a bin, whose code is text that other visitors would read', () => {
  const { error } = receiveIntoNewBin(createTestCompany(), 'ANYTEXTATALL', { isDemo: true });
  expect(error?.code).toBe('demo_restricted');
});
