import { mapValues, once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import addedSound from '@/assets/sounds/added.wav';
import duplicateSound from '@/assets/sounds/duplicate.wav';
import refusedSound from '@/assets/sounds/refused.wav';
import tickSound from '@/assets/sounds/tick.wav';

/** The vibrations of the three scan outcomes have one, two and three pulses. */
const FEEDBACK = {
  added: { sound: addedSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  duplicate: { sound: duplicateSound, vibrate: () => notificationAsync(NotificationFeedbackType.Warning) },
  refused: { sound: refusedSound, vibrate: () => notificationAsync(NotificationFeedbackType.Error) },
  tick: { sound: tickSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Light) },
};

export type FeedbackKind = keyof typeof FEEDBACK;

/** Loads the sounds, once per process. Call it ahead of time, so that the first sound is not late. */
export const loadSoundPlayers = once(() => {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return mapValues(FEEDBACK, ({ sound }) => createAudioPlayer(sound, { keepAudioSessionActive: true }));
});

/** Starts the sound and the vibration of `kind` and returns at once. */
export function playFeedback(kind: FeedbackKind, { hasSound = true, hasVibration = true } = {}): void {
  if (hasVibration) void FEEDBACK[kind].vibrate();
  if (!hasSound) return;
  const player = loadSoundPlayers()[kind];
  // A player stays at the end of its sound after playing it.
  void player.seekTo(0).then(() => player.play());
}
