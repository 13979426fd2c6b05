import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { colors } from '@/components/theme/tokens';
import { toCalendarDate, toLocalNoon } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/records/types';
import { useToday } from '@/hooks/interface/useToday';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/formatTime';

import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { InputOverridesContext } from './inputOverrides';
import { PickerField } from './SelectField';

export interface DateFieldProps extends FieldProps {
  /** Empty until a date is chosen. */
  value: CalendarDate;
  onChange(value: CalendarDate): void;
}

/** Opens the system's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
function SystemDateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownDate = value || today;
  const pickerProps = {
    mode: 'date' as const,
    value: toLocalNoon(shownDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (process.env.EXPO_OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  // The calendar reports no change for a tap on the date that it opened with.
  function confirmDate(): void {
    onChange(shownDate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatCalendarDate(t, value) : undefined}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet title={fieldProps.label} icon={Calendar} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            display="inline"
            themeVariant="light"
            accentColor={colors.brand}
            locale={`${locale}-US`}
            style={styles.calendar}
          />
          <Button label={t('common.done')} onPress={confirmDate} />
        </Sheet>
      )}
    </>
  );
}

export function DateField(props: DateFieldProps) {
  const { DateInput = SystemDateField } = use(InputOverridesContext);
  return <DateInput {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
