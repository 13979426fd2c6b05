import { TextInput } from '@mantine/core';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function RevisionDateField<Input extends FieldValues, Output>(props: {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <TextInput
      type="date"
      label={t('console.plans.revisionDate')}
      error={fieldState.error?.message}
      {...field}
    />
  );
}
