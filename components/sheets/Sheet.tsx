import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/cards/IconTile';
import { StatusArea } from '@/components/feedback/StatusArea';
import { Toast } from '@/components/feedback/Toast';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, spacing, type Tone } from '@/components/theme/tokens';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { SheetPortal } from './SheetHost';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 160 };
/** The space that the tallest sheet leaves above itself. */
const TOAST_CLEARANCE = 62;

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Gives the children the full height, without padding, for content that scrolls by itself. */
  isFullHeight?: boolean;
  onClose(): void;
}

// The library's own handle and background carry untranslated accessibility labels.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

/**
 * A modal bottom sheet, open while it is mounted. It renders in a portal, so the state of a text input must
 * live in a component among its children, or in a form.
 */
export function Sheet({
  title,
  subtitle,
  icon,
  tone,
  isFullHeight,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  // The newest back handler runs first, so subscribing again would put this sheet ahead of one above it.
  const closeSheet = useLatestCallback(onClose);

  useEffect(() => {
    // `KeyboardAvoidingView` misses a keyboard that opened before it mounted, which would cover the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  const header = (
    <Row gap="md" style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" isFlexible>
        <AppText variant="title" role="heading" numberOfLines={4} maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <SheetPortal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.overlay}
      >
        <View style={styles.fill}>
          <Touchable
            role="none"
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={styles.fill}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + TOAST_CLEARANCE}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableContentPanningGesture={false}
            overDragResistanceFactor={0}
            enablePanDownToClose
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={onClose}
          >
            {isFullHeight ? (
              // The library sets no height until it has measured itself, and an unbounded list renders every row.
              <View style={[styles.fill, { maxHeight: windowHeight }]}>
                {header}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {header}
                <Column gap="gutter" style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
                  {children}
                </Column>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
          <StatusArea floatingTop={insets.top}>
            <Toast />
          </StatusArea>
        </View>
      </KeyboardAvoidingView>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.cardGap,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.gutter },
});
