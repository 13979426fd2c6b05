import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { listWaitingDecisions } from '@/domain/custody/custodyChecks';
import { getClaimedTransferId } from '@/domain/custody/handoverCode';
import type { DeferredDecision } from '@/domain/custody/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import type { ScreenProps } from '@/screens/routes';

import { CustodyButton } from './CustodyButton';
import { RejectSheet } from './RejectSheet';
import { RejectAllButton } from './transferButtons';
import { TransferDetail } from './TransferDetailScreen';
import { TransferLineCard, type LineSummary } from './TransferLineCard';
import { TransferParties } from './TransferParties';
import { WaitingHandoverNotice } from './WaitingHandovers';

function summarizeLine(toolId: string, decisions: readonly DeferredDecision[]): LineSummary {
  const decision = decisions.find(({ toolIds }) => toolIds.includes(toolId));
  if (!decision?.rejectReason) return { id: toolId, toolId, state: decision ? 'accepted' : 'pending' };
  const { reasonCode, note } = decision.rejectReason;
  return { id: toolId, toolId, state: 'rejected', reasonCode, reason: note };
}

/** A transfer that this phone knows only from its QR code. The real one replaces it as soon as it syncs. */
export function HandoverScreen({ navigation, route }: ScreenProps<'Handover'>) {
  const { t } = useTranslation();
  const { claim, toolIds, unknownToolCount } = route.params;
  const transferId = useMemo(() => getClaimedTransferId(claim), [claim]);
  const isTransferSynced = useRecordSelector(
    (view) =>
      !!view.getRecord('transfers', transferId) ||
      view.countRecords('transferLines', 'transferId', transferId) > 0,
  );
  const decisions = useRecordSelector((view) => listWaitingDecisions(view, { transferId }));
  const [decideHandover] = useOperation('decideHandover');
  const [toolIdsToReject, setToolIdsToReject] = useSheetSubject<string[]>((ids, view) =>
    view
      .queryRecords('transferLines', 'transferId', transferId)
      .every((line) => line.state === 'pending' || !ids.includes(line.toolId)),
  );
  const lines = toolIds.map((toolId) => summarizeLine(toolId, decisions));
  const undecidedToolIds = lines.filter((line) => line.state === 'pending').map((line) => line.toolId);

  function acceptTools(acceptedToolIds: string[]) {
    const successText = t('transfers.results.accepted', { count: acceptedToolIds.length });
    return decideHandover({ claim, toolIds: acceptedToolIds, rejectReason: null }, { successText });
  }

  const footer =
    undecidedToolIds.length > 0 ? (
      <CustodyButton
        action="accept"
        label={t('inbox.acceptAll')}
        onPress={() => acceptTools(undecidedToolIds)}
      />
    ) : (
      <Button label={t('common.done')} onPress={navigation.popToTop} />
    );
  const header = (
    <Column>
      {decisions.length > 0 ? <WaitingHandoverNotice claim={claim} /> : <TransferParties transfer={claim} />}
      {unknownToolCount > 0 && (
        <Notice tone="warning" message={t('handover.unknownTools', { count: unknownToolCount })} />
      )}
    </Column>
  );

  return (
    <>
      {isTransferSynced ? (
        <TransferDetail transferId={transferId} />
      ) : (
        <Screen
          title={t('transfers.title')}
          subtitle={t('transfers.toolCount', { count: toolIds.length + unknownToolCount })}
          footer={footer}
          isScrollable={false}
        >
          <CardList
            data={lines}
            ListHeaderComponent={header}
            ListFooterComponent={
              undecidedToolIds.length > 1 ? (
                <RejectAllButton onPress={() => setToolIdsToReject(undecidedToolIds)} />
              ) : null
            }
            renderItem={({ item: line }) => (
              <TransferLineCard
                line={line}
                decision={
                  line.state === 'pending' && {
                    onAccept: () => acceptTools([line.toolId]),
                    onReject: () => setToolIdsToReject([line.toolId]),
                  }
                }
              />
            )}
          />
        </Screen>
      )}
      {toolIdsToReject && (
        <RejectSheet
          toolIds={toolIdsToReject}
          onReject={(rejectReason, options) =>
            decideHandover({ claim, toolIds: toolIdsToReject, rejectReason }, options)
          }
          onClose={() => setToolIdsToReject(null)}
        />
      )}
    </>
  );
}
