import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/TextField';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatReason } from '@/lib/formatMessages';

import { Sheet, type SheetProps } from './Sheet';

interface ReasonSheetProps<Reason> extends SheetProps {
  /** The operation's own schema of `reasonCode` and `note`. */
  schema: z.ZodType<Reason, { reasonCode: string; note?: string | null }>;
  reasonCodes: readonly string[];
  /** By reason code: a side effect of choosing it. */
  reasonWarnings?: Record<string, string>;
  confirmLabel: string;
  onConfirm(reason: Reason): unknown;
}

/** Asks for a preset reason and free text. The demo offers presets only. */
export function ReasonSheet<Reason>({
  schema,
  reasonCodes,
  reasonWarnings,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps<Reason>) {
  const { t } = useTranslation();
  const acceptsUserContent = useAcceptsUserContent();
  const { control, handleSubmit } = useValidatedForm(schema, { reasonCode: '', note: '' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'reasonCode' });
  const options = reasonCodes
    .filter((id) => acceptsUserContent || id !== 'other')
    .map((id) => ({ id, label: formatReason(t, id, null) }));
  const warning = reasonWarnings?.[value];
  return (
    <Sheet {...sheetProps}>
      <FieldFrame label={t('common.reason')} error={fieldState.error && t('validation.reason')}>
        <ChoiceGroup
          layout="chip"
          label={t('common.reason')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
      {!!warning && <Notice tone="warning" message={warning} />}
      {acceptsUserContent && (
        <FormTextField
          control={control}
          name="note"
          label={t('common.note')}
          isOptional={value !== 'other'}
        />
      )}
      <Button label={confirmLabel} onPress={handleSubmit((reason) => onConfirm(reason))} />
    </Sheet>
  );
}
