import ChevronDown from 'lucide-react-native/icons/chevron-down';
import IdCard from 'lucide-react-native/icons/id-card';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/cards/Avatar';
import { IconTile } from '@/components/cards/IconTile';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, spacing } from '@/components/theme/tokens';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination } from '@/domain/custody/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { DESTINATION_ICONS } from './custodyIcons';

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
    <View style={[styles.bar, destination && styles.selected]}>
      <Touchable aria-label={`${t('transfers.to')}: ${text}`} onPress={onPress} style={styles.control}>
        {destination ? (
          <DestinationSymbol toType={destination.toType} name={text} />
        ) : (
          <IconTile icon={IdCard} tone="neutral" />
        )}
        <Column gap="none" isFlexible>
          <AppText variant="section">{t('transfers.to')}</AppText>
          <AppText variant="label" numberOfLines={2}>
            {text}
          </AppText>
        </Column>
        <ChevronDown size={22} color={colors.secondaryText} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.selected, borderBottomColor: colors.accent },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
