import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import IdCard from 'lucide-react-native/icons/id-card';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/cards/Avatar';
import { IconTile } from '@/components/cards/IconTile';
import { StatusPill } from '@/components/cards/StatusPill';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, spacing } from '@/components/theme/tokens';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { User } from '@/domain/people/types';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

interface PersonBarProps {
  person?: User;
  /** What the person has. */
  tools: readonly Tool[];
  onPress(): void;
}

/** Names who is at the counter, in type that they can read from their side of it. */
export function PersonBar({ person, tools, onPress, children }: PropsWithChildren<PersonBarProps>) {
  const { t } = useTranslation();
  const today = useToday();
  const overdueCount = useRecordSelector(
    (view) => tools.filter((tool) => (getDueDate(view, tool) ?? today) < today).length,
  );
  return (
    <View style={[styles.bar, person && styles.selected]}>
      <Touchable onPress={onPress} style={styles.control}>
        {person ? <Avatar name={person.displayName} /> : <IconTile icon={IdCard} tone="neutral" />}
        <Column gap="none" isFlexible>
          <AppText variant="title" numberOfLines={2}>
            {person?.displayName ?? t('counter.choosePerson')}
          </AppText>
          <Row gap="sm" isWrapping style={styles.details}>
            <AppText variant="caption">
              {person
                ? t('counter.heldCount', { count: tools.length })
                : t('transfers.draft.destinationPrompt')}
            </AppText>
            {overdueCount > 0 && (
              <StatusPill
                tone="danger"
                icon={AlarmClock}
                label={t('counter.overdueCount', { count: overdueCount })}
              />
            )}
          </Row>
        </Column>
        <ChevronDown size={22} color={colors.secondaryText} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  selected: { backgroundColor: colors.selected, borderBottomColor: colors.accent },
  // The height of a pill, so that the list does not move from one person to the next.
  details: { minHeight: 24 },
});
