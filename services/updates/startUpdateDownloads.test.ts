import * as Updates from 'expo-updates';
import { AppState } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { HOUR_MS } from '@/domain/time';

import { startUpdateDownloads } from './startUpdateDownloads';

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));
vi.mock('expo-updates', () => ({
  isEnabled: true,
  checkForUpdateAsync: vi.fn(),
  fetchUpdateAsync: vi.fn(),
  reloadAsync: vi.fn(),
}));

async function returnToForeground(elapsedMs) {
  vi.advanceTimersByTime(elapsedMs);
  AppState.addEventListener.mock.lastCall[1]('active');
  await vi.runAllTimersAsync();
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: true });
  startUpdateDownloads();
});

test('downloads an update at most hourly and never reloads the running app', async () => {
  await returnToForeground(HOUR_MS - 1);
  expect(Updates.checkForUpdateAsync).not.toHaveBeenCalled();
  await returnToForeground(1);
  await returnToForeground(1);
  expect(Updates.fetchUpdateAsync).toHaveBeenCalledTimes(1);
  expect(Updates.reloadAsync).not.toHaveBeenCalled();
});

test('repeats a failed check at the next return to the foreground', async () => {
  Updates.checkForUpdateAsync.mockRejectedValueOnce(new Error('Network request failed'));
  await returnToForeground(HOUR_MS);
  expect(Updates.fetchUpdateAsync).not.toHaveBeenCalled();
  await returnToForeground(1);
  expect(Updates.fetchUpdateAsync).toHaveBeenCalledTimes(1);
});
