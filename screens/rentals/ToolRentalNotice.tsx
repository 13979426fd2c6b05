import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormDateField } from '@/components/forms/FormDateField';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { RENTAL_ICON, TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { sizes } from '@/components/theme/tokens';
import { getVendorReturnError } from '@/domain/rentals/rentalChecks';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { RentedTool, Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOffRentForm, useRentalSummary, useVendorReturn } from '@/hooks/data/useRentals';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

function OffRentSheet({ tool, onClose }: { tool: RentedTool; onClose(): void }) {
  const { t } = useTranslation();
  const { form, saveValues } = useOffRentForm(tool);
  const submitForm = form.handleSubmit(async (values) => (await saveValues(values)) && onClose());
  return (
    <Sheet title={t('rentals.extend')} subtitle={tool.name} icon={CalendarPlus} onClose={onClose}>
      <FormDateField control={form.control} name="offRentDate" label={t('fieldNames.offRentDate')} />
      <AppText variant="caption">{t('rentals.extendHint', { vendor: tool.rentalVendor })}</AppText>
      <Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}

function RentalActions({ tool }: { tool: RentedTool }) {
  const { t } = useTranslation();
  const { returnTool } = useVendorReturn();
  const canReturn = !getVendorReturnError(tool);
  const [seenDate, setSeenDate] = useSheetSubject<string>((date) => date === tool.offRentDate);
  const [seenCustodyId, setSeenCustodyId] = useSheetSubject<string>((id) => id === tool.custodyOperationId);
  const returnProps = { icon: TOOL_STATUS_ICONS.returned_to_vendor, label: t('operations.returnToVendor') };
  return (
    <>
      <Grid minColumnWidth={sizes.column}>
        <Button
          variant="secondary"
          isCompact
          icon={CalendarPlus}
          label={t('rentals.extend')}
          onPress={() => setSeenDate(tool.offRentDate)}
        />
        {canReturn && (
          <Button
            variant="secondary"
            isCompact
            {...returnProps}
            onPress={() => setSeenCustodyId(tool.custodyOperationId)}
          />
        )}
      </Grid>
      {seenDate !== null && <OffRentSheet tool={tool} onClose={() => setSeenDate(null)} />}
      {seenCustodyId !== null && (
        <ConfirmSheet
          title={returnProps.label}
          subtitle={tool.name}
          icon={returnProps.icon}
          message={t('rentals.returnMessage', { vendor: tool.rentalVendor })}
          confirmLabel={t('rentals.confirmReturn')}
          onConfirm={() => returnTool(tool)}
          onClose={() => setSeenCustodyId(null)}
        />
      )}
    </>
  );
}

/** The Tool card's account of a tool that has a `rentalVendor`. A manager is read-only in the app. */
export function ToolRentalNotice({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const canChange = useCanSubmit('returnToVendor');
  const { undoReturn } = useVendorReturn();
  const { title, detail } = useRentalSummary(tool);
  return (
    <>
      <Notice tone={isOnRent(tool) ? 'info' : 'neutral'} icon={RENTAL_ICON} title={title} message={detail} />
      {canChange && isOnRent(tool) && <RentalActions tool={tool} />}
      {canChange && isReturnedToVendor(tool) && (
        <Button
          variant="secondary"
          isCompact
          icon={Undo2}
          label={t('operations.undoVendorReturn')}
          onPress={() => undoReturn(tool)}
        />
      )}
    </>
  );
}
