import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormFieldProps } from '@/components/forms/TextField';

export function AddressField<Values extends FieldValues, Output>({
  label,
  onSubmit,
  ...fieldProps
}: FormFieldProps<Values, Output> & { label?: string; error?: string; onSubmit(): unknown }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={label ?? t('auth.addressLabel')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => void onSubmit()}
    />
  );
}
