import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { reorderFormSchema, toReorderReference } from '@/domain/materials/reorders';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import type { Reorder } from '@/domain/materials/types';
import { formatNumberInput } from '@/domain/numberFormat';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

export function ReorderDialog({ reorder, onClose }: DialogProps & { reorder?: Reorder }) {
  const { t } = useTranslation();
  const itemOptions = useRecordOptions('items');
  const options = useRecordSelector(
    useCallback((view) => itemOptions.filter(({ value }) => !findOpenReorder(view, value)), [itemOptions]),
  );
  const [addReorder] = useOperation('addReorder');
  const [setReorderQty] = useOperation('setReorderQty');
  const prepareEdit = useRecordEdit('reorders', reorder);
  const form = useValidatedForm(reorderFormSchema, {
    itemId: reorder?.itemId ?? '',
    qty: reorder ? formatNumberInput(reorder.qty) : '',
  });
  const { control } = form;
  const item = useRecord('items', useWatch({ control, name: 'itemId' }));
  return (
    <FormDialog
      title={t(reorder ? 'reorders.editQuantity' : 'reorders.add')}
      form={form}
      onClose={onClose}
      onSave={async (values, saveOptions) => {
        if (!reorder) return addReorder(values, saveOptions);
        const edit = prepareEdit({ qty: values.qty }, saveOptions.onFailure);
        return edit && setReorderQty({ ...toReorderReference(reorder), ...edit }, saveOptions);
      }}
    >
      {!reorder && (
        <SelectField
          control={control}
          name="itemId"
          label={t('materials.item')}
          description={t('reorders.addHint')}
          data={options}
        />
      )}
      <TextField
        control={control}
        name="qty"
        label={t('materials.quantity')}
        description={item && `${item.name} · ${item.unit}`}
        inputMode="decimal"
        autoFocus={reorder && true}
      />
    </FormDialog>
  );
}
