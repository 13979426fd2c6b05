import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors, spacing } from '@/components/theme/tokens';

export function LoadingState({ title, detail }: { title?: string; detail?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.state}>
      <ActivityIndicator size={36} aria-label={t('common.loading')} />
      <AppText variant="label" isCentered>
        {title ?? t('common.loading')}
      </AppText>
      {!!detail && (
        <AppText color={colors.secondaryText} isCentered>
          {detail}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', padding: spacing.lg } });
