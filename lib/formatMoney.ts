import type { TFunction } from 'i18next';

import { localizeSeparators } from '@/domain/numberFormat';

function formatCurrency(t: TFunction, cents: number, options: Intl.NumberFormatOptions): string {
  const numberFormat = new Intl.NumberFormat(`${t('time.locale')}-US`, { style: 'currency', ...options });
  return localizeSeparators(numberFormat.format(cents / 100));
}

/** Returns a text such as "$1,299.00", with the separators of the device in both languages. */
export function formatMoney(t: TFunction, cents: number, currency: string): string {
  return formatCurrency(t, cents, { currency });
}

/** As `formatMoney`, with up to the four decimals of a price, such as "$0.185". */
export function formatPrice(t: TFunction, cents: number, currency: string): string {
  return formatCurrency(t, cents, { currency, maximumFractionDigits: 4 });
}

/** Returns a text such as "1299.00" or "0.185", for a field or where the currency is not known. */
export function formatCents(cents: number): string {
  return localizeSeparators((cents / 100).toFixed(4).replace(/0{1,2}$/, ''));
}
