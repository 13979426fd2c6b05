import { Group } from '@mantine/core';
import { isEqual } from 'es-toolkit';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput } from '@/console/src/forms/DateInput';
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

/** An empty input leaves its end of the range open. A report loads again only for a complete entry. */
function RangeDateInput({
  field,
  range,
  setRange,
  label,
  error,
}: DateRangeProps & { field: keyof DateRange; label: string; error?: string | false }) {
  const [draft, setDraft] = useState<{ range: DateRange; value: string; isInvalid?: boolean }>();
  // Another range, such as a preset, replaces what was typed.
  if (draft && !isEqual(draft.range, range)) setDraft(undefined);

  function commitValue(value: string): void {
    const date = value ? calendarDateSchema.safeParse(value).data : ALL_DATES[field];
    if (date) setRange({ ...range, [field]: date });
    else setDraft({ range, value, isInvalid: true });
  }

  return (
    <DateInput
      flex="1 1 8.5rem"
      miw={0}
      maw={{ xs: 165 }}
      label={label}
      error={draft?.isInvalid ?? error}
      value={draft?.value ?? (range[field] === ALL_DATES[field] ? '' : range[field])}
      onChange={(value) => setDraft({ range, value })}
      onCommit={commitValue}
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
