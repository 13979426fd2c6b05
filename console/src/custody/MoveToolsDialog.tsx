import { SimpleGrid } from '@mantine/core';
import { useCallback, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { DateField, SelectField } from '@/console/src/forms/fields';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { useServices } from '@/console/src/hooks/useServices';
import { calendarDateSchema } from '@/domain/calendarDate';
import { getDefaultWarehouse, getDestinationName, getReceiverUserId } from '@/domain/custody/destinations';
import { getApplicableTerms } from '@/domain/custody/loanTerms';
import { planMove } from '@/domain/custody/movePlans';
import type { CalendarDate } from '@/domain/records/types';
import { idSchema, nullableIdSchema } from '@/domain/schemas';
import { addressTools, listHandoverWarnings } from '@/domain/warnings/handoverWarnings';
import { useCurrentUser, useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatWarningCause } from '@/lib/formatWarnings';

import { formatToolList } from './formatToolList';
import { MoveEffectsNotice } from './PlanNotices';
import { ToolActionDialog, type ToolsDialogProps } from './ToolActionDialog';
import { listMoveOperations, planMoveTo } from './toolOperations';
import { useMoveDestinations, type OfficeMoveAction } from './useMoveDestinations';
import { useUnitQuantities } from './useUnitQuantities';

function createMoveSchema(today: CalendarDate) {
  const dueDateSchema = calendarDateSchema.refine((date) => date >= today, {
    params: { messageKey: 'pastDueDate' },
  });
  return z.object({
    toId: idSchema,
    jobsitePlaceId: nullableIdSchema,
    dueDate: z
      .string()
      .transform((text) => text || null)
      .pipe(dueDateSchema.nullable()),
  });
}

interface MoveToolsDialogProps extends ToolsDialogProps {
  title: string;
  /** Without it, every destination is offered, and a warehouse checks the tools in. */
  action?: OfficeMoveAction;
}

/** Transfers or checks in any number of tools. For a user with the Warehouse role. */
export function MoveToolsDialog({ title, action, tools: allTools, onClose }: MoveToolsDialogProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const today = useToday();
  const { createUuid } = useServices();
  const [tools, quantityFields] = useUnitQuantities(allTools);
  const options = useMoveDestinations(action);
  const jobsites = usePlaceOptions('jobsite');
  const form = useValidatedForm(createMoveSchema(today), {
    toId: (action === 'checkIn' && getDefaultWarehouse(view, user)?.toId) || '',
    jobsitePlaceId: null,
    dueDate: '',
  });
  const { control } = form;
  const toId = useWatch({ control, name: 'toId' });
  const destination = options.find((option) => option.value === toId)?.destination ?? null;
  const plan = useMemo(
    () =>
      destination
        ? planMoveTo(view, user, tools, destination)
        : planMove(view, user, tools, action ?? 'checkIn'),
    [action, destination, tools, user, view],
  );
  const warnings = useRecordSelector(
    useCallback(
      (reader) =>
        destination
          ? listHandoverWarnings(reader, user, addressTools(plan.readyTools, destination), today)
          : [],
      [destination, plan, today, user],
    ),
  );
  const receiver = useRecord('users', destination && getReceiverUserId(view, destination));
  const isPending = !!receiver && receiver.id !== user.id;
  const isCheckIn = destination ? destination.toType === 'warehouse' : action === 'checkIn';
  const params = {
    count: plan.readyTools.length,
    name: destination && getDestinationName(view, destination),
  };
  const transferResult = isPending ? 'sent' : 'moved';
  const warningTexts = warnings.map(
    (warning) =>
      `${formatWarningCause(t, view, user.id, warning.cause)}: ${formatToolList(t, view, warning.tools)}`,
  );

  return (
    <ToolActionDialog
      title={title}
      submitLabel={
        warnings.length > 0
          ? t('warnings.send.confirm')
          : t(`console.custody.confirm.${isCheckIn ? 'checkIn' : 'transfer'}`, params)
      }
      successText={t(`transfers.results.${isCheckIn ? 'checkedIn' : transferResult}`, params)}
      form={form}
      plan={plan}
      listOperations={(values) =>
        destination
          ? listMoveOperations(
              plan.readyTools,
              destination,
              getApplicableTerms(view, destination, values),
              createUuid(),
            )
          : []
      }
      onClose={onClose}
    >
      {quantityFields}
      <SelectField control={control} name="toId" label={t('transfers.to')} data={options} />
      {destination && !isCheckIn && (
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <DateField control={control} name="dueDate" label={t('loans.dueBack')} isOptional />
          {destination.toType === 'person' && jobsites.length > 0 && (
            <SelectField
              control={control}
              name="jobsitePlaceId"
              label={t('fieldNames.expectedPlaceId')}
              data={jobsites}
              isOptional
            />
          )}
        </SimpleGrid>
      )}
      <MoveEffectsNotice
        plan={plan}
        furtherText={
          isPending
            ? t(receiver.hasSignedIn ? 'console.custody.needsAcceptance' : 'signatures.needsWitness', {
                name: receiver.displayName,
              })
            : undefined
        }
      />
      {warnings.length > 0 && (
        <Notice tone="warning" text={[...warningTexts, t('warnings.recordedHint')].join('\n')} />
      )}
    </ToolActionDialog>
  );
}
