import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/domain/operations/errors';
import { listCategories } from '@/domain/tools/suggestions';
import { toolDetailsSchema, type ToolDetails } from '@/domain/tools/toolDetails';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatFailure } from '@/lib/formatMessages';

/** The form state that Register and Edit share. */
export function useToolForm({ name, assetNo, category, serialNumber, barcode }: Partial<ToolDetails>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const [categories] = useState(() => listCategories(view.listRecords('tools')));
  const form = useValidatedForm(toolDetailsSchema, {
    name: name ?? '',
    assetNo: assetNo ?? '',
    category: category ?? '',
    serialNumber: serialNumber ?? '',
    barcode: barcode ?? '',
  });

  /** Shows a failure beside the field that it names, or else as a toast. */
  function showFailure(failure: Failure): void {
    const field = toolDetailsSchema.keyof().options.find((candidate) => candidate === failure.params.field);
    const message = formatFailure(t, failure);
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else pushToast({ tone: 'danger', text: message });
  }

  return { form, categories, showFailure };
}
