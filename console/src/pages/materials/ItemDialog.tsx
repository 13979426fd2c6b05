import { SimpleGrid, Text } from '@mantine/core';
import { uniq } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import { AutocompleteField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { PriceField } from '@/console/src/forms/PriceField';
import { usePriceEdit } from '@/console/src/forms/usePriceEdit';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { itemDetailsSchema, type ItemDetails } from '@/domain/materials/catalog';
import { quantityTextSchema } from '@/domain/materials/quantity';
import type { Item } from '@/domain/materials/types';
import { formatNumberInput } from '@/domain/numberFormat';
import { priceRowsSchema } from '@/domain/prices/priceForm';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sortByText } from '@/domain/text';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const formSchema = itemDetailsSchema.extend({
  minQty: quantityTextSchema,
  reorderQty: quantityTextSchema,
  prices: priceRowsSchema,
});

function listSuppliers(source: RecordSource): string[] {
  return sortByText(uniq(source.listRecords('items').flatMap((item) => item.supplier ?? [])), String);
}

function ItemFormDialog({ item, onClose }: DialogProps & { item?: Item }) {
  const { t } = useTranslation();
  const [createItem] = useOperation('createItem');
  const [updateItem] = useOperation('updateItem');
  const prepareEdit = useRecordEdit('items', item);
  const { initialRows, savePrices } = usePriceEdit('items', item?.id);
  const form = useValidatedForm(formSchema, {
    name: item?.name ?? '',
    sku: item?.sku ?? '',
    unit: item?.unit ?? t('console.materials.defaultUnit'),
    minQty: formatNumberInput(item?.minQty ?? 0),
    reorderQty: formatNumberInput(item?.reorderQty ?? 0),
    supplier: item?.supplier ?? '',
    partNumber: item?.partNumber ?? '',
    barcode: item?.barcode ?? '',
    prices: initialRows,
  });
  const { control } = form;
  const suppliers = useRecordSelector(listSuppliers);
  const extras = useRecord('itemExtras', item?.id);

  /** Resolves to the item's ID, or to undefined after a failure. */
  async function saveDetails(details: ItemDetails, options: SaveOptions): Promise<string | undefined> {
    if (!item) return (await createItem(details, options))?.listWrittenRecords('items')[0]?.id;
    const edit = prepareEdit(details, options.onFailure);
    return edit && (await updateItem({ itemId: item.id, ...edit }, options)) ? item.id : undefined;
  }

  return (
    <FormDialog
      title={t(item ? 'console.materials.edit' : 'console.materials.add')}
      size="lg"
      form={form}
      onClose={onClose}
      onSave={async ({ prices, ...details }, options) => {
        const itemId = await saveDetails(details, options);
        return itemId && savePrices([itemId], prices, options.onFailure);
      }}
    >
      <TextField control={control} name="name" label={t('console.fields.name')} autoFocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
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
      </SimpleGrid>
      <AutocompleteField
        control={control}
        name="supplier"
        label={t('fieldNames.supplier')}
        data={suppliers}
        isOptional
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField control={control} name="partNumber" label={t('fieldNames.partNumber')} isOptional />
        <TextField control={control} name="barcode" label={t('console.fields.barcode')} isOptional />
      </SimpleGrid>
      <PriceField control={control} label={t('fieldNames.unitCostCents')} />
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

export function ItemDialog(props: ComponentProps<typeof ItemFormDialog>) {
  const { t } = useTranslation();
  if (!props.item) return <ItemFormDialog {...props} />;
  return (
    <HistoryDialogGate title={t('console.materials.edit')} onClose={props.onClose}>
      <ItemFormDialog {...props} />
    </HistoryDialogGate>
  );
}
