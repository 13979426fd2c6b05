import type { DataServices } from './DataServices';
import type { LocationProvider } from './location/LocationProvider';
import type { PushGateway } from './push/PushGateway';

/** What an entry point hands to the app. */
export interface AppServices extends DataServices {
  locationProvider: LocationProvider;
  pushGateway: PushGateway;
}
