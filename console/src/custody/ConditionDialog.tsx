import { Text } from '@mantine/core';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { SelectField, TextAreaField } from '@/console/src/forms/fields';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { lifecycleNoteSchema } from '@/domain/condition/lifecycle';
import { getDefaultWarehouse } from '@/domain/custody/destinations';
import { planToolAction } from '@/domain/custody/movePlans';
import { idSchema } from '@/domain/schemas';
import { isOnRent } from '@/domain/tools/toolStatus';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { formatToolList } from './formatToolList';
import { MoveEffectsNotice } from './PlanNotices';
import { ToolActionDialog, type ToolsDialogProps } from './ToolActionDialog';
import { CONDITION_CHECKS, listConditionOperations, type ConditionOperationName } from './toolOperations';
import { useUnitQuantities } from './useUnitQuantities';

/** Retires or repairs tools, with a note, or brings retired or missing ones back at a place. */
export function ConditionDialog({
  op,
  tools: allTools,
  onClose,
}: ToolsDialogProps & { op: ConditionOperationName }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const places = usePlaceOptions();
  const [tools, quantityFields] = useUnitQuantities(allTools);
  const plan = useMemo(
    () => planToolAction(view, user, tools, (tool) => CONDITION_CHECKS[op](tool, user)),
    [op, tools, user, view],
  );
  const needsPlace = op === 'reportFound' || op === 'reinstateTool';
  const form = useValidatedForm(lifecycleNoteSchema.extend({ placeId: needsPlace ? idSchema : z.string() }), {
    note: '',
    placeId: getDefaultWarehouse(view, user)?.toId ?? '',
  });
  const count = plan.readyTools.length;
  const rentedTools = plan.readyTools.filter(isOnRent);
  const vendor = uniq(rentedTools.map((tool) => tool.rentalVendor)).join(', ');
  return (
    <ToolActionDialog
      title={t(`console.custody.actions.${op}`)}
      submitLabel={t(`console.custody.confirm.${op}`, { count })}
      successText={t(`console.custody.results.${op}`, { count })}
      form={form}
      plan={plan}
      listOperations={(values) => listConditionOperations(op, plan.readyTools, values)}
      onClose={onClose}
    >
      {quantityFields}
      {needsPlace ? (
        <SelectField
          control={form.control}
          name="placeId"
          label={t('console.fields.placeName')}
          data={places}
        />
      ) : (
        <>
          <Text>{t(`console.custody.hints.${op}`)}</Text>
          <TextAreaField control={form.control} name="note" label={t('common.note')} isOptional />
        </>
      )}
      {op === 'retireTool' && <MoveEffectsNotice plan={plan} />}
      {op === 'retireTool' && vendor && (
        <Notice
          tone="warning"
          text={`${formatToolList(t, view, rentedTools)}: ${t('rentals.retireWarning', { vendor })}`}
        />
      )}
    </ToolActionDialog>
  );
}
