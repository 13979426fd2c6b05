import { Group, Radio } from '@mantine/core';
import { union, compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { colors } from '@/components/theme/tokens';
import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import { TradeIcon } from '@/console/src/components/TradeIcon';
import { MultiSelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { PriceField } from '@/console/src/forms/PriceField';
import { usePriceEdit } from '@/console/src/forms/usePriceEdit';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { createEdit } from '@/domain/editedFields';
import { priceRowsSchema } from '@/domain/prices/priceForm';
import { nameSchema } from '@/domain/schemas';
import { findCategory } from '@/domain/tools/categories';
import { MAX_REQUIRED_CARD_TYPE_COUNT } from '@/domain/tools/categoryOperations';
import { TRADE_ICON_NAMES } from '@/domain/tools/tradeIcons';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import type { CategoryRow } from './categoryRows';

const formSchema = z.object({
  name: nameSchema,
  icon: z.enum(TRADE_ICON_NAMES),
  requiredCardTypes: z.array(nameSchema),
  prices: priceRowsSchema,
});

function CategoryFormDialog({ row, onClose }: DialogProps & { row: CategoryRow }) {
  const { t } = useTranslation();
  const [updateCategory] = useOperation('updateCategory');
  const { requiredCardTypes } = row;
  const cardTypes = union(useCompany().certificationTypes, requiredCardTypes);
  const view = useRecordView();
  const { initialRows, savePrices } = usePriceEdit('categories', findCategory(view, row.name)?.id);
  const form = useValidatedForm(formSchema, {
    name: row.name,
    icon: row.icon,
    requiredCardTypes,
    prices: initialRows,
  });
  const { field } = useController({ control: form.control, name: 'icon' });

  async function saveCategory({ prices, ...values }: z.output<typeof formSchema>, options: SaveOptions) {
    const edit = createEdit(values, { name: row.name, icon: row.storedIcon, requiredCardTypes });
    const saveDetails = () => updateCategory({ categoryName: row.name, ...edit }, options);
    const saveRates = () =>
      savePrices(compact([findCategory(view, row.name)?.id]), prices, options.onFailure);
    // The details come last, so that "Saved" covers both, unless they first have to create the category's record.
    return findCategory(view, row.name)
      ? (await saveRates()) && saveDetails()
      : (await saveDetails()) && saveRates();
  }

  return (
    <FormDialog title={t('operations.updateCategory')} form={form} onClose={onClose} onSave={saveCategory}>
      <TextField
        control={form.control}
        name="name"
        label={t('console.fields.name')}
        description={t('categories.renameHint')}
        autoFocus
      />
      <PriceField
        control={form.control}
        label={t('fieldNames.dayRateCents')}
        description={t('prices.categoryHint')}
      />
      {cardTypes.length > 0 && (
        <MultiSelectField
          control={form.control}
          name="requiredCardTypes"
          label={t('fieldNames.requiredCardTypes')}
          description={t('categories.requiredCardsHint')}
          data={cardTypes.map((type) => ({ value: type, label: type }))}
          maxValues={MAX_REQUIRED_CARD_TYPE_COUNT}
          isOptional
        />
      )}
      <Radio.Group
        label={t('fieldNames.icon')}
        description={t('categories.iconHint')}
        value={field.value}
        onChange={field.onChange}
      >
        <Group gap={6} my="xs">
          {TRADE_ICON_NAMES.map((name) => (
            <Radio.Card
              key={name}
              value={name}
              aria-label={t(`categories.icons.${name}`)}
              title={t(`categories.icons.${name}`)}
              w={44}
              h={44}
              p={9}
              bg={name === field.value ? colors.brand : undefined}
              c={name === field.value ? colors.onBrand : colors.brand}
            >
              <TradeIcon name={name} />
            </Radio.Card>
          ))}
        </Group>
      </Radio.Group>
    </FormDialog>
  );
}

export function CategoryDialog(props: ComponentProps<typeof CategoryFormDialog>) {
  const { t } = useTranslation();
  return (
    <HistoryDialogGate title={t('operations.updateCategory')} onClose={props.onClose}>
      <CategoryFormDialog {...props} />
    </HistoryDialogGate>
  );
}
