import { expect, test } from 'vitest';

import { createDetectionFunctions } from '@/functions/detections';
import {
  getTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

test('the schedule finds a company that turned capture off, and removes its coordinates', async () => {
  const company = await seedTestCompany((builder) => {
    builder.updateRecord('companies', builder.companyId, { locationCaptureEnabled: true });
    const detections = [{ toolId: addTool(builder).id }];
    builder.runOperation('crew', 'recordDetections', { detections, coordinates: { lat: 40, lng: -105 } });
  });
  await pushOperation(company, 'manager', 'updateCompany', { locationCaptureEnabled: false });
  expect(await listStoredRecords(company, 'seenEvents')).toMatchObject([{ lat: 40 }]);
  await createDetectionFunctions(getTestServer()).purgeCoordinates.run({});
  expect(await listStoredRecords(company, 'tools')).toMatchObject([{ lastSeenLat: null, lastSeenLng: null }]);
  expect(await listStoredRecords(company, 'seenEvents')).toMatchObject([{ lat: null, lng: null }]);
  expect(await readStoredRecord(company, 'coordinatePurges', company.companyId)).toBeUndefined();
});
