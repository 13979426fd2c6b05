import { Button, Fieldset, Group, SimpleGrid } from '@mantine/core';
import { CopyPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { AutocompleteField, DateField, TextAreaField, TextField } from '@/console/src/forms/fields';
import { PriceField } from '@/console/src/forms/PriceField';
import { RENTAL_TERM_FIELDS } from '@/domain/tools/toolForm';
import { formatMakeAndModel } from '@/domain/tools/ToolModelIndex';
import { PURCHASE_FORM_FIELDS, type OfficeFormField, type ToolForm } from '@/hooks/data/useToolForm';
import { useToolFormHints } from '@/hooks/data/useToolFormHints';

const COLUMN_COUNTS = { base: 1, xs: 2, sm: 3 };

interface ToolDialogFieldsProps {
  toolForm: ToolForm;
  /** Shown for a new tool. */
  placeField: ReactNode;
  photoField: ReactNode;
  receiptField: ReactNode;
}

export function ToolDialogFields({ toolForm, placeField, photoField, receiptField }: ToolDialogFieldsProps) {
  const { t } = useTranslation();
  const { form, tool } = toolForm;
  const { control } = form;
  const { hints, categories, serialWarning, modelSuggestions } = useToolFormHints(toolForm);

  function renderOptionalField(name: 'make' | 'model' | 'serialNumber' | 'barcode' | OfficeFormField) {
    const fieldProps = { control, name, label: t(`fieldNames.${name}`), isOptional: true };
    return name.endsWith('Date') ? (
      <DateField key={name} {...fieldProps} />
    ) : (
      <TextField key={name} {...fieldProps} description={hints[name]} />
    );
  }

  return (
    <>
      <TextField control={control} name="name" label={t('console.fields.name')} autoFocus />
      {modelSuggestions.length > 0 && (
        <Group gap="xs" role="group" aria-label={t('toolForm.suggestions')}>
          {modelSuggestions.map(({ modelTool, onSelect }) => (
            <Button
              key={modelTool.id}
              variant="default"
              leftSection={<CopyPlus size={16} />}
              onClick={onSelect}
            >
              {[modelTool.name, formatMakeAndModel(modelTool)].filter(Boolean).join(' · ')}
            </Button>
          ))}
        </Group>
      )}
      <SimpleGrid cols={COLUMN_COUNTS}>
        {renderOptionalField('make')}
        {renderOptionalField('model')}
        <AutocompleteField
          control={control}
          name="category"
          label={t('fieldNames.category')}
          description={hints.category}
          data={categories}
          isOptional
        />
        <TextField control={control} name="assetNo" label={t('fieldNames.assetNo')} />
        {renderOptionalField('serialNumber')}
        {renderOptionalField('barcode')}
        {!tool && (
          <TextField
            control={control}
            name="unitCount"
            label={t('toolRecord.unitCount')}
            description={hints.unitCount}
            inputMode="numeric"
          />
        )}
        {!tool && placeField}
        {photoField}
      </SimpleGrid>
      {serialWarning && <Notice tone="warning" text={serialWarning} />}
      <TextAreaField
        control={control}
        name="notes"
        label={t('fieldNames.notes')}
        description={t('toolRecord.notesHint')}
        isOptional
      />
      <Fieldset legend={`${t('toolRecord.purchase')} · ${t('toolRecord.officeOnly')}`}>
        <SimpleGrid cols={COLUMN_COUNTS}>
          {PURCHASE_FORM_FIELDS.map(renderOptionalField)}
          {receiptField}
          {form.getValues('extraFields').map(({ name }, index) => (
            <TextAreaField
              key={name}
              control={control}
              name={`extraFields.${index}.value`}
              label={name}
              isOptional
            />
          ))}
        </SimpleGrid>
      </Fieldset>
      <Fieldset legend={`${t('rentals.rental')} · ${t('rentals.formHint')}`}>
        <SimpleGrid cols={COLUMN_COUNTS}>{RENTAL_TERM_FIELDS.map(renderOptionalField)}</SimpleGrid>
      </Fieldset>
      <Fieldset legend={`${t('console.reports.jobCost.title')} · ${t('toolRecord.officeOnly')}`}>
        <PriceField
          control={control}
          label={t('fieldNames.dayRateCents')}
          description={t(tool?.poolId ? 'prices.poolHint' : 'prices.toolHint')}
        />
      </Fieldset>
    </>
  );
}
