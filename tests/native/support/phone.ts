import { EventEmitter } from 'node:events';

import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import { BlePlxDouble } from '@/tests/support/blePlxDouble';
import { createFileSystemDouble } from '@/tests/support/nativeStorageDoubles';
import { createRandom } from '@/tests/support/random';

export const PHONE_POSITION = { latitude: 39.74, longitude: -104.99 };

/** The system's state behind the doubles of the native modules. `resetPhone` fills it before each test. */
export const phone = { bleModule: {}, fileSystemModule: {} };

function addSystemListener(type, listener) {
  const { systemEvents } = phone;
  systemEvents.on(type, listener);
  return { remove: () => systemEvents.off(type, listener) };
}

export function resetPhone() {
  const bluetooth = new BlePlxDouble(Platform);
  bluetooth.clock = {
    get now() {
      return Date.now();
    },
    startTimer: setTimeout,
  };
  const bleModules = bluetooth.createModules();
  Object.assign(phone, {
    bluetooth,
    systemEvents: new EventEmitter().setMaxListeners(0),
    random: createRandom(2),
    initialUrl: null,
    /** Android's open date dialog, as `{ options, resolve }`. */
    dateDialog: null,
    RootComponent: null,
  });
  Object.assign(phone.bleModule, bleModules['react-native-ble-plx']);
  Object.assign(phone.fileSystemModule, createFileSystemDouble());
  Object.assign(PermissionsAndroid, bleModules['react-native'].PermissionsAndroid);
  Object.assign(AppState, { currentState: 'active', addEventListener: addSystemListener });
  Object.assign(Linking, {
    addEventListener: addSystemListener,
    getInitialURL: async () => phone.initialUrl,
  });
}

export function emitAppState(state) {
  AppState.currentState = state;
  phone.systemEvents.emit('change', state);
}

export function emitUrl(url) {
  phone.systemEvents.emit('url', { url });
}
