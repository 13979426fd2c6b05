import { beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { createUidPayload } from '@/dev/services/advertisementFrames';
import { MINUTE_MS } from '@/domain/time';
import { BATCH_DELAY_MS } from '@/services/detections/DetectionReporter';
import { createTagId } from '@/tests/support/tags';
import { addTool, getLabelUrl } from '@/tests/support/testCompany';

import {
  advanceTime,
  createSampleServer,
  getCurrentRoute,
  leaveApp,
  openRoute,
  pressButton,
  startApp,
  stopApp,
} from './support/app';
import { emitAppState, emitUrl, phone, PHONE_POSITION } from './support/phone';

const COUNT_PARAMS = { placeId: 'test-van', method: 'ble' };

let server, transport, tools;

beforeEach(async () => {
  ({ server } = createSampleServer((company) => {
    company.updateRecord('companies', company.companyId, { locationCaptureEnabled: true });
    company.addPlace({ id: 'test-van', type: 'van', name: 'Test van' });
    tools = Array.from({ length: 8 }, (_value, index) =>
      addTool(company, { expectedPlaceId: 'test-van', bleTagId: createTagId(index) }),
    );
  }));
  ({ transport } = await startApp(server, 'foreman'));
});

/** Android pauses the activity, delivers the intent and resumes. React renders between these events. */
async function tapTag(tool) {
  await act(async () => emitAppState('background'));
  await act(async () => emitUrl(getLabelUrl('tool', tool)));
  await act(async () => emitAppState('active'));
}

test('a tap opens the tool, records where it was seen and keeps the listeners', async () => {
  transport.subscribeToChanges.mockClear();
  await tapTag(tools[0]);
  await advanceTime(BATCH_DELAY_MS + 1000);
  expect(getCurrentRoute()).toMatchObject({ name: 'Tool', params: { toolId: tools[0].id } });
  expect(server.records.getRecord('tools', tools[0].id).lastSeenLat).toBe(PHONE_POSITION.latitude);
  expect(transport.resetConnection).not.toHaveBeenCalled();
  expect(transport.subscribeToChanges).not.toHaveBeenCalled();
});

test('six taps, 3 s apart, add to a count without a break in its Bluetooth scan', async () => {
  await openRoute('Count', COUNT_PARAMS);
  for (const tool of tools.slice(0, 6)) {
    await tapTag(tool);
    await advanceTime(3000);
  }
  phone.bluetooth.transmitPayload('device', createUidPayload(tools[6].bleTagId));
  await advanceTime(500);
  expect(screen.getByRole('tab', { name: 'Found: 7' })).toBeOnTheScreen();
  expect(phone.bluetooth.startTimes).toHaveLength(1);
  await pressButton('Submit count');
  expect(screen.getByRole('button', { name: 'Keep counting' })).toBeOnTheScreen();
  expect(screen.queryByText('The sweep was interrupted')).toBeNull();
});

test('leaving the app stores the sightings of a count at once', async () => {
  await openRoute('Count', COUNT_PARAMS);
  await tapTag(tools[0]);
  await leaveApp(MINUTE_MS);
  await stopApp();
  await startApp(server, 'foreman');
  expect(server.records.getRecord('tools', tools[0].id).lastSeenAt).toBeLessThan(Date.now() - MINUTE_MS);
});

test.each([
  ['the `active` event', async () => {}],
  ['the overdue timers', () => advanceTime(500)],
])('a long absence is not listening time when the app resumes with %s', async (_order, runOverdueTimers) => {
  await openRoute('Count', COUNT_PARAMS);
  await tapTag(tools[0]);
  await advanceTime(1000);
  await leaveApp(30 * MINUTE_MS);
  await runOverdueTimers();
  await act(async () => emitAppState('active'));
  await advanceTime(500);
  await pressButton('Continue that count');
  await pressButton('Submit count');
  expect(screen.getByText('The sweep was interrupted')).toBeOnTheScreen();
});
