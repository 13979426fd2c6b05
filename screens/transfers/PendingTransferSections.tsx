import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { Section } from '@/components/layout/Section';
import { groupLinesByTransfer, listInboxLines, listWaitingHandovers } from '@/domain/custody/inbox';
import type { TransferLine } from '@/domain/custody/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useOpenRoute } from '@/screens/useOpenRoute';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { IncomingTransferCard } from './IncomingTransferCard';
import { WaitingHandoverCard } from './WaitingHandovers';

/** More would push the Scan and Transfer cards off the first screen. */
const MAX_CARD_COUNT = 2;

function useInboxLines({ isReturn }: { isReturn: boolean }): TransferLine[] {
  const user = useCurrentUser();
  return useRecordSelector((view) =>
    listInboxLines(view, user).filter((line) => (line.toType === 'warehouse') === isReturn),
  );
}

function PendingLinesSection({
  title,
  lines,
  children,
}: PropsWithChildren<{ title: string; lines: TransferLine[] }>) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const groups = groupLinesByTransfer(lines);
  const seeAllAction = { label: t('common.seeAll'), onPress: () => openRoute(['Tabs', { screen: 'Inbox' }]) };
  return (
    <Section title={title} count={lines.length} action={groups.length > MAX_CARD_COUNT && seeAllAction}>
      {groups.slice(0, MAX_CARD_COUNT).map((group) => (
        <IncomingTransferCard key={group.id} group={group} />
      ))}
      {children}
    </Section>
  );
}

export function PendingAcceptancesSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const lines = useInboxLines({ isReturn: false });
  const handovers = useRecordSelector((view) => listWaitingHandovers(view, user).slice(0, MAX_CARD_COUNT));
  return (
    <>
      {lines.length > 0 && <PendingLinesSection title={t('inbox.incoming')} lines={lines} />}
      {handovers.map((handover) => (
        <WaitingHandoverCard key={handover.id} handover={handover} />
      ))}
    </>
  );
}

export function PendingReturnsSection() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const lines = useInboxLines({ isReturn: true });
  if (lines.length === 0) return null;
  return (
    <PendingLinesSection title={t('inbox.returns')} lines={lines}>
      <ListCard
        icon={CUSTODY_ACTION_ICONS.checkIn}
        title={t('transfers.checkInTitle')}
        subtitle={t('inbox.checkInHint')}
        onPress={() => openRoute(['CheckIn'])}
      />
    </PendingLinesSection>
  );
}
