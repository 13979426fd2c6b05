import { Group, TextInput, type TextInputProps } from '@mantine/core';
import { isEqual } from 'es-toolkit';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { calendarDateSchema } from '@/domain/calendarDate';
import { getMonthRange, listMonths, type DateRange } from '@/domain/dateRange';
import { useCompany } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { ALL_DATES, getPresetRanges, type RangePreset } from './useDateRange';

interface DateRangeProps {
  range: DateRange;
  setRange(range: DateRange): void;
}

/** Returns a text such as "December 2026" for `2026-12`. */
export function formatMonth(locale: string, month: string): string {
  return new Date(month).toLocaleDateString(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });
}

/** An empty input leaves its end of the range open. */
function RangeDateInput({
  field,
  range,
  setRange,
  ...inputProps
}: DateRangeProps & TextInputProps & { field: keyof DateRange }) {
  // While a date is being typed, the browser reports it as empty, or with a year such as 0020.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextInput
      type="date"
      flex="1 1 8.5rem"
      miw={0}
      maw={{ xs: 165 }}
      max={ALL_DATES.endDate}
      value={typedText ?? (range[field] === ALL_DATES[field] ? '' : range[field])}
      onChange={({ currentTarget: { value } }) => {
        setTypedText(value);
        if (calendarDateSchema.safeParse(value).success) setRange({ ...range, [field]: value });
      }}
      onBlur={() => {
        if (typedText === '') setRange({ ...range, [field]: ALL_DATES[field] });
        setTypedText(null);
      }}
      {...inputProps}
    />
  );
}

/** Chooses a preset, any month since the company began, or two dates. `children` are further filters. */
export function DateRangeControl({
  label,
  children,
  ...dateRange
}: PropsWithChildren<DateRangeProps & { label?: string }>) {
  const { t } = useTranslation();
  const { createdAt } = useCompany();
  const today = useToday();
  const options = useMemo(
    () => [
      ...Object.entries(getPresetRanges(today)).map(([value, range]) => ({
        value,
        label: t(`console.reports.periods.${value as RangePreset}`),
        range,
      })),
      ...listMonths(createdAt, today)
        .reverse()
        .map((value) => ({
          value,
          label: formatMonth(t('time.locale'), value),
          range: getMonthRange(value),
        })),
    ],
    [createdAt, t, today],
  );
  const { range, setRange } = dateRange;
  return (
    <Group gap="xs" align="flex-start">
      {children}
      <SearchSelect
        label={label ?? t('console.reports.period')}
        placeholder={t('console.reports.periods.custom')}
        data={options}
        value={options.find((option) => isEqual(option.range, range))?.value ?? null}
        onChange={(value) => setRange(options.find((option) => option.value === value)?.range ?? range)}
        w={{ base: '100%', xs: 200 }}
      />
      <RangeDateInput {...dateRange} field="startDate" label={t('console.reports.startDate')} />
      <RangeDateInput
        {...dateRange}
        field="endDate"
        label={t('console.reports.endDate')}
        error={range.endDate < range.startDate && t('console.reports.invertedRange')}
      />
    </Group>
  );
}
