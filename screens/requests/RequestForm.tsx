import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { Button } from '@/components/forms/Button';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormDateField } from '@/components/forms/FormDateField';
import { IconButton } from '@/components/forms/IconButton';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormSelectField } from '@/components/forms/SelectField';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { Column, Grid } from '@/components/layout/Stack';
import { calendarDateSchema, toCalendarDate } from '@/domain/calendarDate';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import { formatNumberInput } from '@/domain/numberFormat';
import type { CalendarDate } from '@/domain/records/types';
import {
  createRequestSchema,
  MAX_REQUEST_LINE_COUNT,
  type RequestDetails,
} from '@/domain/requests/operations';
import type { EquipmentRequest } from '@/domain/requests/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useProjectChoice } from '@/screens/projects/useProjectChoice';

import { CategoryPicker, ItemPicker } from './RequestLinePicker';

/** Only the form refuses a past date: a request that was made offline can reach the server after it. */
function createFormSchema(storedDate: CalendarDate | undefined) {
  return createRequestSchema(positiveQuantityTextSchema).extend({
    neededBy: calendarDateSchema.refine((date) => date === storedDate || date >= toCalendarDate(Date.now()), {
      params: { messageKey: 'dateInPast' },
    }),
  });
}

interface RequestFormProps {
  request?: EquipmentRequest;
  isSubmitting: boolean;
  /** A falsy result means a failure, which keeps the form open. */
  onSave(details: RequestDetails): Promise<unknown>;
}

export function RequestForm({ request, isSubmitting, onSave }: RequestFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordView();
  const acceptsUserContent = useAcceptsUserContent();
  const { projectOptions, defaultProjectId = '', rememberProject } = useProjectChoice();
  const schema = useMemo(() => createFormSchema(request?.neededBy), [request?.neededBy]);
  const { control, handleSubmit, formState } = useValidatedForm(schema, {
    projectId: request?.projectId ?? defaultProjectId,
    lines: request?.lines.map((line) => ({ ...line, qty: formatNumberInput(line.qty) })) ?? [],
    neededBy: request?.neededBy ?? '',
    note: request?.note ?? '',
  });
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const [openPicker, setOpenPicker] = useState<'category' | 'item' | null>(null);
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const closePicker = () => setOpenPicker(null);

  function addLine(itemId: string | null, category: string | null): void {
    if (lines.some((line) => line.itemId === itemId && line.category === category)) return;
    append({ itemId, category, qty: '1' }, { shouldFocus: false });
  }

  const submitForm = handleSubmit(async (details) => {
    if (!(await onSave(details))) return;
    rememberProject(details.projectId);
    allowLeaving();
    navigation.goBack();
  });

  function renderLine({ id, itemId, category }: (typeof lines)[number], index: number) {
    const item = view.getRecord('items', itemId);
    const name = category ?? item?.name ?? '';
    return (
      <ListCard
        key={id}
        icon={category ? Drill : Package}
        title={name}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('requests.removeLine', { name })}
            onPress={() => remove(index)}
          />
        }
        footer={
          <FormQuantityField
            control={control}
            name={`lines.${index}.qty`}
            label={t('materials.quantity')}
            unit={item?.unit}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t(request ? 'operations.updateRequest' : 'requests.newRequest')}
      footer={
        <Button
          label={t(request ? 'common.save' : 'requests.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormSelectField
        control={control}
        name="projectId"
        label={t('projects.project')}
        options={projectOptions}
      />
      <FormDateField control={control} name="neededBy" label={t('requests.neededBy')} />
      <FieldFrame
        label={t('requests.lines')}
        error={formState.isSubmitted && lines.length === 0 ? t('requests.linesRequired') : undefined}
      >
        <Column>
          {lines.map(renderLine)}
          {lines.length < MAX_REQUEST_LINE_COUNT && (
            <Grid>
              <Button
                variant="secondary"
                icon={Drill}
                label={t('requests.addTools')}
                onPress={() => setOpenPicker('category')}
              />
              <Button
                variant="secondary"
                icon={Package}
                label={t('requests.addMaterial')}
                onPress={() => setOpenPicker('item')}
              />
            </Grid>
          )}
        </Column>
      </FieldFrame>
      {acceptsUserContent && (
        <FormTextField control={control} name="note" label={t('common.note')} isOptional multiline />
      )}
      {openPicker === 'item' && (
        <ItemPicker onSelect={(itemId) => addLine(itemId, null)} onClose={closePicker} />
      )}
      {openPicker === 'category' && (
        <CategoryPicker onSelect={(category) => addLine(null, category)} onClose={closePicker} />
      )}
      {discardSheet}
    </Screen>
  );
}
