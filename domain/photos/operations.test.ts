import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listPhotoSources } from './photos';

function attachToolPhotos(photoIds) {
  const company = createTestCompany();
  const pendingPhotos = ['older', 'newer'].map((photoId) => ({ photoId, userId: 'warehouse' }));
  addTool(company, { id: 'drill', pendingPhotos });
  for (const photoId of photoIds) {
    const url = `media:/tools/drill/${photoId}`;
    company.tryOperation('warehouse', 'attachPhoto', {
      collection: 'tools',
      recordId: 'drill',
      photoId,
      url,
    });
  }
  return company.requireRecord('tools', 'drill');
}

test.each([[['older', 'newer']], [['newer', 'older']], [['newer']], [['newer', 'newer']]])(
  'a tool shows its newer photo after the uploads %j',
  (photoIds) => {
    expect(listPhotoSources(attachToolPhotos(photoIds))).toEqual([
      { photoId: 'newer', url: 'media:/tools/drill/newer' },
    ]);
  },
);
