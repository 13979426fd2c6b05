import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { PhotoField } from '@/components/forms/PhotoField';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { DAMAGE_REASON_CODES } from '@/domain/condition/reports';
import { toQuantityLine } from '@/domain/custody/custodyState';
import { MAX_PHOTO_COUNT } from '@/domain/photos/photos';
import { resolveToolKeys } from '@/domain/pools/toolKeys';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { useReportForm } from './form/useReportForm';

function ReportToolForm({ tool, navigation, route }: ScreenProps<'ReportTool'> & { tool: Tool }) {
  const { t } = useTranslation();
  const { status, quantity = 1 } = route.params;
  const { form, photos, changePhotos } = useReportForm(status);
  const { control, formState } = form;
  const reason = useController({ control, name: 'reasonCode' });
  const note = useWatch({ control, name: 'note' });
  const [reportDamaged] = useOperation('reportDamaged');
  const [reportMissing] = useOperation('reportMissing');
  const { discardSheet, allowLeaving } = useDiscardGuard(!!note || photos.length > 0);

  const submitForm = form.handleSubmit(async (report) => {
    const options = { photos, successText: t('toolReport.saved') };
    const submission = await (report.status === 'damaged'
      ? reportDamaged({ ...report, ...toQuantityLine(tool, quantity) }, options)
      : reportMissing({ ...report, lines: [toQuantityLine(tool, quantity)] }, options));
    if (!submission) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(status === 'damaged' ? 'operations.reportDamaged' : 'operations.reportMissing')}
      footer={<Button label={t('toolReport.send')} isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <ToolGroupRow tool={tool} quantity={quantity} onPress={undefined} />
      {tool.status === 'in_transit' && <Notice tone="warning" message={t('toolReport.cancelsTransfer')} />}
      {status === 'damaged' && (
        <FieldFrame label={t('toolReport.reason')} error={reason.fieldState.error && t('validation.reason')}>
          <ChoiceGroup
            layout="chip"
            label={t('toolReport.reason')}
            options={DAMAGE_REASON_CODES.map((id) => ({ id, label: t(`reasons.${id}`) }))}
            value={reason.field.value}
            onChange={reason.field.onChange}
          />
        </FieldFrame>
      )}
      <PhotoField
        label={t('toolReport.photos', { maximum: MAX_PHOTO_COUNT })}
        hint={t(`toolReport.photoHint.${status}`)}
        error={formState.errors.photoIds && t('toolReport.photoRequired')}
        photos={photos}
        maxCount={MAX_PHOTO_COUNT}
        onChange={changePhotos}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t(`toolReport.notePlaceholder.${status}`)}
        isOptional={reason.field.value !== 'other'}
        multiline
      />
      {discardSheet}
    </Screen>
  );
}

export function ReportToolScreen(screenProps: ScreenProps<'ReportTool'>) {
  const { t } = useTranslation();
  const { toolId } = screenProps.route.params;
  const tool = useRecordSelector((view) => resolveToolKeys(view, [toolId])[0]?.tool);
  return tool ? (
    <ReportToolForm key={toolId} {...screenProps} tool={tool} />
  ) : (
    <MissingRecordScreen title={t('toolCard.title')} />
  );
}
