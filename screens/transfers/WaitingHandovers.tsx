import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { Notice } from '@/components/feedback/Notice';
import { findBlockingDecision } from '@/domain/custody/custodyChecks';
import type { WaitingHandover } from '@/domain/custody/inbox';
import type { TransferClaim } from '@/domain/custody/types';
import { sumQuantities } from '@/domain/pools/poolRecords';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';

/** A phone that has been offline may not know a new colleague yet. */
export function useSenderName({ fromUserId }: TransferClaim): string {
  const { t } = useTranslation();
  return useRecord('users', fromUserId)?.displayName ?? t('handover.unknownSender');
}

export function WaitingHandoverCard({ handover: { claim, toolIds, pools } }: { handover: WaitingHandover }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      icon={Hourglass}
      tone="info"
      title={t('handover.waitingFor', { name: useSenderName(claim) })}
      subtitle={t('transfers.toolCount', { count: toolIds.length + sumQuantities(pools) })}
      onPress={() => navigation.navigate('Handover', { claim, toolIds, pools, unknownToolCount: 0 })}
    />
  );
}

export function WaitingHandoverNotice({ claim }: { claim: TransferClaim }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon={Hourglass}
      title={t('handover.waitingFor', { name: useSenderName(claim) })}
      message={t('handover.waitingHint')}
    />
  );
}

/** Explains on a Tool card why a tool that the user has answered for is not theirs yet. Otherwise renders null. */
export function ToolHandoverNotice({ tool }: { tool: Tool }) {
  const user = useCurrentUser();
  const decision = useRecordSelector((view) => findBlockingDecision(view, user, tool));
  return decision ? <WaitingHandoverNotice claim={decision.claim} /> : null;
}
