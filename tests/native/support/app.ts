import { format } from 'node:util';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, cleanupAsync, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { createElement } from 'react';

import { navigationRef } from '@/app/navigationRef';
import { registerApp } from '@/app/registerApp';
import { buildSampleCompany } from '@/functions/demo/sample';
import { queryClient } from '@/lib/queryClient';
import { openInterfaceStore } from '@/redux/persistence';
import { startSession } from '@/redux/slices/sessionSlice';
import { createProductionServices } from '@/services/productionServices';
import { asyncStorageStore } from '@/services/storage/asyncStorageStore';
import { MemoryServer } from '@/tests/support/memoryServer';

import { connectToServer } from './memoryBackend';
import { emitAppState, phone, resetPhone } from './phone';

/** 10:00 on Friday, January 15, 2027, in the phone's time zone. */
const START_TIME = Date.UTC(2027, 0, 15, 17);
const TIME_STEP_MS = 100;

/** The errors and warnings that were logged. Any that remain at the end of a test fail it. */
export const loggedErrors = [];

// React captures a stack for every element, and Jest raises its depth to 100 frames.
Error.stackTraceLimit = 6;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...values) => loggedErrors.push(format(...values)));
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await stopApp();
  expect(loggedErrors.splice(0)).toEqual([]);
});

/** Advances the virtual time in steps, and renders after each. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
}

/** Returns the sample company and a server that holds it. */
export function createSampleServer(arrangeCompany) {
  const company = buildSampleCompany('company-a', Date.now(), false);
  arrangeCompany?.(company);
  const server = new MemoryServer(company);
  Object.defineProperty(server.clock, 'now', { get: () => Date.now() });
  return { company, server };
}

/** Starts the app from the phone's storage, with the production services and `server` as the network. */
export async function startApp(server, userId, { isSignedIn = true, responses } = {}) {
  if (isSignedIn) {
    const store = await openInterfaceStore(asyncStorageStore);
    store.dispatch(startSession({ companyId: server.companyId, userId }));
  }
  const { transport, services } = connectToServer(server, userId, responses);
  registerApp({ ...createProductionServices(), ...services }, { reportCrash: console.error });
  await renderAsync(createElement(phone.RootComponent));
  await advanceTime(1000);
  return { transport };
}

/** Ends the app's process. The phone's storage remains. */
export async function stopApp() {
  await cleanupAsync();
  await advanceTime(TIME_STEP_MS);
  await Promise.all(getApps().map(deleteApp));
  phone.systemEvents.removeAllListeners();
  queryClient.clear();
  // Clearing the timers also rewinds the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Sends the app to the background, where `durationMs` pass and no timer runs. */
export async function leaveApp(durationMs) {
  await act(async () => emitAppState('background'));
  jest.setSystemTime(Date.now() + durationMs);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Shows a screen directly above Home. */
export async function openRoute(name, params) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  await act(async () => navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes })));
  await advanceTime(500);
}

export async function pressButton(name) {
  await fireEventAsync.press(screen.getByRole('button', { name }), { nativeEvent: {} });
  await advanceTime(500);
}
