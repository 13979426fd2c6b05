import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { createRandomCode } from '@/console/src/randomCodes';
import { idSchema } from '@/domain/schemas';
import { suggestAssetNo } from '@/domain/tools/suggestions';
import { toolDetailsSchema } from '@/domain/tools/toolDetails';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const OPTIONAL_FIELDS = ['category', 'serialNumber', 'barcode'] as const;
const BLANK_TOOL = { name: '', category: '', serialNumber: '', barcode: '' };
const formSchema = toolDetailsSchema.extend({ placeId: idSchema.nullish() });

export function ToolDialog({ tool, onClose }: DialogProps & { tool?: Tool }) {
  const { t } = useTranslation();
  const places = usePlaceOptions();
  const [warehouse] = usePlaceOptions('warehouse');
  const [registerTool] = useOperation('registerTool');
  const [updateTool] = useOperation('updateTool');
  const prepareEdit = useRecordEdit('tools', tool);
  const view = useRecordView();
  const [assetNo] = useState(() => tool?.assetNo ?? suggestAssetNo(view.listRecords('tools')));
  const form = useValidatedForm(formSchema, {
    ...pick(tool ?? BLANK_TOOL, ['name', ...OPTIONAL_FIELDS]),
    assetNo,
    placeId: warehouse?.value,
  });
  const { control } = form;
  return (
    <FormDialog
      title={t(tool ? 'console.tools.edit' : 'console.tools.add')}
      form={form}
      onClose={onClose}
      onSave={async ({ placeId, ...details }, options) => {
        if (!tool) return registerTool({ ...details, placeId, qrCode: createRandomCode() }, options);
        const changes = prepareEdit(details, options.onFailure);
        return changes && updateTool({ toolId: tool.id, changes }, options);
      }}
    >
      <TextField control={control} name="name" label={t('console.fields.name')} autoFocus />
      <TextField control={control} name="assetNo" label={t('console.fields.assetNo')} />
      {OPTIONAL_FIELDS.map((name) => (
        <TextField key={name} control={control} name={name} label={t(`console.fields.${name}`)} isOptional />
      ))}
      {!tool && (
        <SelectField control={control} name="placeId" label={t('console.fields.placeName')} data={places} />
      )}
    </FormDialog>
  );
}
