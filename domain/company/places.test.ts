import { expect, test } from 'vitest';

import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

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
  ['place_in_use', 'jobsite', { type: 'van' }],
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

test('an area with tools cannot move into another type of place', () => {
  const company = createTestCompany();
  addTool(company, { expectedPlaceId: 'tool-crib' });
  expect(updatePlace(company, 'tool-crib', { parentPlaceId: 'spare-van' })).toBe('place_in_use');
});

test('pending lines to a van follow its responsible person', () => {
  const company = createTestCompany();
  const lineIds = sendTools(company, 'warehouse', 'crew-van', [addTool(company)]).map((line) => line.id);
  updatePlace(company, 'crew-van', { responsibleUserId: 'crew-2' });

  expect(company.tryOperation('crew', 'acceptTransferLines', { lineIds }).status).toBe('rejected');
  expect(company.tryOperation('crew-2', 'acceptTransferLines', { lineIds }).status).toBe('applied');
});
