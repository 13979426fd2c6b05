import { expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/domain/time';
import { MemoryClock } from '@/tests/support/memoryClock';
import { createAppState } from '@/tests/support/tags';

import { ForegroundSignal } from './ForegroundSignal';

function createSignal(platformName, initialState = 'active') {
  const clock = new MemoryClock(0);
  const appState = createAppState();
  appState.setState(initialState);
  const signal = new ForegroundSignal(appState, clock, platformName);
  const events = [];
  signal.subscribeToChanges((isForeground) => events.push(isForeground));
  signal.subscribeToPause(() => events.push('pause'));
  return { clock, setState: appState.setState, signal, events };
}

test('on Android, a short pause is not a departure', async () => {
  const { clock, setState, signal, events } = createSignal('android');
  setState('background');
  clock.skipTime(1000);
  expect(signal.isForeground()).toBe(true);
  setState('active');
  await clock.advanceBy(MINUTE_MS);
  expect(events).toEqual(['pause']);
});

test('on Android, an absence during which no timer ran is readable at once and reported at its end', async () => {
  const { clock, setState, signal, events } = createSignal('android');
  setState('background');
  clock.skipTime(MINUTE_MS);
  expect(signal.isForeground()).toBe(false);
  expect(signal.getLastActiveTime()).toBe(0);
  setState('active');
  expect(events).toEqual(['pause', false]);
  await clock.advanceBy(0);
  expect(events).toEqual(['pause', false, true]);
  expect(signal.getLastActiveTime()).toBe(MINUTE_MS);
});

test('on iOS, `inactive` is foreground and `background` is reported at once', async () => {
  const { clock, setState, events } = createSignal('ios');
  setState('inactive');
  await clock.advanceBy(MINUTE_MS);
  expect(events).toEqual([]);
  setState('background');
  expect(events).toEqual(['pause', false]);
});

test('a process that starts in the background runs a waiting callback once, on entering the foreground', async () => {
  const { clock, setState, signal } = createSignal('android', 'background');
  const callback = vi.fn();
  signal.runInForeground(callback);
  expect(callback).not.toHaveBeenCalled();
  for (const state of ['active', 'background', 'active']) {
    setState(state);
    await clock.advanceBy(MINUTE_MS);
  }
  expect(callback).toHaveBeenCalledOnce();
});
