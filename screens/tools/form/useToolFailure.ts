import { useTranslation } from 'react-i18next';

import type { Failure } from '@/domain/operations/errors';
import { toolDetailsSchema } from '@/domain/tools/toolDetails';
import { RENTAL_FORM_FIELDS } from '@/domain/tools/toolForm';
import { PURCHASE_FORM_FIELDS, type ToolForm } from '@/hooks/data/useToolForm';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';

const TEXT_FIELDS = [...toolDetailsSchema.keyof().options, ...PURCHASE_FORM_FIELDS, ...RENTAL_FORM_FIELDS];

/** Returns a function that shows a failure beside the field that it names, or else as a toast. */
export function useToolFailure({ form }: ToolForm) {
  const { t } = useTranslation();
  const pushToast = useToaster();
  return function showFailure(failure: Failure): void {
    const field = TEXT_FIELDS.find((candidate) => candidate === failure.params.field);
    const message = formatFailure(t, failure);
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else pushToast({ tone: 'danger', text: message });
  };
}
