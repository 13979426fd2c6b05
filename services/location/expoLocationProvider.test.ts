import { beforeEach, expect, test, vi } from 'vitest';

import { MemoryDisk } from '@/tests/support/memoryDisk';

import { createExpoLocationProvider } from './expoLocationProvider';

const COORDINATES = { lat: 40, lng: -105 };
const phone = vi.hoisted(() => ({}));

vi.mock('expo-location', () => {
  const getPermission = async () => ({ granted: phone.isGranted, canAskAgain: phone.canAskAgain });
  return {
    getForegroundPermissionsAsync: getPermission,
    requestForegroundPermissionsAsync() {
      phone.promptCount += 1;
      phone.isGranted = phone.grantsPermission;
      return getPermission();
    },
    getLastKnownPositionAsync: async () => ({ coords: { latitude: 40, longitude: -105 } }),
  };
});

beforeEach(() => {
  const disk = new MemoryDisk();
  Object.assign(phone, { disk, isGranted: false, canAskAgain: true, grantsPermission: true, promptCount: 0 });
});

/** Returns the provider of a new process. */
function startApp() {
  return createExpoLocationProvider(phone.disk.openStores().keyValueStore);
}

test('asks again after a one-time grant has lapsed, and not before', async () => {
  await startApp().getCoordinates();
  await startApp().getCoordinates();
  expect(phone.promptCount).toBe(1);
  phone.isGranted = false;
  expect(await startApp().getCoordinates()).toEqual(COORDINATES);
  expect(phone.promptCount).toBe(2);
});

test('does not ask again after a denial, in concurrent calls or after a restart', async () => {
  phone.grantsPermission = false;
  const provider = startApp();
  expect(await Promise.all([provider.getCoordinates(), provider.getCoordinates()])).toEqual([null, null]);
  expect(await startApp().getCoordinates()).toBeNull();
  expect(phone.promptCount).toBe(1);
});

test('a grant in the settings replaces an earlier denial', async () => {
  phone.grantsPermission = false;
  await startApp().getCoordinates();
  phone.isGranted = true;
  expect(await startApp().getCoordinates()).toEqual(COORDINATES);
  phone.isGranted = false;
  await startApp().getCoordinates();
  expect(phone.promptCount).toBe(2);
});

test('does not ask when the system would show no prompt', async () => {
  phone.canAskAgain = false;
  expect(await startApp().getCoordinates()).toBeNull();
  expect(phone.promptCount).toBe(0);
});
