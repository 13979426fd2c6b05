import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, sizes, spacing } from '@/components/theme/tokens';

export interface ChoiceOption<Id extends string = string> {
  id: Id;
  label: string;
  detail?: string;
  icon?: Icon;
}

export function getOptionSearchText({ label, detail = '' }: ChoiceOption): string {
  return `${label}\n${detail}`;
}

interface ChoiceProps {
  option: ChoiceOption;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  /** A chip is as wide as its label; a row fills its parent. */
  layout?: 'chip' | 'row';
  onPress(): void;
}

export function Choice({
  option: { label, detail, icon: OptionIcon },
  isSelected,
  role = 'radio',
  layout = 'row',
  onPress,
}: ChoiceProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, layout === 'row' && styles.row, isSelected && styles.selected]}
    >
      {OptionIcon && <OptionIcon size={20} color={colors.brand} />}
      <Column gap="none" isFlexible={layout === 'row'} style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </Column>
      {isSelected && <Check size={18} strokeWidth={3} color={colors.brand} />}
    </Touchable>
  );
}

interface ChoiceGroupProps<Id extends string> {
  label: string;
  options: readonly ChoiceOption<Id>[];
  value: Id | null | undefined;
  layout?: ChoiceProps['layout'];
  onChange(id: Id): void;
}

/** A single choice among a few options. `label` names the group for screen readers. */
export function ChoiceGroup<Id extends string>({
  label,
  options,
  value,
  layout = 'row',
  onChange,
}: ChoiceGroupProps<Id>) {
  const choices = options.map((option) => (
    <Choice
      key={option.id}
      option={option}
      layout={layout}
      isSelected={option.id === value}
      onPress={() => onChange(option.id)}
    />
  ));
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {layout === 'row' ? (
        choices
      ) : (
        <Row gap="sm" isWrapping>
          {choices}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.cardGap,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { minHeight: sizes.control },
  text: { flexShrink: 1 },
  selected: { backgroundColor: colors.selected, borderColor: colors.accent },
});
