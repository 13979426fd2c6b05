import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';

import { ListCard, type ListCardProps } from '@/components/cards/ListCard';
import { formatTagInstance } from '@/domain/ble/toolTags';

/** A Bluetooth tag that belongs to none of the company's tools. */
export function UnknownTagCard({ bleTagId, ...cardProps }: { bleTagId: string } & Partial<ListCardProps>) {
  const { t } = useTranslation();
  return (
    <ListCard
      icon={Bluetooth}
      tone="neutral"
      title={t('tags.unknownTag')}
      subtitle={formatTagInstance(bleTagId)}
      {...cardProps}
    />
  );
}
