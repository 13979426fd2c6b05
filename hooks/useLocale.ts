import { getLocales } from 'expo-localization';

import type { Locale } from '@/domain/people/types';
import { toLocale } from '@/locales/translator';

import { useAppSelector } from './useInterfaceStore';

/** Returns the chosen language, or the device's until one is chosen. */
export function useLocale(): Locale {
  return useAppSelector((state) => state.preferences.locale) ?? toLocale(getLocales()[0].languageTag);
}
