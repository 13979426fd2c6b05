import type { TFunction } from 'i18next';

/** Returns a text such as "$1,299.00". Both languages use the separators of the United States. */
export function formatMoney(t: TFunction, cents: number, currency: string): string {
  return new Intl.NumberFormat(`${t('time.locale')}-US`, { style: 'currency', currency }).format(cents / 100);
}

/** As `formatMoney`, with up to the four decimals of a price, such as "$0.185". */
export function formatPrice(t: TFunction, cents: number, currency: string): string {
  const options = { style: 'currency', currency, maximumFractionDigits: 4 } as const;
  return new Intl.NumberFormat(`${t('time.locale')}-US`, options).format(cents / 100);
}

/** Returns a text such as "1299.00" or "0.185", for a field or where the currency is not known. */
export function formatCents(cents: number): string {
  return (cents / 100).toFixed(4).replace(/0{1,2}$/, '');
}
