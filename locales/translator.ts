import { once } from 'es-toolkit';
import { createInstance, type i18n, type TFunction } from 'i18next';

import { formatNumber } from '@/domain/numberFormat';
import type { Locale } from '@/domain/people/types';

import { en } from './en';
import { es } from './es';

/** Strings that another entry point adds by augmenting this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Empty until it is augmented.
export interface ExtraStrings {}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & ExtraStrings };
  }
}

interface StringTree {
  [key: string]: string | StringTree;
}

/** Spanish has a plural category for millions, whose text is that of `_other`. */
export function addManyForms(tree: StringTree): StringTree {
  const result: StringTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, es: { translation: addManyForms(es) } },
    // React escapes text itself, and emails are plain text.
    interpolation: { escapeValue: false },
  });
  // Separators follow the device and not the language: crews in the US write 1,500.5 in Spanish too.
  instance.services.formatter?.add('number', formatNumber);
  return instance;
}

const getSharedI18n = once(createI18n);

/** Returns a translation function for one language, for use outside React. */
export function getTranslator(locale: Locale): TFunction {
  return getSharedI18n().getFixedT(locale);
}

/** Returns the supported locale for a language tag such as `es-MX`. */
export function toLocale(languageTag: string | null | undefined): Locale {
  return languageTag?.split('-')[0] === 'es' ? 'es' : 'en';
}
