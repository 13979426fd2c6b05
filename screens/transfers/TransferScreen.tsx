import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import type { ScanMessage } from '@/components/scanner/RecordScanner';
import { Sheet } from '@/components/sheets/Sheet';
import { getDestinationError, getTransferError } from '@/domain/custody/custodyChecks';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { createFailure } from '@/domain/operations/errors';
import type { Tool } from '@/domain/tools/types';
import { addressTools } from '@/domain/warnings/handoverWarnings';
import { useCurrentUser, useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { formatFailure } from '@/lib/formatMessages';
import { EMPTY_DRAFT, updateDraft } from '@/redux/slices/transferDraftSlice';
import { LoanTermsBar } from '@/screens/loans/LoanTermsBar';
import { useLoanTerms } from '@/screens/loans/useLoanTerms';
import { RequestedToolsNotice } from '@/screens/requests/RequestedToolsNotice';
import type { ScreenProps } from '@/screens/routes';
import { useWarningConfirmation } from '@/screens/warnings/useWarningConfirmation';

import { DestinationBar } from './DestinationBar';
import { DestinationPicker, RecentDestinations } from './DestinationPicker';
import { ToolDraftScreen } from './ToolDraftScreen';
import { useDraftDestination } from './useDraftDestination';
import { useDraftParams } from './useDraftParams';
import { useToolMoves } from './useToolMoves';

export function TransferScreen({ navigation, route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const view = useRecordView();
  const user = useCurrentUser();
  const draft = useAppSelector((state) => state.transferDraft.transfer);
  const unfinishedDraftSheet = useDraftParams({ navigation, route });
  const { requestDestination, readdressSheet } = useDraftDestination();
  const { sendTools, isSubmitting } = useToolMoves({
    listedCount: draft.toolIds.length,
    onStored: closeDraft,
  });
  const { confirmWarnings, warningSheet } = useWarningConfirmation('send');
  const [isChoosing, setIsChoosing] = useState(false);
  // A stored destination can become invalid, for example when the office disables the receiver.
  const destination = useRecordSelector((reader) =>
    draft.destination && !getDestinationError(reader, user, draft.destination) ? draft.destination : null,
  );
  const isReturn = destination?.toType === 'warehouse';
  const request = useRecord('equipmentRequests', isReturn ? null : draft.equipmentRequestId);
  const project = useRecord('projects', request?.projectId);
  const terms = useLoanTerms(destination, {
    ...(project && { jobsitePlaceId: project.jobsitePlaceId }),
    ...draft.terms,
  });
  const [isEditingTerms, setIsEditingTerms] = useState(false);

  function selectDestination(selectedDestination: Destination): void {
    setIsChoosing(false);
    requestDestination(selectedDestination);
  }

  function handleBadge(toId: string): ScanMessage {
    const receiver: Destination = { toType: 'person', toId };
    const errorCode = getDestinationError(view, user, receiver);
    if (errorCode) return { outcome: 'refused', text: formatFailure(t, createFailure(errorCode)) };
    if (!requestDestination(receiver))
      return { outcome: 'duplicate', text: t('transfers.draft.unfinishedTitle') };
    return {
      outcome: toId === destination?.toId ? 'duplicate' : 'added',
      text: t('transfers.toName', { name: getDestinationName(view, receiver) }),
    };
  }

  function closeDraft(): void {
    dispatch(updateDraft({ draftName: 'transfer', ...EMPTY_DRAFT }));
    navigation.goBack();
  }

  function renderFooter(tools: Tool[]) {
    if (!destination) {
      return (
        <Button
          variant={tools.length > 0 ? 'primary' : 'secondary'}
          label={t('transfers.draft.chooseDestination')}
          onPress={() => setIsChoosing(true)}
        />
      );
    }
    return (
      <Button
        icon={Check}
        label={t(isReturn ? 'transfers.draft.confirmReturn' : 'transfers.draft.confirmTransfer')}
        isDisabled={tools.length === 0}
        isLoading={isSubmitting}
        onPress={() =>
          confirmWarnings(addressTools(tools, destination), () =>
            sendTools(tools, { ...destination, ...terms, equipmentRequestId: request?.id }),
          )
        }
      />
    );
  }

  return (
    <ToolDraftScreen
      draftName="transfer"
      title={t(isReturn ? 'transfers.returnTitle' : 'transfers.title')}
      destination={destination}
      isPaused={
        isChoosing ||
        !!warningSheet ||
        isEditingTerms ||
        unfinishedDraftSheet !== null ||
        readdressSheet !== null
      }
      destinationBar={
        <DestinationBar destination={destination} onPress={() => setIsChoosing(true)}>
          {!destination && <RecentDestinations onSelect={selectDestination} />}
          {destination && !isReturn && (
            <LoanTermsBar
              destination={destination}
              toolIds={draft.toolIds}
              terms={terms}
              onChange={(changes) =>
                dispatch(updateDraft({ draftName: 'transfer', terms: { ...draft.terms, ...changes } }))
              }
              onSheetToggle={setIsEditingTerms}
            />
          )}
        </DestinationBar>
      }
      listHeader={request && <RequestedToolsNotice request={request} toolKeys={draft.toolIds} />}
      getToolError={(tool) => getTransferError(view, user, tool, destination)}
      onBadge={handleBadge}
      renderFooter={renderFooter}
    >
      {unfinishedDraftSheet ?? readdressSheet}
      {warningSheet}
      {isChoosing && (
        <Sheet
          title={t('transfers.draft.chooseDestination')}
          isFullHeight
          onClose={() => setIsChoosing(false)}
        >
          <DestinationPicker selectedId={destination?.toId} onSelect={selectDestination} />
        </Sheet>
      )}
    </ToolDraftScreen>
  );
}
