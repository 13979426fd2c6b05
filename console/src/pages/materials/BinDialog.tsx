import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions, useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { createRandomCode } from '@/console/src/randomCodes';
import { binDetailsSchema } from '@/domain/materials/catalog';
import { quantityTextSchema } from '@/domain/materials/quantity';
import type { Bin } from '@/domain/materials/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = binDetailsSchema.omit({ qrCode: true }).extend({ balance: quantityTextSchema });

export function BinDialog({ bin, itemId, onClose }: DialogProps & { bin?: Bin; itemId?: string }) {
  const { t } = useTranslation();
  const items = useRecordOptions('items');
  const places = usePlaceOptions();
  const [createBin] = useOperation('createBin');
  const [updateBin] = useOperation('updateBin');
  const prepareEdit = useRecordEdit('bins', bin);
  const form = useValidatedForm(formSchema, {
    itemId: bin?.itemId ?? itemId ?? '',
    placeId: bin?.placeId ?? '',
    balance: '0',
  });
  const { control } = form;
  return (
    <FormDialog
      title={t(bin ? 'console.bins.edit' : 'console.bins.add')}
      form={form}
      onClose={onClose}
      onSave={async (details, options) => {
        if (!bin) return createBin({ ...details, qrCode: createRandomCode() }, options);
        const edit = prepareEdit({ placeId: details.placeId }, options.onFailure);
        return edit && updateBin({ binId: bin.id, ...edit }, options);
      }}
    >
      {!bin && <SelectField control={control} name="itemId" label={t('materials.item')} data={items} />}
      <SelectField
        control={control}
        name="placeId"
        label={t('console.fields.placeName')}
        description={bin && t('console.bins.editHint')}
        data={places}
      />
      {!bin && (
        <TextField
          control={control}
          name="balance"
          label={t('console.bins.openingBalance')}
          inputMode="decimal"
        />
      )}
    </FormDialog>
  );
}
