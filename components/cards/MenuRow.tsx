import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { acceptPress } from '@/components/layout/doubleTapGuard';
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

export type MenuRowProps = RowContentProps & { onPress(): void };

export function MenuRow({ onPress, ...contentProps }: MenuRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...contentProps} />
      <ChevronRight size={20} color={colors.placeholder} />
    </Touchable>
  );
}

interface SwitchProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch reports a change without its touch, which the double-tap guard needs. */
function GuardedSwitch({ label, value, onChange }: SwitchProps & { label: string }) {
  const touchRef = useRef<GestureResponderEvent | null>(null);

  function recordTouch(event: GestureResponderEvent): boolean {
    event.persist();
    touchRef.current = event;
    return false;
  }

  function handleChange(nextValue: boolean): void {
    if (!touchRef.current || acceptPress(touchRef.current)) onChange(nextValue);
    touchRef.current = null;
  }

  return (
    <View onStartShouldSetResponderCapture={recordTouch}>
      <Switch aria-label={label} value={value} onValueChange={handleChange} />
    </View>
  );
}

/** The whole row toggles the switch, which is the only element that a screen reader focuses. */
export function SwitchRow({ value, onChange, ...contentProps }: RowContentProps & SwitchProps) {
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
      <GuardedSwitch label={contentProps.label} value={value} onChange={onChange} />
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
