import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { SwitchRow } from '@/components/cards/MenuRow';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormSelectField } from '@/components/forms/SelectField';
import { FormTextField } from '@/components/forms/TextField';
import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { Sheet } from '@/components/sheets/Sheet';
import { PLACE_ICONS } from '@/components/theme/icons';
import { REPAIR_OUTCOMES, type Repair, type RepairOutcome } from '@/domain/repairs/types';
import type { Tool } from '@/domain/tools/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useRepairCompletionForm, useRepairEditForm, useShopSendForm } from '@/hooks/data/useRepairForms';
import { usePurchaseLoad } from '@/hooks/usePurchaseLoad';

interface RepairSheetProps {
  tool: Tool;
  repair: Repair;
  onClose(): void;
}

function WarrantySwitch(switchProps: { value: boolean; detail?: string; onChange(value: boolean): void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow icon={ShieldCheck} label={t('fieldNames.isUnderWarranty')} {...switchProps} />
    </RowGroup>
  );
}

interface OutcomeChoiceProps {
  value: RepairOutcome | null;
  hint: string;
  onChange(outcome: RepairOutcome): void;
}

function OutcomeChoice({ hint, ...choiceProps }: OutcomeChoiceProps) {
  const { t } = useTranslation();
  const label = t('fieldNames.outcome');
  const options = REPAIR_OUTCOMES.map((id) => ({ id, label: t(`reasons.${id}`) }));
  return (
    <FieldFrame label={label} hint={hint}>
      <ChoiceGroup layout="chip" label={label} options={options} {...choiceProps} />
    </FieldFrame>
  );
}

export function ShopSendSheet({ tool, onClose }: Omit<RepairSheetProps, 'repair'>) {
  const { t } = useTranslation();
  const acceptsText = useAcceptsUserContent();
  const shopOptions = usePlaceOptions('repair_shop');
  const purchaseStatus = usePurchaseLoad(tool.id);
  const { form, warrantyText, holderText, saveValues } = useShopSendForm(tool, purchaseStatus);
  const { control } = form;
  const submitForm = form.handleSubmit(async (values) => (await saveValues(values)) && onClose());
  return (
    <Sheet
      title={t('operations.sendToRepairShop')}
      subtitle={tool.name}
      icon={PLACE_ICONS.repair_shop}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="isUnderWarranty"
        render={({ field }) => (
          <WarrantySwitch value={field.value} detail={warrantyText} onChange={field.onChange} />
        )}
      />
      <FormSelectField
        control={control}
        name="shopId"
        label={t('placeTypes.repair_shop')}
        options={shopOptions}
      />
      {acceptsText && (
        <FormTextField
          control={control}
          name="ticketNumber"
          label={t('fieldNames.ticketNumber')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormDateField control={control} name="dueDate" label={t('repairs.expectedDate')} />
      {acceptsText && <FormTextField control={control} name="note" label={t('common.note')} isOptional />}
      {!!holderText && <Notice tone="info" message={holderText} />}
      <Button
        label={t('repairs.send')}
        isLoading={form.formState.isSubmitting || purchaseStatus === 'fetching'}
        onPress={submitForm}
      />
    </Sheet>
  );
}

export function RepairCompletionSheet({ tool, repair, onClose }: RepairSheetProps) {
  const { t } = useTranslation();
  const placeOptions = usePlaceOptions('warehouse');
  const { form, isAtShop, saveValues } = useRepairCompletionForm(tool, repair);
  const { control } = form;
  const submitForm = form.handleSubmit(async (values) => (await saveValues(values)) && onClose());
  return (
    <Sheet
      title={t(isAtShop ? 'repairs.takeBack' : 'operations.completeRepair')}
      subtitle={tool.name}
      icon={PLACE_ICONS.repair_shop}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="outcome"
        render={({ field: { value, onChange } }) => (
          <OutcomeChoice value={value} hint={t(`repairs.outcomeHints.${value}`)} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="costCents"
        label={t('fieldNames.costCents')}
        hint={t('repairs.costHint')}
        isOptional
        inputMode="decimal"
      />
      {isAtShop && (
        <FormSelectField
          control={control}
          name="placeId"
          label={t('repairs.checkInPlace')}
          options={placeOptions}
        />
      )}
      <Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}

export function RepairEditSheet({ tool, repair, onClose }: RepairSheetProps) {
  const { t } = useTranslation();
  const acceptsText = useAcceptsUserContent();
  const { form, saveValues } = useRepairEditForm(repair);
  const { control } = form;
  const submitForm = form.handleSubmit(async (values) => (await saveValues(values)) && onClose());
  return (
    <Sheet
      title={t('operations.updateRepair')}
      subtitle={tool.name}
      icon={PLACE_ICONS.repair_shop}
      onClose={onClose}
    >
      {repair.endedAt !== null && (
        <Controller
          control={control}
          name="outcome"
          render={({ field }) => (
            <OutcomeChoice value={field.value} hint={t('repairs.correctionHint')} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="costCents"
        label={t('fieldNames.costCents')}
        isOptional
        inputMode="decimal"
      />
      {acceptsText && (
        <>
          <FormTextField
            control={control}
            name="ticketNumber"
            label={t('fieldNames.ticketNumber')}
            isOptional
            autoCorrect={false}
          />
          <FormTextField control={control} name="note" label={t('common.note')} isOptional />
        </>
      )}
      <Controller
        control={control}
        name="isUnderWarranty"
        render={({ field }) => <WarrantySwitch value={field.value} onChange={field.onChange} />}
      />
      <Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
