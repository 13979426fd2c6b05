import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { listWaitingDecisions } from '@/domain/custody/custodyChecks';
import { isHandoverPossiblyDecided } from '@/domain/custody/decideHandover';
import { getClaimedTransferId } from '@/domain/custody/handoverCode';
import { sumQuantities } from '@/domain/pools/poolRecords';
import { listLineTools } from '@/domain/warnings/handoverWarnings';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { LoanTermPills } from '@/screens/loans/LoanTermPills';
import { useUnitCountQuestion } from '@/screens/pools/useUnitCountQuestion';
import type { ScreenProps } from '@/screens/routes';
import { useWarningConfirmation } from '@/screens/warnings/useWarningConfirmation';

import { CustodyButton } from './CustodyButton';
import { listHandoverRows, toHandoverSelection, type HandoverRow } from './handoverRows';
import { RejectSheet } from './RejectSheet';
import { RejectAllButton } from './transferButtons';
import { TransferDetail } from './TransferDetailScreen';
import { TransferLineCard } from './TransferLineCard';
import { TransferParties } from './TransferParties';
import { WaitingHandoverNotice } from './WaitingHandovers';

/** A transfer that this phone knows only from its QR code. The real one replaces it as soon as it syncs. */
export function HandoverScreen({ navigation, route }: ScreenProps<'Handover'>) {
  const { t } = useTranslation();
  const { claim, terms, toolIds, pools = [], unknownToolCount } = route.params;
  const transferId = useMemo(() => getClaimedTransferId(claim), [claim]);
  const isTransferSynced = useRecordSelector(
    (view) =>
      !!view.getRecord('transfers', transferId) ||
      view.countRecords('transferLines', 'transferId', transferId) > 0,
  );
  const decisions = useRecordSelector((view) => listWaitingDecisions(view, { transferId }));
  const historyLoad = useHistoryLoad();
  const isPossiblyDecided = useRecordSelector((view) => isHandoverPossiblyDecided(view, claim, toolIds));
  const needsHistory = !historyLoad.isComplete && isPossiblyDecided && decisions.length === 0;
  const [decideHandover] = useOperation('decideHandover');
  const { askUnitCount, unitCountSheet } = useUnitCountQuestion();
  const reader = useRecordView();
  const { confirmWarnings, warningSheet } = useWarningConfirmation('accept');
  const [rejection, setRejection] = useSheetSubject<ReturnType<typeof toHandoverSelection>>(
    (selection, view) =>
      view
        .queryRecords('transferLines', 'transferId', transferId)
        .every((line) => line.state === 'pending' || !selection.toolIds.includes(line.toolId)),
  );
  const rows = listHandoverRows(toolIds, pools, decisions);
  const undecidedRows = rows.filter((row) => row.state === 'pending');
  const addressRow = (row: HandoverRow) => ({ ...row, toType: claim.toType, toId: claim.toId });

  function decideRows(action: 'accept' | 'reject', decidedRows: HandoverRow[]) {
    const selection = toHandoverSelection(decidedRows);
    if (action === 'reject') return setRejection(selection);
    const successText = t('transfers.results.accepted', { count: sumQuantities(decidedRows) });
    return confirmWarnings(listLineTools(reader, decidedRows.map(addressRow)), () =>
      decideHandover({ claim, ...selection, rejectReason: null }, { successText }),
    );
  }

  function decideRow(action: 'accept' | 'reject', row: HandoverRow) {
    const onConfirm = (quantity: number) => decideRows(action, [{ ...row, quantity }]);
    return askUnitCount({ poolId: row.poolId ?? null, maximum: row.quantity, action, onConfirm });
  }

  const footer =
    undecidedRows.length > 0 ? (
      <CustodyButton
        action="accept"
        label={t('inbox.acceptAll')}
        onPress={() => decideRows('accept', undecidedRows)}
      />
    ) : (
      <Button label={t('common.done')} onPress={navigation.popToTop} />
    );
  const header = (
    <Column>
      {decisions.length > 0 ? <WaitingHandoverNotice claim={claim} /> : <TransferParties transfer={claim} />}
      {!!(terms?.jobsitePlaceId ?? terms?.dueDate) && terms && (
        <Row gap="xs" isWrapping>
          <LoanTermPills terms={terms} />
        </Row>
      )}
      {unknownToolCount > 0 && (
        <Notice tone="warning" message={t('handover.unknownTools', { count: unknownToolCount })} />
      )}
    </Column>
  );

  return (
    <>
      {isTransferSynced || needsHistory ? (
        <TransferDetail transferId={transferId} />
      ) : (
        <Screen
          title={t('transfers.title')}
          subtitle={t('transfers.toolCount', { count: sumQuantities(rows) + unknownToolCount })}
          footer={footer}
          isScrollable={false}
        >
          <CardList
            data={rows}
            ListHeaderComponent={header}
            ListFooterComponent={
              undecidedRows.length > 1 ? (
                <RejectAllButton onPress={() => decideRows('reject', undecidedRows)} />
              ) : null
            }
            renderItem={({ item: line }) => (
              <TransferLineCard
                line={addressRow(line)}
                quantity={line.quantity}
                decision={
                  line.state === 'pending' && {
                    onAccept: () => decideRow('accept', line),
                    onReject: () => decideRow('reject', line),
                  }
                }
              />
            )}
          />
        </Screen>
      )}
      {unitCountSheet}
      {warningSheet}
      {rejection && (
        <RejectSheet
          toolIds={rejection.toolIds}
          unitCount={sumQuantities(rejection.pools)}
          onReject={(rejectReason, options) => decideHandover({ claim, ...rejection, rejectReason }, options)}
          onClose={() => setRejection(null)}
        />
      )}
    </>
  );
}
