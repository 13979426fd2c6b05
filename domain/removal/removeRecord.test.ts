import { expect, test } from 'vitest';

import { applyOperation } from '@/domain/operations/applyOperation';
import { OperationContext } from '@/domain/operations/context';
import { parseOperation } from '@/domain/registry/parseOperation';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { removeRecord } from './removeRecord';

const PERMISSION_ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('../../tests/permissions/rows/*.ts', { eager: true })),
);

/** The last follows a count that has brought its tools back, and the others remove records. */
const EXCLUDED_OPERATIONS = ['undoImport', 'removeRecords', 'deleteKit', 'mergeTools', 'applyCountPage'];

function removeRecords(company, keys) {
  const { companyId, now } = company;
  const user = company.getRecord('users', 'manager');
  const context = new OperationContext({
    reader: company,
    companyId,
    now,
    occurredAt: now,
    user,
    idSeed: '',
    clientId: '',
  });
  for (const [collection, id] of keys) removeRecord(context, collection, id);
  for (const { collection, record } of context.listWrites()) company.writeRecord(collection, record);
}

test.each(Object.entries(PERMISSION_ROWS).filter(([op]) => !EXCLUDED_OPERATIONS.includes(op)))(
  'a late %s brings back the tools, bins, items, kits and places that it names',
  (op, { ownerRoles: [userId], createPayload }) => {
    const company = createTestCompany();
    const payload = createPayload(company, userId);
    const text = JSON.stringify(payload, (key, value) =>
      /^(seenValues|type|toType)$/.test(key) ? undefined : value,
    );
    const keys = ['tools', 'bins', 'items', 'kits', 'places'].flatMap((collection) =>
      company
        .listRecords(collection)
        .flatMap(({ id }) => (text.includes(`"${id}"`) ? [[collection, id]] : [])),
    );
    removeRecords(company, keys);
    expect(company.tryOperation(userId, op, payload)).toMatchObject({ error: null, rejectedLines: [] });
    expect(
      keys.filter(
        ([collection, id]) => !company.getRecord(collection, id) || company.getRecord('removedRecords', id),
      ),
    ).toEqual([]);
  },
);

test('a bin returns with its item, its area and that area’s parent', () => {
  const company = createTestCompany();
  const bin = company.updateRecord('bins', addBin(company, { balance: 10 }).id, { placeId: 'tool-crib' });
  removeRecords(company, [
    ['bins', bin.id],
    ['items', bin.itemId],
    ['places', 'tool-crib'],
    ['places', 'main-warehouse'],
  ]);
  expect(company.listRecords('bins')).toEqual([]);
  company.runOperation('crew', 'takeStock', createTakePayload(bin, 3));
  expect(company.listRecords('bins')).toMatchObject([{ id: bin.id, qrCode: bin.qrCode, balance: 7 }]);
  expect(company.listRecords('removedRecords')).toEqual([]);
});

test('a tool returns without the number and the labels that another tool has taken', () => {
  const company = createTestCompany();
  const tool = addTool(company, { assetNo: 'A', aliasCodes: ['OLD-1', 'OLD-2'] });
  const payload = createTransferPayload(company, 'crew', [tool]);
  removeRecords(company, [['tools', tool.id]]);
  addTool(company, { assetNo: 'A', qrCode: tool.qrCode, aliasCodes: ['OLD-1'] });
  company.runOperation('foreman', 'transferTools', payload);
  const restoredTool = company.getRecord('tools', tool.id);
  expect(restoredTool).toMatchObject({ assetNo: 'A (2)', aliasCodes: ['OLD-2'], status: 'in_transit' });
  expect(restoredTool.qrCode).not.toBe(tool.qrCode);
});

test('neither a refused operation nor one from a phone that saw the removal brings a tool back', () => {
  const company = createTestCompany();
  const tool = addTool(company);
  const payload = createTransferPayload(company, 'crew-2', [tool]);
  removeRecords(company, [['tools', tool.id]]);
  expect(company.tryOperation('crew', 'transferTools', payload).status).toBe('rejected');
  const { companyId, now } = company;
  const operation = { clientId: 'late', op: 'transferTools', payload, occurredAt: now, minOccurredAt: now };
  const { writes } = applyOperation(parseOperation(operation), {
    reader: company,
    companyId,
    userId: 'foreman',
    now,
  });
  expect([writes, company.listRecords('tools')]).toEqual([[], []]);
});
