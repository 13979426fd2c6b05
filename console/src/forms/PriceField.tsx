import { ActionIcon, Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PriceRow } from '@/domain/prices/priceForm';
import { useToday } from '@/hooks/interface/useToday';

import { DateField, TextField } from './fields';

const COLLAPSED_ROW_COUNT = 4;

interface PriceFormTexts {
  prices: PriceRow[];
}

interface PriceFieldProps<Input extends PriceFormTexts, Output> {
  control: Control<Input, unknown, Output>;
  label: string;
  description?: string;
}

/** Edits the field `prices` of a form, newest first. `priceRowsSchema` validates it, and `usePriceEdit` saves it. */
export function PriceField<Input extends PriceFormTexts, Output>({
  label,
  description,
  ...props
}: PriceFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const today = useToday();
  // `Control` is invariant in the form's values.
  const control = props.control as unknown as Control<PriceFormTexts>;
  const { fields, prepend, remove } = useFieldArray({ control, name: 'prices' });
  const [isExpanded, setIsExpanded] = useState(fields.length <= COLLAPSED_ROW_COUNT);
  const hasStoredRows = fields.some((row) => row.isStored);
  return (
    <Stack gap="xs" role="group" aria-label={t('prices.history')}>
      {fields.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((row, index) => (
        <Group key={row.id} gap="xs" align="flex-start" wrap="nowrap">
          <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="xs" flex={1}>
            <TextField
              control={control}
              name={`prices.${index}.amountCents`}
              label={label}
              inputMode="decimal"
              placeholder={hasStoredRows ? t('prices.none') : undefined}
              isOptional={!hasStoredRows}
            />
            <DateField
              control={control}
              name={`prices.${index}.effectiveDate`}
              label={t('prices.effectiveDate')}
            />
          </SimpleGrid>
          {(row.isStored || fields.length > 1) && (
            <ActionIcon
              variant="subtle"
              size="lg"
              mt={28}
              aria-label={t('prices.remove')}
              title={t('prices.remove')}
              onClick={() => remove(index)}
            >
              <Trash2 size={16} />
            </ActionIcon>
          )}
        </Group>
      ))}
      <Text size="xs" c="dimmed">
        {[description, t(hasStoredRows ? 'prices.changeHint' : 'prices.firstHint')].filter(Boolean).join(' ')}
      </Text>
      {(hasStoredRows || fields.length === 0) && (
        <Group gap="xs">
          <Button
            variant="default"
            leftSection={<Plus size={16} />}
            onClick={() => prepend({ amountCents: '', effectiveDate: today, isStored: false })}
          >
            {t('prices.add')}
          </Button>
          {!isExpanded && (
            <Button variant="subtle" onClick={() => setIsExpanded(true)}>
              {t('prices.showAll')}
            </Button>
          )}
        </Group>
      )}
    </Stack>
  );
}
