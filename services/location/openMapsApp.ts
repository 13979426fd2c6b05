import { openURL } from 'expo-linking';

import type { Coordinates } from '@/domain/detections/coordinates';

/** Shows a pin in the phone's own maps app. Rejects when the phone has none. */
export async function openMapsApp({ lat, lng }: Coordinates): Promise<void> {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await openURL(process.env.EXPO_OS === 'ios' ? `maps://?q=${position}` : `geo:${position}?q=${position}`);
}
