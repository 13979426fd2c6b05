import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { applyRetirement } from '@/domain/condition/lifecycle';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  listToolLineReads,
  toolLineSchema,
} from '@/domain/custody/custodyState';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { idSchema } from '@/domain/schemas';
import { getRestorableCustody, toCustodySnapshot } from '@/domain/tools/custodySnapshot';
import { editRentalTerms } from '@/domain/tools/rentalTerms';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import { isOnRent } from '@/domain/tools/toolStatus';

import { getVendorReturnError } from './rentalChecks';

/** A vendor collects from the jobsite as often as from the warehouse. */
const VENDOR_RETURN_ROLES = ['foreman', 'warehouse'] as const;

export const offRentFormSchema = z.object({ offRentDate: calendarDateSchema });

const changeOffRentDate = defineOperation({
  schema: offRentFormSchema.extend({ toolId: idSchema, seenOffRentDate: calendarDateSchema }),
  roles: [...VENDOR_RETURN_ROLES, 'manager'],
  isAllowedInDemo: true,
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, offRentDate, seenOffRentDate }) {
    const tool = context.requireRecord('tools', toolId);
    assertToolCheck(tool, isOnRent(tool) ? null : 'tool_not_rented');
    editRentalTerms(context, tool, { offRentDate, seenValues: { offRentDate: seenOffRentDate } });
  },
});

const vendorReturnDefaults = {
  schema: toolLineSchema,
  roles: VENDOR_RETURN_ROLES,
  isAllowedInDemo: true,
  listReads: (line: { toolId: string }) => listToolLineReads([line]),
};

/** Ends a rental. The tool is retired, and `isReturnedToVendor` tells it from one that was written off. */
const returnToVendor = defineOperation({
  ...vendorReturnDefaults,
  applyPayload: (context, line) =>
    applyToolLines(context, [line], (tool, notifier) => {
      assertToolCheck(tool, getVendorReturnError(tool));
      const { offRentDate, kitId, status } = tool;
      context.updateRecord('tools', tool.id, {
        offRentDate: null,
        vendorReturn: { ...toCustodySnapshot(tool), offRentDate, kitId, wasMissing: status === 'missing' },
      });
      applyRetirement(context, tool.id);
      recordToolEvent(context, tool.id, 'vendor_return', { note: tool.rentalVendor });
      notifier.addTool([getResponsibleUserId(context, tool)], 'rental_returned', tool);
    }),
});

/** Puts a returned rental back where it was, with its off-rent date. */
const undoVendorReturn = defineOperation({
  ...vendorReturnDefaults,
  applyPayload: (context, line) =>
    applyToolLines(context, [line], (tool, notifier) => {
      if (!tool.vendorReturn) return assertToolCheck(tool, 'tool_not_returned');
      const { offRentDate, kitId, wasMissing, movedAt } = tool.vendorReturn;
      const custody = getRestorableCustody(context, tool.vendorReturn);
      changeCustody(
        context,
        tool.id,
        {
          ...custody,
          ...(wasMissing && { status: 'missing' }),
          offRentDate,
          kitId: context.getRecord('kits', kitId)?.id ?? null,
          vendorReturn: null,
        },
        movedAt,
      );
      updateRetiredLabel(context, tool.id);
      recordToolEvent(context, tool.id, 'vendor_return_undo');
      notifier.addTool([getResponsibleUserId(context, custody)], 'custody_restored', tool);
    }),
});

export const rentalOperations = { changeOffRentDate, returnToVendor, undoVendorReturn };
