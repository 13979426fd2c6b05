import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoMark } from '@/components/feedback/DemoMark';
import { IconButton } from '@/components/forms/IconButton';
import { colors, sizes, spacing } from '@/components/theme/tokens';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's screen has no back button. */
  isTab?: boolean;
  /** `IconButton` elements with the `onBrand` variant. */
  headerActions?: ReactNode;
}

export function Header({ title, subtitle, isTab, headerActions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A second line would break the word, so it shrinks instead.
  const isSingleWord = !title.includes(' ');
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.row}>
        {!isTab && (
          <IconButton
            variant="onBrand"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column gap="none" isFlexible>
          <AppText
            variant="title"
            role="heading"
            color={colors.onBrand}
            numberOfLines={isSingleWord ? 1 : 2}
            adjustsFontSizeToFit={isSingleWord}
            style={!!headerActions && styles.narrowTitle}
            maxFontSizeMultiplier={headerActions ? 1.2 : 1.4}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="caption"
              color={colors.onBrandSecondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          )}
          <DemoMark />
        </Column>
        {!!headerActions && <Row gap="sm">{headerActions}</Row>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.brand },
  narrowTitle: { fontSize: 16, lineHeight: 21 },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
