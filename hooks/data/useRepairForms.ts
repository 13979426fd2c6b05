import { maxBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { addCalendarDays } from '@/domain/calendarDate';
import { getMoveEffects } from '@/domain/custody/custodyActions';
import { getDefaultWarehouse } from '@/domain/custody/destinations';
import type { Failure } from '@/domain/operations/errors';
import { getRootPlace } from '@/domain/places/placeTree';
import { isRepairShop } from '@/domain/places/repairShops';
import type { RecordSource } from '@/domain/records/RecordStore';
import {
  repairCompletionFormSchema,
  repairEditFormSchema,
  shopSendFormSchema,
} from '@/domain/repairs/repairFields';
import type { Repair } from '@/domain/repairs/types';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatCents } from '@/lib/formatMoney';
import { formatCalendarDate } from '@/lib/formatTime';

import { usePendingText, type LoadStatus } from './useHistoryLoad';
import { useOperation } from './useOperation';
import { useRecordEdit } from './useRecordEdit';
import { useCurrentUser, useRecord, useRecordSelector, useRecordView } from './useRecords';

// The forms of the app's sheets and the console's dialogs. Each `saveValues` resolves to null after a failure.

const DEFAULT_REPAIR_DAY_COUNT = 14;

type FailureHandler = (failure: Failure) => void;

/** Returns the shop of the latest repair, else the first shop. */
function getDefaultShopId(source: RecordSource): string | undefined {
  const lastShopId = maxBy(source.listRecords('repairs'), (repair) => repair.sentAt)?.shopId;
  return isRepairShop(source, lastShopId)
    ? lastShopId
    : source.queryRecords('places', 'type', 'repair_shop')[0]?.id;
}

/** `purchaseStatus` is the load of the tool's purchase, which has its warranty. */
export function useShopSendForm(tool: Tool, purchaseStatus: LoadStatus) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const [sendToRepairShop] = useOperation('sendToRepairShop');
  const warrantyEndDate = useRecord('toolPurchases', tool.id)?.warrantyEndDate;
  const isUnderWarranty = !!warrantyEndDate && warrantyEndDate >= today;
  const holder = useRecordSelector((reader) => getMoveEffects(reader, user.id, tool).holder);
  const pendingText = usePendingText(purchaseStatus);
  const shopId = useRecordSelector(getDefaultShopId);
  const form = useValidatedForm(shopSendFormSchema, {
    shopId,
    ticketNumber: '',
    dueDate: addCalendarDays(today, DEFAULT_REPAIR_DAY_COUNT),
    isUnderWarranty,
    note: '',
  });
  // Purchases load behind the screens, so the warranty can arrive while the form is open.
  useEffect(() => form.setValue('isUnderWarranty', isUnderWarranty), [form, isUnderWarranty]);
  // So do ended repairs. The proposed shop follows them until the user chooses another.
  const proposedShopIdRef = useRef(shopId);
  useEffect(() => {
    if (shopId && form.getValues('shopId') === proposedShopIdRef.current) form.setValue('shopId', shopId);
    proposedShopIdRef.current = shopId;
  }, [form, shopId]);
  return {
    form,
    warrantyText: warrantyEndDate
      ? t(isUnderWarranty ? 'repairs.warrantyUntil' : 'repairs.warrantyEnded', {
          date: formatCalendarDate(t, warrantyEndDate),
        })
      : (pendingText ?? t('repairs.noWarranty')),
    holderText: holder && t('repairs.takesFromHolder', { name: holder.displayName }),
    saveValues: (values: z.output<typeof shopSendFormSchema>, onFailure?: FailureHandler) =>
      sendToRepairShop(
        { ...values, toolId: tool.id, custodyOperationId: tool.custodyOperationId },
        { successText: t('repairs.results.sent'), onFailure },
      ),
  };
}

export function useRepairCompletionForm(tool: Tool, repair: Repair) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const [completeRepair] = useOperation('completeRepair');
  const [placeId] = useState(() => {
    const { expectedPlaceId } = repair.previousCustody;
    return expectedPlaceId && getRootPlace(view, expectedPlaceId)?.type === 'warehouse'
      ? expectedPlaceId
      : getDefaultWarehouse(view, user)?.toId;
  });
  return {
    form: useValidatedForm(repairCompletionFormSchema, {
      outcome: 'repaired',
      costCents: formatCostField(repair),
      placeId,
    }),
    isAtShop: useRecordSelector((reader) => isAtRepairShop(reader, tool)),
    saveValues: (values: z.output<typeof repairCompletionFormSchema>, onFailure?: FailureHandler) =>
      completeRepair(
        { ...values, toolId: tool.id, repairId: repair.id, seenReportCount: tool.damageReportCount },
        { successText: t('repairs.results.completed'), onFailure },
      ),
  };
}

function formatCostField({ costCents }: Repair): string {
  return costCents === null ? '' : formatCents(costCents);
}

export function useRepairEditForm(repair: Repair) {
  const { t } = useTranslation();
  const [updateRepair] = useOperation('updateRepair');
  const prepareEdit = useRecordEdit('repairs', repair);
  return {
    form: useValidatedForm(repairEditFormSchema, {
      ticketNumber: repair.ticketNumber ?? '',
      isUnderWarranty: repair.isUnderWarranty,
      note: repair.note ?? '',
      outcome: repair.outcome,
      costCents: formatCostField(repair),
    }),
    async saveValues(values: z.output<typeof repairEditFormSchema>, onFailure?: FailureHandler) {
      const edit = prepareEdit(values, onFailure);
      return (
        edit &&
        updateRepair(
          { ...edit, repairId: repair.id },
          { successText: t('repairs.results.updated'), onFailure },
        )
      );
    },
  };
}

export function useRepairCancellation() {
  const { t } = useTranslation();
  const [cancelRepair] = useOperation('cancelRepair');
  return ({ id, toolId }: Repair) =>
    cancelRepair({ repairId: id, toolId }, { successText: t('repairs.results.cancelled') });
}
