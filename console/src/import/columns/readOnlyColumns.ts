import { consoleI18n } from '@/console/src/locales/i18n';
import { LOCALES } from '@/domain/people/types';

/** Lists the columns of our own Tools export that an import does not apply, and by default does not keep as text. */
export function listReadOnlyColumnIndexes(columnNames: readonly string[]): number[] {
  return LOCALES.map((locale) => consoleI18n.getFixedT(locale))
    .filter((t) => columnNames.includes(t('console.fields.qrCode')))
    .map((t) => columnNames.indexOf(t('loans.dueBack')))
    .filter((index) => index !== -1);
}
