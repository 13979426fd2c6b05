import { compact } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { POOL_ICON } from '@/components/theme/icons';
import type { Destination, TransferLine } from '@/domain/custody/types';
import { listLineTools } from '@/domain/warnings/handoverWarnings';
import { useHistoricalRecord, useRecord } from '@/hooks/data/useRecords';
import { formatJob } from '@/lib/formatLoanTerms';
import { formatReason } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import { useWarnings } from '@/screens/warnings/useWarnings';
import { WarningNotices } from '@/screens/warnings/WarningNotices';

import { DecisionButtons } from './CustodyButton';
import { CUSTODY_ACTION_ICONS } from './custodyIcons';

const STATE_APPEARANCES = {
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'success', icon: CUSTODY_ACTION_ICONS.accept },
  rejected: { tone: 'danger', icon: CUSTODY_ACTION_ICONS.reject },
  cancelled: { tone: 'neutral', icon: CUSTODY_ACTION_ICONS.cancel },
} as const;

/** What a card shows of a line. A handover has these fields before the line itself exists. */
export type LineSummary = Pick<TransferLine, 'id' | 'state'> &
  Partial<
    Pick<
      TransferLine,
      'toolId' | 'poolId' | 'reasonCode' | 'reason' | 'decidedAt' | 'decidedByUserId' | 'jobsitePlaceId'
    >
  >;

interface TransferLineCardProps {
  line: LineSummary & Destination;
  /** For a pool, the number of lines that the card stands for. */
  quantity?: number;
  /** Set when the user can accept or reject the line. */
  decision: { onAccept(): unknown; onReject(): void } | false;
  /** Set when the user can take the line back. */
  reversal?: { action: 'cancel' | 'undo'; onPress(): unknown } | false;
}

export function TransferLineCard({ line, quantity = 1, decision, reversal }: TransferLineCardProps) {
  const { t } = useTranslation();
  const tool = useHistoricalRecord('tools', line.toolId);
  const decider = useRecord('users', line.decidedByUserId);
  const jobsite = useHistoricalRecord('places', line.jobsitePlaceId);
  const pool = useRecord('pools', line.poolId);
  const warnings = useWarnings((view) => (line.state === 'pending' ? listLineTools(view, [line]) : []));
  const title = pool ? t('pools.unitCount', { quantity, name: pool.name }) : tool?.name;
  if (!title) return null;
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
  const footer = decision ? <DecisionButtons toolName={title} {...decision} /> : outcome;
  const cardProps = {
    title,
    tone: appearance.tone,
    subtitle: compact([!pool && tool?.assetNo, jobsite && formatJob(t, jobsite.name)]).join(' · '),
    pills: !decision && <StatusPill {...appearance} label={t(`transfers.lineStates.${line.state}`)} />,
    trailing: reversal && (
      <IconButton
        icon={CUSTODY_ACTION_ICONS[reversal.action]}
        label={`${t(`transfers.actions.${reversal.action}`)}: ${title}`}
        onPress={reversal.onPress}
      />
    ),
    footer: (warnings.length > 0 || footer) && (
      <>
        <WarningNotices warnings={warnings} />
        {footer}
      </>
    ),
  };
  // A transfer code names no unit of a pool.
  return tool ? <ToolListCard tool={tool} {...cardProps} /> : <ListCard icon={POOL_ICON} {...cardProps} />;
}
