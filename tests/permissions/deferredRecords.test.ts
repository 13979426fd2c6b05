import { expect, test } from 'vitest';

import { COLLECTIONS } from '@/domain/registry/collections';
import { createTestCompany } from '@/tests/support/testCompany';

const ROWS = Object.assign({}, ...Object.values(import.meta.glob('./rows/*.ts', { eager: true })));

/** The screens of these offer them only once the records that they name are loaded. */
const OPERATIONS_ON_DEFERRED_RECORDS = ['separateTools', 'undoImport', 'reverseStockMove'];

function appliesWithoutDeferredRecords(op) {
  const [userId] = ROWS[op].ownerRoles;
  const company = createTestCompany();
  const importStart = ROWS.startImport.createPayload(company, 'manager');
  company.runOperation('manager', 'startImport', importStart);
  const payload = {
    ...(op.startsWith('import') && { importId: importStart.importId }),
    ...ROWS[op].createPayload(company, userId),
  };
  for (const { collection, record } of company.listWrites()) {
    if (COLLECTIONS[collection].deferredRecords === 'all')
      company.writeRecord(collection, { id: record.id, isDeleted: true });
  }
  return company.tryOperation(userId, op, payload).error === null;
}

// A catch-up can leave even the device's own new records to the backfill.
test('no other operation requires a record that loads last', () => {
  expect(Object.keys(ROWS).filter((op) => !appliesWithoutDeferredRecords(op))).toEqual(
    OPERATIONS_ON_DEFERRED_RECORDS,
  );
});
