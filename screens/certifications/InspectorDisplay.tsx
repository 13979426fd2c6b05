import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { maximizeBrightness } from '@/services/brightness';

/** Renders nothing. Keeps the screen awake and at full brightness while it is mounted and the app is active. */
export function InspectorDisplay() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    let restoreBrightness: (() => Promise<void>) | null = maximizeBrightness();
    // iOS ignores a brightness change from the background, so the restore starts in the `inactive` state.
    const subscription = AppState.addEventListener('change', (state) => {
      void restoreBrightness?.();
      restoreBrightness = state === 'active' ? maximizeBrightness() : null;
    });
    return () => {
      subscription.remove();
      void restoreBrightness?.();
    };
  }, []);
  return null;
}
