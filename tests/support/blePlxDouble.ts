import { EventEmitter } from 'node:events';

import { MemoryClock } from './memoryClock';
import { createAppState } from './tags';

const STATE_NAMES = ['Unknown', 'Resetting', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'];
const PERMISSION_NAMES = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
];
const LOW_LATENCY_SCAN_MODE = 2;
const SCAN_DEGRADATION_MS = 10 * 60_000;

function createEnum(names) {
  return Object.fromEntries(names.map((name) => [name, name]));
}

/** One phone's Bluetooth stack behind react-native-ble-plx 3.5.1, with the failures that real ones have. */
export class BlePlxDouble {
  clock = new MemoryClock(0);
  appState = createAppState();
  adapterState = 'PoweredOn';
  isLocationOn = true;
  grantedPermissions = new Set();
  /** Returns the user's answer to the prompt for one Android permission, or for `bluetooth` on iOS. */
  answerPrompt = (_permission) => 'granted';
  prompts = [];
  openedSettings = [];
  startTimes = [];
  /** The native scan, or null. */
  scan = null;
  events = new EventEmitter();
  #iosAuthorization = null;

  constructor(platform) {
    this.platform = platform;
  }

  /** Returns the replacement of each module that the adapter imports. */
  createModules() {
    const phone = this;
    return {
      'react-native': {
        Platform: this.platform,
        AppState: this.appState,
        PermissionsAndroid: {
          PERMISSIONS: createEnum(PERMISSION_NAMES),
          check: async (permission) => this.grantedPermissions.has(permission),
          requestMultiple: async (permissions) => this.#requestAndroidPermissions(permissions),
        },
      },
      'react-native-ble-plx': {
        BleManager: function createBleManager() {
          return phone.#createManager();
        },
        State: createEnum(STATE_NAMES),
        ScanMode: { LowPower: 0, LowLatency: LOW_LATENCY_SCAN_MODE },
        BleErrorCode: {
          BluetoothUnsupported: 100,
          BluetoothUnauthorized: 101,
          BluetoothPoweredOff: 102,
          ScanStartFailed: 600,
          LocationServicesDisabled: 601,
        },
      },
      'expo-location': { hasServicesEnabledAsync: async () => this.isLocationOn },
      'expo-linking': { openSettings: async () => void this.openedSettings.push('APP') },
      'expo-intent-launcher': {
        ActivityAction: createEnum(['BLUETOOTH_SETTINGS', 'LOCATION_SOURCE_SETTINGS']),
        startActivityAsync: async (action) => this.openedSettings.push(action),
      },
    };
  }

  setAdapterState(state) {
    this.adapterState = state;
    // iOS ends the scan without an error.
    if (state !== 'PoweredOn' && this.platform.OS === 'android') this.failScan(102);
    else if (state !== 'PoweredOn') this.scan = null;
    this.events.emit('state', state);
  }

  /** Errors reach the scan's listener, never the promise. */
  failScan(errorCode) {
    this.scan = null;
    this.events.emit('scan', { errorCode }, null);
  }

  transmitPayload(id, payload) {
    if (!this.scan) return;
    const { serviceUuids, options, startedAt, reportedIds } = this.scan;
    const isDropped =
      this.platform.OS === 'ios'
        ? reportedIds.has(id) && !options.allowDuplicates
        : options.scanMode !== LOW_LATENCY_SCAN_MODE ||
          options.legacyScan === false ||
          this.clock.now - startedAt > SCAN_DEGRADATION_MS;
    if (isDropped || !serviceUuids.some((uuid) => payload.serviceData?.[uuid])) return;
    reportedIds.add(id);
    this.events.emit('scan', null, { id, rssi: -60, ...payload });
  }

  #requestAndroidPermissions(permissions) {
    this.prompts.push(permissions);
    return Object.fromEntries(
      permissions.map((permission) => {
        const isUnknown = permission.startsWith('BLUETOOTH_') && this.platform.Version < 31;
        const answer = isUnknown ? 'never_ask_again' : this.answerPrompt(permission);
        if (answer === 'granted') this.grantedPermissions.add(permission);
        return [permission, answer];
      }),
    );
  }

  #getState() {
    if (this.platform.OS === 'android' || this.#iosAuthorization === 'granted') return this.adapterState;
    return this.#iosAuthorization ? 'Unauthorized' : 'Unknown';
  }

  #getAndroidStartError() {
    const permissions = this.platform.Version >= 31 ? PERMISSION_NAMES : ['ACCESS_FINE_LOCATION'];
    if (this.adapterState !== 'PoweredOn') return 102;
    if (!permissions.every((permission) => this.grantedPermissions.has(permission))) return 101;
    if (!this.isLocationOn) return 601;
    return this.startTimes.filter((time) => this.clock.now - time <= 30_000).length > 5 ? 600 : null;
  }

  #createManager() {
    let scanListener = null;
    if (this.platform.OS === 'ios' && !this.#iosAuthorization) {
      this.prompts.push(['bluetooth']);
      this.clock.startTimer(() => {
        this.#iosAuthorization = this.answerPrompt('bluetooth');
        this.events.emit('state', this.#getState());
      }, 50);
    }
    return {
      state: async () => this.#getState(),
      onStateChange: (listener) => this.events.on('state', listener),
      startDeviceScan: async (serviceUuids, options, listener) => {
        if (!serviceUuids || !options) throw new Error('A null argument crashes an iOS release build');
        // Starting twice leaks the earlier subscription.
        this.events.on('scan', (scanListener = listener));
        this.startTimes.push(this.clock.now);
        const errorCode = this.platform.OS === 'android' && this.#getAndroidStartError();
        if (errorCode) queueMicrotask(() => this.failScan(errorCode));
        else if (this.#getState() === 'PoweredOn')
          this.scan = { serviceUuids, options, startedAt: this.clock.now, reportedIds: new Set() };
      },
      stopDeviceScan: async () => {
        if (scanListener) this.events.off('scan', scanListener);
        this.scan = null;
      },
    };
  }
}
