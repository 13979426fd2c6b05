import { Text } from '@mantine/core';
import { chunk } from 'es-toolkit';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ToolActionDialog, type ToolsDialogProps } from '@/console/src/custody/ToolActionDialog';
import { useUnitQuantities } from '@/console/src/custody/useUnitQuantities';
import { DateField, TextAreaField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { MAX_TRANSFER_LINE_COUNT, toToolLines } from '@/domain/custody/custodyState';
import { planToolAction } from '@/domain/custody/movePlans';
import { theftDetailsSchema } from '@/domain/thefts/operations';
import type { TheftReport } from '@/domain/thefts/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import type { TheftRow } from './theftRows';

type DetailsControl = Control<
  z.input<typeof theftDetailsSchema>,
  unknown,
  z.output<typeof theftDetailsSchema>
>;

const emptyFormSchema = z.object({});

function useDetailsForm(report?: TheftReport) {
  const today = useToday();
  const { caseNumber = '', theftDate = today, note = '' } = report ?? {};
  const schema = theftDetailsSchema.refine((details) => details.theftDate <= today, {
    path: ['theftDate'],
    params: { messageKey: 'futureTheftDate' },
  });
  return useValidatedForm(schema, { caseNumber, theftDate, note });
}

function DetailFields({ control }: { control: DetailsControl }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="caseNumber"
        label={t('fieldNames.caseNumber')}
        description={t('console.reports.theft.caseNumberHint')}
        isOptional
        autoFocus
      />
      <DateField control={control} name="theftDate" label={t('fieldNames.theftDate')} />
      <TextAreaField control={control} name="note" label={t('console.reports.theft.note')} isOptional />
    </>
  );
}

/** Returns the plan for the chosen quantities of `allTools`, and the fields that choose them. */
function useQuantityPlan(allTools: readonly Tool[]) {
  const view = useRecordView();
  const user = useCurrentUser();
  const [tools, quantityFields] = useUnitQuantities(allTools);
  const plan = useMemo(() => planToolAction(view, user, tools, () => null), [tools, user, view]);
  return { plan, count: tools.length, parts: chunk(tools, MAX_TRANSFER_LINE_COUNT), quantityFields };
}

interface ReportTheftDialogProps extends ToolsDialogProps {
  reportId: string;
  placeId: string;
  /** The report to which the tools are added. */
  report?: TheftReport;
}

export function ReportTheftDialog({ tools, reportId, placeId, report, onClose }: ReportTheftDialogProps) {
  const { t } = useTranslation();
  const form = useDetailsForm(report);
  const { plan, count, parts, quantityFields } = useQuantityPlan(tools);
  return (
    <ToolActionDialog
      title={t('console.reports.theft.create')}
      submitLabel={t('console.reports.theft.confirm', { count })}
      successText={t('console.reports.theft.reported', { count })}
      form={form}
      plan={plan}
      listOperations={(details) =>
        parts.map((part) => ({
          op: 'reportTheft',
          payload: { ...details, reportId, placeId, lines: toToolLines(part) },
          tools: part,
        }))
      }
      onClose={onClose}
    >
      {quantityFields}
      {!report && <DetailFields control={form.control} />}
      <Text size="sm">{t('console.reports.theft.confirmHint')}</Text>
    </ToolActionDialog>
  );
}

export function WithdrawTheftDialog({
  tools,
  lineIdsByToolId,
  onClose,
}: ToolsDialogProps & Pick<TheftRow, 'lineIdsByToolId'>) {
  const { t } = useTranslation();
  const form = useValidatedForm(emptyFormSchema, {});
  const { plan, count, parts, quantityFields } = useQuantityPlan(tools);
  return (
    <ToolActionDialog
      title={t('console.reports.theft.withdraw')}
      submitLabel={t('console.reports.theft.confirmWithdrawal', { count })}
      successText={t('console.common.saved')}
      form={form}
      plan={plan}
      listOperations={() =>
        parts.map((part) => ({
          op: 'withdrawTheftLines',
          payload: { lineIds: part.flatMap(({ id }) => lineIdsByToolId.get(id) ?? []) },
          tools: part,
        }))
      }
      onClose={onClose}
    >
      {quantityFields}
      <Text size="sm">{t('console.reports.theft.withdrawHint')}</Text>
    </ToolActionDialog>
  );
}

export function EditTheftDialog({ report, onClose }: DialogProps & { report: TheftReport }) {
  const { t } = useTranslation();
  const form = useDetailsForm(report);
  const prepareEdit = useRecordEdit('theftReports', report);
  const [updateTheftReport] = useOperation('updateTheftReport');
  return (
    <FormDialog
      title={t('operations.updateTheftReport')}
      form={form}
      onClose={onClose}
      onSave={async (details, options) => {
        const edit = prepareEdit(details, options.onFailure);
        return edit && updateTheftReport({ reportId: report.id, ...edit }, options);
      }}
    >
      <DetailFields control={form.control} />
    </FormDialog>
  );
}
