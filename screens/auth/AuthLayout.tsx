import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusArea } from '@/components/feedback/StatusArea';
import { Toast } from '@/components/feedback/Toast';
import { AppText } from '@/components/layout/AppText';
import { Logo } from '@/components/layout/Logo';
import { Column } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';

/** The frame of every screen before Home: the brand banner above a panel. */
export function AuthLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
        <Column gap="xs" style={styles.banner}>
          <Logo size={80} />
          <AppText variant="display" color={colors.onBrand}>
            {t('common.appName')}
          </AppText>
          <AppText variant="section" color={colors.accent} isCentered>
            {t('auth.tagline')}
          </AppText>
        </Column>
        <Column gap="gutter" style={[styles.panel, { paddingBottom: spacing.xl + insets.bottom }]}>
          {children}
        </Column>
      </ScrollView>
      <StatusArea floatingTop={insets.top}>
        <Toast />
      </StatusArea>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  banner: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    backgroundColor: colors.signInPanel,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
});
