import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, sizes, spacing } from '@/components/theme/tokens';

import type { ChoiceOption } from './Choice';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { FormFieldProps } from './TextField';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon?: Icon;
  onPress(): void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  valueText,
  icon: FieldIcon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.control, !!fieldProps.error && styles.invalid]}
      >
        <AppText color={valueText ? colors.text : colors.placeholder} style={styles.value}>
          {text}
        </AppText>
        <FieldIcon size={20} color={colors.secondaryText} />
      </Touchable>
    </FieldFrame>
  );
}

interface SelectFieldProps extends FieldProps {
  options: readonly ChoiceOption[];
  value: string | null | undefined;
  onChange(id: string): void;
}

/** A single choice among any number of options, made in a searchable sheet. */
export function SelectField({ options, value, onChange, ...fieldProps }: SelectFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.id === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `SelectField` bound to one field of a `useValidatedForm`. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<SelectFieldProps, 'value' | 'onChange'>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <SelectField value={value} onChange={onChange} error={fieldState.error?.message} {...fieldProps} />;
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  value: { flex: 1, fontSize: 16 },
});
