import { noop, once } from 'es-toolkit';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { hasServicesEnabledAsync } from 'expo-location';
import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { EDDYSTONE_SERVICE_UUID } from '@/domain/ble';
import { Emitter } from '@/sync/Emitter';
import type { KeyValueStore } from '@/sync/ports';

import type { BleAvailability, BleBlocker, BleRadio } from './BleScanner';

const ANDROID_12_API_LEVEL = 31;
/** Holds a `PromptResult`. Neither system says whether it has asked the user without asking. */
const PROMPT_RESULT_KEY = 'bluetooth/promptResult';

/** By default iOS reports each tag once, and Android listens a tenth of the time. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency, legacyScan: true };

const AVAILABILITY_BY_STATE: Record<State, BleAvailability> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

const BLOCKER_BY_ERROR_CODE: Partial<Record<BleErrorCode, BleBlocker>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

type PromptResult = 'shown' | 'denied' | 'blocked';

/** Beacons need precise location on every version. The library reads device names, which needs `CONNECT`. */
function listAndroidPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } =
    PermissionsAndroid.PERMISSIONS;
  const bluetoothPermissions =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [];
  return [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, ...bluetoothPermissions];
}

async function hasAndroidPermissions(): Promise<boolean> {
  const checks = listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

async function requestAndroidPermissions(): Promise<PromptResult> {
  const results = Object.values(await PermissionsAndroid.requestMultiple(listAndroidPermissions()));
  if (results.includes('never_ask_again')) return 'blocked';
  return results.includes('denied') ? 'denied' : 'shown';
}

export function createBlePlxRadio(keyValueStore: KeyValueStore): BleRadio {
  const isAndroid = Platform.OS === 'android';
  const changeEmitter = new Emitter();
  // On iOS, creating the manager shows the permission prompt.
  const getManager = once(() => {
    const manager = new BleManager();
    manager.onStateChange(() => changeEmitter.emitEvent());
    return manager;
  });
  // Location services can be switched in the notification shade, which takes only the focus from the app.
  if (isAndroid) AppState.addEventListener('focus', () => changeEmitter.emitEvent());

  async function readPromptResult(): Promise<string | null> {
    return (await keyValueStore.getValues([PROMPT_RESULT_KEY]))[0] ?? null;
  }

  async function readAdapterAvailability(): Promise<BleAvailability> {
    return AVAILABILITY_BY_STATE[await getManager().state()];
  }

  /** Android's adapter state ignores permissions and location services. */
  async function readAndroidAvailability(): Promise<BleAvailability> {
    const adapterAvailability = await readAdapterAvailability();
    if (adapterAvailability !== 'ready') return adapterAvailability;
    if (await hasAndroidPermissions()) return (await hasServicesEnabledAsync()) ? 'ready' : 'location_off';
    // A permission granted "only this time" lapses without having been denied.
    return ((await readPromptResult()) ?? 'shown') === 'shown' ? 'undetermined' : 'denied';
  }

  async function readIosAvailability(): Promise<BleAvailability> {
    return (await readPromptResult()) ? readAdapterAvailability() : 'undetermined';
  }

  async function requestAndroidAccess(availability: BleAvailability): Promise<void> {
    if (availability === 'off') return void (await startActivityAsync(ActivityAction.BLUETOOTH_SETTINGS));
    if (availability === 'location_off')
      return void (await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS));
    const promptResult = await requestAndroidPermissions();
    await keyValueStore.setValues([[PROMPT_RESULT_KEY, promptResult]]);
    if (promptResult === 'blocked' && availability === 'denied') await openSettings();
  }

  async function requestIosAccess(availability: BleAvailability): Promise<void> {
    if (availability !== 'undetermined') return openSettings();
    await keyValueStore.setValues([[PROMPT_RESULT_KEY, 'shown' satisfies PromptResult]]);
    getManager();
  }

  return {
    readAvailability: isAndroid ? readAndroidAvailability : readIosAvailability,
    requestAccess: isAndroid ? requestAndroidAccess : requestIosAccess,
    subscribeToChanges: changeEmitter.addListener,
    startScan(onAdvertisement, onError) {
      getManager()
        .startDeviceScan([EDDYSTONE_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
          if (error) onError(BLOCKER_BY_ERROR_CODE[error.errorCode] ?? null);
          else if (device) onAdvertisement(device);
        })
        .catch(() => onError(null));
    },
    // The library removes the scan listener before the native call that can reject.
    stopScan: () => void getManager().stopDeviceScan().catch(noop),
  };
}
