// Doubles for the native modules that jest-expo lacks, or whose generated mocks return nothing.
import { jest } from '@jest/globals';
import { asyncNoop, identity, noop } from 'es-toolkit';
import { useState } from 'react';
import { NativeModules, Platform, View } from 'react-native';

import { DEV_LINK_HOST } from '@/dev/config';
import { createNfcManagerDouble } from '@/tests/support/nfcManagerDouble';

import { phone, PHONE_POSITION, resetPhone } from './phone';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
const getPermission = async () => GRANTED_PERMISSION;

function createSharedValue(value) {
  return {
    get: () => value,
    set: (update) => (value = typeof update === 'function' ? update(value) : update),
  };
}

const PACKAGED_MOCKS = {
  '@react-native-async-storage/async-storage': 'jest/async-storage-mock',
  '@react-native-community/netinfo': 'jest/netinfo-mock',
  'react-native-worklets': 'lib/module/mock',
};

const MODULE_FACTORIES = {
  '@gorhom/bottom-sheet': () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }),
  '@sentry/react-native': () => ({ init: noop, captureException: (error) => console.error(error) }),
  // Without a measured size, a list renders no rows.
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout': (moduleName) => ({
    ...jest.requireActual(moduleName),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  }),
  expo: (moduleName) => ({
    ...jest.requireActual(moduleName),
    registerRootComponent: (RootComponent) => Object.assign(phone, { RootComponent }),
  }),
  'expo-audio': () => ({
    setAudioModeAsync: asyncNoop,
    createAudioPlayer: () => ({ seekTo: asyncNoop, play: noop }),
  }),
  'expo-background-task': () => ({ registerTaskAsync: asyncNoop }),
  'expo-brightness': () => ({
    isAvailableAsync: async () => true,
    getBrightnessAsync: async () => 0.5,
    setBrightnessAsync: asyncNoop,
    restoreSystemBrightnessAsync: asyncNoop,
  }),
  'expo-camera': () => ({
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync: getPermission },
    useCameraPermissions: () => [GRANTED_PERMISSION, getPermission, getPermission],
  }),
  'expo-crypto': () => ({
    randomUUID: () => phone.random.createUuid(),
    getRandomBytes: (length) => Uint8Array.from({ length }, () => phone.random.getFraction() * 256),
  }),
  'expo-file-system': () => phone.fileSystemModule,
  'expo-font': () => ({ useFonts: () => [true, null], isLoaded: () => true }),
  'expo-image-manipulator': () => ({}),
  'expo-intent-launcher': () => ({}),
  'expo-localization': () => ({
    getLocales: () => [{ languageCode: 'en', decimalSeparator: '.', digitGroupingSeparator: ',' }],
  }),
  'expo-location': () => ({
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: getPermission,
    getLastKnownPositionAsync: async () => ({ coords: PHONE_POSITION }),
  }),
  'expo-task-manager': () => ({ defineTask: noop }),
  'react-native-ble-plx': () => phone.bleModule,
  'react-native-nfc-manager': (moduleName) => ({
    __esModule: true,
    ...createNfcManagerDouble(Platform.OS).modules[moduleName],
  }),
  // The packaged mock lacks `css` and `useReducedMotion`, and loads the whole library.
  'react-native-reanimated': () => ({
    __esModule: true,
    default: { View, createAnimatedComponent: identity },
    css: { create: identity, keyframes: identity },
    useAnimatedReaction: noop,
    useAnimatedStyle: (getStyle) => getStyle(),
    useReducedMotion: () => false,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
    useEvent: noop,
    setGestureState: noop,
  }),
  'react-native-safe-area-context': (moduleName) => jest.requireActual(`${moduleName}/jest/mock`).default,
};

/** The code of `MemoryServer` imports these server libraries, which do not load in this environment. */
const SERVER_MODULES = {
  'firebase-admin/firestore': {},
  'firebase-functions/https': {},
  'firebase-functions/logger': console,
};

for (const [name, mockPath] of Object.entries(PACKAGED_MOCKS))
  jest.doMock(name, () => jest.requireActual(`${name}/${mockPath}`));
for (const [name, createModule] of Object.entries(MODULE_FACTORIES))
  jest.doMock(name, () => createModule(name));
for (const [name, exports] of Object.entries(SERVER_MODULES)) jest.doMock(name, () => exports);
jest.requireActual('react-native-gesture-handler/jestSetup');

resetPhone();
NativeModules.RNCDatePicker = {
  open: (options) => new Promise((resolve) => (phone.dateDialog = { options, resolve })),
};
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = {};
Object.defineProperty(Platform, 'Version', { value: Platform.select({ ios: '18.2', android: 34 }) });
Object.assign(process.env, {
  EXPO_PUBLIC_LINK_HOST: DEV_LINK_HOST,
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-toolmuster',
});
