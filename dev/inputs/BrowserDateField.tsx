import type { CSSProperties } from 'react';

import type { DateFieldProps } from '@/components/forms/DateField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { colors, radii, sizes, spacing } from '@/components/theme/tokens';
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@/domain/calendarDate';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  paddingInline: spacing.gutter,
  borderRadius: radii.card,
  backgroundColor: colors.card,
  color: colors.text,
  font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

/** The browser's date input, whose value is already a date without a time zone. */
export function BrowserDateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const isInvalid = !!fieldProps.error;
  const border = isInvalid ? `2px solid ${colors.danger}` : `1px solid ${colors.inputBorder}`;
  return (
    <FieldFrame {...fieldProps}>
      <input
        type="date"
        aria-label={fieldProps.label}
        aria-invalid={isInvalid}
        min={MIN_CALENDAR_DATE}
        max={MAX_CALENDAR_DATE}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...INPUT_STYLE, border }}
      />
    </FieldFrame>
  );
}
