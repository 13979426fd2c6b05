import { TextInput, Tooltip, type TextInputProps } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@/domain/calendarDate';
import { parseTypedDate } from '@/domain/dateText';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate, getDateOrder } from '@/lib/formatTime';

interface DateInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<HTMLInputElement>;
  value: string;
  /** Receives a `CalendarDate`, or else the trimmed text, which fails validation unless it is empty. */
  onChange(value: string): void;
  /** Receives the same value once the entry is complete: on blur, on Enter and from the calendar. */
  onCommit?(value: string): void;
}

/** The console's date entry: typed text, whose reading shows in a tooltip, or the browser's calendar. */
export function DateInput({ value, error, onChange, onCommit, onBlur, ...inputProps }: DateInputProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [typedText, setTypedText] = useState<string | null>(null);
  const parseText = (text: string) => parseTypedDate(text, getDateOrder(t), today);
  const date = parseText(value);
  const formattedText = date ? formatCalendarDate(t, date) : value;

  function commitValue(nextValue: string): void {
    setTypedText(null);
    onCommit?.(nextValue);
  }

  return (
    <TextInput
      autoComplete="off"
      placeholder={t('toolRecord.datePlaceholder')}
      {...inputProps}
      value={typedText ?? formattedText}
      error={error && value && !date ? t('validation.dateText') : error}
      onChange={({ currentTarget: { value: text } }) => {
        setTypedText(text);
        onChange(parseText(text) ?? text.trim());
      }}
      onKeyDown={({ key }) => {
        if (key === 'Enter' && typedText !== null) commitValue(value);
      }}
      onBlur={(event) => {
        if (typedText !== null) commitValue(value);
        onBlur?.(event);
      }}
      inputContainer={(input) => (
        <Tooltip
          label={formattedText}
          opened={!!date && typedText !== null && typedText !== formattedText}
          position="bottom-start"
          transitionProps={{ duration: 0 }}
        >
          {input}
        </Tooltip>
      )}
      rightSection={
        <>
          <CalendarDays size={18} />
          {/* iOS opens its calendar only for a tap on the input itself, so that lies over the icon. */}
          <input
            type="date"
            className="calendar-input"
            title={t('console.common.openCalendar')}
            aria-hidden
            tabIndex={-1}
            min={MIN_CALENDAR_DATE}
            max={MAX_CALENDAR_DATE}
            value={date ?? ''}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onChange={({ currentTarget: { value: pickedDate } }) => {
              onChange(pickedDate);
              commitValue(pickedDate);
            }}
          />
        </>
      }
    />
  );
}
