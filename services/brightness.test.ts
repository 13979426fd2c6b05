import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { maximizeBrightness } from './brightness';

const screen = vi.hoisted(() => ({ level: 0 }));

vi.mock('expo-brightness', () => ({
  isAvailableAsync: async () => true,
  async getBrightnessAsync() {
    if (process.env.EXPO_OS === 'android') throw new Error('SettingNotFoundException');
    return screen.level;
  },
  setBrightnessAsync: async (level) => void (screen.level = level),
  restoreSystemBrightnessAsync: async () => void (screen.level = 'system'),
}));

beforeEach(() => void (screen.level = 0.3));
afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['ios', 0.3],
  ['android', 'system'],
])('on %s, sets full brightness and restores it to %s', async (platform, expectedLevel) => {
  vi.stubEnv('EXPO_OS', platform);
  const restoreBrightness = maximizeBrightness();
  await expect.poll(() => screen.level).toBe(1);
  await restoreBrightness();
  expect(screen.level).toBe(expectedLevel);
});

test('restores the user’s level when the screen is left and entered again at once', async () => {
  void maximizeBrightness()();
  await maximizeBrightness()();
  expect(screen.level).toBe(0.3);
});
