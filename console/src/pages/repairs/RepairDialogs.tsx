import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { CheckboxField, DateField, SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions, useRecordOptions, type Option } from '@/console/src/hooks/useRecordOptions';
import { REPAIR_OUTCOMES, type Repair } from '@/domain/repairs/types';
import type { RentedTool, Tool } from '@/domain/tools/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useOffRentForm } from '@/hooks/data/useRentals';
import { useRepairCompletionForm, useRepairEditForm, useShopSendForm } from '@/hooks/data/useRepairForms';

type TitledDialogProps = DialogProps & { title: string };

function useOutcomeOptions(): Option[] {
  const { t } = useTranslation();
  return REPAIR_OUTCOMES.map((value) => ({ value, label: t(`reasons.${value}`) }));
}

export function ShopSendDialog({ tool, ...dialogProps }: TitledDialogProps & { tool: Tool }) {
  const { t } = useTranslation();
  const shops = usePlaceOptions('repair_shop');
  const historyLoad = useHistoryLoad();
  const { form, warrantyText, holderText, saveValues } = useShopSendForm(tool, historyLoad.status);
  const { control } = form;
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      submitLabel={t('repairs.send')}
      isSubmitDisabled={historyLoad.isFetching}
      onSave={(values, { onFailure }) => saveValues(values, onFailure)}
    >
      <SelectField control={control} name="shopId" label={t('placeTypes.repair_shop')} data={shops} />
      <TextField
        control={control}
        name="ticketNumber"
        label={t('fieldNames.ticketNumber')}
        isOptional
        autoFocus
      />
      <DateField control={control} name="dueDate" label={t('repairs.expectedDate')} />
      <CheckboxField
        control={control}
        name="isUnderWarranty"
        label={t('fieldNames.isUnderWarranty')}
        description={warrantyText}
      />
      <TextField control={control} name="note" label={t('common.note')} isOptional />
      {holderText && <Notice tone="info" text={holderText} />}
    </FormDialog>
  );
}

export function RepairCompletionDialog({
  tool,
  repair,
  ...dialogProps
}: TitledDialogProps & { tool: Tool; repair: Repair }) {
  const { t } = useTranslation();
  const outcomes = useOutcomeOptions();
  const places = useRecordOptions('warehousePlaces');
  const { form, isAtShop, saveValues } = useRepairCompletionForm(tool, repair);
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSave={(values, { onFailure }) => saveValues(values, onFailure)}
    >
      <SelectField
        control={control}
        name="outcome"
        label={t('fieldNames.outcome')}
        description={outcome && t(`repairs.outcomeHints.${outcome}`)}
        data={outcomes}
      />
      <TextField
        control={control}
        name="costCents"
        label={t('fieldNames.costCents')}
        description={t('repairs.costHint')}
        isOptional
        autoFocus
      />
      {isAtShop && (
        <SelectField control={control} name="placeId" label={t('repairs.checkInPlace')} data={places} />
      )}
    </FormDialog>
  );
}

export function RepairEditDialog({ repair, ...dialogProps }: TitledDialogProps & { repair: Repair }) {
  const { t } = useTranslation();
  const outcomes = useOutcomeOptions();
  const { form, saveValues } = useRepairEditForm(repair);
  const { control } = form;
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSave={(values, { onFailure }) => saveValues(values, onFailure)}
    >
      {repair.endedAt !== null && (
        <SelectField
          control={control}
          name="outcome"
          label={t('fieldNames.outcome')}
          description={t('repairs.correctionHint')}
          data={outcomes}
        />
      )}
      <TextField control={control} name="costCents" label={t('fieldNames.costCents')} isOptional autoFocus />
      <TextField control={control} name="ticketNumber" label={t('fieldNames.ticketNumber')} isOptional />
      <CheckboxField control={control} name="isUnderWarranty" label={t('fieldNames.isUnderWarranty')} />
      <TextField control={control} name="note" label={t('common.note')} isOptional />
    </FormDialog>
  );
}

export function OffRentDialog({ tool, ...dialogProps }: TitledDialogProps & { tool: RentedTool }) {
  const { t } = useTranslation();
  const { form, saveValues } = useOffRentForm(tool);
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSave={(values, { onFailure }) => saveValues(values, onFailure)}
    >
      <DateField
        control={form.control}
        name="offRentDate"
        label={t('fieldNames.offRentDate')}
        description={t('rentals.extendHint', { vendor: tool.rentalVendor })}
        autoFocus
      />
    </FormDialog>
  );
}
