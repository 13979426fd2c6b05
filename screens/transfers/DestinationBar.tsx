import IdCard from 'lucide-react-native/icons/id-card';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { IconTile } from '@/components/cards/IconTile';
import { AppText } from '@/components/layout/AppText';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { DESTINATION_ICONS } from './custodyIcons';
import { SelectionBar } from './SelectionBar';

export function DestinationSymbol({ toType, name }: { toType: Destination['toType']; name: string }) {
  return toType === 'person' ? <Avatar name={name} /> : <IconTile icon={DESTINATION_ICONS[toType]} />;
}

/** Shows where the scanned tools go, and stays in view above their list. */
export function DestinationBar({
  destination,
  onPress,
  children,
}: PropsWithChildren<{ destination: Destination | null; onPress(): void }>) {
  const { t } = useTranslation();
  const name = useRecordSelector((view) => destination && getDestinationName(view, destination));
  const text = name ?? t('transfers.draft.destinationPrompt');
  return (
    <SelectionBar
      isSelected={!!destination}
      accessibilityLabel={`${t('transfers.to')}: ${text}`}
      leading={
        destination ? (
          <DestinationSymbol toType={destination.toType} name={text} />
        ) : (
          <IconTile icon={IdCard} tone="neutral" />
        )
      }
      footer={children}
      onPress={onPress}
    >
      <AppText variant="section">{t('transfers.to')}</AppText>
      <AppText variant="label" numberOfLines={2}>
        {text}
      </AppText>
    </SelectionBar>
  );
}
