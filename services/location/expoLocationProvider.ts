import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import { TaskMutex } from '@/domain/TaskMutex';
import type { KeyValueStore } from '@/sync/ports';

import type { LocationProvider } from './LocationProvider';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 8000;
/** Android reports a lapsed "Only this time" grant exactly like a first denial, so the denial is stored. */
const DENIAL_KEY = 'location/isDenied';

async function obtainPermission(keyValueStore: KeyValueStore): Promise<boolean> {
  const wasDenied = (await keyValueStore.getValues([DENIAL_KEY]))[0] === 'true';
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted && (wasDenied || !permission.canAskAgain)) return false;
  const isDenied = !permission.granted && !(await Location.requestForegroundPermissionsAsync()).granted;
  if (isDenied !== wasDenied) await keyValueStore.setValues([[DENIAL_KEY, String(isDenied)]]);
  return !isDenied;
}

async function readPosition(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export function createExpoLocationProvider(keyValueStore: KeyValueStore): LocationProvider {
  const promptMutex = new TaskMutex();
  return {
    async getCoordinates() {
      if (!(await promptMutex.runTask(() => obtainPermission(keyValueStore)))) return null;
      const position = await withTimeout(readPosition, POSITION_TIMEOUT_MS).catch(() => null);
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    },
  };
}
