import { Group, Radio } from '@mantine/core';
import { union } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { colors } from '@/components/theme/tokens';
import { TradeIcon } from '@/console/src/components/TradeIcon';
import { MultiSelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { createEdit } from '@/domain/editedFields';
import { nameSchema } from '@/domain/schemas';
import { MAX_REQUIRED_CARD_TYPE_COUNT } from '@/domain/tools/categoryOperations';
import { TRADE_ICON_NAMES } from '@/domain/tools/tradeIcons';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import type { CategoryRow } from './categoryRows';

const formSchema = z.object({
  name: nameSchema,
  icon: z.enum(TRADE_ICON_NAMES),
  requiredCardTypes: z.array(nameSchema),
});

export function CategoryDialog({ row, onClose }: DialogProps & { row: CategoryRow }) {
  const { t } = useTranslation();
  const [updateCategory] = useOperation('updateCategory');
  const { requiredCardTypes } = row;
  const cardTypes = union(useCompany().certificationTypes, requiredCardTypes);
  const form = useValidatedForm(formSchema, { name: row.name, icon: row.icon, requiredCardTypes });
  const { field } = useController({ control: form.control, name: 'icon' });
  return (
    <FormDialog
      title={t('operations.updateCategory')}
      form={form}
      onClose={onClose}
      onSave={(values, options) =>
        updateCategory(
          {
            categoryName: row.name,
            ...createEdit(values, { name: row.name, icon: row.storedIcon, requiredCardTypes }),
          },
          options,
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('console.fields.name')}
        description={t('categories.renameHint')}
        autoFocus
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
