import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import type { TransferGroup } from '@/domain/custody/inbox';

import { TransferSummaryCard } from './TransferSummaryCard';
import { useLineActions } from './useLineActions';

/** A transfer that the user can accept whole in one tap, or open to decide tool by tool. */
export function IncomingTransferCard({ group }: { group: TransferGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptLines, warningSheet } = useLineActions();
  return (
    <>
      <TransferSummaryCard group={group}>
        <Button
          variant="secondary"
          isCompact
          label={t('inbox.review')}
          onPress={() => navigation.navigate('TransferDetail', { transferId: group.id })}
        />
        <Button
          isCompact
          label={t(group.lines.length > 1 ? 'inbox.acceptAll' : 'transfers.actions.accept')}
          onPress={() => acceptLines(group.lines)}
        />
      </TransferSummaryCard>
      {warningSheet}
    </>
  );
}
