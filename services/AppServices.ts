import type { BackgroundScheduler } from './background/BackgroundScheduler';
import type { BleScanner } from './ble/BleScanner';
import type { DataServices } from './DataServices';
import type { ForegroundSignal } from './foreground/ForegroundSignal';
import type { LinkDispatcher } from './links/LinkDispatcher';
import type { LocationProvider } from './location/LocationProvider';
import type { NfcTagClient } from './nfc/NfcTagClient';
import type { PushGateway } from './push/PushGateway';

/** What an entry point hands to the app. */
export interface AppServices extends DataServices {
  backgroundScheduler: BackgroundScheduler;
  bleScanner: BleScanner;
  foregroundSignal: ForegroundSignal;
  nfcTagClient: NfcTagClient;
  linkDispatcher: LinkDispatcher;
  locationProvider: LocationProvider;
  pushGateway: PushGateway;
}
