import { useController, type FieldValues } from 'react-hook-form';

import { DateField } from './DateField';
import type { FormFieldProps } from './TextField';

/** A `DateField` bound to one field of a `useValidatedForm`. */
export function FormDateField<Values extends FieldValues, Output>({
  label,
  ...controllerProps
}: FormFieldProps<Values, Output> & { label: string }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController(controllerProps);
  return (
    <DateField label={label} value={value ?? ''} onChange={onChange} error={fieldState.error?.message} />
  );
}
