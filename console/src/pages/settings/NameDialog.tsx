import { z } from 'zod';

import { TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { nameSchema } from '@/domain/schemas';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = z.object({ name: nameSchema });

interface NameDialogProps extends DialogProps {
  title: string;
  label: string;
  initialName?: string;
  onSave(values: { name: string }, options: SaveOptions): Promise<unknown>;
}

export function NameDialog({ label, initialName = '', ...dialogProps }: NameDialogProps) {
  const form = useValidatedForm(formSchema, { name: initialName });
  return (
    <FormDialog form={form} {...dialogProps}>
      <TextField control={form.control} name="name" label={label} autoFocus />
    </FormDialog>
  );
}
