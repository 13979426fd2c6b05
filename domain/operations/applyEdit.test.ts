import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { createEdit } from '@/domain/editedFields';
import { OPERATIONS } from '@/domain/registry/operations';
import { formatFailure } from '@/lib/formatMessages';
import { en } from '@/locales/en';
import { getTranslator } from '@/locales/translator';
import { addBin, addItem, addPlanSheet, addProject, addReorder, addTask } from '@/tests/support/fieldRecords';
import { createTagId } from '@/tests/support/tags';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

let company;

beforeEach(() => {
  company = createTestCompany();
});

const addKit = () =>
  company.addRecord('kits', { id: company.createUuid(), name: 'Kit', qrCode: company.createLabelCode() });
const getVan = () => company.getRecord('places', 'crew-van');
const getCompany = () => company.getRecord('companies', company.companyId);
const withIdField = (idField) => (id, edit) => ({ [idField]: id, ...edit });
const NAMES = ['A', 'B', 'C'];

describe.each([
  ['updateTool', 'warehouse', addTool, 'name', NAMES, (toolId, changes) => ({ toolId, changes })],
  ['pairBleTag', 'warehouse', addTool, 'bleTagId', [1, 2, 3].map(createTagId), withIdField('toolId')],
  ['bindNfcTag', 'warehouse', addTool, 'nfcUid', ['04000001', '04000002', '04000003'], withIdField('toolId')],
  ['updateKit', 'warehouse', addKit, 'name', NAMES, withIdField('kitId')],
  ['updateItem', 'warehouse', addItem, 'sku', NAMES, withIdField('itemId')],
  ['updateBin', 'warehouse', addBin, 'placeId', ['tool-crib', 'jobsite', 'crew-van'], withIdField('binId')],
  ['setReorderQty', 'warehouse', addReorder, 'qty', [1, 2, 3], withIdField('reorderId')],
  ['updatePlace', 'manager', getVan, 'name', NAMES, (placeId, edit) => ({ placeId, type: 'van', ...edit })],
  ['updateProject', 'manager', addProject, 'name', NAMES, withIdField('projectId')],
  ['updatePlanSheet', 'manager', addPlanSheet, 'title', NAMES, withIdField('sheetId')],
  ['updateTask', 'foreman', addTask, 'assigneeId', ['crew', 'crew-2', null], withIdField('taskId')],
  ['updateCompany', 'manager', getCompany, 'certificationTypes', [['A'], ['B'], []], (_id, edit) => edit],
  [
    'importTools',
    'warehouse',
    addTool,
    'category',
    NAMES,
    (toolId, changes) => ({ lines: [{ toolId, changes, custody: {} }] }),
  ],
  [
    'importItems',
    'warehouse',
    addItem,
    'name',
    NAMES,
    (itemId, changes) => ({ lines: [{ itemId, changes, bins: [] }] }),
  ],
])('%s', (op, role, addRecord, field, [firstValue, secondValue, thirdValue], createPayload) => {
  let record;
  const submitEdit = (userId, edit) => company.tryOperation(userId, op, createPayload(record.id, edit));
  const getStoredValue = () =>
    company.listWrites().find((write) => write.record.id === record.id && field in write.record).record[
      field
    ];

  beforeEach(() => {
    record = addRecord(company);
    submitEdit(role, createEdit({ [field]: firstValue }, record));
  });

  test('loses to an edit that it did not see', () => {
    const changedAt = company.now - 1;
    const userName = company.getRecord('users', role).displayName;
    expect(submitEdit(`${role}-2`, createEdit({ [field]: secondValue }, record)).error).toMatchObject({
      code: 'changed_by_someone_else',
      params: { field, userName, changedAt },
    });
    expect(getStoredValue()).toEqual(firstValue);
    expect(en.fieldNames).toHaveProperty(field);
  });

  test.each([
    [
      'it sets the value that is already there',
      () => createEdit({ [field]: firstValue }, record),
      firstValue,
    ],
    [
      'it leaves the field as it saw it',
      () => createEdit({ [field]: record[field] ?? firstValue }, record),
      firstValue,
    ],
    [
      'it saw the earlier edit',
      () => createEdit({ [field]: thirdValue }, { [field]: firstValue }),
      thirdValue,
    ],
    ['it comes from release 1.0.0', () => ({ [field]: secondValue }), secondValue],
  ])('has no conflict when %s', (_description, createSecondEdit, expectedValue) => {
    expect(submitEdit(`${role}-2`, createSecondEdit())).toMatchObject({ error: null, rejectedLines: [] });
    expect(getStoredValue()).toEqual(expectedValue);
  });
});

test('every operation named update… takes the values that it replaces, except for own settings', () => {
  const names = Object.keys(OPERATIONS).filter((name) => {
    if (!name.startsWith('update')) return false;
    const jsonSchema = z.toJSONSchema(OPERATIONS[name].schema, { io: 'input', unrepresentable: 'any' });
    return !/seenValues|seenEditCount/.test(JSON.stringify(jsonSchema));
  });
  expect(names).toEqual(['updateProfile']);
});

test('renaming a van keeps the driver that someone else has set', () => {
  const { id: placeId, ...van } = getVan();
  for (const changes of [{ responsibleUserId: 'crew-2' }, { name: 'Van 9' }])
    company.runOperation('manager', 'updatePlace', { placeId, ...createEdit({ ...van, ...changes }, van) });
  expect(getVan()).toMatchObject({ name: 'Van 9', responsibleUserId: 'crew-2' });
});

test('a conflict names nobody when the value does not come from an edit', () => {
  const { id: placeId, ...van } = getVan();
  const setDriver = (responsibleUserId) =>
    company.tryOperation('manager', 'updatePlace', {
      placeId,
      ...createEdit({ ...van, responsibleUserId }, van),
    });
  setDriver('crew-2');
  company.runOperation('manager-2', 'disableUser', { userId: 'crew-2' });
  expect(formatFailure(getTranslator('en'), setDriver('foreman').error)).toBe(
    'Changed by someone else\nResponsible: changed to “none”\nYour “Fran Foreman” was not saved.',
  );
});

test('a tool stays in the kit that got it first, and the other tools are added', () => {
  const [tool, otherTool] = [addTool(company), addTool(company)];
  const seenKitIds = { [tool.id]: null, [otherTool.id]: null };
  const [kit, otherKit] = [addKit(), addKit()];
  company.runOperation('warehouse', 'updateKit', { kitId: kit.id, addedToolIds: [tool.id], seenKitIds });
  const payload = { kitId: otherKit.id, addedToolIds: [tool.id, otherTool.id], seenKitIds };
  expect(company.tryOperation('warehouse-2', 'updateKit', payload).rejectedLines).toMatchObject([
    { id: tool.id, error: { params: { field: 'kitId', storedValue: 'Kit', userName: 'Wes Warehouse' } } },
  ]);
  expect(company.listRecords('tools').map(({ kitId }) => kitId)).toEqual([kit.id, otherKit.id]);
});

test('a photo replaces only the photo that the user saw', () => {
  const toolId = addTool(company).id;
  const replacePhoto = (userId, photoId, seenPhotoId) =>
    company.tryOperation(userId, 'updateTool', { toolId, changes: {}, photoId, seenPhotoId }).error;
  expect(replacePhoto('warehouse', 'first', null)).toBeNull();
  expect(replacePhoto('warehouse-2', 'second', null).params).toMatchObject({
    field: 'photoId',
    userName: 'Wes Warehouse',
  });
  expect(replacePhoto('warehouse-2', 'second', 'first')).toBeNull();
});
