import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/layout/AppText';
import { colors, spacing } from '@/components/theme/tokens';

import { Card } from './Card';

interface QrLabelProps {
  text: string;
  title: string;
  subtitle?: string;
  size?: number;
}

export function QrLabel({ text, title, subtitle, size = 220 }: QrLabelProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.label}>
      <View role="img" accessible aria-label={t('common.qrCodeOf', { name: title })} style={styles.quietZone}>
        <QRCode value={text} size={size} color={colors.text} backgroundColor={colors.card} />
      </View>
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText color={colors.secondaryText} isCentered>
          {subtitle}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { gap: spacing.xs },
  quietZone: { alignSelf: 'center', padding: spacing.gutter, backgroundColor: colors.card },
});
