import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusArea } from '@/components/feedback/StatusArea';
import { SyncBanner } from '@/components/feedback/SyncBanner';
import { Toast } from '@/components/feedback/Toast';
import { PhotoLoadBarrier } from '@/components/forms/photoLoading';
import { colors, spacing } from '@/components/theme/tokens';

import { Header, type HeaderProps } from './Header';
import { Column } from './Stack';

const CAMERA_HINT_HEIGHT = 66;

interface ScreenProps extends HeaderProps {
  /** The main action, pinned within reach of the thumb. */
  footer?: ReactNode;
  /** False for content that fills the screen and scrolls by itself, such as a `CardList` or the camera. */
  isScrollable?: boolean;
  /** Shows toasts and banners over the top of a camera that fills the screen, whose controls are at the bottom. */
  hasFloatingStatus?: boolean;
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

/** Below the content, it shortens the scrolling area from the bottom, so that no control moves. */
export function ScreenStatus(areaProps: ComponentProps<typeof StatusArea>) {
  const isFocused = useIsFocused();
  return (
    <StatusArea {...areaProps}>
      {isFocused && <Toast />}
      <SyncBanner />
    </StatusArea>
  );
}

/** The frame of every signed-in screen: header, content, status and footer, clear of the keyboard. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  hasFloatingStatus,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.isTab ? spacing.sm : insets.bottom;
  // The keyboard covers the home bar, so the offset lets it cover the inset too.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header {...headerProps} />
      <Column gap="none" isFlexible style={styles.body}>
        {isScrollable ? (
          <ScrollContent bottomInset={footer ? 0 : bottomInset}>{children}</ScrollContent>
        ) : (
          children
        )}
        {hasFloatingStatus && <ScreenStatus floatingTop={CAMERA_HINT_HEIGHT} />}
      </Column>
      {!hasFloatingStatus && <ScreenStatus bottomInset={footer ? 0 : bottomInset} />}
      {!!footer && (
        <Column style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
          <PhotoLoadBarrier>{footer}</PhotoLoadBarrier>
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { overflow: 'hidden' },
  content: { flexGrow: 1, padding: spacing.gutter, gap: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
