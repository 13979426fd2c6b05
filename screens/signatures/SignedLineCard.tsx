import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { AppText } from '@/components/layout/AppText';
import type { TransferLine } from '@/domain/custody/types';
import { useRecord } from '@/hooks/data/useRecords';
import { formatReason } from '@/lib/formatMessages';
import { LoanTermPills } from '@/screens/loans/LoanTermPills';
import { CustodyButton } from '@/screens/transfers/CustodyButton';
import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';

interface SignedLineCardProps {
  /** From `previewDecisions`. */
  line: TransferLine;
  quantity: number;
  onAccept(): void;
  onReject(): void;
}

/** It opens nothing, because the signer is holding someone else's phone. */
export function SignedLineCard({ line, quantity, onAccept, onReject }: SignedLineCardProps) {
  const { t } = useTranslation();
  const tool = useRecord('tools', line.toolId);
  if (!tool) return null;
  const reason = formatReason(t, line.reasonCode, line.reason);
  const tone = reason ? 'danger' : 'success';
  return (
    <ToolGroupRow
      tool={tool}
      quantity={quantity}
      tone={tone}
      subtitle={tool.poolId ? '' : tool.assetNo}
      onPress={undefined}
      pills={
        <>
          <StatusPill
            tone={tone}
            icon={CUSTODY_ACTION_ICONS[reason ? 'reject' : 'accept']}
            label={t(reason ? 'signatures.rejecting' : 'signatures.accepting')}
          />
          {!reason && <LoanTermPills terms={{ jobsitePlaceId: line.jobsitePlaceId }} />}
        </>
      }
      footer={
        <>
          {!!reason && <AppText>{reason}</AppText>}
          <CustodyButton
            action={reason ? 'accept' : 'reject'}
            icon={undefined}
            variant="secondary"
            isCompact
            subjectName={tool.name}
            onPress={reason ? onAccept : onReject}
          />
        </>
      }
    />
  );
}
