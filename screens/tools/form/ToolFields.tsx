import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { ChoiceGroup } from '@/components/forms/Choice';
import { FormTextField } from '@/components/forms/TextField';
import { acceptPress } from '@/components/layout/doubleTapGuard';
import { Column } from '@/components/layout/Stack';
import { colors, radii, sizes } from '@/components/theme/tokens';
import { CodeIndex } from '@/domain/codes';
import { createTextFilter } from '@/domain/text';
import { classifyScannedCode, findModelTool } from '@/domain/tools/toolCodes';
import type { ToolDetails } from '@/domain/tools/toolDetails';
import { useRecordView } from '@/hooks/data/useRecords';

import { ManufacturerCodeSheet } from './ManufacturerCodeSheet';
import type { useToolForm } from './useToolForm';

const MAX_CATEGORY_SUGGESTION_COUNT = 6;
const SCANNABLE_FIELDS = ['serialNumber', 'barcode'] as const;

export function ToolFields({
  form,
  categories,
}: Pick<ReturnType<typeof useToolForm>, 'form' | 'categories'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { control } = form;
  const [scannedField, setScannedField] = useState<(typeof SCANNABLE_FIELDS)[number] | null>(null);
  const category = useWatch({ control, name: 'category' }) ?? '';
  const suggestedCategories = categories.includes(category)
    ? []
    : createTextFilter(categories, String)(category).slice(0, MAX_CATEGORY_SUGGESTION_COUNT);

  function setField(field: keyof ToolDetails, value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
  }

  /** A barcode that the company already knows also fills in the model's name and category. */
  function setBarcode(text: string): void {
    const { code } = classifyScannedCode(text);
    const modelTool = findModelTool(view, view.getIndex(CodeIndex), code);
    setField('barcode', code);
    for (const field of ['name', 'category'] as const) {
      if (modelTool && !form.getValues(field)) setField(field, modelTool[field]);
    }
  }

  function handleCode(text: string): void {
    if (scannedField === 'barcode') setBarcode(text);
    else setField('serialNumber', text);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('toolForm.name')}
        placeholder={t('toolForm.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="assetNo"
        label={t('toolForm.assetNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Column gap="sm">
        <FormTextField control={control} name="category" label={t('toolForm.category')} isOptional />
        {suggestedCategories.length > 0 && (
          <ChoiceGroup
            layout="chip"
            label={t('toolForm.suggestions')}
            options={suggestedCategories.map((label) => ({ id: label, label }))}
            value={category}
            onChange={(value) => setField('category', value)}
          />
        )}
      </Column>
      {SCANNABLE_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`toolForm.${field}`)}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          right={
            <TextInput.Icon
              icon={() => <ScanBarcode size={24} color={colors.brand} />}
              accessibilityLabel={t(`toolForm.scan.${field}`)}
              forceTextInputFocus={false}
              style={styles.scanButton}
              onPress={(event) => {
                if (!acceptPress(event)) return;
                Keyboard.dismiss();
                setScannedField(field);
              }}
            />
          }
        />
      ))}
      {scannedField && (
        <ManufacturerCodeSheet
          title={t(`toolForm.scan.${scannedField}`)}
          onCode={handleCode}
          onClose={() => setScannedField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanButton: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
});
