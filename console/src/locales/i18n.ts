import { addManyForms, createI18n } from '@/locales/translator';

import { en } from './en';
import { es } from './es';

declare module '@/locales/translator' {
  interface ExtraStrings {
    console: typeof en;
  }
}

/** Has the app's strings and, under `console`, those that only the console needs. */
export const consoleI18n = createI18n()
  .addResourceBundle('en', 'translation', { console: en })
  .addResourceBundle('es', 'translation', { console: addManyForms(es) });
