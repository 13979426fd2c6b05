import { expect, test } from 'vitest';

import { listPhotoSources } from '@/domain/photos/photos';
import { createCompanyView, updateViewRecord } from '@/tests/support/companyView';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { findToolPhoto } from './findToolPhoto';

test('a tool shows the photo of another unit for as long as that unit has one and the same model', () => {
  const company = createTestCompany();
  const [tool, otherUnit] = [addTool(company, { name: 'Band saw' }), addTool(company, { name: 'BANDSAW' })];
  const photoUrl = `media:/tools/${otherUnit.id}/photo`;
  const [expectedPhoto] = listPhotoSources({ ...otherUnit, photoUrl });
  const view = createCompanyView(company, 'manager');
  function getPhotoAfter(changes) {
    updateViewRecord(view, 'tools', otherUnit.id, changes);
    return findToolPhoto(view, tool);
  }

  expect(expectedPhoto).toBeDefined();
  expect(findToolPhoto(view, tool)).toBeUndefined();
  expect(getPhotoAfter({ photoUrl })).toEqual(expectedPhoto);
  expect(getPhotoAfter({ name: 'Drill' })).toBeUndefined();
  expect(getPhotoAfter({ name: 'Band saw' })).toEqual(expectedPhoto);
  expect(getPhotoAfter({ photoUrl: null })).toBeUndefined();
});
