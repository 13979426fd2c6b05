import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { radii, spacing, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

interface StatTileProps {
  label: string;
  value: number | string;
  icon: Icon;
  tone: Tone;
  onPress?(): void;
}

/** A figure with its label, for a `Grid`. */
export function StatTile({ label, value, icon: TileIcon, tone, onPress }: StatTileProps) {
  const color = tones[tone].text;
  const tileProps = { 'aria-label': `${label}: ${value}`, style: [styles.tile, toneStyles[tone]] };
  const content = (
    <>
      <Row gap="xs" isWrapping style={styles.figure}>
        <AppText variant="headline" color={color}>
          {value}
        </AppText>
        <TileIcon size={18} color={color} />
      </Row>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} role="group" accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.card, padding: spacing.cardGap },
  figure: { justifyContent: 'space-between' },
});
