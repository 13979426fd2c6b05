import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import type { LocationProvider } from './LocationProvider';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 8000;

async function hasPermission(): Promise<boolean> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== Location.PermissionStatus.UNDETERMINED) return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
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

export const expoLocationProvider: LocationProvider = {
  async getCoordinates() {
    if (!(await hasPermission())) return null;
    const position = await withTimeout(readPosition, POSITION_TIMEOUT_MS).catch(() => null);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
