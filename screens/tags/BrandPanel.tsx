import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, spacing } from '@/components/theme/tokens';

const RING_OPACITIES = [0.08, 0.14, 0.24];
const OUTER_RING_SIZE = 156;
const RING_SPACING = 14;

/** The dark card that holds a screen's meter or main instruction. */
export function BrandPanel({ children }: PropsWithChildren) {
  return <Column style={styles.panel}>{children}</Column>;
}

interface RadioPromptProps {
  icon: Icon;
  title: string;
  message: string;
}

/** An instruction under an icon that radiates. */
export function RadioPrompt({ icon: PromptIcon, title, message }: RadioPromptProps) {
  return (
    <BrandPanel>
      <View aria-hidden style={styles.rings}>
        {RING_OPACITIES.map((opacity, index) => (
          <View key={opacity} style={[styles.ring, { inset: index * RING_SPACING, opacity }]} />
        ))}
        <View style={[styles.ring, { inset: RING_OPACITIES.length * RING_SPACING }]}>
          <PromptIcon size={36} strokeWidth={2.2} color={colors.navy} />
        </View>
      </View>
      <Column gap="xs" aria-live="polite">
        <AppText variant="title" color={colors.onBrand} isCentered>
          {title}
        </AppText>
        <AppText color={colors.onBrandSecondary} isCentered>
          {message}
        </AppText>
      </Column>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.gutter, borderRadius: radii.panel, backgroundColor: colors.brand },
  rings: { alignSelf: 'center', width: OUTER_RING_SIZE, height: OUTER_RING_SIZE },
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: OUTER_RING_SIZE / 2,
    backgroundColor: colors.accent,
  },
});
