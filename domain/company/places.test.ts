import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { addPlanSheet } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { listPlaceTypePayloads, PLACE_TYPE_PAGE_SIZE } from './placeTypes';

function updatePlace(company, placeId, changes) {
  return company.tryOperation('manager', 'updatePlace', {
    ...company.getRecord('places', placeId),
    placeId,
    ...changes,
  }).error?.code;
}

function addAreaChain(company, rootPlaceId, areaCount) {
  const placeIds = [rootPlaceId];
  for (let index = 0; index < areaCount; index += 1) {
    const written = company.runOperation('manager', 'createPlace', {
      name: 'Shelf',
      type: 'area',
      parentPlaceId: placeIds.at(-1),
    });
    placeIds.push(written.listRecords('places')[0].id);
  }
  return placeIds;
}

test.each([
  ['place_cycle', 'tool-crib', { parentPlaceId: 'tool-crib' }],
  ['place_cycle', 'main-warehouse', { type: 'area', parentPlaceId: 'tool-crib' }],
  ['place_name_taken', 'spare-van', { name: ' VAN 1 ' }],
  [undefined, 'jobsite', { type: 'van' }],
  ['last_warehouse', 'main-warehouse', { type: 'van' }],
  ['responsible_user_unavailable', 'spare-van', { responsibleUserId: 'manager' }],
  ['invalid_payload', 'tool-crib', { parentPlaceId: null }],
  [undefined, 'spare-van', { type: 'jobsite', name: 'Tool crib' }],
])('answers %s to a change of %s to %j', (expectedCode, placeId, changes) => {
  expect(updatePlace(createTestCompany(), placeId, changes)).toBe(expectedCode);
});

test('limits the depth of a new area and of a moved tree', () => {
  const company = createTestCompany();
  const placeIds = addAreaChain(company, 'main-warehouse', MAX_PLACE_DEPTH - 1);
  addAreaChain(company, 'tool-crib', 1);

  expect(() => addAreaChain(company, placeIds.at(-1), 1)).toThrow('place_too_deep');
  expect(updatePlace(company, 'tool-crib', { parentPlaceId: placeIds.at(-2) })).toBe('place_too_deep');
  expect(updatePlace(company, 'tool-crib', { parentPlaceId: placeIds.at(-3) })).toBeUndefined();
});

test('statuses follow an area into another type of place, also through a rejected transfer', () => {
  const company = createTestCompany();
  const tools = range(2).map(() => addTool(company, { expectedPlaceId: 'tool-crib' }));
  const [line] = sendTools(company, 'warehouse', 'crew', tools.slice(1));
  updatePlace(company, 'tool-crib', { parentPlaceId: 'spare-van' });
  company.runOperation('crew', 'rejectTransferLines', { lineIds: [line.id], reasonCode: 'not_received' });
  expect(company.listRecords('tools').map(({ status }) => status)).toEqual(['in_use', 'in_use']);
});

test('a jobsite of 5,000 tools becomes a warehouse in bounded commits', () => {
  const company = createTestCompany();
  const tool = addTool(company, { status: 'in_use', expectedPlaceId: 'jobsite', dueDate: '2027-02-01' });
  for (const index of range(4999)) company.addRecord('tools', { ...tool, id: `tool-${index}` });
  const writtenCounts = [
    company.runOperation('manager', 'updatePlace', { placeId: 'jobsite', name: 'Yard', type: 'warehouse' }),
    ...listPlaceTypePayloads(company, 'jobsite').map((payload) =>
      company.runOperation('manager', 'applyPlaceType', payload),
    ),
  ].map((written) => written.listRecords('tools').length);
  expect(Math.max(...writtenCounts)).toBe(PLACE_TYPE_PAGE_SIZE);
  expect(
    company.listRecords('tools').filter(({ status, dueDate }) => status !== 'available' || dueDate),
  ).toEqual([]);
});

test('a transfer that was made before a type was corrected still arrives', () => {
  const company = createTestCompany();
  const payload = createTransferPayload(company, 'spare-van', [addTool(company)]);
  updatePlace(company, 'spare-van', { type: 'jobsite' });
  company.runOperation('foreman', 'transferTools', payload);
  expect(company.listRecords('transferLines')).toMatchObject([{ toType: 'jobsite', state: 'accepted' }]);
});

test('a jobsite keeps its type while it has plans or tools on their way', () => {
  const company = createTestCompany();
  addPlanSheet(company);
  expect(updatePlace(company, 'jobsite', { type: 'van' })).toBe('job_has_plans');
  sendTools(company, 'warehouse', 'jobsite', [addTool(company)]);
  expect(updatePlace(company, 'jobsite', { type: 'van' })).toBe('place_has_incoming_tools');
});

test('pending lines to a van follow its responsible person', () => {
  const company = createTestCompany();
  const lineIds = sendTools(company, 'warehouse', 'crew-van', [addTool(company)]).map((line) => line.id);
  updatePlace(company, 'crew-van', { responsibleUserId: 'crew-2' });

  expect(company.tryOperation('crew', 'acceptTransferLines', { lineIds }).status).toBe('rejected');
  expect(company.tryOperation('crew-2', 'acceptTransferLines', { lineIds }).status).toBe('applied');
});
