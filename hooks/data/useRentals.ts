import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { addCalendarDays } from '@/domain/calendarDate';
import type { Failure } from '@/domain/operations/errors';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { offRentFormSchema } from '@/domain/rentals/operations';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { RentedTool, Tool } from '@/domain/tools/types';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatPrice } from '@/lib/formatMoney';
import { formatOffRentDate } from '@/lib/formatRentals';

import { useOperation } from './useOperation';
import { useCompany, useRecordSelector } from './useRecords';
import { useResultToaster } from './useResultToaster';

const DEFAULT_EXTENSION_DAY_COUNT = 7;

/** The form, shared by the app and the console, that changes an off-rent date. It proposes one more week. */
export function useOffRentForm(tool: RentedTool) {
  const { t } = useTranslation();
  const today = useToday();
  const [changeOffRentDate] = useOperation('changeOffRentDate');
  const [seenOffRentDate] = useState(tool.offRentDate);
  return {
    form: useValidatedForm(offRentFormSchema, {
      offRentDate: addCalendarDays(
        seenOffRentDate < today ? today : seenOffRentDate,
        DEFAULT_EXTENSION_DAY_COUNT,
      ),
    }),
    saveValues: (values: z.output<typeof offRentFormSchema>, onFailure?: (failure: Failure) => void) =>
      changeOffRentDate(
        { ...values, toolId: tool.id, seenOffRentDate },
        { successText: t('rentals.results.dateChanged'), onFailure },
      ),
  };
}

/** Each function resolves to null after a failure, which it shows. */
export function useVendorReturn() {
  const { t } = useTranslation();
  const pushResultToast = useResultToaster();
  const [returnToVendor] = useOperation('returnToVendor');
  const [undoVendorReturn] = useOperation('undoVendorReturn');

  function undoReturn({ id, custodyOperationId }: Tool) {
    return undoVendorReturn(
      { toolId: id, custodyOperationId },
      { successText: t('transfers.results.undone') },
    );
  }

  async function returnTool({ id, custodyOperationId }: Tool) {
    const submission = await returnToVendor({ toolId: id, custodyOperationId });
    const [returnedTool] = submission?.listWrittenRecords('tools') ?? [];
    if (submission && returnedTool)
      pushResultToast(submission, {
        tone: 'success',
        text: t('rentals.results.returned'),
        action: { label: t('common.undo'), onPress: () => undoReturn(returnedTool) },
      });
    return submission;
  }

  return { returnTool, undoReturn };
}

/** Describes a tool that has a `rentalVendor`. Only the office's replicas have the day rate. */
export function useRentalSummary(tool: Tool): { title: string; detail: string } {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const rateCents = useRecordSelector((view) => getPriceCents(view, tool.id, today));
  const vendor = tool.rentalVendor;
  if (isReturnedToVendor(tool))
    return { title: t('rentals.returnedTo', { vendor }), detail: t('rentals.returnedHint') };
  const rate = rateCents !== null && t('rentals.perDay', { amount: formatPrice(t, rateCents, currency) });
  return {
    title: t('rentals.rentedFrom', { vendor }),
    detail: isOnRent(tool) ? compact([formatOffRentDate(t, tool.offRentDate), rate]).join(' · ') : '',
  };
}
