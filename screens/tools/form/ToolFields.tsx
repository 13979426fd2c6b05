import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RowGroup } from '@/components/cards/Card';
import { MenuRow } from '@/components/cards/MenuRow';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceGroup } from '@/components/forms/Choice';
import { PhotoField } from '@/components/forms/PhotoField';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormTextField } from '@/components/forms/TextField';
import { acceptPress } from '@/components/layout/doubleTapGuard';
import { Column, Grid } from '@/components/layout/Stack';
import { colors, radii, sizes } from '@/components/theme/tokens';
import { CodeIndex } from '@/domain/codes';
import { createTextFilter } from '@/domain/search/textFilter';
import { classifyScannedCode, findModelTool } from '@/domain/tools/toolCodes';
import type { ToolDetails } from '@/domain/tools/toolDetails';
import { RENTAL_FORM_FIELDS } from '@/domain/tools/toolForm';
import { formatMakeAndModel } from '@/domain/tools/ToolModelIndex';
import { usePendingText, type LoadStatus } from '@/hooks/data/useHistoryLoad';
import { useRecordView } from '@/hooks/data/useRecords';
import { PURCHASE_FORM_FIELDS, type ToolForm } from '@/hooks/data/useToolForm';
import { useToolFormHints } from '@/hooks/data/useToolFormHints';

import { CollapsibleFields } from './CollapsibleFields';
import { ManufacturerCodeSheet } from './ManufacturerCodeSheet';
import type { useToolPhotos } from './useToolPhotos';

const MAX_CATEGORY_SUGGESTION_COUNT = 6;
const SCANNABLE_FIELDS = ['serialNumber', 'barcode'] as const;

interface ToolFieldsProps {
  toolForm: ToolForm;
  toolPhotos: ReturnType<typeof useToolPhotos>;
  /** The load of the purchase from which the form takes values. */
  purchaseStatus: LoadStatus;
}

/** The fields of Register and Edit. The children come before the photo. */
export function ToolFields({
  toolForm,
  toolPhotos,
  purchaseStatus,
  children,
}: PropsWithChildren<ToolFieldsProps>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { form } = toolForm;
  const { control } = form;
  const { hints, categories, serialWarning, modelSuggestions } = useToolFormHints(toolForm);
  const pendingText = usePendingText(purchaseStatus);
  const receiptProps = toolPhotos.getFieldProps('receipt');
  const [scannedField, setScannedField] = useState<(typeof SCANNABLE_FIELDS)[number] | null>(null);
  const category = useWatch({ control, name: 'category' }) ?? '';
  const suggestedCategories = categories.includes(category)
    ? []
    : createTextFilter(categories, String)(category).slice(0, MAX_CATEGORY_SUGGESTION_COUNT);

  function setField(field: keyof ToolDetails, value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
  }

  /** A barcode that the company already knows also fills in the model's other fields. */
  function setBarcode(text: string): void {
    const { code } = classifyScannedCode(text);
    const modelTool = findModelTool(view, view.getIndex(CodeIndex), code);
    setField('barcode', code);
    if (modelTool) toolForm.copyModel(modelTool);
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
      {modelSuggestions.length > 0 && (
        <RowGroup>
          {modelSuggestions.map(({ modelTool, onSelect }) => (
            <MenuRow
              key={modelTool.id}
              icon={CopyPlus}
              label={modelTool.name}
              detail={formatMakeAndModel(modelTool) || t('toolForm.registerSame')}
              onPress={onSelect}
            />
          ))}
        </RowGroup>
      )}
      <Grid minColumnWidth={sizes.column}>
        {(['make', 'model'] as const).map((field) => (
          <FormTextField
            key={field}
            control={control}
            name={field}
            label={t(`fieldNames.${field}`)}
            isOptional
            autoCorrect={false}
          />
        ))}
      </Grid>
      <FormTextField
        control={control}
        name="assetNo"
        label={t('toolForm.assetNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!toolForm.tool && (
        <FormQuantityField
          control={control}
          name="unitCount"
          label={t('toolRecord.unitCount')}
          hint={hints.unitCount}
        />
      )}
      <Column gap="sm">
        <FormTextField
          control={control}
          name="category"
          label={t('toolForm.category')}
          isOptional
          hint={hints.category}
        />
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
        <Column key={field} gap="sm">
          <FormTextField
            control={control}
            name={field}
            label={t(`toolForm.${field}`)}
            hint={hints[field]}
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
          {field === 'serialNumber' && !!serialWarning && <Notice tone="warning" message={serialWarning} />}
        </Column>
      ))}
      {children}
      <PhotoField label={t('photos.photo')} {...toolPhotos.getFieldProps('tool')} />
      <FormTextField
        control={control}
        name="notes"
        label={t('fieldNames.notes')}
        hint={t('toolRecord.notesHint')}
        isOptional
        multiline
      />
      <CollapsibleFields
        title={t('toolRecord.purchase')}
        summary={pendingText ?? t('toolRecord.officeOnly')}
        fields={PURCHASE_FORM_FIELDS}
        form={form}
        hints={hints}
        hasChildValue={!!receiptProps.storedPhoto || receiptProps.photos.length > 0}
      >
        <PhotoField label={t('toolRecord.receipt')} {...receiptProps} />
      </CollapsibleFields>
      <CollapsibleFields
        title={t('rentals.rental')}
        summary={t('rentals.formHint')}
        fields={RENTAL_FORM_FIELDS}
        form={form}
        hints={hints}
      />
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
