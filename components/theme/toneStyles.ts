import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { tones } from './tokens';

/** The tinted fill and border of each tone. */
export const toneStyles = StyleSheet.create(
  mapValues(tones, (tone) => ({ backgroundColor: tone.fill, borderColor: tone.border, borderWidth: 1 })),
);
