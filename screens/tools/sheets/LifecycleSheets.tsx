import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { lifecycleNoteSchema } from '@/domain/condition/lifecycle';
import { toQuantityLine } from '@/domain/custody/custodyState';
import { isOnRent } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useStoragePlace } from '@/screens/tools/form/useStoragePlace';
import { formatToolName } from '@/screens/transfers/formatToolNames';

import { PlaceSheet } from './PlaceSheet';

const APPEARANCES = {
  markRepaired: { icon: Wrench, tone: 'success', variant: 'primary' },
  retireTool: { icon: TOOL_STATUS_ICONS.retired, tone: 'danger', variant: 'danger' },
} as const;

interface ToolSheetProps {
  tool: Tool;
  onClose(): void;
}

/** Confirms a repair or a retirement, with a note for the history. */
export function LifecycleNoteSheet({
  op,
  tool,
  quantity = 1,
  onClose,
}: ToolSheetProps & { op: keyof typeof APPEARANCES; quantity?: number }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [submitOperation, isSubmitting] = useOperation(op);
  const { control, handleSubmit } = useValidatedForm(lifecycleNoteSchema, { note: '' });
  const { variant, ...appearance } = APPEARANCES[op];
  const submitForm = handleSubmit(async ({ note }) => {
    if (
      await submitOperation(
        {
          ...toQuantityLine(tool, quantity),
          note,
          ...(op === 'markRepaired' && { seenReportCount: tool.damageReportCount }),
        },
        { successText: t(`toolLifecycle.${op}.saved`) },
      )
    )
      onClose();
  });
  return (
    <Sheet
      {...appearance}
      title={t(`operations.${op}`)}
      subtitle={formatToolName(t, view, tool, quantity)}
      onClose={onClose}
    >
      <AppText>{t(`toolLifecycle.${op}.message`)}</AppText>
      {op === 'retireTool' && isOnRent(tool) && (
        <Notice tone="warning" message={t('rentals.retireWarning', { vendor: tool.rentalVendor })} />
      )}
      <FormTextField control={control} name="note" label={t('common.note')} isOptional />
      <Button variant={variant} label={t(`operations.${op}`)} isLoading={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}

export function ReinstateSheet({ tool, onClose }: ToolSheetProps) {
  const { t } = useTranslation();
  const [reinstateTool] = useOperation('reinstateTool');
  const [storagePlaceId] = useStoragePlace();

  async function submitPlace(placeId: string): Promise<void> {
    if (
      await reinstateTool(
        { toolId: tool.id, custodyOperationId: tool.custodyOperationId, placeId },
        { successText: t('toolLifecycle.reinstated') },
      )
    )
      onClose();
  }

  return (
    <PlaceSheet
      title={t('operations.reinstateTool')}
      subtitle={tool.name}
      icon={ArchiveRestore}
      label={t('toolForm.place')}
      defaultPlaceId={storagePlaceId}
      onConfirm={submitPlace}
      onClose={onClose}
    />
  );
}
