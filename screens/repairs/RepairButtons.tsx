import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/forms/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PLACE_ICONS } from '@/components/theme/icons';
import type { Repair } from '@/domain/repairs/types';
import type { Tool } from '@/domain/tools/types';
import { useRepairCancellation } from '@/hooks/data/useRepairForms';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

import { RepairCompletionSheet, ShopSendSheet } from './RepairSheets';

/** A sheet closes when the tool's custody changes or it gets another damage report. */
function useToolSheet(tool: Tool) {
  const [seenTool, setSeenTool] = useSheetSubject<Tool>(
    ({ custodyOperationId, damageReportCount }) =>
      custodyOperationId === tool.custodyOperationId && damageReportCount === tool.damageReportCount,
  );
  return { isOpen: !!seenTool, openSheet: () => setSeenTool(tool), closeSheet: () => setSeenTool(null) };
}

export function ShopSendButton({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const { isOpen, openSheet, closeSheet } = useToolSheet(tool);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={PLACE_ICONS.repair_shop}
        label={t('operations.sendToRepairShop')}
        onPress={openSheet}
      />
      {isOpen && <ShopSendSheet tool={tool} onClose={closeSheet} />}
    </>
  );
}

export function RepairCompletionButton({
  tool,
  repair,
  ...buttonProps
}: { tool: Tool; repair: Repair } & Omit<ButtonProps, 'onPress'>) {
  const { isOpen, openSheet, closeSheet } = useToolSheet(tool);
  return (
    <>
      <Button {...buttonProps} onPress={openSheet} />
      {isOpen && <RepairCompletionSheet tool={tool} repair={repair} onClose={closeSheet} />}
    </>
  );
}

export function RepairCancellationButton({ tool, repair }: { tool: Tool; repair: Repair }) {
  const { t } = useTranslation();
  const cancelRepair = useRepairCancellation();
  const { isOpen, openSheet, closeSheet } = useToolSheet(tool);
  const label = t('operations.cancelRepair');
  return (
    <>
      <Button variant="secondary" isCompact icon={Undo2} label={label} onPress={openSheet} />
      {isOpen && (
        <ConfirmSheet
          title={label}
          subtitle={tool.name}
          icon={Undo2}
          message={t('repairs.cancelMessage')}
          confirmLabel={t('repairs.confirmCancel')}
          onConfirm={() => cancelRepair(repair)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
