import { mapValues, once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import addedSound from '@/assets/sounds/added.wav';
import duplicateSound from '@/assets/sounds/duplicate.wav';
import refusedSound from '@/assets/sounds/refused.wav';
import tickSound from '@/assets/sounds/tick.wav';
import warningSound from '@/assets/sounds/warning.wav';

/** An added, a duplicate and a refused scan vibrate with one, two and three pulses. A warning has three too. */
const FEEDBACK = {
  added: { sound: addedSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  duplicate: { sound: duplicateSound, vibrate: () => notificationAsync(NotificationFeedbackType.Warning) },
  refused: { sound: refusedSound, vibrate: () => notificationAsync(NotificationFeedbackType.Error) },
  warning: { sound: warningSound, vibrate: () => notificationAsync(NotificationFeedbackType.Error) },
  tick: { sound: tickSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Light) },
};

export type FeedbackKind = keyof typeof FEEDBACK;

/** A scan and the list that it changes both report a warning, which must not restart its sound. */
const MIN_WARNING_INTERVAL_MS = 500;
let lastWarningTime = -Infinity;

/** Loads the sounds, once per process. Call it ahead of time, so that the first sound is not late. */
export const loadSoundPlayers = once(() => {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return mapValues(FEEDBACK, ({ sound }) => createAudioPlayer(sound, { keepAudioSessionActive: true }));
});

/** Starts the sound and the vibration of `kind` and returns at once. */
export function playFeedback(kind: FeedbackKind, { hasSound = true, hasVibration = true } = {}): void {
  if (kind === 'warning' && performance.now() - lastWarningTime < MIN_WARNING_INTERVAL_MS) return;
  lastWarningTime = kind === 'warning' ? performance.now() : -Infinity;
  if (hasVibration) void FEEDBACK[kind].vibrate();
  if (!hasSound) return;
  const player = loadSoundPlayers()[kind];
  // A player stays at the end of its sound after playing it.
  void player.seekTo(0).then(() => player.play());
}
