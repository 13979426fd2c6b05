import { compact } from 'es-toolkit';
import { CalendarPlus, Hammer, PackageCheck, Undo2, Warehouse, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import type { DialogProps, OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { getVendorReturnError } from '@/domain/rentals/rentalChecks';
import { getRepairOffers } from '@/domain/repairs/repairRecords';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useVendorReturn } from '@/hooks/data/useRentals';
import { useRepairCancellation } from '@/hooks/data/useRepairForms';

import { OffRentDialog, RepairCompletionDialog, ShopSendDialog } from './RepairDialogs';

/** Returns a function that creates an action whose dialog is titled with its label and the name of `tool`. */
function createActionFactory(openDialog: OpenDialog, tool: Tool) {
  return (
    label: string,
    icon: LucideIcon,
    renderDialog: (props: DialogProps & { title: string }) => ReactNode,
  ): RowAction => ({
    label,
    icon,
    onSelect: () => openDialog((props) => renderDialog({ ...props, title: `${label}: ${tool.name}` })),
  });
}

/** Returns a function that lists what the user can do about a tool's repair. */
export function useRepairActions(openDialog: OpenDialog): (tool: Tool) => RowAction[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const cancelRepair = useRepairCancellation();
  return (tool) => {
    const createAction = createActionFactory(openDialog, tool);
    const { canSend, openRepair, isAtShop } = getRepairOffers(view, user, tool);
    return compact([
      openRepair &&
        createAction(t(isAtShop ? 'repairs.takeBack' : 'operations.completeRepair'), Warehouse, (props) => (
          <RepairCompletionDialog tool={tool} repair={openRepair} {...props} />
        )),
      canSend &&
        createAction(t('operations.sendToRepairShop'), Hammer, (props) => (
          <ShopSendDialog tool={tool} {...props} />
        )),
      openRepair &&
        isAtShop &&
        createAction(t('operations.cancelRepair'), Undo2, (props) => (
          <ConfirmDialog
            message={t('repairs.cancelMessage')}
            confirmLabel={t('repairs.confirmCancel')}
            onConfirm={() => cancelRepair(openRepair)}
            {...props}
          />
        )),
    ]);
  };
}

/** Returns a function that lists what the user can do about a tool's rental. */
export function useRentalActions(openDialog: OpenDialog): (tool: Tool) => RowAction[] {
  const { t } = useTranslation();
  const canReturn = useCanSubmit('returnToVendor');
  const { returnTool, undoReturn } = useVendorReturn();
  return (tool) => {
    const createAction = createActionFactory(openDialog, tool);
    return compact([
      isOnRent(tool) &&
        createAction(t('rentals.extend'), CalendarPlus, (props) => <OffRentDialog tool={tool} {...props} />),
      canReturn &&
        !getVendorReturnError(tool) &&
        createAction(t('operations.returnToVendor'), PackageCheck, (props) => (
          <ConfirmDialog
            message={t('rentals.returnMessage', { vendor: tool.rentalVendor })}
            confirmLabel={t('rentals.confirmReturn')}
            onConfirm={() => returnTool(tool)}
            {...props}
          />
        )),
      canReturn &&
        isReturnedToVendor(tool) && {
          label: t('operations.undoVendorReturn'),
          icon: Undo2,
          onSelect: () => void undoReturn(tool),
        },
    ]);
  };
}
