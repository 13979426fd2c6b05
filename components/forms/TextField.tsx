import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { recordInputPress } from '@/components/layout/doubleTapGuard';
import { radii, spacing } from '@/components/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = FieldProps & Omit<TextInputProps, keyof FieldProps>;

export function TextField({ label, isOptional, hint, error, ...inputProps }: TextFieldProps) {
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        onPress={recordInputPress}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to one field of a `useValidatedForm`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
});
