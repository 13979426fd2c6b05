import { Autocomplete, Checkbox, MultiSelect, Textarea, TextInput, type TextInputProps } from '@mantine/core';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/console/src/hooks/useRecordOptions';

import { DateInput } from './DateInput';
import { filterOptions, SearchSelect } from './SearchSelect';

interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  description?: string;
  isOptional?: boolean;
}

/** Returns the props that bind a Mantine input to one field of a form. */
function useInputProps<Input extends FieldValues, Output, Extra>({
  control,
  name,
  label,
  isOptional,
  ...inputProps
}: FieldProps<Input, Output> & Extra) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    label: isOptional ? t('common.optionalLabel', { label }) : label,
    error: fieldState.error?.message,
    inputProps,
  };
}

export function TextField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> &
    Pick<TextInputProps, 'inputMode' | 'autoComplete' | 'autoFocus' | 'size' | 'placeholder'>,
) {
  const { inputProps, value, ...field } = useInputProps(props);
  return (
    <TextInput
      autoComplete="off"
      data-autofocus={props.autoFocus}
      {...inputProps}
      {...field}
      value={value ?? ''}
    />
  );
}

export function DateField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & Pick<TextInputProps, 'autoFocus'>,
) {
  const { inputProps, value, ...field } = useInputProps(props);
  return <DateInput data-autofocus={props.autoFocus} {...inputProps} {...field} value={value ?? ''} />;
}

export function TextAreaField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { inputProps, value, ...field } = useInputProps(props);
  return <Textarea rows={3} resize="vertical" {...inputProps} {...field} value={value ?? ''} />;
}

/** Free text, with `data` as suggestions. */
export function AutocompleteField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { data: string[] },
) {
  const { inputProps, value, ...field } = useInputProps(props);
  return <Autocomplete filter={filterOptions} {...inputProps} {...field} value={value ?? ''} />;
}

export function SelectField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { data: Option[] },
) {
  const { inputProps, value, ...field } = useInputProps(props);
  return <SearchSelect clearable={props.isOptional} {...inputProps} {...field} value={value || null} />;
}

export function MultiSelectField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { data: Option[]; maxValues: number },
) {
  const { t } = useTranslation();
  const { inputProps, ...field } = useInputProps(props);
  return (
    <MultiSelect
      searchable
      hidePickedOptions
      filter={filterOptions}
      placeholder={t('common.search')}
      nothingFoundMessage={t('common.noMatches')}
      {...inputProps}
      {...field}
    />
  );
}

export function CheckboxField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { inputProps, value, ...field } = useInputProps(props);
  return <Checkbox {...inputProps} {...field} checked={value} />;
}
