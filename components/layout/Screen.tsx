import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/feedback/SyncBanner';
import { colors, spacing } from '@/components/theme/tokens';

import { Header, type HeaderProps } from './Header';
import { Column } from './Stack';

interface ScreenProps extends HeaderProps {
  /** The main action, pinned within reach of the thumb. */
  footer?: ReactNode;
  /** False for content that fills the screen and scrolls by itself, such as a `CardList` or the camera. */
  isScrollable?: boolean;
}

export function ScrollContent({ children, bottomInset = 0 }: PropsWithChildren<{ bottomInset?: number }>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of every signed-in screen: header, sync banner, content and footer, clear of the keyboard. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.isTab ? spacing.sm : insets.bottom;
  // The keyboard covers the home bar, so the offset lets it cover the inset too.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header {...headerProps} />
      <SyncBanner />
      <Column gap="none" isFlexible>
        {isScrollable ? (
          <ScrollContent bottomInset={footer ? 0 : bottomInset}>{children}</ScrollContent>
        ) : (
          children
        )}
      </Column>
      {!!footer && (
        <Column style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: spacing.gutter, gap: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
