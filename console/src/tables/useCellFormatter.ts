import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/data/useRecords';
import { formatPrice } from '@/lib/formatMoney';
import { formatCalendarDate, formatDateTime } from '@/lib/formatTime';

import type { CellValue, ColumnType } from './columns';

export type CellFormatter = (value: CellValue | undefined, type?: ColumnType) => string;

/** `isAbsolute` writes every timestamp with its date and year, never as "Today". */
export function useCellFormatter({ isAbsolute = false } = {}): CellFormatter {
  const { t } = useTranslation();
  const { currency } = useCompany();
  return useCallback(
    (value = null, type) => {
      if (value === null || value === '') return '';
      if (typeof value === 'string') return type === 'calendarDate' ? formatCalendarDate(t, value) : value;
      if (value instanceof Date || type === 'timestamp')
        return formatDateTime(t, Number(value), isAbsolute ? 0 : undefined);
      return type === 'money' ? formatPrice(t, value, currency) : t('console.common.number', { value });
    },
    [currency, isAbsolute, t],
  );
}
