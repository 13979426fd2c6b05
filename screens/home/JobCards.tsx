import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, sizes, spacing, tones } from '@/components/theme/tokens';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

/** Below this width the Spanish titles do not fit at headline size. */
const MIN_HEADLINE_WINDOW_WIDTH = 375;

const APPEARANCES = {
  dark: {
    fill: colors.brand,
    border: colors.brand,
    title: colors.onBrand,
    subtitle: colors.onBrandSecondary,
  },
  light: {
    fill: colors.selected,
    border: tones.brand.border,
    title: colors.brand,
    subtitle: colors.secondaryText,
  },
};

interface JobCardProps {
  appearance: keyof typeof APPEARANCES;
  icon: Icon;
  title: string;
  subtitle: string;
  onPress(): void;
}

function JobCard({ appearance, icon: CardIcon, title, subtitle, onPress }: JobCardProps) {
  const palette = APPEARANCES[appearance];
  const isNarrow = useWindowDimensions().width < MIN_HEADLINE_WINDOW_WIDTH;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: palette.fill, borderColor: palette.border }]}
    >
      <View style={styles.circle} />
      <View style={styles.tile}>
        <CardIcon size={28} strokeWidth={2.4} color={colors.navy} />
      </View>
      <AppText
        variant={isNarrow ? 'title' : 'headline'}
        color={palette.title}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </AppText>
      <AppText variant="caption" color={palette.subtitle}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

export function JobCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCounter = useCanSubmit('checkInTools');
  return (
    <Grid minColumnWidth={sizes.column}>
      <JobCard
        appearance="dark"
        icon={ArrowRightLeft}
        title={t('home.transferTitle')}
        subtitle={t('home.transferSubtitle')}
        onPress={() => navigation.navigate('Transfer')}
      />
      {hasCounter ? (
        <JobCard
          appearance="light"
          icon={ArrowDownUp}
          title={t('counter.title')}
          subtitle={t('counter.homeSubtitle')}
          onPress={() => navigation.navigate('Counter')}
        />
      ) : (
        <JobCard
          appearance="light"
          icon={ScanLine}
          title={t('home.scanTitle')}
          subtitle={t('home.scanSubtitle')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.gutter,
    borderRadius: radii.panel,
    borderWidth: 1,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -36,
    right: -36,
    width: 110,
    height: 110,
    borderRadius: 55,
    opacity: 0.14,
    backgroundColor: colors.accent,
  },
  tile: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
});
