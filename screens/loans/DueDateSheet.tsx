import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Choice } from '@/components/forms/Choice';
import { DateField } from '@/components/forms/DateField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { addCalendarDays, calendarDateSchema } from '@/domain/calendarDate';
import { getNextFriday, isFriday } from '@/domain/custody/dueTools';
import type { CalendarDate } from '@/domain/records/types';
import { useToday } from '@/hooks/interface/useToday';
import { formatWeekdayDate } from '@/lib/formatTime';

interface DueDateProps {
  dueDate: CalendarDate | null;
  onSelect(dueDate: CalendarDate | null): void;
}

function OtherDateForm({ dueDate, onSelect }: DueDateProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(dueDate && dueDate >= today ? dueDate : today);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = calendarDateSchema.safeParse(date).success && date >= today;
  return (
    <Column>
      <DateField
        label={t('loans.otherDate')}
        value={date}
        error={isSubmitted && !isValid ? t('validation.pastDueDate') : undefined}
        onChange={setDate}
      />
      <Button
        variant="secondary"
        label={t('loans.useDate')}
        onPress={() => (isValid ? onSelect(date) : setIsSubmitted(true))}
      />
    </Column>
  );
}

interface DueDateSheetProps extends DueDateProps {
  subtitle?: string;
  /** Replaces "No due date". */
  noDateLabel?: string;
  /** Runs before `onSelect`. */
  onClose(): void;
}

export function DueDateSheet({ dueDate, subtitle, noDateLabel, onSelect, onClose }: DueDateSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const presets = [
    { label: t('loans.tomorrow'), date: addCalendarDays(today, 1) },
    { label: t(isFriday(today) ? 'loans.nextFriday' : 'loans.friday'), date: getNextFriday(today) },
    { label: noDateLabel ?? t('loans.noDate'), date: null },
  ];
  // On a Thursday, two presets have the same date.
  const selectedPreset = presets.find(({ date }) => date === dueDate);

  function selectDate(date: CalendarDate | null): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={t('loans.dueBack')} subtitle={subtitle} icon={CalendarClock} onClose={onClose}>
      <Column gap="sm">
        {presets.map(({ label, date }) => (
          <Choice
            key={label}
            option={{ id: label, label, detail: date ? formatWeekdayDate(t, date) : undefined }}
            isSelected={label === selectedPreset?.label}
            onPress={() => selectDate(date)}
          />
        ))}
      </Column>
      <OtherDateForm dueDate={dueDate} onSelect={selectDate} />
    </Sheet>
  );
}
