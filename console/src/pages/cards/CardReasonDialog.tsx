import { Radio, Stack } from '@mantine/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatReason } from '@/lib/formatMessages';

interface CardReasonDialogProps<Reason> extends DialogProps {
  action: 'reject' | 'revoke';
  schema: z.ZodType<Reason, { reasonCode: string; note?: string | null }>;
  reasonCodes: readonly string[];
  onSave(reason: Reason, options: SaveOptions): Promise<unknown>;
}

export function CardReasonDialog<Reason>({
  action,
  schema,
  reasonCodes,
  ...dialogProps
}: CardReasonDialogProps<Reason>) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, { reasonCode: '', note: '' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'reasonCode' });
  return (
    <FormDialog
      title={t(`certifications.${action}Title`)}
      submitLabel={t(`certifications.${action}Confirm`)}
      form={form}
      {...dialogProps}
    >
      <Radio.Group
        label={t('common.reason')}
        description={t('console.cards.reasonHint')}
        error={fieldState.error && t('validation.reason')}
        value={value}
        onChange={onChange}
      >
        <Stack gap="sm" my="sm">
          {reasonCodes.map((code) => (
            <Radio key={code} value={code} label={formatReason(t, code, null)} />
          ))}
        </Stack>
      </Radio.Group>
      <TextField control={form.control} name="note" label={t('common.note')} isOptional={value !== 'other'} />
    </FormDialog>
  );
}
