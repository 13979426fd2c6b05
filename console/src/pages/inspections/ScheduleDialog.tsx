import { SimpleGrid } from '@mantine/core';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AutocompleteField, DateField, SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { listCategoryRows } from '@/console/src/pages/categories/categoryRows';
import { intervalSchema } from '@/domain/inspections/intervals';
import { scheduleDetailsSchema } from '@/domain/inspections/scheduleOperations';
import { INTERVAL_UNITS, type InspectionSchedule } from '@/domain/inspections/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { getScheduleInterval, getScheduleOwnerName } from './scheduleRows';

const OWNER_TYPES = ['category', 'tool'] as const;

const formSchema = scheduleDetailsSchema
  .omit({ interval: true })
  .extend({
    ownerType: z.enum(OWNER_TYPES),
    /** A category's name or a tool's ID. */
    owner: z.string().min(1),
    count: z.string().trim().min(1).transform(Number),
    unit: z.enum(INTERVAL_UNITS),
  })
  .refine((values) => intervalSchema.safeParse(values).success, {
    path: ['count'],
    params: { messageKey: 'inspectionInterval' },
  });

type ScheduleControl = Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;

function ToolField({ control }: { control: ScheduleControl }) {
  const { t } = useTranslation();
  return (
    <SelectField
      control={control}
      name="owner"
      label={t('inspections.console.tool')}
      data={useRecordOptions('unretiredTools')}
    />
  );
}

function CategoryField({ control }: { control: ScheduleControl }) {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useRecordSelector(useCallback((view) => listCategoryRows(view, today), [today]));
  const options = rows.map(({ name, toolCount }) => ({
    value: name,
    label: `${name} · ${t('tools.toolCount', { count: toolCount })}`,
  }));
  return (
    <SelectField
      control={control}
      name="owner"
      label={t('console.fields.category')}
      description={t('inspections.console.categoryHint')}
      data={options}
    />
  );
}

interface ScheduleDialogProps extends DialogProps {
  /** The schedule to edit. */
  schedule?: InspectionSchedule;
  /** The owner of a new schedule. Without either, the dialog asks for one. */
  toolId?: string;
  categoryName?: string;
}

export function ScheduleDialog({ schedule, toolId, categoryName, onClose }: ScheduleDialogProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [createSchedule] = useOperation('createInspectionSchedule');
  const [updateSchedule] = useOperation('updateInspectionSchedule');
  const prepareEdit = useRecordEdit('inspectionSchedules', schedule);
  const [initialInterval] = useState(() => getScheduleInterval(view, schedule));
  const fixedOwner = schedule?.id ?? toolId ?? categoryName;
  const form = useValidatedForm(formSchema, {
    ownerType: toolId ? 'tool' : 'category',
    owner: fixedOwner ?? '',
    name: schedule?.name ?? '',
    count: String(initialInterval.count),
    unit: initialInterval.unit,
    firstDueDate: schedule?.firstDueDate ?? '',
  });
  const { control, resetField } = form;
  const ownerType = useWatch({ control, name: 'ownerType' });
  useEffect(() => resetField('owner'), [ownerType, resetField]);

  async function saveSchedule(
    { owner, name, count, unit, firstDueDate }: z.output<typeof formSchema>,
    options: SaveOptions,
  ) {
    const details = { name, firstDueDate, interval: { count, unit } };
    if (!schedule)
      return createSchedule(
        { ...details, [ownerType === 'tool' ? 'toolId' : 'categoryName']: owner },
        options,
      );
    // A schedule without an interval keeps following its category's, unless the user changed it.
    const edit = prepareEdit(
      isEqual(details.interval, initialInterval) ? { name, firstDueDate } : details,
      options.onFailure,
    );
    return edit && updateSchedule({ scheduleId: schedule.id, ...edit }, options);
  }

  return (
    <FormDialog
      title={
        schedule
          ? t('inspections.console.editTitle', { name: getScheduleOwnerName(view, schedule) })
          : t('inspections.console.add')
      }
      form={form}
      onClose={onClose}
      onSave={saveSchedule}
    >
      {!fixedOwner && (
        <>
          <SelectField
            control={control}
            name="ownerType"
            label={t('inspections.console.appliesTo')}
            data={OWNER_TYPES.map((value) => ({
              value,
              label: t(`inspections.console.ownerTypes.${value}`),
            }))}
          />
          {ownerType === 'tool' ? <ToolField control={control} /> : <CategoryField control={control} />}
        </>
      )}
      <AutocompleteField
        control={control}
        name="name"
        label={t('console.fields.name')}
        data={[
          t('inspections.names.inspection'),
          t('inspections.names.calibration'),
          t('inspections.names.service'),
        ]}
      />
      <SimpleGrid cols={2}>
        <TextField
          control={control}
          name="count"
          label={t('inspections.console.every')}
          inputMode="numeric"
        />
        <SelectField
          control={control}
          name="unit"
          label={t('console.fields.unit')}
          data={INTERVAL_UNITS.map((value) => ({ value, label: t(`inspections.console.units.${value}`) }))}
        />
      </SimpleGrid>
      <DateField
        control={control}
        name="firstDueDate"
        label={t('fieldNames.firstDueDate')}
        description={t('inspections.console.firstDueHint')}
      />
    </FormDialog>
  );
}
