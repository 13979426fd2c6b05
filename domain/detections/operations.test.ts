import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const COORDINATES = { lat: 40, lng: -105 };
const NO_COORDINATES = { lat: null, lng: null };

function createScenario(companyFields = { locationCaptureEnabled: true }) {
  const company = createTestCompany(companyFields);
  const tool = addTool(company, { bleTagId: '0'.repeat(32) });
  function recordDetection({ coordinates = COORDINATES, ...detection } = {}, options = {}) {
    company.tryOperation(
      'crew',
      'recordDetections',
      { detections: [{ toolId: tool.id, ...detection }], coordinates },
      options,
    );
    return company.getRecord('tools', tool.id);
  }
  return { company, tool, recordDetection };
}

test.each([
  [{ locationCaptureEnabled: true }, COORDINATES],
  [{ locationCaptureEnabled: false }, NO_COORDINATES],
  [{ locationCaptureEnabled: true, isDemo: true }, NO_COORDINATES],
])('a company with %o stores %o', (companyFields, { lat, lng }) => {
  const { company, tool, recordDetection } = createScenario(companyFields);
  const { now } = company;
  expect(recordDetection()).toEqual({ ...tool, lastSeenAt: now, lastSeenLat: lat, lastSeenLng: lng });
  expect(company.listRecords('seenEvents')).toEqual([
    { id: expect.any(String), toolId: tool.id, type: 'seen', lat, lng, occurredAt: now, at: now },
  ]);
});

test('an older detection never replaces a newer one, and none is dated in the future', () => {
  const { company, recordDetection } = createScenario();
  const { now } = company;
  const latestTool = recordDetection({ batteryMillivolts: 2800 }, { occurredAt: now + HOUR_MS });
  expect(latestTool.lastSeenAt).toBe(now);
  expect(
    recordDetection(
      { coordinates: { lat: 1, lng: 1 }, batteryMillivolts: 3000 },
      { occurredAt: now - HOUR_MS },
    ),
  ).toEqual(latestTool);
});

test('a repeated clientId records one event', () => {
  const { company, recordDetection } = createScenario();
  const firstTool = recordDetection({}, { clientId: 'repeated' });
  expect(recordDetection({}, { clientId: 'repeated' })).toEqual(firstTool);
  expect(company.listRecords('seenEvents')).toHaveLength(1);
});

test('a battery update is not a sighting', () => {
  const { company, tool, recordDetection } = createScenario();
  expect(recordDetection({ batteryMillivolts: 2750, isBatteryUpdate: true })).toEqual({
    ...tool,
    bleBatteryMillivolts: 2750,
  });
  expect(company.listRecords('seenEvents')).toEqual([]);
});
