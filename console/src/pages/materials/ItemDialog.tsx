import { Text } from '@mantine/core';
import { mapValues, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { itemDetailsSchema } from '@/domain/materials/catalog';
import { quantityTextSchema } from '@/domain/materials/quantity';
import type { Item } from '@/domain/materials/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = itemDetailsSchema.extend({ minQty: quantityTextSchema, reorderQty: quantityTextSchema });

export function ItemDialog({ item, onClose }: DialogProps & { item?: Item }) {
  const { t } = useTranslation();
  const [createItem] = useOperation('createItem');
  const [updateItem] = useOperation('updateItem');
  const blankItem = { name: '', sku: '', unit: t('console.materials.defaultUnit'), minQty: 0, reorderQty: 0 };
  const prepareEdit = useRecordEdit('items', item);
  const form = useValidatedForm(
    formSchema,
    mapValues(pick(item ?? blankItem, formSchema.keyof().options), String),
  );
  const { control } = form;
  const extras = useRecord('itemExtras', item?.id);
  return (
    <FormDialog
      title={t(item ? 'console.materials.edit' : 'console.materials.add')}
      form={form}
      onClose={onClose}
      onSave={async (details, options) => {
        if (!item) return createItem(details, options);
        const edit = prepareEdit(details, options.onFailure);
        return edit && updateItem({ itemId: item.id, ...edit }, options);
      }}
    >
      <TextField control={control} name="name" label={t('console.fields.name')} autoFocus />
      <TextField control={control} name="sku" label={t('console.fields.sku')} />
      <TextField control={control} name="unit" label={t('console.fields.unit')} />
      {(['minQty', 'reorderQty'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`console.fields.${name}`)}
          description={t(`console.materials.hints.${name}`)}
          inputMode="decimal"
        />
      ))}
      {extras?.extraFields.map(({ name, value }) => (
        <Text key={name} size="sm" style={{ overflowWrap: 'anywhere' }}>
          <Text span inherit c="dimmed">
            {name}:
          </Text>{' '}
          {value}
        </Text>
      ))}
    </FormDialog>
  );
}
