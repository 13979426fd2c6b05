import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Column, Grid } from '@/components/layout/Stack';
import { colors } from '@/components/theme/tokens';

interface CameraDeniedPanelProps {
  isCompact: boolean;
  onAllowCamera(): unknown;
  onTypeCode(): void;
}

export function CameraDeniedPanel({ isCompact, onAllowCamera, onTypeCode }: CameraDeniedPanelProps) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs" isFlexible style={styles.explanation}>
        <CameraOff size={isCompact ? 26 : 56} color={colors.accent} />
        <AppText variant="title" color={colors.onBrand} isCentered>
          {t('scan.cameraOff')}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color={colors.onBrandSecondary} isCentered>
          {t('scan.cameraOffHint')}
        </AppText>
      </Column>
      <Grid>
        <Button
          variant="secondary"
          isCompact={isCompact}
          label={t('scan.allowCamera')}
          onPress={onAllowCamera}
        />
        <Button variant="accent" isCompact={isCompact} label={t('scan.typeCode')} onPress={onTypeCode} />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
