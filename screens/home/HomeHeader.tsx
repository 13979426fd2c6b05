import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoMark } from '@/components/feedback/DemoMark';
import { AppText } from '@/components/layout/AppText';
import { Logo } from '@/components/layout/Logo';
import { Column, Row } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { useCompany, useCurrentUser } from '@/hooks/data/useRecords';
import { MessageHeaderButtons } from '@/screens/messages/MessageHeaderButtons';

export function HomeHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const company = useCompany();
  const user = useCurrentUser();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.gutter }]}>
      <View style={styles.logo}>
        <Logo size={36} />
      </View>
      <Column gap="none" isFlexible>
        <AppText
          variant="title"
          role="heading"
          color={colors.onBrand}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.companyName}
        >
          {company.name}
        </AppText>
        <AppText
          variant="caption"
          color={colors.onBrandSecondary}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {t('home.greeting', { name: user.displayName.split(' ')[0], role: t(`roles.${user.role}`) })}
        </AppText>
        <DemoMark />
      </Column>
      <Row gap="sm">
        <MessageHeaderButtons />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.gutter,
    backgroundColor: colors.brand,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  logo: {
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  companyName: { fontSize: 16, lineHeight: 20 },
});
