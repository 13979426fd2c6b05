import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { getDestinationName } from '@/domain/custody/destinations';
import type { TransferClaim } from '@/domain/custody/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { DESTINATION_ICONS } from './custodyIcons';
import { useSenderName } from './WaitingHandovers';

export function TransferParties({ transfer }: { transfer: TransferClaim }) {
  const { t } = useTranslation();
  const destinationName = useRecordSelector((view) => getDestinationName(view, transfer));
  return (
    <RowGroup>
      <DetailRow
        icon={DESTINATION_ICONS.person}
        label={t('transfers.from')}
        value={useSenderName(transfer)}
      />
      <DetailRow
        icon={DESTINATION_ICONS[transfer.toType]}
        label={t('transfers.to')}
        value={destinationName}
      />
    </RowGroup>
  );
}
