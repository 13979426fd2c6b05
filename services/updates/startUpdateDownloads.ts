import { checkForUpdateAsync, fetchUpdateAsync, isEnabled } from 'expo-updates';
import { AppState } from 'react-native';

import { HOUR_MS } from '@/domain/time';

const CHECK_INTERVAL_MS = HOUR_MS;

/**
 * expo-updates checks at launch only, and crews leave the app open for days, so this also checks when the app
 * returns to the foreground. It never reloads: a downloaded update runs from the next launch.
 */
export function startUpdateDownloads(): void {
  let checkedAt = Date.now();

  async function downloadUpdate(): Promise<void> {
    checkedAt = Date.now();
    try {
      const { isAvailable, isRollBackToEmbedded } = await checkForUpdateAsync();
      if (isAvailable || isRollBackToEmbedded) await fetchUpdateAsync();
    } catch {
      // Usually there is no signal. The next return to the foreground tries again.
      checkedAt = 0;
    }
  }

  AppState.addEventListener('change', (state) => {
    if (isEnabled && state === 'active' && Date.now() - checkedAt >= CHECK_INTERVAL_MS) void downloadUpdate();
  });
}
