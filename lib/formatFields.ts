import type { TFunction } from 'i18next';

import { formatNumber } from '@/domain/numberFormat';
import type { MessageParams } from '@/domain/operations/errors';

import { formatInterval } from './formatInspections';
import { formatCents } from './formatMoney';
import { formatCalendarDate, formatDateTime } from './formatTime';
import { formatWeekendCharges } from './formatWeekendCharges';

/** The group of strings that names the values of each field that holds a code. */
const VALUE_KEY_PREFIXES: Partial<Record<string, string>> = {
  priority: 'tasks.priorities',
  role: 'roles',
  type: 'placeTypes',
  outcome: 'reasons',
  isUnderWarranty: 'edits.booleans',
  isAdmin: 'edits.booleans',
  locationCaptureEnabled: 'edits.booleans',
  smsNotificationsEnabled: 'edits.booleans',
};

export function formatFieldName(t: TFunction, field: string): string {
  return t(`fieldNames.${field}`, { defaultValue: field });
}

/** Returns `text`, a result of `toFieldText`, in the reader's language. */
export function formatFieldValue(t: TFunction, field: string, text: string): string {
  if (field === 'weekendToggleDates') return formatWeekendCharges(t, text ? text.split(', ') : []);
  if (text === '') return t('edits.emptyValue');
  if (field === 'interval') return formatInterval(t, JSON.parse(text));
  if (field.endsWith('Date')) return formatCalendarDate(t, text);
  if (field.endsWith('Cents')) return formatCents(Number(text));
  if (/^qty$|Qty$/.test(field)) return formatNumber(Number(text));
  const prefix = VALUE_KEY_PREFIXES[field];
  return prefix ? t(`${prefix}.${text}`, { defaultValue: text }) : text;
}

/** Explains a lost edit: the value that won, who set it and when, and the value that was not saved. */
export function formatEditConflict(t: TFunction, params: MessageParams): string {
  const { toolName, storedValue, editedValue, userName, changedAt, isFormOpen } = params;
  const field = String(params.field);
  const name = [toolName, formatFieldName(t, field)].filter(Boolean).join(' · ');
  const formatValue = (value: string | number) => formatFieldValue(t, field, String(value));
  return [
    storedValue === undefined
      ? t('edits.replaced', { name })
      : t('edits.storedValue', { name, value: formatValue(storedValue) }),
    userName && t('edits.changedBy', { userName, time: formatDateTime(t, Number(changedAt)) }),
    isFormOpen
      ? t('edits.saveAgain')
      : editedValue !== undefined && t('edits.lostValue', { value: formatValue(editedValue) }),
  ]
    .filter(Boolean)
    .join('\n');
}
