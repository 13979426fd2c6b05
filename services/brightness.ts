import {
  getBrightnessAsync,
  isAvailableAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';

import { TaskMutex } from '@/domain/TaskMutex';

/** Keeps a restore behind the change that it undoes, so full brightness is never saved as the user's level. */
const mutex = new TaskMutex();

/** Sets the screen to full brightness, and returns the function that restores it. A browser has no such control. */
export function maximizeBrightness(): () => Promise<void> {
  const previousLevel = mutex.runTask(async () => {
    if (!(await isAvailableAsync())) return null;
    const level = await getBrightnessAsync();
    await setBrightnessAsync(1);
    return level;
  });
  return () =>
    mutex.runTask(async () => {
      const level = await previousLevel;
      if (level === null) return;
      // Android overrides the level for this activity only. iOS changes the system's level.
      await (process.env.EXPO_OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(level));
    });
}
