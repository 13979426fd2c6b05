import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Grid } from '@/components/layout/Stack';
import { sizes } from '@/components/theme/tokens';
import type { RecordReader } from '@/domain/records/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { CustodyButton } from './CustodyButton';
import { listInboxRows, type InboxRow } from './inboxRows';
import { IncomingTransferCard } from './IncomingTransferCard';
import { ToolRequestCard } from './ToolRequestCard';
import { ScanToCheckButton, ShowCodeButton } from './transferButtons';
import { TransferLineCard } from './TransferLineCard';
import { TransferSummaryCard } from './TransferSummaryCard';
import { useLineActions } from './useLineActions';
import { WaitingHandoverCard } from './WaitingHandovers';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canAccept = useCanSubmit('acceptTransferLines');
  const { acceptLines, decideRow, startCancellation, actionSheets } = useLineActions();
  const rows = useRecordSelector(useCallback((view: RecordReader) => listInboxRows(view, user), [user]));
  const inboxLines = rows.flatMap((row) => (row.type === 'line' ? row.lines : []));
  const scanCodeProps = {
    icon: QrCode,
    label: t('inbox.scanHandover'),
    onPress: () => navigation.navigate('Scan'),
  };

  function renderRow(row: InboxRow) {
    switch (row.type) {
      case 'empty':
        return (
          <EmptyState
            icon={Inbox}
            title={t('inbox.emptyTitle')}
            message={t(canAccept ? 'inbox.emptyHint' : 'inbox.managerHint')}
          >
            {canAccept && <Button variant="secondary" isCompact {...scanCodeProps} />}
          </EmptyState>
        );
      case 'heading':
        return <Section title={t(`inbox.${row.section}`)} count={row.toolCount} />;
      case 'incoming':
        return <TransferSummaryCard group={row.group} />;
      case 'line':
        return (
          <TransferLineCard
            line={row.line}
            quantity={row.lines.length}
            decision={{ onAccept: () => decideRow('accept', row), onReject: () => decideRow('reject', row) }}
          />
        );
      case 'waiting':
        return <WaitingHandoverCard handover={row.handover} />;
      case 'request':
        return <ToolRequestCard request={row.request} tool={row.tool} />;
      case 'sent':
        return (
          <TransferSummaryCard group={row.group}>
            <CustodyButton
              action="cancel"
              variant="secondary"
              isCompact
              label={t('common.cancel')}
              onPress={() => startCancellation(row.group.lines)}
            />
            <ShowCodeButton transferId={row.group.id} isCompact />
          </TransferSummaryCard>
        );
      case 'supervised':
        return <IncomingTransferCard group={row.group} />;
    }
  }

  return (
    <Screen
      title={t('tabs.Inbox')}
      isTab
      isScrollable={false}
      headerActions={rows[0]?.type !== 'empty' && <IconButton variant="onBrand" {...scanCodeProps} />}
      footer={
        inboxLines.length > 0 && (
          <Grid minColumnWidth={sizes.column}>
            <ScanToCheckButton />
            <CustodyButton
              action="accept"
              label={t('inbox.acceptAll')}
              onPress={() => acceptLines(inboxLines)}
            />
          </Grid>
        )
      }
    >
      <CardList data={rows} getItemType={(row) => row.type} renderItem={({ item }) => renderRow(item)} />
      {actionSheets}
    </Screen>
  );
}
