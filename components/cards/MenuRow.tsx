import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, spacing, type Tone } from '@/components/theme/tokens';

import { IconTile } from './IconTile';

interface RowContentProps {
  icon: Icon;
  label: string;
  detail?: string;
  tone?: Tone;
}

function RowContent({ icon, label, detail, tone }: RowContentProps) {
  return (
    <>
      <IconTile icon={icon} tone={tone} size={38} />
      <Column gap="none" isFlexible>
        <AppText variant="label" color={tone === 'danger' ? colors.danger : undefined}>
          {label}
        </AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </Column>
    </>
  );
}

export function MenuRow({ onPress, ...contentProps }: RowContentProps & { onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...contentProps} />
      <ChevronRight size={20} color={colors.placeholder} />
    </Touchable>
  );
}

/** The whole row toggles the switch, which is the only element that a screen reader focuses. */
export function SwitchRow({
  value,
  onChange,
  ...contentProps
}: RowContentProps & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Row gap="none" style={styles.switchRow}>
      <Touchable
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.switchLabel]}
      >
        <RowContent {...contentProps} />
      </Touchable>
      <Switch aria-label={contentProps.label} value={value} onValueChange={onChange} color={colors.teal} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.cardGap,
  },
  switchRow: { paddingRight: spacing.gutter },
  switchLabel: { flex: 1 },
});
