import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { ToolStatusPill } from '@/components/cards/ToolListCard';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { getDestinationName } from '@/domain/custody/destinations';
import type { TransferGroup } from '@/domain/custody/inbox';
import { getLineTerms } from '@/domain/custody/loanTerms';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';
import { LoanTermPills } from '@/screens/loans/LoanTermPills';

import { DestinationSymbol } from './DestinationBar';
import { formatToolNames } from './formatToolNames';

/** One transfer in a list, named after the other party. With buttons as children, it also names its tools. */
export function TransferSummaryCard({ group, children }: PropsWithChildren<{ group: TransferGroup }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { senderName, destinationName, toolNames, hasDamagedTool, terms } = useRecordSelector((view) => {
    const toolIds = group.lines.map((line) => line.toolId);
    return {
      senderName: view.getRecord('users', group.fromUserId)?.displayName ?? '',
      destinationName: getDestinationName(view, group),
      toolNames: formatToolNames(t, view, toolIds),
      terms: getLineTerms(view, group.lines),
      hasDamagedTool: toolIds.some((id) => view.getRecord('tools', id)?.isDamaged),
    };
  });
  const isSent = group.fromUserId === user.id;
  const destinationText = t('transfers.toName', { name: destinationName });
  const details = [
    t('transfers.toolCount', { count: group.lines.length }),
    !isSent && group.toId !== user.id && destinationText,
    formatDateTime(t, group.createdAt),
  ];
  return (
    <ListCard
      leading={
        <DestinationSymbol
          toType={isSent ? group.toType : 'person'}
          name={isSent ? destinationName : senderName}
        />
      }
      title={isSent ? destinationText : t('transfers.fromName', { name: senderName })}
      subtitle={details.filter(Boolean).join(' · ')}
      pills={
        <>
          {hasDamagedTool && <ToolStatusPill status="damaged" />}
          <LoanTermPills terms={terms} />
          <UnsyncedMark collection="transfers" id={group.id} />
        </>
      }
      isSelected={!isSent}
      footer={
        !!children && (
          <>
            <AppText numberOfLines={3}>{toolNames}</AppText>
            <Grid>{children}</Grid>
          </>
        )
      }
      onPress={() => navigation.navigate('TransferDetail', { transferId: group.id })}
    />
  );
}
