import { describe, expect, test, vi } from 'vitest';

import { createTlmPayload, createUidPayload, UNRELATED_PAYLOADS } from '@/dev/services/advertisementFrames';
import { MINUTE_MS } from '@/domain/time';
import { ForegroundSignal } from '@/services/foreground/ForegroundSignal';
import { BlePlxDouble } from '@/tests/support/blePlxDouble';
import { MemoryDisk } from '@/tests/support/memoryDisk';
import { createTagId } from '@/tests/support/tags';

import { SharedBleScanner } from './SharedBleScanner';
import { startTagSweep } from './startTagSweep';

const LOCATION_PERMISSIONS = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];
const IOS = { OS: 'ios', Version: '18.2', expectedPrompt: ['bluetooth'] };
const ANDROID_11 = { OS: 'android', Version: 30, expectedPrompt: LOCATION_PERMISSIONS };
const ANDROID_14 = {
  OS: 'android',
  Version: 34,
  expectedPrompt: [...LOCATION_PERMISSIONS, 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
};
const SCANNING = { availability: 'ready', scanState: 'scanning' };
const TAG_ID = createTagId(1);

/** Builds the production scanner, as at the start of the app. */
async function startApp(platform, phone = new BlePlxDouble(platform), disk = new MemoryDisk()) {
  vi.resetModules();
  for (const [name, exports] of Object.entries(phone.createModules())) vi.doMock(name, () => exports);
  const { createBlePlxRadio } = await import('./blePlxRadio');
  const { clock } = phone;
  const scanner = new SharedBleScanner(
    createBlePlxRadio(disk.openStores().keyValueStore),
    clock,
    new ForegroundSignal(phone.appState, clock, platform.OS),
  );
  const waitForEvents = () => clock.advanceBy(100);

  async function startListening() {
    const advertisements = [];
    const stopListening = scanner.subscribeToAdvertisements((advertisement) =>
      advertisements.push(advertisement),
    );
    await waitForEvents();
    function receivesAdvertisement() {
      advertisements.length = 0;
      phone.transmitPayload('device', createUidPayload(TAG_ID));
      return advertisements.length === 1;
    }
    return { receivesAdvertisement, stopListening };
  }

  await waitForEvents();
  return { phone, disk, clock, scanner, waitForEvents, startListening };
}

describe.each([IOS, ANDROID_11, ANDROID_14])('on $OS $Version', (platform) => {
  test('asks for permission at the first scan, not at launch, and only once', async () => {
    const { phone, disk, scanner, startListening } = await startApp(platform);
    expect(scanner.getStatus().availability).toBe('undetermined');
    expect(phone.prompts).toEqual([]);
    await startListening();
    expect(scanner.getStatus()).toEqual(SCANNING);

    expect((await startApp(platform, phone, disk)).scanner.getStatus().availability).toBe('ready');
    expect(phone.prompts).toEqual([platform.expectedPrompt]);
  });

  test('reports a denial, does not ask again by itself, and leads to the settings', async () => {
    const { phone, scanner, startListening } = await startApp(platform);
    phone.answerPrompt = () => 'never_ask_again';
    await startListening();
    await startListening();
    expect(scanner.getStatus()).toEqual({ availability: 'denied', scanState: 'stopped' });
    expect(phone).toMatchObject({ prompts: [platform.expectedPrompt], startTimes: [], openedSettings: [] });
    await scanner.requestAccess();
    expect(phone.openedSettings).toEqual(['APP']);
  });

  test('shares one scan that reports every repeat, and ends it after the last listener', async () => {
    const { phone, clock, startListening } = await startApp(platform);
    const first = await startListening();
    first.stopListening();
    const second = await startListening();
    await clock.advanceBy(MINUTE_MS);
    expect([
      first.receivesAdvertisement(),
      second.receivesAdvertisement(),
      second.receivesAdvertisement(),
    ]).toEqual([false, true, true]);
    second.stopListening();
    await clock.advanceBy(10 * MINUTE_MS);
    expect(phone.startTimes).toHaveLength(1);
    expect(phone.scan).toBeNull();
  });

  test('still hears each advertisement once after half an hour', async () => {
    const { phone, clock, scanner, startListening } = await startApp(platform);
    const { receivesAdvertisement } = await startListening();
    const handleStatusChange = vi.fn();
    scanner.subscribeToStatus(handleStatusChange);
    await clock.advanceBy(30 * MINUTE_MS);
    expect(receivesAdvertisement()).toBe(true);
    expect(phone.startTimes).toHaveLength(8);
    expect(handleStatusChange).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOff', 'off'],
    ['Resetting', 'unknown'],
    ['Unsupported', 'unsupported'],
  ])('stops in state %s and resumes when the adapter is on', async (state, availability) => {
    const { phone, scanner, waitForEvents, startListening } = await startApp(platform);
    const { receivesAdvertisement } = await startListening();
    phone.setAdapterState(state);
    await waitForEvents();
    expect(scanner.getStatus()).toEqual({ availability, scanState: 'stopped' });
    phone.setAdapterState('PoweredOn');
    await waitForEvents();
    expect(receivesAdvertisement()).toBe(true);
  });

  test('scans in the foreground only, and never starts six times in 30 seconds', async () => {
    const { phone, clock, scanner, waitForEvents, startListening } = await startApp(platform);
    const { receivesAdvertisement } = await startListening();
    for (let switchCount = 0; switchCount < 10; switchCount += 1) {
      phone.appState.setState('background');
      await clock.advanceBy(2000);
      expect(phone.scan).toBeNull();
      phone.appState.setState('active');
      await waitForEvents();
    }
    expect(phone.startTimes).toHaveLength(5);
    expect(scanner.getStatus().scanState).toBe('stopped');
    await clock.advanceBy(31_000);
    expect(receivesAdvertisement()).toBe(true);
  });

  test('reports a failed scan and recovers by itself', async () => {
    const { phone, clock, scanner, startListening } = await startApp(platform);
    const { receivesAdvertisement } = await startListening();
    phone.failScan(600);
    expect(scanner.getStatus().scanState).toBe('failed');
    await clock.advanceBy(10_000);
    expect(scanner.getStatus()).toEqual(SCANNING);
    expect(receivesAdvertisement()).toBe(true);
  });

  test('a sweep batches tags by their Eddystone identity and reports a break in listening', async () => {
    const { phone, clock, scanner, waitForEvents } = await startApp(platform);
    const updates = [];
    startTagSweep(scanner, clock, (update) => updates.push(update));
    await waitForEvents();
    const deviceId = platform.OS === 'ios' ? '5B1C0E4A-0000-4000-8000-000000000001' : 'AA:BB:CC:DD:EE:FF';
    for (const payload of [createUidPayload(TAG_ID), createTlmPayload(2900), createUidPayload(TAG_ID)])
      phone.transmitPayload(deviceId, payload);
    for (const [id, payload] of Object.entries(UNRELATED_PAYLOADS)) phone.transmitPayload(id, payload);
    await clock.advanceBy(400);
    phone.appState.setState('background');
    await clock.advanceBy(MINUTE_MS);
    expect([updates[0], updates.at(-1)]).toMatchObject([
      { isFinal: false, freshSignals: [{ bleTagId: TAG_ID, batteryMillivolts: 2900, sampleCount: 3 }] },
      { isFinal: true, freshSignals: [] },
    ]);

    const resumedAt = clock.now;
    phone.appState.setState('active');
    await clock.advanceBy(400);
    expect(updates.at(-1)).toMatchObject({ listeningSince: resumedAt, signals: [] });
  });
});

describe.each([ANDROID_11, ANDROID_14])('on Android API level $Version', (platform) => {
  test('in the background, where no timer runs, the first advertisement ends the scan unreported', async () => {
    const { phone, clock, startListening } = await startApp(platform);
    const { receivesAdvertisement } = await startListening();
    phone.appState.setState('background');
    clock.skipTime(2000);
    expect(receivesAdvertisement()).toBe(false);
    expect(phone.scan).toBeNull();
  });

  test('approximate location is a denial, after which the user can be asked again', async () => {
    const { phone, scanner, startListening } = await startApp(platform);
    phone.answerPrompt = (permission) => (permission === 'ACCESS_FINE_LOCATION' ? 'denied' : 'granted');
    const { receivesAdvertisement } = await startListening();
    expect(scanner.getStatus().availability).toBe('denied');
    phone.answerPrompt = () => 'granted';
    await scanner.requestAccess();
    expect(receivesAdvertisement()).toBe(true);
    expect(phone.openedSettings).toEqual([]);
  });

  test('a lapsed one-time permission is no denial', async () => {
    const { phone, disk, startListening } = await startApp(platform);
    await startListening();
    phone.grantedPermissions.clear();
    expect((await startApp(platform, phone, disk)).scanner.getStatus().availability).toBe('undetermined');
  });

  test('each switch that is off leads to its own settings page', async () => {
    const { phone, scanner, waitForEvents, startListening } = await startApp(platform);
    phone.isLocationOn = false;
    const { receivesAdvertisement } = await startListening();
    expect(scanner.getStatus().availability).toBe('location_off');
    await scanner.requestAccess();
    phone.isLocationOn = true;
    phone.appState.emitFocus();
    await waitForEvents();
    expect(receivesAdvertisement()).toBe(true);
    phone.setAdapterState('PoweredOff');
    await scanner.requestAccess();
    expect(phone.openedSettings).toEqual(['LOCATION_SOURCE_SETTINGS', 'BLUETOOTH_SETTINGS']);
  });

  test('asks for permission when Bluetooth is turned on during the first scan', async () => {
    const { phone, waitForEvents, startListening } = await startApp(platform);
    phone.setAdapterState('PoweredOff');
    const { receivesAdvertisement } = await startListening();
    phone.setAdapterState('PoweredOn');
    await waitForEvents();
    expect(receivesAdvertisement()).toBe(true);
  });

  test.each([
    [101, 'denied'],
    [601, 'location_off'],
  ])('explains scan error %i', async (errorCode, availability) => {
    const { phone, scanner, startListening } = await startApp(platform);
    await startListening();
    phone.failScan(errorCode);
    expect(scanner.getStatus()).toEqual({ availability, scanState: 'stopped' });
  });
});
