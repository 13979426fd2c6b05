import { minBy } from 'es-toolkit';

import { calendarDateSchema, countDaysBetween } from './calendarDate';
import type { CalendarDate } from './records/types';
import { foldText } from './text';
import { inferConvention, listReadings } from './textConventions';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_TEXT_LENGTH = 80;
/** A two-digit year from this one up is in the 1900s. */
const CENTURY_PIVOT = 70;
const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];
const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}:\d{2}.*$/;
/** "mar" is a weekday only before a comma, because it is also a month. */
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*|mar\.?,)/;
const FILLER_WORD = /^(?:st|nd|rd|th|of|de|del|ro)$/;

function findMonthNumber(word: string): number {
  return word.length < 3
    ? 0
    : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function splitDateParts(text: string): string[] {
  const parts = foldText(text.normalize('NFKC').trim())
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  return parts?.filter((part) => !FILLER_WORD.test(part)) ?? [];
}

/** Returns the date that `text` means under one convention. A leading year or a month's name overrides `order`. */
function parseDate(text: string, order: DateOrder): CalendarDate | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const [first, second, third, fourth] = splitDateParts(text);
  if (!first || !second || !third || fourth) return null;
  const isMonthFirst = findMonthNumber(first) > 0 || (order === 'monthFirst' && !findMonthNumber(second));
  const [year, month, day] = /^\d{4}$/.test(first)
    ? [first, second, third]
    : isMonthFirst
      ? [third, first, second]
      : [third, second, first];
  const century = year.length === 2 ? (Number(year) < CENTURY_PIVOT ? '20' : '19') : '';
  const monthDigits = String(findMonthNumber(month) || month).padStart(2, '0');
  return (
    calendarDateSchema.safeParse(`${century}${year}-${monthDigits}-${day.padStart(2, '0')}`).data ?? null
  );
}

/** Lists the dates that `text`, in English or Spanish, can mean. With `order` there is at most one. */
export function listDateReadings(text: string, order?: DateOrder): CalendarDate[] {
  return listReadings(text, DATE_ORDERS, parseDate, order);
}

/**
 * Returns the date that a person means by `text`, which may lack its separators or its year. Without a year it is
 * the date nearest to `today`. `order` applies only where both orders give a date.
 */
export function parseTypedDate(text: string, order: DateOrder, today: CalendarDate): CalendarDate | null {
  const readDate = (candidate: string) => listDateReadings(candidate, order)[0];
  const date = readDate(text) ?? readDate(text.trim().replace(/^(\d{2})(\d{2})(\d{2}|\d{4})$/, '$1/$2/$3'));
  if (date) return date;
  const dates = [-1, 0, 1].flatMap((yearOffset) => readDate(`${text} ${parseInt(today) + yearOffset}`) ?? []);
  return minBy(dates, (candidate) => Math.abs(countDaysBetween(today, candidate))) ?? null;
}

export function inferDateOrder(texts: readonly string[]): DateOrder | undefined {
  return inferConvention(texts, DATE_ORDERS, parseDate);
}
