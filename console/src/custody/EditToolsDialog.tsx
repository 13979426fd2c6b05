import { SimpleGrid, Text } from '@mantine/core';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import { AutocompleteField, DateField, TextField } from '@/console/src/forms/fields';
import { planToolAction } from '@/domain/custody/movePlans';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { sortByText } from '@/domain/text';
import { isUnretired } from '@/domain/tools/toolRecords';
import { useCurrentUser, useRecordList, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { getDateOrder } from '@/lib/formatTime';

import { ToolActionDialog, type ToolsDialogProps } from './ToolActionDialog';
import { createSharedFieldsSchema, listEditOperations, SHARED_PURCHASE_FIELDS } from './toolEdits';

const SHARED_TEXT_FIELDS = ['make', 'model', ...SHARED_PURCHASE_FIELDS] as const;

function SharedFieldsDialog({ tools, onClose }: ToolsDialogProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const categories = useRecordList('categories').flatMap(({ name, mergedIntoId }) =>
    mergedIntoId ? [] : name,
  );
  const plan = useMemo(
    () => planToolAction(view, user, tools, (tool) => (isUnretired(tool) ? null : 'tool_retired')),
    [tools, user, view],
  );
  const form = useValidatedForm(createSharedFieldsSchema(getDateOrder(t)), {
    ...Object.fromEntries(SHARED_TEXT_FIELDS.map((field) => [field, ''])),
    name: '',
    category: '',
    dayRateCents: '',
    effectiveDate: useToday(),
  });
  const { control } = form;
  const count = plan.readyTools.length;
  return (
    <ToolActionDialog
      title={t('console.custody.editTitle', { count })}
      submitLabel={t('common.save')}
      successText={t('console.common.saved')}
      form={form}
      plan={plan}
      listOperations={(values) => listEditOperations(view, plan.readyTools, values)}
      onClose={onClose}
    >
      <Text size="sm">{t('console.custody.editHint')}</Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm">
        <TextField control={control} name="name" label={t('console.fields.name')} />
        <AutocompleteField
          control={control}
          name="category"
          label={t('fieldNames.category')}
          data={sortByText(categories, String)}
        />
        {SHARED_TEXT_FIELDS.map((name) => {
          const Field = name.endsWith('Date') ? DateField : TextField;
          return <Field key={name} control={control} name={name} label={t(`fieldNames.${name}`)} />;
        })}
        <TextField
          control={control}
          name="dayRateCents"
          label={t('fieldNames.dayRateCents')}
          description={t(tools.every(isSingleTool) ? 'prices.toolHint' : 'console.custody.poolRateHint')}
          inputMode="decimal"
        />
        <DateField
          control={control}
          name="effectiveDate"
          label={t('console.custody.rateDate')}
          description={t('prices.firstHint')}
        />
      </SimpleGrid>
    </ToolActionDialog>
  );
}

/** Gives several tools the values of the fields that the user fills. */
export function EditToolsDialog(props: ComponentProps<typeof SharedFieldsDialog>) {
  const { t } = useTranslation();
  return (
    <HistoryDialogGate
      title={t('console.custody.editTitle', { count: props.tools.length })}
      onClose={props.onClose}
    >
      <SharedFieldsDialog {...props} />
    </HistoryDialogGate>
  );
}
