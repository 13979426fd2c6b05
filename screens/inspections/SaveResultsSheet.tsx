import { compact } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormDateField } from '@/components/forms/FormDateField';
import { PhotoField } from '@/components/forms/PhotoField';
import { useIsPhotoLoading } from '@/components/forms/photoLoading';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import type { InspectionBatchRow } from '@/domain/inspections/inspectionBatch';
import { acceptsUserContent } from '@/domain/operations/defineOperation';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';

import type { useInspectionForm } from './useInspectionForm';

interface SaveResultsSheetProps extends ReturnType<typeof useInspectionForm> {
  rows: InspectionBatchRow[];
  onSaved(): void;
  onClose(): void;
}

/** Sums a batch up, takes its date, notes and certificate, and submits it. */
export function SaveResultsSheet({
  form,
  photos,
  changePhotos,
  rows,
  onSaved,
  onClose,
}: SaveResultsSheetProps) {
  const { t } = useTranslation();
  const { control } = form;
  const hasUserContent = acceptsUserContent(useCompany());
  const [recordInspections, isSubmitting] = useOperation('recordInspections');
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const isPhotoPending = useIsPhotoLoading() || isPickingPhoto;
  const readyRows = rows.flatMap(({ inspection, ...row }) => (inspection ? { ...row, inspection } : []));
  const failedRows = readyRows.filter(({ index }) => form.getValues(`lines.${index}.outcome`) === 'fail');
  const passCount = readyRows.length - failedRows.length;

  const saveResults = form.handleSubmit(async ({ date, note, lines: formLines }) => {
    const lines = readyRows.map((row) => ({
      toolId: row.id,
      custodyOperationId: row.tool.custodyOperationId,
      scheduleId: row.inspection.schedule.id,
      ...(failedRows.includes(row)
        ? { outcome: 'fail' as const, note: formLines[row.index]?.note }
        : { outcome: 'pass' as const }),
    }));
    const options = { photos, successText: t('inspections.saved', { count: lines.length }) };
    if (await recordInspections({ date, note, lines, photoId: photos[0]?.photoId }, options)) onSaved();
  });

  return (
    <Sheet
      title={t('operations.recordInspections')}
      subtitle={compact([
        passCount > 0 && t('inspections.passCount', { count: passCount }),
        failedRows.length > 0 && t('inspections.failCount', { count: failedRows.length }),
      ]).join(' · ')}
      icon={ClipboardCheck}
      onClose={onClose}
    >
      {failedRows.length > 0 && (
        <Notice
          tone="warning"
          message={compact([
            t('inspections.reportsDamage', { count: failedRows.length }),
            failedRows.some(({ tool }) => tool.pendingLineId) && t('inspections.cancelsTransfers'),
          ]).join(' ')}
        />
      )}
      {hasUserContent &&
        failedRows.map(({ id, index, tool }) => (
          <FormTextField
            key={id}
            control={control}
            name={`lines.${index}.note`}
            label={t('inspections.failureNote', { name: tool.assetNo })}
            isOptional
          />
        ))}
      <FormDateField control={control} name="date" label={t('inspections.date')} />
      {hasUserContent && (
        <>
          <FormTextField control={control} name="note" label={t('common.note')} isOptional />
          <PhotoField
            label={t('inspections.certificate')}
            isOptional
            photos={photos}
            maxCount={1}
            onChange={changePhotos}
            onPickerToggle={setIsPickingPhoto}
          />
        </>
      )}
      <Button
        label={t('inspections.save', { count: readyRows.length })}
        isLoading={isSubmitting}
        isDisabled={isPhotoPending || readyRows.length === 0}
        onPress={saveResults}
      />
    </Sheet>
  );
}
