import type { LocationProvider } from '@/services/location/LocationProvider';

import { DevSwitch } from './DevSwitch';

export const FAKE_COORDINATES = { lat: 39.7392, lng: -104.9903 };

export const locationPermissionSwitch = new DevSwitch(true);

export const fakeLocationProvider: LocationProvider = {
  getCoordinates: async () => (locationPermissionSwitch.getValue() ? FAKE_COORDINATES : null),
};
