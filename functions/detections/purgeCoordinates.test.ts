import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { omitRevokedCoordinates } from '@/domain/detections/coordinates';
import { migrateCompany, RECORDS_PER_STEP } from '@/functions/migrations/migrateCompany';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { purgeCoordinates } from './purgeCoordinates';

const TOOL_IDS = range(RECORDS_PER_STEP + 50).map((index) => `tool-${index}`);

function detectTools(company, toolIds, options) {
  const payload = { detections: toolIds.map((toolId) => ({ toolId })), coordinates: { lat: 40, lng: -105 } };
  company.tryOperation('crew', 'recordDetections', payload, options);
}

function createLocatedCompany() {
  const company = createTestCompany({ locationCaptureEnabled: true });
  for (const id of TOOL_IDS) addTool(company, { id });
  detectTools(company, TOOL_IDS);
  return company;
}

function setCapture(company, locationCaptureEnabled) {
  company.runOperation('manager', 'updateCompany', { locationCaptureEnabled });
}

/** Runs `runJob` on the stored `company`, and lists the tool IDs of the records that still have coordinates. */
async function listLocatedToolIds(company, runJob) {
  const { database, committers, records, companyId } = new MemoryServer(company);
  await runJob({ database, committer: committers[0] }, companyId);
  expect(records.listRecords('coordinatePurges')).toEqual([]);
  return [
    ...records.listRecords('tools').flatMap((tool) => (tool.lastSeenLat || tool.lastSeenLng ? tool.id : [])),
    ...records.listRecords('seenEvents').flatMap((event) => (event.lat || event.lng ? event.toolId : [])),
  ];
}

test('turning capture off hides coordinates at once, and overlapping runs remove them all', async () => {
  const company = createLocatedCompany();
  setCapture(company, false);
  expect(
    omitRevokedCoordinates(company.listRecords('companies')[0], company.getRecord('tools', 'tool-0')),
  ).toMatchObject({ lastSeenLat: null, lastSeenLng: null, lastSeenAt: expect.any(Number) });
  const runTwice = (...parameters) => Promise.all([1, 2].map(() => purgeCoordinates(...parameters)));
  expect(await listLocatedToolIds(company, runTwice)).toEqual([]);
});

test('turning capture on again keeps only the coordinates of later sightings', async () => {
  const company = createLocatedCompany();
  const offlineSightingTime = company.now;
  setCapture(company, false);
  setCapture(company, true);
  detectTools(company, ['tool-1']);
  detectTools(company, ['tool-2'], { occurredAt: offlineSightingTime });
  expect(company.getRecord('tools', 'tool-2').lastSeenLat).toBeNull();
  expect(await listLocatedToolIds(company, purgeCoordinates)).toEqual(['tool-1', 'tool-1']);
});

test.each([
  [false, 0],
  [true, 2 * TOOL_IDS.length],
])(
  'migrating release 1.0.0 with capture %s leaves %i records with coordinates',
  async (locationCaptureEnabled, expectedCount) => {
    const company = createLocatedCompany();
    company.updateRecord('companies', company.companyId, { locationCaptureEnabled, formatVersion: 1 });
    expect(await listLocatedToolIds(company, migrateCompany)).toHaveLength(expectedCount);
  },
);
