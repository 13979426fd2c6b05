import { Text } from '@mantine/core';
import { z } from 'zod';

import { SelectField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { nameSchema } from '@/domain/schemas';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = z.object({ name: nameSchema });

interface CategoryChoiceDialogProps extends DialogProps {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  names: string[];
  onSave(values: { name: string }, options: SaveOptions): Promise<unknown>;
}

export function CategoryChoiceDialog({ message, label, names, ...dialogProps }: CategoryChoiceDialogProps) {
  const form = useValidatedForm(formSchema, { name: '' });
  return (
    <FormDialog form={form} {...dialogProps}>
      <Text>{message}</Text>
      <SelectField
        control={form.control}
        name="name"
        label={label}
        data={names.map((name) => ({ value: name, label: name }))}
      />
    </FormDialog>
  );
}
