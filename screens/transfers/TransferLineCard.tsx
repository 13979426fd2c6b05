import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import type { TransferLine } from '@/domain/custody/types';
import { useRecord } from '@/hooks/data/useRecords';
import { formatJob } from '@/lib/formatLoanTerms';
import { formatReason } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';

import { DecisionButtons } from './CustodyButton';
import { CUSTODY_ACTION_ICONS } from './custodyIcons';

const STATE_APPEARANCES = {
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'success', icon: CUSTODY_ACTION_ICONS.accept },
  rejected: { tone: 'danger', icon: CUSTODY_ACTION_ICONS.reject },
  cancelled: { tone: 'neutral', icon: CUSTODY_ACTION_ICONS.cancel },
} as const;

/** What a card shows of a line. A handover has these fields before the line itself exists. */
export type LineSummary = Pick<TransferLine, 'id' | 'toolId' | 'state'> &
  Partial<Pick<TransferLine, 'reasonCode' | 'reason' | 'decidedAt' | 'decidedByUserId' | 'jobsitePlaceId'>>;

interface TransferLineCardProps {
  line: LineSummary;
  /** Set when the user can accept or reject the line. */
  decision: { onAccept(): unknown; onReject(): void } | false;
  /** Set when the user can take the line back. */
  reversal?: { action: 'cancel' | 'undo'; onPress(): unknown } | false;
}

export function TransferLineCard({ line, decision, reversal }: TransferLineCardProps) {
  const { t } = useTranslation();
  const tool = useRecord('tools', line.toolId);
  const decider = useRecord('users', line.decidedByUserId);
  const jobsite = useRecord('places', line.jobsitePlaceId);
  if (!tool) return null;
  const appearance = STATE_APPEARANCES[line.state];
  const reason = formatReason(t, line.reasonCode ?? null, line.reason ?? null);
  const attribution =
    decider && line.decidedAt ? `${decider.displayName} · ${formatDateTime(t, line.decidedAt)}` : '';
  const outcome = (reason !== '' || attribution !== '') && (
    <Column gap="none">
      {reason !== '' && <AppText>{reason}</AppText>}
      {attribution !== '' && <AppText variant="caption">{attribution}</AppText>}
    </Column>
  );
  return (
    <ToolListCard
      tool={tool}
      tone={appearance.tone}
      subtitle={jobsite ? `${tool.assetNo} · ${formatJob(t, jobsite.name)}` : tool.assetNo}
      pills={!decision && <StatusPill {...appearance} label={t(`transfers.lineStates.${line.state}`)} />}
      trailing={
        reversal && (
          <IconButton
            icon={CUSTODY_ACTION_ICONS[reversal.action]}
            label={`${t(`transfers.actions.${reversal.action}`)}: ${tool.name}`}
            onPress={reversal.onPress}
          />
        )
      }
      footer={decision ? <DecisionButtons toolName={tool.name} {...decision} /> : outcome}
    />
  );
}
