import { createI18n } from '@/locales/translator';

export const i18n = createI18n();
