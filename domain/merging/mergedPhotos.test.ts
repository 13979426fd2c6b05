import { expect, test } from 'vitest';

import { listRecordPhotos } from '@/domain/erasure/listedPhotos';
import { mergeToolRecords } from '@/tests/support/archive';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const OWN_URL = 'media:/tools/survivor/own';
const REFERENCE = { collection: 'tools', recordId: 'duplicate', photoId: 'photo' };
const UPLOADED_URL = 'media:/tools/duplicate/photo';

test.each([
  ['photograph merge attach', null, UPLOADED_URL],
  ['photograph merge attach', OWN_URL, OWN_URL],
  ['photograph merge attach separate', null, null],
  ['photograph merge attach separate', OWN_URL, OWN_URL],
  ['photograph merge separate attach', null, null],
  ['merge photograph attach', OWN_URL, UPLOADED_URL],
  ['merge photograph separate attach', OWN_URL, OWN_URL],
])('the duplicate’s photo stays stored through "%s" beside %s', (stepNames, photoUrl, expectedUrl) => {
  const company = createTestCompany();
  const survivor = addTool(company, { id: 'survivor', photoUrl });
  const duplicate = addTool(company, { id: 'duplicate' });
  const listStoredPhotos = () =>
    ['tools', 'removedRecords'].flatMap((name) =>
      listRecordPhotos(name, company.getRecord(name, duplicate.id)),
    );
  const steps = {
    photograph: () =>
      company.runOperation('manager', 'updateTool', { toolId: duplicate.id, changes: {}, photoId: 'photo' }),
    merge: () => mergeToolRecords(company, survivor, duplicate),
    separate: () => company.runOperation('warehouse', 'separateTools', { recordId: duplicate.id }),
    attach() {
      // The media function accepts only a photo that the record in its path lists.
      expect(listStoredPhotos()).toEqual([REFERENCE]);
      company.runOperation('manager', 'attachPhoto', { ...REFERENCE, url: UPLOADED_URL });
    },
  };
  for (const name of stepNames.split(' ')) steps[name]();
  expect(listStoredPhotos()).toEqual([REFERENCE]);
  expect(company.getRecord('tools', survivor.id)).toMatchObject({ photoUrl: expectedUrl, pendingPhotos: [] });
});
