import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserIcon from 'lucide-react-native/icons/user';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, radii, spacing, tones } from '@/components/theme/tokens';
import type { Tally } from '@/domain/counts/tally';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import { UnknownTagCard } from '@/screens/tags/UnknownTagCard';

export const TALLY_GROUPS = {
  found: { icon: CircleCheck, tone: 'success' },
  missing: { icon: SearchX, tone: 'danger' },
  unexpected: { icon: CircleQuestionMark, tone: 'warning' },
  held: { icon: UserIcon, tone: 'info' },
} as const;
export type TallyGroup = keyof typeof TALLY_GROUPS;
export const TALLY_GROUP_NAMES = Object.keys(TALLY_GROUPS) as TallyGroup[];

/** A tool is missing only once the count is submitted. */
export function getGroupAppearance(group: TallyGroup, isInProgress: boolean) {
  return group === 'missing' && isInProgress
    ? ({ icon: Search, tone: 'brand', labelKey: 'counts.notFoundYet' } as const)
    : ({ ...TALLY_GROUPS[group], labelKey: `counts.groups.${group}.label` } as const);
}

function listGroupRows(tally: Tally, group: TallyGroup): (UnitGroup | { id: string })[] {
  const unknownTags = group === 'unexpected' ? tally.unknownTagIds.map((id) => ({ id })) : [];
  return [...groupUnits(tally[`${group}Tools`]), ...unknownTags];
}

interface GroupTabProps {
  group: TallyGroup;
  rowCount: number;
  isSelected: boolean;
  isInProgress: boolean;
  onPress(): void;
}

function GroupTab({ group, rowCount, isSelected, isInProgress, onPress }: GroupTabProps) {
  const { t } = useTranslation();
  const { icon: GroupIcon, tone, labelKey } = getGroupAppearance(group, isInProgress);
  const { text: color, fill } = tones[rowCount > 0 ? tone : 'neutral'];
  const label = t(labelKey);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${label}: ${rowCount}`}
      onPress={onPress}
      style={[
        styles.tab,
        group === 'held' && styles.wideTab,
        isSelected && [styles.selectedTab, { borderColor: color, backgroundColor: fill }],
      ]}
    >
      <Row gap="xs">
        <GroupIcon size={18} strokeWidth={2.4} color={color} />
        <AppText variant="headline" color={color} maxFontSizeMultiplier={1.2}>
          {rowCount}
        </AppText>
      </Row>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.15} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface TallyListProps {
  tally: Tally;
  group: TallyGroup;
  isInProgress?: boolean;
  header: ReactNode;
  /** Shown between the tabs and the rows. */
  toolbar?: ReactNode;
  renderRow(row: UnitGroup): ReactElement;
  onGroupChange(group: TallyGroup): void;
}

/** The found, missing and unexpected lists of a count, under tabs that show their sizes. */
export function TallyList({
  tally,
  group,
  isInProgress = false,
  header,
  toolbar,
  renderRow,
  onGroupChange,
}: TallyListProps) {
  const { t } = useTranslation();
  const rows = useMemo(() => listGroupRows(tally, group), [group, tally]);
  return (
    <CardList
      data={rows}
      getItemType={(row) => ('tool' in row ? 'tool' : 'tag')}
      renderItem={({ item }) => ('tool' in item ? renderRow(item) : <UnknownTagCard bleTagId={item.id} />)}
      ListHeaderComponent={
        <Column>
          {header}
          <Row gap="sm" role="tablist" isWrapping style={styles.tabs}>
            {TALLY_GROUP_NAMES.filter(
              (name) => name !== 'held' || group === 'held' || tally.heldTools.length > 0,
            ).map((name) => (
              <GroupTab
                key={name}
                group={name}
                rowCount={
                  tally[`${name}Tools`].length + (name === 'unexpected' ? tally.unknownTagIds.length : 0)
                }
                isSelected={name === group}
                isInProgress={isInProgress}
                onPress={() => onGroupChange(name)}
              />
            ))}
          </Row>
          {toolbar}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={group === 'found' ? SearchX : CircleCheck}
          tone={group === 'found' ? 'neutral' : 'success'}
          title={t(`counts.groups.${group}.empty`)}
          message={t(`counts.groups.${group}.emptyHint`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { alignItems: 'stretch' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideTab: { minWidth: '100%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  selectedTab: { borderWidth: 2, paddingVertical: spacing.sm - 1 },
});
