import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren } from 'react';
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

/** Replaces the camera when its permission is denied. The children are further controls. */
export function CameraDeniedPanel({
  isCompact,
  onAllowCamera,
  onTypeCode,
  children,
}: PropsWithChildren<CameraDeniedPanelProps>) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="md" isFlexible style={[styles.explanation, isCompact && styles.compactExplanation]}>
        {!isCompact && <CameraOff size={56} color={colors.accent} />}
        <Column gap="xs" isFlexible={isCompact}>
          <AppText variant={isCompact ? 'label' : 'title'} color={colors.onBrand} isCentered>
            {t('scan.cameraOff')}
          </AppText>
          <AppText variant={isCompact ? 'caption' : 'body'} color={colors.onBrandSecondary} isCentered>
            {t('scan.cameraOffHint')}
          </AppText>
        </Column>
        {children}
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
  compactExplanation: { flexDirection: 'row' },
});
