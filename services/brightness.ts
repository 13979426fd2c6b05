import { asyncNoop } from 'es-toolkit';
import {
  getBrightnessAsync,
  isAvailableAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';

import { TaskMutex } from '@/domain/TaskMutex';

type RestoreBrightness = () => Promise<void>;

/** Keeps a restore behind the change that it undoes, so full brightness is never saved as the user's level. */
const mutex = new TaskMutex();

async function saveBrightness(): Promise<RestoreBrightness> {
  // Android overrides the level for this activity only, and reading it can throw under adaptive brightness.
  if (process.env.EXPO_OS === 'android') return restoreSystemBrightnessAsync;
  const level = await getBrightnessAsync();
  return () => setBrightnessAsync(level);
}

/** Sets the screen to full brightness where the device allows it, and returns the function that restores it. */
export function maximizeBrightness(): RestoreBrightness {
  const restorePromise = mutex.runTask(async () => {
    if (!(await isAvailableAsync())) return asyncNoop;
    const restoreBrightness = await saveBrightness();
    await setBrightnessAsync(1);
    return restoreBrightness;
  });
  return () => mutex.runTask(async () => (await restorePromise)());
}
