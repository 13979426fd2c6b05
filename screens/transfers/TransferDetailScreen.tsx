import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Column, Grid } from '@/components/layout/Stack';
import { canCancelLine, canDecideLine, canUndoLine, isReceiver } from '@/domain/custody/custodyChecks';
import type { TransferGroup } from '@/domain/custody/inbox';
import { groupPoolLines, type LineGroup } from '@/domain/custody/lineSelection';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';
import { SignInPersonButton } from '@/screens/signatures/SignInPersonButton';

import { CustodyButton } from './CustodyButton';
import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { RejectAllButton, ScanToCheckButton, ShowCodeButton } from './transferButtons';
import { TransferLineCard } from './TransferLineCard';
import { TransferParties } from './TransferParties';
import { useLineActions } from './useLineActions';
import { useTransferGroup } from './useTransferGroup';

function TransferLines({ group }: { group: TransferGroup }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { acceptLines, startRejection, startCancellation, undoLines, decideRow, actionSheets } =
    useLineActions();
  const pendingLines = group.lines.filter((line) => line.state === 'pending');
  const undoableLines = useRecordSelector((view) =>
    group.lines.filter((line) => {
      const tool = view.getRecord('tools', line.toolId);
      return tool && canUndoLine(user, line, tool);
    }),
  );
  const isForUser = pendingLines.some((line) => isReceiver(user, line));
  const canDecide = pendingLines.some((line) => canDecideLine(user, line));
  const canCancel = !isForUser && pendingLines.some((line) => canCancelLine(user, line));

  function getReversal(row: LineGroup) {
    if (row.line.state === 'pending')
      return canCancel && { action: 'cancel' as const, onPress: () => decideRow('cancel', row) };
    const lines = row.lines.filter((line) => undoableLines.some(({ id }) => id === line.id));
    return (
      lines.length > 0 && { action: 'undo' as const, onPress: () => decideRow('undo', { ...row, lines }) }
    );
  }

  const footer = (canDecide || canCancel || undoableLines.length > 0) && (
    <Grid>
      {undoableLines.length > 0 && (
        <CustodyButton action="undo" variant="secondary" onPress={() => undoLines(undoableLines)} />
      )}
      {canCancel && (
        <CustodyButton action="cancel" variant="secondary" onPress={() => startCancellation(pendingLines)} />
      )}
      {canCancel && group.fromUserId === user.id && <ShowCodeButton transferId={group.id} />}
      {isForUser && <ScanToCheckButton />}
      {canDecide && (
        <CustodyButton
          action="accept"
          label={t('inbox.acceptAll')}
          onPress={() => acceptLines(pendingLines)}
        />
      )}
    </Grid>
  );

  return (
    <Screen
      title={t(group.toType === 'warehouse' ? 'transfers.returnDetailTitle' : 'transfers.title')}
      subtitle={`${t('transfers.toolCount', { count: group.lines.length })} · ${formatDateTime(t, group.createdAt)}`}
      footer={footer}
      isScrollable={false}
    >
      <CardList
        data={groupPoolLines(group.lines)}
        ListFooterComponent={
          canDecide && pendingLines.length > 1 ? (
            <RejectAllButton onPress={() => startRejection(pendingLines)} />
          ) : null
        }
        ListHeaderComponent={
          <Column>
            <TransferParties transfer={group} />
            <SignInPersonButton transferId={group.id} />
          </Column>
        }
        renderItem={({ item: row }) => (
          <TransferLineCard
            line={row.line}
            quantity={row.lines.length}
            decision={
              canDecide &&
              row.line.state === 'pending' && {
                onAccept: () => decideRow('accept', row),
                onReject: () => decideRow('reject', row),
              }
            }
            reversal={getReversal(row)}
          />
        )}
      />
      {actionSheets}
    </Screen>
  );
}

export function TransferDetail({ transferId }: { transferId: string }) {
  const { t } = useTranslation();
  const transfer = useRecord('transfers', transferId);
  const group = useTransferGroup(transferId);
  const historyLoad = useHistoryLoad();
  if (group) return <TransferLines group={group} />;
  // Decided lines can load later than their transfer.
  if (!transfer || !historyLoad.isComplete) return <MissingRecordScreen title={t('transfers.title')} />;
  return (
    <Screen title={t('transfers.title')}>
      <EmptyState
        icon={CUSTODY_ACTION_ICONS.cancel}
        tone="danger"
        title={t('handover.failedTitle')}
        message={t('handover.failedHint')}
      />
    </Screen>
  );
}

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>) {
  return <TransferDetail transferId={route.params.transferId} />;
}
