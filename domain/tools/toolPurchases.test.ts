import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { createEdit } from '@/domain/editedFields';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { BLANK_PURCHASE, MAX_EXTRA_FIELD_COUNT } from './toolPurchases';

let company;

beforeEach(() => {
  company = createTestCompany();
  addTool(company, { id: 'drill', make: 'Acme', model: 'D-1', notes: 'Left-handed' });
});

const getPurchase = () => company.getRecord('toolPurchases', 'drill');
const editPurchase = (purchase, userId = 'warehouse') =>
  company.tryOperation(userId, 'updateTool', { toolId: 'drill', changes: {}, purchase });

test('an edit keeps the fields that it does not name', () => {
  editPurchase({ costCents: 129_900, vendor: 'Supply house' });
  editPurchase({ purchaseDate: '2025-03-04' });
  expect(company.getRecord('tools', 'drill')).toMatchObject({
    make: 'Acme',
    model: 'D-1',
    notes: 'Left-handed',
  });
  expect(getPurchase()).toMatchObject({
    costCents: 129_900,
    vendor: 'Supply house',
    purchaseDate: '2025-03-04',
  });
});

test('blank values create no record, and a cost of zero does', () => {
  editPurchase({ costCents: null, vendor: ' ', extraFields: [{ name: 'PO', value: '' }] });
  expect(getPurchase()).toBeUndefined();
  editPurchase({ costCents: 0 });
  expect(getPurchase().costCents).toBe(0);
});

test('of two first edits, different fields both apply and the same field conflicts', () => {
  editPurchase(createEdit({ costCents: 100, vendor: null }, BLANK_PURCHASE));
  const result = editPurchase(createEdit({ costCents: 200, vendor: 'Depot' }, BLANK_PURCHASE), 'manager');
  expect(result.rejectedLines).toMatchObject([
    { id: 'costCents', error: { code: 'changed_by_someone_else' } },
  ]);
  expect(getPurchase()).toMatchObject({ costCents: 100, vendor: 'Depot' });
});

test('other columns are set, removed and checked one by one', () => {
  editPurchase({ extraFields: ['PO', 'Color', 'Size'].map((name) => ({ name, value: '1' })) });
  editPurchase({
    extraFields: [
      { name: 'PO', value: '2', seenValue: '1' },
      { name: 'Size', value: null },
    ],
  });
  const result = editPurchase({ extraFields: [{ name: 'PO', value: '3', seenValue: '1' }] }, 'manager');
  expect(result.error).toMatchObject({
    code: 'changed_by_someone_else',
    params: { userName: expect.any(String) },
  });
  expect(getPurchase().extraFields).toEqual([
    { name: 'PO', value: '2' },
    { name: 'Color', value: '1' },
  ]);
});

test('the number of other columns is bounded across edits', () => {
  editPurchase({
    extraFields: range(MAX_EXTRA_FIELD_COUNT).map((index) => ({ name: `C${index}`, value: 'x' })),
  });
  expect(editPurchase({ extraFields: [{ name: 'More', value: 'x' }] }).error.code).toBe(
    'too_many_extra_fields',
  );
});

test('several units share the model and the purchase, but no serial number, label or photo', () => {
  const written = company.runOperation('warehouse', 'registerTool', {
    name: 'Saw',
    make: 'Acme',
    assetNo: 'S-1',
    serialNumber: 'SN1',
    aliasCode: 'OLD-1',
    qrCode: company.createLabelCode(),
    purchase: { costCents: 500, photoId: 'receipt' },
    otherUnits: [{ assetNo: 'S-2', qrCode: company.createLabelCode() }],
  });
  expect(written.listRecords('tools')).toMatchObject([
    { assetNo: 'S-1', make: 'Acme', serialNumber: 'SN1', aliasCodes: ['OLD-1'] },
    { assetNo: 'S-2', make: 'Acme', serialNumber: null, aliasCodes: [] },
  ]);
  expect(written.listRecords('toolPurchases')).toMatchObject([
    { costCents: 500, pendingPhotos: [{ photoId: 'receipt' }] },
    { costCents: 500, pendingPhotos: [] },
  ]);
});
