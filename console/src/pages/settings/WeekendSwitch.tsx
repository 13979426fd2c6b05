import { Button, Group, Switch } from '@mantine/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { DateField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { calendarDateSchema } from '@/domain/calendarDate';
import { areWeekendsCharged, setWeekendCharges } from '@/domain/company/weekendCharges';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCompany } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatCalendarDate } from '@/lib/formatTime';
import { formatWeekendCharges } from '@/lib/formatWeekendCharges';

const formSchema = z.object({ effectiveDate: calendarDateSchema });

/** Reverses the setting from a date or, with `isCorrection`, gives its latest change another date. */
function WeekendDialog({ isCorrection, onClose }: DialogProps & { isCorrection: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const company = useCompany();
  const [updateCompany] = useOperation('updateCompany');
  const prepareEdit = useRecordEdit('companies', company);
  const [initialDates] = useState(company.weekendToggleDates);
  const keptDates = isCorrection ? initialDates.slice(0, -1) : initialDates;
  const isCharged = !areWeekendsCharged(keptDates);
  const form = useValidatedForm(formSchema, { effectiveDate: initialDates[keptDates.length] ?? today });
  const typedDate = calendarDateSchema.safeParse(
    useWatch({ control: form.control, name: 'effectiveDate' }),
  ).data;
  const editedDates = typedDate ? setWeekendCharges(keptDates, isCharged, typedDate) : initialDates;
  const [firstChangedDate = today] = xor(editedDates, company.weekendToggleDates).sort();
  return (
    <FormDialog
      title={t(isCharged ? 'prices.weekends.startTitle' : 'prices.weekends.stopTitle')}
      form={form}
      onSave={async (_values, options) => {
        const edit = prepareEdit({ weekendToggleDates: editedDates }, options.onFailure);
        return edit && updateCompany(edit, options);
      }}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="effectiveDate"
        label={t('prices.effectiveDate')}
        description={formatWeekendCharges(t, editedDates)}
        autoFocus
      />
      {firstChangedDate < today && (
        <Notice
          tone="warning"
          text={t('prices.weekends.backdated', { date: formatCalendarDate(t, firstChangedDate) })}
        />
      )}
    </FormDialog>
  );
}

export function WeekendSwitch() {
  const { t } = useTranslation();
  const { weekendToggleDates } = useCompany();
  const [dialog, openDialog] = useDialog();
  const editSetting = (isCorrection: boolean) =>
    openDialog((props) => <WeekendDialog isCorrection={isCorrection} {...props} />);
  return (
    <Group justify="space-between" align="flex-start">
      <Switch
        size="md"
        flex="1 1 16rem"
        label={t('fieldNames.weekendToggleDates')}
        description={formatWeekendCharges(t, weekendToggleDates)}
        checked={areWeekendsCharged(weekendToggleDates)}
        onChange={() => editSetting(false)}
      />
      {weekendToggleDates.length > 0 && (
        <Button variant="default" onClick={() => editSetting(true)}>
          {t('prices.weekends.changeDate')}
        </Button>
      )}
      {dialog}
    </Group>
  );
}
